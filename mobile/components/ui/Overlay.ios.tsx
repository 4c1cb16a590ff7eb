import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { Animated, Keyboard, useAnimatedValue } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsSystemDialogOpen } from '@/lib/platform/system-dialog';
import { layout } from './layout-styles';
import type { OverlayProps } from './Overlay';

const FADE_MS = 200;

/**
 * A `Modal` is a presented view controller. UIKit refuses to present one beside another or during
 * a transition, and React Native then leaves an invisible layer that takes every touch
 * (react-native#50152, react-native-screens#2125). This overlay is a plain view in the window.
 */
export const Overlay = ({ label, onClose, children }: OverlayProps): ReactElement => {
  // The library keeps its overlay above presented controllers, such as the share sheet.
  const isShown = !useIsSystemDialogOpen();
  const opacity = useAnimatedValue(0);

  // A covered field would otherwise keep the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const toValue = isShown ? 1 : 0;
    Animated.timing(opacity, { toValue, duration: FADE_MS, useNativeDriver: true }).start();
  }, [isShown, opacity]);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isShown}>
      <Animated.View
        aria-label={label}
        aria-hidden={!isShown}
        onAccessibilityEscape={onClose}
        style={[layout.fill, { opacity, pointerEvents: isShown ? 'auto' : 'none' }]}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
};
