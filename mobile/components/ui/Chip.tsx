import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Icon } from './Icon';
import { layout } from './layout-styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** For screen readers, where `label` needs its surroundings. */
  fullLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export const Chip = ({
  label,
  fullLabel,
  isSelected,
  onPress,
  role = 'checkbox',
}: ChipProps): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={fullLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="checkmark" color="bg" size={size.iconSmall} />}
      <Text variant="label" color={isSelected ? 'bg' : 'ink'} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
};

interface ChipListProps<Value> {
  values: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (selectedValues: Value[]) => void;
}

/** Multi-select chips. The parent decides whether they wrap or scroll. */
export const ChipList = <Value extends string | number>({
  values,
  selectedValues,
  getLabel,
  onChange,
}: ChipListProps<Value>): ReactElement[] =>
  values.map((value) => (
    <Chip
      key={value}
      label={getLabel(value)}
      isSelected={selectedValues.includes(value)}
      onPress={() => onChange(xor(selectedValues, [value]))}
    />
  ));

export const RemovableChip = ({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactElement => {
  const styles = useStyles();
  const { t } = useI18n();
  return (
    <Touchable
      aria-label={t('common.remove', { name: label })}
      onPress={onRemove}
      style={[styles.chip, styles.selected]}
    >
      <Text variant="label" color="bg" style={layout.shrink}>
        {label}
      </Text>
      <Icon name="close" color="bg" size={size.iconSmall} />
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: size.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxs,
    borderRadius: radius.sheet,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
