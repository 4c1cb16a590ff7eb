import {
  type CallableInput,
  type CallableName,
  type CallableResults,
  getCallablePath,
} from '@calebasse/core';
import { type Functions, httpsCallable } from 'firebase/functions';
import { withTimeout } from './errors';

export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  timeoutMs?: number,
) => Promise<CallableResults[Name]>;

export const createCallFunction =
  (functions: Functions): CallFunction =>
  async (name, input, timeoutMs) => {
    const callable = httpsCallable<typeof input, CallableResults[typeof name]>(
      functions,
      getCallablePath(name),
      {
        timeout: timeoutMs,
      },
    );
    // The SDK's own timeout does not cover the token refresh that can precede the request.
    return (await withTimeout(callable(input), timeoutMs)).data;
  };
