import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import type { ToastAction } from '@/lib/toast';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ToastMessage = ({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null => {
  const styles = useStyles();

  const handleAction = (): void => {
    hide();
    action?.onPress();
  };

  // The library keeps a hidden toast mounted, where a screen reader would still reach it.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.toast}>
      <Text color="onBar" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text variant="label" color="gold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

/** The library moves a toast above the keyboard only on iOS. */
const useAndroidKeyboardHeight = (): number => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, []);
  return height;
};

export const ToastHost = (): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useAndroidKeyboardHeight();
  // Cook mode has its timers at the bottom.
  const isCooking = usePathname().startsWith('/cook/');
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position={isCooking ? 'top' : 'bottom'}
      topOffset={top + spacing.md}
      bottomOffset={bottom + keyboardHeight + size.bar + spacing.section}
    />
  );
};

const useStyles = createStylesHook((colors) => ({
  toast: {
    width: '90%',
    maxWidth: size.formWidth,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.thumbnail,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.bar,
  },
  message: { flex: 1, paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
  action: { minHeight: size.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xxl },
}));
