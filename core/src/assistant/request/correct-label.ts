import { findCard } from '../../menu/menu-context';
import type { Intent } from '../../schemas/assistant-request';
import { listFreeStems } from '../language/features';
import { filterMentions, hasCue, hasMention, type Utterance } from '../language/utterance';
import type { Dialogue } from '../turn';
import { findStorageTopic } from './storage-topic';

/** The actions that each class of verbs rules out when it is negated. */
const INTENTS_BY_VERB: Record<string, Intent[]> = {
  favourite: ['add_favourite', 'add_dislike'],
  add: ['add_items', 'add_favourite', 'set_slot'],
  put: ['add_items', 'add_favourite', 'set_slot'],
  swap: ['swap_slot', 'set_slot', 'set_servings', 'move_slot', 'clear_slot'],
  move: ['move_slot', 'swap_slot', 'clear_slot'],
  clear: ['clear_slot', 'swap_slot'],
};
const DIET_LABELS = [
  'dish_request',
  'guest_note',
  'recipe_contains',
  'follow_amend',
  'follow_same',
];

const listNegatedActions = ({ tokens }: Utterance, { index }: Dialogue): string[] =>
  index.cues.intent
    .findAll(tokens)
    .filter(
      ({ start, end }) =>
        tokens[end] === 'pas' || (tokens[start - 1] === 'not' && tokens[start - 2] !== 'why'),
    )
    .flatMap(({ value }) => INTENTS_BY_VERB[value] ?? []);

/** True for "how much rice?" when the dish in focus has rice. */
const asksFocusAmount = (utterance: Utterance, { state, context, index }: Dialogue): boolean => {
  const [food] = filterMentions(utterance, 'food');
  const focus = findCard(state.focusId ?? '', context);
  return (
    food !== undefined &&
    utterance.mentions.length === 1 &&
    hasCue(utterance, 'amount') &&
    !hasCue(utterance, 'duration', 'price', 'nutrition', 'shopping', 'handling') &&
    listFreeStems(utterance, index).length <= 1 &&
    index.foods.getFood(food.value).members.some(({ key }) => focus?.ingredient_keys.includes(key))
  );
};

/** Returns a function that replaces a predicted label that the grammar or the context rules out. */
export const createLabelCorrector = (
  utterance: Utterance,
  dialogue: Dialogue,
): ((label: string) => string) => {
  const { focusId, mealTime } = dialogue.state;
  const negatedActions = listNegatedActions(utterance, dialogue);
  const statesGuestDiet =
    hasCue(utterance, 'person', 'someone') &&
    (hasMention(utterance, 'diet') ||
      (hasMention(utterance, 'food') && hasCue(utterance, 'dislike', 'allergy')));
  const exchangesMeals =
    mealTime.length > 0 &&
    hasCue(utterance, 'exchange') &&
    hasMention(utterance, 'weekday', 'relative_day') &&
    !hasCue(utterance, 'request', 'another');
  const asksAmount = asksFocusAmount(utterance, dialogue);
  const hasStorageTopic = findStorageTopic(utterance, dialogue) !== undefined;

  return (label) => {
    if (hasStorageTopic) return 'cooking_question';
    if (negatedActions.includes(label)) return hasCue(utterance, 'request') ? 'dish_request' : 'no';
    if (statesGuestDiet && DIET_LABELS.includes(label)) {
      const isCheck =
        hasCue(utterance, 'suitability') ||
        (label === 'guest_note' && utterance.text.includes('?'));
      if (focusId && isCheck && !hasCue(utterance, 'request')) return 'can_eat';
      if (label === 'recipe_contains' && hasMention(utterance, 'diet'))
        return focusId || hasMention(utterance, 'dish', 'ordinal') ? 'can_eat' : 'guest_note';
    }
    if (label === 'swap_slot' && exchangesMeals) return 'move_slot';
    return label === 'cooking_question' && asksAmount ? 'recipe_amount' : label;
  };
};
