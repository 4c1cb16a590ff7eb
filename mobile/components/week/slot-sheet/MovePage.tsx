import { toPosition } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { SlotPicker } from '../SlotPicker';
import type { SlotPageProps } from './page-props';

export const MovePage = ({ slot, runCommand }: SlotPageProps): ReactElement => {
  const { t } = useI18n();
  return (
    <SlotPicker
      initialDay={slot.day}
      onPick={(target) =>
        runCommand(
          { type: 'move_slot', position: toPosition(slot), target: toPosition(target) },
          t('week.moved'),
        )
      }
    />
  );
};
