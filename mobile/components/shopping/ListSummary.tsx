import type { ListRow } from '@calebasse/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useIsOffline } from '@/lib/offline/connection';
import { ListCost } from '../prices/ListCost';
import { layout } from '../ui/layout-styles';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** "Offline" shares this line: a banner that came and went with the signal would move the rows. */
export const ListSummary = memo(({ rows }: { rows: ListRow[] }): ReactElement => {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const boughtCount = rows.filter(({ status }) => status === 'bought').length;
  const progress = t('shopping.progress', { count: boughtCount, total: rows.length });
  return (
    <>
      <View style={layout.spread}>
        <Text variant="caption" color="muted">
          {isOffline ? `${progress} · ${t('shopping.offline')}` : progress}
        </Text>
        <ListCost rows={rows} />
      </View>
      <ProgressBar label={progress} value={boughtCount} total={rows.length} />
    </>
  );
});
