import type { DietConflict } from '@calebasse/core';
import type { ReactElement } from 'react';
import { formatConflict, formatConflictTitle } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

export const ConflictBanner = ({
  conflicts,
}: {
  conflicts: DietConflict[];
}): ReactElement | null => {
  const i18n = useI18n();
  const title = formatConflictTitle(conflicts, i18n);
  if (!title) return null;
  return (
    <Banner tone="danger" icon="warning-outline" title={title}>
      <Text>{conflicts.map((conflict) => formatConflict(conflict, i18n)).join('\n')}</Text>
    </Banner>
  );
};
