import groupBy from 'lodash/groupBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { DAYS, getDayIndex } from '../../calendar';
import { getPlateTitle } from '../../week/meal-recipe';
import { getPlate, type Slot } from '../../week/slot';
import { joinSentences } from '../formatter';
import { hasEntity, listValues } from '../request/entities';
import { type Handler, MAX_CARD_COUNT, type Turn } from '../turn';
import { suggestDishes } from './dishes';
import { filterSlotsByContent, loadNamedSlots, loadSlots } from './subjects';

export const describeSlotContent = ({ content }: Slot, { format, localize }: Turn): string => {
  if (content.kind === 'empty') return format('emptySlot');
  if (content.kind === 'text') return content.text;
  const title = [getPlateTitle(content), ...content.extras.map((extra) => extra.title)]
    .map(localize)
    .join(' + ');
  return content.kind === 'leftovers' ? format('leftovers', { title }) : title;
};

/** With no week named, a dish is looked up in the seven days to come. */
const loadLookupSlots = (turn: Turn): Promise<Slot[]> => {
  const period = listValues(turn.request, 'period').join();
  if (period) return period === 'this_week' ? loadSlots(DAYS, turn) : loadNamedSlots(turn);
  const today = getDayIndex(turn.context.today);
  return loadSlots(
    DAYS.map((offset) => today + offset),
    turn,
  );
};

export const answerPlanQuestion: Handler = async (turn) => {
  const { request, format, formatSlot } = turn;
  const isLookup =
    hasEntity(request.entities, 'dish', 'food', 'recipe') && !hasEntity(request.entities, 'day');
  const planned = await (isLookup ? loadLookupSlots(turn) : loadNamedSlots(turn));
  const slots = isLookup ? filterSlotsByContent(planned, turn) : planned;
  if (isLookup && planned.length > 0 && slots.length === 0)
    return {
      kind: 'plan',
      text: format(hasEntity(request.entities, 'period') ? 'notPlanned' : 'notUpcoming'),
    };
  if (slots.every(({ content }) => content.kind === 'empty')) {
    const text = format(slots.length === 0 ? 'noPlan' : 'nothingPlanned');
    if (!hasEntity(request.entities, 'day', 'meal')) return { kind: 'plan', text };
    const suggestion = await suggestDishes(turn);
    return { ...suggestion, text: joinSentences(text, suggestion.text) };
  }
  const isDetailed = slots.length <= MAX_CARD_COUNT;
  // In a list of next week alone, only the first day is named as such.
  const [firstDay = 0] = slots.map(({ day }) => day);
  const formatDay = ({ day }: Slot): string =>
    turn.formatDay(firstDay >= DAYS.length && day > firstDay ? day - DAYS.length : day);
  const groups = groupBy(slots, isDetailed || isLookup ? formatSlot : formatDay);
  const lines = Object.entries(groups).map(([name, meals]) =>
    format(isDetailed ? 'plannedMeal' : 'namedList', {
      name: upperFirst(name),
      items: meals.map((slot) => describeSlotContent(slot, turn)).join(' / '),
      servings: meals[0]?.servings ?? 0,
    }),
  );
  return {
    kind: 'plan',
    text: lines.join('\n'),
    position: slots.length === 1 ? slots[0] : undefined,
    cards: isDetailed ? slots.flatMap((slot) => getPlate(slot)?.card ?? []) : [],
  };
};
