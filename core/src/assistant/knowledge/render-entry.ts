import { isFoodAllowed } from '../language/foods';
import { formatNames, joinSentences } from '../texts/format';
import type { Turn } from '../turn';
import { listNamedFoods, listRecommendedFoods } from './entry-foods';
import type { KnowledgeEntry } from './knowledge-base';

export const renderEntry = (entry: KnowledgeEntry, turn: Turn): string => {
  const { index, restrictions, context, texts } = turn;
  const options = entry.options.filter(({ fr, en }) =>
    listNamedFoods([fr, en], index.foods).every((food) => isFoodAllowed(food, restrictions)),
  );
  // `checkKnowledge` keeps diet flags out of the main text, but any food can be disliked.
  const avoidedLabels = listRecommendedFoods(entry, index.foods)
    .filter((food) => !isFoodAllowed(food, turn.lastingRestrictions))
    .map(({ label }) => label);
  return joinSentences(
    ...[entry, ...options].map((part) => part[context.locale]),
    avoidedLabels.length > 0 && texts.leaveOut(formatNames(avoidedLabels, turn)),
  );
};
