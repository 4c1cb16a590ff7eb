import { getWeekStart, type Message, type RecipeCard } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDietConflicts } from '@/lib/hooks/use-diet-conflicts';
import { useToday } from '@/lib/hooks/use-today';
import { formatOrigin } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openCard } from '@/lib/navigation';
import { radius, size, spacing } from '@/lib/theme';
import { DishPicture } from '../dish-art/DishPicture';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { AddToWeekSheet } from '../week/AddToWeekSheet';

export const SuggestionCard = ({
  card,
  message: { day, week_start, servings },
}: {
  card: RecipeCard;
  message: Message;
}): ReactElement => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  // An old suggestion can break a diet that has changed since.
  const hasConflict = useDietConflicts()(card).length > 0;
  const currentWeekStart = getWeekStart(useToday());
  const [isPlanning, setIsPlanning] = useState(false);
  return (
    <Card role="group" aria-label={localize(card.title)} testID="suggestion" style={styles.card}>
      <DishPicture dish={card} detail="thumb" style={styles.picture} />
      <View style={[layout.fill, layout.tightStack]}>
        <View>
          <Text variant="smallDish">{localize(card.title)}</Text>
          <Text variant="caption" color="muted">
            {formatOrigin(card, i18n)}
          </Text>
          {hasConflict && (
            <Text variant="label" color="danger">
              {t('diet.conflictTitle')}
            </Text>
          )}
        </View>
        <View style={[layout.wrap, layout.tightStack]}>
          <Button
            tone="quiet"
            label={t('assistant.open')}
            onPress={() => openCard(card)}
            style={styles.button}
          />
          <Button
            tone="tinted"
            label={t('assistant.putInSlot')}
            onPress={() => setIsPlanning(true)}
            style={styles.button}
          />
        </View>
      </View>
      {isPlanning && (
        <AddToWeekSheet
          recipe={card}
          initialWeekStart={week_start && week_start >= currentWeekStart ? week_start : undefined}
          initialDay={day ?? undefined}
          servings={servings ?? undefined}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    maxWidth: size.formWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  picture: { width: '31%', maxWidth: size.cardArt, aspectRatio: 1, borderRadius: radius.thumbnail },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
