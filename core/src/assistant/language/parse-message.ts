import partition from 'lodash/partition.js';
import type { AssistantIndex } from '../assistant-index';
import { isContextWord } from '../vocabulary/context-words';
import type { Intent } from '../vocabulary/intents';
import { POSSESSIVES } from '../vocabulary/stop-words';
import { createCorrectionFilter } from './corrections';
import { toNameKey } from './dish-index';
import { extendDishName, findDishNames } from './dish-names';
import { type Food, listAllergenNames, listCoveredKeys } from './foods';
import { findIntents } from './intents';
import { findNegatedSegments, findUnknownRefusals } from './negation';
import { filterByKind, type Segment, tagTokens } from './tags';
import { tokenizeMessage } from './tokenize';

export interface Message {
  /** In standard spelling, with typos corrected. */
  tokens: string[];
  segments: Segment[];
  affirmed: Segment[];
  negated: Segment[];
  intents: ReadonlySet<Intent>;
  /** Every food named, whether requested or refused. */
  foods: Food[];
  /** `foods` without those that are part of the dish's name. */
  foodsOutsideName: Food[];
  /** `isDescriptive` is true for a name made only of ordinary food words. */
  dish: { wordKeys: string[]; isDescriptive: boolean } | null;
  refusedNames: string[];
  /** Refused words that name nothing in the dictionary, and so filter nothing. */
  unresolvedRefusals: string[];
  /** The refusals that last for the whole conversation. */
  allergenNames: string[];
  mentionsAllergy: boolean;
  /** True when it names a fault or a way of handling food, such as "burnt" or "peel". */
  namesFault: boolean;
  /** True when an auxiliary opens a clause: "do cassava leaves need…". */
  isYesNoQuestion: boolean;
  /** The content words that belong to no constraint and no intent. */
  unknownWords: string[];
}

const YES_NO_PATTERN = /\bwhether\b|(^|\| )(do|does|has|is|are|will|should|must|doit) (?!not\b)/;

/** "Time" and "money" constrain a request only when negated. */
const isIdleQuality = (segment: Segment): boolean =>
  segment.kind === 'quality' && (segment.quality === 'slow' || segment.quality === 'costly');

const listUnknownWords = (
  tokens: string[],
  affirmed: Segment[],
  index: AssistantIndex,
): string[] => {
  const intentSpans = index.intents.findMatches(tokens);
  return affirmed
    .filter((segment) => segment.kind === 'unknown' || isIdleQuality(segment))
    .filter(({ start }) => !intentSpans.some((span) => span.start <= start && start < span.end))
    .map(({ start }) => tokens[start] ?? '')
    .filter((word) => word.length > 2 && !isContextWord(word));
};

/** Of several dish words, a whole name is likelier to be meant than part of one. */
const findProperName = (
  affirmed: Segment[],
  index: AssistantIndex,
): { wordKeys: string[] } | undefined => {
  const dishes = filterByKind(affirmed, 'dish');
  return (
    dishes.find(({ wordKeys }) => index.dishes.cardsByName.has(toNameKey(wordKeys))) ?? dishes[0]
  );
};

export const parseTokens = (tokens: string[], index: AssistantIndex): Message => {
  const { dictionary } = index;
  const { segments, descriptiveNames } = findDishNames(
    tagTokens(tokens, index.tags),
    tokens,
    index,
  );
  const negatedSet = findNegatedSegments(segments);
  const negated = segments.filter((segment) => negatedSet.has(segment));
  const affirmed = segments.filter((segment) => !negatedSet.has(segment));

  const properName = findProperName(affirmed, index);
  const descriptiveName = properName
    ? undefined
    : descriptiveNames.find(
        (candidate) => !candidate.segments.some((part) => negatedSet.has(part)),
      );
  const name = properName ?? descriptiveName;
  const foodSegments = filterByKind(segments, 'food');

  // A food inside a refused dish name is refused too: "allergic to peanut brittle".
  const refusedFoods = index.foods
    .splitTokens(tokens)
    .filter(({ start }) => negated.some((span) => span.start <= start && start < span.end))
    .flatMap(({ value }) => value ?? []);
  const [partialNames, unresolvedRefusals] = partition(
    findUnknownRefusals(segments).filter((word) => !index.isOrdinaryWord(word)),
    (word) => listCoveredKeys(word, dictionary).length > 0,
  );
  const foodNames = [
    ...refusedFoods.flatMap((food) => [food.name, ...food.otherNames]),
    ...partialNames,
  ];
  const dietNames = filterByKind(segments, 'diet').flatMap(({ refusedNames }) => refusedNames);
  const mentionsAllergy = filterByKind(segments, 'marker').some(
    ({ marker }) => marker === 'allergy',
  );
  const allergenNames = mentionsAllergy
    ? [...foodNames, ...refusedFoods.flatMap((food) => listAllergenNames(food, dictionary))]
    : [];

  return {
    tokens,
    segments,
    affirmed,
    negated,
    intents: findIntents(tokens, segments, index),
    foods: foodSegments.map(({ food }) => food),
    foodsOutsideName: foodSegments
      .filter((segment) => !descriptiveName?.segments.includes(segment))
      .map(({ food }) => food),
    dish: name
      ? {
          wordKeys: properName
            ? extendDishName(properName.wordKeys, affirmed, index)
            : name.wordKeys,
          isDescriptive: !properName,
        }
      : null,
    refusedNames: [...new Set([...foodNames, ...dietNames, ...allergenNames])],
    unresolvedRefusals,
    allergenNames,
    mentionsAllergy,
    namesFault: index.listTerms(tokens).some(({ role }) => role === 'aspect'),
    isYesNoQuestion: YES_NO_PATTERN.test(tokens.join(' ')),
    unknownWords: listUnknownWords(tokens, affirmed, index),
  };
};

export const parseMessage = (text: string, index: AssistantIndex): Message => {
  const tokens = tokenizeMessage(text);
  return parseTokens(
    index.correctSpelling(tokens, createCorrectionFilter(text, tokens, index)),
    index,
  );
};

export const hasIntent = ({ intents }: Message, ...candidates: Intent[]): boolean =>
  candidates.some((intent) => intents.has(intent));

export const hasSegment = ({ segments }: Message, ...kinds: Segment['kind'][]): boolean =>
  segments.some(({ kind }) => kinds.includes(kind));

export const asksQuestion = (message: Message): boolean =>
  message.isYesNoQuestion ||
  hasIntent(message, 'question', 'open_question', 'definition', 'trouble');

/** "It's so cold, I need a hot soup" asks for a dish, whichever entry shares its other words. */
export const wishesForDish = (message: Message): boolean =>
  hasIntent(message, 'dish_wish', 'using_up') &&
  !hasIntent(message, 'explanation', 'substitute') &&
  !(message.namesFault && describesOwnDish(message) && !hasIntent(message, 'eating', 'using_up'));

/** True for "my stew…" and "mon foufou…": the cook already has a dish and is not asking for one. */
export const describesOwnDish = ({ segments, tokens }: Message): boolean =>
  segments.some(
    ({ kind, start }) =>
      ['food', 'dish', 'style', 'dish_type'].includes(kind) &&
      POSSESSIVES.includes(tokens[start - 1] ?? ''),
  );
