import { SALE_UNITS } from '@calebasse/core';
import { type EntryForm, isCountedSale } from '@calebasse/core/editor';
import type { ReactElement } from 'react';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { Columns } from '../../recipe-form/Columns';
import type { FieldProps } from '../../recipe-form/field-props';
import { NumberField } from '../../recipe-form/NumberField';
import { SelectField } from '../../recipe-form/SelectField';
import { Chip } from '../../ui/Chip';

export const SaleFields = ({
  value,
  onChange,
  errors,
}: FieldProps<EntryForm['sold']>): ReactElement => {
  const t = useEditorText();
  const { by } = value;
  return (
    <>
      <Columns>
        <SelectField
          label={t('entry.sold')}
          options={SALE_UNITS}
          getLabel={(unit) => t(`entry.saleUnits.${unit}`)}
          value={by}
          onChange={(unit) => onChange({ ...value, by: unit })}
        />
        {by !== 'seasoning' && (
          <NumberField
            label={t(`entry.saleSizes.${by === 'weight' || by === 'volume' ? by : 'count'}`)}
            value={value.size}
            onChange={(size) => onChange({ ...value, size })}
            error={errors['sold.size']}
          />
        )}
      </Columns>
      {isCountedSale(by) && (
        <Chip
          label={t('entry.bulk')}
          isSelected={value.bulk}
          onPress={() => onChange({ ...value, bulk: !value.bulk })}
        />
      )}
    </>
  );
};
