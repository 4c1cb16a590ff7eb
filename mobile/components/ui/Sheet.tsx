import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing, useColors } from '@/lib/theme';
import { IconButton } from './IconButton';
import { layout } from './layout-styles';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  isBusy?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const SheetBody = ({ title, onClose, isBusy, footer, children }: SheetProps): ReactElement => {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useI18n();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: top + spacing.gutter }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.dismissArea}
      />
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={[layout.row, styles.header]}>
          <Text variant="section" role="heading" style={layout.fill}>
            {title}
          </Text>
          {isBusy && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
          <IconButton icon="close" tone="quiet" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

/** Open while it is mounted. It covers toasts, so its content shows errors inline. */
export const Sheet = (props: SheetProps): ReactElement => (
  <Overlay label={props.title} onClose={props.onClose}>
    {/* The overlay reaches the window's edges, which a screen above the timer bar does not. */}
    <SafeAreaProvider>
      <SheetBody {...props} />
    </SafeAreaProvider>
  </Overlay>
);

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  dismissArea: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    width: '100%',
    maxWidth: size.formWidth,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.bg,
  },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xxl },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.lg },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
