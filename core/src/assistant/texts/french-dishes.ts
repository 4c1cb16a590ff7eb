import { COUNTRY_NAMES, type CountryCode } from '../../countries';
import { formatMinutes } from '../../durations';
import type { DishType, Meal } from '../../schemas/common';
import type { DishDescription, Occasion } from './dish-description';
import { joinList, joinWords } from './format';

interface Noun {
  singular: string;
  plural: string;
  isFeminine?: boolean;
}

const NOUNS: Record<DishType, Noun> = {
  breakfast: { singular: 'petit-déjeuner', plural: 'petits-déjeuners' },
  starter: { singular: 'entrée', plural: 'entrées', isFeminine: true },
  main: { singular: 'plat', plural: 'plats' },
  side: { singular: 'accompagnement', plural: 'accompagnements' },
  soup: { singular: 'soupe', plural: 'soupes', isFeminine: true },
  snack: { singular: 'en-cas', plural: 'en-cas' },
  dessert: { singular: 'dessert', plural: 'desserts' },
  drink: { singular: 'boisson', plural: 'boissons', isFeminine: true },
};

const MEAL_TIMES: Record<Meal, { undated: string; today: string; suffix: string }> = {
  breakfast: { undated: 'le petit-déjeuner', today: 'ce matin', suffix: 'matin' },
  lunch: { undated: 'le déjeuner', today: 'ce midi', suffix: 'midi' },
  dinner: { undated: 'le dîner', today: 'ce soir', suffix: 'soir' },
};

const NUMBERS = ['aucun', 'un', 'deux', 'trois', 'quatre', 'cinq', 'six', 'sept', 'huit'];
const DURATIONS: Record<number, string> = {
  15: 'un quart d’heure',
  30: 'une demi-heure',
  60: 'une heure',
  90: 'une heure et demie',
};

// biome-ignore format: a lookup table reads better as a paragraph
const COUNTRIES_WITH_DU: CountryCode[] = [
  'BF', 'BI', 'BJ', 'BW', 'CG', 'CM', 'CV', 'GA', 'GH', 'KE', 'LR', 'LS', 'MA', 'ML', 'MW', 'MZ',
  'NE', 'NG', 'RW', 'SD', 'SN', 'SS', 'TD', 'TG', 'ZW',
];
const PLURAL_COUNTRIES: CountryCode[] = ['KM', 'SC'];

/** The h is mute in "huile" and "herbes", but not in "haricots". */
const prefixWithDe = (name: string): string =>
  /^([aâeéèêiîoœu]|hu[iî]|herb|hib)/i.test(name) ? `d’${name}` : `de ${name}`;

export const formatOrigin = (country: CountryCode): string => {
  const name = COUNTRY_NAMES[country].fr;
  if (COUNTRIES_WITH_DU.includes(country)) return `du ${name}`;
  return PLURAL_COUNTRIES.includes(country) ? `des ${name}` : prefixWithDe(name);
};

const formatDuration = (minutes: number): string =>
  DURATIONS[minutes] ?? (minutes < 60 ? `${minutes} minutes` : formatMinutes(minutes));

/** "deux soupes légères du Maroc sans porc, prêtes en une demi-heure" */
export const describeDishesInFrench = (description: DishDescription): string => {
  const { count, foodLabels, refusedLabels, minutes } = description;
  const noun = NOUNS[description.dishType ?? 'main'];
  const genderEnding = noun.isFeminine ? 'e' : '';
  const pluralEnding = count > 1 ? 's' : '';
  const phrase = joinWords(
    count > 1 ? NUMBERS[count] : `${NUMBERS[count]}${genderEnding}`,
    description.isAdditional && `autre${pluralEnding}`,
    count > 1 ? noun.plural : noun.singular,
    description.isLight && `${noun.isFeminine ? 'légère' : 'léger'}${pluralEnding}`,
    description.isFestive && 'de fête',
    joinList(description.countries.map(formatOrigin), 'ou'),
    foodLabels.length > 0 && `à base ${joinList(foodLabels.map(prefixWithDe), 'et')}`,
    refusedLabels.length > 0 && `sans ${joinList(refusedLabels, 'ni')}`,
  );
  if (minutes === null) return phrase;
  const separator = foodLabels.length + refusedLabels.length > 0 ? ', ' : ' ';
  return `${phrase}${separator}prêt${genderEnding}${pluralEnding} en ${formatDuration(minutes)}`;
};

export const describeOccasionInFrench = ({ day, meal }: Occasion): string => {
  if (day === null) return meal ? `pour ${MEAL_TIMES[meal].undated}` : '';
  if (day === 'today') return `pour ${meal ? MEAL_TIMES[meal].today : 'aujourd’hui'}`;
  const dayName = day === 'tomorrow' ? 'demain' : day.weekday;
  return joinWords('pour', dayName, meal && MEAL_TIMES[meal].suffix);
};

export const describeDishTypeInFrench = (dishType: DishType): string =>
  `les ${NOUNS[dishType].plural}`;

export const describeHouseholdInFrench = (size: number): string =>
  size < NUMBERS.length ? `pour vous ${NUMBERS[size]}` : 'pour toute la maisonnée';
