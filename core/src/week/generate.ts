import { pickDiscoveryPositions } from '../menu/home-rules';
import { isCardAllowed, type MenuContext } from '../menu/menu-context';
import { createMenuRules } from '../menu/menu-rules';
import { getPreferencesKey } from '../menu/preferences-key';
import { listPlannedDishes, selectMenu } from '../menu/select-menu';
import { repairBudget } from '../prices/repair-budget';
import type { Random } from '../random';
import { isSamePosition, type SlotPosition } from '../schemas/plan';
import type { SlotChoice } from '../schemas/slot';
import { resolveChoice, toChoice } from './choices';
import { isSlotSkipped, type PlannedPot, planPots } from './cooking-days';
import { createUsualDish, findHabit, listIftarCards, serveIftarTable } from './habits';
import { canKeepUntil, createLeftovers, linkPots, listLeftoversSlots } from './pots';
import {
  EMPTIED,
  findSlot,
  isInWeek,
  listSlotCards,
  type Slot,
  type SlotContent,
  updateSlot,
  type Week,
} from './slot';

/** Gives the household's size and appetite to the meals that were planned for its former size. */
export const rescaleWeek = (week: Week, fromDay: number, { preferences }: MenuContext): Week => {
  const { household_size, appetite } = preferences;
  return {
    ...week,
    settings: { ...week.settings, household_size, appetite },
    slots: week.slots.map((slot) =>
      slot.day >= fromDay && slot.servings === week.settings.household_size
        ? { ...slot, servings: household_size }
        : slot,
    ),
  };
};

/** The slots as they are being filled, and the positions that are still open. */
interface Draft {
  slots: Slot[];
  openPositions: SlotPosition[];
}

const isOpen = ({ openPositions }: Draft, position: SlotPosition): boolean =>
  openPositions.some((other) => isSamePosition(other, position));

const fillSlot = (draft: Draft, position: SlotPosition, content: SlotContent): void => {
  draft.slots = updateSlot(draft.slots, position, { content });
  draft.openPositions = draft.openPositions.filter((other) => !isSamePosition(other, position));
};

const isContentAllowed = (content: SlotContent, context: MenuContext): boolean =>
  listSlotCards({ content }).every((card, index) =>
    isCardAllowed(card, context, index === 0 ? 'dish' : 'side'),
  );

/** Locked meals, pots still needed, free text, leftovers that the cook planned and those of a kept pot stay. */
const createDraft = (
  slots: Slot[],
  { fromDay, today }: GenerationOptions,
  context: MenuContext,
): Draft => {
  const isNeeded = (pot: Slot): boolean => {
    const isCooked = pot.day < today && isContentAllowed(pot.content, context);
    return listLeftoversSlots(slots, pot).some(
      ({ locked, day }) => locked || (isCooked && day >= today),
    );
  };
  const canReplace = (slot: Slot | undefined): boolean => {
    if (!slot || !isInWeek(slot) || slot.day < fromDay || slot.locked) return false;
    const { content } = slot;
    return content.kind === 'leftovers'
      ? content.isAutomatic && canReplace(findSlot(slots, content.source))
      : content.kind !== 'text' && !isNeeded(slot);
  };
  return {
    slots: slots.map((slot) => (canReplace(slot) ? { ...slot, content: EMPTIED } : slot)),
    openPositions: slots.filter(canReplace),
  };
};

/** A choice that no longer fits the diet is passed over, and its slot is drawn like any other. */
const fillChoices = (
  draft: Draft,
  getChoice: (position: SlotPosition) => SlotChoice | undefined,
  context: MenuContext,
): void => {
  for (const position of draft.openPositions) {
    const choice = getChoice(position);
    const content = choice && resolveChoice(choice, draft.slots, context);
    if (!content) continue;
    if (content.kind === 'leftovers' && !canKeepUntil(content.card, content.source, position))
      continue;
    if (isContentAllowed(content, context)) fillSlot(draft, position, content);
  }
};

/** A slot's version once its week is first generated. Any later change raises it. */
const GENERATED_VERSION = 1;

/** A pot replaces a dish of next week only while that meal is as it was first generated. */
const listOpenPots = (
  draft: Draft,
  week: Week,
  fromDay: number,
  context: MenuContext,
): PlannedPot[] => {
  const canTake = (target: SlotPosition): boolean => {
    if (isInWeek(target)) return isOpen(draft, target);
    const slot = findSlot(draft.slots, target);
    if (!slot || slot.locked || findHabit(target, week.habits, context.preferences.ramadan))
      return false;
    return (
      slot.content.kind === 'empty' ||
      (slot.content.kind === 'dish' &&
        slot.content.laterMeals.length === 0 &&
        slot.version <= GENERATED_VERSION)
    );
  };
  return planPots(context.preferences)
    .filter(({ source }) => source.day >= fromDay)
    .map(({ source, targets }) => ({ source, targets: targets.filter(canTake) }));
};

const fillLeftovers = (draft: Draft, { source, targets }: PlannedPot): void => {
  const pot = findSlot(draft.slots, source)?.content;
  if (pot?.kind !== 'dish') return;
  for (const target of targets) {
    if (canKeepUntil(pot.card, source, target))
      fillSlot(draft, target, createLeftovers(pot, source, true));
  }
};

interface GenerationOptions {
  fromDay: number;
  today: number;
  /** An earlier week, whose meals are taken in place of the habits. */
  copiedSlots?: readonly Slot[];
}

/** Habits fill their slots first, then pots and the other dishes are drawn, then the budget is met. */
export const generateWeek = (
  previousWeek: Week,
  options: GenerationOptions,
  context: MenuContext,
  random: Random,
): Week => {
  const { fromDay, copiedSlots } = options;
  const { preferences } = context;
  const week = rescaleWeek(previousWeek, fromDay, context);
  const draft = createDraft(week.slots, options, context);
  const replacedPositions = draft.openPositions;
  const table = preferences.ramadan ? listIftarCards(week.habits, context) : [];

  const getCopiedChoice = (position: SlotPosition): SlotChoice | undefined => {
    const content = findSlot(copiedSlots ?? [], position)?.content;
    const isCopied =
      content && content.kind !== 'empty' && !(preferences.ramadan && position.meal === 'lunch');
    return isCopied && (content.kind !== 'leftovers' || content.source.day >= fromDay)
      ? toChoice(content)
      : undefined;
  };
  fillChoices(draft, getCopiedChoice, context);
  fillChoices(draft, (position) => findHabit(position, week.habits, preferences.ramadan), context);
  fillChoices(
    draft,
    (position) =>
      isSlotSkipped(position, preferences) ? { kind: 'empty', reason: 'skipped' } : undefined,
    context,
  );

  const pots = listOpenPots(draft, week, fromDay, context);
  const listTargets = (source: SlotPosition): SlotPosition[] => [
    ...listLeftoversSlots(draft.slots, source),
    ...(pots.find((pot) => isSamePosition(pot.source, source))?.targets ?? []),
  ];
  const isPotPosition = (position: SlotPosition): boolean =>
    pots.some(({ source, targets }) =>
      [source, ...targets].some((other) => isSamePosition(other, position)),
    );
  const rules = createMenuRules(context, {
    listTargets,
    table,
    discoveryPositions: pickDiscoveryPositions(
      draft.openPositions.filter((position) => !isPotPosition(position)),
      draft.slots,
      context,
      random,
    ),
  });

  const drawnPositions: SlotPosition[] = [];
  const drawDishes = (positions: SlotPosition[]): void => {
    for (const { card, empty_reason, ...position } of selectMenu({
      positions,
      kept: listPlannedDishes(draft.slots),
      rules,
      random,
    })) {
      fillSlot(
        draft,
        position,
        card
          ? createUsualDish(card, week.habits, context)
          : { kind: 'empty', reason: empty_reason },
      );
      drawnPositions.push(position);
    }
  };
  drawDishes(pots.map(({ source }) => source).filter((source) => isOpen(draft, source)));
  for (const pot of pots) fillLeftovers(draft, pot);
  drawDishes(draft.openPositions);

  const isReplaced = (slot: Slot): boolean =>
    replacedPositions.some((position) => isSamePosition(position, slot));
  const slots = draft.slots.map((slot) =>
    preferences.ramadan && isReplaced(slot) ? serveIftarTable(slot, table) : slot,
  );
  const settings = {
    ...week.settings,
    ramadan: preferences.ramadan,
    preferences_key: getPreferencesKey(preferences),
  };
  const drawnWeek = { ...week, settings, slots: linkPots(slots, week.slots) };
  return repairBudget(drawnWeek, { replacedPositions, drawnPositions, rules }, context, random);
};
