import {
  addDays,
  DAYS,
  formatMinutes,
  getDayOfMonth,
  getPlate,
  type Slot,
  sumCookingMinutes,
} from '@calebasse/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMealCosts } from '@/lib/hooks/prices/use-meal-costs';
import { useShoppingList } from '@/lib/hooks/shopping/use-shopping-list';
import { useSlotLabels } from '@/lib/hooks/week/use-slot-labels';
import { useSlotWarnings } from '@/lib/hooks/week/use-slot-warnings';
import { useWeek } from '@/lib/hooks/week/use-week';
import { capitalize, formatDayName, formatShortDayName, formatWeekRange } from '@/lib/i18n/format';
import { joinBlocks } from '@/lib/i18n/plain-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { shareText } from '@/lib/platform/share-text';
import { size } from '@/lib/theme';
import { showErrorToast } from '@/lib/toast';
import { RowGroup, useCardStyles } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { MissingWeek } from './MissingWeek';

export const WeekOverview = (): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { row } = useCardStyles();
  const { status, weekStart, slots } = useWeek();
  const { getMealName, getSlotTitle, getSlotSides } = useSlotLabels();
  const listWarnings = useSlotWarnings();
  const list = useShoppingList().data;
  const costs = useMealCosts();
  const range = formatWeekRange(weekStart, i18n);
  const days = DAYS.map((day) => ({
    day,
    dayOfMonth: getDayOfMonth(addDays(weekStart, day)),
    meals: slots.filter((slot) => slot.day === day && slot.content.kind !== 'empty'),
  })).filter(({ meals }) => meals.length > 0);
  const summary = [
    t('week.cookingTime', { duration: formatMinutes(sumCookingMinutes(slots)) }),
    list && t('week.itemCount', { count: list.items.length }),
    costs?.formatEstimate(costs.getCost(slots)),
  ];

  const formatMeal = (slot: Slot): string =>
    t('common.namedValue', {
      name: getMealName(slot.meal),
      value: [getSlotTitle(slot), getSlotSides(slot), ...listWarnings(slot)]
        .filter(Boolean)
        .join('. '),
    });
  const handleShare = (): void => {
    const blocks = days.map(({ day, dayOfMonth, meals }) => [
      `${capitalize(formatDayName(day, i18n))} ${dayOfMonth}`,
      ...meals.map((slot) => `• ${formatMeal(slot)}`),
    ]);
    shareText(joinBlocks([[t('week.sharedTitle', { range })], ...blocks])).catch(showErrorToast);
  };

  return (
    <Screen
      header={
        <PageHeader title={t('week.overview')} caption={range}>
          {status === 'ready' && (
            <IconButton icon="share-social-outline" label={t('week.share')} onPress={handleShare} />
          )}
        </PageHeader>
      }
    >
      {status === 'ready' ? (
        <Text variant="label">{summary.filter(Boolean).join(' · ')}</Text>
      ) : (
        <MissingWeek status={status} />
      )}
      <RowGroup role="list" tabIndex={0}>
        {days.map(({ day, dayOfMonth, meals }) => (
          <View key={day} accessible role="listitem" style={row}>
            <View style={styles.day}>
              <Text variant="label" color="primary">
                {formatShortDayName(day, i18n)} {dayOfMonth}
              </Text>
              {costs && (
                <Text variant="tab" color="muted">
                  {costs.formatEstimate(costs.getCost(meals))}
                </Text>
              )}
            </View>
            <View style={layout.fill}>
              {meals.map((slot) => (
                <Text
                  key={slot.meal}
                  variant="caption"
                  color={slot.meal === 'breakfast' ? 'muted' : 'ink'}
                >
                  {getSlotTitle(slot)}
                  {getPlate(slot)?.extras.map(({ title }) => ` + ${i18n.localize(title)}`)}
                  {listWarnings(slot).map((warning) => (
                    <Text key={warning} variant="caption" color="danger">{`\n${warning}`}</Text>
                  ))}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </RowGroup>
    </Screen>
  );
};

const styles = StyleSheet.create({ day: { minWidth: size.largeButton } });
