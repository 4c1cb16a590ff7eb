import { findSlotConflicts, listSlotCards, type Slot } from '@calebasse/core';
import uniq from 'lodash/uniq';
import { formatConflict } from '../../i18n/format';
import { useI18n } from '../../i18n/use-i18n';
import { useRestrictions } from '../use-diet-conflicts';
import { useRecipeIndex } from '../use-recipe-index';

/** Returns a function that says why a meal should be changed: retired, or off the diet. */
export const useSlotWarnings = (): ((slot: Slot) => string[]) => {
  const i18n = useI18n();
  const { restrictions, dictionary } = useRestrictions();
  const { isRetired } = useRecipeIndex();
  return (slot) =>
    uniq([
      ...listSlotCards(slot).flatMap(({ id, title }, index) => {
        if (!isRetired(id)) return [];
        return index === 0
          ? i18n.t('week.retired')
          : i18n.t('week.retiredSide', { title: i18n.localize(title) });
      }),
      ...findSlotConflicts(slot, restrictions, dictionary).flatMap(({ conflicts }) =>
        conflicts.map((conflict) => formatConflict(conflict, i18n)),
      ),
    ]);
};
