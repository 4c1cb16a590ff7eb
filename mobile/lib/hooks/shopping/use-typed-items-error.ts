import { validateTypedItems } from '@calebasse/core';
import { useMemo } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useRestrictions } from '../use-diet-conflicts';

/** Returns the message for text that cannot be added to the list, or `null`. */
export const useTypedItemsError = (text: string): string | null => {
  const { t } = useI18n();
  const { dictionary } = useRestrictions();
  const problem = useMemo(() => validateTypedItems(text, dictionary), [text, dictionary]);
  return problem && t(`shopping.${problem}`);
};
