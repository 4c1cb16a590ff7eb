import { type CallableName, isStandaloneCallable } from '@calebasse/core';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import { FUNCTION_OPTIONS } from '../settings';

/** Defines one function that passes each request to the callable that ends its path. */
export const defineRouter = (callables: Record<CallableName, HttpsFunction>): HttpsFunction => {
  const routes = new Map(Object.entries(callables).filter(([name]) => !isStandaloneCallable(name)));
  return onRequest(FUNCTION_OPTIONS, async (request, response) => {
    const callable = routes.get(request.path.split('/').pop() ?? '');
    if (callable) await callable(request, response);
    else response.status(404).json({ error: { status: 'NOT_FOUND', message: 'Unknown callable' } });
  });
};
