import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { touchStyles } from './Touchable';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface LongPressAreaProps {
  label: string;
  onPress: () => void;
  onLongPress: () => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const LongPressArea = ({ label, style, ...props }: LongPressAreaProps): ReactElement => (
  <Pressable
    accessibilityRole="button"
    accessibilityLabel={label}
    style={({ pressed }) => [style, pressed && touchStyles.pressed]}
    {...props}
  />
);
