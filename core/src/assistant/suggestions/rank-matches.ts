import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { isMainMeal } from '../../catalogue/derive';
import { pickWeighted } from '../../random';
import type { Ingredient } from '../../schemas/dictionary';
import type { RecipeCard } from '../../schemas/recipe';
import { hasNameWords, listWordKeys } from '../language/dish-index';
import { tokenizeName } from '../language/tokenize';
import type { Criteria } from '../state';
import type { Turn } from '../turn';
import { countStyles, listRequestedFoods, usesFood } from './find-matches';
import { scoreVersion } from './named-card';

const MAX_CANDIDATE_COUNT = 30;
/** Of the three cards shown, the last is left to the draw so that it can be a discovery. */
const MIN_FAMILIAR_COUNT = 2;
const MAX_SIMPLE_INGREDIENT_COUNT = 11;
const MAX_EASY_MINUTES = 50;
/** Recipes list their defining ingredients first. */
const LEADING_INGREDIENT_COUNT = 2;

const POINTS = {
  food: 100,
  meal: 60,
  style: 30,
  dishType: 25,
  preference: 20,
  mainMeal: 12,
  unplanned: 10,
  prominentFood: 5,
};

const isSimple = (card: RecipeCard): boolean =>
  card.ingredient_keys.length <= MAX_SIMPLE_INGREDIENT_COUNT;

const PREFERENCE_TESTS: Record<
  Criteria['preferences'][number],
  (card: RecipeCard, ingredients: Ingredient[]) => boolean
> = {
  easy: (card) =>
    isSimple(card) && card.total_minutes <= MAX_EASY_MINUTES && card.advance_hours === 0,
  // The catalogue has no prices: few ingredients and nothing from the butcher stand in for them.
  cheap: (card, ingredients) =>
    isSimple(card) && ingredients.every(({ category }) => category !== 'meat_fish'),
  heavy: (card) => !card.is_light,
  children: (_, ingredients) =>
    ingredients.every(
      ({ families, contains }) => !families.includes('chilli') && !contains.includes('alcohol'),
    ),
  festive: (card) => card.is_festive,
};

export const meetsPreference = (
  card: RecipeCard,
  preference: Criteria['preferences'][number],
  { index }: Turn,
): boolean =>
  PREFERENCE_TESTS[preference](
    card,
    card.ingredient_keys.flatMap((key) => index.dictionary.ingredientsByKey.get(key) ?? []),
  );

const createScorer = (turn: Turn): ((card: RecipeCard) => number) => {
  const { criteria, index, context } = turn;
  const plannedIds = new Set(context.slots.map((slot) => slot.recipe_id));
  const foods = listRequestedFoods(criteria, turn).map((requested) => ({
    ...requested,
    nameKeyLists: [requested.food.label.en, requested.food.name].map((name) =>
      listWordKeys(tokenizeName(name)),
    ),
  }));

  const countPreferences = (card: RecipeCard): number =>
    criteria.preferences.filter((preference) => meetsPreference(card, preference, turn)).length;

  const scoreFoods = (card: RecipeCard): number =>
    sumBy(foods, (food) => {
      if (!usesFood(card, food)) return 0;
      const isNamed = food.nameKeyLists.some((wordKeys) =>
        hasNameWords(card, wordKeys, index.dishes),
      );
      const isLeading = card.ingredient_keys
        .slice(0, LEADING_INGREDIENT_COUNT)
        .some((key) => food.keys.has(key));
      return POINTS.food + POINTS.prominentFood * Number(isNamed || isLeading);
    });

  return (card) =>
    scoreFoods(card) +
    scoreVersion(card, criteria.dish?.wordKeys ?? [], turn) +
    POINTS.style * countStyles(card, criteria.styles, turn) +
    POINTS.preference * countPreferences(card) +
    POINTS.dishType * Number(card.dish_type === criteria.dishType) +
    POINTS.meal * Number(criteria.meal !== null && card.meal_slots.includes(criteria.meal)) +
    POINTS.mainMeal * Number(!criteria.meal && !criteria.dishType && isMainMeal(card)) +
    POINTS.unplanned * Number(!plannedIds.has(card.id));
};

const isFamiliar = ({ id, country }: RecipeCard, { context }: Turn): boolean =>
  context.favouriteIds.has(id) || context.favouriteCountries.includes(country);

/** Orders `matches` by fit. Among equals, familiar dishes lead and the household's weights draw. */
export const rankMatches = (matches: RecipeCard[], turn: Turn): RecipeCard[] => {
  const { getWeight, random } = turn.context;
  const tiers = Object.entries(groupBy(matches, createScorer(turn))).sort(
    ([firstScore], [secondScore]) => Number(secondScore) - Number(firstScore),
  );
  const ranked: RecipeCard[] = [];
  for (const [, cards] of tiers) {
    if (ranked.length === MAX_CANDIDATE_COUNT) break;
    const pool = new Set(cards.map((card) => ({ card, weight: getWeight(card) })));
    while (ranked.length < MAX_CANDIDATE_COUNT) {
      const needsFamiliar =
        ranked.filter((card) => isFamiliar(card, turn)).length < MIN_FAMILIAR_COUNT;
      const familiar = needsFamiliar ? [...pool].filter(({ card }) => isFamiliar(card, turn)) : [];
      const eligible = familiar.length > 0 ? familiar : [...pool];
      const picked = pickWeighted(eligible, ({ weight }) => weight, random);
      if (!picked) break;
      pool.delete(picked);
      ranked.push(picked.card);
    }
  }
  return ranked;
};
