import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import pg from 'pg';
import { createApp } from '../app';
import { readConfig } from '../config';
import { openDatabase } from '../database';
import { obtainCredential } from '../dev/credential';
import { startIssuer } from '../dev/issuer';

export const REDIRECT = 'app.veganscanner:/sign-in';
export const MIRROR = {
  isPremium: true,
  plan: 'yearly',
  source: 'family',
  expiresAt: '2031-05-01T10:00:00.000Z',
  checkedAt: '2030-05-01T10:00:00.000Z',
};

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function asAdministrator(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database: on PostgreSQL when TEST_DATABASE_URL is set, else embedded. */
export async function emptyDatabase() {
  if (!POSTGRES_URL) {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'vegan-backend-'));
    return { settings: { DATA_DIR }, drop: () => rm(DATA_DIR, { recursive: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await asAdministrator(`create database ${name}`);
  return {
    name,
    settings: { DATABASE_URL: new URL(name, POSTGRES_URL).href },
    drop: () => asAdministrator(`drop database ${name} with (force)`),
  };
}

/** A real issuer and a database, on which any number of differently configured APIs can be built. */
export async function startRig() {
  const issuer = await startIssuer(0, [REDIRECT]);
  const database = await emptyDatabase();
  const { db, close } = await openDatabase(readConfig(database.settings));

  async function api(settings = {}) {
    const logged = [];
    const log = new Writable({ write: (line, _, done) => (logged.push(String(line)), done()) });
    const app = await createApp(readConfig({ ...issuer.settings, RATE_LIMIT: '9999', ...settings }), db, log);
    const call = (method, url, { token, headers, ...rest } = {}) =>
      app.inject({
        method,
        url,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
        ...rest,
      });
    const credential = async (name = randomUUID()) =>
      obtainCredential((await call('GET', '/auth/provider')).json(), REDIRECT, name);
    const redeem = (body) => call('POST', '/auth/session', { body });
    const signIn = async (name) => (await redeem(await credential(name))).json();
    return { call, credential, redeem, signIn, logged };
  }

  async function stop() {
    issuer.close();
    await close();
    await database.drop();
  }

  return { issuer, db, api, stop };
}
