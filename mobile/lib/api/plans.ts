import {
  type EntryScope,
  getEntryCollectionPath,
  getSlotId,
  type ListEntry,
  listEntrySchema,
  type Plan,
  planSchema,
  type Slot,
  type SlotPosition,
  slotSchema,
} from '@calebasse/core';
import { collection, doc, serverTimestamp } from 'firebase/firestore';
import { commitWrites } from './commit';
import { subscribeToChanges, subscribeToDocument } from './subscriptions';
import type { ApiContext, Changes, Observer, Unsubscribe } from './types';

export type SlotSettings = Partial<Pick<Slot, 'locked' | 'servings'>>;

export interface PlansApi {
  subscribeToPlan: (planId: string, observer: Observer<Plan | null>) => Unsubscribe;
  subscribeToSlots: (
    planId: string,
    cursor: number,
    observer: Observer<Changes<Slot>>,
  ) => Unsubscribe;
  subscribeToEntries: (
    scope: EntryScope,
    cursor: number,
    observer: Observer<Changes<ListEntry>>,
  ) => Unsubscribe;
  updateSlot: (planId: string, position: SlotPosition, settings: SlotSettings) => Promise<void>;
}

export const createPlansApi = ({ firestore }: ApiContext): PlansApi => ({
  subscribeToPlan: (planId, observer) =>
    subscribeToDocument(doc(firestore, 'plans', planId), planSchema, observer),
  subscribeToSlots: (planId, cursor, observer) =>
    subscribeToChanges(
      collection(firestore, 'plans', planId, 'slots'),
      slotSchema,
      cursor,
      observer,
    ),
  subscribeToEntries: (scope, cursor, observer) =>
    subscribeToChanges(
      collection(firestore, getEntryCollectionPath(scope)),
      listEntrySchema,
      cursor,
      observer,
    ),
  updateSlot: (planId, position, settings) =>
    commitWrites(firestore, (transaction) => {
      const reference = doc(firestore, 'plans', planId, 'slots', getSlotId(position));
      transaction.update(reference, { ...settings, synced_at: serverTimestamp() });
    }),
});
