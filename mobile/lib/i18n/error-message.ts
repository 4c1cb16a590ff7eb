import type { ParseKeys } from 'i18next';
import { getErrorCode, isOfflineError } from '../api/errors';
import { i18next } from './index';

export type ErrorMessageKeys = Record<string, ParseKeys>;

const MESSAGE_KEYS: ErrorMessageKeys = {
  'app/breaks_leftovers': 'week.breaksLeftovers',
  'app/none': 'week.noOtherDish',
  'app/outdated': 'week.undoFailed',
  'app/storage-full': 'errors.storageFull',
  'app/unavailable': 'week.unavailable',
  'auth/email-already-in-use': 'errors.emailInUse',
  'auth/invalid-credential': 'errors.wrongPassword',
  'auth/invalid-email': 'errors.invalidEmail',
  'auth/requires-recent-login': 'errors.recentSignInNeeded',
  'auth/too-many-requests': 'errors.tooManyRequests',
  'auth/user-not-found': 'errors.wrongPassword',
  'auth/weak-password': 'errors.shortPassword',
  'auth/wrong-password': 'errors.wrongPassword',
  'functions/resource-exhausted': 'errors.tooManyRequests',
};

/** `specificKeys` gives a screen's own wording for error codes, and as `default` for any other. */
export const getErrorMessage = (error: unknown, specificKeys: ErrorMessageKeys = {}): string => {
  if (isOfflineError(error)) return i18next.t('common.offline');
  const code = getErrorCode(error);
  return i18next.t(
    specificKeys[code] ?? MESSAGE_KEYS[code] ?? specificKeys.default ?? 'errors.unexpected',
  );
};
