import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import type { MenuContext } from '../menu/menu-context';
import { canWeighLine, estimateNutritionPerServing } from '../nutrition';
import type { RecipeCard } from '../schemas/recipe';
import type { StandIns } from '../schemas/slot';
import { isIngredientAllowed } from '../substitutes';
import { listCookedParts } from '../week/cooked-meal';
import {
  createDish,
  type DishContent,
  isInWeek,
  type Plate,
  type Slot,
  type Week,
} from '../week/slot';
import { estimateMealsCost } from './price-list';

/** A stand-in must save this share of its food's price to be worth the change. */
const MIN_STAND_IN_SAVING = 0.15;

/** What one serving of a meal costs and gives. */
export interface PlateValues {
  cost: number;
  kcal: number;
  protein: number;
}

export interface Pricer {
  getPlateValues: (plate: Plate & { standIns?: StandIns }) => PlateValues;
  getMealsCost: (slots: readonly Slot[]) => number;
  /** The cheapest stand-in that fits the diet, for each of the dish's foods that has one. */
  findStandIns: (card: RecipeCard) => StandIns;
  /** False for a dish whose cost would be understated: one with a line that cannot be weighed. */
  canPrice: (card: RecipeCard) => boolean;
}

/** Returns `null` when the household has no prices. */
export const createPricer = ({ settings }: Week, context: MenuContext): Pricer | null => {
  if (!context.costs) return null;
  const { prices, recipesById } = context.costs;
  const { dictionary } = context.catalogue;
  const kitchen = { recipesById, appetite: settings.appetite, dictionary };
  const getPrice = (key: string): number => prices.get(key)?.perKilogram ?? Number.NaN;

  const measurePlate: Pricer['getPlateValues'] = ({ card, starch, extras, standIns = {} }) => {
    const content: DishContent = { ...createDish(card), starch, extras, standIns };
    const serving: Slot = {
      day: 0,
      meal: 'lunch',
      content,
      servings: 1,
      locked: false,
      version: 0,
    };
    const ingredients = listCookedParts(serving, kitchen)
      .flatMap(({ lines }) => lines)
      .filter((line) => canWeighLine(line, dictionary));
    const { kcal, protein } = estimateNutritionPerServing(
      { ingredients, base_servings: 1 },
      dictionary,
    );
    return { kcal, protein, cost: estimateMealsCost([serving], kitchen, prices) };
  };

  const findStandInKey = memoize((key: string): string | undefined => {
    const keys = dictionary.ingredientsByKey.get(key)?.cheaper.filter((standInKey) => {
      const standIn = dictionary.ingredientsByKey.get(standInKey);
      const isCheaper = getPrice(standInKey) <= (1 - MIN_STAND_IN_SAVING) * getPrice(key);
      return standIn && isCheaper && isIngredientAllowed(standIn, context.restrictions);
    });
    return minBy(keys, getPrice);
  });

  return {
    getPlateValues: memoize(measurePlate, ({ card, starch, extras, standIns = {} }) =>
      [card.id, starch?.id, extras.map(({ id }) => id), Object.entries(standIns)].join(),
    ),
    getMealsCost: (slots) => estimateMealsCost(slots.filter(isInWeek), kitchen, prices),
    // A fatter stand-in could take a light dish past its limit.
    findStandIns: ({ ingredient_keys }) =>
      Object.fromEntries(
        (context.restrictions.isLightOnly ? [] : ingredient_keys).flatMap((key) => {
          const standInKey = findStandInKey(key);
          return standInKey ? [[key, standInKey]] : [];
        }),
      ),
    canPrice: ({ id }) =>
      recipesById.get(id)?.ingredients.every((line) => canWeighLine(line, dictionary)) ?? false,
  };
};
