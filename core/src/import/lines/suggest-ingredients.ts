import sortBy from 'lodash/sortBy.js';
import type { Dictionary } from '../../dictionary';
import type { DraftLine } from '../../editor/draft';
import type { Ingredient } from '../../schemas/dictionary';
import { findPhrases, toMatchKey } from '../../text';
import { parseAmount } from './parse-amount';

const MAX_SUGGESTION_COUNT = 6;
const MIN_QUERY_LENGTH = 2;

/** The entries that complete a partly typed line, then the entries that are named inside it. */
export const suggestIngredients = (text: string, dictionary: Dictionary): Ingredient[] => {
  const description = parseAmount(text)?.description ?? text;
  const queryKey = toMatchKey(description).replace(/^(?:de|d|du|des|of) /, '');
  if (queryKey.length < MIN_QUERY_LENGTH) return [];

  const completions = sortBy(
    [...dictionary.ingredientsByName].filter(([nameKey]) => ` ${nameKey}`.includes(` ${queryKey}`)),
    ([nameKey]) => !nameKey.startsWith(queryKey),
    ([nameKey]) => nameKey.length,
  ).map(([, ingredient]) => ingredient);
  const mentions = findPhrases(queryKey, (nameKey) => dictionary.ingredientsByName.get(nameKey));
  return [...new Set([...completions, ...mentions])].slice(0, MAX_SUGGESTION_COUNT);
};

/** Gives a line the entry that the user chose, and the amount that its text held, if any. */
export const assignIngredient = ({ text = '', ...line }: DraftLine, key: string): DraftLine => {
  const amount = parseAmount(text);
  return amount?.quantity
    ? { ...line, key, quantity: amount.quantity, unit: amount.unit }
    : { ...line, key };
};
