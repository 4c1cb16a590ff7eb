import { COUNTRY_NAMES } from '../../countries';
import { formatMinutes } from '../../durations';
import { estimateNutritionPerServing } from '../../nutrition';
import { roundQuantity, scaleQuantity } from '../../quantities';
import type { Recipe, RecipeIngredient } from '../../schemas/recipe';
import { type Food, listCoveredKeys, listPrincipalMembers } from '../language/foods';
import { findServingCount } from '../language/numbers';
import { filterByKind } from '../language/tags';
import { formatAmount, formatName, formatNames, joinSentences } from '../texts/format';
import type { Turn } from '../turn';

/** Returns `undefined` when the recipe does not hold the answer. */
type FactWriter = (recipe: Recipe, turn: Turn) => string | undefined;

const describeDuration: FactWriter = ({ title, total_minutes, advance }, turn) =>
  joinSentences(
    turn.texts.duration(formatName(title, turn), formatMinutes(total_minutes)),
    advance && turn.texts.advance(formatMinutes(advance.hours * 60)),
  );

const describeAbsence = (recipe: Recipe, foods: Food[], turn: Turn): string =>
  turn.texts.lacks(
    formatName(recipe.title, turn),
    formatNames(
      foods.map(({ label }) => label),
      turn,
      turn.texts.or,
    ),
  );

const describeAmounts: FactWriter = (recipe, turn) => {
  const { message, texts } = turn;
  const servings = findServingCount(message.tokens) ?? turn.context.householdSize;
  const askedKeys = message.foodsOutsideName.flatMap(listPrincipalMembers).map(({ key }) => key);
  const lines = recipe.ingredients.filter(
    ({ key }) => askedKeys.length === 0 || askedKeys.includes(key),
  );
  if (lines.length === 0) return undefined;
  const formatLine = ({ name, plural, quantity, unit }: RecipeIngredient): string => {
    const scaled = scaleQuantity(quantity, servings, recipe.base_servings);
    const amount =
      scaled === null ? texts.toTaste : formatAmount({ quantity: scaled, unit }, texts);
    return `${formatName(plural ?? name, turn)} (${amount})`;
  };
  return texts.amounts(formatName(recipe.title, turn), servings, lines.map(formatLine).join(', '));
};

const describeContents: FactWriter = (recipe, turn) => {
  const { message, texts, index } = turn;
  const foods = message.foodsOutsideName;
  const askedKeys = [
    ...foods.flatMap(({ name, otherNames }) => [name, ...otherNames]),
    ...filterByKind(message.segments, 'diet').flatMap(({ refusedNames }) => refusedNames),
    ...message.allergenNames,
  ].flatMap((name) => listCoveredKeys(name, index.dictionary));
  const names = recipe.ingredients
    .filter(({ key }) => askedKeys.includes(key))
    .map(({ name }) => name);
  const title = formatName(recipe.title, turn);
  // "Yes" would be the wrong answer to "is it peanut-free?" or "is it vegetarian?".
  const asksForPresence = message.refusedNames.length === 0;
  const writeContents = asksForPresence ? texts.confirmsContent : texts.contains;
  if (names.length > 0) return writeContents(title, formatNames(names, turn));
  return foods.length > 0
    ? joinSentences(describeAbsence(recipe, foods, turn), texts.allergyWarning)
    : texts.fitsDiet(title);
};

const describeNutrition: FactWriter = (recipe, turn) => {
  const { kcal, protein, fat, carbohydrate } = estimateNutritionPerServing(
    recipe,
    turn.index.dictionary,
  );
  return joinSentences(
    turn.texts.nutrition(
      formatName(recipe.title, turn),
      roundQuantity(kcal),
      Math.round(protein),
      Math.round(fat),
      Math.round(carbohydrate),
    ),
    recipe.is_light ? turn.texts.isLight : turn.texts.isNotLight,
  );
};

const describeSummary: FactWriter = ({ title, country, summary }, turn) =>
  `${formatName(title, turn)} (${formatName(COUNTRY_NAMES[country], turn)})${turn.texts.colon}${formatName(summary, turn)}`;

const describePairing: FactWriter = (recipe, turn) => {
  const starches = recipe.ingredients.filter(
    ({ key }) => turn.index.dictionary.ingredientsByKey.get(key)?.starch,
  );
  if (starches.length === 0 || recipe.meal_slots.length === 0) return undefined;
  return turn.texts.pairing(
    formatName(recipe.title, turn),
    formatNames(
      starches.map(({ name }) => name),
      turn,
    ),
  );
};

const describeMethod: FactWriter = (recipe, turn) =>
  joinSentences(describeSummary(recipe, turn), turn.texts.openRecipe);

export const FACT_WRITERS = {
  duration: describeDuration,
  amounts: describeAmounts,
  contents: describeContents,
  nutrition: describeNutrition,
  summary: describeSummary,
  pairing: describePairing,
  method: describeMethod,
};

export type RecipeFact = keyof typeof FACT_WRITERS;
