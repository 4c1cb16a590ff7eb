import {
  canWeighLine,
  estimateNutritionPerServing,
  type Nutrition,
  type Recipe,
  roundQuantity,
} from '@calebasse/core';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const NUTRIENT_UNITS = [
  ['kcal', 'kcal'],
  ['protein', 'g'],
  ['fat', 'g'],
  ['carbohydrate', 'g'],
] as const;

interface NutritionSectionProps {
  recipe: Recipe;
  /** Set when the starch is cooked for fewer people than the pot. */
  starchServings?: number;
}

export const NutritionSection = ({
  recipe,
  starchServings = recipe.base_servings,
}: NutritionSectionProps): ReactElement | null => {
  const { t } = useI18n();
  const dictionary = useCatalogue().data?.dictionary;

  // An estimate that left out a line would mislead.
  if (!dictionary || !recipe.ingredients.every((line) => canWeighLine(line, dictionary)))
    return null;

  const [starchLines, dishLines] = partition(recipe.ingredients, 'for_starch');
  const dish = estimateNutritionPerServing({ ...recipe, ingredients: dishLines }, dictionary);
  const starch = estimateNutritionPerServing(
    { ingredients: starchLines, base_servings: starchServings },
    dictionary,
  );
  const formatPart = (part: 'dish' | 'starch', { kcal, carbohydrate }: Nutrition): string =>
    t(`recipe.nutritionParts.${part}`, {
      kcal: Math.round(kcal),
      carbohydrate: Math.round(carbohydrate),
    });
  return (
    <Section title={t('recipe.nutrition')}>
      <Card style={[layout.spread, styles.card]}>
        {NUTRIENT_UNITS.map(([nutrient, unit]) => (
          <View key={nutrient} accessible>
            <Text variant="smallDish">
              {roundQuantity(Math.round(dish[nutrient] + starch[nutrient]))} {unit}
            </Text>
            <Text variant="caption" color="muted">
              {t(`recipe.nutrients.${nutrient}`)}
            </Text>
          </View>
        ))}
      </Card>
      {dish.kcal > 0 && starch.kcal > 0 && (
        <Text variant="caption">{`${formatPart('dish', dish)}\n${formatPart('starch', starch)}`}</Text>
      )}
      <Text variant="caption" color="muted">
        {t('recipe.nutritionHint')}
      </Text>
    </Section>
  );
};

const styles = StyleSheet.create({ card: { padding: spacing.xxl } });
