import { type Edit, editSchema, getEditKey, getEditSubject } from '@calebasse/core';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, getErrorCode, isOfflineError } from '../api/errors';
import type { ScopedStorage } from './storage';

export const EDIT_KEY_PREFIX = 'edits/';
const PARALLEL_SEND_COUNT = 6;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface QueueState {
  /** Oldest first, at most one per key. Screens overlay them on the cached data. */
  edits: Edit[];
  /** Edits that the server will not take. They stay stored until the user has seen them. */
  refusedEdits: Edit[];
}

export interface EditQueue {
  store: StoreApi<QueueState>;
  /** Applies the edits at once. Rejects if they could not be stored; they are still sent. */
  enqueue: (edits: Edit[]) => Promise<void>;
  /** Resolves when the queue is empty or an attempt has failed. Failures are retried with back-off. */
  flush: () => Promise<void>;
  discardRefusedEdits: () => Promise<void>;
  close: () => void;
}

/**
 * Resolves with the edit's `updated_at` if the server applied it, or `null` if it was superseded.
 * Rejects with the code `app/refused` when another attempt cannot succeed.
 */
export type SendEdit = (edit: Edit) => Promise<number | null>;

// One key per edit: two browser tabs never overwrite each other, and corruption costs one edit.
export const getStorageKey = (edit: Edit): string => EDIT_KEY_PREFIX + getEditKey(edit);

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
  const editsByKey = new Map(
    (await readStoredEdits(storage)).map((edit) => [getStorageKey(edit), edit]),
  );
  const getState = (): QueueState => ({
    edits: [...editsByKey.values()].filter(({ refused }) => !refused),
    refusedEdits: [...editsByKey.values()].filter(({ refused }) => refused),
  });
  const store = createStore(getState);

  let runningFlush: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isClosed = false;

  const storeEdits = async (edits: Edit[]): Promise<void> => {
    for (const edit of edits) editsByKey.set(getStorageKey(edit), edit);
    store.setState(getState());
    await Promise.all(edits.map((edit) => storage.writeValue(getStorageKey(edit), edit)));
  };

  const removeEdit = (edit: Edit): Promise<void> => {
    editsByKey.delete(getStorageKey(edit));
    store.setState(getState());
    return storage.removeItem(getStorageKey(edit));
  };

  const listSubjectEdits = (subject: string): Edit[] =>
    store.getState().edits.filter((edit) => getEditSubject(edit) === subject);

  /** The user may replace `edit` while it is in flight; the replacement then stays queued. */
  const sendAndSettle = async (edit: Edit): Promise<void> => {
    const isStillQueued = (): boolean => !isClosed && editsByKey.get(getStorageKey(edit)) === edit;
    try {
      const updatedAt = await sendEdit(edit);
      if (isStillQueued()) await removeEdit(edit);
      // Later edits of the subject must outrank this one, whatever the next clock reading says.
      const laterEdits = listSubjectEdits(getEditSubject(edit)).map((later) => ({
        ...later,
        last_seen_at: Math.max(later.last_seen_at, updatedAt ?? 0),
      }));
      if (laterEdits.length > 0) await storeEdits(laterEdits);
    } catch (error) {
      if (getErrorCode(error) !== 'app/refused') throw error;
      if (isStillQueued()) await storeEdits([{ ...edit, refused: true }]);
    }
  };

  /** Sends each subject's oldest edit. Returns false if any failed; the others are not held back. */
  const sendOldestEdits = async (): Promise<boolean> => {
    const errors: unknown[] = [];
    const subjects = Object.keys(groupBy(store.getState().edits, getEditSubject));
    for (const batch of chunk(subjects, PARALLEL_SEND_COUNT)) {
      const edits = batch.flatMap((subject) => listSubjectEdits(subject).slice(0, 1));
      await Promise.all(
        edits.map((edit) => sendAndSettle(edit).catch((error) => errors.push(error))),
      );
      if (isClosed || errors.some(isOfflineError)) break;
    }
    return errors.length === 0;
  };

  const drainQueue = async (): Promise<void> => {
    clearTimeout(retryTimer);
    while (store.getState().edits.length > 0 && !isClosed) {
      if (!(await sendOldestEdits())) {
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
      // The stored order comes from `edited_at`, so it must rise even if the clock is set back.
      let latestTime = store.getState().edits.at(-1)?.edited_at ?? 0;
      const orderedEdits = edits.map((edit) => {
        latestTime = Math.max(latestTime + 1, edit.edited_at);
        return { ...edit, edited_at: latestTime };
      });
      for (const edit of edits) editsByKey.delete(getStorageKey(edit));
      try {
        await storeEdits(orderedEdits);
      } catch (error) {
        throw new AppError('storage-full', `Could not store ${edits.length} edits: ${error}`);
      } finally {
        void flush();
      }
    },
    discardRefusedEdits: async () => {
      await Promise.all(store.getState().refusedEdits.map(removeEdit));
    },
    close: () => {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
};
