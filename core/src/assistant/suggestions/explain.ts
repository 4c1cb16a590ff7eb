import { findConflicts } from '../../diet';
import type { RecipeCard } from '../../schemas/recipe';
import { formatName, formatNames } from '../texts/format';
import type { Turn } from '../turn';

/** Says why a card that fails `canShowCard` is withheld, naming the ingredients at fault. */
export const explainConflict = (card: RecipeCard, turn: Turn): string => {
  const title = formatName(card.title, turn);
  const conflicts = findConflicts(card, turn.restrictions, turn.index.dictionary);
  const ingredients = conflicts.flatMap((conflict) =>
    'ingredients' in conflict ? conflict.ingredients : [],
  );
  if (ingredients.length > 0)
    return turn.texts.ingredientConflict(title, formatNames(ingredients, turn));
  return conflicts.length > 0
    ? turn.texts.lightConflict(title)
    : turn.texts.householdConflict(title);
};
