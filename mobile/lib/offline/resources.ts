import {
  type EntryScope,
  type Favourite,
  favouriteSchema,
  getPlanId,
  type Household,
  householdSchema,
  type ListEntry,
  listEntrySchema,
  type Message,
  messageSchema,
  type Note,
  noteSchema,
  type Plan,
  type Profile,
  type Proposal,
  planSchema,
  profileSchema,
  proposalSchema,
  type RecipeCard,
  recipeCardSchema,
  recipeSchema,
  type Schema,
  type StoredSlot,
  storedSlotSchema,
  versionedPricesSchema,
} from '@calebasse/core';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { z } from 'zod/v3';
import type { AccountApi } from '../api/account-api';
import type { Changes, Observer, Unsubscribe } from '../api/types';

const createDocumentSchema = (schema: Schema): Schema => z.object({ value: schema.nullable() });
/** An unreadable value is left out, and its neighbours are kept. */
const createRecordSchema = (schema: Schema): Schema =>
  z.record(schema.catch(null)).transform((values) => pickBy(values));
const createChangesSchema = (schema: Schema): Schema =>
  z.object({ cursor: z.number(), documents: createRecordSchema(schema) });

/** The stored queries, by the first element of their key. Data is parsed again when restored. */
export const STORED_QUERY_SCHEMAS = {
  profile: createDocumentSchema(profileSchema),
  plan: createDocumentSchema(planSchema),
  slots: createChangesSchema(storedSlotSchema),
  purchases: createChangesSchema(listEntrySchema),
  entries: createChangesSchema(listEntrySchema),
  favourites: createChangesSchema(favouriteSchema),
  messages: createChangesSchema(messageSchema),
  notes: createChangesSchema(noteSchema),
  household: createDocumentSchema(householdSchema),
  proposals: createDocumentSchema(z.array(proposalSchema)),
  recipe: recipeSchema,
  prices: versionedPricesSchema,
  familyCards: createRecordSchema(recipeCardSchema),
  popularity: z.array(z.object({ recipe_id: z.string(), view_count: z.number() })),
};

export type StoredQueryKey = readonly [keyof typeof STORED_QUERY_SCHEMAS, ...string[]];

/** The queries whose second key element is a plan id. */
export const PLAN_QUERY_KINDS: StoredQueryKey[0][] = ['plan', 'slots', 'purchases', 'proposals'];

/** `value: null` means that the server said the document does not exist. */
export interface StoredDocument<Value> {
  value: Value | null;
}

/** `previous` is `null` until the resource has been synced once. */
export type Updater<Data> = (previous: Data | null) => Data | null;

/** Server data that is mirrored in the query cache, and kept current by a listener if it has one. */
export interface LiveResource<Data> {
  queryKey: StoredQueryKey;
  subscribe?: (
    api: AccountApi,
    stored: Data | null,
    observer: Observer<Updater<Data>>,
  ) => Unsubscribe;
}

const defineDocument = <Value>(
  queryKey: StoredQueryKey,
  subscribe: (api: AccountApi, observer: Observer<Value | null>) => Unsubscribe,
): LiveResource<StoredDocument<Value>> => ({
  queryKey,
  subscribe: (api, _stored, { next, error }) =>
    subscribe(api, { next: (value) => next(() => ({ value })), error }),
});

const defineCollection = <Document>(
  queryKey: StoredQueryKey,
  subscribe: (
    api: AccountApi,
    cursor: number,
    observer: Observer<Changes<Document>>,
  ) => Unsubscribe,
  mergeDocument: (stored: Document, incoming: Document) => Document = (_stored, incoming) =>
    incoming,
  pruneDocuments: (documents: Record<string, Document>) => Record<string, Document> = (documents) =>
    documents,
): LiveResource<Changes<Document>> => {
  const mergeChanges = (
    previous: Changes<Document> | null,
    changes: Changes<Document>,
  ): Changes<Document> => {
    const documents = { ...previous?.documents };
    for (const [id, incoming] of Object.entries(changes.documents)) {
      const stored = documents[id];
      documents[id] = stored ? mergeDocument(stored, incoming) : incoming;
    }
    return { documents: pruneDocuments(documents), cursor: changes.cursor };
  };
  return {
    queryKey,
    subscribe: (api, stored, { next, error }) =>
      subscribe(api, stored?.cursor ?? 0, {
        next: (changes) => next((previous) => mergeChanges(previous, changes)),
        error,
      }),
  };
};

// A write's acknowledgement can overtake the listener, so an older snapshot must not undo it.
const keepLatest = <Document extends { updated_at: number }>(
  stored: Document,
  incoming: Document,
): Document => (stored.updated_at > incoming.updated_at ? stored : incoming);

const THREAD_LENGTH = 30;

export const resources = {
  profile: (): LiveResource<StoredDocument<Profile>> =>
    defineDocument(['profile'], (api, observer) => api.subscribeToProfile(observer)),
  plan: (planId: string): LiveResource<StoredDocument<Plan>> => ({
    queryKey: ['plan', planId],
    // Plans are not deleted, so a "missing" snapshot after `generateMenu`'s reply is an outdated one.
    subscribe: (api, _stored, { next, error }) =>
      api.subscribeToPlan(planId, {
        next: (plan) => next((previous) => ({ value: plan ?? previous?.value ?? null })),
        error,
      }),
  }),
  slots: (planId: string): LiveResource<Changes<StoredSlot>> =>
    defineCollection(
      ['slots', planId],
      (api, cursor, observer) => api.subscribeToSlots(planId, cursor, observer),
      (stored, incoming) => (stored.version > incoming.version ? stored : incoming),
    ),
  entries: (scope: EntryScope): LiveResource<Changes<ListEntry>> =>
    defineCollection<ListEntry>(
      scope.week_start
        ? ['purchases', getPlanId(scope.owner_id, scope.week_start)]
        : ['entries', scope.owner_id],
      (api, cursor, observer) => api.subscribeToEntries(scope, cursor, observer),
      keepLatest,
    ),
  messages: (): LiveResource<Changes<Message>> =>
    defineCollection<Message>(
      ['messages'],
      (api, cursor, observer) => api.subscribeToMessages(THREAD_LENGTH, cursor, observer),
      undefined,
      (documents) => keyBy(sortBy(Object.values(documents), 'sent_at').slice(-THREAD_LENGTH), 'id'),
    ),
  notes: (): LiveResource<Changes<Note>> =>
    defineCollection<Note>(
      ['notes'],
      (api, cursor, observer) => api.subscribeToNotes(cursor, observer),
      keepLatest,
    ),
  household: (ownerId: string): LiveResource<StoredDocument<Household>> =>
    defineDocument(['household', ownerId], (api, observer) =>
      api.subscribeToHousehold(ownerId, observer),
    ),
  proposals: (planId: string): LiveResource<StoredDocument<Proposal[]>> =>
    defineDocument(['proposals', planId], (api, observer) =>
      api.subscribeToProposals(planId, observer),
    ),
  familyCards: (): LiveResource<Record<string, RecipeCard>> => ({ queryKey: ['familyCards'] }),
  favourites: (): LiveResource<Changes<Favourite>> =>
    defineCollection<Favourite>(
      ['favourites'],
      (api, cursor, observer) => api.subscribeToFavourites(cursor, observer),
      keepLatest,
    ),
};
