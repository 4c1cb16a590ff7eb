import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  role?: 'tab' | 'radio';
}

export const SegmentedControl = <Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'ink'} isCentered>
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: size.ring,
    borderRadius: radius.sheet,
    backgroundColor: colors.sunk,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.surface },
}));
