import type { KnowledgeEntry, KnowledgeTopic } from '../data';
import type { Food, FoodIndex } from '../language/foods';

/** The other topics describe foods or warn about them, and recommend none outside their options. */
export const ADVICE_TOPICS: KnowledgeTopic[] = ['technique', 'rescue', 'substitutions'];

/** Returns the foods that an entry's main text recommends, other than the ones it is asked about. */
export const listRecommendedFoods = (
  entry: KnowledgeEntry,
  { listNamedFoods }: FoodIndex,
): Food[] => {
  if (!ADVICE_TOPICS.includes(entry.topic)) return [];
  const subjects = new Set(listNamedFoods(entry.questions).flatMap(({ members }) => members));
  return listNamedFoods([entry.fr, entry.en]).filter(
    ({ members }) => !members.some((member) => subjects.has(member)),
  );
};
