import { findLeftoversSource, type Slot } from '@calebasse/core';
import { formatConflict } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { useDietConflicts } from './use-diet-conflicts';
import { useRecipeIndex } from './use-recipe-index';
import { useWeek } from './use-week';

/** Returns a function that says why a planned dish should be changed: retired, or off the diet. */
export const useSlotWarnings = (): ((slot: Slot) => string[]) => {
  const i18n = useI18n();
  const findConflicts = useDietConflicts();
  const { isRetired } = useRecipeIndex();
  const { slots } = useWeek();
  return (slot) => {
    const { card } = findLeftoversSource(slot, slots) ?? slot;
    if (!card) return [];
    const dietWarnings = findConflicts(card).map((conflict) => formatConflict(conflict, i18n));
    return isRetired(card.id) ? [i18n.t('week.retired'), ...dietWarnings] : dietWarnings;
  };
};
