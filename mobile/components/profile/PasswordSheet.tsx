import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { setPassword } from '@/lib/api/auth';
import { newPasswordFormSchema } from '@/lib/credentials';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showToast } from '@/lib/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { PasswordField } from '../welcome/CredentialFields';

export const PasswordSheet = ({
  message,
  onClose,
}: {
  message: string;
  onClose: () => void;
}): ReactElement => {
  const { t } = useI18n();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(newPasswordFormSchema),
    defaultValues: { password: '' },
  });
  const mutation = useOnlineMutation({
    mutationFn: setPassword,
    onSuccess: () => {
      onClose();
      showToast(t('password.saved'));
    },
  });

  const submitForm = handleSubmit(({ password }) => mutation.mutate(password));

  return (
    <ConfirmSheet
      title={t('password.title')}
      message={message}
      confirmLabel={t('common.save')}
      mutation={mutation}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <PasswordField isNew control={control} name="password" onSubmitEditing={submitForm} />
    </ConfirmSheet>
  );
};
