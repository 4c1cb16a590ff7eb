import { isFamilyRecipeId, type RecipeCard } from '@calebasse/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDietConflicts } from '@/lib/hooks/use-diet-conflicts';
import { formatConflictTitle, formatOrigin } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { DishThumbnail } from '../dish-art/DishThumbnail';
import { useCardStyles } from '../ui/Card';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Grid } from './Grid';

interface RecipeCellProps {
  card: RecipeCard;
  warning: string | null;
  onSelect: (card: RecipeCard) => void;
}

const RecipeCell = memo(({ card, warning, onSelect }: RecipeCellProps): ReactElement => {
  const i18n = useI18n();
  return (
    <Touchable
      testID="recipe-card"
      onPress={() => onSelect(card)}
      style={[useCardStyles().card, layout.grow]}
    >
      <DishThumbnail dish={card} style={styles.picture} />
      <View style={styles.texts}>
        <Text variant="smallDish">{i18n.localize(card.title)}</Text>
        <Text variant="caption" color="muted">
          {formatOrigin(card, i18n)}
        </Text>
        {isFamilyRecipeId(card.id) && (
          <Text variant="caption" color="primary">
            {i18n.t('recipe.family')}
          </Text>
        )}
        {warning !== null && (
          <Text variant="caption" color="danger">
            {warning}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

interface RecipeGridProps {
  cards: readonly RecipeCard[];
  onSelect: (card: RecipeCard) => void;
}

export const RecipeGrid = memo(({ cards, onSelect }: RecipeGridProps): ReactElement => {
  const i18n = useI18n();
  const findConflicts = useDietConflicts();
  return (
    <Grid
      items={cards}
      cellKind="card"
      renderCell={(card) => (
        <RecipeCell
          card={card}
          warning={formatConflictTitle(findConflicts(card), i18n)}
          onSelect={onSelect}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  picture: { aspectRatio: 1.15 },
  texts: { padding: spacing.md, paddingRight: spacing.xxs },
});
