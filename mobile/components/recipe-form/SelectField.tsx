import { normalizeText } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useFormText } from '@/lib/i18n/use-form-text';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Chip } from '../ui/Chip';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 25;

interface SelectFieldProps<Value> {
  label: string;
  /** For screen readers and the sheet's title, when `label` alone is ambiguous. */
  fullLabel?: string;
  isLabelHidden?: boolean;
  options: readonly Value[];
  value: Value | null | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  /** Adds a first choice that stands for no value. */
  emptyOption?: { label: string; onSelect: () => void };
  error?: string;
}

const OptionSheet = <Value extends string>({
  label,
  fullLabel = label,
  options,
  value,
  getLabel,
  onChange,
  emptyOption,
  onClose,
}: SelectFieldProps<Value> & { onClose: () => void }): ReactElement => {
  const t = useFormText();
  const [query, setQuery] = useState('');
  const choices = [
    ...(emptyOption ? [{ ...emptyOption, key: '', isSelected: !value }] : []),
    ...options.map((option) => ({
      key: option,
      label: getLabel(option),
      isSelected: option === value,
      onSelect: () => onChange(option),
    })),
  ].filter((choice) => normalizeText(choice.label).includes(normalizeText(query)));

  return (
    <Sheet title={fullLabel} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <TextField
          isLabelHidden
          icon="search"
          label={t('select.search')}
          placeholder={t('select.search')}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {choices.length === 0 && <Text color="muted">{t('select.noMatch')}</Text>}
      <View role="radiogroup" aria-label={fullLabel} style={layout.wrap}>
        {choices.map(({ key, onSelect, ...choice }) => (
          <Chip
            key={key}
            role="radio"
            {...choice}
            onPress={() => {
              onSelect();
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};

export const SelectField = <Value extends string>(props: SelectFieldProps<Value>): ReactElement => {
  const styles = useStyles();
  const t = useFormText();
  const [isOpen, setIsOpen] = useState(false);
  const { label, fullLabel = label, isLabelHidden, value, getLabel, emptyOption, error } = props;
  const valueLabel = value ? getLabel(value) : (emptyOption?.label ?? t('select.placeholder'));

  return (
    <View style={layout.tightStack}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Touchable
        aria-label={`${fullLabel}, ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={[layout.row, styles.field, Boolean(error) && styles.invalid]}
      >
        <Text variant="input" color={value ? 'ink' : 'muted'} numberOfLines={1} style={layout.fill}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" color="muted" size={size.iconSmall} />
      </Touchable>
      <ErrorText message={error} />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: size.field + 2 * size.border,
    gap: size.ring,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));
