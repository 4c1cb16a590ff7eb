import { createRandom } from '@calebasse/core';
import {
  BIAS_FEATURE,
  getFeatureValue,
  type Model,
  toProbabilities,
  WEIGHT_SCALE,
} from '@calebasse/core/assistant/training';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';

const BIAS_ID = 0;
const SEED = 'tantie';
const LEARNING_RATE = 0.12;
const INITIAL_SQUARED_GRADIENT = 1;
/** Hiding features at random keeps the model from leaning on a few of them. */
const DROPOUT_RATE = 0.4;
/** The bias has to travel much further than any other weight. */
const BIAS_LEARNING_RATE = 1;
/** At a constant rate, the last examples seen would decide the borderline messages. */
const RATE_DECAY = [0.5, 0.2, 0.05];
/** Averaging independent runs reduces the variance that shuffling and dropout add. */
const RUN_COUNT = 3;
const MIN_GRADIENT = 0.002;

export interface Example {
  label: string;
  features: string[];
  weight?: number;
}

export interface TrainingOptions {
  epochCount: number;
  /** The most weights kept for each label. */
  maxWeightCount: number;
}

/** Multinomial logistic regression by AdaGrad. The same examples always give the same model. */
export const trainModel = (
  examples: Example[],
  { epochCount, maxWeightCount }: TrainingOptions,
): Model => {
  const random = createRandom(SEED);
  const labels = [...new Set(examples.map(({ label }) => label))].sort();
  const features = [...new Set([BIAS_FEATURE, ...examples.flatMap((example) => example.features)])];
  const idsByFeature = new Map(features.map((feature, id) => [feature, id]));
  const rows = examples.map(({ label, features: names, weight = 1 }) => ({
    label,
    weight,
    ids: [...new Set(names)].map((name) => idsByFeature.get(name) ?? 0),
  }));
  const units = labels.map((label, position) => ({
    label,
    weights: new Float64Array(features.length),
    meanWeights: new Float64Array(features.length),
    squaredGradients: new Float64Array(features.length).fill(INITIAL_SQUARED_GRADIENT),
    // Of two labels, one needs no weights.
    isKept: new Uint8Array(features.length).fill(labels.length === 2 && position === 1 ? 0 : 1),
  }));

  const runEpochs = (count: number, rateFactor: number): void => {
    for (let epoch = 0; epoch < count; epoch += 1) {
      for (const row of sortBy(rows, random)) {
        const ids = row.ids.filter((id) => id !== BIAS_ID && random() >= DROPOUT_RATE);
        const value = getFeatureValue(row.ids.length);
        const probabilities = toProbabilities(
          units.map(
            ({ weights }) =>
              value *
              ids.reduce(
                (sum, id) => sum + (weights[id] ?? 0) / (1 - DROPOUT_RATE),
                weights[BIAS_ID] ?? 0,
              ),
          ),
        );
        for (const [position, { label, weights, squaredGradients, isKept }] of units.entries()) {
          const gradient =
            row.weight * ((probabilities[position] ?? 0) - Number(label === row.label));
          if (Math.abs(gradient) < MIN_GRADIENT) continue;
          for (const id of [BIAS_ID, ...ids]) {
            const rate = rateFactor * (id === BIAS_ID ? BIAS_LEARNING_RATE : LEARNING_RATE);
            const total = (squaredGradients[id] ?? 0) + gradient ** 2;
            squaredGradients[id] = total;
            if (isKept[id]) weights[id] = (weights[id] ?? 0) - (rate * gradient) / Math.sqrt(total);
          }
        }
      }
    }
  };
  const listUsedIds = (weights: Float64Array): number[] =>
    [...weights.keys()].filter((id) => weights[id] !== 0);

  for (let run = 0; run < RUN_COUNT; run += 1) {
    for (const { weights, squaredGradients } of units) {
      weights.fill(0);
      squaredGradients.fill(INITIAL_SQUARED_GRADIENT);
    }
    runEpochs(epochCount, 1);
    for (const { weights, meanWeights } of units)
      meanWeights.set(meanWeights.map((mean, id) => mean + (weights[id] ?? 0) / RUN_COUNT));
  }
  for (const { weights, meanWeights, isKept } of units) {
    weights.set(meanWeights);
    const ids = sortBy(listUsedIds(weights), (id) => -Math.abs(weights[id] ?? 0));
    isKept.fill(0);
    for (const id of ids.slice(0, maxWeightCount)) isKept[id] = 1;
    for (const id of ids.slice(maxWeightCount)) weights[id] = 0;
  }
  // The weights that are left take over from those that were pruned.
  for (const rateFactor of RATE_DECAY) runEpochs(epochCount / 4, rateFactor);

  return Object.fromEntries(
    units.map(({ label, weights }) => {
      const { 0: _zeros, ...idsByWeight } = groupBy(listUsedIds(weights), (id) =>
        Math.round((weights[id] ?? 0) * WEIGHT_SCALE),
      );
      return [label, mapValues(idsByWeight, (ids) => ids.map((id) => features[id]).join(' '))];
    }),
  );
};
