import type { Notice } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useNoticePrompt } from '@/lib/hooks/week/use-week-command';
import { formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ConflictBanner } from './ConflictBanner';

const NoticeText = ({ notice }: { notice: Notice }): ReactElement => {
  const i18n = useI18n();
  if (notice.kind !== 'conflict')
    return (
      <Text>
        {i18n.t(`week.notices.${notice.kind}`, { slot: formatSlotName(notice.position, i18n) })}
      </Text>
    );
  return (
    <>
      <Text variant="strong">{i18n.localize(notice.title)}</Text>
      <ConflictBanner conflicts={notice.conflicts} />
    </>
  );
};

/** Asks before a command breaks a diet, replaces a locked dish, loses leftovers or repeats a dish. */
export const NoticeSheet = (): ReactElement | null => {
  const { t } = useI18n();
  const prompt = useNoticePrompt();

  if (!prompt) return null;
  const { notices, answer } = prompt;
  const breaksDiet = notices.some(({ kind }) => kind === 'conflict');
  return (
    <Sheet title={t('week.notices.title')} onClose={() => answer(false)}>
      {notices.map((notice) => (
        <NoticeText key={JSON.stringify(notice)} notice={notice} />
      ))}
      <Button
        isLarge={!breaksDiet}
        tone={breaksDiet ? 'secondary' : 'primary'}
        label={t(breaksDiet ? 'diet.planAnyway' : 'common.continue')}
        onPress={() => answer(true)}
      />
      <Button
        isLarge={breaksDiet}
        tone={breaksDiet ? 'primary' : 'plain'}
        label={t('common.cancel')}
        onPress={() => answer(false)}
      />
    </Sheet>
  );
};
