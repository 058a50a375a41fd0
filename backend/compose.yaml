# The API on PostgreSQL. Put the settings in .env beside this file, and a TLS proxy in front of port 3000.
services:
  api:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://vegan@database/vegan
      PGPASSWORD: ${POSTGRES_PASSWORD}
    ports: ['127.0.0.1:3000:3000']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: vegan
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=vegan]
      interval: 5s
      retries: 10

volumes:
  database:
