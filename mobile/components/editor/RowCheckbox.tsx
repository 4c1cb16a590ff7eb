import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, spacing } from '@/lib/theme';
import { CheckMark } from '../ui/CheckMark';
import { Touchable } from '../ui/Touchable';

interface RowCheckboxProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export const RowCheckbox = ({
  label,
  isChecked,
  isDisabled,
  onPress,
}: RowCheckboxProps): ReactElement => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    disabled={isDisabled}
    onPress={onPress}
    style={styles.checkbox}
  >
    <CheckMark isChecked={isChecked} />
  </Touchable>
);

const styles = StyleSheet.create({
  checkbox: {
    width: size.touchTarget,
    height: size.touchTarget,
    marginLeft: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
