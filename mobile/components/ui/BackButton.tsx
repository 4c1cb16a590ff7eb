import type { ReactElement } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { goBack } from '@/lib/navigation';
import { IconButton } from './IconButton';

export const BackButton = ({ onPress = goBack }: { onPress?: () => void }): ReactElement => (
  <IconButton icon="chevron-back" label={useI18n().t('common.back')} onPress={onPress} />
);
