export { answerRequest } from './answer-request';
export * from './data';
export { checkKnowledge } from './knowledge/check-knowledge';
export { type ConversationState, conversationStateSchema } from './state';
export type * from './types';
