import { COUNTRY_NAMES, type CountryCode, type Ingredient } from '@calebasse/core';
import type { ReactElement } from 'react';
import { listCountries } from '@/lib/browsing-order';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { FieldProps } from '../../recipe-form/field-props';
import { SelectField } from '../../recipe-form/SelectField';
import { TextField } from '../../ui/TextField';

/** Choosing a country adds its field. A name that is left empty is not saved. */
export const LocalNamesField = ({
  value,
  onChange,
  errors,
}: FieldProps<Ingredient['local_names']>): ReactElement => {
  const { locale, localize } = useI18n();
  const t = useEditorText();
  const countries = listCountries(locale);
  const getCountryName = (country: CountryCode): string => localize(COUNTRY_NAMES[country]);
  return (
    <>
      <SelectField
        label={t('entry.localNameCountry')}
        options={countries.filter((country) => !(country in value))}
        getLabel={getCountryName}
        value={null}
        onChange={(country) => onChange({ ...value, [country]: '' })}
      />
      {countries
        .filter((country) => country in value)
        .map((country) => (
          <TextField
            key={country}
            label={t('entry.localName', { country: getCountryName(country) })}
            autoCapitalize="none"
            value={value[country]}
            onChangeText={(name) => onChange({ ...value, [country]: name })}
            error={errors[`localNames.${country}`]}
          />
        ))}
    </>
  );
};
