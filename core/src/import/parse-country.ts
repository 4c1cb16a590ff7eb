import { COUNTRY_CODES, COUNTRY_NAMES, type CountryCode } from '../countries';
import { normalizeText } from '../text';

/** Adjectives and other names. "Congolese" is left out: it names two countries. */
// biome-ignore format: a lookup table reads better as a paragraph
const OTHER_NAMES: Record<CountryCode, string> = {
  AO: 'angolais,angolan', BF: 'burkina,burkinabè', BI: 'burundais,burundian',
  BJ: 'béninois,beninese', BW: 'botswanais,botswanan',
  CD: 'RDC,DRC,Congo-Kinshasa,République démocratique du Congo,Democratic Republic of the Congo',
  CF: 'centrafricain,République centrafricaine',
  CG: 'Congo-Brazzaville,République du Congo,Republic of the Congo',
  CI: 'ivoirien,ivorian,Ivory Coast', CM: 'camerounais,cameroonian',
  CV: 'cap-verdien,capverdien,Cape Verdean,Cabo Verde', DJ: 'djiboutien,djiboutian',
  DZ: 'algérien,algerian,الجزائر,جزائري', EG: 'égyptien,egyptian,مصر,مصري', ER: 'érythréen,eritrean',
  ET: 'éthiopien,ethiopian', GA: 'gabonais,gabonese', GH: 'ghanéen,ghanaian',
  GM: 'gambien,gambian', GN: 'guinéen,guinean,Guinée-Conakry',
  GQ: 'équato-guinéen,equatoguinean', GW: 'bissau-guinéen,Bissau-Guinean', KE: 'kényan',
  KM: 'comorien,comorian', LR: 'libérien,liberian', LS: 'lesothan,basotho', LY: 'libyen,libyan,ليبيا,ليبي',
  MA: 'marocain,moroccan,المغرب,مغربي', MG: 'malgache,malagasy', ML: 'malien,malian',
  MR: 'mauritanien,mauritanian,موريتانيا', MU: 'mauricien,mauritian,île Maurice', MW: 'malawite,malawian',
  MZ: 'mozambicain,mozambican', NA: 'namibien,namibian', NE: 'nigérien', NG: 'nigérian',
  RW: 'rwandais,rwandan', SC: 'seychellois', SD: 'soudanais,sudanese,السودان,سوداني',
  SL: 'sierra-léonais,Sierra Leonean', SN: 'sénégalais,senegalese', SO: 'somalien,somalian',
  SS: 'sud-soudanais,South Sudanese', ST: 'santoméen,São Toméan,São Tomé', SZ: 'swazi,Swaziland',
  TD: 'tchadien,chadian', TG: 'togolais,togolese', TN: 'tunisien,tunisian,تونس,تونسي',
  TZ: 'tanzanien,tanzanian', UG: 'ougandais,ugandan', ZA: 'sud-africain,South African',
  ZM: 'zambien,zambian', ZW: 'zimbabwéen,zimbabwean',
};

/** "Cuisine ivoirienne" and "ivoirien" get the same key. */
const toCountryKey = (name: string): string =>
  normalizeText(name)
    .replace(/\b(?:cuisine|recettes?|recipes?|food|the|la|le|du|de)\b/g, '')
    .replaceAll(' ', '')
    .replace(/(...)es?$/, '$1')
    .replace(/nn$/, 'n');

const COUNTRIES_BY_KEY = new Map(
  COUNTRY_CODES.flatMap((code) =>
    [code, ...Object.values(COUNTRY_NAMES[code]), ...OTHER_NAMES[code].split(',')].map(
      (name) => [toCountryKey(name), code] as const,
    ),
  ),
);

export const findCountry = (name: string): CountryCode | undefined =>
  // "N/A" is not Namibia's code.
  /^\W*n\W+a\W*$/i.test(name) ? undefined : COUNTRIES_BY_KEY.get(toCountryKey(name));
