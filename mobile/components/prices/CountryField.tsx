import { normalizeText, OTHER_COUNTRY, SHOPPING_COUNTRY_NAMES } from '@calebasse/core';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { type ReactElement, useState } from 'react';
import { useProfile } from '@/lib/hooks/use-profile';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';

const DIASPORA_COUNTRIES = { fr: ['FR'], en: ['GB', 'US'] };

export const CountryField = ({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (country: string) => void;
}): ReactElement => {
  const { t, locale } = useI18n();
  const { favourite_countries } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const getName = (country: string): string => SHOPPING_COUNTRY_NAMES[country]?.[locale] ?? country;
  const countries = isExpanded
    ? sortBy(
        Object.keys(SHOPPING_COUNTRY_NAMES),
        (country) => country === OTHER_COUNTRY,
        (country) => normalizeText(getName(country)),
      )
    : union(favourite_countries.slice(0, 3), DIASPORA_COUNTRIES[locale], value ? [value] : []);

  const handleChange = (country: string): void => {
    setIsExpanded(false);
    onChange(country);
  };

  return (
    <>
      <ChoiceChips
        label={t('prices.country')}
        values={countries}
        selectedValue={value ?? ''}
        getLabel={getName}
        onChange={handleChange}
      />
      {!isExpanded && (
        <Button
          tone="link"
          icon="chevron-down"
          label={t('answers.allCountries')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};
