import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import type { ProfileFields } from '@/lib/api/profile';
import { useUpdateProfile } from '@/lib/hooks/use-profile';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout-styles';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';

interface ProfileFormScreenProps {
  title: string;
  hasChanges: boolean;
  /** While set, it is shown and the form cannot be saved. */
  validationMessage: string | null;
  /** Returns the fields to save, or `null` if the form has refused its input. */
  commitFields: () => ProfileFields | null;
  children: ReactNode;
}

export const ProfileFormScreen = ({
  title,
  hasChanges,
  validationMessage,
  commitFields,
  children,
}: ProfileFormScreenProps): ReactElement => {
  const { t } = useI18n();
  const { mutate, isPending, isSuccess, error } = useUpdateProfile();

  // In an effect, so that the guard below is inactive by the time the screen closes.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  const handleSave = (): void => {
    const fields = commitFields();
    if (fields) mutate(fields, { onSuccess: () => showToast(t('profile.saved')) });
  };

  return (
    <Screen
      header={<PageHeader title={title} />}
      footer={
        <>
          <ErrorText message={validationMessage ?? (error && getErrorMessage(error))} />
          <Button
            isLarge
            label={t('common.save')}
            isBusy={isPending}
            isDisabled={validationMessage !== null}
            onPress={handleSave}
          />
        </>
      }
    >
      <View style={layout.sections}>{children}</View>
      <UnsavedChangesGuard isActive={hasChanges && !isSuccess} />
    </Screen>
  );
};
