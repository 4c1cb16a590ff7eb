import {
  type EntryScope,
  getEntryCollectionPath,
  type ListEntry,
  listEntrySchema,
  PLAN_FORMAT_VERSION,
  type Plan,
  planSchema,
  type StoredSlot,
  storedSlotSchema,
} from '@calebasse/core';
import { collection, doc } from 'firebase/firestore';
import { subscribeToChanges, subscribeToDocument } from './subscriptions';
import type { ApiContext, Changes, Observer, Unsubscribe } from './types';

export interface PlansApi {
  subscribeToPlan: (planId: string, observer: Observer<Plan | null>) => Unsubscribe;
  subscribeToSlots: (
    planId: string,
    cursor: number,
    observer: Observer<Changes<StoredSlot>>,
  ) => Unsubscribe;
  subscribeToEntries: (
    scope: EntryScope,
    cursor: number,
    observer: Observer<Changes<ListEntry>>,
  ) => Unsubscribe;
}

export const createPlansApi = ({ firestore }: ApiContext): PlansApi => ({
  subscribeToPlan: (planId, observer) =>
    subscribeToDocument(doc(firestore, 'plans', planId), planSchema, observer, PLAN_FORMAT_VERSION),
  subscribeToSlots: (planId, cursor, observer) =>
    subscribeToChanges(
      collection(firestore, 'plans', planId, 'slots'),
      storedSlotSchema,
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
});
