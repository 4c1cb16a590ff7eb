import type { CountryCode } from '../countries';

/** Countries whose households cook alike. A country can be in two groups. */
const CUISINE_GROUPS = [
  'MA DZ TN LY',
  'LY EG SD',
  'SN GM MR GW GN ML',
  'CV GW SN',
  'GN SL LR CI',
  'ML BF NE',
  'CI BF GH TG BJ',
  'BJ NG NE',
  'NE TD SD SS',
  'CM GA GQ CG CF CD ST',
  'AO CD CG ST',
  'ET ER DJ SO',
  'KE TZ UG RW BI SS',
  'MW ZM ZW MZ',
  'ZA LS SZ BW NA ZW',
  'MG KM MU SC',
].map((group) => group.split(' '));

export const listNeighbours = (countries: readonly CountryCode[]): Set<string> =>
  new Set(
    CUISINE_GROUPS.filter((group) => countries.some((country) => group.includes(country))).flat(),
  );
