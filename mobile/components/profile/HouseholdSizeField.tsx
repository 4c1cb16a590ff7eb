import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { createStylesHook, size, spacing, useColors } from '@/lib/theme';
import { ServingsStepper } from '../ui/ServingsStepper';
import { Text } from '../ui/Text';

interface HouseholdSizeFieldProps {
  value: number;
  onChange: (value: number) => void;
}

/** A round table seen from above, laid with one plate per person. */
export const HouseholdSizeField = ({ value, onChange }: HouseholdSizeFieldProps): ReactElement => {
  const styles = useStyles();
  const colors = useColors();
  const plateAngles = Array.from({ length: value }, (_, index) => (360 * index) / value);
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.table}>
        <Svg viewBox="-50 -50 100 100" style={styles.drawing}>
          <Circle r={50} fill={colors.primarySoft} />
          <Circle r={23} fill={colors.gold} />
          <Circle
            r={20}
            fill="none"
            stroke={colors.onGold}
            strokeWidth={0.6}
            strokeDasharray="1 2"
          />
          {plateAngles.map((angle) => (
            <G key={angle} transform={`rotate(${angle})`}>
              <Circle cy={37} r={8.6} fill={colors.surface} />
              <Circle cy={37} r={5.4} fill={colors.primary} />
            </G>
          ))}
        </Svg>
        <Text variant="display" color="onGold">
          {value}
        </Text>
      </View>
      <ServingsStepper value={value} onChange={onChange} />
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  field: {
    width: 2 * size.cardArt,
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  // The table gives way on a short screen, so that the stepper stays in view.
  table: {
    flex: 1,
    minHeight: size.cardArt,
    maxHeight: 2 * size.cardArt,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
}));
