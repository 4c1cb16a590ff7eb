import { getDayIndex, isSamePosition, type Slot, type SlotPosition } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useToday } from '@/lib/hooks/use-today';
import { useWeek } from '@/lib/hooks/use-week';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { DayStrip } from './DayStrip';
import { MissingWeek } from './MissingWeek';

interface SlotPickerProps {
  initialDay?: number;
  busyPosition?: SlotPosition;
  onPick: (slot: Slot) => void;
}

export const SlotPicker = ({ initialDay, busyPosition, onPick }: SlotPickerProps): ReactElement => {
  const { t, localize } = useI18n();
  const { status, weekStart, slots } = useWeek();
  const todayIndex = getDayIndex(useToday());
  const [selectedDay, setSelectedDay] = useState(initialDay ?? todayIndex);

  if (status !== 'ready') return <MissingWeek status={status} />;
  return (
    <>
      <DayStrip weekStart={weekStart} selectedDay={selectedDay} onSelect={setSelectedDay} />
      <RowGroup>
        {slots
          .filter(({ day }) => day === selectedDay)
          .map((slot) => (
            <ActionRow
              key={slot.meal}
              icon={slot.locked ? 'lock-closed' : undefined}
              label={t(`meals.${slot.meal}`)}
              detail={
                slot.card
                  ? t('week.replaces', { title: localize(slot.card.title) })
                  : t('week.emptySlot')
              }
              isBusy={busyPosition && isSamePosition(busyPosition, slot)}
              onPress={() => onPick(slot)}
            />
          ))}
      </RowGroup>
    </>
  );
};
