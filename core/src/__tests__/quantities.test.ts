import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundQuantity, scaleQuantity, toDisplayAmount } from '../quantities';
import { getSaleAmount } from '../shopping/sale-amount';

test.each([
  { quantity: 500, baseServings: 4, servings: 6, expected: '750' },
  { quantity: 0.25, baseServings: 8, servings: 1, expected: '0.031' },
  { quantity: 0.1, baseServings: 2, servings: 6, expected: '0.3' },
  { quantity: 1, baseServings: 4, servings: 9, expected: '2.3' },
  { quantity: 2.9, baseServings: 4, servings: 2, expected: '1.5' },
])(
  '$quantity for $baseServings shows as $expected for $servings',
  ({ quantity, baseServings, servings, expected }) => {
    expect(String(roundQuantity(scaleQuantity(quantity, servings, baseServings)))).toBe(expected);
  },
);

test('"to taste" does not scale', () => {
  expect(scaleQuantity(null, 6, 4)).toBeNull();
});

test('a thousand grams or more shows in kilograms', () => {
  expect(toDisplayAmount({ quantity: 1249, unit: 'g' })).toEqual({ quantity: 1.2, unit: 'kg' });
});

test('countable goods are bought whole', () => {
  expect(getSaleAmount({ quantity: 2.25, unit: 'tin' }).quantity).toBe(3);
});

test('floating-point error does not add a piece to buy', () => {
  expect(getSaleAmount({ quantity: 0.1 * 3 * 10, unit: 'piece' }).quantity).toBe(3);
});

test('rounding changes a quantity by at most 5%', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.001, max: 1e5, noNaN: true }), (quantity) => {
      expect(Math.abs(roundQuantity(quantity) / quantity - 1)).toBeLessThanOrEqual(0.05);
    }),
  );
});

test('less than a kilogram shows in grams', () => {
  expect(toDisplayAmount({ quantity: 0.866, unit: 'kg' })).toEqual({ quantity: 870, unit: 'g' });
});
