import {
  type CountryPrices,
  countryPricesSchema,
  getEntryCollectionPath,
  type ListEntry,
  listEntrySchema,
} from '@calebasse/core';
import { getCollection, getDatabase } from './firebase';
import { readQuerySummary } from './summaries';

export const readCountryPrices = async (country: string): Promise<CountryPrices> => {
  const snapshot = await getCollection('prices').doc(country).get();
  return countryPricesSchema.parse(JSON.parse(snapshot.get('json') ?? '[]'));
};

/** The manifest's `price_versions` tells phones to download the prices again. Returns false if unchanged. */
export const writeCountryPrices = async (
  country: string,
  prices: CountryPrices,
): Promise<boolean> => {
  const reference = getCollection('prices').doc(country);
  const json = JSON.stringify(prices);
  if ((await reference.get()).get('json') === json) return false;
  const version = Date.now();
  await getDatabase()
    .batch()
    .set(reference, { json, version })
    .set(
      getCollection('catalogue').doc('manifest'),
      { price_versions: { [country]: version } },
      { merge: true },
    )
    .commit();
  return true;
};

export const readPaidPrices = (ownerId: string): Promise<ListEntry[]> =>
  readQuerySummary(
    'prices',
    ownerId,
    getCollection(getEntryCollectionPath({ owner_id: ownerId, week_start: null })).where(
      'content.kind',
      '==',
      'price',
    ),
    (snapshot) => listEntrySchema.safeParse(snapshot.data()).data,
  );
