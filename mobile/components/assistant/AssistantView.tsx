import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useConversation } from '@/lib/hooks/use-conversation';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useIsOffline } from '@/lib/offline/connection';
import { BrandMark } from '../ui/BrandMark';
import { layout } from '../ui/layout-styles';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { Composer } from './Composer';
import { MessageThread } from './MessageThread';

export const AssistantView = (): ReactElement => {
  const { t } = useI18n();
  const { thread, pendingText, failureMessage, sendMessage } = useConversation();
  const isOffline = useIsOffline();
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={
        <View style={[layout.row, layout.stack]}>
          <BrandMark />
          <View style={layout.fill}>
            <TabHeader title={t('tabs.assistant')} caption={t('assistant.caption')} />
          </View>
        </View>
      }
      footer={
        <Composer
          sendMessage={sendMessage}
          failureMessage={isOffline ? t('common.offline') : failureMessage}
        />
      }
    >
      <MessageThread thread={thread} pendingText={pendingText} />
    </Screen>
  );
};
