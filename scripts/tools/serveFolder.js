import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a folder on the loopback address. Port 0 takes any free one. */
export async function serveFolder(
  folder,
  { port = 0, allowOtherOrigins = false, headers = {} } = {}
) {
  const setHeaders = (response) => {
    if (allowOtherOrigins) response.setHeader('Access-Control-Allow-Origin', '*');
    for (const [name, value] of Object.entries(headers)) response.setHeader(name, value);
  };
  const server = createServer(sirv(folder, { dev: true, etag: true, setHeaders }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
