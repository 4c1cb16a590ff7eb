import type { Catalogue } from '../catalogue-cache';
import type { Dictionary } from '../dictionary';
import { splitAsciiWords, stemWord } from '../text';
import { type AnswerSearch, createAnswerSearch } from './knowledge/answer-search';
import type { KnowledgeBase } from './knowledge/knowledge-base';
import {
  createKnowledgeSearch,
  indexEntries,
  type KnowledgeSearch,
} from './knowledge/knowledge-search';
import { createTermExtractor, type TermExtractor } from './knowledge/terms';
import { createDishIndex, type DishIndex } from './language/dish-index';
import { type Food, listFoodEntries } from './language/foods';
import {
  createPhraseMatcher,
  listVocabularyEntries,
  type PhraseMatcher,
} from './language/phrase-matcher';
import { createSpeller, type Speller } from './language/speller';
import { createTagMatcher, type Tag } from './language/tags';
import { COMMON_WORDS } from './vocabulary/common-words';
import { CONCEPT_PHRASES } from './vocabulary/concepts';
import { CONTEXT_WORDS } from './vocabulary/context-words';
import { INTENT_PHRASES, type Intent } from './vocabulary/intents';
import { STOP_WORDS } from './vocabulary/stop-words';

export interface AssistantIndex {
  dictionary: Dictionary;
  foods: PhraseMatcher<Food>;
  tags: PhraseMatcher<Tag>;
  intents: PhraseMatcher<Intent>;
  dishes: DishIndex;
  listTerms: TermExtractor['listTerms'];
  findKnowledge: KnowledgeSearch;
  findEntryByAnswer: AnswerSearch;
  correctSpelling: Speller;
  /** True for a word of everyday language, even if some dish has it in its name. */
  isOrdinaryWord: (word: string) => boolean;
}

/** Drops repeats before normalising, which is the costly step. */
const listDistinctWords = (texts: string[]): string[] =>
  splitAsciiWords([...new Set(texts.join(' ').split(' '))].join(' '));

const createAssistantIndex = (
  { cards, dictionary }: Catalogue,
  { entries }: KnowledgeBase,
): AssistantIndex => {
  const foodEntries = listFoodEntries(dictionary);
  const tags = createTagMatcher(foodEntries);
  const intents = createPhraseMatcher(listVocabularyEntries(INTENT_PHRASES, (intent) => intent));
  const terms = createTermExtractor(foodEntries);
  const indexedEntries = indexEntries(entries, terms);
  const dishes = createDishIndex(cards);
  const matchers = [tags, intents, terms.matcher];
  const hasPrefixMatch = (word: string): boolean =>
    matchers.some((matcher) => matcher.hasPrefixMatch(word));
  const ordinaryStems = new Set(
    [
      ...COMMON_WORDS,
      ...CONTEXT_WORDS,
      ...intents.words,
      ...Object.values(CONCEPT_PHRASES).flatMap(splitAsciiWords),
    ].map(stemWord),
  );
  return {
    dictionary,
    foods: createPhraseMatcher(foodEntries),
    tags,
    intents,
    dishes,
    listTerms: terms.listTerms,
    findKnowledge: createKnowledgeSearch(indexedEntries, terms),
    findEntryByAnswer: createAnswerSearch(indexedEntries, terms),
    correctSpelling: createSpeller({
      targetWords: [
        ...matchers.flatMap(({ words }) => [...words]),
        ...listDistinctWords(entries.flatMap(({ questions }) => questions)),
        ...dishes.words,
        ...CONTEXT_WORDS,
        ...STOP_WORDS,
      ],
      otherWords: [
        ...COMMON_WORDS,
        ...listDistinctWords(entries.flatMap(({ fr, en }) => [fr, en])),
      ],
      hasPrefixMatch,
      dishes,
    }),
    isOrdinaryWord: (word) => ordinaryStems.has(stemWord(word)) || hasPrefixMatch(word),
  };
};

const cache = new WeakMap<Catalogue, { knowledge: KnowledgeBase; index: AssistantIndex }>();

export const getAssistantIndex = (
  catalogue: Catalogue,
  knowledge: KnowledgeBase,
): AssistantIndex => {
  const cached = cache.get(catalogue);
  if (cached?.knowledge === knowledge) return cached.index;
  const index = createAssistantIndex(catalogue, knowledge);
  cache.set(catalogue, { knowledge, index });
  return index;
};
