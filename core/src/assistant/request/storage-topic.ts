import type { Category } from '../../schemas/common';
import { listTypicalMembers } from '../language/foods';
import { findSpanAt } from '../language/phrase-matcher';
import { filterMentions, hasCue, hasMention, type Utterance } from '../language/utterance';
import type { Dialogue } from '../turn';
import { findValue } from './entities';

const PERISHABLE_CATEGORIES: Category[] = ['meat_fish', 'dairy_eggs'];
/** Rice or beans that were left out are assumed to be cooked. */
const STAPLE_CATEGORIES: Category[] = ['grains_starch', 'canned_dry'];
const COOKED_KEYS = ['cooked', 'reheat', 'sauce', 'porridge', 'juice', 'stock'];
/** These are done at room temperature on purpose. */
const PROCESS_KEYS = ['soak', 'ferment', 'rise', 'dough', 'dry', 'ripen'];

/** The appliance, and not the verb of "can I freeze it?". */
const FREEZER_PATTERN = /^(?:congel(?:o|ateur)?|freezer)$/;

const namesPerishable = (
  utterance: Utterance,
  keys: string[],
  { index, state }: Dialogue,
): boolean => {
  const ingredients = filterMentions(utterance, 'food').flatMap(({ value }) =>
    listTypicalMembers(index.foods.getFood(value)).slice(0, 1),
  );
  if (ingredients.some(({ category }) => PERISHABLE_CATEGORIES.includes(category))) return true;
  if (keys.some((key) => PROCESS_KEYS.includes(key))) return false;
  if (hasMention(utterance, 'dish') || keys.some((key) => COOKED_KEYS.includes(key))) return true;
  if (ingredients.length === 0) return hasCue(utterance, 'reference') || state.focusId !== null;
  return ingredients.some(
    ({ key, category }) => STAPLE_CATEGORIES.includes(category) && !/flour|bread/.test(key),
  );
};

/** In "we were out all day", it is not the food that was out. */
const namesWarmPlace = ({ grammarCues }: Utterance): boolean => {
  const absences = grammarCues.filter(({ value }) => value === 'person_away');
  return grammarCues.some(
    ({ value, start }) => value === 'unchilled' && !findSpanAt(absences, start),
  );
};

/** The id of the entry for food that was left out or thawed, whose usual keeping time is unsafe. */
export const findStorageTopic = (utterance: Utterance, dialogue: Dialogue): string | undefined => {
  const keys = dialogue.index.terms
    .listTerms(utterance.tokens)
    .flatMap(({ key, broaderKeys }) => [key, ...broaderKeys]);
  const wasLeftOut =
    hasCue(utterance, 'left') &&
    (hasCue(utterance, 'long_time') || keys.includes('duration')) &&
    namesWarmPlace(utterance);
  if (wasLeftOut && !keys.includes('outage') && namesPerishable(utterance, keys, dialogue))
    return 'left_out';
  const earlierTopic = dialogue.state.request && findValue(dialogue.state.request, 'topic');
  // "Even if I reheat it well?"
  if (earlierTopic === 'left_out' && keys.includes('reheat')) return 'cooking_spoiled_food';
  if (keys.includes('freeze') && hasCue(utterance, 'forgot_to_thaw'))
    return utterance.tokens.some((token) => FREEZER_PATTERN.test(token)) &&
      !namesWarmPlace(utterance)
      ? 'thaw_safely'
      : 'left_out';
  if (keys.includes('freeze') && hasCue(utterance, 'putting_back')) return 'refreeze';
  const hasOwnEntry = ['outage', 'refreeze', 'smell'].some((key) => keys.includes(key));
  return hasCue(utterance, 'thawed') && keys.includes('keep') && !hasOwnEntry
    ? 'keep_thawed'
    : undefined;
};
