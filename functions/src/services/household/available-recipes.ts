import type { Catalogue, Profile, Recipe } from '@calebasse/core';
import { readFamilyRecipes } from '../../storage/family-recipes';
import { readRecipes } from '../../storage/recipes';

/** Returns those of `ids` that are verified catalogue recipes or the household's own. */
export const readAvailableRecipes = async (
  ids: string[],
  catalogue: Catalogue,
  { recipe_revisions }: Pick<Profile, 'recipe_revisions'>,
): Promise<Map<string, Recipe>> => {
  const [catalogueRecipes, familyRecipes] = await Promise.all([
    readRecipes(ids.filter((id) => catalogue.cardsById.has(id))),
    readFamilyRecipes(ids.filter((id) => id in recipe_revisions)),
  ]);
  return new Map(
    [...catalogueRecipes.values(), ...familyRecipes].flatMap(({ recipe }) =>
      recipe ? [[recipe.id, recipe]] : [],
    ),
  );
};
