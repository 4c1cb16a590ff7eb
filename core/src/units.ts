import type { Unit } from './schemas/common';
import type { Ingredient } from './schemas/dictionary';

const GRAMS_PER_UNIT: Partial<Record<Unit, number>> = { g: 1, kg: 1000 };
const MILLILITRES_PER_UNIT = { ml: 1, l: 1000, tsp: 5, tbsp: 15, pinch: 0.4 } as const;

const isVolumeUnit = (unit: Unit): unit is keyof typeof MILLILITRES_PER_UNIT =>
  unit in MILLILITRES_PER_UNIT;

const getGramsPerMillilitre = ({ grams }: Ingredient): number | undefined => {
  for (const unit of ['ml', 'tbsp', 'tsp'] as const) {
    const weight = grams[unit];
    if (weight !== undefined) return weight / MILLILITRES_PER_UNIT[unit];
  }
  return undefined;
};

/** Returns `undefined` when the dictionary entry has no weight for `unit`. */
export const getGramsPerUnit = (ingredient: Ingredient, unit: Unit): number | undefined => {
  if (!isVolumeUnit(unit)) return GRAMS_PER_UNIT[unit] ?? ingredient.grams[unit];
  // One density serves every volume unit, so that conversions between them are exact.
  const density = getGramsPerMillilitre(ingredient);
  return density === undefined ? ingredient.grams[unit] : density * MILLILITRES_PER_UNIT[unit];
};

export const convertQuantity = (
  ingredient: Ingredient,
  quantity: number,
  sourceUnit: Unit,
  targetUnit: Unit,
): number => {
  if (sourceUnit === targetUnit) return quantity;
  const sourceGrams = getGramsPerUnit(ingredient, sourceUnit);
  const targetGrams = getGramsPerUnit(ingredient, targetUnit);
  if (sourceGrams === undefined || targetGrams === undefined) {
    throw new Error(`Cannot convert "${ingredient.key}" from ${sourceUnit} to ${targetUnit}`);
  }
  return (quantity * sourceGrams) / targetGrams;
};
