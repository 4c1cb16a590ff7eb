import { listSubstitutes, type Recipe } from '@calebasse/core';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRestrictions } from '@/lib/hooks/use-diet-conflicts';
import { capitalize } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { RowGroup, useCardStyles } from '../ui/Card';
import { layout } from '../ui/layout-styles';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export const SubstitutesSheet = ({
  recipe,
  onClose,
}: {
  recipe: Recipe;
  onClose: () => void;
}): ReactElement => {
  const { t, localize } = useI18n();
  const { row } = useCardStyles();
  const { restrictions, dictionary } = useRestrictions();
  const ingredients = uniqBy(recipe.ingredients, 'key')
    .flatMap(({ key }) => dictionary.ingredientsByKey.get(key) ?? [])
    .filter(({ substitutes }) => substitutes.length > 0);

  const formatSubstitutes = (key: string): string =>
    listSubstitutes(key, restrictions, dictionary)
      .map(({ name }) => localize(name))
      .join(', ') || t('recipe.noSubstitute');

  return (
    <Sheet title={t('recipe.substitutes')} onClose={onClose}>
      <Text color="muted">{t('recipe.substitutesHint')}</Text>
      <RowGroup tabIndex={0}>
        {ingredients.map(({ key, name }) => (
          <View key={key} accessible style={row}>
            <View style={layout.fill}>
              <Text variant="strong">{capitalize(localize(name))}</Text>
              <Text color="muted">{capitalize(formatSubstitutes(key))}</Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
};
