import { toPhoneticKey } from '../../search/phonetic';
import { type Food, listTypicalMembers } from '../language/foods';
import {
  createPhraseMatcher,
  listVocabularyEntries,
  type PhraseEntry,
  type PhraseMatcher,
} from '../language/phrase-matcher';
import { isContentWord } from '../language/tokenize';
import { ASPECT_PHRASES } from '../vocabulary/aspects';
import {
  CONCEPT_PHRASES,
  type Concept,
  FOOD_CONCEPTS,
  NARROWER_PHRASES,
  OPTIONAL_CONCEPTS,
} from '../vocabulary/concepts';
import { SYNONYM_PHRASES } from '../vocabulary/synonyms';

/** One unit of meaning, the same in both languages unless its role is `word`. */
export interface Term {
  key: string;
  /** The keys of more general terms that it also satisfies: tilapia is a fish. */
  broaderKeys: string[];
  role: 'food' | 'food_kind' | 'aspect' | 'concept' | 'optional' | 'word';
}

export interface TermExtractor {
  matcher: PhraseMatcher<Term>;
  listTerms: (tokens: string[]) => Term[];
}

/** Families whose members cook and keep alike. Peanut oil is not handled like peanuts. */
const UNIFORM_FAMILIES = ['bean', 'leafy_green', 'pasta', 'bread', 'cheese', 'lentil', 'chickpea'];

const listBroaderKeys = (food: Food): string[] => {
  // "Beef" is handled like the fresh meat, not like the tin that the dictionary may list first.
  const members = listTypicalMembers(food);
  const member = members.find(({ key }) => key === food.key) ?? members[0];
  if (!member) return [];
  if (member.category === 'meat_fish') {
    const kinds = member.contains.filter((tag) => tag === 'meat' || tag === 'fish');
    return food.ingredient ? [...member.families, ...kinds] : kinds;
  }
  const families = member.families.filter(
    (family) =>
      member.category === 'produce' ||
      UNIFORM_FAMILIES.includes(family) ||
      member.key.endsWith(family),
  );
  return member.category === 'oils' ? [...families, 'oil'] : families;
};

const getConceptRole = (concept: Concept): Term['role'] => {
  if (concept in ASPECT_PHRASES) return 'aspect';
  if (FOOD_CONCEPTS.includes(concept)) return 'food_kind';
  return OPTIONAL_CONCEPTS.includes(concept) ? 'optional' : 'concept';
};

const toConceptTerm = (concept: Concept): Term => ({
  key: concept,
  broaderKeys: [],
  role: getConceptRole(concept),
});

const narrowerMatcher = createPhraseMatcher(
  listVocabularyEntries(NARROWER_PHRASES, (key): string => key),
);

/** Returns the keys that `tokens` imply without naming them: "jollof" implies rice. */
export const listImpliedKeys = (tokens: string[]): string[] => [
  ...narrowerMatcher.findValues(tokens),
];

export const createTermExtractor = (foodEntries: PhraseEntry<Food>[]): TermExtractor => {
  const matcher = createPhraseMatcher<Term>([
    ...listVocabularyEntries(CONCEPT_PHRASES, toConceptTerm),
    ...foodEntries.map(
      ([phrase, food]): PhraseEntry<Term> => [
        phrase,
        { key: food.key, broaderKeys: listBroaderKeys(food), role: 'food' },
      ],
    ),
    ...listVocabularyEntries(
      SYNONYM_PHRASES,
      (key): Term => ({ key: `=${key}`, broaderKeys: [], role: 'word' }),
    ),
  ]);
  return {
    matcher,
    listTerms: (tokens) =>
      matcher.splitTokens(tokens).flatMap(({ start, end, value }): Term[] => {
        const word = tokens[start] ?? '';
        if (!value && !isContentWord(word)) return [];
        const term = value ?? { key: `~${toPhoneticKey(word)}`, broaderKeys: [], role: 'word' };
        return [
          {
            ...term,
            broaderKeys: [...term.broaderKeys, ...listImpliedKeys(tokens.slice(start, end))],
          },
        ];
      }),
  };
};
