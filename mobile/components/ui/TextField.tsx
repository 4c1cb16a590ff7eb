import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStylesHook, radius, size, spacing, typography, useColors } from '@/lib/theme';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout-styles';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconName;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  accessory,
  onBlur,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layout.tightStack}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xxl,
    paddingRight: size.ring,
    borderRadius: radius.sheet,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  multiline: { borderRadius: radius.card },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: size.border,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.field,
    paddingVertical: spacing.lg,
    paddingRight: spacing.sm,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
