import { DAYS } from '../calendar';
import { getSlotId, type SlotPosition } from '../schemas/plan';
import type { Rhythm } from '../schemas/profile';

export interface PlannedPot {
  source: SlotPosition;
  targets: SlotPosition[];
}

export const isSlotSkipped = (
  { day, meal }: SlotPosition,
  { skipped_slots, ramadan }: Rhythm,
): boolean =>
  skipped_slots.includes(getSlotId({ day: day % DAYS.length, meal })) ||
  (ramadan && meal === 'lunch');

const listDaysOff = (cookingDay: number, cookingDays: number[]): number[] => {
  const days: number[] = [];
  for (let day = cookingDay + 1; !cookingDays.includes(day % DAYS.length); day += 1) days.push(day);
  return days;
};

/**
 * A cooking day's lunch and dinner are pots. They take turns over the dinners of the days off that
 * follow, into next week, and then over the lunches, so that no day eats from one pot twice.
 */
export const planPots = (rhythm: Rhythm): PlannedPot[] =>
  rhythm.cooking_days.flatMap((cookingDay) => {
    const listPositions = (days: number[], meal: SlotPosition['meal']): SlotPosition[] =>
      days.map((day) => ({ day, meal })).filter((position) => !isSlotSkipped(position, rhythm));
    const pots: PlannedPot[] = [
      ...listPositions([cookingDay], 'lunch'),
      ...listPositions([cookingDay], 'dinner'),
    ].map((source) => ({ source, targets: [] }));
    const daysOff = listDaysOff(cookingDay, rhythm.cooking_days);
    for (const target of [
      ...listPositions(daysOff, 'dinner'),
      ...listPositions(daysOff, 'lunch'),
    ]) {
      const [pot] = pots
        .filter(
          ({ targets }) =>
            targets.length + 1 < rhythm.pot_meal_count &&
            !targets.some(({ day }) => day === target.day),
        )
        .sort((first, second) => first.targets.length - second.targets.length);
      pot?.targets.push(target);
    }
    return pots.filter(({ targets }) => targets.length > 0);
  });
