import orderBy from 'lodash/orderBy.js';
import { isMainMeal } from '../../catalogue/derive';
import type { RecipeCard } from '../../schemas/recipe';
import { toPhoneticKey } from '../../search/phonetic';
import { SIGNATURE_DISH_IDS } from '../../signature-dishes';
import { containsPhrase, toMatchKey } from '../../text';
import type { NameMatch } from '../language/dish-index';
import type { Dialogue } from '../turn';

const MATCH_POINTS: Record<NameMatch, number> = {
  title: 11,
  alias: 8,
  title_part: 5,
  alias_part: 0,
};
const POINTS = {
  inConversation: 8,
  familyRecipe: 12,
  homeCountry: 4,
  signature: 3.5,
  mainMeal: 2,
  wordOrder: 2,
  spelling: 2.5,
  everyday: 0.5,
  alias: 0.1,
};

export interface Version {
  card: RecipeCard;
  score: number;
  /** False when the title only has the name's words, apart or in another order. */
  isExact: boolean;
}

export const isFromHome = ({ country }: RecipeCard, { context }: Dialogue): boolean =>
  context.preferences.favourite_countries.includes(country);

/** The dishes of that name, whether or not they fit the diet: the household's own first, then the best known. */
export const listVersions = (name: string, dialogue: Dialogue): Version[] => {
  const { index, state, context } = dialogue;
  const tokens = name.split(' ');
  const toSounds = (words: string[]): string =>
    words.filter(index.tokenizer.isContentWord).map(toPhoneticKey).join(' ');
  const toFirstStem = ([word = '']: string[]): string => index.tokenizer.toStem(word);
  const keepsWordOrder = (card: RecipeCard): boolean =>
    containsPhrase(toSounds(index.dishes.getTitleTokens(card)), toSounds(tokens));
  const catalogueVersions = [...index.dishes.findCards(tokens)].map(([card, match]) => ({
    card,
    isExact: tokens.length === 1 || !match.endsWith('_part') || keepsWordOrder(card),
    score:
      MATCH_POINTS[match] +
      POINTS.inConversation *
        Number(card.id === state.focusId || (!state.focusId && state.listedIds.includes(card.id))) +
      POINTS.homeCountry * Number(isFromHome(card, dialogue)) +
      POINTS.signature * Number(SIGNATURE_DISH_IDS.has(card.id)) +
      POINTS.mainMeal * Number(isMainMeal(card)) +
      // Chakchouka and chakhchoukha sound alike and are two dishes.
      POINTS.spelling *
        Number(toFirstStem(index.dishes.getTitleTokens(card)) === toFirstStem(tokens)) +
      POINTS.wordOrder * Number(tokens.length > 1 && keepsWordOrder(card)) +
      POINTS.everyday * Number(card.frequency === 'everyday') +
      POINTS.alias * card.aliases.length,
  }));
  const nameKey = toMatchKey(name);
  const familyVersions = context.familyCards
    .filter(({ title }) => containsPhrase(toMatchKey(`${title.fr} ${title.en}`), nameKey))
    .map((card) => ({ card, isExact: true, score: MATCH_POINTS.title + POINTS.familyRecipe }));
  return orderBy([...familyVersions, ...catalogueVersions], 'score', 'desc');
};
