import { findCard } from '../../menu/menu-context';
import type { Ingredient } from '../../schemas/dictionary';
import { getPrecooking, isIngredientAllowed, listSubstitutes } from '../../substitutes';
import { addConditionLimits } from '../conditions';
import { joinSentences } from '../formatter';
import {
  type Food,
  listPrincipalMembers,
  listTypicalMembers,
  resolveFood,
} from '../language/foods';
import { listNegatedValues, listValues, omitEntities } from '../request/entities';
import { createTurn, type Handler, type Turn } from '../turn';
import { renderEntry } from './knowledge';
import { listNamedCards } from './subjects';

const MAX_SUBSTITUTE_COUNT = 4;

const describePrecooking = (
  substitute: Ingredient,
  original: Ingredient,
  { format, localize }: Turn,
): string | null => {
  const precooking = getPrecooking(substitute, original);
  return (
    precooking &&
    joinSentences(
      format('cookFirst', { food: substitute.name }),
      precooking.instructions
        ? localize(precooking.instructions)
        : format('minimumCooking', { minutes: precooking.minutes }),
    )
  );
};

/** The dish's ingredient that `food` would stand in for; `undefined` if the dish already has `food`. */
const findReplacedIngredient = (food: Food, turn: Turn): Ingredient | undefined => {
  const { context, state } = turn;
  const card = listNamedCards(turn)[0] ?? findCard(state.focusId ?? '', context);
  const ingredients = (card?.ingredient_keys ?? []).flatMap(
    (key) => context.catalogue.dictionary.ingredientsByKey.get(key) ?? [],
  );
  const [member] = listTypicalMembers(food);
  if (!member || listPrincipalMembers(food).some((other) => ingredients.includes(other)))
    return undefined;
  return (
    ingredients.find(({ substitutes }) => substitutes.includes(member.key)) ??
    ingredients.find(({ category }) => category === member.category && category !== 'produce')
  );
};

/** The food to replace, then the one that the user proposes. The first is negated, or is the dish's. */
const listExchangedFoods = (turn: Turn): Food[] => {
  const toFood = (name: string): Food => resolveFood(name, turn.context.catalogue.dictionary);
  const missing = listNegatedValues(turn.request, 'food').map(toFood);
  const others = listValues(turn.request, 'food').map(toFood);
  const replaced = missing.length === 0 && others[0] && findReplacedIngredient(others[0], turn);
  return [...(replaced ? [toFood(replaced.name.en)] : missing), ...others];
};

export const answerSubstitute: Handler = (turn) => {
  const { request, context, format, formatList } = turn;
  const { dictionary } = context.catalogue;
  const [food, proposed] = listExchangedFoods(turn);
  const originals = food ? listTypicalMembers(food) : [];
  const [original] = originals;
  if (!food || !original) return undefined;
  if (proposed?.key === food.key) return { kind: 'substitute', text: format('sameFood') };

  // Lacking one ingredient does not rule out its relatives, as an allergy does.
  const lenientTurn = createTurn(turn, {
    ...request,
    entities: omitEntities(request.entities, 'food'),
  });
  const restrictions = addConditionLimits(lenientTurn);
  const substitutes = [
    ...new Set(originals.flatMap(({ key }) => listSubstitutes(key, restrictions, dictionary))),
  ].filter(
    (substitute) =>
      !(original.components.length > 1 ? food.members : originals).includes(substitute),
  );
  const offers = proposed ? listTypicalMembers(proposed) : [];
  const accepted = [...offers, ...(proposed?.members ?? [])].find((offer) =>
    substitutes.includes(offer),
  );
  const isPlausible = offers.some(
    (offer) => offer.category === original.category && isIngredientAllowed(offer, restrictions),
  );
  const caveat =
    proposed && !accepted && isPlausible && format('untestedSubstitute', { food: proposed.label });
  const entry = context.data.knowledge.find(
    ({ topic, questions }) =>
      topic === 'substitutions' && turn.index.foods.listNamedFoods(questions)[0]?.key === food.key,
  );
  if (entry && !accepted)
    return { kind: 'substitute', text: joinSentences(caveat, renderEntry(entry, lenientTurn)) };

  const shown = accepted ? [accepted] : substitutes.slice(0, MAX_SUBSTITUTE_COUNT);
  const text = joinSentences(
    accepted ? format('yes') : caveat,
    format(shown.length > 0 ? 'substitutes' : 'noSubstitute', {
      food: food.ingredient?.name ?? food.label,
      substitutes: formatList(
        shown.map(({ name }) => name),
        'or',
      ),
    }),
    ...shown.map((substitute) => describePrecooking(substitute, original, turn)),
  );
  return { kind: 'substitute', text };
};
