import { parseNumber } from '@calebasse/core/ingredient-lines';
import { type ReactElement, useState } from 'react';
import { formatNumber } from '@/lib/i18n/format';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { TextField, type TextFieldProps } from '../ui/TextField';

const MAX_NUMBER_LENGTH = 8;

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  /** Receives `null` for an empty field, and -1, which no schema accepts, for other text. */
  onChange: (value: number | null) => void;
}

const INVALID_VALUE = -1;

const parseInput = (text: string): number | null =>
  text.trim() === '' ? null : (parseNumber(text) ?? INVALID_VALUE);

export const NumberField = ({
  value,
  onChange,
  error,
  ...props
}: NumberFieldProps): ReactElement => {
  const i18n = useI18n();
  const t = useFormText();
  // Keeps "1," on screen while "1,5" is being typed.
  const [typedText, setTypedText] = useState('');
  const formattedValue = value === null ? '' : formatNumber(value, i18n);

  const handleChangeText = (text: string): void => {
    setTypedText(text);
    onChange(parseInput(text));
  };

  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_NUMBER_LENGTH}
      value={parseInput(typedText) === value ? typedText : formattedValue}
      onChangeText={handleChangeText}
      error={value === INVALID_VALUE ? t('notANumber') : error}
      {...props}
    />
  );
};
