import type { WeekChangeResult } from '@calebasse/core';
import pTimeout from 'p-timeout';

type Refusal = Exclude<WeekChangeResult['status'], 'changed' | 'needs_confirmation'>;

/** A failure that the app itself detects. Like a Firebase error, it is identified by `code`. */
export class AppError extends Error {
  readonly code: string;

  constructor(code: 'offline' | 'timeout' | 'storage-full' | 'refused' | Refusal, message: string) {
    super(message);
    this.code = `app/${code}`;
  }
}

const OFFLINE_CODES = ['app/offline', 'app/timeout', 'auth/network-request-failed', 'unavailable'];

export const getErrorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : 'unknown';

/** The Functions SDK reports a request that got no response as `internal` with HTTP status 0. */
export const isDroppedRequest = (error: unknown): boolean =>
  getErrorCode(error) === 'functions/internal' && String(error).endsWith('[0]');

export const isOfflineError = (error: unknown): boolean =>
  OFFLINE_CODES.includes(getErrorCode(error)) || isDroppedRequest(error);

/** The server has answered, and will give the same answer to the same request. */
export const isRefusal = (error: unknown): boolean =>
  ['permission-denied', 'invalid-argument', 'not-found'].includes(getErrorCode(error));

const REQUEST_TIMEOUT_MS = 15_000;

/** A connection that hangs counts as offline. */
export const withTimeout = <Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> =>
  pTimeout(request, {
    milliseconds: timeoutMs,
    message: new AppError('timeout', `No response within ${timeoutMs} ms`),
  });
