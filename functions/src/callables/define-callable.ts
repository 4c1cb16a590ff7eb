import {
  type CallableName,
  type CallableRequest,
  type CallableResults,
  describeIssues,
  isStandaloneCallable,
  type SessionStatus,
} from '@calebasse/core';
import { REQUEST_SCHEMAS } from '@calebasse/core/callables';
import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
  type CallableRequest as RawRequest,
} from 'firebase-functions/https';
import { getSessionStatus } from '../services/account/sessions';
import { assertWithinRateLimit } from '../services/rate-limits';
import { FUNCTION_OPTIONS } from '../settings';

export interface Caller {
  userId: string;
  sessionStatus: SessionStatus;
}

type Handler<Name extends CallableName, Context> = (
  request: CallableRequest<Name>,
  context: Context,
) => Promise<CallableResults[Name]>;

export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<CallableResults[Name]>
>;

const resolveOptions = (name: CallableName, options: CallableOptions): CallableOptions => {
  // Behind the router, a callable's own secrets and limits would be ignored.
  if (!isStandaloneCallable(name) && Object.keys(options).length > 0)
    throw new Error(`${name} has options of its own: add it to STANDALONE_CALLABLES`);
  return { ...FUNCTION_OPTIONS, ...options };
};

const parseRequest = <Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> => {
  const result = REQUEST_SCHEMAS[name].safeParse(data);
  if (!result.success) {
    throw new HttpsError('invalid-argument', describeIssues(result.error));
  }
  return result.data as CallableRequest<Name>;
};

/** Defines a callable that needs no sign-in. */
export const definePublicCallable = <Name extends CallableName>(
  name: Name,
  handler: Handler<Name, RawRequest>,
  options: CallableOptions = {},
): Callable<Name> =>
  onCall(resolveOptions(name, options), (raw) => handler(parseRequest(name, raw.data), raw));

/** Defines a callable for a signed-in user. The user id always comes from the token. */
export const defineCallable = <Name extends CallableName>(
  name: Name,
  handler: Handler<Name, Caller>,
  {
    allowedStatuses = ['active'],
    ...options
  }: CallableOptions & { allowedStatuses?: SessionStatus[] } = {},
): Callable<Name> =>
  onCall(resolveOptions(name, options), async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', `${name} requires a signed-in user`);
    const request = parseRequest(name, data);
    // An ID token stays valid for an hour after revocation or deletion, so check it explicitly.
    const sessionStatus = await getSessionStatus(auth.uid, auth.token.auth_time);
    if (!allowedStatuses.includes(sessionStatus)) {
      throw new HttpsError('unauthenticated', `Session status is "${sessionStatus}"`);
    }
    await assertWithinRateLimit(name, auth.uid);
    return handler(request, { userId: auth.uid, sessionStatus });
  });
