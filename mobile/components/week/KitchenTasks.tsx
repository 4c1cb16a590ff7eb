import {
  addDays,
  DAYS,
  getSlotId,
  type KitchenTask,
  listKitchenTasks,
  type RecipeCard,
} from '@calebasse/core';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useRecipe } from '@/lib/hooks/use-recipe';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { formatAdvance, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { WeekScope } from '../shell/WeekProvider';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

const AdvanceText = ({ card }: { card: RecipeCard }): ReactElement => {
  const i18n = useI18n();
  const advance = useRecipe(card.id).data?.advance;
  return (
    <Text variant="caption">
      {formatAdvance(card.advance_hours, i18n)}. {advance && i18n.localize(advance.text)}
    </Text>
  );
};

const TaskBanner = ({ task }: { task: KitchenTask }): ReactElement => {
  const i18n = useI18n();
  const { kind, card, position } = task;
  const values = {
    slot: formatSlotName(position, i18n),
    title: i18n.localize(card.starch_part?.dish_title ?? card.title),
    people: i18n.t('common.people', { count: 'servings' in task ? task.servings : 0 }),
  };
  return (
    <Banner
      tone="notice"
      icon={kind === 'prepare' ? 'moon-outline' : 'snow-outline'}
      title={i18n.t(`week.tasks.${kind}`, values)}
    >
      {kind === 'prepare' && <AdvanceText card={card} />}
    </Banner>
  );
};

/** One banner for them all, since a table for breaking the fast has three. */
const BatchBanner = ({ tasks }: { tasks: KitchenTask[] }): ReactElement => {
  const { t, localize } = useI18n();
  const batches = tasks.flatMap((task) =>
    task.kind === 'batch'
      ? t('week.tasks.batchItem', { title: localize(task.card.title), count: task.servings })
      : [],
  );
  return (
    <Banner
      tone="notice"
      icon="flame-outline"
      title={t('week.tasks.batch', { batches: batches.join(', ') })}
    />
  );
};

const WeekTasks = ({ day }: { day: number }): ReactElement => {
  const [batchTasks, otherTasks] = partition(
    listKitchenTasks(useWeek().slots, day),
    ({ kind }) => kind === 'batch',
  );
  return (
    <>
      {batchTasks.length > 0 && <BatchBanner tasks={batchTasks} />}
      {otherTasks.map((task) => (
        <TaskBanner key={`${task.kind} ${getSlotId(task.position)} ${task.card.id}`} task={task} />
      ))}
    </>
  );
};

/** What to soak, cook ahead, freeze or thaw on `day` for a later meal, next Monday's included. */
export const KitchenTasks = ({ day }: { day: number }): ReactElement => {
  const { weekStart } = useWeekIdentity();
  return (
    <>
      <WeekTasks day={day} />
      {day === DAYS.length - 1 && (
        <WeekScope weekStart={addDays(weekStart, DAYS.length)}>
          <WeekTasks day={-1} />
        </WeekScope>
      )}
    </>
  );
};
