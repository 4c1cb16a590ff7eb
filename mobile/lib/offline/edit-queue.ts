import { type Edit, editSchema, getEditKey } from '@calebasse/core';
import chunk from 'lodash/chunk';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, isOfflineError } from '../api/errors';
import type { ScopedStorage } from './storage';

export const EDIT_KEY_PREFIX = 'edits/';
const PARALLEL_SEND_COUNT = 6;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface EditQueue {
  /** The unsent edits, at most one per document. Screens overlay them on the cached data. */
  store: StoreApi<{ edits: Edit[] }>;
  /** Applies the edits at once. Rejects if they could not be stored; they are still sent. */
  enqueue: (edits: Edit[]) => Promise<void>;
  /** Resolves when the queue is empty or an attempt has failed. Failures are retried with back-off. */
  flush: () => Promise<void>;
  discard: (isDiscarded: (edit: Edit) => boolean) => Promise<void>;
  close: () => void;
}

/** Resolves with the edit's `updated_at` if the server applied it, or `null` if it was superseded. */
export type SendEdit = (edit: Edit) => Promise<number | null>;

// One key per edit: two browser tabs never overwrite each other, and corruption costs one edit.
const getStorageKey = (edit: Edit): string => EDIT_KEY_PREFIX + getEditKey(edit);

const readStoredEdits = async (storage: ScopedStorage): Promise<Edit[]> => {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(EDIT_KEY_PREFIX));
  const edits = await Promise.all(keys.map((key) => storage.readValue(key, editSchema)));
  return edits
    .filter((edit) => edit !== undefined)
    .sort((first, second) => first.edited_at - second.edited_at);
};

export const openEditQueue = async (
  storage: ScopedStorage,
  sendEdit: SendEdit,
): Promise<EditQueue> => {
  const storedEdits = await readStoredEdits(storage);
  const editsByKey = new Map(storedEdits.map((edit) => [getStorageKey(edit), edit]));
  const store = createStore(() => ({ edits: storedEdits }));
  const publishEdits = (): void => store.setState({ edits: [...editsByKey.values()] });

  let runningFlush: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isClosed = false;

  const removeEdit = (key: string): Promise<void> => {
    editsByKey.delete(key);
    publishEdits();
    return storage.removeItem(key);
  };

  const sendAndRemove = async (key: string): Promise<void> => {
    const edit = editsByKey.get(key);
    if (!edit) return;
    const updatedAt = await sendEdit(edit);
    const latestEdit = editsByKey.get(key);
    if (isClosed || !latestEdit) return;
    if (latestEdit !== edit) {
      // The user changed the document again meanwhile: that edit must outrank the one just sent.
      editsByKey.set(key, {
        ...latestEdit,
        last_seen_at: Math.max(latestEdit.last_seen_at, updatedAt ?? 0),
      });
      return;
    }
    await removeEdit(key);
  };

  /** Returns false if any edit failed. One refused edit does not hold back the others. */
  const sendQueuedEdits = async (): Promise<boolean> => {
    const errors: unknown[] = [];
    for (const keys of chunk([...editsByKey.keys()], PARALLEL_SEND_COUNT)) {
      await Promise.all(keys.map((key) => sendAndRemove(key).catch((error) => errors.push(error))));
      if (isClosed || errors.some(isOfflineError)) break;
    }
    return errors.length === 0;
  };

  const drainQueue = async (): Promise<void> => {
    clearTimeout(retryTimer);
    while (editsByKey.size > 0 && !isClosed) {
      if (!(await sendQueuedEdits())) {
        if (!isClosed) retryTimer = setTimeout(flush, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        return;
      }
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  };

  const flush = (): Promise<void> => {
    runningFlush ??= drainQueue().finally(() => {
      runningFlush = undefined;
    });
    return runningFlush;
  };

  return {
    store,
    flush,
    enqueue: async (edits) => {
      for (const edit of edits) editsByKey.set(getStorageKey(edit), edit);
      publishEdits();
      try {
        await Promise.all(edits.map((edit) => storage.writeValue(getStorageKey(edit), edit)));
      } catch (error) {
        throw new AppError('storage-full', `Could not store ${edits.length} edits: ${error}`);
      } finally {
        void flush();
      }
    },
    discard: async (isDiscarded) => {
      const keys = [...editsByKey.values()].filter(isDiscarded).map(getStorageKey);
      await Promise.all(keys.map(removeEdit));
    },
    close: () => {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
};
