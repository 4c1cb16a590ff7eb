import { z } from 'zod/v3';
import type { IngredientFailure } from '../catalogue/checks/check-dictionary';
import type { CheckFailure } from '../catalogue/checks/failure';
import type { NearCopy } from '../catalogue/checks/similarity';
import { countryCodeSchema } from '../countries';
import type { ImportNote, Refusal } from '../import/problems';
import { documentIdSchema, type LocalizedText, localeSchema } from '../schemas/common';
import { ingredientSchema } from '../schemas/dictionary';
import { RECIPE_STATUSES, type RecipeStatus } from '../schemas/recipe';
import { type EditableRecipe, editableRecipeSchema, recipeDraftSchema } from './draft';
import {
  MAX_IMPORT_BYTES,
  MAX_PAGE_SIZE,
  MAX_RECIPES_PER_FILE,
  RECIPE_LIMITS,
  RECIPES_PER_BATCH,
} from './limits';
import type { DraftField } from './merge-drafts';
import { BULK_ACTIONS, type RevisionResult, STATUS_ACTIONS } from './revise-recipe';

const revisionSchema = z.number().int().min(0);
const textSchema = z.string().max(RECIPE_LIMITS.textLength);

const recipeFilterSchema = z.object({
  status: z.enum(RECIPE_STATUSES).nullish(),
  country: countryCodeSchema.nullish(),
  only_failing: z.boolean().optional(),
  query: textSchema.optional(),
});

export const EDITOR_REQUEST_SCHEMAS = {
  listRecipes: recipeFilterSchema.extend({
    page_size: z.number().int().min(1).max(MAX_PAGE_SIZE),
    cursor: documentIdSchema.nullish(),
  }),
  getRecipe: z.object({ recipe_id: documentIdSchema }),
  saveRecipe: z.object({
    recipe: recipeDraftSchema,
    base_revision: revisionSchema,
    action: z.enum(STATUS_ACTIONS).nullish(),
  }),
  changeRecipeStatus: z.object({
    action: z.enum(BULK_ACTIONS),
    recipes: z
      .array(z.object({ id: documentIdSchema, revision: revisionSchema }))
      .max(RECIPES_PER_BATCH),
  }),
  findDuplicateRecipes: recipeDraftSchema.pick({ id: true, title: true, country: true }),
  addIngredient: z.object({ ingredient: ingredientSchema }),
  importRecipes: z
    .object({
      content: z.string().max(MAX_IMPORT_BYTES).optional(),
      url: textSchema.optional(),
      /** Reads the recipe source that the settings name. */
      from_source: z.literal(true).optional(),
      /** Recorded as the source of the recipes in `content` that name none. */
      file_name: textSchema.optional(),
      /** Reports what the import would do, and writes nothing. */
      dry_run: z.boolean().optional(),
      /** The rows of the report that the editor left out. */
      skipped_rows: z.array(z.number().int()).max(MAX_RECIPES_PER_FILE).optional(),
    })
    .refine(
      ({ content, url, from_source }) =>
        [content, url, from_source].filter((value) => value !== undefined).length === 1,
      'Exactly one of content, url and from_source is required',
    ),
  exportRecipes: z.object({
    format: z.enum(['csv', 'json_ld', 'csv_template']),
    recipe_ids: z.array(documentIdSchema).max(MAX_RECIPES_PER_FILE),
    locale: localeSchema,
  }),
};

/** A row of the console's list. */
export const recipeSummarySchema = editableRecipeSchema
  .pick({
    id: true,
    title: true,
    country: true,
    dish_type: true,
    art: true,
    status: true,
    revision: true,
  })
  .extend({ failure_count: z.number().int() });

export type RecipeFilter = z.infer<typeof recipeFilterSchema>;
export type RecipeSummary = z.infer<typeof recipeSummarySchema>;
export type StatusCounts = Record<RecipeStatus, number>;

/** An editor's address is `null` for the loader and for a deleted account. */
export interface RecipeRecord {
  recipe: EditableRecipe;
  edited_by: string | null;
  verified_by: string | null;
  verified_at: number | null;
}

export interface Duplicate {
  id: string;
  title: LocalizedText;
  reason: NearCopy['reason'];
}

export interface ImportedRecipe extends RecipeSummary {
  row: number;
  /** Ingredient lines and values that are left for the editor, as they were written. */
  unparsed_texts: string[];
  notes: ImportNote[];
  /** What the row changes in an existing draft; empty for a new one. */
  updated_fields: DraftField[];
  duplicates: Duplicate[];
}

export type BulkOutcome = RevisionResult['outcome'] | 'duplicate';

export interface ImportReport {
  /** The drafts that were created or updated; empty for a dry run. */
  recipe_ids: string[];
  accepted: ImportedRecipe[];
  refused: Refusal[];
  ignored_columns: string[];
}

export interface EditorCallableResults {
  listRecipes: { recipes: RecipeSummary[]; next_cursor: string | null; counts: StatusCounts };
  getRecipe: RecipeRecord;
  saveRecipe:
    | { status: 'saved' | 'conflict'; record: RecipeRecord }
    | { status: 'failed'; failures: CheckFailure[] };
  changeRecipeStatus: { outcomes: Record<string, BulkOutcome> };
  findDuplicateRecipes: { duplicates: Duplicate[] };
  addIngredient: { failures: IngredientFailure[] };
  importRecipes: ImportReport;
  exportRecipes: { content: string };
}
