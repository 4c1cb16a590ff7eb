import type { RecipeFacts } from '../schemas/recipe-facts';

type Links = Pick<RecipeFacts, 'pairing_ids' | 'same_dish_id' | 'starch_part'>;

export const listLinkedIds = ({ pairing_ids, same_dish_id, starch_part }: Links): string[] =>
  pairing_ids.concat(
    same_dish_id ?? [],
    starch_part?.side_id ?? [],
    starch_part?.alternative_ids ?? [],
  );

/**
 * Returns `recipe` itself when every link is available. A starch part goes when its own side does;
 * the markers of its lines and steps are left to the caller.
 */
export const keepAvailableLinks = <Recipe extends Links>(
  recipe: Recipe,
  isAvailable: (id: string) => boolean,
): Recipe => {
  if (listLinkedIds(recipe).every(isAvailable)) return recipe;
  const { pairing_ids, same_dish_id, starch_part } = recipe;
  return {
    ...recipe,
    pairing_ids: pairing_ids.filter(isAvailable),
    same_dish_id: same_dish_id && isAvailable(same_dish_id) ? same_dish_id : null,
    starch_part:
      starch_part && isAvailable(starch_part.side_id)
        ? { ...starch_part, alternative_ids: starch_part.alternative_ids.filter(isAvailable) }
        : null,
  };
};
