import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from './layout-styles';
import { Touchable } from './Touchable';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface LongPressAreaProps {
  label: string;
  onPress: () => void;
  onLongPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** VoiceOver has no such action: it passes a double tap and hold on as a touch. */
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: 'longpress' }] });

/**
 * TalkBack sends actions in place of touches, which only React Native's own Pressable receives
 * (react-native-gesture-handler#3899).
 */
export const LongPressArea = ({
  label,
  onLongPress,
  style,
  ...props
}: LongPressAreaProps): ReactElement => (
  <GestureDetector
    gesture={Gesture.LongPress().runOnJS(true).withTestId(label).onStart(onLongPress)}
  >
    <View collapsable={false} style={style}>
      <Touchable
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onLongPress}
        style={layout.fill}
        {...props}
      />
    </View>
  </GestureDetector>
);
