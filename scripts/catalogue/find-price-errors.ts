import { CATEGORIES, type Dictionary, findCurrency } from '@calebasse/core';
import type { FileError } from './read-catalogue';
import type { PriceFiles } from './read-prices';

export const findPriceErrors = (files: PriceFiles, dictionary: Dictionary): FileError[] => {
  const checkKeys = (prices: object): string[] =>
    Object.keys(prices)
      .filter((key) => !dictionary.ingredientsByKey.has(key))
      .map((key) => `${key} is not in the dictionary`);
  const checkCurrency = (country: string, currency: string): string[] =>
    findCurrency(country)?.code === currency ? [] : [`${country} does not use ${currency}`];
  const locate = (filePath: string, messages: string[]): FileError[] =>
    messages.map((message) => ({ filePath: `prices/${filePath}`, message }));

  return [
    ...files.errors,
    ...locate('reference.yaml', [
      ...checkKeys(files.reference),
      ...dictionary.ingredients
        .filter(({ key, shopped }) => shopped && !files.reference[key])
        .map(({ key }) => `${key} has no price`),
    ]),
    ...Object.entries(files.observed).flatMap(([country, { currency, prices }]) =>
      locate('observed.yaml', [...checkCurrency(country, currency), ...checkKeys(prices)]),
    ),
    ...Object.entries(files.countries).flatMap(([country, { currency, scales, estimates }]) =>
      locate(`countries/${country}.yaml`, [
        ...checkCurrency(country, currency),
        ...checkKeys(estimates),
        ...CATEGORIES.filter((category) => !scales[category]).map((name) => `${name} has no scale`),
      ]),
    ),
  ];
};
