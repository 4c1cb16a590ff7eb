import { normalizeTexts, stemWord } from '../text';
import { isTypoOf } from './edit-distance';
import { applySoundRules, toPhoneticKey } from './phonetic';
import { STOP_WORDS } from './vocabulary';

export interface Name<Item> {
  item: Item;
  text: string;
  weight: number;
}

interface Posting<Item> {
  name: Name<Item>;
  weight: number;
  isFirstWord: boolean;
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
  addNames: (names: Name<Item>[]) => void;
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
const POSTING_PREFIX_LENGTH = 2;

/** An inverted index whose postings are built on demand, a prefix at a time, so that it opens quickly. */
export const createWordIndex = <Item>(): WordIndex<Item> => {
  const names: Name<Item>[] = [];
  const nameTexts: string[] = [];
  const terms: Term<Item>[] = [];
  const termsByWord = new Map<string, Term<Item>>();
  const termsBySound = new Map<string, Term<Item>[]>();
  const termsByInitials = new Map<string, Term<Item>[]>();
  const postedCountsByPrefix = new Map<string, number>();
  let soundCount = 0;

  const addTerm = (word: string): void => {
    const term = { word, stem: stemWord(word), sound: '', postings: [] };
    termsByWord.set(word, term);
    terms.push(term);
  };

  const postName = (name: Name<Item>, text: string, prefix: string): void => {
    const words = text.split(' ').filter((word) => termsByWord.has(word));
    const weight = name.weight * (1 + SHORT_NAME_BOOST / name.text.split(' ').length);
    for (const word of words) {
      if (word.slice(0, POSTING_PREFIX_LENGTH) === prefix)
        termsByWord.get(word)?.postings.push({ name, weight, isFirstWord: word === words[0] });
    }
  };

  const listPostings = ({ word, postings }: Term<Item>): Posting<Item>[] => {
    const prefix = word.slice(0, POSTING_PREFIX_LENGTH);
    const wordStart = ` ${prefix}`;
    for (let index = postedCountsByPrefix.get(prefix) ?? 0; index < names.length; index += 1) {
      const text = nameTexts[index] as string;
      if (text.includes(wordStart)) postName(names[index] as Name<Item>, text, prefix);
    }
    postedCountsByPrefix.set(prefix, names.length);
    return postings;
  };

  /** The terms that start as `typedWord` does, by spelling or by sound. */
  const listCandidates = (typedWord: string): Term<Item>[] => {
    const initials = typedWord.charAt(0) + toPhoneticKey(typedWord).charAt(0);
    const matches =
      termsByInitials.get(initials) ??
      terms.filter(
        ({ word, sound }) =>
          initials.includes(word.charAt(0)) || initials.includes(sound.charAt(0)),
      );
    termsByInitials.set(initials, matches);
    return matches;
  };

  const scoreTerms = (
    getMatchWeight: (term: Term<Item>) => number,
    candidates: Term<Item>[] = terms,
  ): Scores<Item> => {
    const scores: Scores<Item> = new Map();
    for (const term of candidates) {
      const matchWeight = getMatchWeight(term);
      if (matchWeight === 0) continue;
      for (const { name, weight, isFirstWord } of listPostings(term)) {
        const score = matchWeight * weight * (isFirstWord ? FIRST_WORD_BOOST : 1);
        if (score > (scores.get(name.item) ?? 0)) scores.set(name.item, score);
      }
    }
    return scores;
  };

  const listSoundPostings = (word: string): Posting<Item>[] =>
    termsBySound.get(toPhoneticKey(word))?.flatMap(listPostings) ?? [];

  return {
    addNames: (newNames) => {
      const texts = normalizeTexts(newNames.map(({ text }) => ` ${text}`));
      names.push(...newNames);
      nameTexts.push(...texts);
      for (const word of new Set(texts.join('').split(' '))) {
        if (word && !termsByWord.has(word) && !STOP_WORDS.has(word)) addTerm(word);
      }
      termsByInitials.clear();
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
      return scoreTerms(
        (term) => (term.stem === stem ? MATCH_WEIGHTS.exact : 0),
        listCandidates(word),
      );
    },
    findSimilar: (word) => {
      const stem = stemWord(word);
      const sound = toPhoneticKey(word) || word;
      // "Cous" is the start of a word rather than the plural of "cou".
      const isStemReliable = stem.length >= MIN_SOUND_PREFIX_LENGTH;
      const isSoundPrefix = sound.length >= MIN_SOUND_PREFIX_LENGTH;
      const getMatchWeight = (term: Term<Item>): number => {
        if (term.stem === stem && (isStemReliable || term.word === word))
          return MATCH_WEIGHTS.exact;
        if (term.word.startsWith(word) || term.stem.startsWith(word)) return MATCH_WEIGHTS.prefix;
        if (term.sound === sound || term.stem === stem) return MATCH_WEIGHTS.sound;
        return isSoundPrefix && term.sound.startsWith(sound) ? MATCH_WEIGHTS.soundPrefix : 0;
      };
      return scoreTerms(getMatchWeight, listCandidates(word));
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
        const heads = new Set(listSoundPostings(compound.slice(0, index)).map(({ name }) => name));
        if (heads.size === 0) continue;
        postings.push(
          ...listSoundPostings(compound.slice(index)).filter(({ name }) => heads.has(name)),
        );
      }
      // Ascending, so that the map keeps each item's best name.
      postings.sort((first, second) => first.weight - second.weight);
      return new Map(postings.map(({ name, weight }) => [name.item, weight]));
    },
  };
};
