import type { CallableRequest, CallableResults } from '@calebasse/core';
import {
  type RecipeDraft,
  type RevisionResult,
  reviseRecipe,
  type StatusAction,
} from '@calebasse/core/editor';
import uniqBy from 'lodash/uniqBy.js';
import { readDictionary } from '../../storage/catalogue-index';
import { updateRecipes } from '../recipe-batches';
import { readRecipeRecord } from './browse-recipes';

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

export const applyStatusAction = async (
  userId: string,
  { recipes, action }: CallableRequest<'changeRecipeStatus'>,
): Promise<CallableResults['changeRecipeStatus']> => {
  const results = await applyRevisions(userId, uniqBy(recipes, 'id'), action);
  return { outcomes: Object.fromEntries([...results].map(([id, { outcome }]) => [id, outcome])) };
};
