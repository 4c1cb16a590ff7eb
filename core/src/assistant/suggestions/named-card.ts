import orderBy from 'lodash/orderBy.js';
import type { RecipeCard } from '../../schemas/recipe';
import { hasNameWords, scoreName } from '../language/dish-index';
import type { Turn } from '../turn';

/** Returns the card that a dish name most likely means, whether or not the household may eat it. */
export const findNamedCard = (
  wordKeys: string[],
  { context, criteria, index, previous }: Turn,
): RecipeCard | undefined => {
  const cards = context.catalogue.cards.filter((card) =>
    hasNameWords(card, wordKeys, index.dishes),
  );
  const sortKeys: ((card: RecipeCard) => number | boolean)[] = [
    (card) => criteria.countries.includes(card.country),
    (card) => previous.listedIds.includes(card.id),
    (card) => scoreName(card, wordKeys, index.dishes),
    (card) => context.slots.some((slot) => slot.recipe_id === card.id),
    (card) => context.favouriteCountries.includes(card.country),
    (card) => -card.title.fr.length,
  ];
  return orderBy(
    cards,
    sortKeys,
    sortKeys.map(() => 'desc' as const),
  )[0];
};
