import isEqual from 'lodash/isEqual.js';
import type { MenuContext } from '../menu/menu-context';
import type { Random } from '../random';
import { isSamePosition, type SlotPosition } from '../schemas/plan';
import type { CommandOf, WeekCommand } from '../schemas/week-command';
import { toChoice } from './choices';
import { planPots } from './cooking-days';
import { editSlot, type Refusal, restoreWeek } from './edit-week';
import { generateWeek, rescaleWeek } from './generate';
import { removeHabit } from './habits';
import { listNotices, type Notice } from './notices';
import { linkPots } from './pots';
import { findSlot, type Slot, toPosition, type Week } from './slot';

export interface CommandContext extends MenuContext {
  random: Random;
  /** The slots of the week that a `generate` command copies. */
  copiedSlots?: readonly Slot[];
}

export interface AppliedCommand {
  week: Week;
  /** With their new versions. */
  changedSlots: Slot[];
  notices: Notice[];
  undo: CommandOf<'restore'>;
}

/** The slots of other weeks that the command may change, besides those that share a pot already. */
export const listCommandTargets = (
  command: WeekCommand,
  { preferences }: MenuContext,
): SlotPosition[] => {
  if (command.type === 'generate') return planPots(preferences).flatMap(({ targets }) => targets);
  if (command.type === 'set_pot') return command.targets;
  if (command.type === 'restore') return command.slots.map(toPosition);
  return command.type === 'set_slot' && command.choice.kind === 'leftovers'
    ? [command.choice.source]
    : [];
};

const editWeek = (week: Week, command: WeekCommand, context: CommandContext): Week | Refusal => {
  const { copiedSlots, random } = context;
  switch (command.type) {
    case 'generate':
      return generateWeek(
        week,
        { fromDay: command.from_day ?? 0, today: command.today ?? 0, copiedSlots },
        context,
        random,
      );
    case 'rescale':
      return rescaleWeek(week, command.from_day ?? 0, context);
    case 'remove_habit':
      return { ...week, habits: removeHabit(week.habits, command) };
    case 'restore':
      return restoreWeek(week, command, context);
    default:
      return editSlot(week, command, context, random);
  }
};

/** Leftovers that the command itself asks for are refused, not emptied. */
const isRequestedBy = (command: WeekCommand, slot: Slot): boolean => {
  if (command.type === 'set_slot') return isSamePosition(slot, command.position);
  return command.type === 'set_pot' || command.type === 'move_slot';
};

const createUndo = (before: Week, after: Week, changedSlots: Slot[]): CommandOf<'restore'> => ({
  type: 'restore',
  slots: changedSlots.map((slot) => {
    const { content, servings, locked } = findSlot(before.slots, slot) ?? slot;
    return {
      ...toPosition(slot),
      choice: toChoice(content),
      servings,
      locked,
      version: slot.version,
    };
  }),
  ...(!isEqual(before.settings, after.settings) && { settings: before.settings }),
  ...(!isEqual(before.habits, after.habits) && {
    habits: before.habits,
    expected_habits: after.habits,
  }),
});

/** The one way to change a week. It also returns the command that undoes the change. */
export const applyCommand = (
  week: Week,
  command: WeekCommand,
  context: CommandContext,
): AppliedCommand | Refusal => {
  const editedWeek = editWeek(week, command, context);
  if (typeof editedWeek === 'string') return editedWeek;

  const linkedSlots = linkPots(
    editedWeek.slots,
    command.type === 'restore' ? editedWeek.slots : week.slots,
  );
  const orphans = editedWeek.slots.filter(
    (slot, index) =>
      slot.content.kind === 'leftovers' && linkedSlots[index]?.content.kind === 'empty',
  );
  if (orphans.some((slot) => isRequestedBy(command, slot))) return 'breaks_leftovers';

  const slots = linkedSlots.map((slot, index) =>
    isEqual(slot, week.slots[index]) ? slot : { ...slot, version: slot.version + 1 },
  );
  const changedSlots = slots.filter((slot, index) => slot !== linkedSlots[index]);
  const changedWeek = { ...editedWeek, slots };
  return {
    week: changedWeek,
    changedSlots,
    notices: listNotices(week.slots, slots, orphans, command, context),
    undo: createUndo(week, changedWeek, changedSlots),
  };
};
