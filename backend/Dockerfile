FROM node:22-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data/embedded
WORKDIR /backend
COPY package.json package-lock.json ./
RUN npm ci --omit=dev && install -d -o node -g node /data
COPY . .
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then((r) => process.exit(r.ok ? 0 : 1))"
CMD ["node", "--import", "tsx", "main.ts"]
