import type { CountryCode } from '../countries';
import { type DishType, documentIdSchema, type Locale, type Meal } from '../schemas/common';
import { type DishArt, strictDishArtSchema } from '../schemas/dish-art';
import { recipeContentSchema } from '../schemas/recipe';
import { type Frequency, type Occasion, recipeFactsSchema } from '../schemas/recipe-facts';
import { toMatchKey } from '../text';
import { parseMinutes, parseNumber } from './lines';
import { findCountry } from './parse-country';

// Each parser returns `null` for a value that it cannot read for sure.

/** The French name, the English name, then synonyms. */
export type ValueNames = [string, string, ...string[]];

export const DISH_TYPE_NAMES: Record<DishType, ValueNames> = {
  breakfast: ['petit-déjeuner', 'breakfast', 'brunch'],
  starter: ['entrée', 'starter', 'appetizer', 'appetiser', 'hors-d’œuvre'],
  main: ['plat', 'main', 'plat principal', 'plat de résistance', 'main dish', 'main course'],
  side: ['garniture', 'side', 'accompagnement', 'side dish'],
  soup: ['soupe', 'soup', 'potage'],
  snack: ['en-cas', 'snack', 'encas', 'goûter'],
  dessert: ['dessert', 'dessert'],
  drink: ['boisson', 'drink', 'beverage'],
};

export const MEAL_NAMES: Record<Meal, ValueNames> = {
  breakfast: ['petit-déjeuner', 'breakfast', 'matin'],
  lunch: ['déjeuner', 'lunch', 'midi'],
  dinner: ['dîner', 'dinner', 'soir', 'supper'],
};

export const FREQUENCY_NAMES: Record<Frequency, ValueNames> = {
  everyday: ['courant', 'everyday', 'quotidien', 'every day'],
  sometimes: ['de temps en temps', 'sometimes', 'parfois'],
  regional: ['régional', 'regional'],
  rare: ['rare', 'rare'],
};

export const OCCASION_NAMES: Record<Occasion, ValueNames> = {
  suhoor: ['souhour', 'suhoor', 'shour'],
  iftar: ['iftar', 'iftar', 'ftour', 'ndogou'],
  friday: ['vendredi', 'Friday'],
  eid_fitr: ['Aïd el-Fitr', 'Eid al-Fitr', 'eid fitr', 'Korité'],
  eid_adha: ['Aïd el-Kébir', 'Eid al-Adha', 'eid adha', 'Tabaski'],
  christmas: ['Noël', 'Christmas'],
  easter: ['Pâques', 'Easter'],
  ceremony: ['cérémonie', 'ceremony'],
};

export const BOOLEAN_NAMES: Record<'true' | 'false', ValueNames> = {
  true: ['oui', 'yes', 'vrai', 'true', '1', 'x', 'y', 'o'],
  false: ['non', 'no', 'faux', 'false', '0', 'n'],
};

const SERVINGS_WORDS_PATTERN =
  /\b(?:pour|for|serves|personnes?|pers|parts?|portions?|couverts?|people|persons?|servings?)\b(?:\(s\)|[.:])?/gi;
export const UPPER_BOUND_PATTERN = /(?<=\d) ?(?:[-–]|à|to|ou|or) ?\d+/i;
const DAYS_WORD_PATTERN = / ?(?:jours?|j|days?|d)$/i;

export const splitValues = (text: string): string[] =>
  text
    .split(/[,;|\n]/)
    .map((part) => part.trim())
    .filter(Boolean);

export const getValueName = ([french, english]: ValueNames, locale: Locale): string =>
  locale === 'fr' ? french : english;

export const createFinder = <Value extends string>(
  names: Record<Value, ValueNames>,
): ((text: string) => Value | undefined) => {
  const valuesByKey = new Map(
    (Object.keys(names) as Value[]).flatMap((value) =>
      names[value].map((name) => [toMatchKey(name), value] as const),
    ),
  );
  return (text) => valuesByKey.get(toMatchKey(text));
};

const findDishType = createFinder(DISH_TYPE_NAMES);
const findMeal = createFinder(MEAL_NAMES);
const findFrequency = createFinder(FREQUENCY_NAMES);
const findOccasion = createFinder(OCCASION_NAMES);
const findBoolean = createFinder(BOOLEAN_NAMES);

/** Sites list several labels ("African, Senegalese"). The known ones must agree. */
const getOnlyValue = <Value>(candidates: (Value | null | undefined)[]): Value | null => {
  const [first = null, ...others] = new Set(candidates.flatMap((value) => value ?? []));
  return others.length === 0 ? (first as Value | null) : null;
};

export const parseCountry = (text: string): CountryCode | null =>
  getOnlyValue(splitValues(text).map(findCountry));

export const parseDishType = (text: string): DishType | null =>
  getOnlyValue(splitValues(text).map(findDishType));

const parseNames = <Value>(
  text: string,
  findValue: (name: string) => Value | undefined,
): Value[] | null => {
  const values = splitValues(text.replace(/ (?:et|and) |[/&+]/gi, ',')).map(findValue);
  return values.every((value) => value !== undefined) ? [...new Set(values)] : null;
};

export const parseMeals = (text: string): Meal[] | null => parseNames(text, findMeal);

export const parseOccasions = (text: string): Occasion[] | null => parseNames(text, findOccasion);

export const parseFrequency = (text: string): Frequency | null => findFrequency(text) ?? null;

export const parseKeepsDays = (text: string): number | null =>
  recipeFactsSchema.shape.keeps_days.safeParse(parseNumber(text.replace(DAYS_WORD_PATTERN, '')))
    .data ?? null;

/** Every id holds a hyphen. Without that test, "riz" would be taken for one. */
export const parseRecipeId = (text: string): string | null =>
  text.includes('-') ? (documentIdSchema.safeParse(text).data ?? null) : null;

export const parseRecipeIds = (text: string): string[] | null =>
  recipeFactsSchema.shape.pairing_ids.safeParse(splitValues(text).map(parseRecipeId)).data ?? null;

export const parseBoolean = (text: string): boolean | null => {
  const value = findBoolean(text);
  return value ? value === 'true' : null;
};

/** "12 fritters" is not a number of servings. "4 to 6" gives 4, so that nobody goes short. */
export const parseServings = (text: string): number | null => {
  const counts = text
    .split('\n')
    .map((line) =>
      parseNumber(line.replace(SERVINGS_WORDS_PATTERN, '').replace(UPPER_BOUND_PATTERN, '')),
    );
  return recipeContentSchema.shape.base_servings.safeParse(getOnlyValue(counts)).data ?? null;
};

export const parseHours = (text: string): number | null => {
  const minutes = parseMinutes(text);
  return parseNumber(text) ?? (minutes ? minutes / 60 : null);
};

export const parseArt = (text: string): DishArt | null => {
  try {
    return strictDishArtSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};
