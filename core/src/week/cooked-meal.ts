import partition from 'lodash/partition.js';
import type { Dictionary } from '../dictionary';
import { canWeighLine } from '../nutrition';
import { scaleQuantity } from '../quantities';
import type { Appetite } from '../schemas/common';
import type { IngredientLine, RecipeCard } from '../schemas/recipe';
import type { StandIns } from '../schemas/slot';
import { convertQuantity } from '../units';
import { getCookedServings } from './pots';
import { getPlate, type Slot } from './slot';

const STARCH_FACTORS: Record<Appetite, number> = { small: 0.75, normal: 1, large: 1.3 };

/** All of a recipe that is needed to shop for it. */
export interface RecipeAmounts<Line extends IngredientLine = IngredientLine> {
  base_servings: number;
  ingredients: Line[];
}

export interface Kitchen<Line extends IngredientLine = IngredientLine> {
  /** A recipe that is absent, such as a retired one, adds nothing. */
  recipesById: Pick<ReadonlyMap<string, RecipeAmounts<Line>>, 'get'>;
  appetite: Appetite;
  dictionary: Dictionary;
}

export interface CookedPart<Line extends IngredientLine = IngredientLine> {
  role: 'dish' | 'starch' | 'extra';
  card: RecipeCard;
  servings: number;
  /** Scaled to `servings`. */
  lines: Line[];
}

/** A stand-in replaces its food weight for weight. */
const applyStandIn = <Line extends IngredientLine>(
  line: Line,
  standIns: StandIns,
  dictionary: Dictionary,
): Line => {
  const ingredient = dictionary.ingredientsByKey.get(line.key);
  const standIn = dictionary.ingredientsByKey.get(standIns[line.key] ?? '');
  if (!ingredient || !standIn || !canWeighLine(line, dictionary)) return line;
  const { key, name, plural, category } = standIn;
  const quantity = line.quantity && convertQuantity(ingredient, line.quantity, line.unit, 'g');
  // The steps still name the original food.
  const note = { fr: `au lieu de : ${ingredient.name.fr}`, en: `instead of ${ingredient.name.en}` };
  return { ...line, key, name, plural, category, quantity, unit: 'g', note };
};

/**
 * What is cooked at one meal. The list, the cost, the nutrition and cook mode all read this. A pot
 * is cooked for its later meals too, but every meal cooks its own starch.
 */
export const listCookedParts = <Line extends IngredientLine>(
  slot: Slot,
  { recipesById, appetite, dictionary }: Kitchen<Line>,
): CookedPart<Line>[] => {
  const plate = getPlate(slot);
  if (!plate) return [];
  const createPart = (
    role: CookedPart['role'],
    card: RecipeCard,
    servings: number,
    lines?: Line[],
  ): CookedPart<Line>[] => {
    const recipe = recipesById.get(card.id);
    if (!recipe || lines?.length === 0) return [];
    const portions = role === 'starch' ? servings * STARCH_FACTORS[appetite] : servings;
    const scaledLines = (lines ?? recipe.ingredients).map((line) => ({
      ...line,
      quantity: scaleQuantity(line.quantity, portions, recipe.base_servings),
    }));
    return [{ role, card, servings, lines: scaledLines }];
  };

  const standIns = plate.kind === 'dish' ? plate.standIns : {};
  const [starchLines, dishLines] = partition(
    recipesById
      .get(plate.card.id)
      ?.ingredients.map((line) => applyStandIn(line, standIns, dictionary)),
    'for_starch',
  );
  return [
    ...(plate.kind === 'dish'
      ? createPart('dish', plate.card, getCookedServings(slot), dishLines)
      : []),
    ...(plate.starch && starchLines.length > 0
      ? createPart('starch', plate.starch, slot.servings)
      : createPart('starch', plate.card, slot.servings, starchLines)),
    ...plate.extras.flatMap((extra) => createPart('extra', extra, slot.servings)),
  ];
};
