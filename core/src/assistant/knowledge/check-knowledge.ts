import type { Dictionary } from '../../dictionary';
import { resolveRestrictions } from '../../diet';
import { DIET_FLAGS } from '../../schemas/common';
import type { AssistantData, KnowledgeEntry } from '../data';
import { createFoodIndex, isFoodAllowed } from '../language/foods';
import { createTokenizer } from '../language/tokenizer';
import { listCookingTimeFaults } from './cooking-times';
import { listRecommendedFoods } from './entry-foods';
import { createKnowledgeSearch, getDomain } from './knowledge-search';
import { createTermExtractor, type Term } from './terms';

/** Given to the wrong question, such an answer would permit whatever was asked. */
const YES_PATTERN = /^(Oui|Yes)\b/m;

const getNumbersKey = (text: string): string => [...new Set(text.match(/\d+/g))].sort().join(' ');

/** Returns one message per fault, each starting with the entry's topic and id. */
export const checkKnowledge = (
  { knowledge: entries, vocabulary }: Pick<AssistantData, 'knowledge' | 'vocabulary'>,
  dictionary: Dictionary,
): string[] => {
  const tokenizer = createTokenizer(vocabulary);
  const foods = createFoodIndex(dictionary, vocabulary, tokenizer);
  const { listTerms } = createTermExtractor(foods, vocabulary, tokenizer);
  const listTextTerms = (text: string): Term[] => listTerms(tokenizer.tokenize(text));
  const findKnowledge = createKnowledgeSearch(entries, listTextTerms);
  const strictestDiet = resolveRestrictions(
    { diet_flags: [...DIET_FLAGS], disliked: [] },
    dictionary,
  );

  const listQuestionFaults = (entry: KnowledgeEntry): string[] =>
    entry.questions.flatMap((question) => {
      const match = findKnowledge(getDomain(entry), listTextTerms(question));
      return match?.entry === entry
        ? []
        : `question "${question}" matches ${match?.entry.id ?? 'no entry'}`;
    });

  /** Such a question would answer every message that names the food. */
  const isBareFood = (question: string): boolean => {
    const [first, ...others] = listTextTerms(question);
    return first?.role === 'food' && others.length === 0;
  };

  const listFaults = (entry: KnowledgeEntry): string[] => [
    ...(entries.find(({ id }) => id === entry.id) === entry ? [] : ['duplicate id']),
    ...(YES_PATTERN.test(`${entry.fr}\n${entry.en}`) ? ['the answer opens with a yes'] : []),
    ...[entry, ...entry.options]
      .filter(({ fr, en }) => getNumbersKey(fr) !== getNumbersKey(en))
      .map(({ en }) => `numbers differ between fr and en in "${en}"`),
    ...entry.options
      .filter(({ fr, en }) => foods.listNamedFoods([fr, en]).length === 0)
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
