import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { DAYS } from '../../calendar';
import { canWeighLine } from '../../nutrition';
import { findCurrency } from '../../prices/markets';
import { estimateCost, estimateMealsCost, type PriceList } from '../../prices/price-list';
import { isIngredientAllowed } from '../../substitutes';
import { listCookedParts } from '../../week/cooked-meal';
import { createDish, getPlate, type Slot } from '../../week/slot';
import { joinSentences } from '../formatter';
import { listTypicalMembers, resolveFood } from '../language/foods';
import { findValue, hasEntity, listValues } from '../request/entities';
import type { CostEstimator } from '../suggestions/constraints';
import type { Handler, Reply, Turn } from '../turn';
import { createFoodTest } from './list';
import { getDayWeekStart, listDays, listNamedCards, loadNamedSlots, loadSlots } from './subjects';

const COSTLY_FOOD_COUNT = 3;

export const getServings = ({ request, context }: Turn): number =>
  Math.max(1, findValue(request, 'servings') ?? context.preferences.household_size);

/** False when the request states a sum in another currency than the household's. */
export const isLocalCurrency = ({ request, context }: Turn): boolean =>
  findValue(request, 'currency')?.includes(
    findCurrency(context.preferences.shopping_country ?? '')?.code ?? '',
  ) ?? true;

export const createCostEstimator = (prices: PriceList, turn: Turn): CostEstimator => {
  const { recipesById, catalogue, preferences } = turn.context;
  const kitchen = { recipesById, dictionary: catalogue.dictionary, appetite: preferences.appetite };
  const meal = {
    day: 0,
    meal: 'lunch',
    servings: getServings(turn),
    locked: false,
    version: 0,
  } as const;
  return memoize((card) =>
    recipesById.get(card.id)?.ingredients.every((line) => canWeighLine(line, catalogue.dictionary))
      ? estimateMealsCost([{ ...meal, content: createDish(card) }], kitchen, prices)
      : undefined,
  );
};

const compareWithBudget = (
  cost: number,
  budget: number | null | undefined,
  { format, formatCost }: Turn,
): string | false =>
  Boolean(budget) &&
  format(cost <= Number(budget) ? 'withinBudget' : 'overBudget', {
    budget: formatCost(Number(budget)),
    gap: formatCost(Math.abs(Number(budget) - cost)),
  });

const answerMealsCost = async (
  prices: PriceList,
  statedBudget: number | undefined,
  turn: Turn,
): Promise<Reply> => {
  const { request, context, format, formatCost, formatSlot } = turn;
  const { dictionary } = context.catalogue;
  const periods = listValues(request, 'period');
  const isWeek =
    !hasEntity(request.entities, 'day') &&
    !periods.includes('weekend') &&
    (periods.length > 0 || !hasEntity(request.entities, 'meal'));
  const isNextWeek = isWeek && periods.includes('next_week');
  const days = isWeek ? DAYS.map((day) => day + DAYS.length * Number(isNextWeek)) : listDays(turn);
  const slots = await (isWeek ? loadSlots(days, turn) : loadNamedSlots(turn));
  const week = await context.loadWeek(getDayWeekStart(days[0] ?? 0, turn));
  if (!week) return { kind: 'cost', text: format('noPlan') };
  const kitchen = { ...week, recipesById: context.recipesById, dictionary };
  const getCost = (meals: Slot[]): number => estimateMealsCost(meals, kitchen, prices);
  const describeCost = (subject: string, meals: Slot[]): string | false =>
    meals.length > 0 &&
    format('mealsCost', { subject: upperFirst(subject), cost: formatCost(getCost(meals)) });
  const dayNames = slots.length === 1 ? slots.map(formatSlot) : days.map(turn.formatDay);
  const weekName = turn.formatLabel('period', isNextWeek ? 'next_week' : 'this_week');
  const budget = statedBudget ?? (isWeek ? context.preferences.weekly_budget : undefined);

  const mains = sortBy(
    slots.filter((slot) => slot.meal !== 'breakfast' && getCost([slot]) > 0),
    (slot) => getCost([slot]),
  );
  const describeMeal = (key: 'cheapestMeal' | 'dearestMeal', slot?: Slot): string | undefined =>
    slot &&
    format(key, {
      slot: formatSlot(slot),
      title: getPlate(slot)?.card.title ?? '',
      cost: formatCost(getCost([slot])),
    });
  const lines = slots
    .flatMap((slot) => listCookedParts(slot, kitchen))
    .flatMap((part) => part.lines);
  const foodCosts = Object.entries(groupBy(lines, 'key')).map(([key, uses]) => ({
    key,
    name: turn.localize(dictionary.ingredientsByKey.get(key)?.name ?? ''),
    cost: sumBy(uses, (line) => estimateCost(line, prices, dictionary) ?? 0),
  }));
  const describeFoods = (foods: typeof foodCosts): string[] =>
    sortBy(foods, ({ cost }) => -cost).map(({ name, cost }) => `${name} (${formatCost(cost)})`);
  const subject = isWeek ? weekName : turn.formatList(dayNames);
  const isNamedFood = createFoodTest(turn);
  const namedFoods = foodCosts.filter(({ key }) => isNamedFood(key));
  if (namedFoods.length > 0) {
    const cost = formatCost(sumBy(namedFoods, 'cost'));
    const foods = turn.formatList(describeFoods(namedFoods));
    return { kind: 'cost', text: format('foodsCost', { subject, cost, foods }) };
  }
  const costlyFoods = describeFoods(foodCosts).slice(0, COSTLY_FOOD_COUNT);
  const position = mains.at(-1);
  const text = joinSentences(
    describeCost(subject, slots),
    isWeek && format('dailyCost', { cost: formatCost(getCost(slots) / DAYS.length) }),
    budget === null ? format('noBudget') : compareWithBudget(getCost(slots), budget, turn),
    mains.length > 1 && describeMeal('dearestMeal', position),
    mains.length > 1 &&
      hasEntity(request.entities, 'quality') &&
      describeMeal('cheapestMeal', mains[0]),
    isWeek && position && format('costlyFoods', { foods: turn.formatList(costlyFoods) }),
    listValues(request, 'quality').includes('cheap') && position && format('savingTip'),
    isNextWeek &&
      describeCost(turn.formatLabel('period', 'this_week'), await loadSlots(DAYS, turn)),
  );
  return { kind: 'cost', text, position };
};

export const answerCostQuestion: Handler = async (turn): Promise<Reply> => {
  const { request, context, format, formatCost } = turn;
  const prices = await context.loadPrices();
  if (!prices) return { kind: 'cost', text: format('noPrices') };
  const statedBudget = isLocalCurrency(turn) ? findValue(request, 'money') : undefined;
  const cards = listNamedCards(turn);
  const getCost = createCostEstimator(prices, turn);
  const servings = getServings(turn);
  const dishLines = cards.map((card) => {
    const cost = getCost(card);
    if (!cost) return format('unknownCost', { title: card.title });
    const values = {
      title: card.title,
      servings,
      cost: formatCost(cost),
      share: formatCost(cost / servings),
    };
    return joinSentences(format('dishCost', values), compareWithBudget(cost, statedBudget, turn));
  });
  const pricedNames = hasEntity(request.entities, 'day', 'period')
    ? []
    : listValues(request, 'food');
  const foodLines = pricedNames.flatMap((name) => {
    const [ingredient] = listTypicalMembers(resolveFood(name, context.catalogue.dictionary));
    const price = prices.get(ingredient?.key ?? '');
    if (!ingredient || !price) return [];
    const cheaperNames = ingredient.cheaper
      .flatMap((key) => context.catalogue.dictionary.ingredientsByKey.get(key) ?? [])
      .filter((standIn) => isIngredientAllowed(standIn, turn.restrictions))
      .map((standIn) => standIn.name);
    return joinSentences(
      format('foodCost', {
        food: upperFirst(turn.localize(ingredient.name)),
        cost: formatCost(price.perKilogram),
      }),
      cheaperNames.length > 0 &&
        format('cheaperFoods', { foods: turn.formatList(cheaperNames, 'or') }),
    );
  });
  const lines = dishLines.length > 0 ? dishLines : foodLines;
  return lines.length > 0
    ? { kind: 'cost', cards, text: lines.join('\n') }
    : answerMealsCost(prices, statedBudget, turn);
};
