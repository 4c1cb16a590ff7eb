import { addDays } from '@calebasse/core';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { useInitialDay, useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { formatWeekRange } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';

const WEEK_COUNT = 6;

export const CopyWeekSheet = ({
  fromDay,
  onClose,
}: {
  fromDay: number;
  onClose: () => void;
}): ReactElement => {
  const i18n = useI18n();
  const { weekStart } = useWeekIdentity();
  const today = useInitialDay();
  const { mutate, isPending, error } = useWeekCommand();
  return (
    <Sheet title={i18n.t('week.copy')} onClose={onClose}>
      <ErrorText
        message={error && getErrorMessage(error, { 'functions/not-found': 'week.noPastMenu' })}
      />
      <RowGroup>
        {range(1, WEEK_COUNT + 1)
          .map((weekCount) => addDays(weekStart, -7 * weekCount))
          .map((copy_of) => (
            <ActionRow
              key={copy_of}
              label={formatWeekRange(copy_of, i18n)}
              isBusy={isPending}
              onPress={() =>
                mutate(
                  {
                    command: { type: 'generate', from_day: fromDay, today, copy_of },
                    message: i18n.t('week.copied'),
                  },
                  { onSuccess: onClose },
                )
              }
            />
          ))}
      </RowGroup>
    </Sheet>
  );
};
