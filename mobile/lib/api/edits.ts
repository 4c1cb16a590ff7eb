import {
  type Edit,
  type EntryEdit,
  getEntryCollectionPath,
  getEntryId,
  toManualItem,
} from '@calebasse/core';
import {
  arrayRemove,
  arrayUnion,
  type DocumentData,
  doc,
  type Firestore,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';
import omit from 'lodash/omit';
import { commitWrites } from './commit';
import { isRefusal } from './errors';
import type { ApiContext } from './types';

const toDocumentWrite = (
  edit: Edit,
  user_id: string,
  updated_at: number,
): { path: string; fields: DocumentData } => {
  const stamp = { user_id, updated_at, synced_at: serverTimestamp() };
  if (edit.kind === 'entry') {
    const { scope, content } = edit;
    const path = `${getEntryCollectionPath(scope)}/${getEntryId({ user_id, content })}`;
    return { path, fields: { ...stamp, content } };
  }
  const { recipe_id } = edit;
  if (edit.kind === 'hiding') {
    const hidden_recipe_ids = (edit.hidden ? arrayUnion : arrayRemove)(recipe_id);
    return { path: `profiles/${user_id}`, fields: { hidden_recipe_ids } };
  }
  const fields = { ...stamp, recipe_id, created_at: serverTimestamp() };
  return edit.kind === 'note'
    ? { path: `notes/${user_id}_${recipe_id}`, fields: { ...fields, text: edit.text } }
    : { path: `favourites/${user_id}_${recipe_id}`, fields: { ...fields, saved: edit.saved } };
};

/** Copies the owner's entry to the spec's item. */
const writeItem = (
  transaction: Transaction,
  firestore: Firestore,
  { item, content }: EntryEdit,
  updated_at: number,
): void => {
  if (!item || !('item_id' in content)) return;
  const reference = doc(firestore, 'plans', item.plan_id, 'items', content.item_id);
  if (content.kind !== 'typed_item')
    transaction.update(reference, { checked: item.checked, updated_at });
  else if (content.removed) transaction.delete(reference);
  else
    transaction.set(reference, {
      ...omit(toManualItem(content), 'id', 'plural', 'uses'),
      ...item,
      updated_at,
    });
};

export interface EditsApi {
  /** Resolves with false when a later edit has won. */
  sendEdit: (edit: Edit, updatedAt: number) => Promise<boolean>;
}

export const createEditsApi = ({ firestore, userId }: ApiContext): EditsApi => {
  const sendEdit: EditsApi['sendEdit'] = async (edit, updatedAt) => {
    const { path, fields } = toDocumentWrite(edit, userId, updatedAt);
    const reference = doc(firestore, path);
    try {
      // One commit, because the SDK sends commits one at a time.
      await commitWrites(firestore, (transaction) => {
        transaction.set(reference, fields, { merge: edit.kind === 'hiding' });
        if (edit.kind === 'entry') writeItem(transaction, firestore, edit, updatedAt);
      });
      return true;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The item may hold a later tick, or not exist yet; `rebuildList` then reads the entry.
      if (edit.kind === 'entry' && edit.item) return sendEdit(omit(edit, 'item'), updatedAt);
      // The rules refuse an older edit with the same code as an invalid one.
      const snapshot = await commitWrites(firestore, (transaction) => transaction.get(reference));
      if (snapshot.get('updated_at') > updatedAt) return false;
      throw error;
    }
  };
  return { sendEdit };
};
