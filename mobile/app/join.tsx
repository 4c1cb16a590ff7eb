import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { updateDeviceSettings, useDeviceSettings } from '@/lib/offline/device-settings';

/** Keeps an invitation's code on the device until its reader has signed in and has a profile. */
export default function JoinRoute(): ReactElement {
  const { '#': fragment, code = fragment } = useLocalSearchParams<{
    '#'?: string;
    code?: string;
  }>();
  const isSignedIn = useDeviceSettings(({ user }) => user !== null);

  useEffect(() => {
    if (code) updateDeviceSettings({ invitationCode: code });
  }, [code]);

  return <Redirect href={isSignedIn ? '/' : '/welcome'} />;
}
