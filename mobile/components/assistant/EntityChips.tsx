import type { AssistantRequest, Entity, EntityChip } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Conversation } from '@/lib/hooks/assistant/use-conversation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface EntityChipsProps extends Pick<Conversation, 'sendMessage'> {
  chips: EntityChip[];
  request: AssistantRequest;
}

/** A tap on a food flips "with" and "without". Its cross, or a tap on any other chip, removes it. */
export const EntityChips = ({ chips, request, sendMessage }: EntityChipsProps): ReactElement => {
  const { t } = useI18n();
  const styles = useStyles();

  const renderChip = ({ entity_index, label, flipped_label }: EntityChip): ReactElement => {
    const sendEditedRequest = (text: string, editEntity: (entity: Entity) => Entity[]): void => {
      const entities = request.entities.flatMap((entity, index) =>
        index === entity_index ? editEntity(entity) : entity,
      );
      sendMessage(text, { request: { ...request, entities } });
    };
    const removalLabel = t('common.remove', { name: label });
    const text = (
      <Text variant="label" style={layout.shrink}>
        {label}
      </Text>
    );
    return (
      <View key={entity_index} style={styles.chip}>
        {flipped_label && (
          <Touchable
            aria-label={t('assistant.flip', { label, flippedLabel: flipped_label })}
            onPress={() =>
              sendEditedRequest(flipped_label, (entity) => [
                { ...entity, is_negated: !entity.is_negated },
              ])
            }
            style={[styles.part, styles.flipPart]}
          >
            <Icon name="swap-horizontal" color="primary" size={size.iconSmall} />
            {text}
          </Touchable>
        )}
        <Touchable
          aria-label={removalLabel}
          onPress={() => sendEditedRequest(removalLabel, () => [])}
          style={styles.part}
        >
          {!flipped_label && text}
          <Icon name="close" color="muted" size={size.iconSmall} />
        </Touchable>
      </View>
    );
  };
  return (
    <View role="group" aria-label={t('assistant.reading')} style={[layout.wrap, layout.tightStack]}>
      {chips.map(renderChip)}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radius.sheet,
    borderWidth: size.border,
    borderColor: colors.line,
  },
  part: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  flipPart: { paddingRight: 0 },
}));
