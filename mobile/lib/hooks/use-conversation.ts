import { type CallableInput, type Message, toLocalDate } from '@calebasse/core';
import { randomUUID } from 'expo-crypto';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../i18n/error-message';
import { useI18n } from '../i18n/use-i18n';
import { resources } from '../offline/resources';
import { useAccount } from './use-account';
import { type Loadable, useLiveData } from './use-live-data';
import { useOnlineMutation } from './use-online-mutation';

export interface Conversation {
  thread: Loadable<Message[]>;
  /** The message that waits for its reply. */
  pendingText: string | null;
  /** Why the last message was not answered. */
  failureMessage: string | null;
  sendMessage: (text: string, onAnswered?: () => void) => void;
}

export const useConversation = (): Conversation => {
  const { locale } = useI18n();
  const { api, cache } = useAccount();
  const { data: stored, pendingReason } = useLiveData(resources.messages());
  const messages = useMemo(
    () => stored && sortBy(Object.values(stored.documents), 'sent_at'),
    [stored],
  );

  const {
    mutate,
    variables,
    data: result,
    error,
    isPending,
  } = useOnlineMutation({
    mutationFn: async (input: CallableInput<'assistantReply'>) => {
      const reply = await api.call('assistantReply', input);
      await cache.update(resources.messages(), (previous) => ({
        cursor: previous?.cursor ?? 0,
        documents: { ...previous?.documents, ...keyBy(reply.messages, 'id') },
      }));
      return reply;
    },
  });

  const sendMessage: Conversation['sendMessage'] = (text, onAnswered) => {
    if (isPending) return;
    const now = new Date();
    // Sending the same text after a lost response fetches the stored reply and costs nothing.
    const request_id = error && variables?.text === text ? variables.request_id : randomUUID();
    mutate(
      {
        text,
        locale,
        request_id,
        today: toLocalDate(now),
        utc_offset_minutes: -now.getTimezoneOffset(),
      },
      {
        onSuccess: (reply) => {
          if (reply.status !== 'ok') return;
          AccessibilityInfo.announceForAccessibility(reply.text);
          onAnswered?.();
        },
      },
    );
  };

  const isAnswered = messages?.some(({ id }) => id.includes(`_${variables?.request_id}_`));
  const restingMessage = result?.status === 'resting' ? result.text : null;
  return {
    thread: { data: messages, pendingReason },
    pendingText: isPending && !isAnswered ? variables.text : null,
    failureMessage: error ? getErrorMessage(error) : restingMessage,
    sendMessage,
  };
};
