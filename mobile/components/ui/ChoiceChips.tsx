import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { layout } from './layout-styles';
import { Text } from './Text';

interface ChoiceChipsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A labelled choice of one among several. */
export const ChoiceChips = <Value,>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement => (
  <View style={layout.tightStack}>
    <Text variant="label" aria-hidden>
      {label}
    </Text>
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {values.map((value) => (
        <Chip
          key={String(value)}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  </View>
);
