import type { LocalizedText } from '@calebasse/core';
import { RECIPE_LIMITS } from '@calebasse/core/ingredient-lines';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useFormText } from '@/lib/i18n/use-form-text';
import { getTextAreaProps } from '@/lib/platform/text-area';
import { TextField } from '../ui/TextField';
import { Columns } from './Columns';
import type { LocalizedFieldProps } from './field-props';

interface LocalizedTextFieldProps extends LocalizedFieldProps<LocalizedText> {
  label: string;
  /** For screen readers, when `label` alone is ambiguous. */
  fullLabel?: string;
  isLabelHidden?: boolean;
  /** Each language shows `errors["<path>.<locale>"]`. */
  path: string;
  isMultiline?: boolean;
}

/** One text field per language, side by side on a desktop. */
export const LocalizedTextField = ({
  label,
  fullLabel = label,
  isLabelHidden,
  path,
  isMultiline,
  value,
  onChange,
  locales,
  errors,
}: LocalizedTextFieldProps): ReactElement => {
  const t = useFormText();
  const [fieldWidth, setFieldWidth] = useState(0);
  // The longest text sizes every language's field, so that they align.
  const textLength = Math.max(...locales.map((locale) => value[locale].length));
  return (
    <Columns>
      {locales.map((locale) => {
        const addLanguage = (text: string): string =>
          locales.length > 1 ? t(`inLocale.${locale}`, { label: text }) : text;
        return (
          <View
            key={locale}
            onLayout={({ nativeEvent }) => setFieldWidth(nativeEvent.layout.width)}
          >
            <TextField
              {...(isMultiline && getTextAreaProps(textLength, fieldWidth))}
              label={addLanguage(label)}
              aria-label={addLanguage(fullLabel)}
              isLabelHidden={isLabelHidden}
              maxLength={isMultiline ? RECIPE_LIMITS.textLength : RECIPE_LIMITS.titleLength}
              value={value[locale]}
              onChangeText={(text) => onChange({ ...value, [locale]: text })}
              error={errors[`${path}.${locale}`]}
            />
          </View>
        );
      })}
    </Columns>
  );
};
