import { type ReactElement, useState } from 'react';
import { useAccount } from '@/lib/hooks/use-account';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { deleteAccountAndSignOut } from '@/lib/session';
import { showToast } from '@/lib/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { TextField } from '../ui/TextField';

export const DeleteAccountSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useI18n();
  const { api } = useAccount();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useOnlineMutation({
    mutationFn: () => deleteAccountAndSignOut(api),
    onSuccess: () => showToast(t('profile.deleted')),
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t('profile.deleteTitle')}
      message={t('profile.deleteHint')}
      confirmLabel={t('profile.deleteConfirm')}
      isDisabled={confirmation.trim().toUpperCase() !== 'DELETE'}
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <TextField
        label={t('profile.deleteField')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={confirmation}
        onChangeText={setConfirmation}
      />
    </ConfirmSheet>
  );
};
