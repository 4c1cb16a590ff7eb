import { router } from 'expo-router';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_WEEK_OFFSET, useWeekIdentity, WeekOffsetContext } from '@/lib/hooks/use-week-identity';
import { formatWeekRange } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { radius } from '@/lib/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

export const WeekSwitcher = (): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { weekStart } = useWeekIdentity();
  const [offset, setOffset] = use(WeekOffsetContext);
  return (
    <View style={layout.wrap}>
      <Card style={styles.switcher}>
        <IconButton
          icon="chevron-back"
          label={t('week.previous')}
          onPress={() => setOffset(offset - 1)}
        />
        <Text variant="label" isCentered style={layout.shrink}>
          {formatWeekRange(weekStart, i18n)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('week.next')}
          disabled={offset >= MAX_WEEK_OFFSET}
          onPress={() => setOffset(offset + 1)}
        />
      </Card>
      <Button
        tone="tinted"
        icon="options-outline"
        label={t('week.rhythm')}
        fullLabel={t('rhythm.title')}
        onPress={() => router.push('/rhythm')}
      />
    </View>
  );
};

/** Says that a screen is showing another week, and leads back to the current one. */
export const OtherWeekNotice = (): ReactElement | null => {
  const i18n = useI18n();
  const [offset, setOffset] = use(WeekOffsetContext);
  const range = formatWeekRange(useWeekIdentity().weekStart, i18n);

  if (offset === 0) return null;
  return (
    <Button
      tone="tinted"
      icon="arrow-undo-outline"
      label={i18n.t('week.backFrom', { range })}
      onPress={() => setOffset(0)}
    />
  );
};

const styles = StyleSheet.create({
  switcher: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.sheet,
  },
});
