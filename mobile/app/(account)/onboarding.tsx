import type { ReactElement } from 'react';
import { InvitedOnboardingView } from '@/components/household/InvitedOnboardingView';
import { OnboardingView } from '@/components/profile/OnboardingView';
import { useDeviceSettings } from '@/lib/offline/device-settings';

export default function OnboardingRoute(): ReactElement {
  const code = useDeviceSettings(({ invitationCode }) => invitationCode);
  return code ? <InvitedOnboardingView code={code} /> : <OnboardingView />;
}
