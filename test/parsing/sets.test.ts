import { readFileSync } from 'node:fs';
import { findTimerSeconds } from '@calebasse/core';
import { parseRecipeMessage } from '@calebasse/core/family-recipe';
import { parseIngredientLines } from '@calebasse/core/ingredient-lines';
import isEqual from 'lodash/isEqual.js';
import meanBy from 'lodash/meanBy.js';
import { describe, expect, test } from 'vitest';
import { dictionary } from '../support/fixtures';

/** The sets are model-written and model-labelled, by a writer that had not seen the parsers. */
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
  pint: 473,
  quart: 946,
  oz: 28.35,
  lb: 453.6,
};

const getSize = ({ quantity, unit }) => quantity * (UNIT_SIZES[unit] ?? 1);

describe.each([
  ['home-lines', 0.9],
  ['web-lines', 0.7],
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
    expect(matchedCases.filter(hasWrongAmount)).toEqual([]);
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

test('"2 fois" is not two livers', () => {
  const lines = parseIngredientLines('1kg de riz brisé 2 fois', dictionary, 'fr');
  expect(lines).toMatchObject([{ quantity: 1, unit: 'kg' }]);
});

test.each(['home-lines-second', 'web-lines-second'])('three quarters of %s are matched', (name) => {
  const isMatched = ({ text, locale }) =>
    parseIngredientLines(text, dictionary, locale).every(({ key }) => key);
  expect(meanBy(readSet(name), isMatched)).toBeGreaterThanOrEqual(0.75);
});

const STEPS = readSet('steps').map((row) => ({ ...row, timers: findTimerSeconds(row.text) }));

test.each(['steps', 'steps-second'])('95 in 100 of %s get exactly their timers', (name) => {
  const isRight = ({ text, seconds }) => isEqual(findTimerSeconds(text), seconds);
  expect(meanBy(readSet(name), isRight)).toBeGreaterThanOrEqual(0.95);
});

test('no step gets a wrong timer', () => {
  expect(
    STEPS.filter(({ timers, seconds }) => timers.some((timer) => !seconds.includes(timer))),
  ).toEqual([]);
});

test('each pasted message gives its servings and all its lines', () => {
  const messages = readSet('recipes');
  const results = messages.map(({ text, locale }) => parseRecipeMessage(text, dictionary, locale));
  expect(results.map(({ servings, lines }) => [servings ?? null, lines.length])).toEqual(
    messages.map(({ servings, line_count }) => [servings, line_count]),
  );
});
