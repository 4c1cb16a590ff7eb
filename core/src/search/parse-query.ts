import type { Dictionary } from '../dictionary';
import { addCompoundKeys, findNamedFoods } from '../dislikes';
import { splitWords, stemWord } from '../text';
import { isTypoOf } from './edit-distance';
import type { Filter, FilterFinder } from './filters';
import { CONJUNCTIONS, FILLER_WORDS, NEGATION_WORDS, STOP_WORDS } from './vocabulary';

export type Clause =
  | { kind: 'keyword'; word: string }
  | { kind: 'filler'; word: string }
  | { kind: 'filter'; words: string[]; filter: Filter }
  | { kind: 'exclusion'; words: string[]; ingredientKeys: ReadonlySet<string> }
  /** Words that a dish's name must hold. Only a name can promise "sans cuisson". */
  | { kind: 'name'; words: string[] };

const MAX_PHRASE_LENGTH = 5;
const MAX_FRAGMENT_LENGTH = 3;
/** Without their accents, these are English filler words. */
const ACCENTED_DISH_PATTERN = /thé|tô/g;
/** "Gluten-free" and "non épicé" mean "sans gluten" and "sans épicé". */
const NEGATING_AFFIX_PATTERN =
  /([^\s,-]+)[- ](?:free|allergy)\b|\bnon[- ](?=[ée]pic|piment|piquant|alcool|spicy|alcohol)/g;

const findLongestPhrase = <Match>(
  words: string[],
  lookUp: (phrase: string[]) => Match | undefined,
): { words: string[]; match: Match } | undefined => {
  for (let length = Math.min(words.length, MAX_PHRASE_LENGTH); length > 0; length -= 1) {
    const phrase = words.slice(0, length);
    const match = STOP_WORDS.has(phrase.at(-1) ?? '') ? undefined : lookUp(phrase);
    if (match !== undefined) return { words: phrase, match };
  }
  return undefined;
};

/** Reads the food that `words` start with. Unfinished or mistyped, it is every food that it may be. */
const parseExclusion = (
  words: string[],
  dictionary: Dictionary,
): Extract<Clause, { kind: 'exclusion' }> | undefined => {
  const foodNames = [...dictionary.familiesByName.keys(), ...dictionary.ingredientsByName.keys()];
  const findNames = (
    isMatch: (typedKey: string, nameKey: string) => boolean,
  ): { words: string[]; match: string[] } | undefined =>
    findLongestPhrase(words, (phrase) => {
      const typedKey = phrase.map(stemWord).join(' ');
      const names = foodNames.filter((nameKey) => isMatch(typedKey, nameKey));
      return names.length > 0 ? names : undefined;
    });
  const phrase =
    findNames((typedKey, nameKey) => typedKey === nameKey) ??
    findNames((typedKey, nameKey) => nameKey.startsWith(typedKey) || isTypoOf(typedKey, nameKey));
  if (!phrase) return undefined;
  const ingredientKeys = phrase.match
    .flatMap((nameKey) => findNamedFoods(nameKey, dictionary))
    .flatMap(({ ingredients }) => ingredients.map(({ key }) => key));
  return {
    kind: 'exclusion',
    words: phrase.words,
    ingredientKeys: new Set(addCompoundKeys(ingredientKeys, dictionary)),
  };
};

export const parseQuery = (
  query: string,
  dictionary: Dictionary,
  findFilter: FilterFinder,
): Clause[] => {
  const text = query.toLowerCase().replace(NEGATING_AFFIX_PATTERN, 'sans $1');
  const words = splitWords(text.replace(/[,;/&+]/g, ' et '));
  // A few letters on their own start a name, even when they spell a common word: "la", "the".
  if (words.join(' ').length <= MAX_FRAGMENT_LENGTH && !findFilter(words))
    return words.map((word) => ({ kind: 'keyword', word }));
  const dishWords = splitWords(text.match(ACCENTED_DISH_PATTERN)?.join(' ') ?? '');
  const clauses: Clause[] = [];
  let negation: string | undefined;
  /** After a negation, or after a conjunction that follows an excluded food. */
  let isExcluding = false;

  const parseClause = (rest: string[]): Clause | undefined => {
    const [word = ''] = rest;
    const phrase = findLongestPhrase(rest, findFilter);
    if (phrase && !negation) return { kind: 'filter', words: phrase.words, filter: phrase.match };
    if (STOP_WORDS.has(word)) return undefined;
    const isFiller = FILLER_WORDS.has(word) && !dishWords.includes(word);
    if (isFiller && !negation) return { kind: 'filler', word };
    const exclusion = isExcluding ? parseExclusion(rest, dictionary) : undefined;
    return (
      exclusion ??
      (negation ? { kind: 'name', words: [negation, word] } : { kind: 'keyword', word })
    );
  };

  for (let index = 0; index < words.length; index += 1) {
    const word = words[index] ?? '';
    if (NEGATION_WORDS.has(word)) {
      negation = word;
      isExcluding = true;
      continue;
    }
    if (CONJUNCTIONS.has(word)) isExcluding ||= clauses.at(-1)?.kind === 'exclusion';
    if (word === 'avec' || word === 'with') isExcluding = negation !== undefined;
    const clause = parseClause(words.slice(index));
    if (!clause) continue;
    clauses.push(clause);
    if ('words' in clause && clause.kind !== 'name') index += clause.words.length - 1;
    negation = undefined;
    isExcluding = false;
  }
  return clauses;
};
