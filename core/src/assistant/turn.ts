import { fitsRestrictions, type Restrictions } from '../diet';
import type { AssistantRequest } from '../schemas/assistant-request';
import type { AnswerKind, AssistantAction, Choice } from '../schemas/message';
import type { SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import type { AssistantIndex } from './assistant-index';
import type { Formatter } from './formatter';
import { addRefusals } from './language/foods';
import { listNegatedValues, listValues } from './request/entities';
import type { ConversationState } from './state';
import type { AssistantContext } from './types';

export const MAX_CARD_COUNT = 3;

/** What is known before a message is read. */
export interface Dialogue extends Formatter {
  context: AssistantContext;
  index: AssistantIndex;
  state: ConversationState;
}

/** Everything that a handler needs to answer one request. */
export interface Turn extends Dialogue {
  request: AssistantRequest;
  /** The household's diet, what guests cannot eat, and what this request refuses. */
  restrictions: Restrictions;
}

export interface Reply {
  kind: AnswerKind;
  text: string;
  /** True when `text` already says that it may miss the question. */
  isHedged?: boolean;
  cards?: RecipeCard[];
  candidates?: RecipeCard[];
  /** The dish that "it" refers to from now on. */
  focus?: RecipeCard;
  /** The meal that "it" refers to from now on. `day` counts from this week's Monday. */
  position?: SlotPosition;
  choices?: Choice[];
  action?: AssistantAction;
}

/** Returns `undefined` when the request lacks what its intent needs. */
export type Handler = (turn: Turn) => Reply | undefined | Promise<Reply | undefined>;

export const listDietFoods = (request: AssistantRequest, index: AssistantIndex): string[] =>
  Object.entries(index.vocabulary.groups.diet).flatMap(([diet, foods]) =>
    listValues(request, 'diet').includes(diet) ? foods : [],
  );

export const listRefusedFoods = (request: AssistantRequest, index: AssistantIndex): string[] => [
  ...listValues(request, 'guest_food'),
  ...listNegatedValues(request, 'food'),
  ...listDietFoods(request, index),
  ...(listValues(request, 'condition').includes('coeliac') ? ['gluten'] : []),
];

export const createTurn = (dialogue: Dialogue, request: AssistantRequest): Turn => ({
  ...dialogue,
  request,
  restrictions: addRefusals(
    dialogue.context.restrictions,
    listRefusedFoods(request, dialogue.index),
    dialogue.context.catalogue.dictionary,
  ),
});

export const canShowCard = (card: RecipeCard, { context, restrictions }: Turn): boolean =>
  !context.excludedIds.has(card.id) && fitsRestrictions(card, restrictions);
