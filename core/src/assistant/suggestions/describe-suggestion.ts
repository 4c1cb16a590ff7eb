import type { RecipeCard } from '../../schemas/recipe';
import { SIGNATURE_DISH_IDS } from '../../signature-dishes';
import { resolveFood } from '../language/foods';
import { findServingCount } from '../language/numbers';
import { hasIntent } from '../language/parse-message';
import type { DishDescription, Occasion } from '../texts/dish-description';
import { formatName, joinList, joinSentences, joinWords } from '../texts/format';
import type { Turn } from '../turn';
import { listRequestedFoods, usesFood } from './find-matches';
import { findNamedCard } from './named-card';
import { meetsPreference } from './rank-matches';

const MAX_NAMED_COUNTRY_COUNT = 3;
const MAX_DIET_REMINDER_COUNT = 2;
const REMINDED_TAGS = ['meat', 'fish', 'pork', 'peanut', 'gluten'] as const;

const pickVariant = (variants: string[], { context }: Turn): string =>
  variants[Math.floor(context.random() * variants.length)] ?? '';

const formatFood = (name: string, turn: Turn): string =>
  formatName(resolveFood(name, turn.index.dictionary).label, turn);

/** Restates what was understood, so that the cook can correct a misreading. */
const describeRequest = (turn: Turn): DishDescription => {
  const { criteria, message, isFollowUp } = turn;
  return {
    count: 0,
    isAdditional: isFollowUp && hasIntent(message, 'another'),
    dishType: criteria.dishType,
    isLight: criteria.isLight,
    isFestive: criteria.isFestive,
    countries: criteria.countries.length <= MAX_NAMED_COUNTRY_COUNT ? criteria.countries : [],
    foodLabels: criteria.foodNames.map((name) => formatFood(name, turn)),
    refusedLabels: criteria.refusedNames.map((name) => formatFood(name, turn)),
    minutes: criteria.maxMinutes,
  };
};

const getOccasionDay = ({ criteria: { day }, context, texts }: Turn): Occasion['day'] => {
  if (day === null) return null;
  if (day === context.today) return 'today';
  return day === context.today + 1 ? 'tomorrow' : { weekday: texts.days[day] ?? '' };
};

const describeOccasion = (turn: Turn): string =>
  turn.texts.occasion({ day: getOccasionDay(turn), meal: turn.criteria.meal });

/** Guests and a stated number of people make the household's size irrelevant. */
const describeHousehold = ({ context, criteria, message, texts }: Turn): string => {
  const hasGuests =
    criteria.preferences.includes('festive') || findServingCount(message.tokens) !== null;
  return context.householdSize > 1 && !hasGuests ? texts.household(context.householdSize) : '';
};

/** "Without pork" reassures about a main course, but would be absurd about a drink. */
const listDietLabels = (cards: RecipeCard[], { context, texts }: Turn): string[] =>
  cards.some(({ dish_type }) => dish_type === 'main' || dish_type === 'soup')
    ? REMINDED_TAGS.filter((tag) => context.restrictions.excludedTags.has(tag))
        .slice(0, MAX_DIET_REMINDER_COUNT)
        .map((tag) => texts.dietTags[tag])
    : [];

/** Claims only what holds for every card, since preferences and foods may be met in part. */
const describeCards = (cards: RecipeCard[], turn: Turn): string => {
  const { criteria, texts } = turn;
  const request = describeRequest(turn);
  const [first, ...others] = cards;
  if (first && criteria.dish?.isDescriptive === false)
    return texts.namedDish(formatName(first.title, turn), request.refusedLabels, others.length);
  const dishes = texts.dishes({
    ...request,
    count: cards.length,
    dishType: cards.every((card) => card.dish_type === request.dishType) ? request.dishType : null,
    isFestive: criteria.preferences.includes('festive') && cards.every((card) => card.is_festive),
    foodLabels: listRequestedFoods(criteria, turn)
      .filter((food) => cards.every((card) => usesFood(card, food)))
      .map(({ food }) => formatName(food.label, turn)),
    refusedLabels:
      request.refusedLabels.length > 0 ? request.refusedLabels : listDietLabels(cards, turn),
    minutes: request.minutes === null ? null : Math.max(...cards.map((card) => card.total_minutes)),
  });
  return joinWords(dishes, describeOccasion(turn) || describeHousehold(turn));
};

/** Returns '' when the request's own constraints are the only reason. */
const explainChoice = (cards: RecipeCard[], turn: Turn): string => {
  const { criteria, texts } = turn;
  const { favouriteIds, favouriteCountries, slots } = turn.context;
  const favourite = cards.find(({ id }) => favouriteIds.has(id));
  if (favourite) return texts.favouriteReason(formatName(favourite.title, turn));
  if (criteria.dish?.isDescriptive === false) {
    const leadsWithSignature = cards.length > 1 && SIGNATURE_DISH_IDS.has(cards[0]?.id ?? '');
    return leadsWithSignature ? texts.signatureReason : '';
  }
  const metPreference = criteria.preferences
    .filter((preference) => preference !== 'festive')
    .find((preference) => cards.every((card) => meetsPreference(card, preference, turn)));
  if (metPreference) return texts.preferenceReasons[metPreference];
  const countries = favouriteCountries.filter((code) =>
    cards.some(({ country }) => country === code),
  );
  if (countries.length > 0 && criteria.countries.length === 0)
    return pickVariant(texts.countryReasons(countries), turn);
  const isPlanned = cards.some(({ id }) => slots.some((slot) => slot.recipe_id === id));
  return slots.length > 0 && !isPlanned ? pickVariant(texts.varietyReasons, turn) : '';
};

/** Confirms the refusals that are not foods; '' when there is none. */
const describeExclusions = (turn: Turn): string => {
  const { criteria, texts } = turn;
  const refusedCards = criteria.refusedDishes.flatMap(
    (name) => findNamedCard(name.split(' '), turn) ?? [],
  );
  const names = [
    ...refusedCards.map(({ title }) => formatName(title, turn)),
    ...criteria.refusedStyles.map((style) => texts.styles[style]),
    ...criteria.refusedDishTypes.map(texts.dishType),
    ...criteria.refusedCountries.slice(0, MAX_NAMED_COUNTRY_COUNT).map(texts.cuisine),
  ];
  return names.length > 0 ? texts.exclusions(joinList(names, texts.and)) : '';
};

export const pickOpener = (turn: Turn): string =>
  pickVariant(turn.isFollowUp ? turn.texts.followUpOpeners : turn.texts.openers, turn);

/** The cards show their own titles and times, so the text does not list them. */
export const describeSuggestion = (cards: RecipeCard[], turn: Turn): string =>
  joinSentences(
    pickVariant(turn.texts.suggestions(describeCards(cards, turn)), turn),
    describeExclusions(turn) || explainChoice(cards, turn),
  );

export const describeNoMatch = (turn: Turn): string =>
  turn.texts.noMatch(joinWords(turn.texts.dishes(describeRequest(turn)), describeOccasion(turn)));
