import isEqual from 'lodash/isEqual.js';
import { hashText } from '../random';
import type { WeekSettings } from '../schemas/plan';
import { type Preferences, rhythmSchema } from '../schemas/profile';

const sortIfList = <Value>(value: Value): Value | unknown[] =>
  Array.isArray(value) ? [...value].sort() : value;

const DEFAULT_RHYTHM: Record<string, unknown> = rhythmSchema.parse({});
/** A week follows these without new dishes. */
const UNKEYED_SETTINGS = ['appetite', 'shopping_country'];

/**
 * Changes whenever a preference that affects the choice of dishes changes. A setting at its default
 * adds nothing, so adding a setting does not change the key of stored plans. Only a key of format 1
 * holds a `householdSize`.
 */
export const getPreferencesKey = (
  preferences: Preferences,
  householdSize: number | null = null,
): string => {
  const { diet_flags, disliked, favourite_countries } = preferences;
  const answers = [householdSize, diet_flags, disliked, favourite_countries].map(sortIfList);
  if (preferences.chilli_aside) answers.push(['chilli_aside']);
  const activeSettings = Object.entries(rhythmSchema.parse(preferences))
    .filter(
      ([name, value]) => !UNKEYED_SETTINGS.includes(name) && !isEqual(value, DEFAULT_RHYTHM[name]),
    )
    .map(([name, value]) => [name, sortIfList(value)]);
  return hashText(JSON.stringify([...answers, ...activeSettings])).toString(36);
};

export const hasNewPreferences = (
  { preferences_key, household_size }: WeekSettings,
  preferences: Preferences,
): boolean =>
  [null, household_size].every((size) => getPreferencesKey(preferences, size) !== preferences_key);
