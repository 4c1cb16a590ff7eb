import { type ReactElement, useState } from 'react';
import { useMembership } from '@/lib/hooks/use-household';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Says why the week has changed when a membership ends. */
export const RemovalNotice = (): ReactElement | null => {
  const { t } = useI18n();
  const { isOwner } = useMembership();
  const [wasMember, setWasMember] = useState(false);
  if (!isOwner && !wasMember) setWasMember(true);

  const handleClose = (): void => setWasMember(false);

  if (!isOwner || !wasMember) return null;
  return (
    <Sheet title={t('household.removedTitle')} onClose={handleClose}>
      <Text color="muted">{t('household.removedHint')}</Text>
      <Button isLarge label={t('common.continue')} onPress={handleClose} />
    </Sheet>
  );
};
