export { type AssistantIndex, getAssistantIndex } from './assistant-index';
export * from './classifier';
export { createEmergencyFeatureExtractor } from './emergency/features';
export { annotateText } from './language/annotate';
export { listFreeStems, listIntentFeatures, listPolarityFeatures } from './language/features';
