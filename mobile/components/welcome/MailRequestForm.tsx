import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { requestLink, requestPasswordReset } from '@/lib/api/auth';
import { emailFormSchema } from '@/lib/credentials';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { updateDeviceSettings } from '@/lib/offline/device-settings';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { EmailField } from './CredentialFields';
import { FormPage } from './FormPage';

/** Asks for a sign-in link or a password reset link. */
export const MailRequestForm = ({ mode }: { mode: 'link' | 'reset' }): ReactElement => {
  const { t, locale } = useI18n();
  const params = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: params.email ?? '' },
  });
  const request = useOnlineMutation({
    retry: false,
    mutationFn: async (email: string) => {
      if (mode === 'reset') return requestPasswordReset(email, locale);
      updateDeviceSettings({ linkEmail: email });
      return requestLink(email, locale, 'sign_in');
    },
  });

  const submitForm = handleSubmit(({ email }) => request.mutate(email));

  if (request.isSuccess) {
    return (
      <FormPage
        title={t('welcome.checkInbox')}
        hint={t(`welcome.${mode}.sent`, { email: request.variables })}
      >
        <Button tone="secondary" label={t('welcome.sendAgain')} onPress={request.reset} />
      </FormPage>
    );
  }
  return (
    <FormPage title={t(`welcome.${mode}.title`)} hint={t(`welcome.${mode}.hint`)}>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      <ErrorText
        message={
          request.error &&
          getErrorMessage(request.error, { 'functions/unavailable': 'welcome.mailUnavailable' })
        }
      />
      <Button
        isLarge
        label={t('welcome.sendLink')}
        isBusy={request.isPending}
        onPress={submitForm}
      />
    </FormPage>
  );
};
