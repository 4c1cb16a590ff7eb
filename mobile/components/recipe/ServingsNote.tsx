import {
  canWeighLine,
  estimateCost,
  type Recipe,
  type Slot,
  scaleIngredients,
} from '@calebasse/core';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { usePrices } from '@/lib/hooks/prices/use-prices';
import { useDictionary } from '@/lib/hooks/use-catalogue';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Text } from '../ui/Text';

interface ServingsNoteProps {
  recipe: Recipe;
  servings: number;
  /** The meal whose amounts are shown. */
  slot?: Slot;
}

/** What these servings cost, and that a big pot's starch is for one meal only. */
export const ServingsNote = ({
  recipe,
  servings,
  slot,
}: ServingsNoteProps): ReactElement | null => {
  const { t } = useI18n();
  const prices = usePrices();
  const dictionary = useDictionary();
  const lines = scaleIngredients(recipe, servings);
  const notes = [];
  if (prices?.isComplete && dictionary && lines.every((line) => canWeighLine(line, dictionary))) {
    const cost = sumBy(lines, (line) => estimateCost(line, prices.list, dictionary) ?? 0);
    notes.push(t('prices.recipeCost', { amount: prices.formatEstimate(cost) }));
  }
  if (slot?.content.kind === 'leftovers') notes.push(t('week.pot.reheat'));
  else if (slot && slot.servings < servings && lines.some(({ for_starch }) => for_starch))
    notes.push(t('week.pot.starchFor', { count: slot.servings }));

  if (notes.length === 0) return null;
  return (
    <Text variant="caption" color="muted">
      {notes.join('\n')}
    </Text>
  );
};
