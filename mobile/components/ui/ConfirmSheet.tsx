import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** The action that `onConfirm` starts, to show its progress and its failure. */
  mutation?: { isPending: boolean; error: Error | null };
  children?: ReactNode;
}

export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive,
  isDisabled,
  mutation,
  children,
}: ConfirmSheetProps): ReactElement => (
  <Sheet title={title} onClose={onClose}>
    <Text color="muted">{message}</Text>
    {children}
    <ErrorText message={mutation?.error && getErrorMessage(mutation.error)} />
    <Button
      isLarge
      tone={isDestructive ? 'danger' : 'primary'}
      label={confirmLabel}
      isBusy={mutation?.isPending}
      isDisabled={isDisabled}
      onPress={onConfirm}
    />
    <Button tone="plain" label={useI18n().t('common.cancel')} onPress={onClose} />
  </Sheet>
);
