import type { ReactElement } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { updateDeviceSettings, useDeviceSettings } from '@/lib/offline/device-settings';
import { OpenInAppButton } from '../ui/OpenInAppButton';
import { Sheet } from '../ui/Sheet';
import { JoinForm } from './JoinForm';

export const clearInvitationCode = (): void => updateDeviceSettings({ invitationCode: null });

/** Opening an invitation link joins nothing: this sheet asks first. */
export const InvitationSheet = (): ReactElement | null => {
  const { t } = useI18n();
  const code = useDeviceSettings(({ invitationCode }) => invitationCode);

  if (!code) return null;
  return (
    <Sheet title={t('household.joinTitle')} onClose={clearInvitationCode}>
      <JoinForm key={code} initialCode={code} onJoined={clearInvitationCode} />
      <OpenInAppButton path={`join?code=${encodeURIComponent(code)}`} />
    </Sheet>
  );
};
