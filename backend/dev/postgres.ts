import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const outputOf = (command: string, ...args: string[]) => execFileSync(command, args).toString().trim();

function findPrograms(): string {
  try {
    return outputOf('pg_config', '--bindir');
  } catch {
    throw new Error(
      'This needs PostgreSQL installed, with pg_config on PATH (Debian: the postgresql package).',
    );
  }
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  return { uid: Number(outputOf('id', '-u', 'nobody')), gid: Number(outputOf('id', '-g', 'nobody')) };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs `work` against a throw-away PostgreSQL on loopback, then stops it and removes its files. */
export async function withPostgres<T>(work: (url: string) => Promise<T>): Promise<T> {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const folder = mkdtempSync(join(tmpdir(), 'vegan-postgres-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };

  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  if (user) chownSync(join(folder, 'password'), user.uid, user.gid);
  const setUp = '-D data -U postgres -A scram-sha-256 -E UTF8 --pwfile=password --locale=C --no-sync';
  execFileSync(join(programs, 'initdb'), setUp.split(' '), options);

  const port = await freePort();
  const listen = ['-D', 'data', '-h', '127.0.0.1', '-p', `${port}`, '-k', ''];
  const server = spawn(join(programs, 'postgres'), listen, options);
  const stopped = once(server, 'exit');
  const stop = () => (server.kill('SIGINT'), stopped);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop().then(() => process.exit(1)));

  try {
    await new Promise<void>((resolve, reject) => {
      let log = '';
      server.stderr.on('data', (chunk) => (log += chunk).includes('ready to accept') && resolve());
      void stopped.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)));
    });
    return await work(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`);
  } finally {
    await stop();
  }
}
