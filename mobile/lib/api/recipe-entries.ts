import { type Favourite, favouriteSchema, type Note, noteSchema } from '@calebasse/core';
import { collection, type Query, query, where } from 'firebase/firestore';
import { subscribeToChanges } from './subscriptions';
import type { ApiContext, Changes, Observer, Unsubscribe } from './types';

/** What a user keeps about recipes. Both are written through the edit queue. */
export interface RecipeEntriesApi {
  subscribeToFavourites: (cursor: number, observer: Observer<Changes<Favourite>>) => Unsubscribe;
  subscribeToNotes: (cursor: number, observer: Observer<Changes<Note>>) => Unsubscribe;
}

export const createRecipeEntriesApi = ({ firestore, userId }: ApiContext): RecipeEntriesApi => {
  const queryOwn = (name: string): Query =>
    query(collection(firestore, name), where('user_id', '==', userId));
  return {
    subscribeToFavourites: (cursor, observer) =>
      subscribeToChanges(queryOwn('favourites'), favouriteSchema, cursor, observer),
    subscribeToNotes: (cursor, observer) =>
      subscribeToChanges(queryOwn('notes'), noteSchema, cursor, observer),
  };
};
