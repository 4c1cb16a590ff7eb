import { findDurations } from '../../durations';
import type { Ingredient } from '../../schemas/dictionary';
import type { KnowledgeEntry } from '../data';
import { type FoodIndex, listTypicalMembers } from '../language/foods';

const SENTENCE_BOUNDARY_PATTERN = /[.;](?:\s+|$)/;
const COOKING_PATTERN = /\b(boil|cook|simmer|steam)/i;
/** A first boil, a soak, a reheating or a generous total is not the least cooking time. */
const PARTIAL_TIME_PATTERN =
  /\b(boil hard|first boiled|soak|reheat)\b[^,]*?\d+ (min|h)\b|\d+ (min|h) in all/gi;
const PRESSURE_PATTERN = /\bpressure\b/i;
const PART_BOUNDARY_PATTERN = /,? and (?=[^,]*\d+ (?:min|h)\b)|, (?=\d)/;
const MINIMUM_PATTERN = /\bat least\b/i;
const LEAVES_PATTERN = /\b(the|their|its) (large )?leaves\b/i;

const isLeaf = ({ key }: Ingredient): boolean => key.endsWith('_leaves');

/**
 * Compares an entry's cooking times with the dictionary's `min_cook_minutes`. A time given as
 * "at least" must equal it, and any other may not be shorter.
 */
export const listCookingTimeFaults = (
  entry: KnowledgeEntry,
  { listNamedFoods }: FoodIndex,
): string[] => {
  const subjects = listNamedFoods(entry.questions);
  const subjectLeaves = subjects.flatMap(({ label }) =>
    listNamedFoods([`${label.en} leaves`])
      .flatMap(listTypicalMembers)
      .filter(isLeaf),
  );
  const listCookedFoods = (part: string): Ingredient[] => {
    if (LEAVES_PATTERN.test(part)) return [...new Set(subjectLeaves)];
    const namedFoods = listNamedFoods([part]).filter(
      ({ ingredient }) => ingredient?.shopped !== false,
    );
    // "Boil it" and "cook the tuber" are about what the first question asks.
    return (namedFoods.length > 0 ? namedFoods : subjects.slice(0, 1)).flatMap(
      ({ ingredient }) => ingredient ?? [],
    );
  };

  const listSentenceFaults = (sentence: string): string[] =>
    sentence.split(PART_BOUNDARY_PATTERN).flatMap((part) => {
      const [minutes] = findDurations(part);
      if (minutes === undefined) return [];
      return listCookedFoods(part).flatMap(({ key, min_cook_minutes: min }) => {
        if (min === undefined) return [];
        const isAgreed = MINIMUM_PATTERN.test(sentence) ? minutes === min : minutes >= min;
        return isAgreed ? [] : `cooks "${key}" for ${minutes} min; its min_cook_minutes is ${min}`;
      });
    });

  return [entry, ...entry.options]
    .flatMap(({ en }) => en.split(SENTENCE_BOUNDARY_PATTERN))
    .filter((sentence) => COOKING_PATTERN.test(sentence) && !PRESSURE_PATTERN.test(sentence))
    .flatMap((sentence) => listSentenceFaults(sentence.replace(PARTIAL_TIME_PATTERN, '')));
};
