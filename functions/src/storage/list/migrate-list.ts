import {
  type ListEntry,
  migrateMark,
  migratePantryKeys,
  migratePlanMarks,
  PLAN_FORMAT_VERSION,
} from '@calebasse/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { getCollection, runTransaction } from '../firebase';
import type { Member } from '../households';
import { getParentId, queryMemberDocuments } from '../member-documents';
import { getPlanReference } from '../plans';
import { ENTRIES_PER_TRANSACTION, writeScopedEntries } from './entries';

/**
 * Moves a format 1 plan's ticks and manual items to entries, which it returns, and deletes its
 * generated items and its history. It reads and then writes, so call it after every other read of the transaction.
 */
export const migratePlan = async (
  transaction: Transaction,
  planId: string,
): Promise<ListEntry[]> => {
  const reference = getPlanReference(planId);
  const [plan, items, marks] = await Promise.all([
    transaction.get(reference),
    transaction.get(reference.collection('items')),
    transaction.get(reference.collection('marks')),
  ]);
  const entries = migratePlanMarks(planId, {
    items: Object.fromEntries(items.docs.map((snapshot) => [snapshot.id, snapshot.data()])),
    memberMarks: marks.docs.map((snapshot) => snapshot.data()),
    removedMarks: plan.get('removed_marks') ?? {},
  });
  await writeScopedEntries(transaction, entries);
  const generatedItems = items.docs.filter((snapshot) => !snapshot.get('manual'));
  for (const { ref } of [...marks.docs, ...generatedItems]) transaction.delete(ref);
  transaction.delete(getCollection('histories').doc(planId));
  transaction.update(reference, {
    format_version: PLAN_FORMAT_VERSION,
    removed_marks: FieldValue.delete(),
  });
  return entries.map(({ entry }) => entry);
};

/** Moves a member's format 1 marks to entries, in the plans that nobody has opened since. */
export const migrateMemberMarks = async (userId: string): Promise<void> => {
  const { docs } = await queryMemberDocuments('marks', userId).get();
  for (const marks of chunk(docs, ENTRIES_PER_TRANSACTION)) {
    await runTransaction(async (transaction) => {
      await writeScopedEntries(
        transaction,
        marks.flatMap((mark) => migrateMark(getParentId(mark.ref), mark.data())),
      );
      for (const { ref } of marks) transaction.delete(ref);
    });
  }
};

/** Moves the staples that format 1 kept in each profile to the household's entries. */
export const migratePantries = async (ownerId: string, members: Member[]): Promise<void> => {
  const outdatedMembers = members.filter(({ profile }) => profile.pantry_keys.length > 0);
  if (outdatedMembers.length === 0) return;
  await runTransaction(async (transaction) => {
    await writeScopedEntries(
      transaction,
      outdatedMembers.map(({ id, profile }) => migratePantryKeys(id, ownerId, profile.pantry_keys)),
    );
    for (const { id } of outdatedMembers)
      transaction.update(getCollection('profiles').doc(id), { pantry_keys: FieldValue.delete() });
  });
};
