import {
  createEmptyDraft,
  type EditableRecipe,
  editableRecipeSchema,
  mergeDrafts,
  normalizeDraft,
  type RecipeDraft,
  type RecipeRecord,
  type StatusAction,
} from '@calebasse/core/editor';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useAccount } from '../hooks/use-account';
import { type OnlineMutation, useOnlineMutation } from '../hooks/use-online-mutation';
import { useEditorText } from '../i18n/use-editor-text';
import { showErrorToast, showToast } from '../toast';
import { useSavedRecipes } from './saved-recipes';
import { hasChanges, removeUnsavedWork, storeUnsavedWork, type Work } from './unsaved-work';
import { EDITOR_TIMEOUT_MS, type InitialFormState, useRefreshPages } from './use-editor-queries';

export interface RecipeForm extends Work {
  /** What the server last reported; `null` until a new recipe is saved. */
  record: RecipeRecord | null;
  hasChanges: boolean;
  /** Set when another editor has saved since `base`. */
  conflict: RecipeRecord | null;
  changeDraft: (changes: Partial<RecipeDraft>) => void;
  discardChanges: () => void;
  /** Reapplies the local changes on top of the other editor's version. */
  mergeConflict: () => void;
  /** Saves the draft and applies the action, if any, in one transaction. Retiring saves no edit. */
  save: OnlineMutation<StatusAction | null, 'saved' | 'conflict' | 'failed'>;
}

const startWork = (recipe?: EditableRecipe): Work => {
  // Parsing removes the derived fields, which would otherwise count as changes.
  const base = editableRecipeSchema.parse(
    recipe ?? { ...createEmptyDraft(randomUUID()), status: 'draft', revision: 0 },
  );
  return { base, draft: base };
};

/** Moves the changes made since `ancestor` onto `recipe`. */
const rebaseWork = (ancestor: RecipeDraft, draft: RecipeDraft, recipe: EditableRecipe): Work => {
  const { base } = startWork(recipe);
  return { base, draft: mergeDrafts(ancestor, draft, base) };
};

export const useRecipeForm = (
  initialState: InitialFormState,
  onCreate: (id: string) => void,
): RecipeForm => {
  const { api, storage } = useAccount();
  const t = useEditorText();
  const [record, setRecord] = useState(initialState.record);
  const [work, setWork] = useState(() => initialState.unsavedWork ?? startWork(record?.recipe));
  const conflict = record && record.recipe.revision !== work.base.revision ? record : null;

  useEffect(() => {
    storeUnsavedWork(storage, work).catch(showErrorToast);
  }, [storage, work]);

  const save = useOnlineMutation({
    onSuccess: useRefreshPages(),
    mutationFn: async (action: StatusAction | null) => {
      const { base } = work;
      const draft = action === 'retire' || action === 'restore' ? base : work.draft;
      const request = { recipe: normalizeDraft(draft), base_revision: base.revision, action };
      const result = await api.call('saveRecipe', request, EDITOR_TIMEOUT_MS);
      if (result.status !== 'failed') setRecord(result.record);
      if (result.status !== 'saved') return result.status;

      const { title, status, revision } = result.record.recipe;
      useSavedRecipes.setState({ [draft.id]: { title, status, revision } });
      // Keeps whatever was typed while the request was in flight.
      setWork((current) => rebaseWork(draft, current.draft, result.record.recipe));
      showToast(t(`form.done.${action ?? 'save'}`));
      if (base.revision === 0) {
        await removeUnsavedWork(storage, work);
        onCreate(draft.id);
      }
      return result.status;
    },
  });

  return {
    ...work,
    record,
    conflict,
    save,
    hasChanges: hasChanges(work),
    changeDraft: (changes) =>
      setWork(({ base, draft }) => ({ base, draft: { ...draft, ...changes } })),
    discardChanges: () => setWork(startWork(record?.recipe)),
    mergeConflict: () => {
      if (conflict) setWork(rebaseWork(work.base, work.draft, conflict.recipe));
    },
  };
};
