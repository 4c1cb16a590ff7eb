import { formatQuantity } from '../../amount-text';
import { COUNTRY_NAMES } from '../../countries';
import { formatMinutes } from '../../durations';
import { scaleQuantity, toDisplayAmount } from '../../quantities';
import type { RecipeCard } from '../../schemas/recipe';
import type { ListedLine } from '../../shopping/build-list';
import { joinSentences } from '../formatter';
import { listDishIngredients, resolveFood } from '../language/foods';
import { findValue, hasEntity, listValues } from '../request/entities';
import { estimateCardNutrition, isEasy } from '../suggestions/constraints';
import { canShowCard, type Handler, type Turn } from '../turn';
import { getServings } from './cost';
import { describeConflict, hasInexactName, loadSubjectCards } from './subjects';

/** A family recipe has the same text in both languages. */
const OVEN_PATTERN = /\b(oven|bake|au four|enfourne)/i;
const FREEZER_ENTRY_IDS = ['freeze_sauce', 'freeze_rice', 'keep_pastries'];

type FactWriter = (card: RecipeCard, turn: Turn) => string | undefined | Promise<string>;

/** A short fact is given for each dish in question, and a long one for the first alone. */
const createFactHandler =
  (describeFact: FactWriter, maxDishCount: number): Handler =>
  async (turn) => {
    const cards = (await loadSubjectCards(turn)).slice(0, maxDishCount);
    const facts = await Promise.all(cards.map((card) => describeFact(card, turn)));
    if (!facts.some(Boolean)) return undefined;
    const lines = cards.map((card, index) =>
      canShowCard(card, turn)
        ? facts[index]
        : joinSentences(describeConflict(card, turn), facts[index]),
    );
    const isHedged = hasInexactName(turn);
    const text = joinSentences(isHedged && turn.format('nearestRecipe'), lines.join('\n'));
    return { kind: 'recipe_fact', text, cards, isHedged };
  };

export const listIngredientLines = (
  card: RecipeCard,
  turn: Turn,
  isListed: (line: ListedLine) => boolean,
  servings: number = getServings(turn),
): string[] => {
  const { recipesById, catalogue, locale } = turn.context;
  const recipe = recipesById.get(card.id);
  return (recipe?.ingredients ?? []).filter(isListed).map((line) => {
    const ingredient = catalogue.dictionary.ingredientsByKey.get(line.key);
    const name = turn.localize(ingredient?.plural ?? ingredient?.name ?? line.name ?? '');
    const quantity = scaleQuantity(line.quantity, servings, recipe?.base_servings ?? 1);
    return quantity === null
      ? name
      : `${name} (${formatQuantity(toDisplayAmount({ quantity, unit: line.unit }), locale)})`;
  });
};

const describeIngredients = (card: RecipeCard, turn: Turn): string => {
  const lines = listIngredientLines(card, turn, () => true).join(', ');
  return turn.format('amounts', { title: card.title, servings: getServings(turn), lines });
};

const describeAmounts: FactWriter = (card, turn) => {
  const { dictionary } = turn.context.catalogue;
  const names = listValues(turn.request, 'food');
  if (names.length === 0) return describeIngredients(card, turn);
  const foods = names.map((name) => resolveFood(name, dictionary));
  const keys = names
    .flatMap((name) => listDishIngredients(name, card, dictionary))
    .map(({ key }) => key);
  const listLines = (servings?: number): string =>
    listIngredientLines(card, turn, ({ key }) => keys.includes(key), servings).join(', ');
  if (keys.length > 0)
    return joinSentences(
      turn.format('amounts', {
        title: card.title,
        servings: getServings(turn),
        lines: listLines(),
      }),
      !findValue(turn.request, 'servings') &&
        turn.format('servingLines', { servings: 1, lines: listLines(1) }),
    );
  const labels = foods.map(({ label }) => label);
  // Recipes give their water in the steps.
  return foods.some(({ ingredient }) => ingredient?.shopped === false)
    ? describeMethod(card, turn)
    : joinSentences(
        turn.format('lacks', { title: card.title, foods: turn.formatList(labels, 'or') }),
        describeIngredients(card, turn),
      );
};

const describeSummary = async (card: RecipeCard, { context, format }: Turn): Promise<string> =>
  format('summary', {
    title: card.title,
    country: COUNTRY_NAMES[card.country],
    summary: (await context.loadRecipe(card.id))?.summary ?? '',
  });

const describeTime = async (
  card: RecipeCard,
  { context, format, localize }: Turn,
): Promise<string> => {
  const advance = card.advance_hours > 0 ? (await context.loadRecipe(card.id))?.advance : null;
  return joinSentences(
    format('duration', { title: card.title, duration: formatMinutes(card.total_minutes) }),
    advance && localize(advance.text),
  );
};

const describeMethod = async (card: RecipeCard, turn: Turn): Promise<string> => {
  const steps = (await turn.context.loadRecipe(card.id))?.steps ?? [];
  return [
    await describeTime(card, turn),
    turn.format('servingLines', {
      servings: getServings(turn),
      lines: listIngredientLines(card, turn, () => true).join(', '),
    }),
    ...steps.map(({ text }, index) => `${index + 1}. ${turn.localize(text)}`),
  ].join('\n');
};

const describeEffort: FactWriter = async (card, turn) => {
  const steps = (await turn.context.loadRecipe(card.id))?.steps ?? [];
  const usesOven = steps.some(({ text }) => OVEN_PATTERN.test(text.en));
  return joinSentences(
    await describeTime(card, turn),
    turn.format(isEasy(card) ? 'isEasy' : 'isNotEasy', {
      ingredients: card.ingredient_keys.length,
      steps: steps.length,
    }),
    turn.format(usesOven ? 'needsOven' : 'needsNoOven'),
  );
};

export const describeNutrition = (card: RecipeCard, turn: Turn): string | undefined => {
  const { format } = turn;
  const nutrition = estimateCardNutrition(card, turn);
  if (!nutrition) return undefined;
  const { kcal, protein, fat, carbohydrate } = nutrition;
  return joinSentences(
    format('nutrition', {
      title: card.title,
      kcal: Math.round(kcal / 10) * 10,
      protein: Math.round(protein),
      fat: Math.round(fat),
      carbohydrate: Math.round(carbohydrate),
    }),
    // For a patient, "light" would read as "suitable".
    !hasEntity(turn.request.entities, 'condition') &&
      format(card.is_light ? 'isLight' : 'isNotLight'),
  );
};

export const describeKeeping = (
  { title, keeps_days, freezes, starch_part }: RecipeCard,
  { format }: Turn,
): string => {
  const fridgeKey = keeps_days > 1 ? 'keepsDays' : 'keepsOneDay';
  const freezerKey = starch_part ? 'freezesWithoutStarch' : 'freezes';
  return joinSentences(
    format(keeps_days === 0 ? 'keepsNot' : fridgeKey, { title, days: keeps_days }),
    format(freezes ? freezerKey : 'freezesNot'),
  );
};

/** A question about the freezer gets the freezer's keeping time, not the fridge's. */
const describeStorage: FactWriter = (card, turn) => {
  const entry = turn.index.entriesById.get(findValue(turn.request, 'topic') ?? '');
  if (!entry || !FREEZER_ENTRY_IDS.includes(entry.id) || !card.freezes)
    return describeKeeping(card, turn);
  return joinSentences(
    `${turn.localize(card.title)}.`,
    turn.format(card.starch_part ? 'freezesWithoutStarch' : 'freezes'),
    turn.localize(entry),
  );
};

export const answerMethod = createFactHandler(describeMethod, 1);
export const answerIngredients = createFactHandler(describeIngredients, 1);
export const answerAmounts = createFactHandler(describeAmounts, 1);
export const answerSummary = createFactHandler(describeSummary, 2);
export const answerTime = createFactHandler(describeTime, 3);
export const answerEffort = createFactHandler(describeEffort, 3);
export const answerNutrition = createFactHandler(describeNutrition, 3);
export const answerKeeping = createFactHandler(describeStorage, 3);
