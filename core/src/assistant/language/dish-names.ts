import { stemWord } from '../../text';
import type { AssistantIndex } from '../assistant-index';
import { hasNameWords, listWordKeys, toNameKey } from './dish-index';
import { filterByKind, type Segment } from './tags';

const MAX_NAME_SEGMENT_COUNT = 8;
const MIN_PROPER_WORD_LENGTH = 3;
/** Names match in any word order, so "porc dans le ravitoto" must not be read as one. */
const CLAUSE_WORDS = ['dans', 'est', 'pour', 'ou', 'in', 'is', 'has', 'have', 'get', 'for', 'or'];

/** A catalogue name made only of ordinary food words, such as "riz au poulet". */
export interface DescriptiveName {
  wordKeys: string[];
  segments: Segment[];
}

export interface DishNames {
  /** The input, with each proper name merged into one `dish` segment. */
  segments: Segment[];
  descriptiveNames: DescriptiveName[];
}

const isNameEdge = (segment: Segment | undefined): boolean =>
  segment !== undefined && !['filler', 'marker', 'boundary'].includes(segment.kind);

const breaksName = (segment: Segment): boolean =>
  segment.kind === 'boundary' ||
  (segment.kind === 'filler' && CLAUSE_WORDS.includes(segment.word)) ||
  (segment.kind === 'marker' && segment.marker !== 'with');

const isProperWord = (segment: Segment, index: AssistantIndex): boolean =>
  segment.kind === 'unknown' &&
  segment.word.length >= MIN_PROPER_WORD_LENGTH &&
  !index.isOrdinaryWord(segment.word) &&
  [segment.word, stemWord(segment.word), `${segment.word}s`].some((word) =>
    index.dishes.words.has(word),
  );

/** "Egusi soup" names a dish even when every title goes on: "Egusi soup with eba". */
const isFoodWithForm = (parts: Segment[]): boolean => {
  const kinds = parts.map(({ kind }) => kind).filter((kind) => kind !== 'filler');
  return (
    kinds.length === 2 &&
    kinds.includes('food') &&
    (kinds.includes('dish_type') || kinds.includes('style'))
  );
};

/** Finds the longest dish name at the start of `segments`. */
const findLeadingName = (
  segments: Segment[],
  tokens: string[],
  index: AssistantIndex,
): (DescriptiveName & { isProper: boolean }) | undefined => {
  const [first] = segments;
  if (!first || !isNameEdge(first)) return undefined;
  for (let count = Math.min(MAX_NAME_SEGMENT_COUNT, segments.length); count > 1; count -= 1) {
    const parts = segments.slice(0, count);
    if (!isNameEdge(parts.at(-1)) || parts.some(breaksName)) continue;
    const wordKeys = listWordKeys(tokens.slice(first.start, parts.at(-1)?.end));
    const cards =
      index.dishes.cardsByName.get(toNameKey(wordKeys)) ??
      (isFoodWithForm(parts)
        ? index.dishes.cards.filter((card) => hasNameWords(card, wordKeys, index.dishes))
        : []);
    if (cards.length === 0) continue;
    // "Ginger beer" holds no beer, so its words do not describe it.
    const isLiteral = filterByKind(parts, 'food').every(({ food }) =>
      cards.some((card) => food.members.some(({ key }) => card.ingredient_keys.includes(key))),
    );
    const isProper = !isLiteral || parts.some(({ kind }) => kind === 'unknown');
    return { wordKeys, segments: parts, isProper };
  }
  const wordKeys = listWordKeys(tokens.slice(first.start, first.end));
  if (isProperWord(first, index)) return { wordKeys, segments: [first], isProper: true };
  // The dish must use the food: garri only sounds like gaari, a millet porridge.
  const namesakes = index.dishes.cardsByName.get(toNameKey(wordKeys)) ?? [];
  const isDishToo =
    first.kind === 'food' &&
    namesakes.some((card) =>
      first.food.members.some(({ key }) => card.ingredient_keys.includes(key)),
    );
  return isDishToo ? { wordKeys, segments: [first], isProper: false } : undefined;
};

export const findDishNames = (
  segments: Segment[],
  tokens: string[],
  index: AssistantIndex,
): DishNames => {
  const result: DishNames = { segments: [], descriptiveNames: [] };
  for (let offset = 0; offset < segments.length;) {
    const name = findLeadingName(segments.slice(offset), tokens, index);
    const parts = name?.segments ?? segments.slice(offset, offset + 1);
    if (name?.isProper) {
      const span = { start: parts[0]?.start ?? 0, end: parts.at(-1)?.end ?? 0 };
      result.segments.push({ kind: 'dish', wordKeys: name.wordKeys, ...span });
    } else {
      result.segments.push(...parts);
      if (name) result.descriptiveNames.push(name);
    }
    offset += parts.length;
  }
  return result;
};

/** Adds the message's other rare words to `wordKeys`, as long as some dish still has them all. */
export const extendDishName = (
  wordKeys: string[],
  segments: Segment[],
  index: AssistantIndex,
): string[] => {
  const rareWords = filterByKind(segments, 'unknown')
    .map(({ word }) => word)
    .filter((word) => !index.isOrdinaryWord(word));
  const otherKeys = [
    ...listWordKeys(rareWords),
    ...filterByKind(segments, 'dish').flatMap((dish) => dish.wordKeys),
  ];
  const extendedKeys = [...wordKeys];
  for (const key of new Set(otherKeys)) {
    const hasDish = index.dishes.cards.some((card) =>
      hasNameWords(card, [...extendedKeys, key], index.dishes),
    );
    if (hasDish && !wordKeys.includes(key)) extendedKeys.push(key);
  }
  return extendedKeys;
};
