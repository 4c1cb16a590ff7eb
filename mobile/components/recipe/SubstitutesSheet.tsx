import { getPrecooking, type Ingredient, listSubstitutes, type Recipe } from '@calebasse/core';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { capitalize } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { RowGroup, useCardStyles } from '../ui/Card';
import { layout } from '../ui/layout-styles';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const PrecookingNote = ({
  substitute,
  original,
}: {
  substitute: Ingredient;
  original: Ingredient;
}): ReactElement | null => {
  const { t, localize } = useI18n();
  const precooking = getPrecooking(substitute, original);
  if (!precooking) return null;
  const { minutes, instructions } = precooking;
  return (
    <View style={styles.note}>
      <Text color="danger">
        {t('cookFirst.title', { name: capitalize(localize(substitute.name)) })}
      </Text>
      <Text>{instructions ? localize(instructions) : t('cookFirst.minimum', { minutes })}</Text>
    </View>
  );
};

const SubstitutesRow = ({
  original,
  substitutes,
}: {
  original: Ingredient;
  substitutes: Ingredient[];
}): ReactElement => {
  const { t, localize } = useI18n();
  const { row } = useCardStyles();
  const names = substitutes.map(({ name }) => localize(name)).join(', ');
  return (
    <View accessible style={row}>
      <View style={layout.fill}>
        <Text variant="strong">{capitalize(localize(original.name))}</Text>
        <Text color="muted">{capitalize(names || t('recipe.noSubstitute'))}</Text>
        {substitutes.map((substitute) => (
          <PrecookingNote key={substitute.key} substitute={substitute} original={original} />
        ))}
      </View>
    </View>
  );
};

export const SubstitutesSheet = ({
  recipe,
  onClose,
}: {
  recipe: Recipe;
  onClose: () => void;
}): ReactElement => {
  const { t } = useI18n();
  const { restrictions, dictionary } = useRestrictions();
  const ingredients = uniqBy(recipe.ingredients, 'key')
    .flatMap(({ key }) => dictionary.ingredientsByKey.get(key) ?? [])
    .filter(({ substitutes }) => substitutes.length > 0);

  return (
    <Sheet title={t('recipe.substitutes')} onClose={onClose}>
      <Text color="muted">{t('recipe.substitutesHint')}</Text>
      <RowGroup tabIndex={0}>
        {ingredients.map((ingredient) => (
          <SubstitutesRow
            key={ingredient.key}
            original={ingredient}
            substitutes={listSubstitutes(ingredient.key, restrictions, dictionary)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
