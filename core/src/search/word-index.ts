import { splitWords, stemWord } from '../text';
import { isTypoOf } from './edit-distance';
import { applySoundRules, toPhoneticKey } from './phonetic';
import { STOP_WORDS } from './vocabulary';

/** One name of an item. */
interface Posting<Item> {
  item: Item;
  weight: number;
  firstTerm: Term<Item> | undefined;
}

interface Term<Item> {
  word: string;
  stem: string;
  sound: string;
  postings: Posting<Item>[];
}

/** Each matching item, with the score of its best name. */
export type Scores<Item> = Map<Item, number>;

export interface WordIndex<Item> {
  addName: (item: Item, name: string, weight: number) => void;
  /** Lets the words added so far be found by sound as well as by spelling. */
  indexSounds: () => void;
  findExact: (word: string) => Scores<Item>;
  /** Matches the word or a longer one that starts with it, by spelling or by sound. */
  findSimilar: (word: string) => Scores<Item>;
  findMisspelled: (word: string) => Scores<Item>;
  /** Matches the words with other breaks between them: "cheb u jen", "ceebu jen", "ceebujen". */
  findCompound: (words: string[]) => Scores<Item>;
}

/** Spelling outranks sound, so "cous" is couscous before anything that sounds like "kus". */
const MATCH_WEIGHTS = {
  exact: 1,
  prefix: 0.8,
  sound: 0.45,
  soundPrefix: 0.3,
  typo: 0.4,
  soundTypo: 0.2,
};
const FIRST_WORD_BOOST = 1.25;
/** Divided by a name's word count, so that a name which holds little else comes first. */
const SHORT_NAME_BOOST = 0.5;
const MIN_SOUND_PREFIX_LENGTH = 4;
const MIN_COMPOUND_PART_LENGTH = 3;

/** An inverted index that normalises each distinct word once, and is therefore cheap to build. */
export const createWordIndex = <Item>(): WordIndex<Item> => {
  const terms: Term<Item>[] = [];
  const termsByWord = new Map<string, Term<Item>>();
  const termsByToken = new Map<string, Term<Item>[]>();
  const termsBySound = new Map<string, Term<Item>[]>();
  let soundCount = 0;

  const addTerm = (word: string): Term<Item> => {
    const term = { word, stem: stemWord(word), sound: '', postings: [] };
    termsByWord.set(word, term);
    terms.push(term);
    return term;
  };

  const addToken = (token: string): Term<Item>[] => {
    const tokenTerms = splitWords(token)
      .filter((word) => !STOP_WORDS.has(word))
      .map((word) => termsByWord.get(word) ?? addTerm(word));
    termsByToken.set(token, tokenTerms);
    return tokenTerms;
  };

  const scoreTerms = (getMatchWeight: (term: Term<Item>) => number): Scores<Item> => {
    const scores: Scores<Item> = new Map();
    for (const term of terms) {
      const matchWeight = getMatchWeight(term);
      if (matchWeight === 0) continue;
      for (const { item, weight, firstTerm } of term.postings) {
        const score = matchWeight * weight * (firstTerm === term ? FIRST_WORD_BOOST : 1);
        if (score > (scores.get(item) ?? 0)) scores.set(item, score);
      }
    }
    return scores;
  };

  const listSoundPostings = (word: string): Posting<Item>[] =>
    termsBySound.get(toPhoneticKey(word))?.flatMap(({ postings }) => postings) ?? [];

  return {
    addName: (item, name, weight) => {
      const tokens = name.toLowerCase().split(' ');
      const posting: Posting<Item> = {
        item,
        weight: weight * (1 + SHORT_NAME_BOOST / tokens.length),
        firstTerm: undefined,
      };
      // Counted loops, because without a JIT each `for…of` allocates an iterator.
      for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex += 1) {
        const token = tokens[tokenIndex] as string;
        const tokenTerms = termsByToken.get(token) ?? addToken(token);
        for (let termIndex = 0; termIndex < tokenTerms.length; termIndex += 1) {
          const term = tokenTerms[termIndex] as Term<Item>;
          posting.firstTerm ??= term;
          term.postings.push(posting);
        }
      }
    },
    indexSounds: () => {
      const newTerms = terms.slice(soundCount);
      const sounds = applySoundRules(newTerms.map(({ stem }) => stem).join('\n')).split('\n');
      newTerms.forEach((term, index) => {
        term.sound = sounds[index] ?? '';
        termsBySound.set(term.sound, termsBySound.get(term.sound)?.concat(term) ?? [term]);
      });
      soundCount = terms.length;
    },
    findExact: (word) => {
      const stem = stemWord(word);
      return scoreTerms((term) => (term.stem === stem ? MATCH_WEIGHTS.exact : 0));
    },
    findSimilar: (word) => {
      const stem = stemWord(word);
      const sound = toPhoneticKey(word) || word;
      // "Cous" is the start of a word rather than the plural of "cou".
      const isStemReliable = stem.length >= MIN_SOUND_PREFIX_LENGTH;
      const isSoundPrefix = sound.length >= MIN_SOUND_PREFIX_LENGTH;
      return scoreTerms((term) => {
        if (term.stem === stem && (isStemReliable || term.word === word))
          return MATCH_WEIGHTS.exact;
        if (term.word.startsWith(word) || term.stem.startsWith(word)) return MATCH_WEIGHTS.prefix;
        if (term.sound === sound || term.stem === stem) return MATCH_WEIGHTS.sound;
        return isSoundPrefix && term.sound.startsWith(sound) ? MATCH_WEIGHTS.soundPrefix : 0;
      });
    },
    findMisspelled: (word) => {
      const stem = stemWord(word);
      const sound = toPhoneticKey(word);
      const scores = scoreTerms((term) =>
        isTypoOf(word, term.word) || (term.stem !== term.word && isTypoOf(stem, term.stem))
          ? MATCH_WEIGHTS.typo
          : 0,
      );
      if (scores.size > 0) return scores;
      return scoreTerms((term) => (isTypoOf(sound, term.sound) ? MATCH_WEIGHTS.soundTypo : 0));
    },
    findCompound: (words) => {
      const compound = words.join('');
      const postings = words.length > 1 ? listSoundPostings(compound) : [];
      const lastBreak = compound.length - MIN_COMPOUND_PART_LENGTH;
      for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastBreak; index += 1) {
        const heads = new Set(listSoundPostings(compound.slice(0, index)));
        if (heads.size === 0) continue;
        postings.push(
          ...listSoundPostings(compound.slice(index)).filter((tail) => heads.has(tail)),
        );
      }
      // Ascending, so that the map keeps each item's best name.
      postings.sort((first, second) => first.weight - second.weight);
      return new Map(postings.map(({ item, weight }) => [item, weight]));
    },
  };
};
