import { type Edit, getPlanOwnerId } from '@calebasse/core';
import { type DocumentData, doc, serverTimestamp } from 'firebase/firestore';
import { commitWrites } from './commit';
import type { ApiContext } from './types';

interface DocumentWrite {
  path: string;
  fields: DocumentData;
  /** Added when the document does not exist. Without them, the edit is dropped in that case. */
  initialFields?: DocumentData;
}

const toRecipeEntryWrite = (
  collectionName: string,
  userId: string,
  recipeId: string,
  fields: DocumentData,
): DocumentWrite => ({
  path: `${collectionName}/${userId}_${recipeId}`,
  fields,
  initialFields: { user_id: userId, recipe_id: recipeId, created_at: serverTimestamp() },
});

const toDocumentWrite = (edit: Edit, userId: string): DocumentWrite => {
  switch (edit.kind) {
    case 'mark':
      if (getPlanOwnerId(edit.plan_id) !== userId) {
        const { plan_id, item_id, mark, manual_content } = edit;
        return {
          path: `plans/${plan_id}/marks/${userId}_${item_id}`,
          fields: mark,
          initialFields: { user_id: userId, item_id, ...(manual_content && { manual_content }) },
        };
      }
      return {
        path: `plans/${edit.plan_id}/items/${edit.item_id}`,
        fields: edit.mark,
        initialFields: edit.manual_content && { ...edit.manual_content, plan_id: edit.plan_id },
      };
    case 'favourite':
      return toRecipeEntryWrite('favourites', userId, edit.recipe_id, { saved: edit.saved });
    case 'note':
      return toRecipeEntryWrite('notes', userId, edit.recipe_id, { text: edit.text });
  }
};

export interface EditsApi {
  /** Resolves with false when a later edit has won, or the item has left the list. */
  sendEdit: (edit: Edit, updatedAt: number) => Promise<boolean>;
}

export const createEditsApi = ({ firestore, userId }: ApiContext): EditsApi => ({
  sendEdit: (edit, updatedAt) =>
    commitWrites(firestore, async (transaction) => {
      const { path, fields, initialFields } = toDocumentWrite(edit, userId);
      const stampedFields = { ...fields, updated_at: updatedAt, synced_at: serverTimestamp() };
      const snapshot = await transaction.get(doc(firestore, path));
      if (snapshot.get('updated_at') > updatedAt) return false;
      if (snapshot.exists()) transaction.update(snapshot.ref, stampedFields);
      else if (initialFields)
        transaction.set(doc(firestore, path), { ...initialFields, ...stampedFields });
      else return false;
      return true;
    }),
});
