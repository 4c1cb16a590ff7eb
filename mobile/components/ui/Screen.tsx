import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, size, spacing } from '@/lib/theme';
import { layout } from './layout-styles';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  /** Uses a desktop's width in place of the reading column. */
  isWide?: boolean;
  /** Pass false when `children` holds its own list. */
  isScrollable?: boolean;
  /** The tab bar already keeps clear of the home indicator. */
  hasTabBar?: boolean;
  isNarrow?: boolean;
  /** When it changes, the content scrolls back to the top. */
  contentId?: string | number;
}

export const Screen = ({
  header,
  footer,
  children,
  isWide,
  isScrollable = true,
  hasTabBar,
  isNarrow,
  contentId,
}: ScreenProps): ReactElement => {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safePadding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
  };
  const column = [layout.column, isNarrow && styles.narrow, isWide && styles.wide];
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (contentId !== undefined) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentId]);

  return (
    <View role="main" style={[styles.screen, safePadding]}>
      {/* Edge-to-edge Android no longer resizes the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[column, styles.header]}>{header}</View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, layout.fill, layout.stack]}>{children}</View>
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  narrow: { maxWidth: size.formWidth },
  wide: { maxWidth: size.desktopWidth },
  header: { gap: spacing.lg, paddingVertical: spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xxl },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xl },
}));
