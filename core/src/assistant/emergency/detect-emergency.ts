import once from 'lodash/once.js';
import { createClassifier, getConfidence } from '../classifier';
import { createEmergencyFeatureExtractor } from './features';
import type { EmergencyKind } from './first-aid';
import model from './model.json';

const MIN_SURE_CONFIDENCE = 0.58;
const MIN_LIKELY_CONFIDENCE = 0.25;
const MIN_POSSIBLE_CONFIDENCE = 0.07;
/** The kind classifier is trained on emergencies alone, so it overrates a doubtful message. */
const MIN_KIND_CONFIDENCES = { sure: 0.8, unsure: 0.95 };

export interface Emergency {
  kind: EmergencyKind;
  /** `sure` replaces the answer, `likely` withholds its cards, `possible` only adds a link to help. */
  level: 'sure' | 'likely' | 'possible';
}

const loadModel = once(() => ({
  listFeatures: createEmergencyFeatureExtractor(model.wordClasses),
  classifyUrgency: createClassifier(model.urgency),
  classifyKind: createClassifier<EmergencyKind>(model.kind),
}));

/** Needs no catalogue and no connection, so the phone runs it too. */
export const detectEmergency = (text: string): Emergency | null => {
  const { listFeatures, classifyUrgency, classifyKind } = loadModel();
  const features = listFeatures(text);
  const confidence = getConfidence(classifyUrgency(features), 'emergency');
  if (confidence < MIN_POSSIBLE_CONFIDENCE) return null;
  const [best] = classifyKind(features);
  const isSure = confidence >= MIN_SURE_CONFIDENCE;
  const minKindConfidence = MIN_KIND_CONFIDENCES[isSure ? 'sure' : 'unsure'];
  const kind = best && best.confidence >= minKindConfidence ? best.label : 'general';
  if (isSure) return { kind, level: 'sure' };
  return { kind, level: confidence >= MIN_LIKELY_CONFIDENCE ? 'likely' : 'possible' };
};
