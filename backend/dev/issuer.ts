import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import OidcProvider from 'oidc-provider';

const CLIENT_ID = 'vegan-scanner';
const TEN_MINUTES = 600;

// The library's own pages load fonts from the internet.
const LOGIN_PAGE = `<!doctype html><html lang="en"><title>Local sign-in</title>
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
<style>body{font:16px system-ui;max-width:22em;margin:3em auto;padding:1em}input,button{font:inherit;padding:.7em}
form,label{display:grid;gap:.7em}</style>
<h1>Local sign-in</h1><p>For development. Any name will do, and each name is its own account.</p>
<form method="post"><label>Name <input name="name" required autofocus></label>
<button>Continue</button><button name="cancel" formnovalidate>Cancel</button></form></html>`;

async function logIn(provider: OidcProvider, request: IncomingMessage, response: ServerResponse) {
  if (request.method !== 'POST') return response.setHeader('content-type', 'text/html').end(LOGIN_PAGE);
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('name');
  if (form.has('cancel') || !accountId)
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid');
  const consent = { grantId: await grant.save() };
  return provider.interactionFinished(request, response, { login: { accountId }, consent });
}

/** A real OpenID Connect issuer on loopback that lets anyone in. Its keys last as long as it runs. */
export async function startIssuer(port: number, redirectUris: string[]) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  const provider = new OidcProvider(url, {
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: redirectUris,
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomBytes(32).toString('hex')] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    renderError: (context, problem) => void (context.body = problem),
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [kind, TEN_MINUTES]),
    ),
  });

  server.on('request', (request, response) => {
    if (!request.url?.startsWith('/interaction/')) return provider.callback()(request, response);
    logIn(provider, request, response).catch(() =>
      response.writeHead(400).end('This sign-in has expired. Start again from the app.'),
    );
  });

  return {
    provider,
    privateKey,
    /** The backend's settings for trusting this issuer. */
    settings: { OIDC_ISSUER: url, OIDC_CLIENT_ID: CLIENT_ID, REDIRECT_URIS: redirectUris.join() },
    close: () => server.close().closeAllConnections(),
  };
}
