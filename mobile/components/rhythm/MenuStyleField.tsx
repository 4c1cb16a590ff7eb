import { MENU_STYLES, type MenuStyle } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout-styles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const MenuStyleField = ({
  value,
  onChange,
}: {
  value: MenuStyle;
  onChange: (style: MenuStyle) => void;
}): ReactElement => {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('rhythm.style')} style={layout.tightStack}>
      {MENU_STYLES.map((style) => (
        <Touchable
          key={style}
          role="radio"
          aria-checked={style === value}
          onPress={() => onChange(style)}
          style={[layout.row, styles.option, style === value && styles.selected]}
        >
          <View style={layout.fill}>
            <Text variant="label">{t(`rhythm.styles.${style}.label`)}</Text>
            <Text variant="caption" color="muted">
              {t(`rhythm.styles.${style}.detail`)}
            </Text>
          </View>
          <View style={styles.mark}>
            {style === value && <Icon name="checkmark-circle" color="primary" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  option: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.thumbnail,
    borderWidth: size.ring,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  mark: { width: size.icon },
}));
