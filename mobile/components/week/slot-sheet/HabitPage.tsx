import { getSlotId, HABIT_REPEATS, toPosition } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useProfile } from '@/lib/hooks/use-profile';
import { useSlotLabels } from '@/lib/hooks/week/use-slot-labels';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useInitialDay } from '@/lib/hooks/week/use-week-identity';
import { formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { SlotPageProps } from './page-props';

export const HabitPage = ({ slot, runCommand }: SlotPageProps): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const from_day = useInitialDay();
  const isIftar =
    useWeek().settings?.ramadan && slot.meal === 'dinner' && slot.content.kind !== 'text';
  const hasHabit = getSlotId(slot) in useProfile().habits.meals;
  const names = { slot: formatSlotName(slot, i18n), meal: t(`week.habit.meals.${slot.meal}`) };
  return (
    <>
      <Text color="muted">
        {t('week.habit.hint', { title: useSlotLabels().getSlotTitle(slot) })}
      </Text>
      <RowGroup>
        {HABIT_REPEATS.filter((repeat) => repeat !== 'iftar' || isIftar).map((repeat) => (
          <ActionRow
            key={repeat}
            label={t(`week.habit.repeats.${repeat}`, names)}
            onPress={() =>
              runCommand(
                { type: 'add_habit', position: toPosition(slot), repeat, from_day },
                t('week.habit.added'),
              )
            }
          />
        ))}
        {hasHabit && (
          <ActionRow
            isDestructive
            label={t('week.habit.remove', names)}
            onPress={() =>
              runCommand(
                { type: 'remove_habit', slot_ids: [getSlotId(slot)] },
                t('week.habit.removed'),
              )
            }
          />
        )}
      </RowGroup>
    </>
  );
};
