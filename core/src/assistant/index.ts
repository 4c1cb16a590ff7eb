export { answerRequest } from './answer-request';
export { getEmergencyText, getMedicalNote, isEmergency } from './answers/safety';
export { checkKnowledge } from './knowledge/check-knowledge';
export * from './knowledge/knowledge-base';
export { type ConversationState, conversationStateSchema } from './state';
export type * from './types';
