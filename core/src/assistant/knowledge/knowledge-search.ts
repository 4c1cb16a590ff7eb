import maxBy from 'lodash/maxBy.js';
import once from 'lodash/once.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { tokenizeText } from '../language/tokenize';
import { HAZARD_CONCEPTS } from '../vocabulary/concepts';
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
const FOOD_CLASSES = ['meat', 'vegetable'];
const COVERAGE_WEIGHT = 4;
/** Once a question matches, a longer story around them is no further evidence against it. */
const MAX_STORY_COST = 2.4;
const MIN_STORY_TERM_COUNT = 8;
/** Between two entries that match, the one whose questions share more of the message wins. */
const SHARED_TERM_FACTOR = 0.1;

export interface KnowledgeMatch {
  entry: KnowledgeEntry;
  /** From 0 to 1; 1 when the entry mentions every term of the message. */
  coverage: number;
  /** True when the message names a fault or a way of handling food, such as "burnt" or "freeze". */
  hasAspect: boolean;
  /** False when the message shares only foods with the questions, and merely implies the rest. */
  isExplicit: boolean;
  /** True when the entry knows a food of the message only as "meat" or "a vegetable". */
  isGeneric: boolean;
}

export type KnowledgeSearch = (
  tokens: string[],
  isEligible: (entry: KnowledgeEntry) => boolean,
) => KnowledgeMatch | undefined;

export interface IndexedEntry {
  entry: KnowledgeEntry;
  phrasings: Term[][];
  /** The distinct terms of all the phrasings. */
  questionTerms: Term[];
  /** The keys of every term of the questions and the answer, read when the entry first matches. */
  getMentionedKeys: () => ReadonlySet<string>;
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

export const isAsked = ({ key, role }: Term): boolean =>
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

const sumMissingCosts = (missingTerms: Term[], isStory: boolean): number => {
  const getCost = ({ role }: Term): number => MISSING_COSTS[role];
  const [storyTerms, otherTerms] = partition(
    missingTerms,
    ({ role }) => role === 'word' || (role === 'concept' && isStory),
  );
  return Math.min(sumBy(storyTerms, getCost), MAX_STORY_COST) + sumBy(otherTerms, getCost);
};

const isKnownOnlyByClass = (
  { key, role, broaderKeys }: Term,
  mentionedKeys: ReadonlySet<string>,
): boolean => {
  const knownKeys = [key, ...broaderKeys].filter((candidate) => mentionedKeys.has(candidate));
  return (
    role === 'food' &&
    knownKeys.length > 0 &&
    knownKeys.every((known) => known !== key && FOOD_CLASSES.includes(known))
  );
};

const matchEntry = (
  indexedEntry: IndexedEntry,
  query: Query,
): (KnowledgeMatch & { score: number }) | undefined => {
  const { entry, phrasings, questionTerms } = indexedEntry;
  const exactScore = Math.max(...phrasings.map((phrasing) => scorePhrasing(phrasing, query)));
  const mixedScore = scoreMixedMatch(indexedEntry, query);
  if (exactScore === 0 && mixedScore === 0) return undefined;
  const mentionedKeys = indexedEntry.getMentionedKeys();
  const aspects = query.terms.filter(({ role }) => role === 'aspect');
  const missingTerms = query.terms.filter(
    ({ key, broaderKeys }) =>
      !mentionedKeys.has(key) && !broaderKeys.some((broaderKey) => mentionedKeys.has(broaderKey)),
  );
  const sharesAspect = aspects.some((aspect) =>
    questionTerms.some(({ key }) => key === aspect.key),
  );
  const ignoresAspect = !sharesAspect && aspects.some((aspect) => missingTerms.includes(aspect));
  const ignoresHazard = missingTerms.some(({ key }) => HAZARD_CONCEPTS.includes(key));
  if ((ignoresAspect || ignoresHazard) && entry.topic !== 'medical') return undefined;
  const coversMessage = missingTerms.every(
    ({ role }) => role === 'optional' || role === 'food_kind' || (role === 'word' && sharesAspect),
  );
  const phrasingScore = Math.max(exactScore, coversMessage ? mixedScore : 0);
  if (phrasingScore === 0) return undefined;
  const isStory = sharesAspect || query.terms.length >= MIN_STORY_TERM_COUNT;
  const coverage = phrasingScore / (phrasingScore + sumMissingCosts(missingTerms, isStory));
  const sharedTerms = questionTerms.filter(({ key }) => query.keys.has(key));
  return {
    entry,
    coverage,
    hasAspect: aspects.length > 0,
    isGeneric: query.terms.some((term) => isKnownOnlyByClass(term, mentionedKeys)),
    isExplicit: sharedTerms.some(({ role, key }) => role !== 'food' && key !== 'fridge'),
    score:
      phrasingScore +
      coverage * COVERAGE_WEIGHT +
      sumBy(sharedTerms, getWeight) * SHARED_TERM_FACTOR,
  };
};

/** "Which yam" asks how to choose one; "which plant gives yams" does not. */
const asksWhichOne = (tokens: string[], listTerms: TermExtractor['listTerms']): boolean =>
  tokens.some((token, index) => {
    if (token !== 'quel' && token !== 'which') return false;
    const role = listTerms(tokens.slice(index + 1))[0]?.role;
    return role !== 'word' && role !== 'food_kind';
  });

export const indexEntries = (
  entries: readonly KnowledgeEntry[],
  { listTerms }: TermExtractor,
): IndexedEntry[] => {
  const listTextTerms = (text: string): Term[] => uniqBy(listTerms(tokenizeText(text)), 'key');
  return entries.map((entry): IndexedEntry => {
    const phrasings = entry.questions.map(listTextTerms);
    const questionTerms = uniqBy(phrasings.flat(), 'key');
    const getMentionedKeys = once((): ReadonlySet<string> => {
      const terms = [...questionTerms, ...listTextTerms(`${entry.fr} ${entry.en}`)];
      return new Set(terms.map(({ key }) => key));
    });
    return { entry, phrasings, questionTerms, getMentionedKeys };
  });
};

export const createKnowledgeSearch =
  (indexedEntries: IndexedEntry[], { listTerms }: TermExtractor): KnowledgeSearch =>
  (tokens, isEligible) => {
    const terms = uniqBy(listTerms(tokens), 'key');
    const query: Query = {
      terms,
      keys: new Set(terms.map(({ key }) => key)),
      broaderKeys: new Set([
        ...terms.flatMap(({ broaderKeys }) => broaderKeys),
        ...listImpliedKeys(tokens),
        ...(asksWhichOne(tokens, listTerms) ? ['choose'] : []),
      ]),
    };
    const matches = indexedEntries
      .filter(({ entry }) => isEligible(entry))
      .flatMap((indexedEntry) => matchEntry(indexedEntry, query) ?? []);
    return maxBy(matches, 'score');
  };
