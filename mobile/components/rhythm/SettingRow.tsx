import type { Rhythm } from '@calebasse/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export interface RhythmFieldProps {
  rhythm: Rhythm;
  onChange: (changes: Partial<Rhythm>) => void;
}

/** A setting in one line, whose controls open in a sheet. */
export const SettingRow = ({
  label,
  summary,
  children,
}: {
  label: string;
  summary: string;
  children: ReactNode;
}): ReactElement => {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow label={label} detail={summary} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
};
