import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, hint, children }: EmptyStateProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} color="primary" size={size.thumbnail / 2} />
      </View>
      <Text variant="section" role="heading" aria-level={2} isCentered>
        {title}
      </Text>
      {hint ? (
        <Text color="muted" isCentered>
          {hint}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.formWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.section,
  },
  disc: {
    width: size.thumbnail,
    height: size.thumbnail,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
}));
