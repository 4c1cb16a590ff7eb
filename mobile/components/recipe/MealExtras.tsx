import { getPlate, type Slot } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { formatOrigin } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openRecipe } from '@/lib/navigation';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';

export const MealExtras = ({ slot }: { slot: Slot }): ReactElement | null => {
  const i18n = useI18n();
  const { weekStart } = useWeekIdentity();
  const extras = getPlate(slot)?.extras ?? [];

  if (extras.length === 0) return null;
  return (
    <Section title={i18n.t('week.sides.extras')}>
      <RowGroup>
        {extras.map((card) => (
          <ActionRow
            key={card.id}
            label={i18n.localize(card.title)}
            detail={formatOrigin(card, i18n)}
            onPress={() => openRecipe(card.id, { ...slot, weekStart })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
