import type { RecipeSummary } from '@calebasse/core/editor';
import { create } from 'zustand';

type SavedRecipe = Pick<RecipeSummary, 'title' | 'status' | 'revision'>;

/** What the form last saved on this device, by recipe id. A selection made earlier follows it. */
export const useSavedRecipes = create<Record<string, SavedRecipe>>(() => ({}));
