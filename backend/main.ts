import { readConfig } from './config';
import { runUntilStopped, startServer } from './server';

await runUntilStopped(async () => {
  const config = readConfig(process.env);
  const server = await startServer(config);
  console.error(`The backend is running at ${server.url}`);
  if (!config.OIDC_ISSUER) console.error('Sign-in is refused until OIDC_ISSUER is set. See docs/backend.md.');
  return server;
});
