import { z } from 'zod/v3';
import { deriveDietTags, isLight } from './catalogue/derive';
import type { Dictionary } from './dictionary';
import { findNamedFoods } from './dislikes';
import { type DraftLine, normalizeDraft, type RecipeDraft } from './editor/draft';
import { parseAmount, parseIngredientLine } from './import/lines';
import { canWeighLine } from './nutrition';
import { DIET_TAGS, type DietTag, type Locale, type LocalizedText } from './schemas/common';
import { type Recipe, recipeSchema, UNKNOWN_INGREDIENT_KEY } from './schemas/recipe';
import { localizeText } from './text';

export { createEmptyDraft, type RecipeDraft, recipeDraftSchema } from './editor/draft';

const MAX_LINE_LENGTH = 300;
const MAX_LINE_QUANTITY = 100_000;

const familyRecipeSchema = recipeSchema.extend({
  title: recipeSchema.shape.title.refine(({ fr, en }) => `${fr}${en}` !== ''),
  ingredients: recipeSchema.shape.ingredients
    .min(1)
    .refine((lines) =>
      lines.every(
        ({ name, quantity }) =>
          name.fr.length <= MAX_LINE_LENGTH && (quantity ?? 0) <= MAX_LINE_QUANTITY,
      ),
    ),
  image_url: z.null(),
});

/** A line that was typed and never submitted is parsed here; one that is not understood is kept. */
const resolveLine = (
  { text = '', ...typedLine }: DraftLine,
  dictionary: Dictionary,
  locale: Locale,
): object => {
  const parsedLine =
    typedLine.key === null ? parseIngredientLine(text, dictionary, locale) : typedLine;
  const parsedAmount = text.length <= MAX_LINE_LENGTH ? parseAmount(text) : null;
  const { quantity, unit } = parsedAmount?.quantity ? parsedAmount : typedLine;
  const line = { ...typedLine, ...parsedLine, quantity, unit };
  const ingredient = dictionary.ingredientsByKey.get(line.key ?? UNKNOWN_INGREDIENT_KEY);
  if (ingredient)
    return {
      ...line,
      name: ingredient.name,
      plural: ingredient.plural,
      category: ingredient.category,
    };
  const name = parsedAmount?.description.replace(/^(de |d[’'])/i, '') || text || line.key;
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
  const ingredients = draft.ingredients.map((line) => resolveLine(line, dictionary, locale));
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

/** Returns `null` when `listInvalidFields` is not empty. No catalogue check applies. */
export const deriveFamilyRecipe = (
  draft: RecipeDraft,
  dictionary: Dictionary,
  revision: number,
): Recipe | null => {
  const recipe = parseDraft(normalizeDraft(draft), dictionary, revision).data;
  if (!recipe) return null;
  const tags = recipe.ingredients.flatMap(({ key, name, note }) => [
    ...(key === UNKNOWN_INGREDIENT_KEY
      ? listEvidentTags(name.fr, dictionary)
      : deriveDietTags([key], dictionary)),
    // "Huile (d'arachide)" is parsed as plain oil with a note.
    ...(note ? listEvidentTags(`${note.fr} ${note.en}`, dictionary) : []),
  ]);
  return {
    ...recipe,
    diet_tags: DIET_TAGS.filter((tag) => tags.includes(tag)),
    is_light:
      recipe.ingredients.every((line) => canWeighLine(line, dictionary)) &&
      isLight(recipe, dictionary),
  };
};

/** Keeps one language, so that an edit cannot leave an outdated translation behind. */
export const toFamilyDraft = (recipe: Recipe, id: string, locale: Locale): RecipeDraft => {
  const keepLocale = (text: LocalizedText): LocalizedText => ({
    fr: '',
    en: '',
    [locale]: localizeText(text, locale),
  });
  return normalizeDraft({
    ...recipe,
    id,
    source: '',
    aliases: [],
    image_url: null,
    title: keepLocale(recipe.title),
    summary: keepLocale(recipe.summary),
    advance: recipe.advance && { ...recipe.advance, text: keepLocale(recipe.advance.text) },
    steps: recipe.steps.map(({ text }) => ({ text: keepLocale(text) })),
    ingredients: recipe.ingredients.map((line) => ({
      ...line,
      key: line.key === UNKNOWN_INGREDIENT_KEY ? null : line.key,
      text: line.name.fr,
      note: line.note && keepLocale(line.note),
    })),
  });
};
