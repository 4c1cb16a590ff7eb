import { COUNTRY_NAMES, type CountryCode } from '../../countries';
import { formatMinutes } from '../../durations';
import type { DishType, Meal } from '../../schemas/common';
import type { DishDescription, Occasion } from './dish-description';
import { joinList, joinWords } from './format';

const NOUNS: Record<DishType, [singular: string, plural: string]> = {
  breakfast: ['breakfast', 'breakfasts'],
  starter: ['starter', 'starters'],
  main: ['dish', 'dishes'],
  side: ['side dish', 'side dishes'],
  soup: ['soup', 'soups'],
  snack: ['snack', 'snacks'],
  dessert: ['dessert', 'desserts'],
  drink: ['drink', 'drinks'],
};

const MEALS_TODAY: Record<Meal, string> = {
  breakfast: 'this morning',
  lunch: 'lunch today',
  dinner: 'tonight',
};

const NUMBERS = ['no', 'a', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];
const DURATIONS: Record<number, string> = {
  30: 'half an hour',
  60: 'an hour',
  90: 'an hour and a half',
};
const COUNTRIES_WITH_ARTICLE: CountryCode[] = ['CF', 'KM', 'SC'];

export const formatCountry = (country: CountryCode): string =>
  joinWords(COUNTRIES_WITH_ARTICLE.includes(country) && 'the', COUNTRY_NAMES[country].en);

const formatDuration = (minutes: number): string =>
  DURATIONS[minutes] ?? (minutes < 60 ? `${minutes} minutes` : formatMinutes(minutes));

/** "two light soups from Morocco without pork, ready in half an hour" */
export const describeDishesInEnglish = (description: DishDescription): string => {
  const { count, countries, foodLabels, refusedLabels, minutes } = description;
  const [singular, plural] = NOUNS[description.dishType ?? 'main'];
  const additionalCount = count === 1 ? 'another' : `${NUMBERS[count]} more`;
  const refusalLink = foodLabels.length > 0 ? 'but no' : 'without';
  const phrase = joinWords(
    description.isAdditional ? additionalCount : NUMBERS[count],
    description.isLight && 'light',
    description.isFestive && 'festive',
    count > 1 ? plural : singular,
    countries.length > 0 && `from ${joinList(countries.map(formatCountry), 'or')}`,
    foodLabels.length > 0 && `with ${joinList(foodLabels, 'and')}`,
    refusedLabels.length > 0 && `${refusalLink} ${joinList(refusedLabels, 'or')}`,
  );
  if (minutes === null) return phrase;
  const separator = foodLabels.length + refusedLabels.length > 0 ? ', ' : ' ';
  return `${phrase}${separator}ready in ${formatDuration(minutes)}`;
};

export const describeOccasionInEnglish = ({ day, meal }: Occasion): string => {
  if (day === null) return meal ? `for ${meal}` : '';
  if (day === 'today') return `for ${meal ? MEALS_TODAY[meal] : 'today'}`;
  if (day === 'tomorrow') return joinWords('for', meal, 'tomorrow');
  return joinWords('for', day.weekday, meal);
};

export const describeDishTypeInEnglish = (dishType: DishType): string => NOUNS[dishType][1];

export const describeHouseholdInEnglish = (size: number): string =>
  size < NUMBERS.length ? `for the ${NUMBERS[size]} of you` : 'for the whole household';
