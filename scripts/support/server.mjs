import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { ISOLATION_HEADER } from './serviceWorker.mjs';
import { DIST } from './webBuild.mjs';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves dist/ to this machine only, and resolves once it is listening. Port 0 takes any free port. */
export async function serveWebBuild(port, folder = DIST) {
  const server = createServer(
    sirv(folder, {
      // Looks files up at each request, so that a rebuild does not need a restart.
      dev: true,
      etag: true,
      gzip: true,
      single: true,
      setHeaders(response, path) {
        response.setHeader(...ISOLATION_HEADER);
        if (HASHED_NAME.test(path)) response.setHeader('Cache-Control', 'max-age=31536000, immutable');
      },
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
