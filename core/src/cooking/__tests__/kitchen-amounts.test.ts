import { expect, test } from 'vitest';
import { findMeasuringHint, formatKitchenFraction } from '../kitchen-amounts';

test.each([
  [2 / 3, 'tsp', '⅔'],
  [0.33, 'bunch', '⅓'],
  [1.25, 'piece', '1¼'],
  [0.4, 'tsp', null],
  [2, 'piece', null],
  [1.5, 'kg', null],
  [12.5, 'piece', null],
])('%d %s is the fraction %s', (quantity, unit, expected) => {
  expect(formatKitchenFraction({ quantity, unit })).toBe(expected);
});

test.each([
  [1 / 6, 'piece', 'egg', { kind: 'beaten', count: 1, amount: { quantity: 2, unit: 'tsp' } }],
  [4.5, 'piece', 'egg', { kind: 'whole', count: 5 }],
  [0.25, 'piece', 'bay_leaf', { kind: 'whole', count: 1 }],
  [1 / 6, 'piece', 'onion', { kind: 'small_piece' }],
  [0.06, 'tsp', 'salt', { kind: 'little' }],
  [0.5, 'piece', 'onion', null],
  [2, 'piece', 'egg', null],
])('%d %s of %s has the hint %j', (quantity, unit, key, expected) => {
  expect(findMeasuringHint({ key, quantity, unit })).toEqual(expected);
});
