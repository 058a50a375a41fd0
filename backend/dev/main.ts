// The backend beside a local issuer, on a database of its own so that its accounts never reach a real one.
import { join } from 'node:path';
import { readConfig } from '../config';
import { runUntilStopped, startServer } from '../server';
import { startIssuer } from './issuer';

const PHONE_REDIRECT = 'app.veganscanner:/sign-in';

await runUntilStopped(async () => {
  const {
    NODE_ENV,
    PORT,
    LOG_LEVEL,
    DATA_DIR = join(import.meta.dirname, '../.data/dev'),
    ALLOWED_ORIGINS = 'http://localhost:8080,http://127.0.0.1:8080',
  } = process.env;
  if (NODE_ENV === 'production')
    throw new Error('The local issuer lets anyone in: it is not for production.');

  const settings = { PORT, LOG_LEVEL, DATA_DIR, ALLOWED_ORIGINS };
  const { PORT: port, ALLOWED_ORIGINS: origins } = readConfig(settings);
  const redirects = [PHONE_REDIRECT, ...origins.map((origin) => `${origin}/sign-in`)];
  const issuer = await startIssuer(port && port + 1, redirects);
  const server = await startServer(readConfig({ ...settings, ...issuer.settings }));
  console.error(
    `The backend is running at ${server.url}, with a local issuer. To sign in from ${origins[0]}:`,
  );
  console.error(`  EXPO_PUBLIC_BACKEND_URL=${server.url} npm start`);
  return server;
});
