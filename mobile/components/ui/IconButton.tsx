import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, useColors } from '@/lib/theme';
import { TONES, type Tone } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  iconColor?: 'primary';
}

export const IconButton = ({
  icon,
  label,
  tone = 'secondary',
  iconColor,
  style,
  ...props
}: IconButtonProps): ReactElement => {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      style={[styles.disc, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} color={iconColor ?? foreground} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
