import type { ReactElement } from 'react';
import { useAnswersForm } from '@/lib/hooks/use-answers-form';
import { useMembership, useSharedProfile } from '@/lib/hooks/use-household';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Section } from '../ui/Section';
import { ServingsStepper } from '../ui/ServingsStepper';
import { Text } from '../ui/Text';
import { CountriesField } from './CountriesField';
import { DietFields } from './DietFields';
import { ProfileFormScreen } from './ProfileFormScreen';

export const TastesView = (): ReactElement => {
  const { t } = useI18n();
  const form = useAnswersForm();
  const { household_size, favourite_countries } = form.answers;
  const { isOwner } = useMembership();
  const sharedSize = useSharedProfile().household_size;
  return (
    <ProfileFormScreen
      title={t('profile.tastes')}
      hasChanges={form.hasChanges}
      validationMessage={favourite_countries.length === 0 ? t('answers.countryRequired') : null}
      commitFields={form.commitAnswers}
    >
      <Section
        title={t('answers.household')}
        accessory={
          isOwner && (
            <ServingsStepper
              value={household_size}
              onChange={(value) => form.changeAnswers({ household_size: value })}
            />
          )
        }
      >
        {!isOwner && (
          <Text color="muted">
            {t('answers.ownerSetsSize', { people: t('common.people', { count: sharedSize }) })}
          </Text>
        )}
      </Section>
      <Section title={t('answers.diet')}>
        <DietFields form={form} />
      </Section>
      <Section title={t('answers.countries')}>
        <CountriesField form={form} />
      </Section>
    </ProfileFormScreen>
  );
};
