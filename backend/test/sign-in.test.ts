import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT } from 'jose';
import { users } from '../database/schema';
import { startIssuer } from '../dev/issuer';
import { REDIRECT, startRig } from './rig';

const rig = await startRig();
const api = await rig.api();
after(rig.stop);

/** Lets a test change the issuer's answer to a code. */
let tamper;
afterEach(() => (tamper = undefined));
rig.issuer.provider.use(async (context, next) => {
  await next();
  if (context.path === '/token') await tamper?.(context);
});

const resign = (idToken, claims, key = rig.issuer.privateKey) =>
  new SignJWT({ ...decodeJwt(idToken), ...claims })
    .setProtectedHeader(decodeProtectedHeader(idToken))
    .sign(key);

async function statusWithIdToken(forge) {
  tamper = async ({ body }) => (body.id_token = await forge(body.id_token));
  return (await api.redeem(await api.credential())).statusCode;
}

test('a credential gives a token and a user id that the session check accepts', async () => {
  const session = await api.signIn();
  assert.deepEqual(Object.keys(session), ['token', 'userId']);
  const check = await api.call('GET', '/auth/session', session);
  assert.deepEqual(check.json(), { userId: session.userId });
  assert.equal(check.headers['cache-control'], 'no-store');
});

test('one person has one account, even when signing in twice at once', async () => {
  const [first, again, other] = await Promise.all(['one', 'one', 'two'].map(api.signIn));
  assert.equal(again.userId, first.userId);
  assert.notEqual(other.userId, first.userId);
});

test("neither the issuer's subject nor its other claims are stored", async () => {
  tamper = async ({ body }) => (body.id_token = await resign(body.id_token, { email: 'b@example.com' }));
  const { userId } = await api.signIn('a@example.com');
  const stored = JSON.stringify(await rig.db.select().from(users));
  assert.ok(stored.includes(userId));
  assert.doesNotMatch(stored, /example\.com/);
});

test('a replayed code is refused', async () => {
  const credential = await api.credential();
  assert.equal((await api.redeem(credential)).statusCode, 200);
  assert.equal((await api.redeem(credential)).statusCode, 401);
});

for (const field of ['code', 'codeVerifier', 'nonce']) {
  test(`a wrong ${field} is refused`, async () => {
    const answer = await api.redeem({ ...(await api.credential()), [field]: 'x'.repeat(43) });
    assert.equal(answer.statusCode, 401);
  });
}

test('a redirect that is not on the list is refused, though the issuer allows it', async () => {
  const strict = await rig.api({ REDIRECT_URIS: `${REDIRECT}-elsewhere` });
  assert.equal((await strict.redeem(await api.credential())).statusCode, 400);
});

test('an ID token signed again with nothing changed is accepted', async () => {
  assert.equal(await statusWithIdToken((token) => resign(token, {})), 200);
});

const FORGERIES = {
  'for another audience': (token) => resign(token, { aud: 'another-app' }),
  'from another issuer': (token) => resign(token, { iss: 'https://issuer.invalid' }),
  'that has expired': (token) => resign(token, { exp: Math.floor(Date.now() / 1000) - 600 }),
  'with no nonce': (token) => resign(token, { nonce: undefined }),
  'signed by another key': (token) =>
    resign(token, {}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey),
  'that was altered': async (token) =>
    token
      .split('.')
      .with(1, (await resign(token, { sub: 'x' })).split('.')[1])
      .join('.'),
  'that is unsigned': (token) => new UnsecuredJWT(decodeJwt(token)).encode(),
  'that is missing': () => undefined,
};
for (const [flaw, forge] of Object.entries(FORGERIES)) {
  test(`an ID token ${flaw} is refused`, async () => assert.equal(await statusWithIdToken(forge), 401));
}

test('sign-in is refused while no issuer is set, and the rest still runs', async () => {
  const bare = await rig.api({ OIDC_ISSUER: '' });
  assert.equal((await bare.redeem(await api.credential())).statusCode, 503);
  assert.equal((await bare.call('GET', '/auth/provider')).statusCode, 503);
  assert.deepEqual((await bare.call('GET', '/health')).json(), { status: 'ok' });
});

test('a failing issuer is a 503, not a refusal', async () => {
  tamper = (context) => Object.assign(context, { status: 500, body: { error: 'server_error' } });
  assert.equal((await api.redeem(await api.credential())).statusCode, 503);
});

test('an issuer that was down at first is found once it is back', async (t) => {
  const issuer = await startIssuer(0, [REDIRECT]);
  t.after(issuer.close);
  let down = true;
  issuer.provider.use((context, next) => (down ? context.req.socket.destroy() : next()));
  const patient = await rig.api(issuer.settings);
  assert.equal((await patient.call('GET', '/auth/provider')).statusCode, 503);
  down = false;
  assert.ok((await patient.signIn()).token);
});

test('no credential or token reaches the log', async () => {
  let idToken;
  tamper = ({ body }) => (idToken = body.id_token);
  const { call, credential, redeem, signIn, logged } = await rig.api();
  const { token } = await signIn();
  const refused = await credential();
  await redeem({ ...refused, nonce: 'x'.repeat(20) });
  await call('GET', `/entitlement?token=${token}`, { token });
  await call('GET', `/nowhere/${token}`);
  const log = logged.join('');
  assert.match(log, /\/entitlement/);
  assert.match(log, /OAUTH_JWT_CLAIM_COMPARISON_FAILED/);
  for (const secret of [token, idToken, refused.code, refused.codeVerifier, refused.nonce])
    assert.ok(!log.includes(secret));
});
