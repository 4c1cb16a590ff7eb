import { convertUnit, parseIngredient, type UnitOfMeasureDefinitions } from 'parse-ingredient';
import { type Amount, removeFloatError, roundQuantity } from '../../quantities';
import type { Unit } from '../../schemas/common';

export interface ParsedAmount {
  quantity: number | null;
  unit: Unit;
  /** The unit as it was written; empty when the line has none. */
  unitText: string;
  /** "2–3" when the line gives a range. `quantity` is then its lower bound. */
  rangeText: string;
  /** The rest of the line. */
  description: string;
}

/** Rewrites, in order, the phrasings that parse-ingredient does not read. */
const REWRITES: [RegExp, string][] = [
  [/^([^:(\d]+?) ?: ?([\d¼-¾⅓-⅞][^,(]*)/, '$2 $1'],
  [/^(?:environ|about|approx\.?|un peu|a little|some) /i, ''],
  [/^(?:(?:une? )?demie?[ -]|half (?:an? )?)/i, '1/2 '],
  [/^(?:une?|an?|one) /i, '1 '],
  [/^(?:deux|two) /i, '2 '],
  [/^(?:trois|three) /i, '3 '],
  [/\((?:s|es|x)\)/g, ''],
  [/([\d¼-¾⅓-⅞]) ?(?:c|cuil[a-zèé]*)\.? ?(?:[àa]\.? ?)?(?:soupe|s)\.? /i, '$1 tbsp '],
  [/([\d¼-¾⅓-⅞]) ?(?:c|cuil[a-zèé]*)\.? ?[àa]\.? ?(?:caf[ée]|th[ée]|c)\.? /i, '$1 tsp '],
  // "1 (400 g) tin tomatoes": a second measure belongs in the note.
  [/^([^(]+) (\(\d[^)]*\))(.+)$/, '$1$3 $2'],
];

const UNIT_SPELLINGS: Record<string, string[]> = {
  gram: ['gr', 'gr.', 'gramme', 'grammes'],
  kilogram: ['kilo', 'kilos', 'kilogramme', 'kilogrammes', 'kgs'],
  milliliter: ['millilitre', 'millilitres'],
  centiliter: ['cl', 'cl.', 'centilitre', 'centilitres'],
  liter: ['litre', 'litres'],
  tablespoon: ['tbs', 'tbsps'],
  pinch: ['pincée', 'pincées', 'pincee', 'pincees'],
  clove: ['gousse', 'gousses'],
  bunch: ['botte', 'bottes', 'bouquet', 'bouquets'],
  sprig: ['brin', 'brins', 'branche', 'branches'],
  slice: ['slices', 'tranche', 'tranches'],
  can: ['tin', 'tins', 'boîte', 'boîtes', 'boite', 'boites'],
  sachet: ['sachets'],
};

const ADDITIONAL_UNITS: UnitOfMeasureDefinitions = Object.fromEntries(
  Object.entries(UNIT_SPELLINGS).map(([id, alternates]) => [
    id,
    { short: id, plural: id, alternates },
  ]),
);

/** The catalogue unit and the factor for each of parse-ingredient's unit ids. */
// biome-ignore format: a lookup table reads better as a paragraph
const EXACT_UNITS: Record<string, [Unit, number]> = {
  gram: ['g', 1], kilogram: ['kg', 1], milliliter: ['ml', 1], centiliter: ['ml', 10],
  deciliter: ['ml', 100], liter: ['l', 1], teaspoon: ['tsp', 1], tablespoon: ['tbsp', 1],
  pinch: ['pinch', 1], clove: ['clove', 1], bunch: ['bunch', 1], sprig: ['sprig', 1],
  slice: ['slice', 1], can: ['tin', 1], sachet: ['sachet', 1], dozen: ['piece', 12],
};

// biome-ignore format: a lookup table reads better as a paragraph
const US_UNITS: Record<string, Unit> = { ounce: 'g', pound: 'g', cup: 'ml', 'fluid ounce': 'ml' };

/** Sizes belong in the note. A lone "c." is a cup in English and a spoon in French. */
const IGNORED_UNITS = ['large', 'medium', 'small', 'c', 'c.'];

const LEADING_NUMBER_PATTERN = /^[\d¼-¾⅓-⅞]/;
const FRACTION_PATTERN = /^[\d ]*[/⁄¼-¾⅓-⅞]/;
/** "1,500" is one and a half in French and fifteen hundred in English. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[., ]\d{3}(?!\d)/;

const toCatalogueAmount = (quantity: number, unitId: string | null): Amount | null => {
  if (unitId === null) return { quantity, unit: 'piece' };
  const exactUnit = EXACT_UNITS[unitId];
  if (exactUnit) return { quantity: removeFloatError(quantity * exactUnit[1]), unit: exactUnit[0] };
  const unit = US_UNITS[unitId];
  const converted = unit && convertUnit(quantity, unitId, unit);
  return unit && converted ? { quantity: roundQuantity(converted), unit } : null;
};

/** Splits the amount from a line. Returns `null` when it has one that cannot be read for sure. */
export const parseAmount = (line: string): ParsedAmount | null => {
  const text = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    line.normalize('NFC').replace(/\s+/g, ' ').trim(),
  );
  // The library would also take a trailing number, as in "onions, cut in 4".
  if (!LEADING_NUMBER_PATTERN.test(text)) {
    return { quantity: null, unit: 'piece', unitText: '', rangeText: '', description: text };
  }
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) return null;

  const [parsed] = parseIngredient(text, {
    decimalSeparator: /^\d+\.\d/.test(text) || !/\d,\d/.test(text) ? '.' : ',',
    additionalUOMs: ADDITIONAL_UNITS,
    ignoreUOMs: IGNORED_UNITS,
    rangeSeparators: ['to', 'or', 'à', 'ou'],
    allowLeadingOf: true,
  });
  if (!parsed?.quantity) return null;
  const { quantity, quantity2: upperBound, unitOfMeasure, unitOfMeasureID, description } = parsed;
  // "1-1/2" is a mixed number, not a range.
  if (upperBound !== null && upperBound <= quantity) return null;

  const amount = toCatalogueAmount(quantity, unitOfMeasureID);
  if (!amount) return null;
  if (FRACTION_PATTERN.test(text)) amount.quantity = roundQuantity(amount.quantity);
  const unitText = unitOfMeasure ?? '';
  const rangeText = upperBound === null ? '' : `${quantity}–${upperBound} ${unitText}`.trim();
  return { ...amount, unitText, rangeText, description };
};

/** Reads a number on its own: "1,5", "1.5" or "1/2". Returns `null` for anything else. */
export const parseNumber = (text: string): number | null => {
  if (/^\s*0+([.,]0*)?\s*$/.test(text)) return 0;
  const amount = parseAmount(text.replace(/[.,]\s*$/, ''));
  return amount && amount.description === '' && amount.rangeText === '' ? amount.quantity : null;
};
