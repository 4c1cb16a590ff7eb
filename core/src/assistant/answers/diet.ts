import sortBy from 'lodash/sortBy.js';
import { fitsRestrictions } from '../../diet';
import type { LocalizedText } from '../../schemas/common';
import type { RecipeCard } from '../../schemas/recipe';
import { listLimitedFoods } from '../conditions';
import { joinSentences } from '../formatter';
import { isFoodAllowed, listCoveredKeys, resolveFood } from '../language/foods';
import {
  findValue,
  hasEntity,
  listNegatedValues,
  listValues,
  pickEntities,
} from '../request/entities';
import { type Handler, listDietFoods, listRefusedFoods, MAX_CARD_COUNT, type Turn } from '../turn';
import { answerPlanQuestion } from './plan';
import { describeNutrition } from './recipe';
import { describeConflict, loadSubjectCards } from './subjects';

/** The conditions for which a recipe's ingredients settle the question. */
const DIET_CONDITIONS = ['allergy', 'coeliac'];

const listMatchingIngredients = (
  card: RecipeCard,
  names: string[],
  { context, format }: Turn,
): (string | LocalizedText)[] => {
  const { dictionary } = context.catalogue;
  const keys = new Set(names.flatMap((name) => listCoveredKeys(name, dictionary)));
  return card.ingredient_keys
    .flatMap((key) => (keys.has(key) && dictionary.ingredientsByKey.get(key)) || [])
    .map(({ key, name }) =>
      card.optional_keys.includes(key) ? format('optionalFood', { name }) : name,
    );
};

const describeTags = (card: RecipeCard, turn: Turn): string => {
  const { format, formatList, formatLabel } = turn;
  const { title, diet_tags } = card;
  const foods = formatList(diet_tags.map((tag) => formatLabel('tag', tag)));
  const chillies = listMatchingIngredients(card, ['chilli'], turn);
  return joinSentences(
    format(diet_tags.length > 0 ? 'contains' : 'noAllergens', { title, foods }),
    format(chillies.length > 0 ? 'isHot' : 'isMild', { foods: formatList(chillies) }),
  );
};

/** A line or a word that the dictionary does not know rules out a reassuring answer. */
const describeDoubt = (
  card: RecipeCard,
  { request, format, formatList }: Turn,
): string | undefined => {
  const names = [...(card.unchecked_names ?? []), ...listValues(request, 'unknown')];
  return names.length > 0
    ? format('cannotCheck', { title: card.title, words: formatList(names) })
    : undefined;
};

const describeContent = (card: RecipeCard, turn: Turn): { isPresent?: boolean; text: string } => {
  const { request, index, context, format, formatList } = turn;
  const askedNames = [
    ...listValues(request, 'food'),
    ...listNegatedValues(request, 'food'),
    ...listDietFoods(request, index),
  ];
  const matches = listMatchingIngredients(card, askedNames, turn);
  if (matches.length > 0)
    return {
      isPresent: true,
      text: format('contains', { title: card.title, foods: formatList(matches) }),
    };
  if (askedNames.length === 0 || card.unchecked_names)
    return { text: describeDoubt(card, turn) ?? describeTags(card, turn) };
  const labels = askedNames.map((name) => resolveFood(name, context.catalogue.dictionary).label);
  return {
    isPresent: false,
    text: format('lacks', { title: card.title, foods: formatList(labels, 'or') }),
  };
};

export const answerContains: Handler = async (turn) => {
  const { request, format } = turn;
  const cards = await loadSubjectCards(turn);
  if (cards.length > MAX_CARD_COUNT && hasEntity(request.entities, 'food'))
    return answerPlanQuestion(turn);
  const findings = cards.map((card) => describeContent(card, turn));
  const [first] = findings;
  if (!first) return undefined;
  // "Is there meat?" and "is it vegetarian?" have opposite answers.
  const asksPresence = hasEntity(request.entities, 'food');
  const hasVerdict =
    first.isPresent !== undefined &&
    findings.every(({ isPresent }) => isPresent === first.isPresent) &&
    !(
      asksPresence &&
      (hasEntity(request.entities, 'diet') || listNegatedValues(request, 'food').length > 0)
    );
  const verdict = hasVerdict && format(first.isPresent === asksPresence ? 'yes' : 'no');
  return {
    kind: 'recipe_fact',
    text: joinSentences(verdict, findings.map(({ text }) => text).join('\n')),
    cards,
  };
};

/** "Is there gluten in garri?" names two foods, and asks whether one is part of the other. */
export const answerFoodContains: Handler = ({ request, context, format }) => {
  const { dictionary } = context.catalogue;
  const foods = pickEntities(request.entities, 'food').map(({ value }) =>
    resolveFood(String(value), dictionary),
  );
  const [family, food] = sortBy(
    foods,
    ({ key }) => !dictionary.families.some((other) => other.key === key && other.tags.length > 0),
  );
  if (!family || !food?.ingredient || family.members.length < 2) return undefined;
  const key = family.members.includes(food.ingredient) ? 'foodMayContain' : 'foodLacks';
  return {
    kind: 'knowledge',
    text: joinSentences(
      format(key, { name: food.label, foods: family.label }),
      format('checkLabels'),
    ),
  };
};

export const answerCanEatFood: Handler = ({ request, context, restrictions, format }) => {
  const foods = listValues(request, 'food').map((name) =>
    resolveFood(name, context.catalogue.dictionary),
  );
  const avoided = foods.find((food) => !isFoodAllowed(food, restrictions));
  if (avoided)
    return {
      kind: 'recipe_fact',
      text: joinSentences(format('no'), format('foodAvoided', { food: avoided.label })),
    };
  if (foods.length === 0 || hasEntity(request.entities, 'condition')) return undefined;
  const key = hasEntity(request.entities, 'guest_food') ? 'foodNotAvoided' : 'dependsOnPerson';
  return { kind: 'recipe_fact', text: joinSentences(format(key), format('checkLabels')) };
};

export const answerCanEat: Handler = async (turn) => {
  const { request, index, restrictions, format, formatList } = turn;
  const cards = await loadSubjectCards(turn);
  if (cards.length === 0) return undefined;
  const refusedNames = listRefusedFoods(request, index);
  const knowsDiet = restrictions.dislikedKeys.size + restrictions.excludedTags.size > 0;
  const findings = cards.map((card): { verdict?: 'yes' | 'no'; text: string } => {
    if (!fitsRestrictions(card, { ...restrictions, isLightOnly: false }))
      return { verdict: 'no', text: describeConflict(card, turn) };
    const limitedFoods = listMatchingIngredients(card, listLimitedFoods(turn), turn);
    const doubt = describeDoubt(card, turn);
    if (doubt) return { text: doubt };
    if (
      hasEntity(request.entities, 'condition') &&
      !(refusedNames.length > 0 && DIET_CONDITIONS.includes(findValue(request, 'condition') ?? ''))
    )
      return {
        text: joinSentences(
          format('dependsOnHealth', { title: card.title }),
          limitedFoods.length > 0 && format('conditionLimit', { foods: formatList(limitedFoods) }),
          describeNutrition(card, turn),
        ),
      };
    if (
      !knowsDiet ||
      (refusedNames.length === 0 && listValues(request, 'quality').includes('children'))
    )
      return {
        text: joinSentences(format('dependsOnPerson'), describeTags(card, turn)),
      };
    const labels = refusedNames.map(
      (name) => resolveFood(name, turn.context.catalogue.dictionary).label,
    );
    return {
      verdict: 'yes',
      text:
        labels.length > 0
          ? format('lacks', { title: card.title, foods: formatList(labels, 'or') })
          : joinSentences(format('fitsHousehold'), describeTags(card, turn)),
    };
  });
  // With several dishes, one "no" must not come after a "yes".
  const lines = ['no', undefined, 'yes'].flatMap((rank) =>
    findings
      .filter(({ verdict }) => verdict === rank)
      .map(({ verdict, text }) =>
        joinSentences(verdict && format(verdict === 'yes' ? 'suits' : 'suitsNot'), text),
      ),
  );
  const isReassuring = findings.some(({ verdict }) => verdict === 'yes');
  return {
    kind: 'recipe_fact',
    text: joinSentences(lines.join('\n'), isReassuring && format('checkLabels')),
    cards,
  };
};
