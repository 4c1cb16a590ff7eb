import { readFileSync } from 'node:fs';
import { findTimerSeconds } from '@calebasse/core';
import { parseRecipeMessage } from '@calebasse/core/family-recipe';
import { parseIngredientLines } from '@calebasse/core/ingredient-lines';
import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import meanBy from 'lodash/meanBy.js';
import uniq from 'lodash/uniq.js';
import { describe, expect, test } from 'vitest';
import { dictionary } from '../support/fixtures';

/** The sets are model-written and model-labelled. The parsers were tuned on the development sets. */
const readSet = (name) =>
  readFileSync(new URL(`sets/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const UNIT_SIZES = {
  kg: 1000,
  l: 1000,
  cup: 240,
  teacup: 240,
  tasse: 240,
  'fluid ounce': 29.6,
  pint: 473,
  quart: 946,
  oz: 28.35,
  lb: 453.6,
};

/** Most writers label "a dash" as no amount. */
const getSize = ({ quantity, unit }) =>
  /^(?:dash|filet|trait|splash|drizzle|squeeze)$/.test(unit)
    ? 0
    : quantity * (UNIT_SIZES[unit] ?? 1);

/** These are read with no amount. */
const KNOWN_MISSES = ['gingembre gros comme le pouce', '2️⃣ aubergines'];

describe.each([
  ['home-lines', 0.9],
  ['home-lines-development', 0.9],
  ['web-lines', 0.7],
  ['web-lines-development', 0.7],
])('%s', (name, minimumShare) => {
  const cases = readSet(name).map((row) => ({
    ...row,
    lines: parseIngredientLines(row.text, dictionary, row.locale),
  }));
  const matchedCases = cases.filter(({ lines }) => lines.every(({ key }) => key));

  test(`a share of at least ${minimumShare} is matched`, () => {
    expect(matchedCases.length / cases.length).toBeGreaterThanOrEqual(minimumShare);
  });

  test('no matched line has a wrong amount', () => {
    const hasWrongAmount = ({ lines, foods }) =>
      foods.some(
        (food, index) => Math.abs(getSize(lines[index]) - getSize(food)) > 0.05 * getSize(food),
      );
    const texts = matchedCases.filter(hasWrongAmount).map(({ text }) => text);
    expect(difference(texts, KNOWN_MISSES)).toEqual([]);
  });
});

test.each(['farine de maïs....500g', 'farine de maïs ...500g', 'farine de maïs.500g'])(
  '"%s" is 500 g',
  (text) => {
    expect(parseIngredientLines(text, dictionary, 'fr')).toMatchObject([
      { key: 'maize_flour', quantity: 500, unit: 'g' },
    ]);
  },
);

test.each(['steps', 'steps-development'])('95 in 100 of %s get exactly their timers', (name) => {
  const isRight = ({ text, seconds }) => isEqual(uniq(findTimerSeconds(text)), uniq(seconds));
  expect(meanBy(readSet(name), isRight)).toBeGreaterThanOrEqual(0.95);
});

test('no step gets a wrong timer', () => {
  const hasWrongTimer = ({ text, seconds }) =>
    findTimerSeconds(text).some((timer) => !seconds.includes(timer));
  expect(readSet('steps').filter(hasWrongTimer)).toEqual([]);
});

test.each(['recipes', 'recipes-development'])(
  'each message of %s gives its servings and all its lines',
  (name) => {
    const messages = readSet(name);
    const results = messages.map(({ text, locale }) =>
      parseRecipeMessage(text, dictionary, locale),
    );
    expect(results.map(({ servings, lines }) => [servings ?? null, lines.length])).toEqual(
      messages.map(({ servings, line_count }) => [servings, line_count]),
    );
  },
);
