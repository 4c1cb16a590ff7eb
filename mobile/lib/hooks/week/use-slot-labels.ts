import {
  getCookedServings,
  getPlate,
  getPlateTitle,
  isFamilyRecipeId,
  type Meal,
  needsFreezing,
  type Slot,
} from '@calebasse/core';
import { formatMealName, formatOrigin, formatSlotName } from '../../i18n/format';
import { useI18n } from '../../i18n/use-i18n';
import { useFoodName } from '../shopping/use-food-name';
import { useDictionary } from '../use-catalogue';
import { useWeek } from './use-week';

interface SlotLabels {
  getMealName: (meal: Meal) => string;
  /** The dish, the leftovers, the free text or "No dish". */
  getSlotTitle: (slot: Slot) => string;
  /** What is served beside the dish, and its stand-ins; empty if there is neither. */
  getSlotSides: (slot: Slot) => string;
  getSlotDetails: (slot: Slot) => string;
}

export const useSlotLabels = (): SlotLabels => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  const { settings } = useWeek();
  const getFoodName = useFoodName();
  const hasDictionary = useDictionary() !== null;
  return {
    getMealName: (meal) => formatMealName(meal, settings?.ramadan ?? false, i18n),
    getSlotTitle: ({ content }) => {
      if (content.kind === 'empty') return t('week.emptySlot');
      if (content.kind === 'text') return content.text;
      const title = localize(getPlateTitle(content));
      return content.kind === 'dish' ? title : t('week.leftoversOf', { title });
    },
    getSlotSides: (slot) => {
      const plate = getPlate(slot);
      const standIns = Object.entries(
        plate?.kind === 'dish' && hasDictionary ? plate.standIns : {},
      ).map(([key, standInKey]) =>
        t('prices.standIn', { standIn: getFoodName(standInKey), food: getFoodName(key) }),
      );
      const sides = [...(plate?.extras.map(({ title }) => localize(title)) ?? []), ...standIns];
      return sides.length > 0 ? t('week.withSides', { sides: sides.join(', ') }) : '';
    },
    getSlotDetails: (slot) => {
      const { content, servings } = slot;
      if (content.kind === 'empty') return t(`week.emptyReasons.${content.reason}`);
      if (content.kind === 'text') return '';
      const cookedServings = getCookedServings(slot);
      const parts = [
        content.kind === 'dish'
          ? [
              isFamilyRecipeId(content.card.id) && t('recipe.family'),
              formatOrigin(content.card, i18n),
            ]
          : t(
              needsFreezing(content.card, content.source, slot) ? 'week.frozenOn' : 'week.cookedOn',
              {
                slot: formatSlotName(content.source, i18n),
              },
            ),
        servings !== settings?.household_size && t('common.people', { count: servings }),
        cookedServings > servings && t('week.cookFor', { count: cookedServings }),
      ];
      return parts.flat().filter(Boolean).join(' · ');
    },
  };
};
