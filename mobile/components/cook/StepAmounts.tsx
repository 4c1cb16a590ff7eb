import { listStepIngredients, type Recipe, scaleIngredients } from '@calebasse/core';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { formatIngredientLine, formatMeasuringHint } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { layout } from '../ui/layout-styles';
import { Tag } from '../ui/Tag';

interface StepAmountsProps {
  recipe: Recipe;
  servings: number;
  stepIndex: number;
}

export const StepAmounts = ({ recipe, servings, stepIndex }: StepAmountsProps): ReactElement => {
  const i18n = useI18n();
  const { dictionary } = useRestrictions();
  const linesByStep = useMemo(
    () =>
      listStepIngredients(
        { ...recipe, ingredients: scaleIngredients(recipe, servings) },
        dictionary,
      ),
    [recipe, servings, dictionary],
  );
  const labels = linesByStep[stepIndex]
    ?.filter(({ quantity }) => quantity !== null)
    .map((line) =>
      formatIngredientLine(line, i18n, [
        line.isShared ? i18n.t('cook.inAll') : formatMeasuringHint(line, i18n),
      ]),
    );
  return (
    <View style={layout.wrap}>
      {[...new Set(labels)].map((label) => (
        <Tag key={label} variant="body" label={label} />
      ))}
    </View>
  );
};
