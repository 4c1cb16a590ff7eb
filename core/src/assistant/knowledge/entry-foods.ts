import uniqBy from 'lodash/uniqBy.js';
import type { Food } from '../language/foods';
import type { PhraseMatcher } from '../language/phrase-matcher';
import { tokenizeText } from '../language/tokenize';
import type { KnowledgeEntry, KnowledgeTopic } from './knowledge-base';

/** The other topics describe foods or warn about them, and recommend none outside their options. */
const ADVICE_TOPICS: KnowledgeTopic[] = ['technique', 'rescue', 'substitutions'];

export const listNamedFoods = (texts: string[], foods: PhraseMatcher<Food>): Food[] =>
  uniqBy(
    foods.splitTokens(tokenizeText(texts.join('\n'))).flatMap(({ value }) => value ?? []),
    'key',
  );

/** Returns the foods that an entry's main text recommends, other than the ones it is asked about. */
export const listRecommendedFoods = (entry: KnowledgeEntry, foods: PhraseMatcher<Food>): Food[] => {
  if (!ADVICE_TOPICS.includes(entry.topic)) return [];
  const subjects = new Set(
    listNamedFoods(entry.questions, foods).flatMap(({ members }) => members),
  );
  return listNamedFoods([entry.fr, entry.en], foods).filter(
    ({ members }) => !members.some((member) => subjects.has(member)),
  );
};
