import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { signInWithLink } from '@/lib/api/auth';
import { emailFormSchema } from '@/lib/credentials';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { type ErrorMessageKeys, getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { updateDeviceSettings, useDeviceSettings } from '@/lib/offline/device-settings';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { OpenInAppButton } from '../ui/OpenInAppButton';
import { EmailField } from './CredentialFields';
import { FormPage } from './FormPage';

const LINK_ERROR_KEYS: ErrorMessageKeys = {
  'functions/permission-denied': 'signInLink.invalid',
  'functions/invalid-argument': 'signInLink.invalid',
};

/**
 * The address comes from this device or is typed, never from the link: a link sent by someone
 * else must not sign the cook in to that person's account.
 */
export const LinkExchangeForm = ({ token }: { token: string }): ReactElement => {
  const { t } = useI18n();
  const [requestedEmail] = useState(() => useDeviceSettings.getState().linkEmail);
  const { control, handleSubmit, getValues } = useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: requestedEmail ?? '' },
  });
  const { mutate, isPending, error } = useOnlineMutation({
    mutationFn: (email: string) => signInWithLink(email, token),
    onSuccess: ({ isPasswordRemoved }) => updateDeviceSettings({ isPasswordRemoved }),
  });

  useEffect(() => {
    if (requestedEmail) mutate(requestedEmail);
  }, [requestedEmail, mutate]);

  const submitForm = handleSubmit(({ email }) => mutate(email));

  return (
    <FormPage title={t('signInLink.title')} hint={t('signInLink.confirmEmail')}>
      <EmailField control={control} name="email" enterKeyHint="go" onSubmitEditing={submitForm} />
      <ErrorText message={error && getErrorMessage(error, LINK_ERROR_KEYS)} />
      <Button isLarge label={t('welcome.signIn')} isBusy={isPending} onPress={submitForm} />
      <OpenInAppButton path={`sign-in-link?token=${encodeURIComponent(token)}`} />
      <Button
        tone="link"
        label={t('signInLink.requestAnother')}
        onPress={() =>
          router.replace({
            pathname: '/welcome/[form]',
            params: { form: 'link', email: getValues('email') },
          })
        }
      />
    </FormPage>
  );
};
