import { createClassifier, listWordGrams } from '@calebasse/core/assistant/training';
import { expect, test } from 'vitest';
import { trainModel } from '../assistant/train-model';

const OPTIONS = { epochCount: 20, maxWeightCount: 10 };
const EXAMPLES = [
  'greeting hello there',
  'greeting hello aunty',
  'thanks thanks aunty',
  'thanks many thanks',
].map((line) => {
  const [label, ...words] = line.split(' ');
  return { label, features: listWordGrams(words) };
});

test('training twice gives the same model', () => {
  expect(trainModel(EXAMPLES, OPTIONS)).toEqual(trainModel(EXAMPLES, OPTIONS));
});

test('a trained model labels a new message', () => {
  const classify = createClassifier(trainModel(EXAMPLES, OPTIONS));
  expect(classify(listWordGrams(['thanks', 'again']))[0].label).toBe('thanks');
});
