import mapValues from 'lodash/mapValues.js';
import { z } from 'zod/v3';
import { countryCodeSchema } from '../countries';
import {
  DISH_TYPES,
  type LocalizedText,
  localizedTextSchema,
  MEALS,
  mealSchema,
} from '../schemas/common';
import { ingredientKeySchema } from '../schemas/dictionary';
import { DEFAULT_ART, dishArtSchema, strictDishArtSchema } from '../schemas/dish-art';
import {
  ingredientLineSchema,
  RECIPE_STATUSES,
  recipeContentSchema,
  stepSchema,
} from '../schemas/recipe';
import { DEFAULT_RECIPE_FACTS } from '../schemas/recipe-facts';
import { RECIPE_LIMITS } from './limits';

const textSchema = z.string().max(RECIPE_LIMITS.textLength);
const nameSchema = z.string().max(RECIPE_LIMITS.titleLength);
/** Ranges are enforced by `checkDraft`, so that unfinished work can always be stored. */
const uncheckedNumberSchema = z.number().nullable();

export const draftLineSchema = ingredientLineSchema.extend({
  /** `null` until the line is matched to a dictionary entry. */
  key: ingredientKeySchema.nullable(),
  quantity: uncheckedNumberSchema,
  /** The line as it was written. Present only while `key` is `null`. */
  text: textSchema.optional(),
});

/** A recipe's content that may still be incomplete. */
export const recipeDraftSchema = recipeContentSchema.extend({
  title: z.object({ fr: nameSchema, en: nameSchema }),
  aliases: z.array(nameSchema).max(RECIPE_LIMITS.aliasCount),
  country: countryCodeSchema.nullable(),
  dish_type: z.enum(DISH_TYPES).nullable(),
  meal_slots: z.array(mealSchema).max(MEALS.length),
  total_minutes: uncheckedNumberSchema,
  base_servings: uncheckedNumberSchema,
  advance: z.object({ hours: uncheckedNumberSchema, text: localizedTextSchema }).nullable(),
  art: strictDishArtSchema,
  image_url: textSchema.nullable(),
  source: textSchema,
  ingredients: z.array(draftLineSchema).max(RECIPE_LIMITS.lineCount),
  steps: z.array(stepSchema).max(RECIPE_LIMITS.stepCount),
});

export const editableRecipeSchema = recipeDraftSchema.extend({
  art: dishArtSchema,
  status: z.enum(RECIPE_STATUSES),
  revision: z.number().int(),
});

export type DraftLine = z.infer<typeof draftLineSchema>;
export type RecipeDraft = z.infer<typeof recipeDraftSchema>;
/** A stored recipe of any status. Every `Recipe` is one. */
export type EditableRecipe = z.infer<typeof editableRecipeSchema>;

export const createEmptyDraft = (id: string): RecipeDraft => ({
  id,
  title: { fr: '', en: '' },
  aliases: [],
  summary: { fr: '', en: '' },
  country: null,
  dish_type: null,
  meal_slots: [],
  total_minutes: null,
  base_servings: null,
  is_festive: false,
  advance: null,
  art: DEFAULT_ART,
  image_url: null,
  source: '',
  ingredients: [],
  steps: [],
  ...DEFAULT_RECIPE_FACTS,
});

const collapseWhitespace = (text: string): string =>
  // No-break spaces are part of French punctuation, and are kept.
  text.replace(/[^\S\u00a0\u202f]+/g, ' ').trim();

const cleanText = (text: LocalizedText): LocalizedText => mapValues(text, collapseWhitespace);
const hasText = ({ fr, en }: LocalizedText): boolean => `${fr}${en}`.trim() !== '';

const cleanLine = ({
  key,
  quantity,
  unit,
  note,
  for_frying,
  optional,
  for_starch,
  text,
}: DraftLine): DraftLine => ({
  key,
  quantity,
  unit: quantity === null ? 'piece' : unit,
  ...(note && hasText(note) && { note: cleanText(note) }),
  ...(for_frying && { for_frying }),
  ...(optional && { optional }),
  ...(for_starch && { for_starch }),
  ...(key === null && { text: collapseWhitespace(text ?? '') }),
});

/** Trims every text and drops the optional parts that are blank. Rows keep their indexes. */
export const cleanDraftTexts = (draft: RecipeDraft): RecipeDraft => {
  const { advance, starch_part } = draft;
  const hasAdvance = advance !== null && (advance.hours !== null || hasText(advance.text));
  return {
    ...draft,
    title: cleanText(draft.title),
    aliases: draft.aliases.map(collapseWhitespace).filter(Boolean),
    summary: cleanText(draft.summary),
    advance: hasAdvance ? { hours: advance.hours, text: cleanText(advance.text) } : null,
    image_url: draft.image_url?.trim() || null,
    source: collapseWhitespace(draft.source),
    starch_part: starch_part && { ...starch_part, dish_title: cleanText(starch_part.dish_title) },
    ingredients: draft.ingredients.map(cleanLine),
    steps: draft.steps.map(({ text, for_starch }) => ({
      text: cleanText(text),
      ...(for_starch && { for_starch }),
    })),
  };
};

/** Returns the canonical form: no derived field, no stray whitespace and no blank row. */
export const normalizeDraft = (draft: RecipeDraft): RecipeDraft => {
  const cleanDraft = cleanDraftTexts(draft);
  return recipeDraftSchema.parse({
    ...cleanDraft,
    meal_slots: MEALS.filter((meal) => draft.meal_slots.includes(meal)),
    ingredients: cleanDraft.ingredients.filter(
      ({ text, quantity }) => text !== '' || quantity !== null,
    ),
    steps: cleanDraft.steps.filter(({ text }) => hasText(text)),
  });
};
