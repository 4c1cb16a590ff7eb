import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import type { AssistantRequest } from '../../schemas/assistant-request';
import { getConfidence } from '../classifier';
import { annotateText } from '../language/annotate';
import { listFreeStems, listIntentFeatures } from '../language/features';
import type { Dialogue } from '../turn';
import { createLabelCorrector, findIntent } from './correct-intent';
import { createRequest } from './create-request';

const MIN_ALTERNATIVE_CONFIDENCE = 0.08;
const MIN_ALARM_CONFIDENCE = 0.12;
const MAX_ALTERNATIVE_COUNT = 3;

export interface Interpretation {
  /** The likeliest readings, the best first. */
  requests: AssistantRequest[];
  /** The first reading's. */
  confidence: number;
  /** A second opinion for the emergency classifier, which knows no foods or dishes. */
  isAlarming?: boolean;
  /** True when it holds only words that requests for dishes use. */
  isRoutine?: boolean;
}

export const parseMessage = (text: string, dialogue: Dialogue): Interpretation => {
  const { index, state } = dialogue;
  const utterance = annotateText(text, index);
  const correctLabel = createLabelCorrector(utterance, dialogue);
  const predictions = index.classifyIntent(
    listIntentFeatures(utterance, index, state.request?.intent),
  );
  const candidates = predictions
    .filter(({ label }) => label !== 'emergency')
    .map(({ label, confidence }) => ({ label: correctLabel(label), confidence }));
  // Labels that lead to the same intent support one another.
  const readings = orderBy(
    Object.values(groupBy(candidates, ({ label }) => findIntent(label, utterance, dialogue))).map(
      (group) => ({
        label: maxBy(group, 'confidence')?.label ?? 'other',
        confidence: sumBy(group, 'confidence') / sumBy(candidates, 'confidence'),
      }),
    ),
    'confidence',
    'desc',
  );
  return {
    requests: readings
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .filter(({ confidence }, rank) => rank === 0 || confidence >= MIN_ALTERNATIVE_CONFIDENCE)
      .map(({ label }) => createRequest(label, utterance, dialogue)),
    confidence: readings[0]?.confidence ?? 0,
    isRoutine: listFreeStems(utterance, index).every((stem) => index.wishStems.has(stem)),
    isAlarming: getConfidence(predictions, 'emergency') >= MIN_ALARM_CONFIDENCE,
  };
};
