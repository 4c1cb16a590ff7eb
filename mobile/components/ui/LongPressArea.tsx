import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

interface LongPressAreaProps {
  label: string;
  onPress: () => void;
  onLongPress: () => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** VoiceOver has no such action: it passes a double tap and hold on as a touch. */
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: 'longpress' }] });

/**
 * TalkBack sends actions in place of touches, and react-native-gesture-handler reads only touches
 * (react-native-gesture-handler#3899). Importing that library would also bundle Reanimated.
 */
export const LongPressArea = ({ label, ...props }: LongPressAreaProps): ReactElement => (
  <Touchable
    aria-label={label}
    accessibilityActions={ACCESSIBILITY_ACTIONS}
    onAccessibilityAction={props.onLongPress}
    {...props}
  />
);
