import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import upperFirst from 'lodash/upperFirst.js';
import { DAYS } from '../../calendar';
import { canWeighLine } from '../../nutrition';
import { findCurrency } from '../../prices/markets';
import { estimateMealsCost, type PriceList } from '../../prices/price-list';
import { createDish, getPlate, type Slot } from '../../week/slot';
import { joinSentences } from '../formatter';
import { listTypicalMembers, resolveFood } from '../language/foods';
import { findValue, hasEntity, listValues } from '../request/entities';
import type { CostEstimator } from '../suggestions/constraints';
import type { Handler, Reply, Turn } from '../turn';
import { getDayWeekStart, listDays, listNamedCards, loadNamedSlots, loadSlots } from './subjects';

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

const describeMealsCost = async (
  prices: PriceList,
  statedBudget: number | undefined,
  turn: Turn,
): Promise<string> => {
  const { request, context, format, formatCost, formatSlot } = turn;
  const days = listDays(turn);
  const [firstDay = 0] = days;
  const period = findValue(request, 'period') ?? 'this_week';
  const isWeek = !hasEntity(request.entities, 'day', 'meal') && period !== 'weekend';
  const slots = await (isWeek && period === 'this_week'
    ? loadSlots(DAYS, turn)
    : loadNamedSlots(turn));
  const week = await context.loadWeek(getDayWeekStart(firstDay, turn));
  if (!week) return format('noPlan');
  const kitchen = {
    ...week,
    recipesById: context.recipesById,
    dictionary: context.catalogue.dictionary,
  };
  const getCost = (meals: Slot[]): number => estimateMealsCost(meals, kitchen, prices);
  const cost = getCost(slots);
  const dearest = maxBy(slots, (slot) => getCost([slot]));
  const dayNames = slots.length === 1 ? slots.map(formatSlot) : days.map(turn.formatDay);
  const subject = isWeek ? turn.formatLabel('period', period) : turn.formatList(dayNames);
  const budget = statedBudget ?? (isWeek ? context.preferences.weekly_budget : undefined);
  return joinSentences(
    format('mealsCost', { subject: upperFirst(subject), cost: formatCost(cost) }),
    isWeek && format('dailyCost', { cost: formatCost(cost / DAYS.length) }),
    budget === null ? format('noBudget') : compareWithBudget(cost, budget, turn),
    dearest &&
      slots.length > 1 &&
      format('dearestMeal', {
        slot: formatSlot(dearest),
        title: getPlate(dearest)?.card.title ?? '',
        cost: formatCost(getCost([dearest])),
      }),
  );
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
  const foodLines = listValues(request, 'food').flatMap((name) => {
    const [ingredient] = listTypicalMembers(resolveFood(name, context.catalogue.dictionary));
    const price = prices.get(ingredient?.key ?? '');
    return ingredient && price
      ? format('foodCost', {
          food: upperFirst(turn.localize(ingredient.name)),
          cost: formatCost(price.perKilogram),
        })
      : [];
  });
  const lines = dishLines.length > 0 ? dishLines : foodLines;
  return {
    kind: 'cost',
    cards,
    text: lines.join('\n') || (await describeMealsCost(prices, statedBudget, turn)),
  };
};
