import uniqBy from 'lodash/uniqBy.js';
import { findCard } from '../../menu/menu-context';
import type { Entity } from '../../schemas/assistant-request';
import { MAX_DISLIKE_LENGTH } from '../../schemas/profile';
import { listSlotCards } from '../../week/slot';
import { joinSentences } from '../formatter';
import { resolveFood } from '../language/foods';
import { hasEntity, listValues, pickEntities } from '../request/entities';
import { canShowCard, type Handler, type Turn } from '../turn';
import { suggestDishes } from './dishes';
import { listIngredientLines } from './recipe';
import { describeConflict, loadNamedSlots, loadSubjectCards } from './subjects';

const toDislikes = (entities: Entity[], { context, localize }: Turn): string[] => [
  ...new Set(
    entities.map(({ type, value }) =>
      localize(
        type === 'dish' ? value : resolveFood(String(value), context.catalogue.dictionary).label,
      ).slice(0, MAX_DISLIKE_LENGTH),
    ),
  ),
];

export const proposeItems: Handler = async (turn) => {
  const { request, context, format, formatList } = turn;
  const [card] = await loadSubjectCards(turn);
  const items = card
    ? listIngredientLines(
        card,
        turn,
        ({ key }) => context.catalogue.dictionary.ingredientsByKey.get(key)?.shopped !== false,
      )
    : listValues(request, 'item');
  return items.length > 0
    ? {
        kind: 'action',
        text: format('proposeItems', { items: formatList(items) }),
        action: { type: 'add_items', items },
      }
    : { kind: 'question', text: format('askItems') };
};

export const proposeFavourite: Handler = async (turn) => {
  const [card] = await loadSubjectCards(turn);
  return (
    card && {
      kind: 'action',
      text: turn.format('proposeFavourite', { title: card.title }),
      focus: card,
      action: { type: 'add_favourite', recipe_id: card.id },
    }
  );
};

export const proposeDislike: Handler = (turn) => {
  const { entities } = turn.request;
  const foods = [
    pickEntities(entities, 'food').filter(({ is_negated }) => is_negated),
    pickEntities(entities, 'dish'),
    pickEntities(entities, 'unknown'),
    pickEntities(entities, 'guest_food'),
  ]
    .map((candidates) => toDislikes(candidates, turn))
    .find((names) => names.length > 0);
  return foods
    ? {
        kind: 'action',
        text: turn.format('proposeDislike', { foods: turn.formatList(foods) }),
        action: { type: 'add_dislike', foods },
      }
    : { kind: 'question', text: turn.format('askFood') };
};

/** Applies what a guest cannot eat to the dish in focus, or else to new ideas, and offers to save it. */
export const answerGuestNote: Handler = async (turn) => {
  const { request, state, context, format, formatList } = turn;
  const foods = toDislikes(pickEntities(request.entities, 'guest_food'), turn);
  if (foods.length === 0) return suggestDishes(turn);
  const plannedSlots = hasEntity(request.entities, 'day') ? await loadNamedSlots(turn) : [];
  const focus = findCard(state.focusId ?? '', context);
  const cards = uniqBy([...plannedSlots.flatMap(listSlotCards), ...(focus ? [focus] : [])], 'id');
  const conflicts = cards
    .filter((card) => !canShowCard(card, turn))
    .map((card) => describeConflict(card, turn));
  const verdict =
    conflicts.join('\n') ||
    (focus && format('lacks', { title: focus.title, foods: formatList(foods, 'or') }));
  const reply = verdict
    ? { kind: 'recipe_fact' as const, focus, text: verdict }
    : await suggestDishes(turn);
  return {
    ...reply,
    text: joinSentences(format('guestNoted', { foods: formatList(foods) }), reply.text),
    action: { type: 'add_dislike', foods },
  };
};
