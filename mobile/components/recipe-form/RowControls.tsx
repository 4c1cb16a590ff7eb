import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing, typography } from '@/lib/theme';
import { IconButton } from '../ui/IconButton';
import type { EditableRow } from './use-editable-rows';

interface RowControlsProps {
  /** The row's name, for screen readers. */
  name: string;
  row: Pick<EditableRow<unknown>, 'moveUp' | 'moveDown' | 'remove'>;
  /** Aligns the buttons with neighbouring fields that have a label above them. */
  isBesideLabels: boolean;
  /** Further buttons, shown first. */
  children?: ReactNode;
}

export const RowControls = ({
  name,
  row: { moveUp, moveDown, remove },
  isBesideLabels,
  children,
}: RowControlsProps): ReactElement => {
  const i18n = useI18n();
  const t = useFormText();
  const buttons = [
    { icon: 'arrow-up', label: t('row.up', { name }), onPress: moveUp },
    { icon: 'arrow-down', label: t('row.down', { name }), onPress: moveDown },
    { icon: 'trash-outline', label: i18n.t('common.remove', { name }), onPress: remove },
  ] as const;
  return (
    <View style={[styles.controls, isBesideLabels && styles.besideLabels]}>
      {children}
      {buttons.map((button) => (
        <IconButton key={button.icon} tone="plain" disabled={!button.onPress} {...button} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'flex-end' },
  besideLabels: { marginTop: typography.label.lineHeight + spacing.xs },
});
