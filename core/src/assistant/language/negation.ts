import { OPPOSITE_QUALITIES } from '../vocabulary/constraints';
import { isContextWord } from '../vocabulary/context-words';
import type { Marker } from '../vocabulary/markers';
import type { Segment } from './tags';

const FORWARD_MARKERS: Marker[] = ['without', 'not', 'excess', 'dislike', 'allergy'];
const OBJECT_KINDS: Segment['kind'][] = [
  'food',
  'dish',
  'place',
  'dish_type',
  'style',
  'quality',
  'diet',
];
const PERSON_WORDS = 'me m moi lui nous mon ma mes my him her us'.split(' ');
/** A longer clause tells a story, and its pronoun seldom relates to the food. */
const MAX_HARM_CLAUSE_LENGTH = 8;
const REQUEST_WORDS = ['which', 'what', 'quel', 'recipe', 'recette'];
const CLEFT_WORDS = ['est', 'y', 'is', 'its', 'na'];
const NEGATIVE_AUXILIARIES = ['ne', 'n', 'will', 'would', 'do', 'does'];
const RELATIVE_PRONOUNS = ['qui', 'that', 'which', 'wey'];
const CONJUNCTIONS = ['et', 'ou', 'and', 'or'];

const isMarker = (segment: Segment | undefined, ...markers: Marker[]): boolean =>
  segment?.kind === 'marker' && markers.includes(segment.marker);

export const isRefusalMarker = (segment: Segment): boolean =>
  isMarker(segment, 'suffix', ...FORWARD_MARKERS);

const isEdible = ({ kind }: Segment): boolean => kind === 'food' || kind === 'dish';

const isWord = (segment: Segment | undefined, words: string[]): boolean =>
  segment?.kind === 'filler' && words.includes(segment.word);

const isConjunction = (segment: Segment | undefined): boolean => isWord(segment, CONJUNCTIONS);

const isAdverb = (segment: Segment): boolean =>
  segment.kind === 'unknown' && /[^l]ly$|ally$|ement$/.test(segment.word);

const takeUntil = (segments: Segment[], isEnd: (segment: Segment) => boolean): Segment[] => {
  const endIndex = segments.findIndex(isEnd);
  return endIndex < 0 ? segments : segments.slice(0, endIndex);
};

const takeClause = (segments: Segment[]): Segment[] =>
  takeUntil(segments, ({ kind }) => kind === 'boundary');

/** After a comma, "garlic" and "garlic or ginger tonight" go on with a list; "a fish soup" does not. */
const continuesList = (following: Segment[]): boolean => {
  const clause = takeClause(following);
  const content = clause.filter(({ kind }) => kind !== 'filler');
  const [first, second] = content;
  if (first?.kind !== 'food') return false;
  if (clause.some(isConjunction)) return true;
  if (clause.some((segment) => 'word' in segment && REQUEST_WORDS.includes(segment.word)))
    return false;
  const startsRequest = second && ['dish', 'dish_type', 'style'].includes(second.kind);
  return !startsRequest && !clause.some((segment) => isMarker(segment, 'reset'));
};

/** Returns the segments that `marker` negates among those that follow it. */
const findForwardScope = (marker: Marker, following: Segment[]): Segment[] => {
  const scope: Segment[] = [];
  for (const [index, segment] of following.entries()) {
    const hasFood = scope.some(isEdible);
    if (segment.kind === 'boundary' && !(hasFood && continuesList(following.slice(index + 1))))
      break;
    if (isMarker(segment, 'reset', 'neutral')) break;
    if (isMarker(segment, 'desire', ...FORWARD_MARKERS) && scope.length > 0) break;
    // "Sans piment avec du poulet" asks for chicken; "I don't want soup with fish" refuses fish.
    const isComplete =
      (hasFood && (marker === 'without' || marker === 'allergy')) ||
      scope.at(-1)?.kind === 'quality';
    if (isMarker(segment, 'with') && isComplete) break;
    // "Pas cher et rapide" asks for a quick dish.
    const isPositiveQuality =
      segment.kind === 'quality' && !(segment.quality in OPPOSITE_QUALITIES);
    const isDirectObject =
      scope.length === 0 || (isConjunction(following[index - 1]) && !isPositiveQuality);
    if (segment.kind === 'food' || (isDirectObject && OBJECT_KINDS.includes(segment.kind))) {
      scope.push(segment);
    }
  }
  return scope;
};

/** Returns the nearest list of foods in `preceding`, which is ordered from the marker backwards. */
const findNearestFoods = (preceding: Segment[]): Segment[] => {
  const startIndex = preceding.findIndex(isEdible);
  if (startIndex < 0) return [];
  return takeUntil(
    preceding.slice(startIndex),
    (segment) => !isEdible(segment) && segment.kind !== 'filler' && segment.kind !== 'boundary',
  ).filter(isEdible);
};

/** "Egg and nut free" refuses both; "chicken, nut free" and "chicken nut free" refuse only nuts. */
const findAdjacentFoods = (preceding: Segment[]): Segment[] => {
  const [nearest, separator] = preceding;
  if (nearest?.kind !== 'food') return [];
  return [nearest, ...(isConjunction(separator) ? findNearestFoods(preceding.slice(1, 8)) : [])];
};

const findAllergyScope = (preceding: Segment[], following: Segment[]): Segment[] => {
  const [next] = following;
  const hasPreposition = next?.kind === 'filler' && ['to', 'a', 'au', 'aux'].includes(next.word);
  const isCompound = preceding[0]?.kind === 'food' && !hasPreposition;
  const scope = [
    ...(isCompound ? findNearestFoods(preceding) : []),
    ...findForwardScope('allergy', following),
  ];
  // When the allergen is not beside the word, any food in the message may be it.
  return scope.some(isEdible)
    ? scope
    : [...preceding, ...following].filter(({ kind }) => kind === 'food');
};

/**
 * "Chicken that won't take long" describes the chicken. "Fish that doesn't suit me" and "it's fish
 * that won't do" refuse the fish.
 */
const isDescriptiveClause = (preceding: Segment[], following: Segment[]): boolean => {
  const clause = takeClause(preceding);
  const subject = clause.find((segment) => !isWord(segment, NEGATIVE_AUXILIARIES));
  return (
    isWord(subject, RELATIVE_PRONOUNS) &&
    !clause.some((segment) => isWord(segment, CLEFT_WORDS)) &&
    !takeClause(following).some((segment) => isWord(segment, PERSON_WORDS))
  );
};

/** In "montre-moi le garba non", the last word insists on the dish just asked for. */
const followsRequestedDish = (preceding: Segment[]): boolean => {
  const [object, verb] = takeClause(preceding).filter(({ kind }) => kind !== 'filler');
  return object?.kind === 'dish' && isMarker(verb, 'desire');
};

const findScope = (marker: Marker, preceding: Segment[], following: Segment[]): Segment[] => {
  if (marker === 'suffix') return findAdjacentFoods(preceding);
  if (marker === 'allergy') return findAllergyScope(preceding, following);
  if (!FORWARD_MARKERS.includes(marker)) return [];
  const scope = findForwardScope(marker, following);
  const [next] = takeClause(following).filter(({ kind }) => kind !== 'filler');
  // "Le poisson je n'aime pas donne-moi du poulet" can be read both ways.
  const isAmbiguous = marker === 'dislike' && isMarker(next, 'desire');
  if (marker === 'excess' || (scope.length > 0 && !isAmbiguous)) return scope;
  const isTagWord = !next && followsRequestedDish(preceding);
  if (marker === 'not' && (isTagWord || isDescriptiveClause(preceding, following))) return [];
  // With no object after it, the marker refers back: "le poisson, mon fils n'aime pas ça".
  if (marker === 'dislike' || !next) return [...scope, ...findNearestFoods(preceding)];
  if (marker === 'without' && next.kind === 'unknown') return [];
  return findNearestFoods(
    takeUntil(takeClause(preceding), (segment) => isMarker(segment, 'reset', 'desire')),
  );
};

/** A food that does something unrecognised to someone is refused: "le lait me barbouille". */
const findHarmfulFoods = (clause: Segment[]): Segment[] => {
  const subject = takeUntil(clause, ({ kind }) => kind !== 'food' && kind !== 'filler');
  const verb = clause[subject.length];
  const afterFood = clause.slice(subject.findIndex(isEdible));
  const hasPerson = afterFood.some((segment) => isWord(segment, PERSON_WORDS));
  const hasRecipient = subject.some((segment) => isWord(segment, ['pour', 'for']));
  const isHarmful =
    clause.length <= MAX_HARM_CLAUSE_LENGTH &&
    verb?.kind === 'unknown' &&
    !isContextWord(verb.word) &&
    hasPerson &&
    !hasRecipient;
  return isHarmful ? subject.filter(isEdible) : [];
};

/** "We had chicken yesterday" refuses chicken; "le riz d'hier" is a leftover to use. */
const findPastMeal = (preceding: Segment[], following: Segment[]): Segment[] => {
  const clause = [...takeClause(preceding), ...takeClause(following)];
  const hasEaten = clause.some(
    (segment) => 'word' in segment && ['manger', 'had', 'ate', 'eat'].includes(segment.word),
  );
  return hasEaten ? clause.filter(isEdible) : [];
};

/** Returns the segments that the message refuses. An ambiguous food is counted as refused. */
export const findNegatedSegments = (segments: Segment[]): Set<Segment> =>
  new Set(
    segments.flatMap((segment, index) => {
      const preceding = segments.slice(0, index).reverse();
      const following = segments.slice(index + 1);
      if (isMarker(segment, 'past')) return findPastMeal(preceding, following);
      if (segment.kind === 'marker') return findScope(segment.marker, preceding, following);
      const startsClause = takeClause(preceding).length === 0;
      return startsClause ? findHarmfulFoods(takeClause([segment, ...following])) : [];
    }),
  );

/** Returns the words outside every vocabulary that directly follow a refusal: "sans kiwi". */
export const findUnknownRefusals = (segments: Segment[]): string[] => {
  const content = segments.filter((segment) => segment.kind !== 'filler' && !isAdverb(segment));
  return content.flatMap((segment, index) =>
    segment.kind === 'unknown' && isMarker(content[index - 1], 'without', 'dislike', 'allergy')
      ? segment.word
      : [],
  );
};
