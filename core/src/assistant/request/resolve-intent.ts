import type { Intent } from '../../schemas/assistant-request';
import { ACTION_INTENTS } from './entities';

/** What "another one" or "without fish" asks for after each intent; otherwise, dishes. */
const AMENDED_INTENTS: Partial<Record<Intent, Intent>> = {
  batch_request: 'batch_request',
  side_request: 'side_request',
  substitute_question: 'substitute_question',
  swap_slot: 'swap_slot',
  set_slot: 'swap_slot',
};

/** These leave the conversation where it was. */
export const ASIDE_INTENTS: Intent[] = ['yes', 'no', 'greeting', 'thanks', 'other'];

export const isFollowUp = (label: string): boolean => label.startsWith('follow_');

/** A label is an intent, or else continues the previous one. */
export const resolveIntent = (label: string, previous: Intent = 'dish_request'): Intent => {
  if (label === 'yes' && previous === 'guest_note') return 'add_dislike';
  if (label === 'follow_same' || (label === 'yes' && ACTION_INTENTS.includes(previous)))
    return previous;
  return isFollowUp(label) ? (AMENDED_INTENTS[previous] ?? 'dish_request') : (label as Intent);
};
