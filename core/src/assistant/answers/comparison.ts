import minBy from 'lodash/minBy.js';
import type { RecipeCard } from '../../schemas/recipe';
import { listValues, omitEntities } from '../request/entities';
import { estimateCardNutrition } from '../suggestions/constraints';
import type { Handler, Turn } from '../turn';
import { createCostEstimator } from './cost';
import { listNamedCards } from './subjects';

const findBestCard = async (quality: string, turn: Turn): Promise<RecipeCard | undefined> => {
  const cards = listNamedCards(turn);
  if (cards.length < 2) return undefined;
  if (quality === 'quick')
    return minBy(cards, (card) => card.total_minutes + 60 * card.advance_hours);
  if (quality === 'easy')
    return minBy(cards, (card) => card.total_minutes * card.ingredient_keys.length);
  if (quality === 'light') return minBy(cards, (card) => estimateCardNutrition(card, turn)?.kcal);
  const prices = quality === 'cheap' ? await turn.context.loadPrices() : undefined;
  return prices && minBy(cards, createCostEstimator(prices, turn));
};

/** Opens the answer to "which is quickest?" with the winner, which "it" then refers to. */
export const addComparison =
  (quality: string, answerFacts: Handler): Handler =>
  async (turn) => {
    const reply = await answerFacts(turn);
    const best =
      listValues(turn.request, 'quality').includes(quality) && (await findBestCard(quality, turn));
    if (!reply || !best) return reply;
    const verdict = turn.format('namedList', {
      name: turn.formatLabel('best', quality),
      items: best.title,
    });
    return { ...reply, text: `${verdict}\n${reply.text}`, focus: best };
  };

/** An action on one of several dishes takes the one that the request singles out, or else asks. */
export const requireOneDish =
  (proposeAction: Handler): Handler =>
  async (turn) => {
    const { request } = turn;
    if (listValues(request, 'recipe').length < 2) return proposeAction(turn);
    const selectCard = ({ id }: RecipeCard): Turn['request'] => ({
      ...request,
      entities: [{ type: 'recipe', value: id }, ...omitEntities(request.entities, 'recipe')],
    });
    const best = await findBestCard(listValues(request, 'quality')[0] ?? '', turn);
    if (best) return proposeAction({ ...turn, request: selectCard(best) });
    const choices = listNamedCards(turn).map((card) => ({
      label: turn.localize(card.title),
      request: selectCard(card),
    }));
    return { kind: 'question', text: turn.format('askWhichDish'), choices };
  };
