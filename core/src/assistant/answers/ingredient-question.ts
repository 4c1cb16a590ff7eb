import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { findDurations } from '../../durations';
import { listIdentifyingWords, listSignificantWords } from '../../ingredient-words';
import type { Ingredient } from '../../schemas/dictionary';
import type { RecipeCard } from '../../schemas/recipe';
import { listTypicalMembers } from '../language/foods';
import { hasIntent, hasSegment, type Message } from '../language/parse-message';
import { hasMealTime } from '../suggestions/criteria';
import { formatName, formatNames, joinList, joinSentences } from '../texts/format';
import type { Texts } from '../texts/french';
import { canShowCard, type Reply, type Turn } from '../turn';

const MAX_ALIAS_COUNT = 4;
const MAX_EXAMPLE_COUNT = 2;
/** A family with more members, such as fish, is not described by any one of them. */
const MAX_MEMBER_COUNT = 3;
/** The time of such a step is not a cooking time. */
const WAITING_PATTERN = /marin|tremp|soak/i;
const PRODUCE_KINDS = ['herb', 'leafy_green', 'fruit', 'vegetable'] as const;
const ANIMAL_KINDS = ['shellfish', 'fish', 'offal'] as const;

const findSubject = (message: Message): Ingredient | undefined => {
  const [food] = message.foods;
  if (!food || message.foods.some(({ key }) => key !== food.key)) return undefined;
  const members = listTypicalMembers(food);
  return members.length <= MAX_MEMBER_COUNT ? members[0] : undefined;
};

const getKind = ({ category, families, contains }: Ingredient): keyof Texts['foodKinds'] => {
  const isOfKind = (kind: string): boolean => [...families, ...contains].includes(kind);
  if (category === 'produce') return PRODUCE_KINDS.find(isOfKind) ?? category;
  return category === 'meat_fish' ? (ANIMAL_KINDS.find(isOfKind) ?? category) : category;
};

/** Recipes list their defining ingredients first, and a short one shows the ingredient best. */
const listExamples = ({ key }: Ingredient, turn: Turn): RecipeCard[] =>
  sortBy(
    turn.context.catalogue.cards.filter(
      (card) => card.ingredient_keys.includes(key) && canShowCard(card, turn, turn.criteria),
    ),
    [(card) => card.ingredient_keys.indexOf(key), (card) => card.ingredient_keys.length],
  ).slice(0, MAX_EXAMPLE_COUNT);

const defineIngredient = (ingredient: Ingredient, turn: Turn): Reply => {
  const { context, texts } = turn;
  const name = upperFirst(formatName(ingredient.name, turn));
  const otherName = ingredient.name[context.locale === 'fr' ? 'en' : 'fr'];
  const aliases = ingredient.aliases
    .filter((alias) => !name.toLowerCase().includes(alias))
    .slice(0, MAX_ALIAS_COUNT);
  const titles = listExamples(ingredient, turn).map(({ title }) => title);
  return {
    kind: 'knowledge',
    text: joinSentences(
      texts.definition(name, texts.foodKinds[getKind(ingredient)], otherName),
      aliases.length > 0 && texts.aliases(joinList(aliases, texts.or)),
      titles.length > 0 && texts.usedIn(formatNames(titles, turn)),
    ),
  };
};

/** Quotes the longest timed step that names the ingredient, and says which recipe it is from. */
const quoteCookingStep = async (ingredient: Ingredient, turn: Turn): Promise<Reply | undefined> => {
  const words = listIdentifyingWords(ingredient, turn.index.dictionary);
  // A step that names the ingredient only at its end times something else.
  const opensWithIngredient = (text: string): boolean =>
    listSignificantWords(text.split('.')[0] ?? '').some((word) => words.includes(word));
  for (const card of listExamples(ingredient, turn)) {
    const recipe = await turn.context.loadRecipe(card.id);
    const steps = (recipe?.steps ?? [])
      .map(({ text }) => formatName(text, turn))
      .filter(opensWithIngredient)
      .filter((text) => findDurations(text).length > 0 && !WAITING_PATTERN.test(text));
    const step = maxBy(steps, (text) => Math.max(...findDurations(text)));
    if (!step) continue;
    const text = turn.texts.recipeStep(formatName(card.title, turn), step);
    return { kind: 'recipe_fact', text, cards: [card], state: { focusId: card.id } };
  }
  return undefined;
};

/** For an ingredient with no entry, the dictionary and the recipes still hold true answers. */
export const answerIngredientQuestion = async (turn: Turn): Promise<Reply | undefined> => {
  const { message } = turn;
  const ingredient = findSubject(message);
  const asksForMore =
    message.unknownWords.length > 1 ||
    hasMealTime(message) ||
    hasSegment(message, 'dish_type', 'diet', 'place') ||
    hasIntent(message, 'request', 'handling', 'off_topic', 'pairing', 'nutrition');
  if (!ingredient || asksForMore) return undefined;
  if (hasIntent(message, 'duration')) return quoteCookingStep(ingredient, turn);
  const asksForDefinition =
    hasIntent(message, 'definition') && !hasIntent(message, 'eating', 'trouble', 'amount');
  return asksForDefinition ? defineIngredient(ingredient, turn) : undefined;
};
