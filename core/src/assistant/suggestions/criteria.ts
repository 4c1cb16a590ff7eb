import intersection from 'lodash/intersection.js';
import union from 'lodash/union.js';
import type { CountryCode } from '../../countries';
import { findTimeLimit } from '../language/numbers';
import { hasIntent, hasSegment, type Message } from '../language/parse-message';
import { filterByKind } from '../language/tags';
import {
  type ConversationState,
  type Criteria,
  EMPTY_CRITERIA,
  type RelaxableConstraint,
} from '../state';
import type { AssistantContext } from '../types';
import { OPPOSITE_QUALITIES, type Quality } from '../vocabulary/constraints';

const QUICK_MINUTES = 30;
const SUNDAY = 6;
const PREFERENCES = ['easy', 'cheap', 'heavy', 'children'] as const;
const SPEAKER_ORIGIN_PATTERN =
  /\b(suis|sommes|habite|vis|i am|we are|live|i be)( (a|au|en|de|du|d|in|from))?$/;
const CONTINUATION_WORDS = ['et', 'mais', 'avec', 'ou', 'non', 'and', 'but', 'with', 'or', 'ok'];

const preferNonEmpty = <Item>(items: Item[], fallback: Item[]): Item[] =>
  items.length > 0 ? items : fallback;

const listQualities = ({ affirmed, negated }: Message): Quality[] => [
  ...filterByKind(affirmed, 'quality').map(({ quality }) => quality),
  ...filterByKind(negated, 'quality').flatMap(({ quality }) => OPPOSITE_QUALITIES[quality] ?? []),
];

/** "I'm Nigerian but want something from Senegal" asks for Senegal; "congolais de Kinshasa" for one Congo. */
const findCountries = ({ affirmed, tokens }: Message): CountryCode[] => {
  const places = filterByKind(affirmed, 'place');
  const requestedPlaces = places.filter(
    ({ start }) => !SPEAKER_ORIGIN_PATTERN.test(tokens.slice(0, start).join(' ')),
  );
  const countryLists = preferNonEmpty(requestedPlaces, places).map(({ countries }) => countries);
  return preferNonEmpty(intersection(...countryLists), union(...countryLists));
};

/** In "rice, rice every day: a dinner without rice", the refusal wins over the mentions. */
const listRequestedNames = ({ affirmed, negated }: Message): string[] => {
  const refusedKeys = filterByKind(negated, 'food').map(({ food }) => food.key);
  const requested = filterByKind(affirmed, 'food').filter(
    ({ food }) => !refusedKeys.includes(food.key),
  );
  return union(requested.map(({ food }) => food.name));
};

/** Whoever eats neither meat nor fish does not expect prawns. */
const listRefusedNames = ({ negated, refusedNames }: Message): string[] => {
  const keys = filterByKind(negated, 'food').map(({ food }) => food.key);
  return keys.includes('meat') && keys.includes('fish')
    ? union(refusedNames, ['shellfish'])
    : refusedNames;
};

/** Returns the day meant, counted from this Monday. It is over 6 for a day of next week. */
const findDayOffset = ({ segments }: Message, today: number): number | null => {
  const weekday = filterByKind(segments, 'day').at(-1);
  const relativeDay = filterByKind(segments, 'relative_day').at(-1);
  if (weekday) return weekday.day;
  if (relativeDay) return today + relativeDay.offset;
  return filterByKind(segments, 'time_of_day').length > 0 ? today : null;
};

/** Reads the constraints of one message. Of two meals the last wins, since context comes first. */
export const readCriteria = (message: Message, today: number): Criteria => {
  const { affirmed, negated, dish } = message;
  const qualities = listQualities(message);
  const mealSegment =
    filterByKind(affirmed, 'meal').at(-1) ?? filterByKind(affirmed, 'time_of_day').at(-1);
  const isSunday = filterByKind(affirmed, 'day').some(({ day }) => day === SUNDAY);
  return {
    day: findDayOffset(message, today),
    meal: mealSegment?.meal ?? null,
    maxMinutes:
      findTimeLimit(message.tokens) ?? (qualities.includes('quick') ? QUICK_MINUTES : null),
    isLight: qualities.includes('light') || hasIntent(message, 'lighter'),
    // A mere occasion ("guests tonight") is a preference; only "a Sunday dish" filters.
    isFestive: hasIntent(message, 'festive_dish') && dish?.isDescriptive !== false,
    countries: findCountries(message),
    dishType: filterByKind(affirmed, 'dish_type').at(-1)?.dishType ?? null,
    styles: union(filterByKind(affirmed, 'style').map(({ style }) => style)),
    dish,
    foodNames: listRequestedNames(message),
    preferences: [
      ...PREFERENCES.filter((preference) => qualities.includes(preference)),
      ...(isSunday || qualities.includes('festive') ? (['festive'] as const) : []),
    ],
    refusedNames: listRefusedNames(message),
    refusedDishes: filterByKind(negated, 'dish').map(({ wordKeys }) => wordKeys.join(' ')),
    refusedCountries: filterByKind(negated, 'place').flatMap(({ countries }) => countries),
    refusedDishTypes: filterByKind(negated, 'dish_type').map(({ dishType }) => dishType),
    refusedStyles: filterByKind(negated, 'style').map(({ style }) => style),
  };
};

export const hasConstraint = (message: Message): boolean =>
  hasSegment(message, 'food', 'dish', 'place', 'dish_type', 'style', 'diet') ||
  listQualities(message).some(
    (quality) => quality === 'heavy' || !(quality in OPPOSITE_QUALITIES),
  ) ||
  findTimeLimit(message.tokens) !== null;

export const hasMealTime = (message: Message): boolean =>
  hasSegment(message, 'meal', 'time_of_day', 'day', 'relative_day');

/** True when the message amends the previous request instead of starting a new one. */
export const isFollowUpMessage = (message: Message, previous: ConversationState): boolean => {
  if (!previous.criteria) return false;
  if (previous.offer && hasIntent(message, 'yes')) return true;
  const isConstrained = hasConstraint(message) || hasMealTime(message);
  if (hasIntent(message, 'another', 'quicker', 'lighter'))
    return (
      isConstrained ||
      message.unknownWords.length <= 2 ||
      !hasIntent(message, 'question', 'off_topic')
    );
  if (!isConstrained)
    return filterByKind(message.segments, 'marker').some(({ marker }) => marker === 'dislike');
  if (hasIntent(message, 'continuation') || CONTINUATION_WORDS.includes(message.tokens[0] ?? ''))
    return true;
  const namesSubject = message.affirmed.some(({ kind }) =>
    ['dish', 'dish_type', 'meal', 'time_of_day'].includes(kind),
  );
  const onlyRefuses =
    message.refusedNames.length > 0 &&
    !message.affirmed.some(({ kind }) => ['food', 'place', 'style', 'quality'].includes(kind));
  // A time limit alone, however it is worded, narrows the last request.
  const onlyLimitsTime =
    findTimeLimit(message.tokens) !== null && !hasSegment(message, 'food', 'place');
  return (
    !namesSubject && (onlyRefuses || onlyLimitsTime || !hasIntent(message, 'request', 'eating'))
  );
};

export const relaxCriteria = (criteria: Criteria, constraint: RelaxableConstraint): Criteria => ({
  ...criteria,
  [constraint]: EMPTY_CRITERIA[constraint],
});

const mergeCriteria = (base: Criteria, update: Criteria): Criteria => ({
  day: update.day ?? base.day,
  meal: update.meal ?? base.meal,
  maxMinutes: update.maxMinutes ?? base.maxMinutes,
  isLight: update.isLight || base.isLight,
  isFestive: update.isFestive || base.isFestive,
  countries: preferNonEmpty(update.countries, base.countries).filter(
    (country) => !update.refusedCountries.includes(country),
  ),
  dishType: update.dishType ?? (update.refusedDishTypes.length > 0 ? null : base.dishType),
  styles: preferNonEmpty(update.styles, base.styles).filter(
    (style) => !update.refusedStyles.includes(style),
  ),
  dish: update.dish ?? base.dish,
  foodNames: preferNonEmpty(update.foodNames, base.foodNames).filter(
    (name) => !update.refusedNames.includes(name),
  ),
  preferences: union(base.preferences, update.preferences),
  refusedNames: union(base.refusedNames, update.refusedNames),
  refusedDishes: union(base.refusedDishes, update.refusedDishes),
  refusedCountries: union(base.refusedCountries, update.refusedCountries),
  refusedDishTypes: union(base.refusedDishTypes, update.refusedDishTypes),
  refusedStyles: union(base.refusedStyles, update.refusedStyles),
});

export const amendCriteria = (
  message: Message,
  previous: ConversationState,
  context: AssistantContext,
): Criteria => {
  const update = readCriteria(message, context.today);
  let base = previous.criteria ?? EMPTY_CRITERIA;
  if (previous.offer && hasIntent(message, 'yes')) base = relaxCriteria(base, previous.offer);
  // "And a dessert?" keeps the occasion and the refusals, not the main course's ingredients.
  if (update.dishType || update.dish)
    base = { ...base, dish: null, dishType: null, foodNames: [], styles: [], isFestive: false };
  const listedMinutes = previous.listedIds.flatMap(
    (id) => context.catalogue.cardsById.get(id)?.total_minutes ?? [],
  );
  if (hasIntent(message, 'quicker') && findTimeLimit(message.tokens) === null) {
    update.maxMinutes = listedMinutes.length > 0 ? Math.min(...listedMinutes) - 1 : QUICK_MINUTES;
  }
  return mergeCriteria(base, update);
};
