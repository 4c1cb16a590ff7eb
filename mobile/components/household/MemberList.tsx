import type { Household } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/lib/hooks/use-account';
import { useMembership } from '@/lib/hooks/use-household';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { RowGroup, useCardStyles } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';

export const MemberList = ({
  household: { member_ids, emails },
}: {
  household: Household;
}): ReactElement => {
  const { t } = useI18n();
  const { row } = useCardStyles();
  const { api, userId, queue } = useAccount();
  const { ownerId, isOwner } = useMembership();
  const [removedId, setRemovedId] = useState<string | null>(null);
  const removal = useOnlineMutation({
    onSuccess: () => setRemovedId(null),
    mutationFn: async (member_id: string) => {
      await queue.flush();
      await api.call('removeMember', { member_id });
    },
  });
  const action = isOwner ? 'remove' : 'leave';

  return (
    <View style={layout.stack}>
      <RowGroup>
        {member_ids.map((id) => (
          <View key={id} style={row}>
            <View style={layout.fill}>
              <Text variant="strong">{emails[id]}</Text>
              <Text variant="caption" color="muted">
                {t(id === ownerId ? 'household.owner' : 'household.member')}
              </Text>
            </View>
            {isOwner && id !== userId && (
              <IconButton
                tone="quiet"
                icon="close"
                label={t('common.remove', { name: emails[id] })}
                onPress={() => setRemovedId(id)}
              />
            )}
          </View>
        ))}
      </RowGroup>
      {!isOwner && (
        <Button
          tone="secondary"
          icon="log-out-outline"
          label={t('household.leave.title')}
          onPress={() => setRemovedId(userId)}
        />
      )}
      {removedId && (
        <ConfirmSheet
          isDestructive
          title={t(`household.${action}.title`)}
          message={t(`household.${action}.hint`, { email: emails[removedId] })}
          confirmLabel={t(`household.${action}.confirm`)}
          mutation={removal}
          onConfirm={() => removal.mutate(removedId)}
          onClose={() => setRemovedId(null)}
        />
      )}
    </View>
  );
};
