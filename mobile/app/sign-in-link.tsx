import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkExchangeForm } from '@/components/welcome/LinkExchangeForm';

export default function SignInLinkRoute(): ReactElement {
  const { '#': fragment = '', token = fragment } = useLocalSearchParams<{
    '#'?: string;
    token?: string;
  }>();
  return <LinkExchangeForm key={token} token={token} />;
}
