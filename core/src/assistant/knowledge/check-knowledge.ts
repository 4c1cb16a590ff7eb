import type { Dictionary } from '../../dictionary';
import { resolveRestrictions } from '../../diet';
import { DIET_FLAGS } from '../../schemas/common';
import { isFoodAllowed, listFoodEntries } from '../language/foods';
import { createPhraseMatcher } from '../language/phrase-matcher';
import { tokenizeMessage } from '../language/tokenize';
import { listCookingTimeFaults } from './cooking-times';
import { listNamedFoods, listRecommendedFoods } from './entry-foods';
import type { KnowledgeEntry } from './knowledge-base';
import { createKnowledgeSearch, indexEntries } from './knowledge-search';
import { createTermExtractor } from './terms';

const getNumbersKey = (text: string): string => [...new Set(text.match(/\d+/g))].sort().join(' ');

/** Returns one message per fault, each starting with the entry's topic and id. */
export const checkKnowledge = (
  entries: readonly KnowledgeEntry[],
  dictionary: Dictionary,
): string[] => {
  const foodEntries = listFoodEntries(dictionary);
  const foods = createPhraseMatcher(foodEntries);
  const terms = createTermExtractor(foodEntries);
  const findKnowledge = createKnowledgeSearch(indexEntries(entries, terms), terms);
  const strictestDiet = resolveRestrictions(
    { diet_flags: [...DIET_FLAGS], disliked: [] },
    dictionary,
  );

  const listQuestionFaults = (entry: KnowledgeEntry): string[] =>
    entry.questions.flatMap((question) => {
      const isMedical = entry.topic === 'medical';
      const match = findKnowledge(
        tokenizeMessage(question),
        ({ topic }) => (topic === 'medical') === isMedical,
      );
      return match?.entry === entry
        ? []
        : `question "${question}" matches ${match?.entry.id ?? 'no entry'}`;
    });

  /** Such a question would answer every message that names the food. */
  const isBareFood = (question: string): boolean => {
    const [first, ...others] = terms.listTerms(tokenizeMessage(question));
    return first?.role === 'food' && others.length === 0;
  };

  const listFaults = (entry: KnowledgeEntry): string[] => [
    ...(entries.find(({ id }) => id === entry.id) === entry ? [] : ['duplicate id']),
    ...[entry, ...entry.options]
      .filter(({ fr, en }) => getNumbersKey(fr) !== getNumbersKey(en))
      .map(({ en }) => `numbers differ between fr and en in "${en}"`),
    ...entry.options
      .filter(({ fr, en }) => listNamedFoods([fr, en], foods).length === 0)
      .map(({ en }) => `option "${en}" names no dictionary food`),
    ...listRecommendedFoods(entry, foods)
      .filter((food) => !isFoodAllowed(food, strictestDiet))
      .map(({ key }) => `"${key}" breaks a diet flag and must be in an option`),
    ...(entry.topic === 'medical' ? [] : entry.questions.filter(isBareFood)).map(
      (question) => `question "${question}" has no term but a food`,
    ),
    ...listQuestionFaults(entry),
    ...listCookingTimeFaults(entry, foods),
  ];

  return entries.flatMap((entry) =>
    listFaults(entry).map((fault) => `${entry.topic}/${entry.id}: ${fault}`),
  );
};
