import {
  containsPhrase,
  findLocalName,
  type Recipe,
  type RecipeIngredient,
  scaleIngredients,
  toMatchKey,
  UNKNOWN_INGREDIENT_KEY,
} from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMarketCountry } from '@/lib/hooks/shopping/use-food-name';
import { useDictionary } from '@/lib/hooks/use-catalogue';
import {
  capitalize,
  formatIngredientName,
  formatIngredientNote,
  formatKitchenAmount,
  formatMeasuringHint,
} from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useCardStyles } from '../ui/Card';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

const IngredientRow = ({ line }: { line: RecipeIngredient }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { row } = useCardStyles();
  const { quantity, unit } = line;
  const noteText = formatIngredientNote(line, i18n);
  const ingredient = useDictionary()?.ingredientsByKey.get(line.key);
  const country = useMarketCountry();
  const name = formatIngredientName(line, i18n);
  const localName = ingredient && findLocalName(ingredient, country);
  const hint = formatMeasuringHint(line, i18n);
  return (
    <View accessible role="listitem" style={row}>
      <Text style={layout.fill}>
        {localName && !containsPhrase(toMatchKey(name), toMatchKey(localName))
          ? `${name} (${localName})`
          : name}
        {noteText ? <Text color="muted">, {noteText}</Text> : null}
        {hint ? <Text variant="caption" color="muted">{`\n${capitalize(hint)}`}</Text> : null}
        {line.key === UNKNOWN_INGREDIENT_KEY && (
          <Text variant="caption" color="danger">{`\n${t('recipe.uncheckedLine')}`}</Text>
        )}
      </Text>
      {quantity === null ? (
        <Text color="muted">{t('recipe.toTaste')}</Text>
      ) : (
        <Text variant="strong">{formatKitchenAmount({ quantity, unit }, i18n)}</Text>
      )}
    </View>
  );
};

export const IngredientList = ({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}): ReactElement => (
  <View role="list">
    {scaleIngredients(recipe, servings).map((line, index) => (
      // biome-ignore lint/suspicious/noArrayIndexKey: an ingredient can be on two lines, and lines never move
      <IngredientRow key={index} line={line} />
    ))}
  </View>
);
