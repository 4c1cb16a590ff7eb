import { parseArgs } from 'node:util';
import difference from 'lodash/difference.js';
import { findPriceErrors } from './catalogue/find-price-errors';
import { readDictionary } from './catalogue/read-catalogue';
import { listPricedCountries, readPriceFiles } from './catalogue/read-prices';
import { uploadPrices } from './catalogue/upload-prices';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { project: { type: 'string' } },
});
if (!values.project) {
  console.error('Usage: npm run prices:load -- --project <Firebase project id> [SN ML…]');
  process.exit(2);
}
process.env.GOOGLE_CLOUD_PROJECT = values.project;

const dictionary = readDictionary();
const files = readPriceFiles();
const pricedCountries = listPricedCountries(files);
const countries =
  positionals.length > 0 ? positionals.map((code) => code.toUpperCase()) : pricedCountries;
const errors = [
  ...findPriceErrors(files, dictionary).map(({ filePath, message }) => `${filePath}: ${message}`),
  ...difference(countries, pricedCountries).map((code) => `prices/countries/${code}.yaml: no file`),
];
if (errors.length > 0) {
  console.error(['Nothing was loaded.', ...errors].join('\n'));
  process.exit(1);
}

const changedCountries = await uploadPrices(files, dictionary, countries);
console.log(`Prices updated in ${values.project}: ${changedCountries.join(' ') || 'none'}`);
