import { getMeasureName, isLocalMeasure, type Unit } from '@calebasse/core';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';

/** Returns a function that names a unit. Recipes display pieces without a unit; a form needs one. */
export const useUnitLabel = (): ((unit: Unit) => string) => {
  const i18n = useI18n();
  const t = useFormText();
  return (unit) => {
    if (isLocalMeasure(unit)) return getMeasureName(unit, 1, i18n.locale);
    return unit === 'piece' ? t('piece') : i18n.t(`units.${unit}`, { count: 1 });
  };
};
