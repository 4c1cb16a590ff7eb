import { type Profile, profileSchema } from '@calebasse/core';
import { doc, onSnapshot, serverTimestamp } from 'firebase/firestore';
import { commitWrites } from './commit';
import { subscribeToDocument } from './subscriptions';
import type { ApiContext, Observer, Unsubscribe } from './types';

export type ProfileFields = Partial<Omit<Profile, 'role'>>;

export interface ProfileApi {
  subscribeToProfile: (observer: Observer<Profile | null>) => Unsubscribe;
  /** Reports whether the profile listener is in touch with the server. It costs no extra read. */
  subscribeToReachability: (listener: (isReachable: boolean) => void) => Unsubscribe;
  createProfile: (fields: ProfileFields) => Promise<void>;
  updateProfile: (fields: ProfileFields) => Promise<void>;
}

export const createProfileApi = ({ firestore, userId }: ApiContext): ProfileApi => {
  const reference = doc(firestore, 'profiles', userId);
  return {
    subscribeToProfile: (observer) => subscribeToDocument(reference, profileSchema, observer),
    subscribeToReachability: (listener) =>
      onSnapshot(
        reference,
        { includeMetadataChanges: true },
        ({ metadata }) => listener(!metadata.fromCache),
        // A refusal is an answer from the server too.
        () => listener(true),
      ),
    createProfile: (fields) =>
      commitWrites(firestore, (transaction) => {
        transaction.set(reference, { ...fields, created_at: serverTimestamp() }, { merge: true });
      }),
    updateProfile: (fields) =>
      commitWrites(firestore, (transaction) => {
        transaction.update(reference, fields);
      }),
  };
};
