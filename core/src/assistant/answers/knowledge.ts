import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { findDurations } from '../../durations';
import type { Ingredient } from '../../schemas/dictionary';
import type { RecipeCard } from '../../schemas/recipe';
import { adaptToConditions, addConditionLimits } from '../conditions';
import type { KnowledgeEntry } from '../data';
import { joinSentences } from '../formatter';
import { listRecommendedFoods } from '../knowledge/entry-foods';
import { isFoodAllowed, listTypicalMembers, resolveFood } from '../language/foods';
import { findValue, listValues, pickEntities } from '../request/entities';
import { canShowCard, type Handler, type Reply, type Turn } from '../turn';

const MAX_EXAMPLE_COUNT = 2;
const MAX_ALIAS_COUNT = 3;
// biome-ignore format: a vocabulary reads better as a paragraph
const HAZARD_ENTRY_IDS = [
  'left_out', 'power_cut', 'refreeze', 'mould', 'hot_car', 'old_leftovers', 'smells_fine', 'cooking_spoiled_food',
  'party_leftovers', 'daily_reboiling',
];

export const renderEntry = (entry: KnowledgeEntry, turn: Turn): string => {
  const { index, restrictions, format, formatList, localize } = turn;
  const limits = addConditionLimits(turn);
  const options = entry.options.filter(({ fr, en }) =>
    index.foods.listNamedFoods([fr, en]).every((food) => isFoodAllowed(food, limits)),
  );
  // `checkKnowledge` keeps diet flags out of the main text, but any food can be disliked.
  const avoidedLabels = listRecommendedFoods(entry, index.foods)
    .filter((food) => !isFoodAllowed(food, restrictions))
    .map(({ label }) => label);
  return joinSentences(
    adaptToConditions(entry, turn),
    ...options.map(localize),
    avoidedLabels.length > 0 && format('leaveOut', { foods: formatList(avoidedLabels) }),
  );
};

const findEntry = ({ request, index }: Turn, isUncertain = false): KnowledgeEntry | undefined => {
  const topic = pickEntities(request.entities, 'topic').find(
    ({ is_uncertain = false }) => is_uncertain === isUncertain,
  );
  return index.entriesById.get(String(topic?.value));
};

export const answerFromEntry = (turn: Turn): Reply | undefined => {
  const entry = findEntry(turn);
  return entry && { kind: 'knowledge', text: renderEntry(entry, turn) };
};

/** A recipe's keeping time does not apply to a dish that may have spoiled. */
export const answerFromHazardEntry: Handler = (turn) =>
  HAZARD_ENTRY_IDS.includes(findEntry(turn)?.id ?? '') ? answerFromEntry(turn) : undefined;

export const answerFromNearestEntry: Handler = (turn) => {
  const entry = findEntry(turn, true);
  return (
    entry && {
      kind: 'knowledge',
      isHedged: true,
      text: joinSentences(turn.format('nearestEntry'), renderEntry(entry, turn)),
    }
  );
};

export const describeCondition = (turn: Turn): string => {
  const entry = turn.index.entriesById.get(findValue(turn.request, 'condition') ?? '');
  if (!entry) return turn.format('medicalFallback');
  const limitedLabels = pickEntities(entry.id.includes('__') ? [] : turn.request.entities, 'food')
    .map(({ value }) => resolveFood(String(value), turn.context.catalogue.dictionary))
    .filter(
      (food) =>
        isFoodAllowed(food, turn.restrictions) && !isFoodAllowed(food, addConditionLimits(turn)),
    )
    .map(({ label }) => label);
  return joinSentences(
    limitedLabels.length > 0 &&
      turn.format('conditionLimit', { foods: turn.formatList(limitedLabels) }),
    renderEntry(entry, turn),
  );
};

const findIngredient = ({ request, context }: Turn): Ingredient | undefined => {
  const [name, ...otherNames] = listValues(request, 'food');
  return name && otherNames.length === 0
    ? listTypicalMembers(resolveFood(name, context.catalogue.dictionary))[0]
    : undefined;
};

/** Recipes list their defining ingredients first, and a short one shows the ingredient best. */
const listExamples = ({ key }: Ingredient, turn: Turn): RecipeCard[] =>
  sortBy(
    turn.context.catalogue.cards.filter(
      (card) => card.ingredient_keys.includes(key) && canShowCard(card, turn),
    ),
    [(card) => card.ingredient_keys.indexOf(key), (card) => card.ingredient_keys.length],
  ).slice(0, MAX_EXAMPLE_COUNT);

export const defineIngredient: Handler = (turn) => {
  const { format, formatList, formatLabel, localize } = turn;
  const ingredient = findIngredient(turn);
  if (!ingredient) return undefined;
  const { name, aliases, category } = ingredient;
  const otherNames = [name.fr, name.en, ...aliases.slice(0, MAX_ALIAS_COUNT)].filter(
    (other) => other !== localize(name),
  );
  const text = joinSentences(
    format('definition', {
      name: upperFirst(localize(name)),
      kind: formatLabel('category', category),
    }),
    otherNames.length > 0 && format('aliases', { names: formatList(otherNames, 'or') }),
  );
  return { kind: 'knowledge', text, cards: listExamples(ingredient, turn) };
};

export const answerFoodNutrition: Handler = (turn) => {
  const ingredient = findIngredient(turn);
  if (!ingredient) return undefined;
  const { kcal, protein } = ingredient.nutrients;
  const values = {
    name: upperFirst(turn.localize(ingredient.name)),
    kcal: Math.round(kcal),
    protein: Math.round(protein),
  };
  return { kind: 'knowledge', text: turn.format('foodNutrition', values) };
};

/** Quotes the longest timed step that names the ingredient, and says which recipe it is from. */
export const quoteCookingStep: Handler = async (turn) => {
  const ingredient = findIngredient(turn);
  for (const card of ingredient ? listExamples(ingredient, turn) : []) {
    const steps = ((await turn.context.loadRecipe(card.id))?.steps ?? [])
      .map(({ text }) => turn.localize(text))
      .filter(
        (text) =>
          findDurations(text).length > 0 &&
          turn.index.foods
            .listNamedFoods([text])
            .some(({ members }) => members.some((member) => member === ingredient)),
      );
    const step = maxBy(steps, (text) => Math.max(...findDurations(text)));
    if (step)
      return {
        kind: 'recipe_fact',
        text: turn.format('recipeStep', { title: card.title, step }),
        cards: [card],
      };
  }
  return undefined;
};
