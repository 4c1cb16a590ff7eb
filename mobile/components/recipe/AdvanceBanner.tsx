import type { Recipe } from '@calebasse/core';
import type { ReactElement } from 'react';
import { formatAdvance } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

export const AdvanceBanner = ({ advance }: Pick<Recipe, 'advance'>): ReactElement | null => {
  const i18n = useI18n();
  if (!advance) return null;
  return (
    <Banner tone="notice" icon="moon-outline" title={formatAdvance(advance.hours, i18n)}>
      <Text>{i18n.localize(advance.text)}</Text>
    </Banner>
  );
};
