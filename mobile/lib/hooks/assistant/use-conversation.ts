import {
  type AssistantRequest,
  type CallableInput,
  createExchange,
  findOpenEmergency,
  listExchangeIds,
  type Message,
  toLocalDate,
} from '@calebasse/core';
import { createEmergencyReply, type EmergencyKind } from '@calebasse/core/assistant/first-aid';
import { randomUUID } from 'expo-crypto';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useI18n } from '../../i18n/use-i18n';
import { useIsOffline } from '../../offline/connection';
import { resources } from '../../offline/resources';
import { loadEmergencyDetector } from '../../platform/emergency-detector';
import { useAccount } from '../use-account';
import { useSharedProfile } from '../use-household';
import { type Loadable, useLiveData } from '../use-live-data';
import { useOnlineMutation } from '../use-online-mutation';
import { isCancellation, isConfirmation } from './typed-answers';
import { useFailureMessage } from './use-failure-message';

const EMERGENCY_FOLLOW_UP_MS = 30 * 60_000;

interface SendOptions {
  /** What a chip or a button asks for. The text is then only its label. */
  request?: AssistantRequest;
  onAnswered?: () => void;
}

/** The handlers of the buttons that the last reply shows, for a typed "oui" or "annule". */
export interface ActionHandlers {
  confirm?: () => void;
  undo?: () => void;
}

export interface Conversation {
  thread: Loadable<Message[]>;
  /** The message that waits for its reply. */
  pendingText: string | null;
  /** Why a message cannot be answered. */
  failureMessage: string | null;
  /** The first aid that may apply to a message that has no reply yet. */
  unansweredEmergency: EmergencyKind | null;
  actionRef: RefObject<ActionHandlers | null>;
  sendMessage: (text: string, options?: SendOptions) => Promise<void>;
}

export const useConversation = (): Conversation => {
  const { t, locale } = useI18n();
  const { api, cache, userId } = useAccount();
  const { shopping_country } = useSharedProfile();
  const isOffline = useIsOffline();
  const { data: stored, pendingReason } = useLiveData(resources.messages());
  const messages = useMemo(
    () => stored && sortBy(Object.values(stored.documents), 'sent_at'),
    [stored],
  );
  const [unansweredEmergency, setUnansweredEmergency] = useState<EmergencyKind | null>(null);
  const actionRef = useRef<ActionHandlers>(null);

  const openEmergency = useRef<{ kind?: string; answeredAtMs: number }>({ answeredAtMs: 0 });

  useEffect(() => void loadEmergencyDetector(), []);

  const appendMessages = (newMessages: Message[]): Promise<void> =>
    cache.update(resources.messages(), (previous) => ({
      cursor: previous?.cursor ?? 0,
      documents: { ...previous?.documents, ...keyBy(newMessages, 'id') },
    }));

  const {
    mutate,
    reset,
    variables,
    data: result,
    error,
    isPending,
  } = useOnlineMutation({
    mutationFn: async (input: CallableInput<'assistantReply'>) => {
      const reply = await api.call('assistantReply', input);
      await appendMessages(reply.messages);
      return reply;
    },
  });
  const errorMessage = useFailureMessage(error);

  const sendMessage: Conversation['sendMessage'] = async (text, { request, onAnswered } = {}) => {
    const { kind, answeredAtMs } = openEmergency.current;
    const last_emergency = Date.now() - answeredAtMs < EMERGENCY_FOLLOW_UP_MS ? kind : undefined;
    const handleAnswer = (reply?: Message): void => {
      openEmergency.current = {
        kind: reply && findOpenEmergency(reply, last_emergency),
        answeredAtMs: Date.now(),
      };
      setUnansweredEmergency(null);
      AccessibilityInfo.announceForAccessibility(reply?.text ?? '');
      onAnswered?.();
    };

    // An action that reached another phone may have been applied there.
    const isOwnReply = result?.messages.at(-1)?.id === messages?.at(-1)?.id;
    const { confirm, undo } = actionRef.current ?? {};
    const handleAction =
      (isOwnReply && isConfirmation(text) && confirm) || (isCancellation(text) && undo);
    if (!request && handleAction) {
      handleAction();
      return onAnswered?.();
    }

    const emergency = request ? null : (await loadEmergencyDetector())?.(text);
    if (emergency?.level === 'sure') {
      const reply = createEmergencyReply(emergency.kind, shopping_country, locale);
      // The phone's clock may be wrong, and this only has to follow the last message.
      const sentAt = messages ? (messages.at(-1)?.sent_at ?? 0) + 1 : Date.now();
      if (!isPending) reset();
      const exchange = createExchange(listExchangeIds(userId, randomUUID()), text, reply, sentAt);
      await appendMessages(exchange);
      return handleAnswer(exchange.at(-1));
    }
    setUnansweredEmergency(emergency?.kind ?? null);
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
        ...(request && { request }),
        ...(last_emergency && { last_emergency }),
      },
      { onSuccess: (reply) => reply.status === 'ok' && handleAnswer(reply.messages.at(-1)) },
    );
  };

  const isAnswered = messages?.some(({ id }) => id.includes(`_${variables?.request_id}_`));
  const restingMessage = result?.status === 'resting' ? result.text : null;
  return {
    thread: { data: messages, pendingReason },
    pendingText: isPending && !isAnswered ? variables.text : null,
    failureMessage: isOffline ? t('common.offline') : (errorMessage ?? restingMessage),
    unansweredEmergency,
    actionRef,
    sendMessage,
  };
};
