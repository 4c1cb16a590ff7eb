import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { hashText } from '@calebasse/core';
import { createClassifier, type Model } from '@calebasse/core/assistant/training';
import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import partition from 'lodash/partition.js';
import { MODELS_PATH } from '../functions/assistant-data';
import {
  addMixedExamples,
  balanceLabels,
  createTrainingSet,
  type ModelName,
} from './assistant/examples';
import { type TrainingOptions, trainModel } from './assistant/train-model';

// Usage: npm run assistant:train [-- --validate]. With the flag, it cross-validates and writes nothing.

const EMERGENCY_MODEL_PATH = path.join(
  import.meta.dirname,
  '../core/src/assistant/emergency/model.json',
);
const FOLD_COUNT = 5;

/** The phone carries `urgency` and `kind`, so they keep few weights. */
const OPTIONS: Record<ModelName, TrainingOptions> = {
  intent: { epochCount: 8, maxWeightCount: 5000 },
  polarity: { epochCount: 16, maxWeightCount: 8000 },
  item: { epochCount: 16, maxWeightCount: 5000 },
  urgency: { epochCount: 16, maxWeightCount: 7000 },
  kind: { epochCount: 16, maxWeightCount: 500 },
};

const { examples, words, wishStems, wordClasses } = createTrainingSet();

const train = (name: ModelName, messages = examples[name]): Model => {
  const allExamples = messages.flatMap((message) => message.examples);
  if (name === 'intent') return trainModel(balanceLabels(allExamples), OPTIONS[name]);
  return trainModel(
    name === 'urgency' ? addMixedExamples(allExamples) : allExamples,
    OPTIONS[name],
  );
};

const printCrossValidation = (name: ModelName): void => {
  const results = Array.from({ length: FOLD_COUNT }).flatMap((_, fold) => {
    const [heldOut, rest] = partition(
      examples[name],
      ({ text }) => hashText(text) % FOLD_COUNT === fold,
    );
    const classify = createClassifier(train(name, rest));
    return heldOut
      .flatMap((message) => message.examples)
      .map(({ label, features }) => ({
        label,
        hit: Number(classify(features)[0]?.label === label),
      }));
  });
  for (const [label, group] of Object.entries({ all: results, ...groupBy(results, 'label') }))
    console.log(`${name} ${label}: ${(100 * meanBy(group, 'hit')).toFixed(1)}% of ${group.length}`);
};

const writeJson = (filePath: string, value: object): void => {
  writeFileSync(filePath, `${JSON.stringify(value)}\n`);
  console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
};

if (parseArgs({ options: { validate: { type: 'boolean' } } }).values.validate) {
  for (const name of Object.keys(OPTIONS) as ModelName[]) printCrossValidation(name);
} else {
  writeJson(MODELS_PATH, {
    intent: train('intent'),
    polarity: train('polarity'),
    item: train('item'),
    words,
    wishStems,
  });
  writeJson(EMERGENCY_MODEL_PATH, { wordClasses, urgency: train('urgency'), kind: train('kind') });
}
