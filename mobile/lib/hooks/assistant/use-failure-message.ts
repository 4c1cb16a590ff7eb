import { isOfflineError } from '../../api/errors';
import { type ErrorMessageKeys, getErrorMessage } from '../../i18n/error-message';
import { useI18n } from '../../i18n/use-i18n';
import { useIsOffline } from '../../offline/connection';

/** An error stays on screen, so "You're offline" gives way to "not sent" when the outage ends. */
export const useFailureMessage = (
  error: unknown,
  specificKeys?: ErrorMessageKeys,
): string | null => {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  if (!error) return null;
  return isOfflineError(error) && !isOffline
    ? t('assistant.notSent')
    : getErrorMessage(error, specificKeys);
};
