import difference from 'lodash/difference.js';
import type { Catalogue } from '../catalogue-cache';
import { COUNTRY_NAMES } from '../countries';
import { toPhoneticKey } from '../search/phonetic';
import { splitAsciiWords, stemWord } from '../text';
import { type Classifier, createClassifier } from './classifier';
import type { AssistantData, KnowledgeEntry, Vocabulary } from './data';
import { createKnowledgeSearch, type KnowledgeSearch } from './knowledge/knowledge-search';
import { createTermExtractor, type TermExtractor } from './knowledge/terms';
import { createDishIndex, type DishIndex } from './language/dish-index';
import { createFoodIndex, type FoodIndex } from './language/foods';
import {
  createPhraseMatcher,
  createTableMatcher,
  listTableEntries,
  type PhraseEntry,
  type PhraseMatcher,
} from './language/phrase-matcher';
import { createSpeller } from './language/speller';
import { createTokenizer, type Tokenizer } from './language/tokenizer';

interface TypedValue {
  type: string;
  value: string;
}

export interface AssistantIndex {
  vocabulary: Vocabulary;
  tokenizer: Tokenizer;
  entities: PhraseMatcher<TypedValue>;
  cues: Record<keyof Vocabulary['cues'], PhraseMatcher<string>>;
  foods: FoodIndex;
  dishes: DishIndex;
  terms: TermExtractor;
  entriesById: ReadonlyMap<string, KnowledgeEntry>;
  findKnowledge: KnowledgeSearch;
  classifyIntent: Classifier;
  classifyPolarity: Classifier<'wanted' | 'refused' | 'mentioned'>;
  classifyItemWord: Classifier<'first' | 'inner' | 'outer'>;
  wishStems: ReadonlySet<string>;
  isKnownWord: (word: string) => boolean;
  /** True for a word of a dish's name that everyday language does not use. */
  isDishWord: (word: string) => boolean;
  correctWord: (word: string) => string[];
}

const listEntityEntries = ({ entities }: Vocabulary): PhraseEntry<TypedValue>[] =>
  [
    ...Object.entries(entities).flatMap(([type, table]) =>
      listTableEntries(table, (value) => ({ type, value })),
    ),
    ...Object.entries(COUNTRY_NAMES).flatMap(([value, { fr, en }]) =>
      [fr, en].map((name) => [name, { type: 'country', value }] as const),
    ),
  ].flatMap(([phrase, value]) => {
    const isPlace = value.type === 'country' || value.type === 'region';
    const feminineForms = isPlace && /(ais|ois|in|an|en)$/.test(phrase) ? ['e', 'ne'] : [];
    return ['', ...feminineForms].map((ending) => [phrase + ending, value] as const);
  });

/** From this length, a word that sounds like a dish's name is one of its spellings. */
const MIN_SOUND_MATCH_LENGTH = 10;

/** Drops repeats before normalising, which is the costly step. */
const listDistinctWords = (texts: string[]): string[] =>
  splitAsciiWords([...new Set(texts.join(' ').split(' '))].join(' '));

const createAssistantIndex = (
  { cards, dictionary }: Catalogue,
  { knowledge, vocabulary, models }: AssistantData,
): AssistantIndex => {
  const tokenizer = createTokenizer(vocabulary);
  const foods = createFoodIndex(dictionary, vocabulary, tokenizer);
  const dishes = createDishIndex(cards, vocabulary, tokenizer);
  const terms = createTermExtractor(foods, vocabulary, tokenizer);
  const entities = createPhraseMatcher(listEntityEntries(vocabulary), tokenizer);
  const cues = {
    intent: createTableMatcher(vocabulary.cues.intent, tokenizer),
    polarity: createTableMatcher(vocabulary.cues.polarity, tokenizer),
    grammar: createTableMatcher(vocabulary.cues.grammar, tokenizer),
  };

  const languageMatchers = [...Object.values(cues), terms.matcher];
  const languageWords = languageMatchers.flatMap(({ words }) => [...words]);
  const ordinaryStems = new Set(
    difference(
      [...vocabulary.words.common, ...languageWords].map(stemWord),
      vocabulary.words.dishes.map(stemWord),
    ),
  );
  const dishStems = new Set([...dishes.properWords].map(stemWord));
  const dishSounds = new Set(
    [...dishes.properWords]
      .filter((word) => word.length >= MIN_SOUND_MATCH_LENGTH)
      .map(toPhoneticKey),
  );
  const targetWords = [
    ...foods.matcher.words,
    ...entities.words,
    ...languageWords,
    ...listDistinctWords(knowledge.flatMap(({ questions }) => questions)),
    ...dishes.words,
  ];
  const knownStems = new Set(
    [
      ...targetWords,
      ...vocabulary.words.common,
      ...models.words.split(' '),
      ...listDistinctWords(knowledge.flatMap(({ fr, en }) => [fr, en])),
    ].map(stemWord),
  );

  return {
    vocabulary,
    tokenizer,
    entities,
    cues,
    foods,
    dishes,
    terms,
    entriesById: new Map(knowledge.map((entry) => [entry.id, entry])),
    findKnowledge: createKnowledgeSearch(knowledge, (text) =>
      terms.listTerms(tokenizer.tokenize(text)),
    ),
    classifyIntent: createClassifier(models.intent),
    classifyPolarity: createClassifier(models.polarity),
    classifyItemWord: createClassifier(models.item),
    wishStems: new Set(models.wishStems.split(' ')),
    isKnownWord: (word) =>
      !tokenizer.isContentWord(word) ||
      knownStems.has(stemWord(word)) ||
      languageMatchers.some((matcher) => matcher.findAll([word]).length > 0),
    isDishWord: (word) =>
      (dishStems.has(stemWord(word)) || dishSounds.has(toPhoneticKey(word))) &&
      !ordinaryStems.has(stemWord(word)),
    correctWord: createSpeller(targetWords),
  };
};

const cache = new WeakMap<Catalogue, { data: AssistantData; index: AssistantIndex }>();

export const getAssistantIndex = (catalogue: Catalogue, data: AssistantData): AssistantIndex => {
  const cached = cache.get(catalogue);
  if (cached?.data === data) return cached.index;
  const index = createAssistantIndex(catalogue, data);
  cache.set(catalogue, { data, index });
  return index;
};
