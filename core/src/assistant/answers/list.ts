import sortBy from 'lodash/sortBy.js';
import { formatQuantity } from '../../amount-text';
import { DAYS } from '../../calendar';
import { CATEGORIES } from '../../schemas/common';
import { buildShoppingList } from '../../shopping/build-list';
import { type ListRow, listRows } from '../../shopping/list-rows';
import { mergeEntries } from '../../shopping/merge-entries';
import { joinSentences } from '../formatter';
import { listPrincipalMembers, resolveFood } from '../language/foods';
import { findValue, hasEntity, listValues } from '../request/entities';
import type { Handler, Turn } from '../turn';
import { getDayWeekStart, listDays } from './subjects';

const MAX_ROW_COUNT = 30;

const loadRows = async (days: number[], turn: Turn): Promise<ListRow[]> => {
  const { today, catalogue, recipesById, loadWeek, loadListEntries } = turn.context;
  const { dictionary } = catalogue;
  const weekStart = getDayWeekStart(days[0] ?? 0, turn);
  const [week, weekEntries, householdEntries] = await Promise.all([
    loadWeek(weekStart),
    loadListEntries(weekStart),
    loadListEntries(null),
  ]);
  const items = week
    ? buildShoppingList(week.slots, { appetite: week.appetite, recipesById, dictionary })
    : [];
  return listRows(
    {
      weekStart,
      today,
      items,
      dictionary,
      weekRecord: mergeEntries(weekEntries),
      householdRecord: mergeEntries(householdEntries),
    },
    days.map((day) => day % DAYS.length),
  );
};

/** Tests whether an ingredient is among the foods, or in the aisle, that the request names. */
export const createFoodTest = ({ request, context }: Turn): ((key: string) => boolean) => {
  const { dictionary } = context.catalogue;
  const foods = listValues(request, 'food').map((name) => resolveFood(name, dictionary));
  const keys = foods.flatMap(listPrincipalMembers).map(({ key }) => key);
  const category = foods.some(({ key }) => key === 'vegetable')
    ? 'produce'
    : findValue(request, 'category');
  return (key) =>
    keys.includes(key) ||
    (category !== undefined && dictionary.ingredientsByKey.get(key)?.category === category);
};

export const answerListQuestion: Handler = async (turn) => {
  const { request, context, index, format, formatList, localize } = turn;
  const namedDays = listDays(turn);
  // A list covers one week.
  const days = namedDays.filter((day) => day < DAYS.length === (namedDays[0] ?? 0) < DAYS.length);
  const foods = listValues(request, 'food').map((name) =>
    resolveFood(name, context.catalogue.dictionary),
  );
  const isNamedFood = createFoodTest(turn);
  const isAskedFor = (row: ListRow): boolean =>
    !hasEntity(request.entities, 'food', 'category') ||
    row.category === findValue(request, 'category') ||
    isNamedFood(row.key ?? '') ||
    (row.manual &&
      index.foods
        .listNamedFoods([row.name.fr])
        .some(({ members }) => members.some(({ key }) => isNamedFood(key))));
  const rows = (await loadRows(days, turn)).filter(isAskedFor);
  const missingRows = sortBy(
    rows.filter(({ status, isStaple }) => status !== 'bought' && !isStaple),
    ({ manual }) => !manual,
    (row) => CATEGORIES.indexOf(row.category),
  );
  const period = hasEntity(request.entities, 'day', 'meal')
    ? formatList(days.map(turn.formatDay))
    : turn.formatLabel('period', findValue(request, 'period') ?? 'this_week');
  if (rows.length === 0 && foods.length > 0)
    return {
      kind: 'list',
      text: format('notListed', {
        period,
        foods: formatList(
          foods.map(({ label }) => label),
          'or',
        ),
      }),
    };
  if (missingRows.length === 0) return { kind: 'list', text: format('nothingToBuy', { period }) };

  const items = missingRows
    .slice(0, MAX_ROW_COUNT)
    .map(({ name, plural, sale }) =>
      joinSentences(localize(plural ?? name), sale && `(${formatQuantity(sale, context.locale)})`),
    );
  const otherCount = missingRows.length - items.length;
  return {
    kind: 'list',
    text: joinSentences(
      format('toBuy', { period, count: missingRows.length, items: items.join(', ') }),
      otherCount > 0 && format('moreRows', { count: otherCount }),
    ),
  };
};
