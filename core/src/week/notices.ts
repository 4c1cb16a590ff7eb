import countBy from 'lodash/countBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Dictionary } from '../dictionary';
import { type DietConflict, findConflicts, type Restrictions, toSideRestrictions } from '../diet';
import type { MenuContext } from '../menu/menu-context';
import type { LocalizedText } from '../schemas/common';
import { isSamePosition, type SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import type { WeekCommand } from '../schemas/week-command';
import { findSlot, getPlate, isInWeek, listSlotCards, type Slot, toPosition } from './slot';

/** What the cook must accept before a command is applied. */
export type Notice =
  | { kind: 'conflict'; title: LocalizedText; conflicts: DietConflict[] }
  | { kind: 'duplicate' | 'locked' | 'lost_leftovers'; position: SlotPosition };

/** Each recipe of the meal that breaks the diet. */
export const findSlotConflicts = (
  slot: Slot,
  restrictions: Restrictions,
  dictionary: Dictionary,
): { card: RecipeCard; conflicts: DietConflict[] }[] =>
  listSlotCards(slot)
    .map((card, index) => ({
      card,
      conflicts: findConflicts(
        card,
        index === 0 ? restrictions : toSideRestrictions(restrictions),
        dictionary,
      ),
    }))
    .filter(({ conflicts }) => conflicts.length > 0);

const listNewConflicts = (
  before: Slot[],
  after: Slot[],
  { restrictions, catalogue }: MenuContext,
): Notice[] => {
  const listConflicts = (slots: Slot[]): Notice[] =>
    slots
      .flatMap((slot) => findSlotConflicts(slot, restrictions, catalogue.dictionary))
      .map(({ card, conflicts }) => ({ kind: 'conflict', title: card.title, conflicts }));
  const getKey = (notice: Notice): string => JSON.stringify(notice);
  const notices = listConflicts(after);
  const counts = countBy(notices, getKey);
  const previousCounts = countBy(listConflicts(before), getKey);
  return uniqBy(notices, getKey).filter(
    (notice) => (counts[getKey(notice)] ?? 0) > (previousCounts[getKey(notice)] ?? 0),
  );
};

const listDuplicates = (slots: Slot[], command: WeekCommand): Slot[] => {
  if (command.type !== 'set_slot' || command.choice.kind !== 'dish') return [];
  const { position, choice } = command;
  return slots
    .filter((slot) => isInWeek(slot) && !isSamePosition(slot, position))
    .filter(({ content }) => content.kind === 'dish' && content.card.id === choice.recipe_id)
    .slice(0, 1);
};

/** A locked dish that is moved takes its lock along. */
const listReplacedLocks = (before: Slot[], after: Slot[], command: WeekCommand): Slot[] =>
  before.filter((slot) => {
    const plate = getPlate(slot);
    if (
      !slot.locked ||
      !plate ||
      (command.type === 'move_slot' && isSamePosition(slot, command.position))
    )
      return false;
    return getPlate(findSlot(after, slot) ?? slot)?.card.id !== plate.card.id;
  });

/** `orphans` are the leftovers that the change leaves without their pot. */
export const listNotices = (
  before: Slot[],
  after: Slot[],
  orphans: Slot[],
  command: WeekCommand,
  context: MenuContext,
): Notice[] => {
  if (command.type === 'generate') return [];
  const conflicts = listNewConflicts(before, after, context);
  if (command.type === 'restore') return conflicts;
  const toNotices = (kind: Exclude<Notice['kind'], 'conflict'>, slots: Slot[]): Notice[] =>
    slots.map((slot) => ({ kind, position: toPosition(slot) }));
  return [
    ...conflicts,
    ...toNotices('locked', listReplacedLocks(before, after, command)),
    ...toNotices('lost_leftovers', orphans),
    ...toNotices('duplicate', listDuplicates(before, command)),
  ];
};
