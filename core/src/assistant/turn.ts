import { DAYS } from '../calendar';
import { fitsRestrictions, type Restrictions } from '../diet';
import type { RecipeCard } from '../schemas/recipe';
import type { AssistantIndex } from './assistant-index';
import type { Message } from './language/parse-message';
import type { ConversationState, Criteria } from './state';
import type { Texts } from './texts/french';
import type { AssistantAnswer, AssistantContext, MealTime } from './types';

/** Everything that a handler needs to answer one message. */
export interface Turn {
  message: Message;
  context: AssistantContext;
  index: AssistantIndex;
  previous: ConversationState;
  /** The message's constraints, merged into the previous ones when `isFollowUp`. */
  criteria: Criteria;
  isFollowUp: boolean;
  /** The household's restrictions and the allergies stated in the conversation. */
  lastingRestrictions: Restrictions;
  /** `lastingRestrictions` and the refusals of this request. */
  restrictions: Restrictions;
  texts: Texts;
}

/** A handler's result. `state` holds only the fields that change. */
export type Reply = Pick<AssistantAnswer, 'kind' | 'text'> &
  Partial<Pick<AssistantAnswer, 'candidates' | 'position'>> & {
    cards?: RecipeCard[];
    state?: Partial<ConversationState>;
  };

export const canShowCard = (card: RecipeCard, turn: Turn, { day, meal }: MealTime): boolean =>
  fitsRestrictions(card, turn.restrictions) &&
  turn.context.isAllowed(card, { day: day === null ? null : day % DAYS.length, meal });
