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

const BIAS_OFFSET = 0;
const SEED = 'tantie';
const LEARNING_RATE = 0.12;
const INITIAL_SQUARED_GRADIENT = 1;
/** Hiding features at random keeps the model from leaning on a few of them. */
const DROPOUT_RATE = 0.5;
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
  // A feature's weights for all the labels are adjacent, which is several times faster to read.
  const offsetsByFeature = new Map(features.map((feature, id) => [feature, id * labels.length]));
  const rows = examples.map(({ label, features: names, weight = 1 }) => ({
    label,
    weight,
    offsets: [...new Set(names)].map((name) => offsetsByFeature.get(name) ?? 0),
  }));
  const weights = new Float32Array(features.length * labels.length);
  const squaredGradients = new Float32Array(weights.length);
  // Of two labels, one needs no weights.
  const isKept = Uint8Array.from(weights, (_, cell) => Number(labels.length > 2 || cell % 2 === 0));

  const updateWeights = (offsets: number[], column: number, gradient: number, factor: number) => {
    for (const offset of offsets) {
      const cell = offset + column;
      const rate = factor * (offset === BIAS_OFFSET ? BIAS_LEARNING_RATE : LEARNING_RATE);
      const total = (squaredGradients[cell] ?? 0) + gradient ** 2;
      squaredGradients[cell] = total;
      if (isKept[cell]) weights[cell] = (weights[cell] ?? 0) - (rate * gradient) / Math.sqrt(total);
    }
  };

  const runEpochs = (count: number, rateFactor: number): void => {
    for (let epoch = 0; epoch < count; epoch += 1) {
      for (const row of sortBy(rows, random)) {
        const offsets = row.offsets.filter(
          (offset) => offset === BIAS_OFFSET || random() >= DROPOUT_RATE,
        );
        const value = getFeatureValue(row.offsets.length);
        const scores = new Float64Array(labels.length);
        for (const offset of offsets) {
          const scale = offset === BIAS_OFFSET ? value : value / (1 - DROPOUT_RATE);
          for (let column = 0; column < scores.length; column += 1)
            scores[column] = (scores[column] ?? 0) + scale * (weights[offset + column] ?? 0);
        }
        for (const [column, probability] of toProbabilities([...scores]).entries()) {
          const gradient = row.weight * (probability - Number(labels[column] === row.label));
          if (Math.abs(gradient) >= MIN_GRADIENT)
            updateWeights(offsets, column, gradient, rateFactor);
        }
      }
    }
  };
  const listUsedCells = (column: number): number[] =>
    features.map((_, id) => id * labels.length + column).filter((cell) => weights[cell] !== 0);

  let meanWeights = new Float32Array(weights.length);
  for (let run = 0; run < RUN_COUNT; run += 1) {
    weights.fill(0);
    squaredGradients.fill(INITIAL_SQUARED_GRADIENT);
    runEpochs(epochCount, 1);
    meanWeights = meanWeights.map((mean, cell) => mean + (weights[cell] ?? 0) / RUN_COUNT);
  }
  weights.set(meanWeights);
  isKept.fill(0);
  for (const column of labels.keys()) {
    const cells = sortBy(listUsedCells(column), (cell) => -Math.abs(weights[cell] ?? 0));
    for (const cell of cells.slice(0, maxWeightCount)) isKept[cell] = 1;
    for (const cell of cells.slice(maxWeightCount)) weights[cell] = 0;
  }
  // The weights that are left take over from those that were pruned.
  for (const rateFactor of RATE_DECAY) runEpochs(epochCount / 4, rateFactor);

  return Object.fromEntries(
    labels.map((label, column) => {
      const { 0: _zeros, ...cellsByWeight } = groupBy(listUsedCells(column), (cell) =>
        Math.round((weights[cell] ?? 0) * WEIGHT_SCALE),
      );
      const joinFeatures = (cells: number[]): string =>
        cells.map((cell) => features[Math.floor(cell / labels.length)]).join(' ');
      return [label, mapValues(cellsByWeight, joinFeatures)];
    }),
  );
};
