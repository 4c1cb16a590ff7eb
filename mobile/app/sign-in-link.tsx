import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkExchangeView } from '@/components/welcome/LinkExchangeView';

export default function SignInLinkRoute(): ReactElement {
  const { '#': fragment = '', token = fragment } = useLocalSearchParams<{
    '#'?: string;
    token?: string;
  }>();
  return <LinkExchangeView key={token} token={token} />;
}
