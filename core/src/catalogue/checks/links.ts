import type { Dictionary } from '../../dictionary';
import type { RecipeCard, RecipeContent } from '../../schemas/recipe';
import type { RecipeFacts } from '../../schemas/recipe-facts';
import { isMainMeal } from '../derive';
import type { CheckCode, CheckFailure } from './failure';

export type LinkTarget = Pick<
  RecipeCard,
  'country' | 'dish_type' | 'meal_slots' | 'ingredient_keys' | 'same_dish_id'
>;

type LinkSource = RecipeFacts & { id: string; country: RecipeContent['country'] | null };

export const toLinkTarget = (recipe: RecipeContent): LinkTarget => ({
  ...recipe,
  ingredient_keys: recipe.ingredients.map(({ key }) => key),
});

export const isStarchSide = (target: LinkTarget, dictionary: Dictionary): boolean =>
  target.dish_type === 'side' &&
  target.ingredient_keys.some((key) => dictionary.ingredientsByKey.get(key)?.starch);

/** A soup that fills a lunch or a dinner is a main too. */
export const canBePairing = (target: LinkTarget): boolean =>
  target.dish_type !== 'main' && !(target.dish_type === 'soup' && isMainMeal(target));

/** Checks the ids of other recipes that `recipe` holds, against those in `targetsById`. */
export const checkRecipeLinks = (
  recipe: LinkSource,
  targetsById: ReadonlyMap<string, LinkTarget>,
  dictionary: Dictionary,
): CheckFailure[] => {
  const checkIds = (
    field: string,
    ids: string[],
    findFault: (target: LinkTarget) => CheckCode | null,
  ): CheckFailure[] =>
    ids.flatMap((id, index) => {
      const target = targetsById.get(id);
      const isRepeated = id === recipe.id || ids.indexOf(id) < index;
      const targetFault = target ? findFault(target) : 'unknown_recipe';
      const code = isRepeated ? 'repeated_recipe' : targetFault;
      return code ? [{ code, field, values: { id } }] : [];
    });

  const { starch_part, pairing_ids, same_dish_id } = recipe;
  const starchIds = starch_part ? [starch_part.side_id, ...starch_part.alternative_ids] : [];
  return [
    ...checkIds('starch_part', starchIds, (target) =>
      isStarchSide(target, dictionary) ? null : 'not_a_starch_side',
    ),
    ...checkIds('pairing_ids', pairing_ids, (target) =>
      canBePairing(target) ? null : 'pairing_is_a_main',
    ),
    ...checkIds('same_dish_id', same_dish_id ? [same_dish_id] : [], (target) => {
      if (target.country === recipe.country) return 'same_dish_same_country';
      return target.same_dish_id ? 'same_dish_chained' : null;
    }),
  ];
};
