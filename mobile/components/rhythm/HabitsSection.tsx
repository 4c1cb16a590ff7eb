import { type CommandOf, getSlotId, SLOT_POSITIONS, type SlotChoice } from '@calebasse/core';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/lib/hooks/use-profile';
import { useRecipeIndex } from '@/lib/hooks/use-recipe-index';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { formatDayList } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showErrorToast } from '@/lib/toast';
import { RowGroup, useCardStyles } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface HabitRow {
  title: string;
  detail: string;
  removal: Omit<CommandOf<'remove_habit'>, 'type'>;
}

const useHabitRows = (): HabitRow[] => {
  const i18n = useI18n();
  const { t } = i18n;
  const { getCard } = useRecipeIndex();
  const { meals, starch_ids, iftar_ids } = useProfile().habits;
  const getTitle = (id: string): string =>
    i18n.localize(getCard(id)?.title ?? { fr: '…', en: '…' });
  const getChoiceTitle = (choice: SlotChoice | undefined): string => {
    if (choice?.kind === 'dish') return getTitle(choice.recipe_id);
    return choice?.kind === 'text' ? choice.text : t('week.emptySlot');
  };
  const groups = groupBy(
    SLOT_POSITIONS.filter((position) => getSlotId(position) in meals),
    (position) => `${position.meal} ${getChoiceTitle(meals[getSlotId(position)])}`,
  );
  return [
    ...Object.values(groups).flatMap((positions) =>
      positions.slice(0, 1).map((first) => ({
        title: getChoiceTitle(meals[getSlotId(first)]),
        detail: `${t(`meals.${first.meal}`)} · ${formatDayList(
          positions.map(({ day }) => day),
          i18n,
        )}`,
        removal: { slot_ids: positions.map(getSlotId) },
      })),
    ),
    ...starch_ids.map((starch_id) => ({
      title: getTitle(starch_id),
      detail: t('week.sides.alwaysHint'),
      removal: { starch_id },
    })),
    ...(iftar_ids
      ? [
          {
            title: t('rhythm.iftarTable'),
            detail: iftar_ids.map(getTitle).join(', '),
            removal: { iftar: true },
          },
        ]
      : []),
  ];
};

export const HabitsSection = (): ReactElement | null => {
  const { t } = useI18n();
  const { row } = useCardStyles();
  const rows = useHabitRows();
  const { mutate, isPending } = useWeekCommand();

  if (rows.length === 0) return null;
  return (
    <Section title={t('rhythm.habits')}>
      <RowGroup>
        {rows.map(({ title, detail, removal }) => (
          <View key={JSON.stringify(removal)} style={row}>
            <View style={layout.fill}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="muted">
                {detail}
              </Text>
            </View>
            <IconButton
              tone="quiet"
              icon="close"
              label={t('common.remove', { name: title })}
              disabled={isPending}
              onPress={() =>
                mutate(
                  {
                    command: { type: 'remove_habit', ...removal },
                    message: t('week.habit.removed'),
                  },
                  { onError: showErrorToast },
                )
              }
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
};
