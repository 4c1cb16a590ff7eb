import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';
import { toPhoneticKey } from '../../search/phonetic';
import type { Vocabulary } from '../data';
import { type Food, type FoodIndex, listTypicalMembers } from '../language/foods';
import {
  containsSpan,
  createPhraseMatcher,
  createTableMatcher,
  keepLongest,
  listTableEntries,
  type PhraseMatcher,
} from '../language/phrase-matcher';
import type { Tokenizer } from '../language/tokenizer';

const CONCEPT_ROLES = ['aspect', 'concept', 'optional', 'food_kind', 'word'] as const;

/** One unit of meaning, the same in both languages unless it is a word outside the vocabulary. */
export interface Term {
  key: string;
  /** The keys of more general terms that it also satisfies: tilapia is a fish. */
  broaderKeys: string[];
  role: 'food' | (typeof CONCEPT_ROLES)[number];
}

export interface TermExtractor {
  matcher: PhraseMatcher<Term>;
  listTerms: (tokens: string[]) => Term[];
}

export const isAsked = ({ role }: Term): boolean => role === 'aspect' || role === 'concept';
export const isSubject = ({ role }: Term): boolean => role === 'food' || role === 'food_kind';
/** "How much water?" is still about the same dish. */
export const isNewSubject = (term: Term): boolean =>
  isSubject(term) && !['water', 'salt', 'oil'].includes(term.key);

/** Families whose members cook and keep alike. Peanut oil is not handled like peanuts. */
const UNIFORM_FAMILIES = ['bean', 'leafy_green', 'pasta', 'bread', 'cheese', 'lentil', 'chickpea'];

/** Joins "expire" to "expired", and "grease" to "greasy". */
const toRoot = (word: string): string =>
  word.replace(/(?<=.{5})(ing|ees?|ed|ent|er|ez|es|e|y|s)$/, '');

const listBroaderKeys = (food: Food): string[] => {
  // "Beef" is handled like the fresh meat, not like the tin that the dictionary may list first.
  const members = listTypicalMembers(food);
  const member = members.find(({ key }) => key === food.key) ?? members[0];
  if (!member) return [];
  if (member.category === 'meat_fish') {
    const kinds = member.contains.filter((tag) => tag === 'meat' || tag === 'fish');
    // The generic entry "meat" is in the family of every meat that it may be.
    const isGeneric = kinds.some((kind) => kind === food.key);
    return food.ingredient && !isGeneric ? [...member.families, ...kinds] : kinds;
  }
  const families = member.families.filter(
    (family) =>
      member.category === 'produce' ||
      UNIFORM_FAMILIES.includes(family) ||
      member.key.endsWith(family),
  );
  return member.category === 'oils' ? [...families, 'oil'] : families;
};

export const createTermExtractor = (
  foods: FoodIndex,
  { concepts }: Vocabulary,
  tokenizer: Tokenizer,
): TermExtractor => {
  const implied = createTableMatcher(concepts.implied, tokenizer);
  const matcher = createPhraseMatcher<Term>(
    CONCEPT_ROLES.flatMap((role) =>
      listTableEntries(concepts[role], (key) => ({ key, broaderKeys: [], role })),
    ),
    tokenizer,
  );
  const termsByRoot = new Map(
    [...matcher.words].flatMap((word) =>
      matcher
        .findAll([word])
        .slice(0, 1)
        .map(({ value }) => [toRoot(word), value] as const),
    ),
  );
  const toFoodTerm = memoize((name: string): Term => {
    const food = foods.getFood(name);
    return { key: food.key, broaderKeys: listBroaderKeys(food), role: 'food' };
  });

  const listTerms = (tokens: string[]): Term[] => {
    const impliedMatches = implied.findAll(tokens);
    const matches = keepLongest([
      ...matcher.findAll(tokens),
      ...foods.matcher
        .findAll(tokens)
        .map((match) => ({ ...match, value: toFoodTerm(match.value) })),
      ...tokens.flatMap((token, start) =>
        tokenizer.isContentWord(token)
          ? { start, end: start + 1, value: termsByRoot.get(toRoot(token)) }
          : [],
      ),
    ]);
    const terms = matches.map(
      ({ start, end, value }): Term => ({
        key: value?.key ?? `~${toPhoneticKey(toRoot(tokens[start] ?? ''))}`,
        role: value?.role ?? 'word',
        broaderKeys: [
          ...(value?.broaderKeys ?? []),
          ...impliedMatches
            .filter((match) =>
              value?.role === 'optional'
                ? containsSpan(match, { start, end })
                : match.start < end && start < match.end,
            )
            .map((match) => match.value),
        ],
      }),
    );
    return uniqBy(terms, 'key');
  };
  return { matcher, listTerms };
};
