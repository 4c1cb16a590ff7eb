import type { Recipe } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, spacing } from '@/lib/theme';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

export const StepList = ({ steps }: Pick<Recipe, 'steps'>): ReactElement => {
  const styles = useStyles();
  const { localize } = useI18n();
  const numberedSteps = steps.map(({ text }, index) => ({ text, stepNumber: index + 1 }));
  return (
    <View role="list" style={styles.list}>
      {numberedSteps.map(({ text, stepNumber }) => (
        <View key={stepNumber} accessible role="listitem" style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="primary" isCentered>
              {stepNumber}
            </Text>
          </View>
          <Text style={layout.fill}>{localize(text)}</Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  list: { gap: spacing.xxl },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  number: {
    minWidth: spacing.section,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
}));
