import { type Locale, type LocalizedText, localizeText } from '@calebasse/core';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18next } from './index';

export interface I18n {
  t: TFunction;
  locale: Locale;
  localize: (text: LocalizedText) => string;
}

export const useI18n = (): I18n => {
  const { t, i18n } = useTranslation('translation', { i18n: i18next });
  const locale = i18n.language as Locale;
  return useMemo(
    () => ({ t, locale, localize: (text) => localizeText(text, locale) }),
    [t, locale],
  );
};
