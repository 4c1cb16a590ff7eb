import { splitWords, stemWord } from '../text';
import type { RecipeDraft } from './draft';

const MAX_TERM_LENGTH = 10;
const MAX_QUERY_TERM_COUNT = 8;

const toTerm = (word: string): string => stemWord(word.slice(0, MAX_TERM_LENGTH));

/** Every prefix of every word of a recipe's names, so that a search matches while it is typed. */
export const listSearchTerms = ({ title, aliases }: RecipeDraft): string[] => {
  const prefixes = splitWords([title.fr, title.en, ...aliases].join(' ')).flatMap((word) =>
    Array.from(word, (_letter, index) => word.slice(0, index + 1)),
  );
  return [...new Set(prefixes.map(toTerm))];
};

/** A recipe matches `query` when `listSearchTerms` holds all of these. */
export const listQueryTerms = (query: string): string[] =>
  [...new Set(splitWords(query).map(toTerm))].slice(0, MAX_QUERY_TERM_COUNT);
