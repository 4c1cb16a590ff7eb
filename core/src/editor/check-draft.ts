import get from 'lodash/get.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod/v3';
import { checkRecipe } from '../catalogue/checks/check-recipe';
import type { CheckFailure } from '../catalogue/checks/failure';
import { checkIngredientLines } from '../catalogue/checks/structure';
import { deriveRecipe } from '../catalogue/derive';
import type { Dictionary } from '../dictionary';
import { type Recipe, type RecipeContent, recipeContentSchema } from '../schemas/recipe';
import { type EditableRecipe, normalizeDraft, type RecipeDraft } from './draft';

type RecipeState = Pick<Recipe, 'status' | 'revision'>;

export const photoUrlSchema = z
  .string()
  .regex(/^https:\/\/([a-z0-9-]+\.)+[a-z]{2,}(:\d+)?([/?#]\S*)?$/i);

const completeContentSchema = recipeContentSchema.extend({
  image_url: photoUrlSchema.nullable(),
});

/** Unknown keys and the step count are left to `checkRecipe`, which has codes for them. */
const checkValues = (draft: RecipeDraft): CheckFailure[] => {
  const issues = completeContentSchema.safeParse(draft).error?.issues ?? [];
  const failures = issues
    .filter(({ path }) => path[0] !== 'steps' && !path.includes('key'))
    .map(({ path }): CheckFailure => {
      const value: unknown = get(draft, path);
      const isMissing = value === null || Array.isArray(value);
      return {
        code: isMissing ? 'missing_value' : 'invalid_value',
        field: path.slice(0, 2).join('.'),
        values: {},
      };
    });
  return uniqBy(failures, 'field');
};

/** Replaces each missing value with one that fails no check, so that the other checks can run. */
const fillMissingValues = (draft: RecipeDraft): RecipeContent => ({
  ...draft,
  country: draft.country ?? 'SN',
  dish_type: draft.dish_type ?? 'main',
  total_minutes: draft.total_minutes || Number.POSITIVE_INFINITY,
  base_servings: draft.base_servings || 1,
  advance: draft.advance && { ...draft.advance, hours: draft.advance.hours ?? 1 },
  ingredients: draft.ingredients.map((line) => ({ ...line, key: line.key ?? '' })),
});

/** A draft can be verified only when this returns no failure. */
export const checkDraft = (draft: RecipeDraft, dictionary: Dictionary): CheckFailure[] => {
  const hasAmountsPerServing = Boolean(draft.base_servings) && draft.ingredients.length > 0;
  const contentFailures = checkRecipe(fillMissingValues(draft), dictionary).filter(
    ({ code }) => hasAmountsPerServing || code !== 'implausible_amount',
  );
  return [...checkValues(draft), ...contentFailures];
};

/** Returns `null` while a required value or a dictionary entry is missing. */
export const deriveCompleteRecipe = (
  draft: RecipeDraft,
  dictionary: Dictionary,
  state: RecipeState,
): Recipe | null => {
  const content = completeContentSchema.safeParse(draft).data;
  if (!content || checkIngredientLines(content, dictionary).length > 0) return null;
  return deriveRecipe(content, dictionary, state);
};

/** Returns what is stored: a full `Recipe` when the draft is complete, else the draft itself. */
export const deriveEditableRecipe = (
  draft: RecipeDraft,
  dictionary: Dictionary,
  state: RecipeState,
): EditableRecipe =>
  deriveCompleteRecipe(draft, dictionary, state) ?? { ...normalizeDraft(draft), ...state };
