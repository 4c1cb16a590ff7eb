import type { Message } from '@calebasse/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useHasReceipt } from '@/lib/hooks/assistant/use-assistant-action';
import type { Conversation } from '@/lib/hooks/assistant/use-conversation';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { capitalize } from '@/lib/i18n/format';
import { createStylesHook, radius, spacing } from '@/lib/theme';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { ActionButtons } from './ActionButtons';
import { EntityChips } from './EntityChips';
import { FirstAidButtons } from './FirstAid';
import { SuggestionCard } from './SuggestionCard';

export const CookBubble = ({ text }: { text: string }): ReactElement => (
  <View style={useStyles().bubble}>
    <Text color="bg" selectable>
      {text}
    </Text>
  </View>
);

interface MessageRowProps {
  message: Message;
  actionRef: Conversation['actionRef'];
  /** Given for the last reply alone: the chips and buttons of an earlier one are out of date. */
  sendMessage?: Conversation['sendMessage'];
}

export const MessageRow = memo(
  ({ message, actionRef, sendMessage }: MessageRowProps): ReactElement => {
    const { role, text, kind, recipe_ids, request, chips, choices, action, emergency } = message;
    const styles = useStyles();
    const hasReceipt = useHasReceipt(message.id);
    const cardsById = useCatalogue().data?.cardsById;

    if (role === 'user') return <CookBubble text={text} />;
    return (
      <View style={styles.reply}>
        {emergency && kind === 'emergency' && <FirstAidButtons kindName={emergency} isGiven />}
        <Text selectable>{text}</Text>
        {emergency && kind !== 'emergency' && <FirstAidButtons kindName={emergency} />}
        {sendMessage && request && chips.length > 0 && (
          <EntityChips chips={chips} request={request} sendMessage={sendMessage} />
        )}
        {action && (sendMessage || hasReceipt) && (
          <ActionButtons action={action} message={message} actionRef={sendMessage && actionRef} />
        )}
        {sendMessage && choices.length > 0 && (
          <View style={layout.wrap}>
            {choices.map((choice) => (
              <Button
                key={choice.label}
                tone="tinted"
                label={capitalize(choice.label)}
                onPress={() => sendMessage(choice.label, { request: choice.request })}
              />
            ))}
          </View>
        )}
        {recipe_ids
          .flatMap((id) => cardsById?.get(id) ?? [])
          .map((card) => (
            <SuggestionCard key={card.id} card={card} message={message} />
          ))}
      </View>
    );
  },
);

const useStyles = createStylesHook((colors) => ({
  reply: { gap: spacing.sm },
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.ink,
  },
}));
