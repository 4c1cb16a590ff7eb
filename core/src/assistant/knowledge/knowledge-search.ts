import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import once from 'lodash/once.js';
import sumBy from 'lodash/sumBy.js';
import type { KnowledgeEntry } from '../data';
import { isAsked, type Term } from './terms';

/** `weight` is what a shared term earns; `cost` is the loss when the entry never mentions it. */
const ROLES: Record<Term['role'], { weight: number; cost: number }> = {
  food: { weight: 3, cost: 1.5 },
  aspect: { weight: 3.4, cost: 2.5 },
  food_kind: { weight: 2, cost: 0.4 },
  concept: { weight: 2.2, cost: 1 },
  word: { weight: 1.8, cost: 0.4 },
  optional: { weight: 0.6, cost: 0 },
};
/** The share of a term's weight that it earns, by where it is found. */
const STRENGTHS = { broader: 0.8, context: 0.7, otherQuestion: 0.55, answer: 0.25, loose: 0.4 };
/** How much each e-fold of entries that use a term lowers its weight. */
const FREQUENCY_DISCOUNT = 0.06;
const UNMATCHED_QUESTION_FACTOR = 0.9;
const VERBATIM_BONUS = 2;
const MIN_SCORE = 2;
const MIN_SURE_RECALL = 0.8;
const MIN_SURE_COVERAGE = 0.6;
/** Circumstances that change what is safe. An entry that ignores one would reassure wrongly. */
const HAZARD_KEYS = ['outage', 'mould', 'sprout', 'refreeze', 'swollen'];
/** An entry about one of these never answers a question about the other alone. */
const STORAGE_KEYS = ['fridge', 'freeze'];

export type Domain = 'cooking' | 'medical' | 'app';

export interface KnowledgeMatch {
  entry: KnowledgeEntry;
  score: number;
  /** False when the entry is only the nearest one, and may answer another question. */
  isSure: boolean;
}

/** `context` holds what earlier messages were about. It may complete a question, and costs nothing. */
export type KnowledgeSearch = (
  domain: Domain,
  terms: Term[],
  context?: Term[],
) => KnowledgeMatch | undefined;

export const getDomain = ({ topic }: KnowledgeEntry): Domain =>
  topic === 'medical' || topic === 'app' ? topic : 'cooking';

const listKeys = ({ key, broaderKeys }: Term): string[] => [key, ...broaderKeys];

const isIn = (term: Term, keys: ReadonlySet<string>): boolean =>
  listKeys(term).some((key) => keys.has(key));

const toKeySet = (terms: Term[]): Set<string> => new Set(terms.map(({ key }) => key));

export const createKnowledgeSearch = (
  entries: readonly KnowledgeEntry[],
  listTextTerms: (text: string) => Term[],
): KnowledgeSearch => {
  const documents = entries.map((entry) => {
    const questions = entry.questions.map(listTextTerms);
    const getAnswerKeys = once(() => toKeySet(listTextTerms(`${entry.fr} ${entry.en}`)));
    return { entry, questions, questionKeys: toKeySet(questions.flat()), getAnswerKeys };
  });
  const entryCounts = countBy(documents.flatMap(({ questionKeys }) => [...questionKeys]));
  const getWeight = ({ key, role }: Term): number =>
    ROLES[role].weight * (1 - FREQUENCY_DISCOUNT * Math.log(entryCounts[key] ?? 1));

  const matchQuestion = (question: Term[], strengths: Map<string, number>) => {
    // "How to cook rice" and "what is rice" differ by their optional terms alone.
    const needsOptional = !question.some(isAsked);
    const getNeed = (term: Term): number =>
      term.role === 'optional' ? (needsOptional ? 1.2 : 0.2) : getWeight(term);
    const missed = sumBy(question, (term) => (strengths.has(term.key) ? 0 : getNeed(term)));
    const earned = sumBy(question, (term) => getWeight(term) * (strengths.get(term.key) ?? 0));
    return {
      keys: toKeySet(question),
      recall: 1 - missed / sumBy(question, getNeed),
      score: earned - UNMATCHED_QUESTION_FACTOR * missed,
    };
  };

  return (domain, terms, context = []) => {
    const strengths = new Map([
      ...context.flatMap(listKeys).map((key) => [key, STRENGTHS.context] as const),
      ...terms.flatMap(listKeys).map((key) => [key, STRENGTHS.broader] as const),
      ...terms.map(({ key }) => [key, 1] as const),
    ]);
    const aspects = terms.filter(({ role }) => role === 'aspect');
    const storageKeys = STORAGE_KEYS.filter((key) => terms.some((term) => term.key === key));

    const matches = documents.flatMap(({ entry, questions, questionKeys, getAnswerKeys }) => {
      if (getDomain(entry) !== domain || !terms.some((term) => isIn(term, questionKeys))) return [];
      const best = maxBy(
        questions.map((question) => matchQuestion(question, strengths)),
        'score',
      );
      if (!best) return [];
      // A condition's entry is general advice, whatever else the message asks about.
      if (domain === 'medical')
        return best.recall >= MIN_SURE_RECALL ? { entry, score: best.score, isSure: true } : [];

      const otherTerms = terms.filter((term) => !isIn(term, best.keys));
      const missing = otherTerms.filter(
        (term) => !isIn(term, questionKeys) && !isIn(term, getAnswerKeys()),
      );
      const support = sumBy(otherTerms, (term) => {
        if (missing.includes(term)) return 0;
        return getWeight(term) * STRENGTHS[isIn(term, questionKeys) ? 'otherQuestion' : 'answer'];
      });
      // With no question matched, two shared terms still make the entry a near one.
      const sharedTerms = terms.filter(
        (term) => term.role !== 'optional' && !missing.includes(term),
      );
      const looseScore =
        sharedTerms.length > 1 ? STRENGTHS.loose * sumBy(sharedTerms, getWeight) : 0;
      const earned = Math.max(best.score + support, looseScore + best.recall);
      // An answer that merely mentions what is asked is not about it.
      const sideAspects = aspects.filter(
        (term) => !missing.includes(term) && !isIn(term, questionKeys),
      );
      const cost = sumBy(missing, ({ role }) => ROLES[role].cost) + sideAspects.length;
      const isSure =
        best.recall >= MIN_SURE_RECALL &&
        earned / (earned + cost) >= MIN_SURE_COVERAGE &&
        (aspects.length === 0 || aspects.some((aspect) => !missing.includes(aspect)));
      const isVerbatim =
        best.keys.size === terms.length && terms.every(({ key }) => best.keys.has(key));
      const score = earned - cost + Number(isSure) + VERBATIM_BONUS * Number(isVerbatim);
      const differsInHazard = HAZARD_KEYS.some(
        (key) =>
          missing.some((term) => term.key === key) || (best.keys.has(key) && !strengths.has(key)),
      );
      const differsInStorage =
        storageKeys.length === 1 &&
        STORAGE_KEYS.every((key) => best.keys.has(key) !== storageKeys.includes(key));
      if (score < MIN_SCORE || differsInHazard || differsInStorage) return [];
      return { entry, score, isSure };
    });
    return maxBy(matches, 'score');
  };
};
