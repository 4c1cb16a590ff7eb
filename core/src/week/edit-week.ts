import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { findCard, type MenuContext } from '../menu/menu-context';
import type { Random } from '../random';
import { isSamePosition, type SlotPosition } from '../schemas/plan';
import { MAX_EXTRA_COUNT, type SlotChoice } from '../schemas/slot';
import type { CommandOf, WeekCommand } from '../schemas/week-command';
import { findStarch, resolveChoice, toChoice } from './choices';
import { addHabit } from './habits';
import { createLeftovers, listLeftoversSlots } from './pots';
import {
  EMPTIED,
  findSlot,
  getPlate,
  type Slot,
  type SlotContent,
  toPosition,
  updateSlot,
  type Week,
} from './slot';
import { drawOtherDish, replaceDish } from './swap';

export type SlotCommand = Extract<WeekCommand, { position: SlotPosition }>;

/** Why a command changed nothing. */
export type Refusal = 'none' | 'unavailable' | 'breaks_leftovers' | 'outdated';

/** Emptying a meal locks it, so that regenerating leaves it empty; filling it lifts that lock. */
const setContent = (
  week: Week,
  slot: Slot,
  content: SlotContent,
  servings = slot.servings,
): Week => {
  const locked = content.kind === 'empty' || (slot.locked && slot.content.kind !== 'empty');
  return { ...week, slots: updateSlot(week.slots, slot, { content, locked, servings }) };
};

/** Servings stay where they are: they count who eats that meal. */
const exchangeSlots = (slots: Slot[], first: SlotPosition, second: SlotPosition): Slot[] => {
  const mirrorPosition = (position: SlotPosition): SlotPosition => {
    if (isSamePosition(position, first)) return toPosition(second);
    return isSamePosition(position, second) ? toPosition(first) : position;
  };
  return slots.map((slot) => {
    const { content, locked } = findSlot(slots, mirrorPosition(slot)) ?? slot;
    return {
      ...slot,
      locked,
      content:
        content.kind === 'leftovers'
          ? { ...content, source: mirrorPosition(content.source) }
          : content,
    };
  });
};

const setPot = (week: Week, source: Slot, targets: SlotPosition[]): Week | Refusal => {
  const pot = source.content;
  if (pot.kind !== 'dish') return 'outdated';
  const fedSlots = listLeftoversSlots(week.slots, source);
  const slots = week.slots.map((slot) => {
    const isTarget = targets.some((target) => isSamePosition(target, slot));
    if (isTarget === fedSlots.includes(slot)) return slot;
    const extras = getPlate(slot)?.extras ?? [];
    return {
      ...slot,
      locked: false,
      content: isTarget ? { ...createLeftovers(pot, source, false), extras } : EMPTIED,
    };
  });
  return { ...week, slots };
};

/** What the choice leaves unsaid comes from the habits and from the meal as it was. */
const completeChoice = (
  week: Week,
  slot: Slot,
  choice: SlotChoice,
  context: MenuContext,
): SlotChoice => {
  if (choice.kind === 'leftovers')
    return { extra_ids: getPlate(slot)?.extras.map(({ id }) => id), ...choice };
  const card = choice.kind === 'dish' && findCard(choice.recipe_id, context);
  return card ? { ...toChoice(replaceDish(week, slot, card, context)), ...choice } : choice;
};

const editPlate = (
  week: Week,
  slot: Slot,
  command: CommandOf<'set_starch' | 'set_extra' | 'set_stand_in'>,
  context: MenuContext,
): Week | Refusal => {
  const plate = getPlate(slot);
  if (!plate) return 'outdated';
  if (command.type === 'set_starch') {
    const starch = findStarch(plate.card, command.starch_id, context);
    if (!starch && command.starch_id !== plate.card.starch_part?.side_id) return 'unavailable';
    const starch_ids = uniq([command.starch_id, ...week.habits.starch_ids]).slice(
      0,
      MAX_EXTRA_COUNT,
    );
    const habits = command.is_habit ? { ...week.habits, starch_ids } : week.habits;
    return setContent({ ...week, habits }, slot, { ...plate, starch });
  }
  if (command.type === 'set_extra') {
    const extras = plate.extras.filter(({ id }) => id !== command.recipe_id);
    if (!command.is_served) return setContent(week, slot, { ...plate, extras });
    const extra = findCard(command.recipe_id, context);
    if (!extra || extras.length >= MAX_EXTRA_COUNT) return 'unavailable';
    return setContent(week, slot, { ...plate, extras: [...extras, extra] });
  }
  const { key, stand_in_key } = command;
  const choice = toChoice(plate);
  if (choice.kind !== 'dish') return 'outdated';
  const stand_ins = {
    ...omit(choice.stand_ins, key),
    ...(stand_in_key && { [key]: stand_in_key }),
  };
  const content = resolveChoice({ ...choice, stand_ins }, week.slots, context);
  return content ? setContent(week, slot, content) : 'unavailable';
};

/** Applies a command that names one slot. Pots and their leftovers are linked afterwards. */
export const editSlot = (
  week: Week,
  command: SlotCommand,
  context: MenuContext,
  random: Random,
): Week | Refusal => {
  const slot = findSlot(week.slots, command.position);
  if (!slot) return 'outdated';
  switch (command.type) {
    case 'swap_slot': {
      const content = drawOtherDish(week, slot, context, random);
      return content ? setContent(week, slot, content) : 'none';
    }
    case 'set_slot': {
      const content = resolveChoice(
        completeChoice(week, slot, command.choice, context),
        week.slots,
        context,
      );
      return content ? setContent(week, slot, content, command.servings) : 'unavailable';
    }
    case 'clear_slot':
      return setContent(week, slot, EMPTIED);
    case 'move_slot':
      return { ...week, slots: exchangeSlots(week.slots, slot, command.target) };
    case 'set_servings':
      return { ...week, slots: updateSlot(week.slots, slot, { servings: command.servings }) };
    case 'set_lock':
      return { ...week, slots: updateSlot(week.slots, slot, { locked: command.locked }) };
    case 'set_pot':
      return setPot(week, slot, command.targets);
    case 'add_habit':
      return addHabit(week, slot, command);
    default:
      return editPlate(week, slot, command, context);
  }
};

/** A retired dish that has left its slot cannot come back, and the slot is emptied. */
export const restoreWeek = (
  week: Week,
  command: CommandOf<'restore'>,
  context: MenuContext,
): Week | Refusal => {
  if (command.slots.some((slot) => findSlot(week.slots, slot)?.version !== slot.version))
    return 'outdated';
  if (command.expected_habits && !isEqual(command.expected_habits, week.habits)) return 'outdated';
  let { slots } = week;
  // Pots first: leftovers take their dish from them.
  for (const { choice, servings, locked, ...position } of sortBy(
    command.slots,
    (slot) => slot.choice.kind === 'leftovers',
  )) {
    const current = findSlot(slots, position)?.content ?? EMPTIED;
    const content =
      choice.kind === 'dish' && isEqual(choice, toChoice(current))
        ? current
        : resolveChoice(choice, slots, context);
    slots = updateSlot(slots, position, { servings, locked, content: content ?? EMPTIED });
  }
  return {
    slots,
    settings: command.settings ?? week.settings,
    habits: command.habits ?? week.habits,
  };
};
