import type { Dictionary } from '@calebasse/core';
import { writeCountryPrices } from '../../functions/src/storage/prices';
import { buildCountryPrices, listPricedCountries, type PriceFiles } from './read-prices';

/** Returns the countries whose prices changed. */
export const uploadPrices = async (
  files: PriceFiles,
  dictionary: Dictionary,
  countries: string[] = listPricedCountries(files),
): Promise<string[]> => {
  const changedCountries = [];
  // One at a time, since each also writes the manifest.
  for (const country of countries) {
    if (await writeCountryPrices(country, buildCountryPrices(country, files, dictionary)))
      changedCountries.push(country);
  }
  return changedCountries;
};
