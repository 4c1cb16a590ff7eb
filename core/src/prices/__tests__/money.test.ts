import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHOPPING_COUNTRY_NAMES } from '../markets';
import { formatMoney, isPlausiblePrice, parseMoney, roundEstimate } from '../money';

test.each([
  ['4 000', 'SN', 4000],
  ['4.000 F', 'SN', 4000],
  ['4,000', 'NG', 4000],
  ['4000 FCFA', 'CI', 4000],
  ['1.250.000', 'GN', 1_250_000],
  ['12,50', 'FR', 12.5],
  ['12.5 dh', 'MA', 12.5],
  ['£1,250.50', 'GB', 1250.5],
  ['2k', 'NG', 2000],
  ['500 ksh', 'KE', 500],
])('"%s" in %s is %d', (text, country, amount) => {
  expect(parseMoney(text, country)).toEqual([amount]);
});

test('"4,500" in Tunisia has two readings', () => {
  expect(parseMoney('4,500', 'TN')).toEqual([4500, 4.5]);
});

test.each(['', 'beaucoup', '0', '-500', '12,5,3', '4 00', '2 pour 500', '1e9'])(
  '"%s" is not an amount',
  (text) => {
    expect(parseMoney(text, 'SN')).toEqual([]);
  },
);

test('an amount is read back as it is shown', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e8 }),
      fc.constantFrom(...Object.keys(SHOPPING_COUNTRY_NAMES)),
      fc.constantFrom('fr', 'en'),
      (cents, country, locale) => {
        expect(parseMoney(formatMoney(cents / 100, country, locale), country)).toContain(
          cents / 100,
        );
      },
    ),
  );
});

test.each([
  [37_412.3, 37_400],
  [1246, 1200],
  [4.27, 4.3],
])('the estimate %d is shown as %d', (amount, shownAmount) => {
  expect(roundEstimate(amount)).toBe(shownAmount);
});

test.each([
  [900, true],
  [6, false],
  [60_000, false],
])('paying %d for what costs 600 is plausible: %s', (price, isPlausible) => {
  expect(isPlausiblePrice(price, 600)).toBe(isPlausible);
});
