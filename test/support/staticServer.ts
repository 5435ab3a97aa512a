import { once } from 'node:events';
import { createServer } from 'node:http';

import serveStatic from 'serve-handler';

/** Serves a single-page web build on a free loopback port. */
export async function startStaticServer(buildDirectory) {
  const config = {
    public: buildDirectory,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => serveStatic(request, response, config));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
