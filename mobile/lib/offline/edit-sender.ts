import {
  type ClockReading,
  type Edit,
  getEditTimestamp,
  getPlanOwnerId,
  type MemberMark,
} from '@calebasse/core';
import type { AccountApi } from '../api/account-api';
import type { Changes } from '../api/types';
import type { SendEdit } from './edit-queue';
import type { LiveCache } from './live-cache';
import { resources, type Updater } from './resources';

/** Short, because the user or the network can reset the phone's clock at any time. */
const CLOCK_OFFSET_LIFETIME_MS = 120_000;

const createClockReader = (
  api: AccountApi,
  getDeviceTime: () => number,
): (() => Promise<ClockReading>) => {
  let clockOffset: Promise<number> | undefined;
  let requestedAtMs = 0;
  return async () => {
    if (!clockOffset || Math.abs(getDeviceTime() - requestedAtMs) > CLOCK_OFFSET_LIFETIME_MS) {
      requestedAtMs = getDeviceTime();
      clockOffset = api
        .call('getSession', {})
        .then(({ server_time }) => server_time - getDeviceTime());
      clockOffset.catch(() => {
        clockOffset = undefined;
      });
    }
    const offsetMs = await clockOffset;
    const deviceMs = getDeviceTime();
    return { deviceMs, serverMs: deviceMs + offsetMs };
  };
};

const updateDocument =
  <Document extends { updated_at: number }>(
    id: string,
    getNext: (stored: Document | undefined) => Document | undefined,
  ): Updater<Changes<Document>> =>
  (previous) => {
    const stored = previous?.documents[id];
    const next = getNext(stored);
    if (!previous || !next || (stored && stored.updated_at >= next.updated_at)) return previous;
    return { ...previous, documents: { ...previous.documents, [id]: next } };
  };

const cacheAppliedEdit = (
  cache: LiveCache,
  userId: string,
  edit: Edit,
  updated_at: number,
): Promise<void> => {
  switch (edit.kind) {
    case 'mark':
      if (getPlanOwnerId(edit.plan_id) !== userId) {
        const { plan_id, item_id, mark, manual_content } = edit;
        const memberMark: MemberMark = {
          ...mark,
          user_id: userId,
          item_id,
          manual_content,
          updated_at,
        };
        return cache.update(
          resources.marks(plan_id),
          updateDocument(`${userId}_${item_id}`, () => memberMark),
        );
      }
      return cache.update(
        resources.items(edit.plan_id),
        updateDocument(edit.item_id, (stored) => {
          const content = stored ?? edit.manual_content;
          return content && { hash: null, ...content, ...edit.mark, id: edit.item_id, updated_at };
        }),
      );
    case 'note': {
      const { recipe_id, text } = edit;
      return cache.update(
        resources.notes(),
        updateDocument(`${userId}_${recipe_id}`, () => ({ recipe_id, text, updated_at })),
      );
    }
    case 'favourite': {
      const { recipe_id, saved } = edit;
      return cache.update(
        resources.favourites(),
        updateDocument(`${userId}_${recipe_id}`, () => ({ recipe_id, saved, updated_at })),
      );
    }
  }
};

/** The result is cached before the queue drops the edit, so the screen never shows the old value. */
export const createEditSender = (options: {
  api: AccountApi;
  cache: LiveCache;
  userId: string;
  getDeviceTime: () => number;
}): SendEdit => {
  const { api, cache, userId, getDeviceTime } = options;
  const readClocks = createClockReader(api, getDeviceTime);
  return async (edit) => {
    const updatedAt = getEditTimestamp(edit, await readClocks());
    if (!(await api.sendEdit(edit, updatedAt))) return null;
    await cacheAppliedEdit(cache, userId, edit, updatedAt);
    return updatedAt;
  };
};
