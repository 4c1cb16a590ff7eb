import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { useAnswersForm } from '@/lib/hooks/use-answers-form';
import { useI18n } from '@/lib/i18n/use-i18n';
import { DietFields } from '../profile/DietFields';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { clearInvitationCode } from './InvitationSheet';
import { JoinForm } from './JoinForm';

/** A newcomer who was invited makes no menu, so only their diet is asked for. */
export const InvitedOnboardingView = ({ code }: { code: string }): ReactElement => {
  const { t, locale } = useI18n();
  const form = useAnswersForm();
  const [isJoining, setIsJoining] = useState(false);
  const { diet_flags, disliked } = form.answers;
  return (
    <Screen
      footer={
        <>
          <Button
            isLarge
            label={t('common.continue')}
            onPress={() => setIsJoining(form.commitAnswers() !== null)}
          />
          <Button tone="link" label={t('household.ownMenu')} onPress={clearInvitationCode} />
        </>
      }
    >
      <View style={layout.tightStack}>
        <Text variant="eyebrow" color="primary">
          {t('household.joinTitle')}
        </Text>
        <Text variant="title" role="heading">
          {t('onboarding.diet.title')}
        </Text>
      </View>
      <DietFields form={form} />
      {isJoining && (
        <Sheet title={t('household.joinTitle')} onClose={() => setIsJoining(false)}>
          <JoinForm
            initialCode={code}
            answers={{ diet_flags, disliked, locale }}
            onJoined={clearInvitationCode}
          />
        </Sheet>
      )}
    </Screen>
  );
};
