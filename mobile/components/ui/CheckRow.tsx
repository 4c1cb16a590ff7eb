import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCardStyles } from './Card';
import { CheckMark } from './CheckMark';
import { layout } from './layout-styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckRowProps {
  label: string;
  detail?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export const CheckRow = ({ label, detail, isChecked, onChange }: CheckRowProps): ReactElement => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={useCardStyles().row}
  >
    <View style={layout.fill}>
      <Text variant="strong">{label}</Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
    <CheckMark isChecked={isChecked} />
  </Touchable>
);
