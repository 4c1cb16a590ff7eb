import type { LocalizedText, Unit } from '../schemas/common';
import { type Recipe, UNKNOWN_INGREDIENT_KEY } from '../schemas/recipe';
import type { StoredSlot } from '../schemas/slot';
import type { ListedLine } from '../shopping/build-list';
import type { RecipeAmounts } from './cooked-meal';

/** A line that the dictionary does not know has its name in place of a key. */
type EncodedLine = [
  food: string | LocalizedText,
  quantity: number | null,
  unit: Unit,
  isStarch: 0 | 1,
  isFryingBath: 0 | 1,
];

/** A slot stores this text for each of its recipes, so a list needs nothing but the week. */
export const encodeAmounts = ({ base_servings, ingredients }: Recipe): string =>
  JSON.stringify([
    base_servings,
    ingredients.map(
      ({ key, name, quantity, unit, for_starch, for_frying }): EncodedLine => [
        key === UNKNOWN_INGREDIENT_KEY ? name : key,
        quantity,
        unit,
        for_starch ? 1 : 0,
        for_frying ? 1 : 0,
      ],
    ),
  ]);

export const decodeAmounts = (text: string | undefined): RecipeAmounts<ListedLine> | undefined => {
  if (text === undefined) return undefined;
  const [base_servings, lines]: [number, EncodedLine[]] = JSON.parse(text);
  return {
    base_servings,
    ingredients: lines.map(([food, quantity, unit, isStarch, isFryingBath]) => ({
      ...(typeof food === 'string' ? { key: food } : { key: UNKNOWN_INGREDIENT_KEY, name: food }),
      quantity,
      unit,
      for_starch: isStarch === 1,
      for_frying: isFryingBath === 1,
    })),
  };
};

export const readSlotAmounts = (
  slots: readonly StoredSlot[],
): Map<string, RecipeAmounts<ListedLine>> => {
  const recipesById = new Map<string, RecipeAmounts<ListedLine>>();
  for (const [id, text] of slots.flatMap(({ amounts = {} }) => Object.entries(amounts))) {
    const amounts = decodeAmounts(text);
    if (amounts) recipesById.set(id, amounts);
  }
  return recipesById;
};
