import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { getCallablePath } from '@calebasse/core';
import { getFunctionSecrets, getFunctionSettings } from '../../dev/stack/config';
import { postCallable } from './backend';
import { stackConfig } from './stack-config';

/** Starts the built functions in a process of their own, with `settings` over the stack's. */
export const startFunctionInstance = async (settings: Record<string, string> = {}) => {
  const bundlePath = path.join(stackConfig.directory, 'functions/dist/index.js');
  const subprocess = fork(path.join(import.meta.dirname, 'function-server.mjs'), [bundlePath], {
    env: {
      ...process.env,
      ...getFunctionSettings(stackConfig),
      ...getFunctionSecrets(stackConfig),
      ...settings,
    },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const [port] = await once(subprocess, 'message');
  const url = `http://127.0.0.1:${port}`;
  return {
    call: (name: string, data: unknown, idToken?: string) =>
      postCallable(`${url}/${getCallablePath(name)}`, data, idToken),
    readUsage: async () => (await fetch(`${url}/usage`)).json(),
    kill: () => void subprocess.kill('SIGKILL'),
  };
};
