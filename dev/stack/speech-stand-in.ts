import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { LOOPBACK_HOST, type StackConfig } from './config';
import type { StopService } from './lifecycle';

/** Speaks whisper-server's protocol but recognises nothing, and its transcript says so. */
export const startSpeechStandIn = async ({ ports }: StackConfig): Promise<StopService> => {
  const server = createServer(async (request, response) => {
    const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
    const form = await buffer(request)
      .then((body) => new Response(body, { headers }).formData())
      .catch(() => null);
    const file = form?.get('file');
    const reply =
      file instanceof Blob
        ? {
            text: `(Stand-in, no speech recognition: received ${file.size} bytes of ${file.type} in ${form?.get('language')})`,
          }
        : { error: "no 'file' field in the request" };
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(reply));
  });
  await once(server.listen(ports.speech, LOOPBACK_HOST), 'listening');
  return async () => server.close();
};
