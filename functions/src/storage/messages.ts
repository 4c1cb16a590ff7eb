import { type Message, messageSchema } from '@calebasse/core';
import { conversationStateSchema } from '@calebasse/core/assistant';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { getCollection, getDatabase, readDocuments } from './firebase';

/** "Another one" refers to today's request, not to last week's. */
const CONVERSATION_LIFETIME_MS = 12 * 60 * 60 * 1000;

const conversationSchema = z.object({
  state: conversationStateSchema,
  last_messages: z.array(messageSchema),
});

export type Conversation = z.infer<typeof conversationSchema>;

export const readConversation = async (userId: string): Promise<Conversation | null> => {
  const { data } = conversationSchema.safeParse(
    (await getCollection('conversations').doc(userId).get()).data(),
  );
  const ageMs = Date.now() - (data?.last_messages[0]?.sent_at ?? 0);
  return data && ageMs < CONVERSATION_LIFETIME_MS ? data : null;
};

export const readMessages = async (ids: string[]): Promise<Message[]> => {
  const snapshots = await readDocuments(ids.map((id) => getCollection('messages').doc(id)));
  return snapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => messageSchema.parse(snapshot.data()));
};

/**
 * Appends `last_messages` to the thread and stores the state that follows them. Returns the
 * messages as stored: a concurrent copy of the same request may have stored its own first.
 */
export const writeConversation = async (
  userId: string,
  conversation: Conversation,
): Promise<Message[]> => {
  const batch = getDatabase().batch();
  const now = FieldValue.serverTimestamp();
  for (const message of conversation.last_messages) {
    batch.create(getCollection('messages').doc(message.id), {
      ...message,
      user_id: userId,
      created_at: now,
      synced_at: now,
    });
  }
  batch.set(getCollection('conversations').doc(userId), { ...conversation, user_id: userId });
  return batch.commit().then(
    () => conversation.last_messages,
    (error) => {
      if (error?.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      return readMessages(conversation.last_messages.map(({ id }) => id));
    },
  );
};
