import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useI18n } from '@/lib/i18n/use-i18n';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Shown when the form's schema rejects this field. */
  errorKey: ParseKeys;
}

export const FormField = <Values extends FieldValues>({
  control,
  name,
  errorKey,
  ...props
}: FormFieldProps<Values>): ReactElement => {
  const { t } = useI18n();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? t(errorKey) : null}
      {...props}
    />
  );
};
