import type { Intent } from '../../schemas/assistant-request';
import { hasCue, hasDishName, hasMention, type Utterance } from '../language/utterance';
import type { Dialogue } from '../turn';
import { hasEntity, SLOT_INTENTS } from './entities';
import { resolveIntent } from './resolve-intent';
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

const listNegatedActions = ({ tokens }: Utterance, { index }: Dialogue): string[] =>
  index.cues.intent
    .findAll(tokens)
    .filter(
      ({ start, end }) =>
        tokens[end] === 'pas' || (tokens[start - 1] === 'not' && tokens[start - 2] !== 'why'),
    )
    .flatMap(({ value }) => INTENTS_BY_VERB[value] ?? []);

/** Returns a function that replaces a predicted label that safety or the grammar rules out. */
export const createLabelCorrector = (
  utterance: Utterance,
  dialogue: Dialogue,
): ((label: string) => string) => {
  const { index, state } = dialogue;
  const negatedActions = listNegatedActions(utterance, dialogue);
  const hasStorageTopic = findStorageTopic(utterance, dialogue) !== undefined;
  const statesGuestDiet =
    hasCue(utterance, 'someone') && hasMention(utterance, 'diet') && !utterance.text.includes('?');
  const isChoosingDish =
    state.search &&
    !state.focusId &&
    !hasCue(utterance, 'substitute', 'replacement_choice') &&
    !hasDishName(utterance) &&
    !hasMention(utterance, 'ordinal');
  const correctsDay =
    SLOT_INTENTS.some((intent) => intent === state.request?.intent) &&
    hasMention(utterance, 'weekday') &&
    hasCue(utterance, 'correction');
  const asksToFeedPatient =
    Object.keys(state.conditions).length > 0 &&
    hasCue(utterance, 'feeding') &&
    !hasDishName(utterance) &&
    !utterance.tokens.some((token) => token === 'quoi' || token === 'what') &&
    hasMention(utterance, 'food');
  return (label) => {
    if (!utterance.tokens.some(index.isKnownWord)) return 'other';
    if (hasStorageTopic) return 'cooking_question';
    if (asksToFeedPatient) return 'medical_question';
    // How long a cooked dish keeps says nothing of its raw meat.
    if (label === 'recipe_keeps' && hasCue(utterance, 'marinating')) return 'recipe_step';
    if (label === 'recipe_contains' && statesGuestDiet) return 'guest_note';
    if (label === 'greeting' && hasDishName(utterance)) return 'definition';
    if (label === 'substitute_question' && isChoosingDish) return 'follow_amend';
    if (label === 'no' && correctsDay) return 'follow_same';
    if (!negatedActions.includes(label)) return label;
    return hasCue(utterance, 'request') ? 'dish_request' : 'no';
  };
};

/** Adds what the classifier cannot see: which dishes and meal the last answer held. */
export const findIntent = (label: string, utterance: Utterance, { state }: Dialogue): Intent => {
  const intent = resolveIntent(label, state.request?.intent);
  const pointsToDish = hasMention(utterance, 'ordinal') && state.listedIds.length > 0;
  const namesDay = hasMention(utterance, 'weekday', 'relative_day');
  const hasMeal = hasEntity(state.mealTime, 'day');
  switch (intent) {
    case 'swap_slot':
      if (pointsToDish || (label === 'yes' && state.focusId)) return 'set_slot';
      if (state.focusId && !hasMeal && !namesDay && hasMention(utterance, 'food'))
        return 'substitute_question';
      return hasMeal && namesDay && hasCue(utterance, 'exchange') && !hasCue(utterance, 'request')
        ? 'move_slot'
        : intent;
    case 'set_servings':
      return hasMeal || namesDay || hasMention(utterance, 'meal') || !state.focusId
        ? intent
        : 'recipe_ingredients';
    case 'medical_question':
      return state.focusId && hasCue(utterance, 'presence') ? 'can_eat' : intent;
    case 'yes':
      return state.search && state.mealTime.length > 0 ? 'set_slot' : intent;
    case 'dish_request':
      return label === 'follow_same' && pointsToDish ? 'recipe_method' : intent;
    default:
      return intent;
  }
};
