import type { Dictionary } from '@calebasse/core';
import type { DraftLine } from '@calebasse/core/editor';
import type { ReactElement } from 'react';
import { useIngredientName } from '@/lib/editor/use-ingredient-name';
import { formatNumber } from '@/lib/i18n/format';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useUnitLabel } from '../../recipe-form/use-unit-label';
import type { DraftFieldsProps } from './GeneralFields';
import { MarkedRowsField } from './MarkedRowsField';

interface MarkedLinesFieldProps extends Omit<DraftFieldsProps, 'errors'> {
  marker: 'optional' | 'for_starch';
  dictionary: Dictionary;
}

export const MarkedLinesField = ({
  draft,
  onChange,
  marker,
  dictionary,
}: MarkedLinesFieldProps): ReactElement => {
  const i18n = useI18n();
  const t = useEditorText();
  const getName = useIngredientName(dictionary);
  const getUnitLabel = useUnitLabel();

  // The amount tells the sauce's water from the starch's.
  const describeLine = ({ key, text, quantity, unit }: DraftLine): { label: string } => {
    const name = key ? getName(key) : text || '…';
    const isRepeated = draft.ingredients.filter((line) => line.key === key).length > 1;
    if (!isRepeated || quantity === null) return { label: name };
    return { label: `${name}, ${formatNumber(quantity, i18n)}\u00a0${getUnitLabel(unit)}` };
  };

  return (
    <MarkedRowsField
      label={t(`facts.lines.${marker}`)}
      rows={draft.ingredients}
      marker={marker}
      describeRow={describeLine}
      onChange={(ingredients) => onChange({ ingredients })}
    />
  );
};
