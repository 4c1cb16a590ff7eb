import type { Edit } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/lib/hooks/use-account';
import { useI18n } from '@/lib/i18n/use-i18n';
import { shareText } from '@/lib/platform/share-text';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { Card, useCardStyles } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const getTypedText = (edit: Edit): string => {
  if (edit.kind === 'note') return edit.text;
  return edit.kind === 'entry' && edit.content.kind === 'typed_item' ? edit.content.text : '';
};

/** Closing the sheet keeps the edits, which are shown again at the next start. */
export const RefusedEditsSheet = (): ReactElement | null => {
  const { t } = useI18n();
  const { queue } = useAccount();
  const { padded } = useCardStyles();
  const edits = useStore(
    queue.store,
    useShallow(({ refusedEdits }) => refusedEdits),
  );
  const [dismissedEdits, setDismissedEdits] = useState<Edit[]>();
  const text = edits.map(getTypedText).filter(Boolean).join('\n');

  const handleRetry = (): void =>
    void queue.enqueue(edits.map((edit) => ({ ...edit, refused: false }))).catch(showErrorToast);

  if (edits.length === 0 || edits === dismissedEdits) return null;
  return (
    <Sheet
      title={t('refused.title', { count: edits.length })}
      onClose={() => setDismissedEdits(edits)}
    >
      <Text color="muted">{t(text ? 'refused.textHint' : 'refused.hint')}</Text>
      {text ? (
        <Card style={padded}>
          <Text selectable>{text}</Text>
          <Button
            tone="tinted"
            icon="share-social-outline"
            label={t('refused.share')}
            onPress={() => void shareText(text).catch(showErrorToast)}
          />
        </Card>
      ) : null}
      <Button label={t('common.retry')} onPress={handleRetry} />
      <Button tone="plain" label={t('refused.discard')} onPress={queue.discardRefusedEdits} />
    </Sheet>
  );
};
