import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { getServiceUrl, LOOPBACK_HOST } from '../../dev/stack/config';
import { stackConfig } from '../support/stack-config';

/** Stands between one phone and the Auth emulator, to drop its requests or expire its tokens. */
export const startAuthProxy = async (conditions: {
  isOnline: boolean;
  isTokenExpired: boolean;
}) => {
  const server = createServer(async (request, response) => {
    if (!conditions.isOnline) return void request.destroy();
    const reply = await fetch(getServiceUrl(stackConfig, 'auth') + request.url, {
      method: 'POST',
      headers: { 'Content-Type': request.headers['content-type'] },
      body: await buffer(request),
    });
    const expiry = conditions.isTokenExpired && { expires_in: '1' };
    response.writeHead(reply.status).end(JSON.stringify({ ...(await reply.json()), ...expiry }));
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK_HOST}:${server.address().port}`, close: () => server.close() };
};
