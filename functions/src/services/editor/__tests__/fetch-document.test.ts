import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { MAX_IMPORT_BYTES } from '@calebasse/core/editor';
import { expect, onTestFinished, test } from 'vitest';
import { resolveAddress } from '../address-policy';
import { fetchDocument } from '../fetch-document';

const POLICY = { sourceUrl: null, allowedHosts: ['recettes.example'] };

const startServer = async (
  listener: RequestListener = (_request, response) => response.end('é'),
) => {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  const state = { port, url: `http://127.0.0.1:${port}/`, connectionCount: 0 };
  server.on('connection', () => {
    state.connectionCount += 1;
  });
  onTestFinished(() => server.close().closeAllConnections());
  return state;
};

const fetchSource = ({ url }: { url: string }, timeoutMs?: number) =>
  fetchDocument(url, { sourceUrl: url, allowedHosts: [] }, timeoutMs);

const redirectTo =
  (location: string): RequestListener =>
  (_request, response) =>
    response.writeHead(302, { location }).end();

test('a page on an allowed host is accepted', () => {
  expect(resolveAddress('https://Recettes.example/riz', POLICY).url.href).toBe(
    'https://recettes.example/riz',
  );
});

test.each([
  ['recettes.example/riz', 'invalid_url'],
  ['http://recettes.example/', 'invalid_url'],
  ['https://recettes.example@other.example/', 'invalid_url'],
  ['https://recettes.example.other.example/', 'address_not_allowed'],
  ['https://recettes.example:8443/', 'address_not_allowed'],
])('%s is refused as %s', (address, reason) => {
  expect(() => resolveAddress(address, POLICY)).toThrow(expect.objectContaining({ reason }));
});

test('the source in the settings is read as UTF-8', async () => {
  expect(await fetchSource(await startServer())).toBe('é');
});

test.each(['127.0.0.1', 'localhost'])(
  'an allowed host at %s gets no connection',
  async (hostname) => {
    const server = await startServer();
    const host = `${hostname}:${server.port}`;
    await expect(
      fetchDocument(`https://${host}/`, { sourceUrl: null, allowedHosts: [host] }),
    ).rejects.toThrow('private IP address');
    expect(server.connectionCount).toBe(0);
  },
);

test('a redirect to an internal address gets no connection', async () => {
  const target = await startServer();
  await expect(fetchSource(await startServer(redirectTo(target.url)))).rejects.toThrow('https');
  expect(target.connectionCount).toBe(0);
});

test('a redirect loop ends', async () => {
  await expect(fetchSource(await startServer(redirectTo('/')))).rejects.toThrow(
    'redirects more than',
  );
});

test('the size limit applies after decompression', async () => {
  const body = gzipSync(Buffer.alloc(MAX_IMPORT_BYTES + 1));
  const server = await startServer((_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(body),
  );
  await expect(fetchSource(server)).rejects.toMatchObject({ reason: 'too_large' });
});

test('a response that never ends times out', async () => {
  const server = await startServer((_request, response) => response.write('['));
  await expect(fetchSource(server, 200)).rejects.toThrow('timeout');
});
