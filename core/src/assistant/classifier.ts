/** Weights are stored as integers, in this many steps per unit. */
export const WEIGHT_SCALE = 50;

/** Every message has it. */
export const BIAS_FEATURE = '^';

/** A sparse logistic regression: by label, then by weight, the space-separated features that have it. */
export type Model = Record<string, Record<string, string>>;

export interface Prediction<Label extends string = string> {
  label: Label;
  confidence: number;
}

/** Returns every label, the likeliest first. */
export type Classifier<Label extends string = string> = (features: string[]) => Prediction<Label>[];

export const toProbabilities = (scores: number[]): number[] => {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maxScore));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
};

/** Damps a long message, whose many features would otherwise make any reading look certain. */
export const getFeatureValue = (featureCount: number): number => 10 / Math.sqrt(featureCount + 40);

export const createClassifier = <Label extends string>(model: Model): Classifier<Label> => {
  const labels = Object.keys(model) as Label[];
  const weightMaps = Object.values(model).map((featuresByWeight) => {
    const weights = new Map<string, number>();
    for (const [weight, features] of Object.entries(featuresByWeight)) {
      for (const feature of features.split(' '))
        weights.set(feature, Number(weight) / WEIGHT_SCALE);
    }
    return weights;
  });
  return (features) => {
    const distinctFeatures = [...new Set(features)];
    const scores = weightMaps.map(
      (weights) =>
        getFeatureValue(distinctFeatures.length) *
        distinctFeatures.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0),
    );
    const probabilities = toProbabilities(scores);
    return labels
      .map((label, index) => ({ label, confidence: probabilities[index] ?? 0 }))
      .sort((first, second) => second.confidence - first.confidence);
  };
};

export const getConfidence = <Label extends string>(
  predictions: Prediction<Label>[],
  label: Label,
): number => predictions.find((prediction) => prediction.label === label)?.confidence ?? 0;

/** Words and adjacent pairs. The bias feature also marks the start. */
export const listWordGrams = (words: string[]): string[] =>
  [BIAS_FEATURE, ...words].flatMap((word, index) => [word, `${word}_${words[index] ?? '$'}`]);

/** Runs of letters, which survive typos and inflection. */
export const listLetterGrams = (word: string, length = 4): string[] => {
  const paddedWord = `<${word}>`;
  return Array.from(
    { length: Math.max(0, paddedWord.length - length + 1) },
    (_, start) => `#${paddedWord.slice(start, start + length)}`,
  );
};

/** Each class alone and with each other one: a linear model cannot combine them by itself. */
export const listClassPairs = (classes: string[]): string[] => {
  const sorted = [...new Set(classes)].sort();
  return sorted.flatMap((first, index) =>
    sorted.slice(index).map((second) => `${first}&${second}`),
  );
};
