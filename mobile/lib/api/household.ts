import {
  getSlotId,
  type Household,
  householdSchema,
  type Proposal,
  proposalSchema,
  type SlotPosition,
} from '@calebasse/core';
import { collection, doc } from 'firebase/firestore';
import { commitWrites } from './commit';
import { subscribeToChanges, subscribeToDocument } from './subscriptions';
import type { ApiContext, Observer, Unsubscribe } from './types';

export interface HouseholdApi {
  subscribeToHousehold: (ownerId: string, observer: Observer<Household | null>) => Unsubscribe;
  subscribeToProposals: (planId: string, observer: Observer<Proposal[]>) => Unsubscribe;
  proposeRecipe: (planId: string, position: SlotPosition, recipeId: string) => Promise<void>;
}

export const createHouseholdApi = ({ firestore, userId }: ApiContext): HouseholdApi => ({
  subscribeToHousehold: (ownerId, observer) =>
    subscribeToDocument(doc(firestore, 'households', ownerId), householdSchema, observer),
  // With no cursor, each snapshot is the whole collection, so an answered proposal disappears.
  subscribeToProposals: (planId, { next, error }) =>
    subscribeToChanges(collection(firestore, 'plans', planId, 'proposals'), proposalSchema, 0, {
      next: ({ documents }) => next(Object.values(documents)),
      error,
    }),
  proposeRecipe: (planId, { day, meal }, recipeId) =>
    commitWrites(firestore, (transaction) => {
      const reference = doc(
        firestore,
        'plans',
        planId,
        'proposals',
        `${userId}_${getSlotId({ day, meal })}`,
      );
      transaction.set(reference, { user_id: userId, day, meal, recipe_id: recipeId });
    }),
});
