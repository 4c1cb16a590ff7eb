import omit from 'lodash/omit.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod/v3';
import { deriveDietTags, isLight } from './catalogue/derive';
import { listFoodMentions, listUnlistedTags } from './catalogue/instructions/food-mentions';
import { isHomograph } from './catalogue/instructions/homographs';
import type { Dictionary } from './dictionary';
import { findNamedFoods } from './dislikes';
import {
  type DraftLine,
  normalizeDraft,
  type RecipeDraft,
  recipeDraftSchema,
} from './editor/draft';
import { RECIPE_LIMITS } from './editor/limits';
import { isUnitMissing, resolveLine } from './import/lines';
import type { ParsedMessage } from './import/message/parse-message';
import { canWeighLine } from './nutrition';
import {
  DIET_TAGS,
  type DietTag,
  LOCALES,
  type Locale,
  type LocalizedText,
} from './schemas/common';
import { type Recipe, recipeSchema, UNKNOWN_INGREDIENT_KEY } from './schemas/recipe';
import { localizeText } from './text';

export { createEmptyDraft, type RecipeDraft } from './editor/draft';
export * from './import/message/parse-message';

const MAX_LINE_LENGTH = 300;
const MAX_LINE_QUANTITY = 100_000;

/** Unsaved work on a phone, with the revision of the recipe that it was started from. */
export const storedFamilyDraftSchema = recipeDraftSchema.extend({
  base_revision: z.number().nullish(),
});

const familyRecipeSchema = recipeSchema.extend({
  title: recipeSchema.shape.title.refine(({ fr, en }) => `${fr}${en}` !== ''),
  ingredients: recipeSchema.shape.ingredients
    .min(1)
    .max(RECIPE_LIMITS.lineCount)
    .refine((lines) =>
      lines.every(
        ({ name, quantity }) =>
          name.fr.length <= MAX_LINE_LENGTH && (quantity ?? 0) <= MAX_LINE_QUANTITY,
      ),
    ),
  image_url: z.null(),
});

/** A line that the dictionary does not know is kept under its own words. */
const addDictionaryFields = ({ text, ...line }: DraftLine, dictionary: Dictionary): object => {
  const ingredient = dictionary.ingredientsByKey.get(line.key ?? UNKNOWN_INGREDIENT_KEY);
  if (ingredient) {
    const { name, plural, category } = ingredient;
    // A unit that is missing fails the schema, so that the cook is asked for it.
    return {
      ...line,
      name,
      plural,
      category,
      unit: isUnitMissing(line, dictionary) ? null : line.unit,
    };
  }
  const name = text || line.key;
  return {
    ...line,
    key: UNKNOWN_INGREDIENT_KEY,
    name: name ? { fr: name, en: name } : null,
    category: 'other',
  };
};

const parseDraft = (
  draft: RecipeDraft,
  dictionary: Dictionary,
  revision: number,
): ReturnType<typeof familyRecipeSchema.safeParse> => {
  const locale = draft.title.fr ? 'fr' : 'en';
  // A line may have been typed and never submitted.
  const ingredients = draft.ingredients
    .flatMap((line) => resolveLine(line, dictionary, locale))
    .map((line) => addDictionaryFields(line, dictionary));
  return familyRecipeSchema.safeParse({
    ...draft,
    ingredients,
    revision,
    status: 'draft',
    diet_tags: [],
    is_light: false,
  });
};

/** Returns the fields that are missing or invalid, such as `title` or `ingredients`. */
export const listInvalidFields = (draft: RecipeDraft, dictionary: Dictionary): string[] => {
  const issues = parseDraft(normalizeDraft(draft), dictionary, 1).error?.issues ?? [];
  return [...new Set(issues.map(({ path }) => String(path[0])))];
};

/** "Sauce arachide de maman" is not in the dictionary, but it certainly holds peanut. */
const listEvidentTags = (name: string, dictionary: Dictionary): DietTag[] =>
  findNamedFoods(name, dictionary).flatMap(({ ingredients }) =>
    DIET_TAGS.filter(
      (tag) =>
        ingredients.length > 0 && ingredients.every(({ contains }) => contains.includes(tag)),
    ),
  );

const NEGATED_FOOD_PATTERN = /\b(?:(?:sans|without|no) |(?:pas|jamais) d(?:e |[’']))[^\s.,;:]+/gi;

/** A message often names a food in its method alone: "ajoute la pâte d'arachide". */
const listUnlistedFoods = (
  { ingredients, steps }: Recipe,
  dictionary: Dictionary,
): { word: string; tags: DietTag[] }[] => {
  const listedIngredients = ingredients.flatMap(
    ({ key }) => dictionary.ingredientsByKey.get(key) ?? [],
  );
  return (
    LOCALES.flatMap((locale) =>
      listFoodMentions(
        steps.map(({ text }) => text[locale].replace(NEGATED_FOOD_PATTERN, ',')),
        locale,
        dictionary,
      ).flat(),
    )
      // A French text that is pasted into the English app is stored as English.
      .filter(({ word }) => !isHomograph(word, 'fr'))
      .map((mention) => ({
        word: mention.word,
        tags: listUnlistedTags(mention, listedIngredients),
      }))
      .filter(({ tags }) => tags.length > 0)
  );
};

/** Returns `null` when `listInvalidFields` is not empty. No catalogue check applies. */
export const deriveFamilyRecipe = (
  draft: RecipeDraft,
  dictionary: Dictionary,
  revision: number,
): Recipe | null => {
  const recipe = parseDraft(normalizeDraft(draft), dictionary, revision).data;
  if (!recipe) return null;
  const lineTags = recipe.ingredients.flatMap(({ key, name, note }) => [
    ...(key === UNKNOWN_INGREDIENT_KEY
      ? listEvidentTags(name.fr, dictionary)
      : deriveDietTags([key], dictionary)),
    // A note can name a food of its own: "huile, celle des arachides".
    ...(note ? listEvidentTags(`${note.fr} ${note.en}`, dictionary) : []),
  ]);
  const unlistedFoods = listUnlistedFoods(recipe, dictionary);
  const tags = [...lineTags, ...unlistedFoods.flatMap((food) => food.tags)];
  return {
    ...omit(recipe, 'unlisted_names'),
    ...(unlistedFoods.length > 0 && {
      unlisted_names: uniq(unlistedFoods.map(({ word }) => word)),
    }),
    diet_tags: DIET_TAGS.filter((tag) => tags.includes(tag)),
    is_light:
      recipe.ingredients.every((line) => canWeighLine(line, dictionary)) &&
      isLight(recipe, dictionary),
  };
};

const createText = (text: string, locale: Locale): LocalizedText => ({
  fr: '',
  en: '',
  [locale]: text,
});

/** Keeps one language, so that an edit cannot leave an outdated translation behind. */
export const moveDraftToLocale = (draft: RecipeDraft, locale: Locale): RecipeDraft => {
  const moveText = (text: LocalizedText): LocalizedText =>
    createText(localizeText(text, locale), locale);
  return {
    ...draft,
    title: moveText(draft.title),
    summary: moveText(draft.summary),
    advance: draft.advance && { ...draft.advance, text: moveText(draft.advance.text) },
    steps: draft.steps.map((step) => ({ ...step, text: moveText(step.text) })),
    ingredients: draft.ingredients.map((line) => ({
      ...line,
      // The callable SDK would send an undefined note as null, which the schema refuses.
      ...(line.note && { note: moveText(line.note) }),
    })),
  };
};

export const toFamilyDraft = (recipe: Recipe, id: string, locale: Locale): RecipeDraft => {
  const ingredients = recipe.ingredients.map((line) => ({
    ...line,
    key: line.key === UNKNOWN_INGREDIENT_KEY ? null : line.key,
    text: line.name.fr,
  }));
  const draft = { ...recipe, id, source: '', aliases: [], image_url: null, ingredients };
  return normalizeDraft(moveDraftToLocale(draft, locale));
};

/** The time of a pasted recipe that states none, so that it can be saved as it is. */
export const DEFAULT_PASTED_MINUTES = 45;

/** Fills a draft from a pasted message. What the message does not say keeps its value. */
export const applyMessage = (
  draft: RecipeDraft,
  message: ParsedMessage,
  locale: Locale,
): RecipeDraft => ({
  ...draft,
  title: message.title ? createText(message.title, locale) : draft.title,
  base_servings: message.servings ?? draft.base_servings,
  total_minutes: message.minutes ?? draft.total_minutes ?? DEFAULT_PASTED_MINUTES,
  dish_type: message.dishType ?? draft.dish_type,
  ingredients: message.lines.length > 0 ? message.lines : draft.ingredients,
  steps:
    message.steps.length > 0
      ? message.steps.map((step) => ({ text: createText(step, locale) }))
      : draft.steps,
});
