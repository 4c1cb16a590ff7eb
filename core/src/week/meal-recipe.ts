import type { Dictionary } from '../dictionary';
import type { Restrictions } from '../diet';
import { type Appetite, DIET_TAGS, type LocalizedText } from '../schemas/common';
import type { IngredientLine, Recipe } from '../schemas/recipe';
import { listStepIngredients } from '../step-ingredients';
import { listCookedParts } from './cooked-meal';
import { getCookedServings } from './pots';
import { getPlate, type Plate, type Slot } from './slot';

/** A finished dish can wait this long for its starch. A longer starch is started first. */
const MAX_WAIT_MINUTES = 35;

const lowerFirstLetter = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

/** "Sauce graine, riz blanc" when the dish's own starch is replaced. */
export const getPlateTitle = ({ card, starch }: Pick<Plate, 'card' | 'starch'>): LocalizedText => {
  if (!starch || !card.starch_part) return card.title;
  const { fr, en } = card.starch_part.dish_title;
  return {
    fr: `${fr}, ${lowerFirstLetter(starch.title.fr)}`,
    en: `${en}, ${lowerFirstLetter(starch.title.en)}`,
  };
};

/**
 * The dish and its starch as one recipe for the pot's servings, to be read and cooked like any
 * other. Of leftovers, only the starch is cooked. Returns `null` until its recipes are known.
 */
export const composeMealRecipe = (
  slot: Slot,
  kitchen: { recipesById: ReadonlyMap<string, Recipe>; appetite: Appetite; dictionary: Dictionary },
): Recipe | null => {
  const plate = getPlate(slot);
  const recipe = plate && kitchen.recipesById.get(plate.card.id);
  const side = plate?.starch && kitchen.recipesById.get(plate.starch.id);
  if (!plate || !recipe) return null;
  const parts = listCookedParts(slot, kitchen).filter(({ role }) => role !== 'extra');
  const ownSteps = recipe.steps.filter(({ for_starch }) =>
    for_starch ? !plate.starch : plate.kind === 'dish',
  );
  const sideSteps = side?.steps.map((step) => ({ ...step, for_starch: true })) ?? [];
  const isSideLong = side && side.total_minutes > MAX_WAIT_MINUTES;
  return {
    ...recipe,
    title: getPlateTitle(plate),
    base_servings: plate.kind === 'dish' ? getCookedServings(slot) : slot.servings,
    advance: plate.kind === 'dish' ? (recipe.advance ?? side?.advance ?? null) : null,
    diet_tags: DIET_TAGS.filter(
      (tag) => recipe.diet_tags.includes(tag) || side?.diet_tags.includes(tag),
    ),
    ingredients: parts.flatMap(({ role, lines }) =>
      lines.map((line) => ({ ...line, for_starch: role === 'starch' })),
    ),
    total_minutes: Math.max(recipe.total_minutes, side?.total_minutes ?? 0),
    steps: isSideLong ? [...sideSteps, ...ownSteps] : [...ownSteps, ...sideSteps],
  };
};

const ASIDE_NOTE = { fr: 'à servir à part', en: 'to serve on the side' };

const appendReminder = ({ fr, en }: LocalizedText): LocalizedText => ({
  fr: fr && `${fr} (Gardez le piment à part.)`,
  en: en && `${en} (Keep the chilli on the side.)`,
});

/** For a household that takes its chilli on the side, says so on each line and step that holds it. */
export const serveChilliAside = (
  recipe: Recipe,
  { asideKeys }: Restrictions,
  dictionary: Dictionary,
): Recipe => {
  const isAside = ({ key, optional }: IngredientLine): boolean =>
    optional === true && asideKeys.has(key);
  if (!recipe.ingredients.some(isAside)) return recipe;
  const stepLines = listStepIngredients(recipe, dictionary);
  return {
    ...recipe,
    ingredients: recipe.ingredients.map((line) =>
      isAside(line) ? { ...line, note: ASIDE_NOTE } : line,
    ),
    steps: recipe.steps.map((step, index) =>
      stepLines[index]?.some(isAside) ? { ...step, text: appendReminder(step.text) } : step,
    ),
  };
};

export const isAccompaniment = ({ dish_type }: Pick<Recipe, 'dish_type'>): boolean =>
  !['main', 'soup', 'breakfast'].includes(dish_type);

/** A side, a drink or a sweet joins a meal's dish; anything that can be that meal replaces it. */
export const goesBesideDish = (
  recipe: Pick<Recipe, 'dish_type' | 'meal_slots'>,
  slot: Slot,
): boolean =>
  getPlate(slot) !== null && isAccompaniment(recipe) && !recipe.meal_slots.includes(slot.meal);
