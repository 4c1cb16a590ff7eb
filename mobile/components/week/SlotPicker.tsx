import { isSamePosition, type Slot, type SlotPosition } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useSlotLabels } from '@/lib/hooks/week/use-slot-labels';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useInitialDay } from '@/lib/hooks/week/use-week-identity';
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
  const { getMealName, getSlotTitle } = useSlotLabels();
  const { status, weekStart, slots } = useWeek();
  const defaultDay = useInitialDay();
  const [selectedDay, setSelectedDay] = useState(initialDay ?? defaultDay);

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
              label={getMealName(slot.meal)}
              detail={getSlotTitle(slot)}
              isBusy={busyPosition && isSamePosition(busyPosition, slot)}
              onPress={() => onPick(slot)}
            />
          ))}
      </RowGroup>
    </>
  );
};
