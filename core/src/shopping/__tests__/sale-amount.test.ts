import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dictionary } from '../../../../test/support/fixtures';
import { canBeBought } from '../../../../test/support/sales';
import { getSaleAmount } from '../sale-amount';

const getSale = (key, quantity) => {
  const ingredient = dictionary.ingredientsByKey.get(key);
  return getSaleAmount({ quantity, unit: ingredient.unit }, ingredient);
};

test.each([
  ['garlic', 51, { unit: 'head' }],
  ['basil', 0.17, { quantity: 1, unit: 'bunch' }],
  ['tomato', 47, { unit: 'kg' }],
  ['beef', 1130, { quantity: 1.25, unit: 'kg' }],
  ['egg', 2.67, { quantity: 3, unit: 'piece' }],
])('%s %d is asked for as %j', (key, quantity, sale) => {
  expect(getSale(key, quantity)).toMatchObject(sale);
});

test('salt is asked for by its name alone', () => {
  expect(getSale('salt', 0.6)).toBeNull();
});

const keyArbitrary = fc.constantFrom(
  ...dictionary.ingredients
    .filter(({ sold }) => sold && sold.by !== 'seasoning')
    .map(({ key }) => key),
);
const quantityArbitrary = fc
  .integer({ min: 1, max: 2_000_000 })
  .map((hundredths) => hundredths / 100);

test('any amount of any food becomes one that can be bought', () => {
  fc.assert(
    fc.property(keyArbitrary, quantityArbitrary, (key, quantity) => {
      expect(getSale(key, quantity)).toSatisfy(canBeBought);
    }),
    { numRuns: 3000 },
  );
});

test('what is asked for is never less than what is needed', () => {
  fc.assert(
    fc.property(keyArbitrary, quantityArbitrary, (key, quantity) => {
      expect(getSale(key, quantity).itemQuantity).toBeGreaterThanOrEqual(quantity * 0.9999);
    }),
    { numRuns: 3000 },
  );
});
