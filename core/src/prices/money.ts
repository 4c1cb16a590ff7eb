import type { Locale } from '../schemas/common';
import { findCurrency } from './markets';

/** English writes these signs before the amount. */
const LEADING_SIGN_PATTERN = /[$£€₦₵]$/;
/** A price this many times over or under the expected one is questioned. */
const MAX_PRICE_RATIO = 5;

export const formatMoney = (amount: number, country: string, locale: Locale): string => {
  const [whole = '', cents] = amount.toFixed(Number.isInteger(amount) ? 0 : 2).split('.');
  const groups = whole.replace(/\B(?=(\d{3})+$)/g, locale === 'fr' ? '\u00a0' : ',');
  const number = cents ? `${groups}${locale === 'fr' ? ',' : '.'}${cents}` : groups;
  const sign = findCurrency(country)?.sign;
  if (!sign) return number;
  return locale === 'en' && LEADING_SIGN_PATTERN.test(sign)
    ? `${sign}${number}`
    : `${number}\u00a0${sign}`;
};

/** Shows no more precision than an estimate has: 1 200 F, 37 400 F, 4,30 €. */
export const roundEstimate = (amount: number): number => {
  const step = 10 ** Math.floor(Math.log10(Math.max(amount, 1)) - (amount >= 10_000 ? 2 : 1));
  return Number((Math.round(amount / step) * step).toFixed(2));
};

/**
 * Reads an amount as people type it: "4 000", "4.000 F", "12,50", "£1,250.50", "2k". Returns every
 * reading that `country`'s prices allow, the most likely first; none if it is not an amount.
 */
export const parseMoney = (text: string, country: string): number[] => {
  const match = /^[^\d-]{0,6}?(\d[\d\s.,'’]{0,18})(k(?![a-z])|mille)?[^\d]{0,12}$/i.exec(
    text.trim(),
  );
  if (!match?.[1] || /[.,]$/.test(text.trim().split(/\d/)[0] ?? '')) return [];
  const digits = match[1]
    .replace(/[\s'’](?=\d{3}(?!\d))/g, '')
    .trim()
    .replace(/[.,]$/, '');
  const groupedWhole = /^([1-9]\d{0,2}(?:([.,])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/.exec(
    digits,
  );
  const readings = [
    groupedWhole && Number(`${groupedWhole[1]?.replace(/\D/g, '')}.${groupedWhole[3] ?? 0}`),
    // Dinars have three decimals, so in Tunis "4,500" is four and a half.
    (!groupedWhole || ['TN', 'LY'].includes(country) || !findCurrency(country)) &&
      Number(digits.replace(',', '.')),
  ];
  // In Zambia, "K" is the kwacha.
  const isInThousands = match[2] && match[2].toUpperCase() !== findCurrency(country)?.sign;
  return readings.flatMap((amount) => (amount ? amount * (isInThousands ? 1000 : 1) : []));
};

export const isPlausiblePrice = (price: number, expectedPrice: number): boolean =>
  price <= expectedPrice * MAX_PRICE_RATIO && price >= expectedPrice / MAX_PRICE_RATIO;
