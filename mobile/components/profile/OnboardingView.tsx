import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { signOutUser } from '@/lib/api/auth';
import { useAnswersForm } from '@/lib/hooks/use-answers-form';
import { useCompleteOnboarding } from '@/lib/hooks/use-complete-onboarding';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useHardwareBack } from '@/lib/platform/use-hardware-back';
import { MenuStyleField } from '../rhythm/MenuStyleField';
import { BackButton } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CountriesField } from './CountriesField';
import { DietFields } from './DietFields';
import { HouseholdSizeField } from './HouseholdSizeField';

const STEPS = ['household', 'diet', 'countries'] as const;

export const OnboardingView = (): ReactElement => {
  const { t } = useI18n();
  const form = useAnswersForm();
  const completion = useCompleteOnboarding();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'household';
  const isLastStep = step === 'countries';
  const progress = t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length });

  const handleBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null;
  const handleContinue = (): void => {
    const answers = form.commitAnswers();
    if (!answers) return;
    if (isLastStep) completion.mutate(answers);
    else setStepIndex(stepIndex + 1);
  };
  useHardwareBack(handleBack);

  return (
    <Screen
      contentId={step}
      header={
        <View style={[layout.row, layout.stack]}>
          {handleBack ? (
            <BackButton onPress={handleBack} />
          ) : (
            <IconButton icon="log-out-outline" label={t('profile.signOut')} onPress={signOutUser} />
          )}
          <View style={layout.fill}>
            <ProgressBar isSegmented label={progress} value={stepIndex + 1} total={STEPS.length} />
          </View>
          <Text variant="caption" color="muted" aria-hidden>
            {progress}
          </Text>
        </View>
      }
      footer={
        <Button
          isLarge
          label={t(isLastStep ? 'onboarding.generate' : 'common.continue')}
          isDisabled={isLastStep && form.answers.favourite_countries.length === 0}
          isBusy={completion.isPending}
          onPress={handleContinue}
        />
      }
    >
      <Text variant="title" role="heading">
        {t(`onboarding.${step}.title`)}
      </Text>
      <Text color="muted">{t(`onboarding.${step}.hint`)}</Text>
      {step === 'household' && (
        <HouseholdSizeField
          value={form.answers.household_size}
          onChange={(household_size) => form.changeAnswers({ household_size })}
        />
      )}
      {step === 'diet' && <DietFields form={form} />}
      {step === 'countries' && (
        <>
          <MenuStyleField
            value={form.answers.menu_style}
            onChange={(menu_style) => form.changeAnswers({ menu_style })}
          />
          <CountriesField form={form} />
        </>
      )}
    </Screen>
  );
};
