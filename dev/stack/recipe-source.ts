import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { LOOPBACK_HOST, ROOT_DIRECTORY, type StackConfig } from './config';
import type { StopService } from './lifecycle';

export const SAMPLES_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/sample-recipes');

/** Stands in for the external recipe source by serving the sample files. */
export const startRecipeSource = async ({ ports }: StackConfig): Promise<StopService> => {
  const app = express().use(express.static(SAMPLES_DIRECTORY));
  const server = app.listen(ports.recipeSource, LOOPBACK_HOST);
  await once(server, 'listening');
  return async () => server.close().closeAllConnections();
};
