import type { ReactElement } from 'react';
import { useAccount } from '@/lib/hooks/use-account';
import { useOnlineMutation } from '@/lib/hooks/use-online-mutation';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { shareText } from '@/lib/platform/share-text';
import { settings } from '@/lib/settings';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { Card, useCardStyles } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export const InviteSection = (): ReactElement => {
  const { t } = useI18n();
  const { api } = useAccount();
  const { padded } = useCardStyles();
  const {
    mutate,
    data: invitation,
    error,
    isPending,
  } = useOnlineMutation({ mutationFn: () => api.call('createInvitation', {}) });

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
        isBusy={isPending}
        onPress={mutate}
      />
    </Section>
  );
};
