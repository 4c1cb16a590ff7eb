import { DAYS, getDayIndex } from '../../calendar';
import type { Entity, EntityType } from '../../schemas/assistant-request';
import { MAX_SERVINGS, MEALS, type Meal, servingsSchema } from '../../schemas/common';
import type { AssistantAction, Choice } from '../../schemas/message';
import { isSamePosition, type SlotPosition } from '../../schemas/plan';
import type { RecipeCard } from '../../schemas/recipe';
import type { CommandOf, WeekCommand } from '../../schemas/week-command';
import { toChoice } from '../../week/choices';
import { goesBesideDish } from '../../week/meal-recipe';
import { listLinkedPositions } from '../../week/pots';
import { findSlot, getPlate, listSlotCards, type Slot } from '../../week/slot';
import type { TextKey } from '../formatter';
import { findValue, hasEntity, listValues, omitEntities, pickEntities } from '../request/entities';
import { createCardTest } from '../suggestions/constraints';
import { listVersions } from '../suggestions/versions';
import { canShowCard, createTurn, type Handler, type Reply, type Turn } from '../turn';
import { suggestDishes } from './dishes';
import { describeSlotContent } from './plan';
import {
  describeConflict,
  filterSlotsByContent,
  getDayWeekStart,
  listNamedCards,
  loadSlots,
} from './subjects';

type CommandAction = Extract<AssistantAction, { commands: unknown }>;
type SlotHandler = (slot: Slot, turn: Turn) => Reply | Promise<Reply>;

// biome-ignore format: a vocabulary reads better as a paragraph
const WISH_TYPES: EntityType[] = [
  'food', 'guest_food', 'quality', 'diet', 'minutes', 'money', 'country', 'region', 'dish_type', 'style',
];

const toWeekPosition = ({ day, meal }: SlotPosition): SlotPosition => ({
  day: day % DAYS.length,
  meal,
});

const createChoice = (label: string, entity: Entity, { request }: Turn): Choice => ({
  label,
  request: { ...request, entities: [entity, ...omitEntities(request.entities, entity.type)] },
});

const askDay = (type: 'day' | 'target_day', turn: Turn): Reply => ({
  kind: 'question',
  text: turn.format(type === 'day' ? 'askDay' : 'askTargetDay'),
  choices: DAYS.map((offset) => getDayIndex(turn.context.today) + offset).map((value) =>
    createChoice(turn.formatDay(value), { type, value }, turn),
  ),
});

/** Finds the meal by its day, or else by the dish that it holds, this week first. */
const findSourceSlot = async (turn: Turn, defaultMeal: Meal): Promise<Slot | Reply> => {
  const { request, context, format } = turn;
  const today = getDayIndex(context.today);
  const meal = findValue(request, 'meal');
  const namesContent =
    request.intent === 'set_slot'
      ? listValues(request, 'dish').length > 1
      : pickEntities(request.entities, 'dish', 'food').length > 0;
  const day =
    findValue(request, 'day') ??
    (meal && !(namesContent && hasEntity(request.entities, 'dish')) ? today : undefined);
  if (day === undefined && !namesContent) return askDay('day', turn);
  const dayLists =
    day === undefined ? [DAYS.slice(today), DAYS.map((weekday) => weekday + DAYS.length)] : [[day]];
  for (const days of dayLists) {
    const slots = (await loadSlots(days, turn)).filter((slot) => !meal || slot.meal === meal);
    const [holder] = namesContent ? filterSlotsByContent(slots, turn) : [];
    const slot =
      holder ??
      (day === undefined ? undefined : findSlot(slots, { day, meal: meal ?? defaultMeal }));
    if (slot) return slot;
  }
  return day === undefined
    ? { ...askDay('day', turn), text: format('askDayOfDish') }
    : { kind: 'plan', text: format('noPlan') };
};

/** With no meal named, the likeliest one is proposed, and buttons offer the day's others. */
const createSlotHandler =
  (proposeChange: SlotHandler, defaultMeal: Meal = 'dinner'): Handler =>
  async (turn) => {
    const slot = await findSourceSlot(turn, defaultMeal);
    if ('kind' in slot) return slot;
    const reply = await proposeChange(slot, turn);
    const isGuess =
      reply.action &&
      !hasEntity(turn.request.entities, 'meal') &&
      filterSlotsByContent([slot], turn).length === 0;
    const choices = MEALS.filter((meal) => isGuess && meal !== slot.meal).map((meal) =>
      createChoice(
        turn.format('instead', { slot: turn.formatSlot({ ...slot, meal }) }),
        { type: 'meal', value: meal },
        turn,
      ),
    );
    // After a swap, "it" is whatever the meal then holds.
    return {
      focus: reply.action?.type === 'swap_slot' ? undefined : getPlate(slot)?.card,
      choices,
      position: slot,
      ...reply,
    };
  };

const describeChange = (key: TextKey, slot: Slot, turn: Turn, values = {}): string =>
  turn.format(key, {
    slot: turn.formatSlot(slot),
    content: describeSlotContent(slot, turn),
    ...values,
  });

const describeUnchanged = (slot: Slot, turn: Turn): Reply => ({
  kind: 'plan',
  text: describeChange('alreadySo', slot, turn),
});

const toAction = (
  command: CommandOf<CommandAction['type'] | 'set_extra'>,
  slot: Slot,
  turn: Turn,
): CommandAction => {
  const week_start = getDayWeekStart(slot.day, turn);
  const type = command.type === 'set_extra' ? 'set_slot' : command.type;
  return { ...command.position, type, week_start, commands: [{ week_start, command }] };
};

const proposeDish = (card: RecipeCard, slot: Slot, turn: Turn): Reply => {
  const isExtra = goesBesideDish(card, slot);
  const position = toWeekPosition(slot);
  const servings = servingsSchema.safeParse(findValue(turn.request, 'servings')).data;
  if (slot.content.kind === 'dish' && slot.content.card.id === card.id && !servings)
    return describeUnchanged(slot, turn);
  const dishKey = servings ? 'proposeDishFor' : 'proposeDish';
  const command: WeekCommand = isExtra
    ? { type: 'set_extra', position, recipe_id: card.id, is_served: true }
    : {
        type: 'set_slot',
        position,
        choice: { kind: 'dish', recipe_id: card.id },
        ...(servings && { servings }),
      };
  return {
    kind: 'action',
    text: describeChange(isExtra ? 'proposeExtra' : dishKey, slot, turn, {
      title: card.title,
      servings,
    }),
    focus: card,
    action: { ...toAction(command, slot, turn), recipe_id: card.id, recipe_title: card.title },
  };
};

/** Draws a dish that meets the request's wishes, other than the one that the meal has. */
const proposeDrawnDish: SlotHandler = async (slot, turn) => {
  const entities: Entity[] = [
    ...turn.request.entities.filter(
      ({ type, is_negated }) => is_negated || !['dish', 'recipe', 'meal'].includes(type),
    ),
    { type: 'meal', value: slot.meal },
    { type: 'recipe', value: getPlate(slot)?.card.id ?? '', is_negated: true },
  ];
  const suggestion = await suggestDishes(createTurn(turn, { intent: 'dish_request', entities }));
  const [card] = suggestion.cards ?? [];
  return card ? proposeDish(card, slot, turn) : suggestion;
};

// The command's own draw knows nothing of guests, and a member can suggest only a named dish.
export const proposeSwap = createSlotHandler((slot, turn) => {
  // In "change Thursday's chicken", the food names the meal and is no wish.
  const namesMeal = (entity: Entity): boolean =>
    entity.type === 'food' &&
    Boolean(entity.is_uncertain) &&
    listSlotCards(slot).some((card) => createCardTest(entity, turn)?.(card));
  const entities = turn.request.entities.filter((entity) => !namesMeal(entity));
  const hasWish = entities.some(
    ({ type, is_negated }) => WISH_TYPES.includes(type) || (type === 'recipe' && is_negated),
  );
  if (hasWish || !turn.context.isOwner)
    return proposeDrawnDish(slot, createTurn(turn, { ...turn.request, entities }));
  return {
    kind: 'action',
    text: describeChange('proposeSwap', slot, turn),
    action: toAction({ type: 'swap_slot', position: toWeekPosition(slot) }, slot, turn),
  };
});

export const proposeSet: Handler = (turn) => {
  const { request } = turn;
  // In "remplace le mafé par du yassa", the last dish is the new one.
  const named = listNamedCards(turn).at(-1);
  if (!named)
    return hasEntity(request.entities, 'food', 'style', 'dish_type', 'quality', 'country')
      ? createSlotHandler(proposeDrawnDish)(turn)
      : undefined;
  const versions = listVersions(listValues(request, 'dish').at(-1) ?? '', turn).map(
    ({ card }) => card,
  );
  const card = [named, ...versions].find((version) => canShowCard(version, turn));
  if (!card) return { kind: 'no_match', text: describeConflict(named, turn) };
  const defaultMeal = [...MEALS].reverse().find((meal) => card.meal_slots.includes(meal));
  return createSlotHandler((slot) => proposeDish(card, slot, turn), defaultMeal)(turn);
};

/** "Clear lunch and dinner" names two meals of one day. */
export const proposeClear = createSlotHandler(async (slot, turn) => {
  const meals = [slot.meal, ...listValues(turn.request, 'meal')];
  const slots = (await loadSlots([slot.day], turn)).filter(
    ({ meal, content }) => meals.includes(meal) && content.kind !== 'empty',
  );
  const actions = slots.map((target) =>
    toAction({ type: 'clear_slot', position: toWeekPosition(target) }, target, turn),
  );
  if (!actions[0]) return describeUnchanged(slot, turn);
  return {
    kind: 'action',
    text: slots.map((target) => describeChange('proposeClear', target, turn)).join('\n'),
    action: { ...actions[0], commands: actions.flatMap(({ commands }) => commands) },
  };
});

export const proposeServings = createSlotHandler((slot, turn) => {
  const extra = findValue(turn.request, 'extra_servings');
  const servings = servingsSchema.safeParse(
    extra ? slot.servings + extra : findValue(turn.request, 'servings'),
  ).data;
  if (!servings)
    return { kind: 'question', text: turn.format('askServings', { max: MAX_SERVINGS }) };
  return {
    kind: 'action',
    text: describeChange('proposeServings', slot, turn, { servings }),
    action: {
      ...toAction({ type: 'set_servings', position: toWeekPosition(slot), servings }, slot, turn),
      servings,
    },
  };
});

/** "Switch those two" means the two meals last asked about. */
const findPairedSlot = async (slot: Slot, turn: Turn): Promise<Slot> => {
  const { listedIds } = turn.state;
  const slots =
    listedIds.length === 2
      ? await loadSlots(
          DAYS.map((day) => day + slot.day - (slot.day % DAYS.length)),
          turn,
        )
      : [];
  return slots.findLast((other) => getPlate(other)?.card.id === listedIds[0]) ?? slot;
};

export const proposeMove = createSlotHandler(async (slot, turn) => {
  const { request, format } = turn;
  const fallback = hasEntity(request.entities, 'target_day', 'target_meal')
    ? slot
    : await findPairedSlot(slot, turn);
  const position = {
    day: findValue(request, 'target_day') ?? fallback.day,
    meal: findValue(request, 'target_meal') ?? fallback.meal,
  };
  if (isSamePosition(slot, position)) return askDay('target_day', turn);
  const target = findSlot(await loadSlots([position.day], turn), position);
  if (!target) return { kind: 'plan', text: format('noPlan') };

  const action = toAction(
    { type: 'move_slot', position: toWeekPosition(slot), target: toWeekPosition(target) },
    slot,
    turn,
  );
  const isAcrossWeeks = action.week_start !== getDayWeekStart(target.day, turn);
  if (isAcrossWeeks && [slot, target].flatMap(listLinkedPositions).length > 0)
    return { kind: 'plan', text: format('cannotMovePot') };
  const copyContent = (from: Slot, to: Slot): CommandAction['commands'][number] => ({
    week_start: getDayWeekStart(to.day, turn),
    command: { type: 'set_slot', position: toWeekPosition(to), choice: toChoice(from.content) },
  });
  return {
    kind: 'action',
    text: describeChange('proposeMove', slot, turn, {
      target: turn.formatSlot(target),
      targetContent: describeSlotContent(target, turn),
    }),
    action: {
      ...action,
      target_day: target.day % DAYS.length,
      target_meal: target.meal,
      ...(isAcrossWeeks && { commands: [copyContent(slot, target), copyContent(target, slot)] }),
    },
  };
});
