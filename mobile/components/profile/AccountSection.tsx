import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/hooks/use-account';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { saveTextFile } from '@/lib/platform/save-file';
import { signOutAndErase } from '@/lib/session';
import { showErrorToast } from '@/lib/toast';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Section } from '../ui/Section';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PasswordSheet } from './PasswordSheet';
import { VerifyAddressRow } from './VerifyAddressRow';

const EXPORT_TIMEOUT_MS = 300_000;

export const AccountSection = (): ReactElement => {
  const { t } = useI18n();
  const { api, queue } = useAccount();
  const unsentCount = useStore(
    queue.store,
    ({ edits, refusedEdits }) => edits.length + refusedEdits.length,
  );
  const [openSheet, setOpenSheet] = useState<'password' | 'signOut' | 'delete' | null>(null);
  const download = useOnlineMutation({
    onError: showErrorToast,
    mutationFn: async () => {
      const { json } = await api.call('exportAccount', {}, EXPORT_TIMEOUT_MS);
      await saveTextFile({ name: 'data.json', mimeType: 'application/json', content: json });
    },
  });

  const closeSheet = (): void => setOpenSheet(null);
  const handleSignOut = (): void =>
    unsentCount > 0 ? setOpenSheet('signOut') : void signOutAndErase();

  return (
    <Section title={t('profile.account')}>
      <RowGroup>
        <VerifyAddressRow />
        <ActionRow
          icon="shield-checkmark-outline"
          label={t('privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <ActionRow
          icon="key-outline"
          label={t('password.title')}
          onPress={() => setOpenSheet('password')}
        />
        <ActionRow
          icon="download-outline"
          label={t('profile.download')}
          isBusy={download.isPending}
          onPress={download.mutate}
        />
        <ActionRow icon="log-out-outline" label={t('profile.signOut')} onPress={handleSignOut} />
        <ActionRow
          isDestructive
          icon="trash-outline"
          label={t('profile.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'password' && (
        <PasswordSheet message={t('password.hint')} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          isDestructive
          title={t('profile.signOutTitle')}
          message={t('profile.unsentEdits', { count: unsentCount })}
          confirmLabel={t('profile.signOut')}
          onConfirm={signOutAndErase}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
};
