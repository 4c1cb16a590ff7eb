import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { size, useColors } from '@/lib/theme';
import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout-styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  detail?: string;
  isBusy?: boolean;
  isDestructive?: boolean;
}

export const ActionRow = ({
  label,
  onPress,
  icon,
  detail,
  isBusy,
  isDestructive,
}: ActionRowProps): ReactElement => {
  const { row } = useCardStyles();
  const colors = useColors();
  const color = isDestructive ? 'danger' : 'ink';
  return (
    <Touchable aria-busy={isBusy} onPress={isBusy ? undefined : onPress} style={row}>
      {icon && <Icon name={icon} color={color} />}
      <View style={layout.fill}>
        <Text variant="strong" color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="chevron-forward" color="muted" size={size.iconSmall} />
      )}
    </Touchable>
  );
};
