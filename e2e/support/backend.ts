import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from './app';

/** Resolves once the process says that it is running. Returns a function that stops it. */
async function serve(args: string[], env, cwd = '.') {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env } });
  const exited = once(child, 'exit');
  await new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (output += chunk).includes('is running at') && resolve(null));
    void exited.then(() => reject(new Error(output)));
  });
  return () => (child.kill(), exited);
}

/** Runs the app beside the real backend and its local issuer, on the three ports after the usual server's. */
export const test = base.extend({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
    async ({}, provide, { project }) => {
      const port = Number(new URL(project.use.baseURL).port);
      const app = `http://localhost:${port + 1}`;
      const backend = `http://127.0.0.1:${port + 2}`;
      const folder = await mkdtemp(join(tmpdir(), 'vegan-backend-'));
      const settings = { PORT: port + 2, DATA_DIR: folder, ALLOWED_ORIGINS: app };
      const stops = [];
      try {
        stops.push(await serve(['--import', 'tsx', 'dev/main.ts'], settings, 'backend'));
        // The usual server has already made the export, and this one serves the same files.
        stops.push(await serve(['scripts/start.mjs'], { PORT: port + 1, EXPO_PUBLIC_BACKEND_URL: backend }));
        await provide({ app, backend });
      } finally {
        await Promise.all(stops.map((stop) => stop()));
        await rm(folder, { recursive: true });
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ servers }, provide) => provide(servers.app),
});
