import { MAX_MEMBER_COUNT } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHousehold, useMembership } from '@/lib/hooks/use-household';
import { useI18n } from '@/lib/i18n/use-i18n';
import { layout } from '../ui/layout-styles';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { InviteSection } from './InviteSection';
import { JoinForm } from './JoinForm';
import { MemberList } from './MemberList';

export const HouseholdView = (): ReactElement => {
  const { t } = useI18n();
  const { isOwner, isShared } = useMembership();
  const { data: household, pendingReason } = useHousehold();
  const memberCount = household?.member_ids.length ?? 1;
  return (
    <Screen header={<PageHeader title={t('household.title')} />}>
      <View style={layout.sections}>
        {isShared &&
          (household ? (
            <MemberList household={household} />
          ) : (
            <PendingState reason={pendingReason} />
          ))}
        {/* A code works once, so the key drops the displayed one when someone joins. */}
        {isOwner && memberCount < MAX_MEMBER_COUNT && <InviteSection key={memberCount} />}
        {!isShared && (
          <Section title={t('household.joinTitle')}>
            <JoinForm />
          </Section>
        )}
      </View>
    </Screen>
  );
};
