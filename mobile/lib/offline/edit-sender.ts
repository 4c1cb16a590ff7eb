import {
  applyHidingEdits,
  type ClockReading,
  type Edit,
  getEditTimestamp,
  getEntryId,
} from '@calebasse/core';
import type { AccountApi } from '../api/account-api';
import { AppError, isRefusal } from '../api/errors';
import type { Changes } from '../api/types';
import type { SendEdit } from './edit-queue';
import type { LiveCache } from './live-cache';
import { resources, type Updater } from './resources';

/** Short, because the user or the network can reset the phone's clock at any time. */
const CLOCK_OFFSET_LIFETIME_MS = 120_000;

const createClockReader = (
  readServerTime: () => Promise<number>,
  getDeviceTime: () => number,
): ((maxAgeMs: number) => Promise<ClockReading>) => {
  let clockOffset: Promise<number> | undefined;
  let requestedAtMs = 0;
  return async (maxAgeMs) => {
    if (!clockOffset || Math.abs(getDeviceTime() - requestedAtMs) >= maxAgeMs) {
      requestedAtMs = getDeviceTime();
      clockOffset = readServerTime().then((serverMs) => serverMs - getDeviceTime());
      clockOffset.catch(() => {
        clockOffset = undefined;
      });
    }
    const offsetMs = await clockOffset;
    const deviceMs = getDeviceTime();
    return { deviceMs, serverMs: deviceMs + offsetMs };
  };
};

const setDocument =
  <Document extends { updated_at: number }>(
    id: string,
    next: Document,
  ): Updater<Changes<Document>> =>
  (previous) =>
    (previous?.documents[id]?.updated_at ?? 0) >= next.updated_at
      ? previous
      : { cursor: previous?.cursor ?? 0, documents: { ...previous?.documents, [id]: next } };

const cacheAppliedEdit = (
  cache: LiveCache,
  userId: string,
  edit: Edit,
  updated_at: number,
): Promise<void> => {
  if (edit.kind === 'entry') {
    const entry = { user_id: userId, updated_at, content: edit.content };
    return cache.update(resources.entries(edit.scope), setDocument(getEntryId(entry), entry));
  }
  const { recipe_id } = edit;
  const id = `${userId}_${recipe_id}`;
  switch (edit.kind) {
    case 'note':
      return cache.update(
        resources.notes(),
        setDocument(id, { recipe_id, text: edit.text, updated_at }),
      );
    case 'favourite':
      return cache.update(
        resources.favourites(),
        setDocument(id, { recipe_id, saved: edit.saved, updated_at }),
      );
    case 'hiding':
      return cache.update(resources.profile(), (stored) => {
        if (!stored?.value) return stored;
        const hidden_recipe_ids = applyHidingEdits(stored.value.hidden_recipe_ids, [edit]);
        return { value: { ...stored.value, hidden_recipe_ids } };
      });
  }
};

/** The result is cached before the queue drops the edit, so the screen never shows the old value. */
export const createEditSender = (options: {
  api: AccountApi;
  cache: LiveCache;
  userId: string;
  getDeviceTime: () => number;
  /** Resolves with the server's time, and rejects unless the session is active. */
  checkSession: () => Promise<number>;
}): SendEdit => {
  const { api, cache, userId, getDeviceTime, checkSession } = options;
  const readClocks = createClockReader(checkSession, getDeviceTime);

  const sendStampedEdit = async (edit: Edit, maxClockAgeMs: number): Promise<number | null> => {
    const updatedAt = getEditTimestamp(edit, await readClocks(maxClockAgeMs));
    if (!(await api.sendEdit(edit, updatedAt))) return null;
    await cacheAppliedEdit(cache, userId, edit, updatedAt);
    return updatedAt;
  };

  return async (edit) => {
    // An ended session and an outdated clock offset cause refusals too; a new reading rules both out.
    for (const maxClockAgeMs of [CLOCK_OFFSET_LIFETIME_MS, 0]) {
      try {
        return await sendStampedEdit(edit, maxClockAgeMs);
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
    }
    throw new AppError('refused', `The server refused an edit of kind "${edit.kind}"`);
  };
};
