import { RECIPE_LIMITS } from '@calebasse/core/editor';
import { type ReactElement, useState } from 'react';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import type { FieldProps } from '../../recipe-form/field-props';
import { TextField } from '../../ui/TextField';

const splitAliases = (text: string): string[] =>
  text
    .split(',', RECIPE_LIMITS.aliasCount)
    .map((alias) => alias.trim().slice(0, RECIPE_LIMITS.titleLength))
    .filter(Boolean);

export const AliasesField = ({ value, onChange, errors }: FieldProps<string[]>): ReactElement => {
  const t = useEditorText();
  // Keeps a trailing comma or space on screen while the next name is being typed.
  const [typedText, setTypedText] = useState('');

  const handleChangeText = (text: string): void => {
    setTypedText(text);
    onChange(splitAliases(text));
  };

  return (
    <TextField
      label={t('fields.aliases')}
      hint={t('form.aliasesHint')}
      autoCapitalize="none"
      value={splitAliases(typedText).join() === value.join() ? typedText : value.join(', ')}
      onChangeText={handleChangeText}
      error={errors.aliases}
    />
  );
};
