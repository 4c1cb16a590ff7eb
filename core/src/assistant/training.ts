export { type AssistantIndex, getAssistantIndex } from './assistant-index';
export * from './classifier';
export { createEmergencyFeatureExtractor } from './emergency/features';
export { annotateText } from './language/annotate';
export {
  addSubstitutionFeatures,
  listFreeStems,
  listIntentFeatures,
  listPolarityFeatures,
} from './language/features';
export { listItemWords } from './language/items';
export { ASIDE_INTENTS, resolveIntent } from './request/resolve-intent';
