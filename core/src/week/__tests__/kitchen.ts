import { createMenuContext, createRecipe } from '../../../../test/support/fixtures';
import { toRecipeCard } from '../../schemas/recipe';

const createSide = (slug, ingredients, fields = {}) =>
  createRecipe({ type: 'side', meals: [], minutes: 20, ingredients, ...fields }, slug);

export const RICE = createSide('rice', ['400 g rice']);
export const COUSCOUS = createSide('couscous', ['320 g couscous'], {
  title: { fr: 'Couscous', en: 'Couscous' },
  steps: [{ fr: 'Cuisez le couscous.', en: 'Steam the couscous.' }],
});
export const PEANUTS = createSide('peanuts', ['80 g peanut_paste']);

/** Marks a recipe's last line and step as its starch. */
export const addStarchPart = (recipe) => {
  const markLast = (values) =>
    values.map((value, index) => ({ ...value, for_starch: index === values.length - 1 }));
  return {
    ...recipe,
    ingredients: markLast(recipe.ingredients),
    steps: markLast(recipe.steps),
    starch_part: {
      dish_title: { fr: 'Sauce', en: 'Sauce' },
      side_id: RICE.id,
      alternative_ids: [COUSCOUS.id],
    },
  };
};

/** For four; keeps two days and does not freeze. */
export const SAUCE = {
  ...addStarchPart(createRecipe({ ingredients: ['800 g beef', '400 g rice'] }, 'sauce')),
  keeps_days: 2,
  freezes: false,
};
export const FROZEN_SAUCE = { ...SAUCE, id: 'sn-frozen-sauce', freezes: true };

const PLAIN_DISHES = Array.from({ length: 40 }, (_, index) => ({
  ...createRecipe(
    { meals: ['breakfast', 'lunch', 'dinner'], ingredients: ['4 egg'] },
    `plain-${index}`,
  ),
  keeps_days: 0,
  freezes: false,
}));

export const RECIPES = [RICE, COUSCOUS, PEANUTS, SAUCE, FROZEN_SAUCE, ...PLAIN_DISHES];

export const createContext = (profileFields = {}, recipes = RECIPES) =>
  createMenuContext(recipes.map(toRecipeCard), profileFields);

export const getPosition = (day, meal = 'lunch') => ({ day, meal });

export const setDish = (position, { id }) => ({
  type: 'set_slot',
  position,
  choice: { kind: 'dish', recipe_id: id },
});
