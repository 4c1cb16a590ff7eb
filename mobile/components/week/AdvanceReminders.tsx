import type { RecipeCard, SlotPosition } from '@calebasse/core';
import { addDays, DAYS, getSlotId } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useRecipe } from '@/lib/hooks/use-recipe';
import { useWeek } from '@/lib/hooks/use-week';
import { useWeekIdentity } from '@/lib/hooks/use-week-identity';
import { formatAdvance, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { WeekScope } from '../shell/WeekProvider';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

const HOURS_PER_DAY = 24;

const Reminder = ({
  card,
  position,
}: {
  card: RecipeCard;
  position: SlotPosition;
}): ReactElement => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  const advance = useRecipe(card.id).data?.advance;
  return (
    <Banner
      tone="notice"
      icon="moon-outline"
      title={t('week.prepareAhead', {
        slot: formatSlotName(position, i18n),
        title: localize(card.title),
      })}
    >
      <Text variant="caption">
        {formatAdvance(card.advance_hours, i18n)}. {advance && localize(advance.text)}
      </Text>
    </Banner>
  );
};

/** `day` is -1 for the Sunday before the week. */
const WeekReminders = ({ day }: { day: number }): ReactElement[] =>
  useWeek().slots.flatMap(({ card, ...slot }) => {
    const leadDayCount = Math.ceil((card?.advance_hours ?? 0) / HOURS_PER_DAY);
    const isDue = card && slot.day > day && slot.day - day <= leadDayCount;
    return isDue ? <Reminder key={getSlotId(slot)} card={card} position={slot} /> : [];
  });

/** What to soak, marinate or ferment on `day` for a later meal, next Monday's included. */
export const AdvanceReminders = ({ day }: { day: number }): ReactElement => {
  const { weekStart } = useWeekIdentity();
  return (
    <>
      <WeekReminders day={day} />
      {day === DAYS.length - 1 && (
        <WeekScope weekStart={addDays(weekStart, 7)}>
          <WeekReminders day={-1} />
        </WeekScope>
      )}
    </>
  );
};
