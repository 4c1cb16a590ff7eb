import countBy from 'lodash/countBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { HAZARD_CONCEPTS } from '../vocabulary/concepts';
import type { KnowledgeEntry } from './knowledge-base';
import { type IndexedEntry, isAsked } from './knowledge-search';
import type { Term, TermExtractor } from './terms';

const ROLE_FACTORS: Record<Term['role'], number> = {
  food: 1,
  aspect: 1.2,
  concept: 0.7,
  food_kind: 0.6,
  word: 0.5,
  optional: 0.2,
};
const MAX_TERM_WEIGHT = 6;
const ANSWER_FACTOR = 0.6;
const FAMILY_FACTOR = 0.8;
const MIN_SCORE = 6.5;
/** When the runner-up scores about as well, the message does not single out an entry. */
const MIN_LEAD_RATIO = 1.1;

/** Finds an entry by the words of its answer too, for a message that matches no phrasing. */
export type AnswerSearch = (tokens: string[]) => KnowledgeEntry | undefined;

const isFood = ({ role }: Term): boolean => role === 'food';

const isInQuestions = ({ key, broaderKeys }: Term, { questionTerms }: IndexedEntry): boolean =>
  questionTerms.some((term) => term.key === key || broaderKeys.includes(term.key));

/** From 0, when the entry never mentions `term`, to 1, when a question names it. */
const getMatchStrength = (term: Term, entry: IndexedEntry): number => {
  if (entry.questionTerms.some(({ key }) => key === term.key)) return 1;
  if (isInQuestions(term, entry)) return FAMILY_FACTOR;
  const mentionedKeys = entry.getMentionedKeys();
  if (mentionedKeys.has(term.key)) return ANSWER_FACTOR;
  return term.broaderKeys.some((key) => mentionedKeys.has(key)) ? ANSWER_FACTOR * FAMILY_FACTOR : 0;
};

/** The entry must treat what is asked, about the food named, and under every hazard named. */
const isRelevant = (entry: IndexedEntry, terms: Term[]): boolean => {
  const isMentioned = (term: Term): boolean => getMatchStrength(term, entry) > 0;
  const aspects = terms.filter(({ role }) => role === 'aspect');
  const foods = terms.filter(isFood);
  const fitsFood = (): boolean =>
    foods.length > 0
      ? foods.some(isMentioned)
      : entry.phrasings.some((phrasing) => !phrasing.some(isFood));
  return (
    terms.some((term) => isAsked(term) && isInQuestions(term, entry)) &&
    terms.filter((term) => term.role !== 'optional' && isMentioned(term)).length > 1 &&
    (aspects.length === 0 || aspects.some(isMentioned)) &&
    fitsFood() &&
    terms.filter(({ key }) => HAZARD_CONCEPTS.includes(key)).every(isMentioned)
  );
};

export const createAnswerSearch = (
  indexedEntries: IndexedEntry[],
  { listTerms }: TermExtractor,
): AnswerSearch => {
  const entries = indexedEntries.filter(({ entry }) => entry.topic !== 'medical');
  const entryCounts = countBy(
    entries.flatMap(({ questionTerms }) => questionTerms),
    'key',
  );
  /** Inverse document frequency: a term of few entries says more about which one is meant. */
  const getWeight = ({ key, role }: Term): number =>
    ROLE_FACTORS[role] * (MAX_TERM_WEIGHT - Math.log(entryCounts[key] ?? 1));

  return (tokens) => {
    const terms = uniqBy(listTerms(tokens), 'key');
    const matches = entries
      .filter((entry) => isRelevant(entry, terms))
      .map((indexedEntry) => ({
        entry: indexedEntry.entry,
        score: sumBy(terms, (term) => getWeight(term) * getMatchStrength(term, indexedEntry)),
      }));
    const [best, runnerUp] = orderBy(matches, 'score', 'desc');
    const minScore = Math.max(MIN_SCORE, (runnerUp?.score ?? 0) * MIN_LEAD_RATIO);
    return best && best.score >= minScore ? best.entry : undefined;
  };
};
