import { parseMinutes, parseNumber } from '@calebasse/core/ingredient-lines';
import { type ReactElement, useState } from 'react';
import { formatNumber } from '@/lib/i18n/format';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { TextField, type TextFieldProps } from '../ui/TextField';

const MAX_NUMBER_LENGTH = 8;
const MAX_DURATION_LENGTH = 20;

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  /** Receives `null` for an empty field, and -1, which no schema accepts, for other text. */
  onChange: (value: number | null) => void;
  /** The value is in minutes, and may be typed as "1h30". */
  isDuration?: boolean;
}

const INVALID_VALUE = -1;

export const NumberField = ({
  value,
  onChange,
  error,
  isDuration,
  ...props
}: NumberFieldProps): ReactElement => {
  const i18n = useI18n();
  const t = useFormText();
  // Keeps "1," on screen while "1,5" is being typed.
  const [typedText, setTypedText] = useState('');
  const formattedValue = value === null || value === INVALID_VALUE ? '' : formatNumber(value, i18n);

  const parseInput = (text: string): number | null =>
    text.trim() === '' ? null : ((isDuration ? parseMinutes : parseNumber)(text) ?? INVALID_VALUE);

  const handleChangeText = (text: string): void => {
    setTypedText(text);
    onChange(parseInput(text));
  };

  return (
    <TextField
      inputMode={isDuration ? 'text' : 'decimal'}
      maxLength={isDuration ? MAX_DURATION_LENGTH : MAX_NUMBER_LENGTH}
      value={parseInput(typedText) === value ? typedText : formattedValue}
      onChangeText={handleChangeText}
      error={value === INVALID_VALUE ? t(isDuration ? 'notADuration' : 'notANumber') : error}
      {...props}
    />
  );
};
