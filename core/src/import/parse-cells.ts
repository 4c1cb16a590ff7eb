import { z } from 'zod/v3';
import type { Dictionary } from '../dictionary';
import { photoUrlSchema } from '../editor/check-draft';
import { normalizeDraft, type RecipeDraft } from '../editor/draft';
import { hashText } from '../random';
import { getPublicSource } from '../recipe-source';
import { documentIdSchema, type LocalizedText } from '../schemas/common';
import { DEFAULT_ART } from '../schemas/dish-art';
import { DEFAULT_RECIPE_FACTS, type StarchPart } from '../schemas/recipe-facts';
import { localizeText, splitAsciiWords } from '../text';
import type { RecipeCells, TextField, ValueField } from './cells';
import { parseMinutes, parseNumber } from './lines';
import { parseIngredients, parseSteps, readTexts, splitLongSteps } from './parse-texts';
import {
  parseArt,
  parseBoolean,
  parseCountry,
  parseDishType,
  parseFrequency,
  parseHours,
  parseKeepsDays,
  parseMeals,
  parseOccasions,
  parseRecipeId,
  parseRecipeIds,
  parseServings,
  splitValues,
  UPPER_BOUND_PATTERN,
} from './parse-values';
import type { ImportNote, RefusalReason } from './problems';

/** Several times the longest catalogue recipe. It bounds the size of a batch's commit. */
const MAX_RECIPE_LENGTH = 20_000;
const MAX_SLUG_LENGTH = 60;

export interface ParsedRecipe {
  draft: RecipeDraft;
  /** Ingredient lines and values that could not be read, as they were written. */
  unparsedTexts: string[];
  notes: ImportNote[];
  /** False when the id was derived from the content. */
  hasOwnId: boolean;
  /** The revision that was exported, if the record comes from an export. */
  revision: number | null;
}

type DraftValues = Omit<
  RecipeDraft,
  'id' | 'title' | 'summary' | 'ingredients' | 'steps' | 'source'
>;

/** The same recipe gets the same id in every import, whatever the file's name or layout. */
const createRecipeId = (prefix: string, title: string, identity: string): string => {
  const slug = splitAsciiWords(title).join('-').slice(0, MAX_SLUG_LENGTH);
  // A title in a non-Latin script has an empty slug.
  const hash = hashText(`${slug || title} ${splitAsciiWords(identity).join(' ')}`).toString(36);
  return `${prefix.toLowerCase()}-${slug}-${hash}`;
};

const parseValues = (
  cells: RecipeCells,
  texts: Record<TextField, LocalizedText>,
): { values: DraftValues; unparsedTexts: string[] } => {
  const unparsedTexts: string[] = [];
  const readCell = <Value>(
    field: ValueField,
    parse: (text: string) => Value | null,
  ): Value | null => {
    const text = cells[field];
    if (!text) return null;
    const value = parse(text.normalize('NFKC'));
    if (value === null) unparsedTexts.push(text);
    return value;
  };
  const sumPartialTimes = (): number | null => {
    const prepMinutes = readCell('prep_minutes', parseMinutes);
    const cookMinutes = readCell('cook_minutes', parseMinutes);
    return prepMinutes === null || cookMinutes === null ? null : prepMinutes + cookMinutes;
  };
  const readStarchPart = (): StarchPart | null => {
    const side_id = readCell('starch_side', parseRecipeId);
    // Alternatives to no starch cannot be stored, so they are reported as unread.
    const alternative_ids = readCell('starch_alternatives', side_id ? parseRecipeIds : () => null);
    if (!side_id) return null;
    return { side_id, dish_title: texts.starchless_title, alternative_ids: alternative_ids ?? [] };
  };

  const values = {
    aliases: splitValues(cells.aliases ?? ''),
    country: readCell('country', parseCountry),
    dish_type: readCell('dish_type', parseDishType),
    meal_slots: readCell('meals', parseMeals) ?? [],
    base_servings: readCell('servings', parseServings),
    // Sites publish "PT0M" for a time that they do not know.
    total_minutes: readCell('minutes', parseMinutes) || sumPartialTimes() || null,
    is_festive: readCell('festive', parseBoolean) ?? false,
    advance: { hours: readCell('advance_hours', parseHours), text: texts.advance },
    art: readCell('art', parseArt) ?? DEFAULT_ART,
    image_url: readCell('image_url', (text) => photoUrlSchema.safeParse(text).data ?? null),
    frequency: readCell('frequency', parseFrequency) ?? DEFAULT_RECIPE_FACTS.frequency,
    occasions: readCell('occasions', parseOccasions) ?? [],
    keeps_days: readCell('keeps_days', parseKeepsDays) ?? DEFAULT_RECIPE_FACTS.keeps_days,
    freezes: readCell('freezes', parseBoolean) ?? false,
    pairing_ids: readCell('pairings', parseRecipeIds) ?? [],
    same_dish_id: readCell('same_dish', parseRecipeId),
    starch_part: readStarchPart(),
  };
  return { values, unparsedTexts };
};

/** Converts one record to a draft. `defaultSource` is recorded when the record names no source. */
export const parseCells = (
  cells: RecipeCells,
  dictionary: Dictionary,
  defaultSource: string,
): ParsedRecipe | { reason: RefusalReason } => {
  if (Object.values(cells).join('').length > MAX_RECIPE_LENGTH) return { reason: 'too_long' };
  const texts = readTexts(cells);
  const title = localizeText(texts.title, 'fr');
  if (!title) return { reason: 'missing_title' };
  const ingredients = parseIngredients(texts.ingredients, dictionary);
  if (!ingredients) return { reason: 'ingredient_counts_differ' };
  if (ingredients.length === 0) return { reason: 'missing_ingredients' };
  if (cells.id && !documentIdSchema.safeParse(cells.id).success) return { reason: 'invalid_id' };

  const { values, unparsedTexts } = parseValues(cells, texts);
  const identity = cells.url || localizeText(texts.ingredients, 'fr');
  const steps = parseSteps(texts.steps);
  try {
    const draft = normalizeDraft({
      ...values,
      id: cells.id || createRecipeId(values.country ?? 'import', title, identity),
      title: texts.title,
      summary: texts.summary,
      source:
        cells.source ||
        cells.url ||
        getPublicSource(defaultSource) ||
        cells.author ||
        defaultSource,
      ingredients,
      steps: splitLongSteps(steps),
    });
    const unparsedLines = draft.ingredients.flatMap(({ text }) => text ?? []);
    const notes: ImportNote[] = [];
    if (values.base_servings && UPPER_BOUND_PATTERN.test(cells.servings ?? ''))
      notes.push('servings_range');
    if (draft.steps.length > steps.length) notes.push('split_step');
    if (ingredients.some((line) => line.languagesDiffer)) notes.push('languages_differ');
    return {
      draft,
      notes,
      unparsedTexts: [...unparsedTexts, ...unparsedLines],
      hasOwnId: Boolean(cells.id),
      revision: parseNumber(cells.revision ?? ''),
    };
  } catch (error) {
    // Every value has its type by now, so the schema can only object to a length or a count.
    if (error instanceof z.ZodError) return { reason: 'too_long' };
    throw error;
  }
};
