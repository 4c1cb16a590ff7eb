import type { CallableInput } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useAccount } from '@/lib/hooks/use-account';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface JoinFormProps {
  initialCode?: string;
  onJoined?: () => void;
  /** For a user with no profile yet. */
  answers?: CallableInput<'joinHousehold'>['answers'];
}

export const JoinForm = ({ initialCode = '', onJoined, answers }: JoinFormProps): ReactElement => {
  const { t } = useI18n();
  const { api } = useAccount();
  const [code, setCode] = useState(initialCode);
  const {
    mutate,
    data: status,
    error,
    isPending,
  } = useOnlineMutation({
    mutationFn: async () =>
      (await api.call('joinHousehold', { code, ...(answers && { answers }) })).status,
    onSuccess: (result) => {
      if (result !== 'joined') return;
      onJoined?.();
      showToast(t('household.joined'));
    },
  });
  const refusal = status && status !== 'joined' ? t(`household.refusals.${status}`) : null;

  return (
    <>
      <Text color="muted">{t('household.joinHint')}</Text>
      <TextField
        label={t('household.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={500}
        error={error ? getErrorMessage(error) : refusal}
        value={code}
        onChangeText={setCode}
      />
      <Button
        label={t('household.join')}
        isDisabled={code.trim() === ''}
        isBusy={isPending}
        onPress={mutate}
      />
    </>
  );
};
