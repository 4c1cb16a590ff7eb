import sortBy from 'lodash/sortBy.js';
import type { Dictionary } from '../../dictionary';
import type { Ingredient } from '../../schemas/dictionary';
import { findPhrases, toMatchKey } from '../../text';
import { cleanLine } from './clean-text';
import { parseAmount } from './parse-amount';
import { MAX_PARSED_LENGTH } from './parse-line';

const MAX_SUGGESTION_COUNT = 6;
const MIN_QUERY_LENGTH = 2;

/** The entries that complete a partly typed line, then the entries that are named inside it. */
export const suggestIngredients = (text: string, dictionary: Dictionary): Ingredient[] => {
  if (text.length > MAX_PARSED_LENGTH) return [];
  const description = parseAmount(cleanLine(text))?.description || text;
  const queryKey = toMatchKey(description);
  if (queryKey.length < MIN_QUERY_LENGTH) return [];

  const completions = sortBy(
    [...dictionary.ingredientsByName].filter(([nameKey]) => ` ${nameKey}`.includes(` ${queryKey}`)),
    ([nameKey]) => !nameKey.startsWith(queryKey),
    ([nameKey, { name }]) => !Object.values(name).some((text) => toMatchKey(text) === nameKey),
    ([nameKey]) => nameKey.length,
  ).map(([, ingredient]) => ingredient);
  const mentions = findPhrases(queryKey, (nameKey) => dictionary.ingredientsByName.get(nameKey));
  return [...new Set([...completions, ...mentions])].slice(0, MAX_SUGGESTION_COUNT);
};
