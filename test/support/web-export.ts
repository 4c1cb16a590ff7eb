import { once } from 'node:events';
import type { Socket } from 'node:net';
import path from 'node:path';
import compression from 'compression';
import { execa } from 'execa';
import express from 'express';
import { getAppSettings, LOOPBACK_HOST, ROOT_DIRECTORY } from '../../dev/stack/config';
import { stackConfig, WEB_EXPORT_DIRECTORY } from './stack-config';

/** Builds the production web export, with the test stack's addresses as its settings. */
export const buildWebExport = async () => {
  const run = execa({
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    env: getAppSettings(stackConfig),
    preferLocal: true,
  });
  await run('expo', [
    'export',
    '--platform',
    'web',
    '--source-maps',
    '--output-dir',
    WEB_EXPORT_DIRECTORY,
  ]);
  await run('tsx', ['scripts/build-service-worker.ts', WEB_EXPORT_DIRECTORY]);
};

const sockets: Socket[] = [];

/** Everything sent so far, to pages and service workers alike, headers included. */
export const countServedBytes = () =>
  sockets.reduce((total, { bytesWritten }) => total + bytesWritten, 0);

/** Serves the export as a static host would: gzip, long caching, and index.html for any route. */
export const serveWebExport = async () => {
  const server = express()
    .use(compression({ filter: () => true }))
    .use(
      express.static(WEB_EXPORT_DIRECTORY, {
        setHeaders: (response, filePath) => {
          const isHashed = /[0-9a-f]{32}/.test(path.basename(filePath));
          response.setHeader(
            'Cache-Control',
            isHashed ? 'max-age=31536000, immutable' : 'no-cache',
          );
        },
      }),
    )
    .use((_request, response) => response.sendFile('index.html', { root: WEB_EXPORT_DIRECTORY }))
    .listen(stackConfig.ports.web, LOOPBACK_HOST);
  server.on('connection', (socket) => sockets.push(socket));
  await once(server, 'listening');
  return async () => {
    server.closeAllConnections();
    server.close();
  };
};
