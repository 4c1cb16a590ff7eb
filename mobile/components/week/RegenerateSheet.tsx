import { type ReactElement, useState } from 'react';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { useInitialDay } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CopyWeekSheet } from './CopyWeekSheet';

const RANGES = ['wholeWeek', 'fromToday'] as const;

export const RegenerateSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useI18n();
  const mutation = useWeekCommand();
  const today = useInitialDay();
  const [range, setRange] = useState<(typeof RANGES)[number]>('wholeWeek');
  const [isCopying, setIsCopying] = useState(false);
  const from_day = range === 'fromToday' ? today : 0;

  if (isCopying) return <CopyWeekSheet fromDay={from_day} onClose={onClose} />;
  return (
    <ConfirmSheet
      title={t('week.regenerateTitle')}
      message={t('week.regenerateHint')}
      confirmLabel={t('week.regenerateConfirm')}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate(
          { command: { type: 'generate', from_day, today }, message: t('week.regenerated') },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    >
      {today > 0 && (
        <SegmentedControl
          label={t('week.days')}
          values={RANGES}
          selectedValue={range}
          getLabel={(value) => t(`shopping.${value}`)}
          onChange={setRange}
        />
      )}
      <Button
        tone="link"
        icon="copy-outline"
        label={t('week.copy')}
        onPress={() => setIsCopying(true)}
      />
    </ConfirmSheet>
  );
};
