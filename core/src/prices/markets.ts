import { COUNTRY_NAMES } from '../countries';
import type { LocalizedText } from '../schemas/common';

/** The user-assigned ISO code, for a household that shops in a country that is not listed. */
export const OTHER_COUNTRY = 'ZZ';

export const SHOPPING_COUNTRY_NAMES: Record<string, LocalizedText> = {
  ...COUNTRY_NAMES,
  BE: { fr: 'Belgique', en: 'Belgium' },
  CA: { fr: 'Canada', en: 'Canada' },
  CH: { fr: 'Suisse', en: 'Switzerland' },
  DE: { fr: 'Allemagne', en: 'Germany' },
  ES: { fr: 'Espagne', en: 'Spain' },
  FR: { fr: 'France', en: 'France' },
  GB: { fr: 'Royaume-Uni', en: 'United Kingdom' },
  IT: { fr: 'Italie', en: 'Italy' },
  NL: { fr: 'Pays-Bas', en: 'Netherlands' },
  PT: { fr: 'Portugal', en: 'Portugal' },
  US: { fr: 'États-Unis', en: 'United States' },
  [OTHER_COUNTRY]: { fr: 'Un autre pays', en: 'Another country' },
};

/** The ISO code, the sign that shoppers write, and the countries that use it. */
// biome-ignore format: a lookup table reads better as a paragraph
const CURRENCIES = [
  'XOF F BF BJ CI GW ML NE SN TG', 'XAF F CF CG CM GA GQ TD', 'EUR € BE DE ES FR IT NL PT',
  'AOA Kz AO', 'BIF FBu BI', 'BWP P BW', 'CAD $ CA', 'CDF FC CD', 'CHF CHF CH', 'CVE Esc CV',
  'DJF Fdj DJ', 'DZD DA DZ', 'EGP EGP EG', 'ERN Nfk ER', 'ETB Br ET', 'GBP £ GB', 'GHS GH₵ GH',
  'GMD D GM', 'GNF FG GN', 'KES KSh KE', 'KMF FC KM', 'LRD L$ LR', 'LSL M LS', 'LYD LD LY',
  'MAD DH MA', 'MGA Ar MG', 'MRU UM MR', 'MUR Rs MU', 'MWK MK MW', 'MZN MT MZ', 'NAD N$ NA',
  'NGN ₦ NG', 'RWF FRw RW', 'SCR SR SC', 'SDG SDG SD', 'SLE Le SL', 'SOS Sh SO', 'SSP SSP SS',
  'STN Db ST', 'SZL E SZ', 'TND DT TN', 'TZS TSh TZ', 'UGX USh UG', 'USD $ US ZW', 'ZAR R ZA',
  'ZMW K ZM',
].map((row) => {
  const [code = '', sign = '', ...countries] = row.split(' ');
  return { code, sign, countries };
});

export const findCurrency = (country: string): { code: string; sign: string } | undefined =>
  CURRENCIES.find(({ countries }) => countries.includes(country));
