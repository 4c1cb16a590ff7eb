import { formatMoney } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ProfileFields } from '@/lib/api/profile';
import { useCountryPrices } from '@/lib/hooks/prices/use-prices';
import { useMembership, useSharedProfile } from '@/lib/hooks/use-household';
import { useProfile, useUpdateProfile } from '@/lib/hooks/use-profile';
import { formatMonth } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showErrorToast, showToast } from '@/lib/toast';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { layout } from '../ui/layout-styles';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { BudgetField } from './BudgetField';
import { CountryField } from './CountryField';

export const BudgetView = (): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { isOwner } = useMembership();
  const { hides_prices } = useProfile();
  const { shopping_country: country, weekly_budget } = useSharedProfile();
  const groups = useCountryPrices(country);
  const { mutate, isPending, variables } = useUpdateProfile();
  const month = groups?.find(({ source }) => source === 'estimate')?.month;

  const saveFields = (fields: ProfileFields, message?: string): void =>
    mutate(fields, { onSuccess: () => message && showToast(message), onError: showErrorToast });
  // A budget in one currency means nothing in another.
  const handleCountryChange = (shopping_country: string): void => {
    if (shopping_country === country) return;
    const undo = {
      label: t('common.undo'),
      onPress: () => saveFields({ shopping_country: country, weekly_budget }),
    };
    mutate(
      { shopping_country, weekly_budget: null },
      {
        onSuccess: () => weekly_budget !== null && showToast(t('prices.budgetRemoved'), undo),
        onError: showErrorToast,
      },
    );
  };

  return (
    <Screen header={<PageHeader title={t('prices.title')} />}>
      <OfflineBanner />
      <View style={layout.sections}>
        <View style={layout.tightStack}>
          {isOwner ? (
            <CountryField
              value={(isPending && variables.shopping_country) || country}
              onChange={handleCountryChange}
            />
          ) : (
            <Banner
              tone="notice"
              icon="information-circle-outline"
              title={t('prices.ownerDecides')}
            >
              {country !== null && weekly_budget !== null && (
                <Text>
                  {t('prices.budgets.week', {
                    amount: formatMoney(weekly_budget, country, i18n.locale),
                  })}
                </Text>
              )}
            </Banner>
          )}
        </View>
        {isOwner && country && month && <BudgetField country={country} onSave={saveFields} />}
        {country && (
          <RowGroup>
            <CheckRow
              label={t('prices.show')}
              isChecked={!hides_prices}
              onChange={(isShown) => saveFields({ hides_prices: !isShown })}
            />
          </RowGroup>
        )}
        {groups && (
          <Text variant="caption" color="muted">
            {month ? t('prices.method', { month: formatMonth(month, i18n) }) : t('prices.ownOnly')}
            {groups.some(({ source }) => source === 'observed') && ` ${t('prices.credit')}`}
          </Text>
        )}
      </View>
    </Screen>
  );
};
