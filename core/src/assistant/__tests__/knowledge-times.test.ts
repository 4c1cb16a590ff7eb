import { expect, test } from 'vitest';
import { readVocabulary } from '../../../../functions/assistant-data';
import { dictionary } from '../../../../test/support/fixtures';
import { checkKnowledge, knowledgeEntrySchema } from '..';

const vocabulary = readVocabulary();
const getMinimum = (key) => dictionary.ingredientsByKey.get(key).min_cook_minutes;
const TUBER_MINUTES = getMinimum('taro');
const LEAF_MINUTES = getMinimum('taro_leaves');

const listFaults = (en) => {
  const questions = ['Peut-on manger le taro cru ?', 'Is raw taro safe?'];
  const entry = { id: 'raw_taro', topic: 'safety', questions, fr: en, en };
  return checkKnowledge({ knowledge: [knowledgeEntrySchema.parse(entry)], vocabulary }, dictionary);
};

test.each([
  `Cook the tuber for at least ${TUBER_MINUTES} min and the leaves for ${LEAF_MINUTES} min.`,
  `Simmer taro for ${TUBER_MINUTES + 15} min.`,
  `Soak it for 2 min, then boil it for ${TUBER_MINUTES} min.`,
])('"%s" agrees with the dictionary', (text) => {
  expect(listFaults(text)).toEqual([]);
});

test.each([
  ['taro', `Boil it for ${TUBER_MINUTES - 5} min.`],
  ['taro', `Cook the tuber for at least ${TUBER_MINUTES + 10} min.`],
  [
    'taro_leaves',
    `Cook the tuber for at least ${TUBER_MINUTES} min and the leaves for ${LEAF_MINUTES + 15} min.`,
  ],
])('another rule for %s is refused: "%s"', (key, text) => {
  expect(listFaults(text)).toEqual([expect.stringContaining(`cooks "${key}"`)]);
});
