import {
  addDays,
  canKeepUntil,
  DAYS,
  getSlotId,
  needsFreezing,
  type Slot,
  shiftSlot,
  toPosition,
} from '@calebasse/core';
import type { ReactElement } from 'react';
import { useSlotLabels } from '@/lib/hooks/week/use-slot-labels';
import { useWeek } from '@/lib/hooks/week/use-week';
import { capitalize, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { WeekScope } from '../../shell/WeekProvider';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { SlotPageProps } from './page-props';

/** Runs in the previous week's scope, whose pots can feed this one. */
const SourceList = ({
  slot,
  runCommand,
  weekSlots,
}: SlotPageProps & { weekSlots: Slot[] }): ReactElement => {
  const i18n = useI18n();
  const { getSlotTitle } = useSlotLabels();
  const previousSlots = useWeek().slots.map((other) => shiftSlot(other, -DAYS.length));
  const rows = [...previousSlots, ...weekSlots].reverse().flatMap((source) => {
    const { content } = source;
    if (
      content.kind !== 'dish' ||
      slot.day - source.day >= DAYS.length ||
      !canKeepUntil(content.card, source, slot)
    )
      return [];
    const choice = { kind: 'leftovers', source: toPosition(source) } as const;
    return (
      <ActionRow
        key={getSlotId(source)}
        icon={needsFreezing(content.card, source, slot) ? 'snow-outline' : undefined}
        label={capitalize(formatSlotName(source, i18n))}
        detail={getSlotTitle(source)}
        onPress={() =>
          runCommand(
            { type: 'set_slot', position: toPosition(slot), choice },
            i18n.t('week.changed'),
          )
        }
      />
    );
  });
  return rows.length > 0 ? (
    <RowGroup>{rows}</RowGroup>
  ) : (
    <Text color="muted">{i18n.t('week.noLeftovers')}</Text>
  );
};

export const LeftoversPage = (props: SlotPageProps): ReactElement => {
  const { weekStart, slots } = useWeek();
  return (
    <WeekScope weekStart={addDays(weekStart, -DAYS.length)}>
      <SourceList {...props} weekSlots={slots} />
    </WeekScope>
  );
};
