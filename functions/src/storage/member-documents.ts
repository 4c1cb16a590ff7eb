import { getPlanOwnerId } from '@calebasse/core';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { getDatabase } from './firebase';
import { getPlanReference } from './plans';

export const ENTRY_COLLECTIONS = ['purchases', 'entries'];

/** What a member writes below another user's plans or household. Only format 1 has `marks`. */
export const MEMBER_COLLECTIONS = [...ENTRY_COLLECTIONS, 'proposals', 'marks'];

export const queryMemberDocuments = (collection: string, userId: string): Query =>
  getDatabase().collectionGroup(collection).where('user_id', '==', userId);

export const getParentId = ({ parent }: DocumentReference): string => parent.parent?.id ?? '';

/** The owner of the plan or household that a document lies below. */
export const getDocumentOwnerId = (reference: DocumentReference): string =>
  reference.path.startsWith('plans/')
    ? getPlanOwnerId(getParentId(reference))
    : getParentId(reference);

export const deleteProposal = (
  transaction: Transaction,
  planId: string,
  proposalId: string,
): void => {
  transaction.delete(getPlanReference(planId).collection('proposals').doc(proposalId));
};
