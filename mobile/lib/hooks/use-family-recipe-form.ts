import type { Dictionary, Recipe } from '@calebasse/core';
import {
  listInvalidFields,
  moveDraftToLocale,
  type RecipeDraft,
  storedFamilyDraftSchema,
} from '@calebasse/core/family-recipe';
import { RECIPE_LIMITS, resolveLine } from '@calebasse/core/ingredient-lines';
import omit from 'lodash/omit';
import { useEffect, useState } from 'react';
import { getErrorCode } from '../api/errors';
import { useI18n } from '../i18n/use-i18n';
import type { LiveCache } from '../offline/live-cache';
import { resources } from '../offline/resources';
import { useAccount } from './use-account';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';
import { useProfile } from './use-profile';

export interface FamilyRecipeForm {
  draft: RecipeDraft;
  changeDraft: (changes: Partial<RecipeDraft>) => void;
  hasChanges: boolean;
  /** True once the device has been searched for an unsaved draft. */
  isRestored: boolean;
  /** Empty until saving has been tried. */
  invalidFields: string[];
  submitDraft: () => void;
  removeStoredDraft: () => Promise<void>;
  saving: OnlineMutation<RecipeDraft, Recipe>;
  deletion: OnlineMutation;
}

/** Lists the change at once, so that the next screen does not take a new recipe for a deleted one. */
const cacheRevision = (cache: LiveCache, id: string, revision: number | null): Promise<void> =>
  cache.update(resources.profile(), (stored) => {
    if (!stored?.value) return stored;
    const otherRevisions = omit(stored.value.recipe_revisions, id);
    return {
      value: {
        ...stored.value,
        recipe_revisions: revision ? { ...otherRevisions, [id]: revision } : otherRevisions,
      },
    };
  });

export const useFamilyRecipeForm = (
  initialDraft: RecipeDraft,
  dictionary: Dictionary,
  storageKey: string,
): FamilyRecipeForm => {
  const { api, cache, storage } = useAccount();
  const [editedDraft, setEditedDraft] = useState<RecipeDraft | null>(null);
  const { locale } = useI18n();
  const [isRestored, setIsRestored] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const storedRevision = useProfile().recipe_revisions[initialDraft.id];
  const [baseRevision, setBaseRevision] = useState(storedRevision ?? null);
  const draft = editedDraft ?? initialDraft;

  // A cheap phone closes a background app at will, so unsaved work is stored at every change.
  useEffect(() => {
    void storage.readValue(storageKey, storedFamilyDraftSchema).then((stored) => {
      setIsRestored(true);
      if (!stored) return;
      const { base_revision, ...storedDraft } = stored;
      setEditedDraft(moveDraftToLocale(storedDraft, locale));
      // A draft stored without its revision may be as old as the recipe.
      setBaseRevision((current) => current && (base_revision ?? 1));
    });
  }, [storage, storageKey, locale]);

  const removeStoredDraft = (): Promise<void> => storage.removeItem(storageKey);

  const saving = useOnlineMutation({
    // The conflict is shown once; saving again replaces the other version.
    onError: (error) => getErrorCode(error) === 'functions/aborted' && setBaseRevision(null),
    mutationFn: async (sentDraft: RecipeDraft) => {
      const { recipe } = await api.call('saveFamilyRecipe', {
        draft: sentDraft,
        base_revision: baseRevision,
      });
      await removeStoredDraft();
      await cacheRevision(cache, recipe.id, recipe.revision);
      return recipe;
    },
  });
  const deletion = useOnlineMutation({
    mutationFn: async () => {
      await api.call('deleteFamilyRecipe', { recipe_id: draft.id });
      await removeStoredDraft();
      await cacheRevision(cache, draft.id, null);
    },
  });

  return {
    draft,
    saving,
    deletion,
    removeStoredDraft,
    isRestored,
    hasChanges: editedDraft !== null,
    invalidFields: isSubmitted ? listInvalidFields(draft, dictionary) : [],
    changeDraft: (changes) => {
      setEditedDraft({ ...draft, ...changes });
      storage
        .writeValue(storageKey, { ...draft, ...changes, base_revision: baseRevision })
        .catch((error) => console.warn('Could not store the draft', error));
    },
    submitDraft: () => {
      setIsSubmitted(true);
      if (listInvalidFields(draft, dictionary).length === 0) return saving.mutate(draft);
      // Typed lines are spread over their fields, where a missing unit can be marked.
      const ingredients = draft.ingredients.flatMap((line) =>
        resolveLine(line, dictionary, locale),
      );
      if (editedDraft && ingredients.length <= RECIPE_LIMITS.lineCount)
        setEditedDraft({ ...draft, ingredients });
    },
  };
};
