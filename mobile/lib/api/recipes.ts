import {
  DAY_MS,
  type IndexPart,
  indexPartSchema,
  isFamilyRecipeId,
  MANIFEST_FORMAT_VERSION,
  type Manifest,
  manifestSchema,
  type Recipe,
  recipeSchema,
  type VersionedPrices,
  versionedPricesSchema,
} from '@calebasse/core';
import { doc, getDocFromServer, serverTimestamp } from 'firebase/firestore';
import { commitWrites } from './commit';
import { getErrorCode, withTimeout } from './errors';
import { subscribeToDocument } from './subscriptions';
import type { ApiContext, Observer, Unsubscribe } from './types';

export interface RecipesApi {
  subscribeToManifest: (observer: Observer<Manifest | null>) => Unsubscribe;
  fetchIndexPart: (partId: string) => Promise<IndexPart>;
  /** Resolves with `null` when the recipe does not exist or is not verified. */
  fetchRecipe: (recipeId: string) => Promise<Recipe | null>;
  /** A country with no prices has no groups. */
  fetchPrices: (country: string) => Promise<VersionedPrices>;
  /** The rules reject a second view of a recipe on the same day. */
  recordView: (recipeId: string) => Promise<void>;
}

export const createRecipesApi = ({ firestore, userId }: ApiContext): RecipesApi => ({
  subscribeToManifest: (observer) =>
    subscribeToDocument(
      doc(firestore, 'catalogue', 'manifest'),
      manifestSchema,
      observer,
      MANIFEST_FORMAT_VERSION,
    ),
  // No timeout: on a slow link the parts share the bandwidth and arrive one after another.
  fetchIndexPart: async (partId) =>
    indexPartSchema.parse((await getDocFromServer(doc(firestore, 'catalogue', partId))).data()),
  fetchRecipe: async (recipeId) => {
    try {
      const isFamilyRecipe = isFamilyRecipeId(recipeId);
      const reference = doc(firestore, isFamilyRecipe ? 'family_recipes' : 'recipes', recipeId);
      const snapshot = await withTimeout(getDocFromServer(reference));
      if (!isFamilyRecipe && snapshot.get('status') !== 'verified') return null;
      return recipeSchema.parse(JSON.parse(snapshot.get('json')));
    } catch (error) {
      if (getErrorCode(error) === 'permission-denied') return null;
      throw error;
    }
  },
  fetchPrices: async (country) => {
    const snapshot = await withTimeout(getDocFromServer(doc(firestore, 'prices', country)));
    const { version = 0, json = '[]' } = snapshot.data() ?? {};
    return versionedPricesSchema.parse({ version, groups: JSON.parse(json) });
  },
  recordView: (recipeId) =>
    commitWrites(firestore, (transaction) => {
      const viewId = `${userId}_${recipeId}_${Math.floor(Date.now() / DAY_MS)}`;
      const view = { user_id: userId, recipe_id: recipeId, at: serverTimestamp() };
      transaction.set(doc(firestore, 'views', viewId), view);
    }),
});
