import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { emailFormSchema } from '@/lib/credentials';
import type { LinkExchange } from '@/lib/hooks/use-link-exchange';
import { type ErrorMessageKeys, getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useDeviceSettings } from '@/lib/offline/device-settings';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { OpenInAppButton } from '../ui/OpenInAppButton';
import { EmailField } from './CredentialFields';
import { FormPage } from './FormPage';

const LINK_ERROR_KEYS: ErrorMessageKeys = {
  'functions/permission-denied': 'signInLink.invalid',
  'functions/invalid-argument': 'signInLink.invalid',
};

export const getLinkErrorMessage = ({ error }: LinkExchange): string | null =>
  error && getErrorMessage(error, LINK_ERROR_KEYS);

export const openLinkRequest = (email: string): void =>
  router.replace({ pathname: '/welcome/[form]', params: { form: 'link', email } });

export const LinkAddressForm = ({
  token,
  exchange,
}: {
  token: string;
  exchange: LinkExchange;
}): ReactElement => {
  const { t } = useI18n();
  const { control, handleSubmit, getValues } = useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: useDeviceSettings.getState().linkEmail ?? '' },
  });

  const submitForm = handleSubmit(({ email }) => exchange.mutate({ email }));

  return (
    <FormPage title={t('signInLink.title')} hint={t('signInLink.confirmEmail')}>
      <EmailField control={control} name="email" enterKeyHint="go" onSubmitEditing={submitForm} />
      <ErrorText message={getLinkErrorMessage(exchange)} />
      <Button
        isLarge
        label={t('welcome.signIn')}
        isBusy={exchange.isPending}
        onPress={submitForm}
      />
      <OpenInAppButton path={`sign-in-link?token=${encodeURIComponent(token)}`} />
      <Button
        tone="link"
        label={t('signInLink.requestAnother')}
        onPress={() => openLinkRequest(getValues('email'))}
      />
    </FormPage>
  );
};
