import type { Message } from '@calebasse/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { createStylesHook, radius, spacing } from '@/lib/theme';
import { Text } from '../ui/Text';
import { SuggestionCard } from './SuggestionCard';

export const CookBubble = ({ text }: { text: string }): ReactElement => (
  <View style={useStyles().bubble}>
    <Text color="bg" selectable>
      {text}
    </Text>
  </View>
);

export const MessageRow = memo(
  ({ message: { role, text, recipe_ids, day } }: { message: Message }): ReactElement => {
    const styles = useStyles();
    const cardsById = useCatalogue().data?.cardsById;

    if (role === 'user') return <CookBubble text={text} />;
    return (
      <View style={styles.reply}>
        <Text selectable>{text}</Text>
        {recipe_ids
          .flatMap((id) => cardsById?.get(id) ?? [])
          .map((card) => (
            <SuggestionCard key={card.id} card={card} day={day} />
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
