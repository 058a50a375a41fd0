import { createApp } from './app';
import type { Config } from './config';
import { openDatabase } from './database';

export async function startServer(config: Config) {
  const { db, close } = await openDatabase(config);
  const app = await createApp(config, db);
  app.addHook('onClose', close);
  try {
    const url = await app.listen({ host: config.HOST, port: config.PORT });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}

/** Runs a server as this process: says why it cannot start, or closes it cleanly on a signal. */
export async function runUntilStopped(start: () => Promise<{ close(): Promise<unknown> }>) {
  try {
    const server = await start();
    const stop = () => server.close().then(() => process.exit(0));
    process.on('SIGINT', stop).on('SIGTERM', stop);
  } catch (error) {
    // A failed query's own message lists its parameters. Its cause says what went wrong.
    const { message, cause } = error as Error;
    console.error(`The backend cannot start. ${cause instanceof Error ? cause.message : message}`);
    process.exit(1);
  }
}
