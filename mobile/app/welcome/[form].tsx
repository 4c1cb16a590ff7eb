import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MailRequestForm } from '@/components/welcome/MailRequestForm';
import { PasswordForm } from '@/components/welcome/PasswordForm';

export default function WelcomeFormRoute(): ReactElement {
  const { form } = useLocalSearchParams<{ form: string }>();
  if (form === 'link' || form === 'reset') return <MailRequestForm mode={form} />;
  return <PasswordForm mode={form === 'sign-up' ? 'signUp' : 'signIn'} />;
}
