import { formatUnit, type Unit } from '@calebasse/core';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';

/** Returns a function that names a unit. Recipes display pieces without a unit; a form needs one. */
export const useUnitLabel = (): ((unit: Unit) => string) => {
  const { locale } = useI18n();
  const t = useFormText();
  return (unit) => (unit === 'piece' ? t('piece') : formatUnit(unit, 1, locale));
};
