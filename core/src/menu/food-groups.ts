import type { Dictionary } from '../dictionary';
import { STARCH_GROUPS, type StarchGroup } from '../schemas/common';
import type { Ingredient } from '../schemas/dictionary';
import type { RecipeCard } from '../schemas/recipe';

export interface FoodGroups {
  starch: StarchGroup | undefined;
  protein: 'poultry' | 'meat' | 'fish' | 'egg' | 'pulse' | undefined;
}

const findProtein = (ingredients: Ingredient[]): FoodGroups['protein'] => {
  const flesh = ingredients.find(({ category }) => category === 'meat_fish');
  if (flesh?.families.includes('poultry')) return 'poultry';
  if (flesh) return flesh.contains.includes('meat') ? 'meat' : 'fish';
  if (ingredients.some(({ starch, families }) => starch && families.includes('pulse')))
    return 'pulse';
  return ingredients.some(({ key }) => key === 'egg') ? 'egg' : undefined;
};

/** A separable starch names the meal. Otherwise a grain comes before the tubers in the sauce. */
const findStarchGroup = (ingredients: Ingredient[], starchKeys: string[]): FoodGroups['starch'] => {
  const starches = ingredients.filter(
    ({ key, starch }) => starch && (starchKeys.length === 0 || starchKeys.includes(key)),
  );
  return STARCH_GROUPS.find((group) => starches.some(({ families }) => families.includes(group)));
};

const groupsByCard = new WeakMap<RecipeCard, FoodGroups>();

export const getFoodGroups = (card: RecipeCard, dictionary: Dictionary): FoodGroups => {
  const cachedGroups = groupsByCard.get(card);
  if (cachedGroups) return cachedGroups;
  const ingredients = card.ingredient_keys.flatMap(
    (key) => dictionary.ingredientsByKey.get(key) ?? [],
  );
  const groups = {
    starch: findStarchGroup(ingredients, card.starch_keys),
    protein: findProtein(ingredients),
  };
  groupsByCard.set(card, groups);
  return groups;
};
