import { type Dictionary, getIngredient } from '../../dictionary';
import type { RecipeContent } from '../../schemas/recipe';
import { listInstructions, splitClauses } from '../instructions/clauses';
import { createIngredientFinder } from '../instructions/ingredient-finder';
import { selectPart } from '../starch-part';
import type { CheckFailure, RecipeCheck } from './failure';

const SALT_KEY = 'salt';
const LEAVENING_KEYS = ['dried_yeast', 'baking_powder'];
const MINCED_MEAT_FAMILY = 'minced_meat';

const SALTING_PATTERN = /\b(salt|salted|season)\b/i;
const MIXING_PATTERN = /\b(beat|combine|fold in|mix|pound|rub in|stir in|whisk|work)\b/i;
/** Cassava dough and maize dough are ingredients, which are stirred in a pot and can be tasted. */
const DOUGH_PATTERN = /\b((?<!cassava |maize )dough|knead)\b/i;
const BATTER_PATTERN = /\bbatter\b/i;

/** Returns the part of an instruction that comes before any cooking. */
const getColdText = (instruction: string): string => {
  const clauses = splitClauses(instruction);
  const heatIndex = clauses.findIndex(({ activity }) => activity === 'heat');
  return (heatIndex < 0 ? clauses : clauses.slice(0, heatIndex)).map(({ text }) => text).join(', ');
};

const saltsRawMixture = (recipe: RecipeContent, dictionary: Dictionary): boolean => {
  if (recipe.ingredients.some(({ key }) => LEAVENING_KEYS.includes(key))) return true;
  const instructions = listInstructions(recipe, 'en');
  const hasBatter = instructions.some((text) => BATTER_PATTERN.test(text));
  const findMincedMeat = createIngredientFinder(
    recipe.ingredients
      .map(({ key }) => getIngredient(dictionary, key))
      .filter(({ families }) => families.includes(MINCED_MEAT_FAMILY)),
    'en',
    dictionary,
  );
  const makesRawMixture = (text: string): boolean =>
    DOUGH_PATTERN.test(text) ||
    BATTER_PATTERN.test(text) ||
    (MIXING_PATTERN.test(text) && (hasBatter || findMincedMeat(text).length > 0));
  return instructions
    .map(getColdText)
    .some((text) => SALTING_PATTERN.test(text) && makesRawMixture(text));
};

/** A dough, a batter or a raw filling cannot be tasted, nor salted once it is cooked. */
export const checkSaltIsMeasured: RecipeCheck = (recipe, dictionary) => {
  const listSaltLines = ({ ingredients }: RecipeContent): RecipeContent['ingredients'] =>
    ingredients.filter(({ key }) => key === SALT_KEY);
  const parts = [selectPart(recipe, 'dish'), selectPart(recipe, 'starch')];
  const hasSaltPerPart = parts.every((part) => listSaltLines(part).length > 0);

  return (hasSaltPerPart ? parts : [recipe]).flatMap((part): CheckFailure[] => {
    const saltLines = listSaltLines(part);
    const [firstLine] = saltLines;
    if (!firstLine || saltLines.some(({ quantity }) => quantity !== null)) return [];
    const field = `ingredients.${recipe.ingredients.indexOf(firstLine)}`;
    return saltsRawMixture(part, dictionary)
      ? [{ code: 'unmeasured_salt', field, values: {} }]
      : [];
  });
};
