import { COUNTRY_NAMES } from '../../countries';
import { findConflicts } from '../../diet';
import type { RecipeCard } from '../../schemas/recipe';
import { resolveFood } from '../language/foods';
import type { Criteria } from '../state';
import { formatMinutes, formatName, formatNames } from '../texts/format';
import type { Turn } from '../turn';

const MAX_NAMED_COUNTRY_COUNT = 3;

/** Restates what was understood, so that the cook can correct a misreading. */
export const describeCriteria = (criteria: Criteria, turn: Turn): string => {
  const { texts, index } = turn;
  const { day, meal, dishType, maxMinutes, countries, foodNames } = criteria;
  const getLabel = (name: string): RecipeCard['title'] => resolveFood(name, index.dictionary).label;
  const parts = [
    day !== null && texts.days[day],
    meal && texts.meals[meal],
    dishType && texts.dishTypes[dishType],
    countries.length <= MAX_NAMED_COUNTRY_COUNT &&
      formatNames(
        countries.map((country) => COUNTRY_NAMES[country]),
        turn,
        texts.or,
      ),
    criteria.isLight && texts.light,
    criteria.preferences.includes('festive') && texts.festive,
    maxMinutes !== null && texts.within(formatMinutes(maxMinutes)),
    foodNames.length > 0 && texts.withFoods(formatNames(foodNames.map(getLabel), turn)),
    ...criteria.refusedNames.map((name) => texts.withoutFood(formatName(getLabel(name), turn))),
  ];
  return [...new Set(parts.filter(Boolean))].join(', ');
};

export const explainChoice = (cards: RecipeCard[], turn: Turn): string => {
  const { favouriteIds, favouriteCountries, slots } = turn.context;
  const favourite = cards.find(({ id }) => favouriteIds.has(id));
  if (favourite) return turn.texts.favouriteReason(formatName(favourite.title, turn));
  const familiar = cards.find(({ country }) => favouriteCountries.includes(country));
  if (familiar) {
    return turn.texts.countryReason(
      formatName(familiar.title, turn),
      formatName(COUNTRY_NAMES[familiar.country], turn),
    );
  }
  const isPlanned = cards.some(({ id }) => slots.some((slot) => slot.recipe_id === id));
  return slots.length > 0 && !isPlanned ? turn.texts.varietyReason : turn.texts.dietReason;
};

/** Says why a card that fails `canShowCard` is withheld, naming the ingredients at fault. */
export const explainConflict = (card: RecipeCard, turn: Turn): string => {
  const title = formatName(card.title, turn);
  const conflicts = findConflicts(card, turn.restrictions, turn.index.dictionary);
  const ingredients = conflicts.flatMap((conflict) =>
    'ingredients' in conflict ? conflict.ingredients : [],
  );
  if (ingredients.length > 0)
    return turn.texts.ingredientConflict(title, formatNames(ingredients, turn));
  return conflicts.length > 0
    ? turn.texts.lightConflict(title)
    : turn.texts.householdConflict(title);
};
