import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { tokenizeText } from '../language/tokenize';
import type { KnowledgeEntry } from './knowledge-base';
import { listImpliedKeys, type Term, type TermExtractor } from './terms';

const ROLE_WEIGHTS: Record<Term['role'], number> = {
  food: 3,
  food_kind: 2,
  aspect: 3,
  concept: 2,
  word: 2,
  optional: 0.5,
};
/** The cost of a term that the entry never mentions. Messages hold many incidental words. */
const MISSING_COSTS: Record<Term['role'], number> = {
  food: 1.5,
  food_kind: 0.5,
  aspect: 3,
  concept: 1.5,
  word: 1.2,
  optional: 0,
};
/** An entry about the very thing asked outranks one about its family. */
const BROADER_MATCH_FACTOR = 0.8;
const MIXED_MATCH_FACTOR = 0.6;
const COVERAGE_WEIGHT = 4;

export interface KnowledgeMatch {
  entry: KnowledgeEntry;
  /** From 0 to 1; 1 when the entry mentions every term of the message. */
  coverage: number;
  /** True when the message names a fault or a way of handling food, such as "burnt" or "freeze". */
  hasAspect: boolean;
}

export type KnowledgeSearch = (
  tokens: string[],
  isEligible: (entry: KnowledgeEntry) => boolean,
) => KnowledgeMatch | undefined;

interface IndexedEntry {
  entry: KnowledgeEntry;
  phrasings: Term[][];
  /** The distinct terms of all the phrasings. */
  questionTerms: Term[];
  /** The keys of every term of the questions and the answer. */
  mentionedKeys: ReadonlySet<string>;
}

interface Query {
  terms: Term[];
  keys: ReadonlySet<string>;
  broaderKeys: ReadonlySet<string>;
}

const getWeight = ({ role }: Term): number => ROLE_WEIGHTS[role];

const isSubject = ({ role }: Term): boolean =>
  role === 'food' || role === 'food_kind' || role === 'word';

/** Returns 0 unless the query holds every term that the phrasing needs. */
const scorePhrasing = (phrasing: Term[], query: Query): number => {
  // "How to cook rice" and "what is fonio" are told apart from a mere mention by optional terms.
  const needsOptionalTerms = phrasing.every((term) => isSubject(term) || term.role === 'optional');
  let score = 0;
  for (const term of phrasing) {
    if (query.keys.has(term.key)) score += getWeight(term);
    else if (query.broaderKeys.has(term.key)) score += getWeight(term) * BROADER_MATCH_FACTOR;
    else if (term.role !== 'optional' || needsOptionalTerms) return 0;
  }
  return score;
};

const isAsked = ({ key, role }: Term): boolean =>
  role === 'aspect' || (role === 'concept' && key !== 'lacking');

/** Scores the entry's subject with a question that another phrasing, or a method's text, covers. */
const scoreMixedMatch = ({ entry, questionTerms }: IndexedEntry, query: Query): number => {
  const sharedTerms = questionTerms.filter(
    ({ key, role }) => query.keys.has(key) || (role === 'food' && query.broaderKeys.has(key)),
  );
  const askedTerms =
    entry.topic === 'technique' ? query.terms.filter(({ role }) => role === 'concept') : [];
  const isComplete =
    sharedTerms.some(({ role }) => role === 'food') &&
    [...sharedTerms, ...askedTerms].some(isAsked);
  return isComplete ? sumBy(uniqBy(sharedTerms, 'role'), getWeight) * MIXED_MATCH_FACTOR : 0;
};

const matchEntry = (
  indexedEntry: IndexedEntry,
  query: Query,
): (KnowledgeMatch & { score: number }) | undefined => {
  const { entry, phrasings, questionTerms, mentionedKeys } = indexedEntry;
  const aspects = query.terms.filter(({ role }) => role === 'aspect');
  const missingTerms = query.terms.filter(
    ({ key, broaderKeys }) =>
      !mentionedKeys.has(key) && !broaderKeys.some((broaderKey) => mentionedKeys.has(broaderKey)),
  );
  const sharesAspect = aspects.some((aspect) =>
    questionTerms.some(({ key }) => key === aspect.key),
  );
  const ignoresAspect = !sharesAspect && aspects.some((aspect) => missingTerms.includes(aspect));
  if (ignoresAspect && entry.topic !== 'medical') return undefined;
  const coversMessage = missingTerms.every(
    ({ role }) => role === 'optional' || role === 'food_kind' || (role === 'word' && sharesAspect),
  );
  const phrasingScore = Math.max(
    ...phrasings.map((phrasing) => scorePhrasing(phrasing, query)),
    coversMessage ? scoreMixedMatch(indexedEntry, query) : 0,
  );
  if (phrasingScore === 0) return undefined;
  const missingCost = sumBy(missingTerms, ({ role }) => MISSING_COSTS[role]);
  const coverage = phrasingScore / (phrasingScore + missingCost);
  return {
    entry,
    coverage,
    hasAspect: aspects.length > 0,
    score: phrasingScore + coverage * COVERAGE_WEIGHT,
  };
};

export const createKnowledgeSearch = (
  entries: readonly KnowledgeEntry[],
  { listTerms }: TermExtractor,
): KnowledgeSearch => {
  const listTextTerms = (text: string): Term[] => uniqBy(listTerms(tokenizeText(text)), 'key');
  const indexedEntries = entries.map((entry): IndexedEntry => {
    const phrasings = entry.questions.map(listTextTerms);
    const questionTerms = uniqBy(phrasings.flat(), 'key');
    const terms = [...questionTerms, ...listTextTerms(`${entry.fr} ${entry.en}`)];
    return { entry, phrasings, questionTerms, mentionedKeys: new Set(terms.map(({ key }) => key)) };
  });

  return (tokens, isEligible) => {
    const terms = uniqBy(listTerms(tokens), 'key');
    const query: Query = {
      terms,
      keys: new Set(terms.map(({ key }) => key)),
      broaderKeys: new Set([
        ...terms.flatMap(({ broaderKeys }) => broaderKeys),
        ...listImpliedKeys(tokens),
      ]),
    };
    const matches = indexedEntries
      .filter(({ entry }) => isEligible(entry))
      .flatMap((indexedEntry) => matchEntry(indexedEntry, query) ?? []);
    return maxBy(matches, 'score');
  };
};
