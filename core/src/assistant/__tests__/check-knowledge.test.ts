import { expect, test } from 'vitest';
import { readVocabulary } from '../../../../functions/assistant-data';
import { dictionary } from '../../../../test/support/fixtures';
import { checkKnowledge } from '..';

const vocabulary = readVocabulary();
const ENTRY = {
  id: 'too_salty',
  topic: 'rescue',
  questions: ['Sauce trop salée', 'Too much salt'],
  fr: 'Diluez.',
  en: 'Dilute it.',
  options: [],
};
const OTHER_ENTRY = { ...ENTRY, id: 'too_thin', questions: ['Sauce trop liquide', 'Watery sauce'] };

const checkEntry = (fields) =>
  checkKnowledge({ knowledge: [OTHER_ENTRY, { ...ENTRY, ...fields }], vocabulary }, dictionary);

test('valid entries have no fault', () => {
  expect(checkEntry({})).toEqual([]);
});

test.each([
  ['duplicate id', { id: 'too_thin' }],
  ['numbers differ', { en: 'Dilute it for 5 min.' }],
  ['opens with a yes', { en: 'Yes, dilute it.' }],
  ['must be in an option', { en: 'Add pork.' }],
  ['no term but a food', { questions: ['Too much salt', 'Is the okra ready?'] }],
  ['matches too_thin', { questions: ['Too much salt', 'Watery sauce'] }],
])('"%s" is reported', (expectedFault, fields) => {
  expect(checkEntry(fields)).toEqual([expect.stringContaining(expectedFault)]);
});
