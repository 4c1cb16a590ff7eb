import { useEffect, useState } from 'react';
import { z } from 'zod/v3';
import { useStore } from 'zustand';
import { resources } from '../offline/resources';
import { showErrorToast } from '../toast';
import { useAccount } from './use-account';
import { useLiveData } from './use-live-data';

/** `text` is `null` until the notes have been synced once, so that an unseen note is not overwritten. */
export const useNote = (
  recipeId: string,
): { text: string | null; saveText: (text: string) => void } => {
  const { queue, userId } = useAccount();
  const notes = useLiveData(resources.notes()).data;
  const stored = notes?.documents[`${userId}_${recipeId}`];
  const unsentText = useStore(
    queue.store,
    ({ edits }) =>
      edits.filter((edit) => edit.kind === 'note').find(({ recipe_id }) => recipe_id === recipeId)
        ?.text,
  );
  return {
    text: notes && (unsentText ?? stored?.text ?? ''),
    saveText: (text) => {
      const timing = { edited_at: Date.now(), last_seen_at: stored?.updated_at ?? 0 };
      queue.enqueue([{ kind: 'note', recipe_id: recipeId, text, ...timing }]).catch(showErrorToast);
    },
  };
};

/** The note that is being typed, or `null`. It is stored, since a phone may close the app at any time. */
export const useNoteDraft = (recipeId: string): [string | null, (draft: string | null) => void] => {
  const { storage } = useAccount();
  const [draft, setDraft] = useState<string | null>(null);
  const storageKey = `note-drafts/${recipeId}`;

  useEffect(() => {
    void storage.readValue(storageKey, z.string()).then((stored) => stored && setDraft(stored));
  }, [storage, storageKey]);

  const changeDraft = (text: string | null): void => {
    setDraft(text);
    const write =
      text === null ? storage.removeItem(storageKey) : storage.writeValue(storageKey, text);
    write.catch((error) => console.warn('Could not store the note', error));
  };
  return [draft, changeDraft];
};
