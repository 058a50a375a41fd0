import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { readConfig } from '../config';
import { obtainCredential } from '../dev/credential';
import { startIssuer } from '../dev/issuer';
import { startServer } from '../server';
import { asAdministrator, emptyDatabase, POSTGRES_URL, REDIRECT } from './rig';

const statusOf = async ({ url }, path, token) =>
  (await fetch(url + path, { headers: { authorization: `Bearer ${token}` } })).status;

async function setUp(t) {
  const issuer = await startIssuer(0, [REDIRECT]);
  const database = await emptyDatabase();
  const config = readConfig({ ...issuer.settings, ...database.settings, PORT: '0', LOG_LEVEL: 'silent' });
  const servers = [];
  t.after(async () => {
    issuer.close();
    await Promise.all(servers.map((server) => server.close()));
    await database.drop();
  });
  const start = () => startServer(config).then((server) => (servers.push(server), server));
  return { start, name: database.name };
}

async function signIn({ url }) {
  const provider = await (await fetch(`${url}/auth/provider`)).json();
  const body = JSON.stringify(await obtainCredential(provider, REDIRECT, 'someone'));
  const headers = { 'content-type': 'application/json' };
  return (await (await fetch(`${url}/auth/session`, { method: 'POST', headers, body })).json()).token;
}

test('it listens on loopback, and a session outlasts a restart with no secret set', async (t) => {
  const { start } = await setUp(t);
  const first = await start();
  assert.match(first.url, /^http:\/\/127\.0\.0\.1:/);
  const token = await signIn(first);
  await first.close();
  assert.equal(await statusOf(await start(), '/auth/session', token), 200);
});

if (POSTGRES_URL) {
  test('instances that start together on an empty database share its sessions', async (t) => {
    const { start } = await setUp(t);
    const instances = await Promise.all(Array.from({ length: 6 }, start));
    const token = await signIn(instances[0]);
    for (const instance of instances) assert.equal(await statusOf(instance, '/auth/session', token), 200);
  });

  test('it outlives a database outage, and does not call it a bad token', async (t) => {
    const { start, name } = await setUp(t);
    const server = await start();
    const token = await signIn(server);
    await asAdministrator(`alter database ${name} allow_connections false`);
    await asAdministrator(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    assert.equal(await statusOf(server, '/health'), 503);
    assert.equal(await statusOf(server, '/auth/session', token), 500);
    await asAdministrator(`alter database ${name} allow_connections true`);
    assert.equal(await statusOf(server, '/auth/session', token), 200);
  });
} else {
  test('a second instance cannot open the embedded database', async (t) => {
    const { start } = await setUp(t);
    await start();
    await assert.rejects(start, /Another backend is using/);
  });
}

test('unsafe or incomplete settings are refused by name', () => {
  const signInSettings = {
    OIDC_ISSUER: 'https://id.example.com',
    OIDC_CLIENT_ID: 'app',
    REDIRECT_URIS: REDIRECT,
  };
  assert.deepEqual(readConfig({ ...signInSettings, NODE_ENV: 'production' }).REDIRECT_URIS, [REDIRECT]);
  for (const change of [
    { PORT: 'eighty' },
    { SESSION_SECRET: 'short' },
    { DATABASE_URL: 'mysql://localhost/app' },
    { ALLOWED_ORIGINS: '*' },
    { REDIRECT_URIS: '' },
    { REDIRECT_URIS: 'sign-in' },
    { OIDC_CLIENT_ID: '' },
    { OIDC_ISSUER: 'id.example.com' },
    { OIDC_ISSUER: 'http://id.example.com' },
    { OIDC_ISSUER: 'http://127.0.0.1:3001', NODE_ENV: 'production' },
  ])
    assert.throws(() => readConfig({ ...signInSettings, ...change }), new RegExp(Object.keys(change)[0]));
});

test('the local issuer does not start in production', () => {
  const options = { env: { ...process.env, NODE_ENV: 'production', PORT: '0' }, timeout: 60_000 };
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/main.ts'], options);
  assert.equal(status, 1);
  assert.match(String(stderr), /not for production/);
});
