import { LOCALES, type Locale } from '@calebasse/core';
import type { FlatNamespace, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { i18next } from './index';

/** Registers messages that ship in one route's chunk, and returns the hook that translates them. */
export const addNamespace = <Namespace extends FlatNamespace>(
  namespace: Namespace,
  messages: Record<Locale, object>,
): (() => TFunction<Namespace>) => {
  for (const locale of LOCALES) i18next.addResourceBundle(locale, namespace, messages[locale]);
  return () => useTranslation(namespace, { i18n: i18next }).t as TFunction<Namespace>;
};
