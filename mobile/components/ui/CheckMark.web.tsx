import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, size } from '@/lib/theme';
import { Icon } from './Icon';

/** On the web, expo-checkbox adds a focusable input that cannot be given a label. */
export const CheckMark = ({ isChecked }: { isChecked: boolean }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" color="surface" size={size.iconSmall} />}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  box: {
    width: size.checkbox,
    height: size.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.checkbox,
    borderWidth: size.ring,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.leaf, backgroundColor: colors.leaf },
}));
