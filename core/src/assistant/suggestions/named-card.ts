import orderBy from 'lodash/orderBy.js';
import type { RecipeCard } from '../../schemas/recipe';
import { toPhoneticKey } from '../../search/phonetic';
import { SIGNATURE_DISH_IDS } from '../../signature-dishes';
import { splitWords } from '../../text';
import { hasNameWords, hasTitleWords, scoreName } from '../language/dish-index';
import type { Turn } from '../turn';

const TITLE_POINTS = 160;
/** Indexed by `scoreName`. A dish of that very name outranks one that merely uses the food. */
const NAME_POINTS = [0, 35, 130, TITLE_POINTS];
const PARTIAL_TITLE_POINTS = 50;
const EXACTNESS_POINTS = 13;
const MAX_ALIAS_POINTS = 4;
const SPELLING_POINTS = 5;
const HOME_COUNTRY_POINTS = 20;
const SIGNATURE_POINTS = 15;

/** Scores `card` as the dish meant by a name: the household's version, then the best-known one. */
export const scoreVersion = (
  card: RecipeCard,
  wordKeys: string[],
  { context, index, message }: Turn,
): number => {
  const nameScore = scoreName(card, wordKeys, index.dishes);
  const namePoints = NAME_POINTS[nameScore] ?? 0;
  if (!hasTitleWords(card, wordKeys, index.dishes)) return namePoints;
  const isSignature = SIGNATURE_DISH_IDS.has(card.id);
  const isFromHome = context.favouriteCountries.includes(card.country);
  // Chakchouka and chakhchoukha sound alike and are two dishes.
  const isSpeltAlike = splitWords(`${card.title.fr} ${card.title.en}`).some(
    (word) => message.tokens.includes(word) && wordKeys.includes(toPhoneticKey(word)),
  );
  // "Tajine" alone means the signature tajine, however long its title.
  const ownsName = isSignature || nameScore > 1;
  return (
    (ownsName ? TITLE_POINTS + EXACTNESS_POINTS * nameScore : PARTIAL_TITLE_POINTS) +
    HOME_COUNTRY_POINTS * Number(isFromHome) +
    SIGNATURE_POINTS * Number(isSignature) +
    SPELLING_POINTS * Number(isSpeltAlike) +
    // Between equal versions, the better-known one goes by more names.
    Math.min(card.aliases.length, MAX_ALIAS_POINTS)
  );
};

/** Returns the card that a dish name most likely means, whether or not the household may eat it. */
export const findNamedCard = (wordKeys: string[], turn: Turn): RecipeCard | undefined => {
  const { context, criteria, index, previous } = turn;
  const cards = context.catalogue.cards.filter((card) =>
    hasNameWords(card, wordKeys, index.dishes),
  );
  const sortKeys: ((card: RecipeCard) => number | boolean)[] = [
    (card) => criteria.countries.includes(card.country),
    (card) => previous.listedIds.includes(card.id),
    (card) => scoreVersion(card, wordKeys, turn),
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
