import { convertUnit } from 'parse-ingredient';
import { type Amount, removeFloatError, roundQuantity } from '../../quantities';
import type { Unit } from '../../schemas/common';

type Conversion = (quantity: number) => Amount;

const scaleTo =
  (unit: Unit, factor: number): Conversion =>
  (quantity) => ({ quantity: removeFloatError(quantity * factor), unit });

const convertUsUnit =
  (unitId: string, unit: 'g' | 'ml'): Conversion =>
  (quantity) => ({ quantity: roundQuantity(convertUnit(quantity, unitId, unit) ?? 0), unit });

const SPOON = String.raw`(?:cu[ei]{1,2}l[a-zèé]*|cu?i?)\.? ?(?:[àa]\.? ?|de )?`;

/** Regular expression sources, without the plural ending. The first match wins. */
// biome-ignore format: a lookup table reads better as a paragraph
const UNIT_SPELLINGS: [string, Unit | Conversion][] = [
  ['kilogramm?e?|kill?o|kg|klg', 'kg'], ['gramm?e?|grm|gr|gm|g', 'g'],
  ['millilit(?:re|er)|ml', 'ml'], ['centilit(?:re|er)|cl', scaleTo('ml', 10)],
  ['d[ée]cilit(?:re|er)|dl', scaleTo('ml', 100)], ['lit(?:re|er)|ltr|lt|l(?![\'’])', 'l'],
  [String.raw`fl\.? ?oz|fluid ounce`, convertUsUnit('fluid ounce', 'ml')],
  ['ounce|oz', convertUsUnit('ounce', 'g')], ['pound|lb', convertUsUnit('pound', 'g')],
  ['pint', convertUsUnit('pint', 'ml')], ['quart(?! d)|qt', convertUsUnit('quart', 'ml')],
  ['cup(?:ful)?', convertUsUnit('cup', 'ml')], ['livre', scaleTo('g', 500)],
  [`${SPOON}(?:soupe?|table)|(?:cu[ei]{1,2}l[a-zèé]*[. ]{1,2}|cu?i?[. ]{0,2})(?:[àa][. ]{0,2})?s|(?:grande|grosse)s? cuill[a-zèé]+(?= d)|table ?spoon(?:full?)?|tbsp|tblsp|tbl|tbs|tbp|tb`, 'tbsp'],
  [String.raw`(?:cu[ei]{1,2}l[a-zèé]*|cu?i?)\.? ?(?:[àa]\.? ?)?(?:caf[ée]|th[ée]|c)|petites? cuill[a-zèé]+(?= d)|tea ?spoon(?:full?)?|tspn?`, 'tsp'],
  ['(?:cooking|serving|kitchen) ?spoon(?:ful)?|cuill[eè]res? de service', 'cooking_spoon'],
  ['cu[ei]{1,2}ll[a-zèé]+|spoon(?:ful)?|kijiko|vijiko', 'spoon'],
  ['pinc[ée]e?|pinch|pointe(?: de couteau)?(?! d.asperge)', 'pinch'], ['gousse|[ée]clat(?=s? d.ail)|dent(?=s? d.ail)|clove', 'clove'],
  ['botte|attache|bouquet|bunch|bundle', 'bunch'], ['brin|branche|sprig', 'sprig'],
  ['tranche|slice|rasher|darne|rondelle(?=s? d)', 'slice'],
  ['milk (?:cup|tin(?=s? (?:of )?[a-z]))|(?<=[a-z] \\d )milk tin|bo[iî]tes? à lait', 'milk_tin'], ['margarine (?:tin|cup)|bo[iî]tes? à margarine', 'margarine_tin'],
  ['bo[iî]te|bte|conserve|cann?ette|tin|can', 'tin'], ['sat?chet|envelope|dose(?:tte)?', 'sachet'],
  ['douzaine|dozen', scaleTo('piece', 12)], ['dizaine', scaleTo('piece', 10)],
  ['quinzaine', scaleTo('piece', 15)], ['vingtaine', scaleTo('piece', 20)],
  ['pièce|unit[ée]?|pce|tuber|tubercule|finger|doigt|ear|loaf|loaves|portion(?=s? d)|fruit(?=s? de (?:tomate|piment))|(?:noix|graine|grain|seed)(?=s?$)', 'piece'],
  ['morceau|mcx|bout|piece|pc|chunk', 'chunk'], ['t[êe]te|head|bulbe?', 'head'],
  ['tas|heap|pile', 'heap'], ['verres? [àa] th[ée]|tea glass', 'tea_glass'], ['verre|glass', 'glass'],
  ['gobelet|beaker', 'beaker'], ['mug', 'mug'], ['tasse|tea ?cup|kikombe|vikombe', 'teacup'], ['bol|bowl', 'bowl'],
  ['bouchon|cap(?:ful)?', 'cap'], ['mesure|measure|scoop', 'measure'], ['sakombi', 'sakombi'],
  ['louche|(?:soup )?ladle(?:ful)?', 'ladle'], ['poign[ée]e?|hand ?full?', 'handful'],
  ['pots? de yaourt(?= d(?:e |.h))|pot|bocal|bocaux|jar|tub', 'jar'], ['de ?rica', 'derica'], ['mudu', 'mudu'],
  ['congo(?! meat)', 'congo'], ['olonka', 'olonka'], ['gorogoro', 'gorogoro'],
  ['paint (?:bucket|rubber)|painter|paint|bucket|seau', 'bucket'], ['sac|bag', 'bag'],
  ['paquet|pqt|packet|package|pack|pkt|pkg|barquette|brique|carton|box|container', 'packet'],
  ['bouteille|bottle', 'bottle'], ['boule|ball', 'ball'], ['wrap|cornet', 'wrap'], ['cube', 'cube'],
  ['feuille|leaf|leaves|sheet', 'leaf'], ['b[âa]ton|stick', 'stick'], ['tige|stalk|stem|rib(?=s? (?:of )?celery)', 'stalk'],
  ['noi(?:x|sette)(?=s? de (?:beurre|margarine))|knob', 'knob'], ['goutte|drop', 'drop'],
  ['filet(?=s? d(?:.huile|.eau|e (?:vinaigre|citron|miel|jus|lait)))|trait|drizzle|dash|splash|squeeze', 'dash'],
  ['fill?et(?!s? mignon)', 'fillet'], ['pouce|thumb(?:[ -]sized?)?(?: piece)?', 'thumb'],
  ['cm(?: piece)?', 'cm'], ['inch(?: piece| knob)?', scaleTo('cm', 2.5)],
];

const addPluralEnding = (source: string): string => `(?:${source})(?:(?<=[hsx])es|s|x)?`;

export const UNIT_SOURCE = addPluralEnding(UNIT_SPELLINGS.map(([source]) => source).join('|'));

export const WORD_END_SOURCE = '(?![a-zà-öø-ÿœ])';

const UNIT_PATTERNS = UNIT_SPELLINGS.map(
  ([source, unit]) =>
    [new RegExp(`^${addPluralEnding(source)}${WORD_END_SOURCE}`, 'i'), unit] as const,
);

/** `text` starts at the unit and includes what follows, which some spellings look ahead to. */
export const applyUnit = (quantity: number, text: string): Amount => {
  const unit = UNIT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? 'piece';
  return typeof unit === 'string' ? { quantity, unit } : unit(quantity);
};
