import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { signInWithPassword, signUpWithPassword } from '@/lib/api/auth';
import { type Credentials, signInFormSchema, signUpFormSchema } from '@/lib/credentials';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { EmailField, PasswordField } from './CredentialFields';
import { FormPage } from './FormPage';

export const PasswordForm = ({ mode }: { mode: 'signUp' | 'signIn' }): ReactElement => {
  const { t, locale } = useI18n();
  const isSignUp = mode === 'signUp';
  const params = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit, getValues, setFocus } = useForm<Credentials>({
    resolver: standardSchemaResolver(isSignUp ? signUpFormSchema : signInFormSchema),
    defaultValues: { email: params.email ?? '', password: '' },
  });
  const { mutate, isPending, error } = useOnlineMutation({
    mutationFn: ({ email, password }: Credentials) =>
      isSignUp ? signUpWithPassword(email, password, locale) : signInWithPassword(email, password),
  });

  const submitForm = handleSubmit((credentials) => mutate(credentials));
  const openPage = (page: 'sign-in' | 'reset' | 'link'): void =>
    router.push({ pathname: '/welcome/[form]', params: { form: page, email: getValues('email') } });

  return (
    <FormPage title={t(`welcome.${mode}Title`)} hint={t(`welcome.${mode}Hint`)}>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isNew={isSignUp}
        onSubmitEditing={submitForm}
      />
      <ErrorText message={error && getErrorMessage(error)} />
      <Button
        isLarge
        label={t(isSignUp ? 'welcome.submitSignUp' : 'welcome.signIn')}
        isBusy={isPending}
        onPress={submitForm}
      />
      <Button
        tone="secondary"
        icon="mail-outline"
        label={t('welcome.useLink')}
        onPress={() => openPage('link')}
      />
      <Button
        tone="link"
        label={t(isSignUp ? 'welcome.haveAccount' : 'welcome.forgotPassword')}
        onPress={() => openPage(isSignUp ? 'sign-in' : 'reset')}
      />
      <Button tone="plain" label={t('privacy.title')} onPress={() => router.push('/privacy')} />
    </FormPage>
  );
};
