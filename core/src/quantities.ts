import { UNITS, type Unit } from './schemas/common';
import type { Recipe, RecipeIngredient } from './schemas/recipe';

export interface Amount {
  quantity: number;
  unit: Unit;
}

/** A smaller difference between two sums is floating-point error. */
export const QUANTITY_TOLERANCE = 1e-6;

const COUNTABLE_UNITS: readonly Unit[] = ['piece', 'clove', 'bunch', 'tin', 'sachet'];
const THOUSANDFOLD_UNITS: Partial<Record<Unit, Unit>> = { g: 'kg', ml: 'l' };

/** The result is unrounded: sums are rounded once, for display. */
export const scaleQuantity = (
  quantity: number | null,
  servings: number,
  baseServings: number,
): number | null => (quantity === null ? null : (quantity * servings) / baseServings);

export const scaleIngredients = (
  { ingredients, base_servings }: Recipe,
  servings: number,
): RecipeIngredient[] =>
  ingredients.map((line) => ({
    ...line,
    quantity: scaleQuantity(line.quantity, servings, base_servings),
  }));

export const removeFloatError = (quantity: number): number => Number(quantity.toPrecision(12));

/** Rounds to two significant figures, halves upwards. */
export const roundQuantity = (quantity: number): number =>
  // The factor lifts values such as 1.45, stored as 1.4499…, over the half.
  Number((quantity * (1 + 1e-12)).toPrecision(2));

export const toDisplayAmount = ({ quantity, unit }: Amount): Amount => {
  const rounded = roundQuantity(quantity);
  if ((unit === 'kg' || unit === 'l') && rounded < 1)
    return { quantity: roundQuantity(quantity * 1000), unit: unit === 'kg' ? 'g' : 'ml' };
  const largerUnit = THOUSANDFOLD_UNITS[unit];
  return largerUnit && rounded >= 1000
    ? { quantity: rounded / 1000, unit: largerUnit }
    : { quantity: rounded, unit };
};

export const toSmallestUnit = ({
  quantity,
  unit,
}: Pick<RecipeIngredient, 'quantity' | 'unit'>): Pick<RecipeIngredient, 'quantity' | 'unit'> => {
  const smallerUnit = UNITS.find((candidate) => THOUSANDFOLD_UNITS[candidate] === unit);
  return smallerUnit && quantity !== null
    ? { quantity: quantity * 1000, unit: smallerUnit }
    : { quantity, unit };
};

export const isCountableUnit = (unit: Unit): boolean => COUNTABLE_UNITS.includes(unit);
