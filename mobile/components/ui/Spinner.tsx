import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useColors } from '@/lib/theme';

export const Spinner = (): ReactElement => (
  <ActivityIndicator
    aria-label={useI18n().t('common.loading')}
    size="large"
    color={useColors().primary}
  />
);
