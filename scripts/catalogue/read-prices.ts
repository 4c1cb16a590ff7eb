import type { CountryPrices, Dictionary } from '@calebasse/core';
import groupBy from 'lodash/groupBy.js';
import omit from 'lodash/omit.js';
import union from 'lodash/union.js';
import { z } from 'zod/v3';
import { type FileError, parseDirectory, readYaml } from './read-catalogue';

/** With fewer observed prices and no file of its own, a country's price level is unknown. */
const MIN_OBSERVED_COUNT = 5;

const priceSchema = z.number().positive();
const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const countryFileSchema = z
  .object({
    currency: z.string(),
    /** Local currency per reference dollar, by category. */
    scales: z.record(priceSchema),
    estimated_on: monthSchema,
    estimates: z.record(priceSchema),
  })
  .strict();

const observedFileSchema = z.record(
  z.object({
    currency: z.string(),
    prices: z.record(z.object({ price: priceSchema, month: monthSchema })),
  }),
);

type CountryFile = z.infer<typeof countryFileSchema>;

export interface PriceFiles {
  /** US dollars per kilogram. */
  reference: Record<string, number>;
  countries: Record<string, CountryFile>;
  observed: z.infer<typeof observedFileSchema>;
  errors: FileError[];
}

export const readPriceFiles = (): PriceFiles => {
  const errors: FileError[] = [];
  const countries = parseDirectory(
    'prices/countries',
    (_group, country, data) => [country, countryFileSchema.parse(data)] as const,
    errors,
  );
  return {
    reference: z.record(priceSchema).parse(readYaml('prices/reference.yaml')),
    observed: observedFileSchema.parse(readYaml('prices/observed.yaml')),
    countries: Object.fromEntries(countries),
    errors,
  };
};

export const listPricedCountries = ({ countries, observed }: PriceFiles): string[] =>
  union(
    Object.keys(countries),
    Object.keys(observed).filter(
      (country) => Object.keys(observed[country]?.prices ?? {}).length >= MIN_OBSERVED_COUNT,
    ),
  ).sort();

const getMedianScale = (country: string, { observed, reference }: PriceFiles): number => {
  const scales = Object.entries(observed[country]?.prices ?? {})
    .map(([key, { price }]) => price / (reference[key] ?? Number.NaN))
    .sort((first, second) => first - second);
  return scales[Math.floor(scales.length / 2)] ?? Number.NaN;
};

/** A price for every food: the country's own estimate, else the scaled reference. */
export const estimatePrices = (
  country: string,
  files: PriceFiles,
  { ingredients }: Dictionary,
): Record<string, number> => {
  const file = files.countries[country];
  const medianScale = getMedianScale(country, files);
  return Object.fromEntries(
    ingredients
      .filter(({ shopped }) => shopped)
      .map(({ key, category }) => {
        const scale = file?.scales[category] ?? medianScale;
        const price = file?.estimates[key] ?? scale * (files.reference[key] ?? Number.NaN);
        return [key, Number(price.toPrecision(3))];
      }),
  );
};

/** An observed price replaces the estimate. */
export const buildCountryPrices = (
  country: string,
  files: PriceFiles,
  dictionary: Dictionary,
): CountryPrices => {
  const observedPrices = files.observed[country]?.prices ?? {};
  const observedByMonth = groupBy(Object.entries(observedPrices), ([, { month }]) => month);
  const lastObservedMonth = Object.keys(observedByMonth).sort().at(-1) ?? '';
  return [
    {
      source: 'estimate',
      month: files.countries[country]?.estimated_on ?? lastObservedMonth,
      prices: omit(estimatePrices(country, files, dictionary), Object.keys(observedPrices)),
    },
    ...Object.entries(observedByMonth).map(([month, entries]) => ({
      source: 'observed' as const,
      month,
      prices: Object.fromEntries(entries.map(([key, { price }]) => [key, price])),
    })),
  ];
};
