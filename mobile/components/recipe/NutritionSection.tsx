import {
  canWeighLine,
  estimateNutritionPerServing,
  type Recipe,
  roundQuantity,
} from '@calebasse/core';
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

export const NutritionSection = ({ recipe }: { recipe: Recipe }): ReactElement | null => {
  const { t } = useI18n();
  const dictionary = useCatalogue().data?.dictionary;

  // An estimate that left out a line would mislead.
  if (!dictionary || !recipe.ingredients.every((line) => canWeighLine(line, dictionary)))
    return null;

  const nutrition = estimateNutritionPerServing(recipe, dictionary);
  return (
    <Section title={t('recipe.nutrition')}>
      <Card style={[layout.spread, styles.card]}>
        {NUTRIENT_UNITS.map(([nutrient, unit]) => (
          <View key={nutrient} accessible>
            <Text variant="smallDish">
              {roundQuantity(Math.round(nutrition[nutrient]))} {unit}
            </Text>
            <Text variant="caption" color="muted">
              {t(`recipe.nutrients.${nutrient}`)}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="muted">
        {t('recipe.nutritionHint')}
      </Text>
    </Section>
  );
};

const styles = StyleSheet.create({ card: { padding: spacing.xxl } });
