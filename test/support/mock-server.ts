import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** An HTTP server on loopback. Set `respond` to a function from the request body to a JSON reply. */
export const startMockServer = async () => {
  const mock = { url: '', respond: (_body: Response): unknown => ({}), close: () => {} };
  const server = createServer(async (request, response) => {
    const body = new Response(await buffer(request), {
      headers: { 'Content-Type': request.headers['content-type'] },
    });
    response.end(JSON.stringify(await mock.respond(body)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  mock.url = `http://127.0.0.1:${server.address().port}`;
  mock.close = () => server.close().closeAllConnections();
  return mock;
};

export const neverRespond = () => new Promise(() => {});

/** A loopback port that nothing listens on. */
export const findClosedPort = async () => {
  const { url, close } = await startMockServer();
  close();
  return new URL(url).port;
};
