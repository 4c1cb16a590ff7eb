import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useInvitations } from '@/lib/hooks/use-invitations';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { shareText } from '@/lib/platform/share-text';
import { settings } from '@/lib/settings';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { Card, RowGroup, useCardStyles } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const HOUR_MS = 3_600_000;

export const InviteSection = (): ReactElement => {
  const { t } = useI18n();
  const { padded, row } = useCardStyles();
  const { openInvitations, creation, cancellation } = useInvitations();
  const invitation = creation.data;
  const error = creation.error ?? cancellation.error;

  const shareInvitation = (code: string): void => {
    const link = `${settings.appUrl?.replace(/\/$/, '')}/join#${code}`;
    shareText(t('household.invitationText', { link, code })).catch(showErrorToast);
  };

  return (
    <Section title={t('household.invite')}>
      <Text color="muted">{t('household.inviteHint')}</Text>
      {invitation && (
        <Card style={padded}>
          <Text variant="code" isCentered selectable testID="invitation-code">
            {invitation.code}
          </Text>
          <Text variant="caption" color="muted" isCentered>
            {t('household.codeHint')}
          </Text>
          <Button
            icon="share-social-outline"
            label={t('household.shareInvitation')}
            onPress={() => shareInvitation(invitation.code)}
          />
        </Card>
      )}
      <ErrorText message={error && getErrorMessage(error)} />
      <Button
        tone={invitation ? 'secondary' : 'primary'}
        icon="person-add-outline"
        label={t(invitation ? 'household.createAnother' : 'household.createInvitation')}
        isBusy={creation.isPending}
        onPress={creation.mutate}
      />
      {openInvitations.length > 0 && <Text variant="label">{t('household.openInvitations')}</Text>}
      <RowGroup>
        {openInvitations.map(({ id, code_prefix, expires_at }) => (
          <View key={id} style={row}>
            <View style={layout.fill}>
              <Text variant="strong">{t('household.codePrefix', { prefix: code_prefix })}</Text>
              <Text variant="caption" color="muted">
                {t('household.expiresIn', {
                  hours: Math.round((expires_at - Date.now()) / HOUR_MS) || 1,
                })}
              </Text>
            </View>
            <IconButton
              tone="quiet"
              icon="close"
              label={t('household.cancelInvitation', { prefix: code_prefix })}
              disabled={cancellation.isPending}
              onPress={() => cancellation.mutate(id)}
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
};
