import {
  createDictionary,
  DICTIONARY_PART_ID,
  type DictionaryData,
  decodeDictionary,
  type RecipeContent,
  replaceEntries,
} from '@calebasse/core';
import { inheritFromComponents } from '@calebasse/core/catalogue';
import { EDITOR_ENTRY_SOURCE, type StoredRecipe } from '@calebasse/core/editor';
import intersectionBy from 'lodash/intersectionBy.js';
import unionBy from 'lodash/unionBy.js';
import { updateRecipes } from '../../functions/src/services/recipe-batches';
import {
  readCatalogue,
  readIndexPart,
  writeIndexPart,
} from '../../functions/src/storage/catalogue-index';
import { runTransaction } from '../../functions/src/storage/firebase';
import { queryEditedIds } from '../../functions/src/storage/recipe-queries';
import { refreshCatalogueSummaries } from '../../functions/src/storage/recipe-summaries';
import { readEditableRecipes } from '../../functions/src/storage/recipes';
import { type LoadContext, planRecipe, type RecipePlan } from './plan-recipe';

interface CatalogueContent {
  dictionary: DictionaryData;
  recipes: RecipeContent[];
}

/** What a load does to each recipe, by id. */
type LoadPlan = Map<string, RecipePlan>;

export interface LoadReport {
  plan: LoadPlan;
  /** The editors' dictionary entries that now have a file. A file is how such an entry is corrected. */
  replacedKeys: string[];
}

/** Entries that exist only in Firestore were added by editors, and are kept. */
const mergeDictionaries = (
  file: DictionaryData,
  stored: DictionaryData | null,
): DictionaryData => ({
  ingredients: inheritFromComponents(unionBy(file.ingredients, stored?.ingredients, 'key')),
  families: file.families,
});

const uploadDictionary = (file: DictionaryData): Promise<void> =>
  runTransaction(async (transaction) => {
    const part = await readIndexPart(transaction, DICTIONARY_PART_ID);
    const data = replaceEntries(part, mergeDictionaries(file, part && decodeDictionary(part)));
    writeIndexPart(transaction, DICTIONARY_PART_ID, part, data);
  });

const planRecipes = (
  filesById: ReadonlyMap<string, RecipeContent>,
  storedById: ReadonlyMap<string, StoredRecipe>,
  context: LoadContext,
): { plan: LoadPlan; context: LoadContext } => {
  const plan: LoadPlan = new Map();
  for (const id of new Set([...filesById.keys(), ...storedById.keys()])) {
    plan.set(id, planRecipe(filesById.get(id), storedById.get(id), context));
  }
  const verifiedIds = new Set(
    [...context.verifiedIds].filter((id) => plan.get(id)?.outcome !== 'unverified'),
  );
  // The links to a recipe that goes back to draft must be left out too.
  return verifiedIds.size === context.verifiedIds.size
    ? { plan, context }
    : planRecipes(filesById, storedById, { ...context, verifiedIds });
};

/**
 * Creates the missing recipes with `newStatus`, merges the files into the stored ones, and derives
 * the editors' own recipes from the new dictionary. See docs/catalogue.md.
 */
export const uploadCatalogue = async (
  files: CatalogueContent,
  newStatus: LoadContext['newStatus'],
  { isDryRun = false }: { isDryRun?: boolean } = {},
): Promise<LoadReport> => {
  const filesById = new Map(files.recipes.map((content) => [content.id, content]));
  const [index, editedIds] = await Promise.all([readCatalogue(), queryEditedIds()]);
  const storedById = await readEditableRecipes([...new Set([...filesById.keys(), ...editedIds])]);
  const newIds = [...filesById.keys()].filter((id) => !storedById.has(id));
  const { plan, context } = planRecipes(filesById, storedById, {
    dictionary: createDictionary(mergeDictionaries(files.dictionary, index.dictionary)),
    newStatus,
    verifiedIds: new Set([...index.cardsById.keys(), ...(newStatus === 'verified' ? newIds : [])]),
  });
  const replacedKeys = intersectionBy(
    index.dictionary.ingredients,
    files.dictionary.ingredients,
    'key',
  )
    .filter(({ nutrients }) => nutrients.source === EDITOR_ENTRY_SOURCE)
    .map(({ key }) => key);
  if (isDryRun) return { plan, replacedKeys };

  await uploadDictionary(files.dictionary);
  const changed = [...plan].flatMap(([id, { next }]) => (next ? { id } : []));
  // Planned again inside the transaction, because an editor may have saved in the meantime.
  await updateRecipes(changed, ({ id }, previous) => {
    const recipePlan = planRecipe(filesById.get(id), previous, context);
    plan.set(id, recipePlan);
    return recipePlan.next;
  });
  // Otherwise the first cook to plan a week would wait for this.
  await refreshCatalogueSummaries(await readCatalogue());
  return { plan, replacedKeys };
};
