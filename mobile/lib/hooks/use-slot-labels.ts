import {
  findLeftoversSource,
  getCookedServings,
  isFamilyRecipeId,
  type Meal,
  type Slot,
} from '@calebasse/core';
import { formatMealName, formatOrigin, formatSlotName } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { useSharedProfile } from './use-household';
import { useWeek } from './use-week';

interface SlotLabels {
  getMealName: (meal: Meal) => string;
  /** The dish, the leftovers, the free text or "No dish". */
  getSlotTitle: (slot: Slot) => string;
  getSlotDetails: (slot: Slot) => string;
}

export const useSlotLabels = (): SlotLabels => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  const { household_size } = useSharedProfile();
  const { plan, slots } = useWeek();
  return {
    getMealName: (meal) => formatMealName(meal, plan?.ramadan ?? false, i18n),
    getSlotDetails: (slot) => {
      const { card, leftovers_of, empty_reason, servings } = slot;
      const cookedServings = getCookedServings(slot, slots);
      const parts = [
        card && isFamilyRecipeId(card.id) && t('recipe.family'),
        card && formatOrigin(card, i18n),
        leftovers_of && t('week.cookedOn', { slot: formatSlotName(leftovers_of, i18n) }),
        (card ?? leftovers_of) &&
          servings !== household_size &&
          t('common.people', { count: servings }),
        cookedServings > servings && t('week.cookFor', { count: cookedServings }),
        empty_reason && t(`week.emptyReasons.${empty_reason}`),
      ];
      return parts.filter(Boolean).join(' · ');
    },
    getSlotTitle: (slot) => {
      const sourceCard = findLeftoversSource(slot, slots)?.card;
      if (sourceCard) return t('week.leftoversOf', { title: localize(sourceCard.title) });
      return slot.card ? localize(slot.card.title) : (slot.text ?? t('week.emptySlot'));
    },
  };
};
