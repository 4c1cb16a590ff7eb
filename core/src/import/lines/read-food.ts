import type { Dictionary } from '../../dictionary';
import type { Unit } from '../../schemas/common';
import type { Ingredient } from '../../schemas/dictionary';
import { matchIngredients, type NameMatch } from './match-ingredient';
import type { ParsedAmount } from './parse-amount';
import { applyUnit } from './unit-spellings';
import { isModifierOf } from './vocabulary';

export interface MeasuredFood extends NameMatch {
  unit: Unit;
}

const TRAILING_UNIT_PATTERN =
  /^([^,(]+?)(?<! in| into| en) (clove|sprig|slice|piece|chunk|leaf|leave|stalk|stick|rib|fillet|head|bulb)s?(?=$|[,( ])/i;
/** A unit with no number of its own: "gousses d'ail", "400 g can tomatoes". */
const BARE_UNIT_PATTERN =
  /^(gousse|brin|branche|tranche|morceau|goutte|filet|bo[iî]te|sachet|botte|clove|sprig|slice|piece|drop|can|tin|jar|pack|bag|pot|tub)[sx]? (?:de |d['’]|of )?/i;
/** No food's name starts with one of these. */
const METRIC_UNITS: Unit[] = ['g', 'kg', 'ml', 'l', 'tsp', 'tbsp'];
/** "3 pieces" of anything heavier are cuts of it, not whole ones. */
const MAX_WHOLE_PIECE_GRAMS = 300;

/** Some unit words only count whole foods: "2 bulbs of onion", "3 cubes of Maggi". */
const resolveUnit = (
  { unit, unitText }: Pick<ParsedAmount, 'unit' | 'unitText'>,
  ingredient: Ingredient,
): Unit => {
  const { piece, head, sprig } = ingredient.grams;
  if (unit === 'stalk' && sprig) return 'sprig';
  if (!piece) return unit;
  const isProduce = ingredient.category === 'produce';
  const isWhole =
    (unit === 'chunk' &&
      /^p/i.test(unitText) &&
      (ingredient.unit === 'piece' || (isProduce && piece <= MAX_WHOLE_PIECE_GRAMS))) ||
    (['head', 'ball', 'stalk', 'stick'].includes(unit) && isProduce && !head) ||
    (unit === 'cube' && ingredient.families.includes('stock_cube'));
  return isWhole ? 'piece' : unit;
};

/** A tin of chickpeas is not dried chickpeas. */
const findTinnedForm = ({ ingredient, nameKey }: NameMatch, dictionary: Dictionary): Ingredient =>
  dictionary.ingredientsByKey.get(`tinned_${ingredient.key}`) ??
  dictionary.ingredientsByName.get(`canned ${nameKey}`) ??
  dictionary.ingredientsByName.get(`canned ${ingredient.key}`) ??
  dictionary.ingredientsByName.get(`${nameKey} en conserve`) ??
  ingredient;

const readPlainName = (amount: ParsedAmount, dictionary: Dictionary): MeasuredFood | undefined => {
  const matches = matchIngredients(amount.description, dictionary);
  // "2 chopped tomatoes" are fresh, although "chopped tomatoes" names a tin.
  const isCounted =
    amount.quantity !== null && (amount.unit === 'piece' || /^cup/i.test(amount.unitText));
  const match =
    (isCounted &&
      matches.find(
        ({ ingredient }) =>
          ingredient.category === 'produce' && matches[0]?.ingredient.key.startsWith('tinned_'),
      )) ||
    matches[0];
  if (!match) return undefined;
  const { category } = match.ingredient;
  if (amount.unit === 'leaf' && category === 'produce' && !isModifierOf('leaf', match.ingredient))
    return undefined;
  const ingredient = amount.unit === 'tin' ? findTinnedForm(match, dictionary) : match.ingredient;
  return { ...match, ingredient, unit: resolveUnit(amount, ingredient) };
};

/** In "2 gousses de vanille", the unit word is part of the name. */
const readUnitAsName = (
  { unit, unitText, description }: ParsedAmount,
  dictionary: Dictionary,
): MeasuredFood | undefined => {
  const [match] =
    unitText && !METRIC_UNITS.includes(unit)
      ? matchIngredients(`${unitText} ${description}`, dictionary)
      : [];
  return match?.before === '' ? { ...match, unit: 'piece' } : undefined;
};

/** In "2 garlic cloves", the unit follows the name. */
const readTrailingUnit = (
  amount: ParsedAmount,
  dictionary: Dictionary,
): MeasuredFood | undefined => {
  const unitText = TRAILING_UNIT_PATTERN.exec(amount.description)?.[0].split(' ').at(-1);
  if (!unitText || amount.unitText) return undefined;
  const description = amount.description.replace(TRAILING_UNIT_PATTERN, '$1');
  const unit = amount.quantity === null ? 'piece' : applyUnit(1, unitText).unit;
  const food = readPlainName({ ...amount, description, unit, unitText }, dictionary);
  // "Mango leaves" are no mangoes, and "fish sticks" no plain fish.
  const isOtherProduct =
    food &&
    (/^lea/i.test(unitText)
      ? !isModifierOf('leaf', food.ingredient)
      : /^(?:stick|rib)/i.test(unitText) && food.ingredient.category !== 'produce');
  return isOtherProduct ? undefined : food;
};

const readBareUnit = (amount: ParsedAmount, dictionary: Dictionary): MeasuredFood | undefined => {
  const [prefix, unitText = ''] = BARE_UNIT_PATTERN.exec(amount.description) ?? [];
  const food =
    prefix &&
    readPlainName({ ...amount, description: amount.description.slice(prefix.length) }, dictionary);
  if (!food) return undefined;
  const isTinned = applyUnit(1, unitText).unit === 'tin';
  const ingredient = isTinned ? findTinnedForm(food, dictionary) : food.ingredient;
  return { ...food, ingredient, before: `${unitText}, ${food.before}` };
};

/** Finds the one food that a line's description names, and the unit that it is measured in. */
export const readFood = (
  amount: ParsedAmount,
  dictionary: Dictionary,
): MeasuredFood | undefined => {
  const unitAsName = readUnitAsName(amount, dictionary);
  if (unitAsName?.ingredient.grams.piece) return unitAsName;
  const plainName = readPlainName(amount, dictionary);
  // "3 feuilles de manioc" are cassava leaves, not leaves of the root.
  if (unitAsName && unitAsName.ingredient !== plainName?.ingredient) return unitAsName;

  const trailingUnit = readTrailingUnit(amount, dictionary);
  const isOwnName =
    plainName &&
    (plainName.ingredient !== trailingUnit?.ingredient ||
      TRAILING_UNIT_PATTERN.test(plainName.ingredient.name.en));
  return (isOwnName ? plainName : trailingUnit) ?? readBareUnit(amount, dictionary);
};
