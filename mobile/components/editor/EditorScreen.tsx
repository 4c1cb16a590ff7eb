import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useIsOffline } from '@/lib/offline/connection';
import { size } from '@/lib/theme';
import { Banner } from '../ui/Banner';
import { layout } from '../ui/layout-styles';
import { Screen } from '../ui/Screen';
import { PageHeader } from '../ui/ScreenHeader';

interface EditorScreenProps {
  title: string;
  caption?: string;
  onBack?: () => void;
  headerControls?: ReactNode;
  footer?: ReactNode;
  /** When it changes, the content scrolls back to the top. */
  contentId?: string | number;
  children: ReactNode;
}

export const EditorScreen = ({
  headerControls,
  footer,
  contentId,
  children,
  ...headerProps
}: EditorScreenProps): ReactElement => {
  const t = useEditorText();
  const isOffline = useIsOffline();
  return (
    <Screen
      isWide
      contentId={contentId}
      header={
        <>
          <PageHeader {...headerProps}>{headerControls}</PageHeader>
          {isOffline && <Banner icon="cloud-offline-outline" title={t('offline')} />}
        </>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
};

interface ActionBarProps {
  status?: ReactNode;
  /** Buttons. */
  children: ReactNode;
}

/** A screen's footer: its status beside its buttons on a desktop, above them elsewhere. */
export const ActionBar = ({ status, children }: ActionBarProps): ReactElement => {
  const isDesktop = useIsDesktop();
  return (
    <View style={isDesktop ? layout.row : layout.tightStack}>
      <View style={isDesktop && layout.fill}>{status}</View>
      <View style={[layout.wrap, isDesktop && styles.desktopButtons]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({ desktopButtons: { width: size.formWidth } });
