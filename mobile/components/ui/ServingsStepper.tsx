import { MAX_SERVINGS, MIN_SERVINGS } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size } from '@/lib/theme';
import { IconButton } from './IconButton';
import { layout } from './layout-styles';
import { Text } from './Text';

interface ServingsStepperProps {
  value: number;
  onChange: (value: number) => void;
}

export const ServingsStepper = ({ value, onChange }: ServingsStepperProps): ReactElement => {
  const styles = useStyles();
  const { t } = useI18n();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.fewerPeople')}
        disabled={value <= MIN_SERVINGS}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="label" aria-live="polite" isCentered style={layout.shrink}>
        {t('common.people', { count: value })}
      </Text>
      <IconButton
        icon="add"
        label={t('common.morePeople')}
        disabled={value >= MAX_SERVINGS}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  stepper: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
