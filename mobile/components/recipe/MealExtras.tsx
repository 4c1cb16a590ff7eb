import {
  findExtraBatch,
  getPlate,
  isSamePosition,
  listExtraBatches,
  type RecipeCard,
  type Slot,
} from '@calebasse/core';
import type { ReactElement } from 'react';
import { useWeek } from '@/lib/hooks/week/use-week';
import { formatOrigin, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openRecipe } from '@/lib/navigation';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';

export const MealExtras = ({ slot }: { slot: Slot }): ReactElement | null => {
  const i18n = useI18n();
  const { weekStart, slots } = useWeek();
  const extras = getPlate(slot)?.extras ?? [];

  const describeExtra = (card: RecipeCard): string => {
    const source = findExtraBatch(listExtraBatches(slots), slot, card.id)?.slot ?? slot;
    return isSamePosition(source, slot)
      ? formatOrigin(card, i18n)
      : i18n.t('week.cookedOn', { slot: formatSlotName(source, i18n) });
  };

  if (extras.length === 0) return null;
  return (
    <Section title={i18n.t('week.sides.extras')}>
      <RowGroup>
        {extras.map((card) => (
          <ActionRow
            key={card.id}
            label={i18n.localize(card.title)}
            detail={describeExtra(card)}
            onPress={() => openRecipe(card.id, { ...slot, weekStart })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
