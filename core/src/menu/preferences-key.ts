import { hashText } from '../random';
import { type Preferences, rhythmSchema } from '../schemas/profile';

const sortIfList = <Value>(value: Value): Value | unknown[] =>
  Array.isArray(value) ? [...value].sort() : value;

/**
 * Changes whenever a preference that affects the menu changes. A rhythm setting that is off adds
 * nothing, so adding a setting does not change the key of stored plans.
 */
export const getPreferencesKey = (preferences: Preferences): string => {
  const { household_size, diet_flags, disliked, favourite_countries } = preferences;
  const answers = [household_size, diet_flags, disliked, favourite_countries].map(sortIfList);
  const activeSettings = Object.entries(rhythmSchema.parse(preferences))
    .filter(([, value]) => (Array.isArray(value) ? value.length > 0 : Boolean(value)))
    .map(([name, value]) => [name, sortIfList(value)]);
  return hashText(JSON.stringify([...answers, ...activeSettings])).toString(36);
};
