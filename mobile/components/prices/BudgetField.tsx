import { BUDGET_PERIODS, DAYS, formatMoney } from '@calebasse/core';
import round from 'lodash/round';
import { type ReactElement, useState } from 'react';
import type { ProfileFields } from '@/lib/api/profile';
import { useMealCosts } from '@/lib/hooks/prices/use-meal-costs';
import { useProfile } from '@/lib/hooks/use-profile';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { MoneyField } from './MoneyField';

interface BudgetFieldProps {
  country: string;
  onSave: (fields: ProfileFields, message: string) => void;
}

export const BudgetField = ({ country, onSave }: BudgetFieldProps): ReactElement => {
  const { t, locale } = useI18n();
  const { weekly_budget, budget_period } = useProfile();
  const { slots } = useWeek();
  const costs = useMealCosts();
  const [period, setPeriod] = useState(budget_period);
  const periodCount = period === 'day' ? DAYS.length : 1;
  const currentCost = costs ? costs.getCost(slots) / periodCount : 0;

  const handleSubmit = (amount: number): void =>
    onSave(
      { weekly_budget: amount * periodCount, budget_period: period },
      t(`prices.budgets.${period}`, { amount: formatMoney(amount, country, locale) }),
    );

  return (
    <Section title={t('prices.budget')}>
      <SegmentedControl
        label={t('prices.budget')}
        values={BUDGET_PERIODS}
        selectedValue={period}
        getLabel={(value) => t(`prices.periods.${value}`)}
        onChange={setPeriod}
      />
      <MoneyField
        key={`${country} ${weekly_budget} ${budget_period}`}
        label={t('prices.budgetField')}
        country={country}
        savedAmount={weekly_budget && round(weekly_budget / periodCount, 2)}
        expectedAmount={currentCost}
        onSubmit={handleSubmit}
      />
      {costs && currentCost > 0 && (
        <Text variant="caption" color="muted">
          {t(`prices.currentCosts.${period}`, { amount: costs.formatEstimate(currentCost) })}
        </Text>
      )}
      {weekly_budget !== null && (
        <Button
          tone="link"
          label={t('prices.removeBudget')}
          onPress={() => onSave({ weekly_budget: null }, t('profile.saved'))}
        />
      )}
    </Section>
  );
};
