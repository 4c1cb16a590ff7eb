import { type Message, messageSchema } from '@calebasse/core';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { subscribeToChanges } from './subscriptions';
import type { ApiContext, Changes, Observer, Unsubscribe } from './types';

export interface MessagesApi {
  subscribeToMessages: (
    maxCount: number,
    cursor: number,
    observer: Observer<Changes<Message>>,
  ) => Unsubscribe;
}

export const createMessagesApi = ({ firestore, userId }: ApiContext): MessagesApi => ({
  subscribeToMessages: (maxCount, cursor, observer) => {
    const latestMessages = query(
      collection(firestore, 'messages'),
      where('user_id', '==', userId),
      orderBy('synced_at', 'desc'),
      limit(maxCount),
    );
    return subscribeToChanges(latestMessages, messageSchema, cursor, observer);
  },
});
