// Five seconds of signed-in requests against one instance on PostgreSQL, all on loopback.
import { setTimeout } from 'node:timers/promises';
import autocannon from 'autocannon';
import { readConfig } from '../config';
import { startServer } from '../server';
import { obtainCredential } from './credential';
import { startIssuer } from './issuer';
import { withPostgres } from './postgres';

const MIN_REQUESTS_PER_SECOND = 500;
const USERS = 20;
const REDIRECT = 'http://localhost/sign-in';
const JSON_BODY = { 'content-type': 'application/json' };
const MIRROR = JSON.stringify({ isPremium: true, plan: 'yearly', checkedAt: new Date().toISOString() });

async function signIn(url: string, name: string): Promise<string> {
  const provider = await (await fetch(`${url}/auth/provider`)).json();
  const body = JSON.stringify(await obtainCredential(provider, REDIRECT, name));
  const answer = await fetch(`${url}/auth/session`, { method: 'POST', headers: JSON_BODY, body });
  return (await answer.json()).token;
}

function requestsOf(token: string): autocannon.Request[] {
  const headers = { authorization: `Bearer ${token}` };
  return [
    { method: 'GET', path: '/auth/session', headers },
    { method: 'PUT', path: '/entitlement', headers: { ...headers, ...JSON_BODY }, body: MIRROR },
    { method: 'GET', path: '/entitlement', headers },
  ];
}

const result = await withPostgres(async (DATABASE_URL) => {
  const issuer = await startIssuer(0, [REDIRECT]);
  const settings = {
    ...issuer.settings,
    DATABASE_URL,
    PORT: '0',
    RATE_LIMIT: '10000000',
    LOG_LEVEL: 'error',
  };
  const { url, close } = await startServer(readConfig(settings));
  const tokens = await Promise.all(Array.from({ length: USERS }, (_, n) => signIn(url, `user-${n}`)));
  issuer.close();
  try {
    return await autocannon({
      url,
      connections: USERS,
      duration: 5,
      workers: 1,
      requests: tokens.flatMap(requestsOf),
    });
  } finally {
    // The load ends by hanging up. Its last requests still need the database.
    await setTimeout(500);
    await close();
  }
});

const rate = Math.round(result['2xx'] / result.duration);
const failures = result.errors + result.non2xx;
console.log(`Backend on PostgreSQL: ${USERS} connections, a third of the requests are writes`);
console.log(`  authenticated requests a second: ${rate} (at least ${MIN_REQUESTS_PER_SECOND})`);
console.log(`  errors: ${failures} (none allowed)`);
console.log(`  latency: ${result.latency.p50} ms median, ${result.latency.p99} ms at the 99th percentile`);
process.exitCode = rate >= MIN_REQUESTS_PER_SECOND && failures === 0 ? 0 : 1;
