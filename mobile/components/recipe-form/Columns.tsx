import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidthClass } from '@/lib/hooks/use-column-count';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { size, spacing } from '@/lib/theme';
import { layout } from '../ui/layout-styles';

interface ColumnsProps {
  /** For short fields, which also fit side by side on a phone. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Equal columns where there is room, a stack elsewhere. */
export const Columns = ({ isCompact, children }: ColumnsProps): ReactElement => {
  const isDesktop = useIsDesktop();
  const widthClass = useWidthClass();
  const isRow = isCompact ? widthClass !== 'narrow' : isDesktop;
  return (
    <View style={[layout.stack, isRow && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={isRow && layout.fill}>{child}</View>,
      )}
    </View>
  );
};

interface SideColumnLayoutProps {
  side: ReactNode;
  children: ReactNode;
}

/** A narrow column beside the content on a desktop, and above it elsewhere. */
export const SideColumnLayout = ({ side, children }: SideColumnLayoutProps): ReactElement => {
  const isDesktop = useIsDesktop();
  return (
    <View style={isDesktop ? [styles.row, layout.sections] : styles.stack}>
      <View style={[layout.stack, isDesktop && styles.side]}>{side}</View>
      <View style={[layout.stack, isDesktop && layout.fill]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  stack: { gap: spacing.xxl },
  side: { width: size.sideColumn },
});
