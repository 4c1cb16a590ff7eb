import { type Dictionary, type RecipeContent, recipeFactsSchema } from '@calebasse/core';
import { keepAvailableLinks, listLinkedIds } from '@calebasse/core/catalogue';
import {
  checkDraft,
  type DraftField,
  deriveEditableRecipe,
  type EditableRecipe,
  normalizeDraft,
  type RecipeDraft,
  type StoredRecipe,
} from '@calebasse/core/editor';
import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import {
  addDefaultDigests,
  DIGESTED_FIELDS,
  digestFields,
  readFirstReleaseDigests,
} from './field-digests';

export interface LoadContext {
  dictionary: Dictionary;
  newStatus: 'draft' | 'verified';
  /** The recipes that cooks can open once the load is done. */
  verifiedIds: ReadonlySet<string>;
}

export interface RecipePlan {
  outcome: 'created' | 'updated' | 'unchanged' | 'unverified';
  /** `null` when nothing is written. */
  next: StoredRecipe | null;
  /** The fields of a catalogue recipe that an editor has changed. */
  editedFields: DraftField[];
  /** The unverified recipes whose links were left out. */
  awaitedIds: string[];
}

/** These describe one another, so an editor who changes one of them keeps them all. */
// biome-ignore format: a list of fields reads better as a paragraph
const METHOD_FIELDS: DraftField[] = [
  'ingredients', 'steps', 'advance', 'base_servings', 'total_minutes', 'starch_part',
];
const INDEPENDENT_FACTS = difference(Object.keys(recipeFactsSchema.shape), METHOD_FIELDS);

const removeUnverifiedLinks = (file: RecipeContent, { verifiedIds }: LoadContext): RecipeDraft => {
  const content = keepAvailableLinks(file, (id) => verifiedIds.has(id));
  if (content.starch_part) return content;
  return {
    ...content,
    ingredients: content.ingredients.map((line) => ({ ...line, for_starch: false })),
    steps: content.steps.map((step) => ({ ...step, for_starch: false })),
  };
};

/** Returns the digests of what the loader last wrote; none for a recipe that an editor created. */
const getLoadedDigests = ({ recipe, editedBy, loadedDigests }: StoredRecipe): string[] =>
  loadedDigests ??
  (editedBy === null ? digestFields(recipe) : readFirstReleaseDigests().get(recipe.id)) ??
  [];

const planUpdate = (
  file: RecipeDraft,
  previous: StoredRecipe,
  dictionary: Dictionary,
): Omit<RecipePlan, 'awaitedIds'> => {
  const { recipe: stored, editedBy, verification } = previous;
  const { status, revision } = stored;
  const loadedDigests = addDefaultDigests(getLoadedDigests(previous));
  const storedDigests = digestFields(stored);
  const editedFields = DIGESTED_FIELDS.filter(
    (_field, index) => storedDigests[index] !== loadedDigests[index],
  );
  const isMethodEdited = editedFields.some((field) => METHOD_FIELDS.includes(field));
  const keptFields = union(editedFields, isMethodEdited ? METHOD_FIELDS : []);
  const loadableFields = difference(DIGESTED_FIELDS, keptFields);

  const mergeFields = (fields: DraftField[]): EditableRecipe => {
    const content = normalizeDraft({ ...stored, ...pick(file, fields) });
    return deriveEditableRecipe(content, dictionary, { status, revision });
  };
  const merged = mergeFields(loadableFields);
  const needsCheck = status === 'verified' && (editedFields.length > 0 || !isEqual(merged, stored));
  // A corrected field may not fit one that the editor changed. The facts fit any text.
  const accepted = needsCheck
    ? [
        merged,
        mergeFields(loadableFields.filter((field) => INDEPENDENT_FACTS.includes(field))),
      ].find((candidate) => checkDraft(candidate, dictionary).length === 0)
    : merged;
  if (isEqual(accepted, stored)) return { outcome: 'unchanged', next: null, editedFields };

  const recipe: EditableRecipe = accepted ?? { ...merged, status: 'draft' };
  const next = {
    recipe: { ...recipe, revision: revision + 1 },
    editedBy,
    verification: accepted && verification,
    // An edited field keeps its old digest, so that the next load still finds it edited.
    loadedDigests: digestFields(recipe).map((digest, index) =>
      storedDigests[index] === loadedDigests[index] ? digest : (loadedDigests[index] ?? digest),
    ),
  };
  return { outcome: accepted ? 'updated' : 'unverified', next, editedFields };
};

/**
 * Decides what a load does to one recipe. A field belongs to an editor when it differs from what the
 * loader last wrote, so verifying, retiring or restoring a recipe claims none of it.
 */
export const planRecipe = (
  file: RecipeContent | undefined,
  previous: StoredRecipe | undefined,
  context: LoadContext,
): RecipePlan => {
  const { dictionary, newStatus, verifiedIds } = context;
  if (!file) {
    const plan = previous && planUpdate(previous.recipe, previous, dictionary);
    return { outcome: 'unchanged', next: null, ...plan, editedFields: [], awaitedIds: [] };
  }

  const isVerified = (previous?.recipe.status ?? newStatus) === 'verified';
  const content = normalizeDraft(isVerified ? removeUnverifiedLinks(file, context) : file);
  const awaitedIds = isVerified ? listLinkedIds(file).filter((id) => !verifiedIds.has(id)) : [];
  if (previous) return { ...planUpdate(content, previous, dictionary), awaitedIds };

  const recipe = deriveEditableRecipe(content, dictionary, { status: newStatus, revision: 1 });
  const next = { recipe, editedBy: null, loadedDigests: digestFields(content) };
  return { outcome: 'created', next, editedFields: [], awaitedIds };
};
