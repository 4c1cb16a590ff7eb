import { findCard } from '../../menu/menu-context';
import type { Ingredient } from '../../schemas/dictionary';
import type { RecipeCard } from '../../schemas/recipe';
import { getPrecooking, isIngredientAllowed, listSubstitutes } from '../../substitutes';
import { addConditionLimits } from '../conditions';
import { joinSentences } from '../formatter';
import {
  type Food,
  listDishIngredients,
  listPrincipalMembers,
  listTypicalMembers,
  resolveFood,
} from '../language/foods';
import { listNegatedValues, listValues } from '../request/entities';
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

const findDish = (turn: Turn): RecipeCard | undefined =>
  listNamedCards(turn)[0] ?? findCard(turn.state.focusId ?? '', turn.context);

const listOwnIngredients = (turn: Turn): Ingredient[] =>
  (findDish(turn)?.ingredient_keys ?? []).flatMap(
    (key) => turn.context.catalogue.dictionary.ingredientsByKey.get(key) ?? [],
  );

/** The dish's ingredient that `food` would stand in for; `undefined` if the dish already has `food`. */
const findReplacedIngredient = (food: Food, turn: Turn): Ingredient | undefined => {
  const ingredients = listOwnIngredients(turn);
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
  if (missing[0]) return [missing[0], ...others];
  // "Can I make it vegetarian?" names no food: it is the one that the diet rules out.
  const replaced = others[0]
    ? findReplacedIngredient(others[0], turn)
    : listOwnIngredients(turn).find((own) => !isIngredientAllowed(own, turn.restrictions));
  return [...(replaced ? [toFood(replaced.name.en)] : []), ...others];
};

export const answerSubstitute: Handler = (turn) => {
  const { request, context, format, formatList } = turn;
  const { dictionary } = context.catalogue;
  const [food, otherFood] = listExchangedFoods(turn);
  if (!food) return undefined;
  // "Which other fish?" names the food's own kind, and proposes nothing.
  const isOwnKind =
    otherFood &&
    otherFood.members.length > food.members.length &&
    food.members.every((member) => otherFood.members.includes(member));
  const proposed = isOwnKind ? undefined : otherFood;
  const dish = findDish(turn);
  const [missingName] = listNegatedValues(request, 'food');
  const used = listDishIngredients(food.label.en, dish, dictionary).filter((ingredient) =>
    listPrincipalMembers(food).includes(ingredient),
  );
  const originals = used.length > 0 ? used : listTypicalMembers(food);
  const [original] = originals;
  if (!original) return undefined;
  if (proposed?.key === food.key && proposed.ingredient === food.ingredient)
    return { kind: 'substitute', text: format('sameFood') };
  const hasTinnedForm = original.substitutes.some((key) => key.startsWith('tinned_'));
  if (
    dish &&
    used.length > 0 &&
    !missingName &&
    !proposed &&
    !hasTinnedForm &&
    isIngredientAllowed(original, turn.restrictions)
  )
    return {
      kind: 'substitute',
      text: format('ownIngredient', { title: dish.title, food: original.name }),
    };
  const omission =
    dish?.optional_keys.includes(original.key) &&
    format('optionalIngredient', { title: dish.title, food: original.name });

  // Lacking one ingredient does not rule out its relatives, as an allergy does.
  const lenientTurn = createTurn(turn, {
    ...request,
    entities: request.entities.filter(({ value }) => value !== missingName),
  });
  const restrictions = addConditionLimits(lenientTurn);
  const substitutes = [
    ...new Set(
      [...originals, ...(food.ingredient ? [food.ingredient] : [])].flatMap(({ key }) =>
        listSubstitutes(key, restrictions, dictionary),
      ),
    ),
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
    proposed &&
    !accepted &&
    isPlausible &&
    format(original.category === 'meat_fish' ? 'otherMeat' : 'untestedSubstitute', {
      food: proposed.label,
    });
  const entry = context.data.knowledge.find(
    ({ topic, questions }) =>
      topic === 'substitutions' &&
      [food.key, original.key].includes(turn.index.foods.listNamedFoods(questions)[0]?.key ?? ''),
  );
  if (entry && !accepted)
    return {
      kind: 'substitute',
      text: joinSentences(omission, caveat, renderEntry(entry, lenientTurn)),
    };

  const shown = accepted ? [accepted] : substitutes.slice(0, MAX_SUBSTITUTE_COUNT);
  const text = joinSentences(
    accepted ? format('yes') : omission || caveat,
    !(omission && shown.length === 0) &&
      format(shown.length > 0 ? 'substitutes' : 'noSubstitute', {
        food: originals.length === 1 ? original.name : food.label,
        substitutes: formatList(
          shown.map(({ name }) => name),
          'or',
        ),
      }),
    ...shown.map((substitute) => describePrecooking(substitute, original, turn)),
  );
  return { kind: 'substitute', text };
};
