// Builds the browser app when it is out of date, and serves it on this machine only.
import { createServer } from 'node:http';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const port = Number(process.env.PORT || 8080);
if (!Number.isInteger(port) || port < 0 || port > 65535) {
  console.error(`PORT must be a number from 0 to 65535, not "${process.env.PORT}".`);
  process.exit(1);
}

await import('./build-site.mjs');

// Imported late, since a fresh clone has no packages until the set-up has run.
const { default: sirv } = await import('sirv');
const serveFile = sirv(join(ROOT, 'dist'), { single: true, etag: true, dev: true });
const backend = JSON.stringify({ url: process.env.EXPO_PUBLIC_BACKEND_URL });

const server = createServer((request, response) => {
  // Cross-origin isolation keeps other sites away from the page that holds the photos.
  response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
  response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
  if (request.url === '/backend.json')
    return response.setHeader('Content-Type', 'application/json').end(backend);
  serveFile(request, response);
});
server.on('error', (error) => {
  console.error(`Cannot serve on port ${port} (${error.code}). Set PORT to another one.`);
  process.exit(1);
});
server.listen(port, '127.0.0.1', () =>
  console.log(`Vegan Scanner is running at http://localhost:${server.address().port}`),
);
