import type { CallableRequest, CallableResults } from '@calebasse/core';
import {
  type BulkOutcome,
  canApplyAction,
  type RecipeDraft,
  type RevisionResult,
  reviseRecipe,
  type StatusAction,
} from '@calebasse/core/editor';
import uniqBy from 'lodash/uniqBy.js';
import { readDictionary } from '../../storage/catalogue-index';
import { runTransaction } from '../../storage/firebase';
import { deleteDraft, readEditableRecipes } from '../../storage/recipes';
import { updateRecipes } from '../recipe-batches';
import { readRecipeRecord } from './browse-recipes';
import { findDuplicates } from './duplicates';

interface RevisionInput {
  id: string;
  /** The revision that the editor was looking at. */
  revision: number;
  /** Omitted to keep the stored content. */
  draft?: RecipeDraft;
}

const applyRevisions = async (
  userId: string,
  inputs: RevisionInput[],
  action: StatusAction | null,
): Promise<Map<string, RevisionResult>> => {
  const context = { dictionary: await readDictionary(), userId, nowMs: Date.now() };
  const results = new Map<string, RevisionResult>();
  await updateRecipes(inputs, (input, previous) => {
    const draft = input.draft ?? previous?.recipe;
    const result: RevisionResult = draft
      ? reviseRecipe(previous, { draft, baseRevision: input.revision, action }, context)
      : { outcome: 'conflict' };
    // A retried transaction replaces the result of its earlier attempt.
    results.set(input.id, result);
    return result.outcome === 'changed' ? result.next : null;
  });
  return results;
};

export const saveDraft = async (
  userId: string,
  { recipe, base_revision, action }: CallableRequest<'saveRecipe'>,
): Promise<CallableResults['saveRecipe']> => {
  const input = { id: recipe.id, revision: base_revision, draft: recipe };
  const result = (await applyRevisions(userId, [input], action ?? null)).get(recipe.id);
  if (result?.outcome === 'failed') return { status: 'failed', failures: result.failures };
  const status = result?.outcome === 'conflict' ? 'conflict' : 'saved';
  return { status, record: await readRecipeRecord(recipe.id) };
};

const deleteDrafts = async (inputs: RevisionInput[]): Promise<Record<string, BulkOutcome>> =>
  runTransaction(async (transaction) => {
    const storedRecipes = await readEditableRecipes(
      inputs.map(({ id }) => id),
      transaction,
    );
    const outcomes: Record<string, BulkOutcome> = {};
    for (const { id, revision } of inputs) {
      const recipe = storedRecipes.get(id)?.recipe;
      if (recipe && canApplyAction('delete', recipe.status) && recipe.revision === revision) {
        deleteDraft(transaction, recipe);
        outcomes[id] = 'changed';
      } else {
        outcomes[id] = recipe ? 'conflict' : 'unchanged';
      }
    }
    return outcomes;
  });

/** A likely duplicate is verified from its own form, where the editor sees the other recipe. */
const listDuplicateIds = async (inputs: RevisionInput[]): Promise<string[]> => {
  const storedRecipes = await readEditableRecipes(inputs.map(({ id }) => id));
  const drafts = [...storedRecipes.values()]
    .filter(({ recipe }) => recipe.status === 'draft')
    .map(({ recipe }) => ({ ...recipe, steps: [] }));
  return [...(await findDuplicates(drafts))].flatMap(([id, duplicates]) =>
    duplicates.length > 0 ? id : [],
  );
};

export const applyStatusAction = async (
  userId: string,
  { recipes, action }: CallableRequest<'changeRecipeStatus'>,
): Promise<CallableResults['changeRecipeStatus']> => {
  const inputs = uniqBy(recipes, 'id');
  if (action === 'delete') return { outcomes: await deleteDrafts(inputs) };

  const duplicateIds = action === 'verify' ? await listDuplicateIds(inputs) : [];
  const results = await applyRevisions(
    userId,
    inputs.filter(({ id }) => !duplicateIds.includes(id)),
    action,
  );
  return {
    outcomes: Object.fromEntries(
      inputs.map(({ id }) => [id, results.get(id)?.outcome ?? 'duplicate']),
    ),
  };
};
