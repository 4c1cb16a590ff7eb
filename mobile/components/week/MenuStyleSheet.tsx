import type { ReactElement } from 'react';
import { useProfile, useUpdateProfile } from '@/lib/hooks/use-profile';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { MenuStyleField } from '../rhythm/MenuStyleField';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';

export const MenuStyleSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const storedStyle = useProfile().menu_style;
  const { mutate, isPending, variables, error } = useUpdateProfile();
  return (
    <Sheet title={useI18n().t('rhythm.style')} onClose={onClose}>
      <MenuStyleField
        value={(isPending && variables.menu_style) || storedStyle}
        onChange={(menu_style) => mutate({ menu_style }, { onSuccess: onClose })}
      />
      <ErrorText message={error && getErrorMessage(error)} />
    </Sheet>
  );
};
