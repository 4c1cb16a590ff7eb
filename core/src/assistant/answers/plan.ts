import upperFirst from 'lodash/upperFirst.js';
import { DAYS } from '../../calendar';
import { formatMinutes } from '../../durations';
import { isSamePosition, SLOT_POSITIONS } from '../../schemas/plan';
import type { StoredSlot as Slot } from '../../schemas/slot';
import { hasNameWords } from '../language/dish-index';
import { hasIntent } from '../language/parse-message';
import { hasConstraint, hasMealTime, readCriteria } from '../suggestions/criteria';
import { explainConflict } from '../suggestions/explain';
import { listRequestedFoods, usesFood } from '../suggestions/find-matches';
import { MAX_CARD_COUNT, suggestDishes } from '../suggestions/suggest-dishes';
import { formatName } from '../texts/format';
import { canShowCard, type Reply, type Turn } from '../turn';

/** Returns what a slot holds, or `null` when it is empty. Nothing else reads a slot's content. */
const describeSlotContent = (slot: Slot, turn: Turn): string | null => {
  const leftovers = slot.leftovers_of && slot.card;
  if (leftovers) return `${formatName(leftovers.title, turn)} (${turn.texts.leftovers})`;
  const { card, text } = slot;
  return card ? `${formatName(card.title, turn)} (${formatMinutes(card.total_minutes)})` : text;
};

const describeSlot = (slot: Slot, turn: Turn): string => {
  const { days, meals, colon, emptySlot } = turn.texts;
  return `${upperFirst(days[slot.day])}, ${meals[slot.meal]}${colon}${describeSlotContent(slot, turn) ?? emptySlot}.`;
};

const reportSlots = (slots: Slot[], turn: Turn): Reply => {
  // A slot keeps a copy of its card, which may since have been edited or retired.
  const planned = (slots.length > MAX_CARD_COUNT ? [] : slots).flatMap((slot) => {
    const card = turn.context.catalogue.cardsById.get(slot.recipe_id ?? '');
    return card ? { card, isShown: canShowCard(card, turn, slot) } : [];
  });
  const cards = [...new Set(planned.filter(({ isShown }) => isShown).map(({ card }) => card))];
  const conflicts = planned
    .filter(({ isShown }) => !isShown)
    .map(({ card }) => explainConflict(card, turn));
  const [onlySlot] = slots.length === 1 ? slots : [];
  return {
    kind: 'plan',
    text: [...slots.map((slot) => describeSlot(slot, turn)), ...conflicts].join('\n'),
    cards,
    position: onlySlot ? { day: onlySlot.day, meal: onlySlot.meal } : null,
    state: {
      listedIds: cards.map(({ id }) => id),
      focusId: cards[0]?.id ?? null,
      seenIds: cards.map(({ id }) => id),
    },
  };
};

const listSlots = ({ context }: Turn): Slot[] =>
  SLOT_POSITIONS.flatMap(
    (position) => context.slots.find((slot) => isSamePosition(slot, position)) ?? [],
  );

/** "When are we having mafé?" */
const findPlannedDish = (turn: Turn): Reply => {
  const { message, index } = turn;
  const foods = listRequestedFoods(readCriteria(message, turn.context.today), turn);
  const slots = listSlots(turn).filter(({ card }) => {
    if (!card) return false;
    return message.dish
      ? hasNameWords(card, message.dish.wordKeys, index.dishes)
      : foods.some((food) => usesFood(card, food));
  });
  return slots.length > 0
    ? reportSlots(slots, turn)
    : { kind: 'plan', text: turn.texts.notPlanned };
};

const isPlanQuestion = ({ message, previous, isFollowUp }: Turn): boolean => {
  if (hasConstraint(message) || hasIntent(message, 'another', 'substitute', 'proposal'))
    return false;
  if (hasIntent(message, 'explicit_plan')) return message.unknownWords.length <= 1;
  const continuesPlan = previous.isAboutPlan && isFollowUp;
  return (
    (hasIntent(message, 'plan') || continuesPlan) &&
    (hasMealTime(message) || hasIntent(message, 'week'))
  );
};

export const answerPlanQuestion = (turn: Turn): Reply | undefined => {
  const { message, context, criteria, texts } = turn;
  const namesFood = message.dish !== null || message.foods.length > 0;
  if (namesFood && hasIntent(message, 'plan_lookup')) return findPlannedDish(turn);
  if (!isPlanQuestion(turn)) return undefined;

  const isWholeWeek = criteria.day === null && hasIntent(message, 'week');
  const day = criteria.day ?? context.today;
  const slots = listSlots(turn).filter(
    (slot) =>
      (isWholeWeek || slot.day === day) && (criteria.meal === null || slot.meal === criteria.meal),
  );
  const datedCriteria = { ...criteria, day: isWholeWeek ? null : day };
  if (slots.some((slot) => describeSlotContent(slot, turn) !== null)) {
    const reply = reportSlots(slots, turn);
    return { ...reply, state: { ...reply.state, criteria: datedCriteria, isAboutPlan: true } };
  }
  if (context.slots.length === 0 && !hasMealTime(message))
    return { kind: 'plan', text: texts.noPlan };
  const preamble = day < DAYS.length ? texts.nothingPlanned : texts.nextWeek;
  return suggestDishes({ ...turn, criteria: datedCriteria }, preamble);
};
