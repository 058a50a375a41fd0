// Runs the command in the arguments with TEST_DATABASE_URL set to a throw-away PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { withPostgres } from './postgres';

const [command, ...args] = process.argv.slice(2);

const [status] = await withPostgres((url) =>
  once(spawn(command, args, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: url } }), 'exit'),
);
process.exitCode = status ?? 1;
