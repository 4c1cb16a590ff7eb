import {
  COUNTRY_NAMES,
  type CountryCode,
  DISH_TYPES,
  type DishType,
  MEALS,
  type Meal,
} from '@calebasse/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { listCountries } from '@/lib/browsing-order';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ChipList } from '../ui/Chip';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import type { FieldProps } from './field-props';
import { SelectField } from './SelectField';

interface CountryFieldProps extends FieldProps<CountryCode | null> {
  /** When given, "no country" can be chosen under this name. */
  emptyLabel?: string;
}

export const CountryField = ({
  value,
  onChange,
  errors,
  emptyLabel,
}: CountryFieldProps): ReactElement => {
  const { locale, localize } = useI18n();
  const t = useFormText();
  return (
    <SelectField
      label={t('country')}
      options={listCountries(locale)}
      getLabel={(country) => localize(COUNTRY_NAMES[country])}
      value={value}
      onChange={onChange}
      emptyOption={emptyLabel ? { label: emptyLabel, onSelect: () => onChange(null) } : undefined}
      error={errors.country}
    />
  );
};

export const DishTypeField = ({
  value,
  onChange,
  errors,
}: FieldProps<DishType | null>): ReactElement => {
  const i18n = useI18n();
  const t = useFormText();
  return (
    <SelectField
      label={t('dishType')}
      options={DISH_TYPES}
      getLabel={(dishType) => i18n.t(`dishTypes.${dishType}`)}
      value={value}
      onChange={onChange}
      error={errors.dish_type}
    />
  );
};

interface ChipGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

export const ChipGroup = ({ label, error, children }: ChipGroupProps): ReactElement => (
  <View role="group" aria-label={label} style={layout.tightStack}>
    <Text variant="label">{label}</Text>
    <View style={layout.wrap}>{children}</View>
    <ErrorText message={error} />
  </View>
);

export const MealsField = ({ value, onChange, errors }: FieldProps<Meal[]>): ReactElement => {
  const i18n = useI18n();
  const t = useFormText();
  return (
    <ChipGroup label={t('meals')} error={errors.meal_slots}>
      <ChipList
        values={MEALS}
        selectedValues={value}
        getLabel={(meal) => i18n.t(`meals.${meal}`)}
        onChange={onChange}
      />
    </ChipGroup>
  );
};
