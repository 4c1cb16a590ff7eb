import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { getSpaceKeyProps } from '@/lib/platform/keyboard-activation';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const Touchable = ({
  style,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactElement => (
  <Pressable
    role={role}
    onPress={() => onPress?.()}
    style={({ pressed }) => [
      style,
      pressed && touchStyles.pressed,
      props.disabled && touchStyles.disabled,
    ]}
    {...(role !== 'button' && getSpaceKeyProps(onPress))}
    {...props}
  />
);

const touchStyles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
