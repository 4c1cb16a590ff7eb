import { type ReactElement, useState } from 'react';
import { useConversation } from '@/lib/hooks/assistant/use-conversation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { Composer } from './Composer';
import { FirstAidSheet } from './FirstAid';
import { MessageThread } from './MessageThread';

export const AssistantView = (): ReactElement => {
  const { t } = useI18n();
  const conversation = useConversation();
  const [isFirstAidOpen, setIsFirstAidOpen] = useState(false);
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={
        <TabHeader title={t('tabs.assistant')} caption={t('assistant.caption')}>
          <IconButton
            icon="medkit-outline"
            label={t('assistant.firstAid')}
            onPress={() => setIsFirstAidOpen(true)}
          />
        </TabHeader>
      }
      footer={<Composer conversation={conversation} />}
    >
      <MessageThread conversation={conversation} />
      {isFirstAidOpen && (
        <FirstAidSheet initialKind="general" onClose={() => setIsFirstAidOpen(false)} />
      )}
    </Screen>
  );
};
