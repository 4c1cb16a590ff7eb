import minBy from 'lodash/minBy.js';
import type { RecipeCard } from '../../schemas/recipe';
import { listSlotCards } from '../../week/slot';
import { listValues, omitEntities } from '../request/entities';
import { estimateCardNutrition } from '../suggestions/constraints';
import type { Handler, Turn } from '../turn';
import { createCostEstimator } from './cost';
import { listNamedCards, loadNamedSlots, loadSubjectCards } from './subjects';

const findBestCard = async (quality: string, turn: Turn): Promise<RecipeCard | undefined> => {
  const cards = await loadSubjectCards(turn);
  if (cards.length < 2) return undefined;
  if (quality === 'quick')
    return minBy(cards, (card) => card.total_minutes + 60 * card.advance_hours);
  if (quality === 'easy')
    return minBy(cards, (card) => card.total_minutes * card.ingredient_keys.length);
  if (quality === 'light') return minBy(cards, (card) => estimateCardNutrition(card, turn)?.kcal);
  const prices = quality === 'cheap' ? await turn.context.loadPrices() : undefined;
  return prices && minBy(cards, createCostEstimator(prices, turn));
};

const selectCard = ({ id }: RecipeCard, { request }: Turn): Turn['request'] => ({
  ...request,
  entities: [{ type: 'recipe', value: id }, ...omitEntities(request.entities, 'recipe')],
});

/** Opens the answer to "which is quickest?" with the winner, which "it" then refers to. */
export const addComparison =
  (quality: string, answerFacts: Handler): Handler =>
  async (turn) => {
    const isPlanned = listNamedCards(turn).length === 0;
    const best =
      listValues(turn.request, 'quality').includes(quality) &&
      !(isPlanned && quality === 'cheap') &&
      (await findBestCard(quality, turn));
    if (!best) return answerFacts(turn);
    const slots = isPlanned ? await loadNamedSlots(turn) : [];
    const position = slots.find((slot) => listSlotCards(slot).includes(best));
    const reply = await answerFacts(position ? { ...turn, request: selectCard(best, turn) } : turn);
    const verdict = turn.format('namedList', {
      name: turn.formatLabel('best', quality),
      items: position ? turn.formatSlot(position) : best.title,
    });
    return reply && { ...reply, text: `${verdict}\n${reply.text}`, focus: best, position };
  };

/** An action on one of several dishes takes the one that the request singles out, or else asks. */
export const requireOneDish =
  (proposeAction: Handler): Handler =>
  async (turn) => {
    const { request } = turn;
    if (listValues(request, 'recipe').length < 2) return proposeAction(turn);
    const best = await findBestCard(listValues(request, 'quality')[0] ?? '', turn);
    if (best) return proposeAction({ ...turn, request: selectCard(best, turn) });
    const choices = listNamedCards(turn).map((card) => ({
      label: turn.localize(card.title),
      request: selectCard(card, turn),
    }));
    return { kind: 'question', text: turn.format('askWhichDish'), choices };
  };
