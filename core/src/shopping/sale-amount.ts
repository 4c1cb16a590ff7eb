import { type Amount, isCountableUnit, QUANTITY_TOLERANCE, removeFloatError } from '../quantities';
import { MARKET_MEASURES, type Unit } from '../schemas/common';
import type { Ingredient, Sale } from '../schemas/dictionary';
import { getGramsPerUnit } from '../units';

export type SaleUnit = Unit | Exclude<Sale['by'], 'weight' | 'volume' | 'seasoning'>;

/** What to ask a seller for. */
export interface SaleAmount {
  quantity: number;
  unit: SaleUnit;
  /** The same amount in the item's own unit. */
  itemQuantity: number;
}

const DEFAULT_STEP = 50;
const BULK_MIN_GRAMS = 1000;
/** From each threshold up, in grams or millilitres, amounts are asked for in coarser steps. */
const COARSE_STEPS = [
  { threshold: 2000, step: 500 },
  { threshold: 1000, step: 250 },
];

const countSteps = (quantity: number, step: number): number =>
  Math.max(1, Math.ceil(quantity / step - QUANTITY_TOLERANCE));

const measureOut = (
  quantity: number,
  unit: 'g' | 'ml',
  sizePerItemUnit: number,
  smallestStep = DEFAULT_STEP,
): SaleAmount => {
  const neededSize = quantity * sizePerItemUnit;
  const coarseStep = COARSE_STEPS.find(({ threshold }) => neededSize > threshold)?.step ?? 0;
  const step = Math.max(smallestStep, coarseStep);
  const size = countSteps(neededSize, step) * step;
  const itemQuantity = removeFloatError(size / sizePerItemUnit);
  if (size < 1000) return { quantity: size, unit, itemQuantity };
  return { quantity: size / 1000, unit: unit === 'g' ? 'kg' : 'l', itemQuantity };
};

/** For a food that the dictionary cannot describe. No seller measures out spoons or pinches. */
const roundUpInOwnUnit = ({ quantity, unit }: Amount): SaleAmount | null => {
  if (unit === 'g' || unit === 'ml') return measureOut(quantity, unit, 1);
  const count = countSteps(quantity, 1);
  const isSold = isCountableUnit(unit) || MARKET_MEASURES.some((measure) => measure === unit);
  return isSold ? { quantity: count, unit, itemQuantity: count } : null;
};

/** Never less than `amount`. Returns `null` for what is asked for by its name alone. */
export const getSaleAmount = (amount: Amount, ingredient?: Ingredient): SaleAmount | null => {
  if (ingredient?.sold?.by === 'seasoning') return null;
  const gramsPerUnit = ingredient && getGramsPerUnit(ingredient, amount.unit);
  if (!ingredient?.sold || !gramsPerUnit) return roundUpInOwnUnit(amount);

  const { by, size, bulk } = ingredient.sold;
  const grams = amount.quantity * gramsPerUnit;
  if (by === 'weight') return measureOut(amount.quantity, 'g', gramsPerUnit, size);
  if (by === 'volume') {
    const density = getGramsPerUnit(ingredient, 'ml') ?? 1;
    return measureOut(amount.quantity, 'ml', gramsPerUnit / density, size);
  }
  if (bulk && grams > BULK_MIN_GRAMS) return measureOut(amount.quantity, 'g', gramsPerUnit);

  const weights: Partial<Record<SaleUnit, number>> = ingredient.grams;
  const gramsPerSaleUnit = size ?? weights[by];
  if (!gramsPerSaleUnit) return roundUpInOwnUnit(amount);
  const count = countSteps(grams, gramsPerSaleUnit);
  return {
    quantity: count,
    unit: by,
    itemQuantity: removeFloatError((count * gramsPerSaleUnit) / gramsPerUnit),
  };
};
