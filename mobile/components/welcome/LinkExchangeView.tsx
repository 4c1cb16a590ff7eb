import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { signOutUser } from '@/lib/api/auth';
import { useLinkExchange } from '@/lib/hooks/use-link-exchange';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { goHome } from '@/lib/navigation';
import { useDeviceSettings } from '@/lib/offline/device-settings';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Spinner } from '../ui/Spinner';
import { FormPage } from './FormPage';
import { LinkAddressForm } from './LinkAddressForm';
import { LinkPasswordForm } from './LinkPasswordForm';

/**
 * The address comes from this device or is typed, never from the link: a link sent by someone
 * else must not sign the cook in to that person's account.
 */
export const LinkExchangeView = ({ token }: { token: string }): ReactElement => {
  const { t } = useI18n();
  const user = useDeviceSettings((settings) => settings.user);
  const [knownEmail] = useState(() => user?.email ?? useDeviceSettings.getState().linkEmail);
  const [isExchanged, setIsExchanged] = useState(false);
  const exchange = useLinkExchange(token, () => setIsExchanged(true));
  const confirmation = useLinkExchange(token, () => setIsExchanged(true));
  const { mutate, data, variables, error } = exchange;

  useEffect(() => {
    if (knownEmail) mutate({ email: knownEmail });
  }, [knownEmail, mutate]);

  if (isExchanged && user) return <Redirect href="/" />;
  if (data?.status === 'needs_password' && variables)
    return (
      <LinkPasswordForm email={variables.email} members={data.members} exchange={confirmation} />
    );
  if (!user) return <LinkAddressForm token={token} exchange={exchange} />;
  return (
    <FormPage
      title={t('signInLink.title')}
      hint={t('signInLink.signedInAs', { email: user.email })}
    >
      {error ? (
        <>
          <ErrorText message={getErrorMessage(error, { default: 'signInLink.otherAccount' })} />
          <Button isLarge label={t('signInLink.stay')} onPress={goHome} />
          <Button
            tone="secondary"
            label={t('profile.signOut')}
            onPress={() => void signOutUser().then(exchange.reset)}
          />
        </>
      ) : (
        <Spinner />
      )}
    </FormPage>
  );
};
