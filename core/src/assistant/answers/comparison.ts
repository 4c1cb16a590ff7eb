import uniq from 'lodash/uniq.js';
import { listWordKeys, toNameKey } from '../language/dish-index';
import { findNamedCard } from '../suggestions/named-card';
import { canShowCard, type Reply, type Turn } from '../turn';
import { FACT_WRITERS } from './recipe-facts';

/** Answers "what's the difference between A and B?" with the summaries of the two recipes. */
export const answerComparison = async (turn: Turn): Promise<Reply | undefined> => {
  const { message, index, context } = turn;
  if (!index.listTerms(message.tokens).some(({ key }) => key === 'difference')) return undefined;
  const cards = uniq(
    message.segments
      .filter(({ kind }) => kind === 'dish' || kind === 'food')
      .map(({ kind, start, end }) => ({
        kind,
        wordKeys: listWordKeys(message.tokens.slice(start, end)),
      }))
      .filter(
        ({ kind, wordKeys }) =>
          kind === 'dish' || index.dishes.cardsByName.has(toNameKey(wordKeys)),
      )
      .flatMap(({ wordKeys }) => findNamedCard(wordKeys, turn) ?? []),
  );
  if (cards.length !== 2) return undefined;
  const recipes = await Promise.all(cards.map(({ id }) => context.loadRecipe(id)));
  const summaries = recipes.flatMap(
    (recipe) => (recipe && FACT_WRITERS.summary(recipe, turn)) ?? [],
  );
  if (summaries.length < cards.length) return undefined;
  return {
    kind: 'recipe_fact',
    text: summaries.join('\n'),
    cards: cards.filter((card) => canShowCard(card, turn, turn.criteria)),
  };
};
