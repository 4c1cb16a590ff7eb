import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Conversation } from '@/lib/hooks/assistant/use-conversation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { PendingState } from '../ui/PendingState';
import { Text } from '../ui/Text';
import { CookBubble, MessageRow } from './MessageRow';

const PROMPTS = ['quick', 'light', 'sunday'] as const;
const EXCHANGE_MESSAGE_COUNT = 2;

export const MessageThread = ({
  conversation: { thread, pendingText, actionRef, sendMessage },
}: {
  conversation: Conversation;
}): ReactElement => {
  const { t } = useI18n();
  const scrollRef = useRef<ScrollView>(null);
  const messages = thread.data ?? [];
  const splitIndex = pendingText ? messages.length : -EXCHANGE_MESSAGE_COUNT;
  const rows = messages.map((message) => (
    <MessageRow
      key={message.id}
      message={message}
      actionRef={actionRef}
      sendMessage={message === messages.at(-1) && !pendingText ? sendMessage : undefined}
    />
  ));

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.stack, styles.content]}
    >
      {thread.data ? (
        <Text>{t('assistant.greeting')}</Text>
      ) : (
        <PendingState reason={thread.pendingReason} />
      )}
      {rows.slice(0, splitIndex)}
      {/* Scrolling to the start of the last exchange, not to the end, keeps Tantie's words in view. */}
      <View
        key={pendingText ?? messages.at(-1)?.id}
        role="log"
        style={layout.stack}
        onLayout={({ nativeEvent }) => scrollRef.current?.scrollTo({ y: nativeEvent.layout.y })}
      >
        {rows.slice(splitIndex)}
        {pendingText ? (
          <>
            <CookBubble text={pendingText} />
            <Text color="muted">{t('assistant.thinking')}</Text>
          </>
        ) : null}
      </View>
      {!pendingText && (
        <View style={[layout.wrap, styles.prompts]}>
          {PROMPTS.map((prompt) => t(`assistant.prompts.${prompt}`)).map((label) => (
            <Button key={label} tone="quiet" label={label} onPress={() => sendMessage(label)} />
          ))}
        </View>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.sm },
  prompts: { marginTop: 'auto' },
});
