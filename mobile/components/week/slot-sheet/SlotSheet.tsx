import { listLinkedPositions, type Slot, toPosition } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { capitalize, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useIsOffline } from '@/lib/offline/connection';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';
import { CheaperPage } from './CheaperPage';
import { HabitPage } from './HabitPage';
import { LeftoversPage } from './LeftoversPage';
import { MovePage } from './MovePage';
import { PotPage } from './PotPage';
import type { SlotPageProps } from './page-props';
import { SidesPage } from './SidesPage';
import { type PageName, SlotMenu } from './SlotMenu';
import { TextPage } from './TextPage';

const PAGES = {
  sides: SidesPage,
  habit: HabitPage,
  cheaper: CheaperPage,
  leftovers: LeftoversPage,
  text: TextPage,
  move: MovePage,
};

export const SlotSheet = ({ slot, onClose }: { slot: Slot; onClose: () => void }): ReactElement => {
  const i18n = useI18n();
  const isOffline = useIsOffline();
  const { mutate, isPending, error } = useWeekCommand();
  const [pageName, setPageName] = useState<PageName | null>(null);
  const [potTargets, setPotTargets] = useState(() => listLinkedPositions(slot));

  const props: SlotPageProps = {
    slot,
    onClose,
    runCommand: (command, message) =>
      mutate({ command, message }, { onSuccess: (change) => change && message && onClose() }),
  };

  const renderPage = (): ReactElement => {
    if (!pageName) return <SlotMenu {...props} onOpenPage={setPageName} />;
    if (pageName === 'pot')
      return <PotPage slot={slot} targets={potTargets} onChange={setPotTargets} />;
    const Page = PAGES[pageName];
    return <Page {...props} />;
  };
  const savePot = (): void =>
    props.runCommand(
      { type: 'set_pot', position: toPosition(slot), targets: potTargets },
      i18n.t('week.changed'),
    );

  return (
    <Sheet
      title={
        pageName ? i18n.t(`week.pageTitles.${pageName}`) : capitalize(formatSlotName(slot, i18n))
      }
      isBusy={isPending}
      footer={
        pageName === 'pot' && (
          <Button
            label={i18n.t('week.pot.save', { count: potTargets.length + 1 })}
            onPress={savePot}
          />
        )
      }
      onClose={onClose}
    >
      <ErrorText message={isOffline ? i18n.t('common.offline') : error && getErrorMessage(error)} />
      {renderPage()}
    </Sheet>
  );
};
