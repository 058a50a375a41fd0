import { calculatePKCECodeChallenge, randomNonce, randomPKCECodeVerifier } from 'openid-client';

/** Goes through the local issuer's pages as a browser would, and returns what the app would post. */
export async function obtainCredential(
  provider: { authorizationEndpoint: string; clientId: string },
  redirectUri: string,
  name: string,
) {
  const codeVerifier = randomPKCECodeVerifier();
  const nonce = randomNonce();
  const query = new URLSearchParams({
    client_id: provider.clientId,
    response_type: 'code',
    scope: 'openid',
    redirect_uri: redirectUri,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    nonce,
  });

  const cookies: string[] = [];
  async function follow(url: URL, init?: RequestInit) {
    const { headers } = await fetch(url, {
      ...init,
      redirect: 'manual',
      headers: { cookie: cookies.join('; ') },
    });
    cookies.push(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    return new URL(headers.get('location')!, url);
  }

  const loginPage = await follow(new URL(`${provider.authorizationEndpoint}?${query}`));
  const resumed = await follow(loginPage, { method: 'POST', body: new URLSearchParams({ name }) });
  const code = (await follow(resumed)).searchParams.get('code');
  return { code, codeVerifier, redirectUri, nonce };
}
