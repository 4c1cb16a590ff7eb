import { findSlot, goesBesideDish, type Proposal, type RecipeCard } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/lib/hooks/use-account';
import { useHousehold, useMembership } from '@/lib/hooks/use-household';
import { useLiveData } from '@/lib/hooks/use-live-data';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { useRecipeIndex } from '@/lib/hooks/use-recipe-index';
import { usePlanRecipe } from '@/lib/hooks/week/use-plan-recipe';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { openCard } from '@/lib/navigation';
import { resources } from '@/lib/offline/resources';
import { showErrorToast } from '@/lib/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

const ProposalBanner = ({
  proposal,
  card,
}: {
  proposal: Proposal;
  card: RecipeCard;
}): ReactElement => {
  const i18n = useI18n();
  const { t, localize } = i18n;
  const { api, userId } = useAccount();
  const { planId } = useWeekIdentity();
  const { isOwner } = useMembership();
  const email = useHousehold().data?.emails[proposal.user_id];
  const slot = findSlot(useWeek().slots, proposal);
  const isExtra = slot !== undefined && goesBesideDish(card, slot);
  const planner = usePlanRecipe();
  const dismissal = useOnlineMutation({
    onError: showErrorToast,
    mutationFn: () => api.call('dismissProposal', { plan_id: planId, proposal_id: proposal.id }),
  });

  return (
    <Banner
      icon="bulb-outline"
      title={t('household.proposal', {
        title: localize(card.title),
        slot: formatSlotName(proposal, i18n),
      })}
    >
      {email ? (
        <Text variant="caption" color="muted">
          {t('household.proposedBy', { email })}
        </Text>
      ) : null}
      <View style={layout.wrap}>
        {isOwner && (
          <Button
            label={t('household.accept')}
            isBusy={planner.isPending}
            onPress={() =>
              planner.mutate(
                { recipe: card, position: proposal, isExtra, proposalId: proposal.id },
                { onError: showErrorToast },
              )
            }
          />
        )}
        <Button tone="secondary" label={t('assistant.open')} onPress={() => openCard(card)} />
        {(isOwner || proposal.user_id === userId) && (
          <Button
            tone="plain"
            label={t(isOwner ? 'household.decline' : 'household.withdraw')}
            isBusy={dismissal.isPending}
            onPress={dismissal.mutate}
          />
        )}
      </View>
    </Banner>
  );
};

export const Proposals = (): ReactElement[] => {
  const { planId } = useWeekIdentity();
  const { getCard } = useRecipeIndex();
  return (useLiveData(resources.proposals(planId)).data?.value ?? []).flatMap((proposal) => {
    const card = getCard(proposal.recipe_id);
    return card ? <ProposalBanner key={proposal.id} proposal={proposal} card={card} /> : [];
  });
};
