import { formatUnit, type Unit } from '@calebasse/core';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';

/** Returns a function that names a unit. Out of a line, a piece needs a name, and "filet" has two meanings. */
export const useUnitLabel = (): ((unit: Unit) => string) => {
  const { locale } = useI18n();
  const t = useFormText();
  return (unit) => (unit === 'piece' || unit === 'dash' ? t(unit) : formatUnit(unit, 1, locale));
};
