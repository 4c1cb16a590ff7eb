import { convertQuantity, DAYS } from '@calebasse/core';
import sum from 'lodash/sum.js';
import { readSlots } from '../support/backend';
import { dictionary } from '../support/fixtures';
import { readRecipe } from './phone';

const TOLERANCE = 0.001;

const createDayValues = (value) => DAYS.map(() => value);

/** Each measured food's quantity by day, summed from the stored slots and their recipes. */
export const readNeeds = async (cook) => {
  const needs = {};
  for (const { day, recipe_id, servings } of Object.values(await readSlots(cook))) {
    const recipe = recipe_id && (await readRecipe(recipe_id));
    for (const { key, quantity, unit } of recipe?.ingredients ?? []) {
      const ingredient = dictionary.ingredientsByKey.get(key);
      if (quantity === null || !ingredient.shopped) continue;
      needs[key] ??= createDayValues(0);
      needs[key][day] +=
        (convertQuantity(ingredient, quantity, unit, ingredient.unit) * servings) /
        recipe.base_servings;
    }
  }
  return needs;
};

/** One table of what was bought and cleared, written to in real-time order by every phone. */
export const createListModel = () => {
  const bought = {};
  const cleared = {};
  const markDays = (key, days, isCleared) => {
    cleared[key] ??= createDayValues(false);
    for (const day of days) cleared[key][day] = isCleared;
  };

  const getStatus = (key, needs, day) => {
    const amounts = bought[key] ?? createDayValues(0);
    const surplus = sum(DAYS.map((other) => Math.max(0, amounts[other] - needs[other])));
    const earlierShortfall = sum(
      DAYS.slice(0, day).map((other) => Math.max(0, needs[other] - amounts[other])),
    );
    const available = amounts[day] + Math.max(0, surplus - earlierShortfall);
    if (available > needs[day] - TOLERANCE) return 'bought';
    return available > TOLERANCE ? 'partly_bought' : 'to_buy';
  };

  return {
    recordPurchase: (key, quantitiesByDay) => {
      bought[key] ??= createDayValues(0);
      for (const [day, quantity] of Object.entries(quantitiesByDay))
        bought[key][day] = quantity ?? 0;
      markDays(key, Object.keys(quantitiesByDay), false);
    },
    recordClearing: (key, days) => markDays(key, days, true),
    getDayRows: (needsByKey, day) =>
      Object.fromEntries(
        Object.entries(needsByKey)
          .filter(([, needs]) => needs[day] > 0)
          .map(([key, needs]) => {
            const status = getStatus(key, needs, day);
            const isCleared = status === 'bought' && Boolean(cleared[key]?.[day]);
            return [key, { quantity: needs[day], status, isCleared }];
          }),
      ),
  };
};
