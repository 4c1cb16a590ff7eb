import type { Dictionary } from '@calebasse/core';
import {
  assignIngredient,
  type DraftLine,
  parseIngredientLine,
  RECIPE_LIMITS,
} from '@calebasse/core/ingredient-lines';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout-styles';
import type { LocalizedFieldProps } from './field-props';
import { IngredientLineRow } from './IngredientLineRow';
import { type EditableRow, useEditableRows } from './use-editable-rows';

const BLANK_LINE: DraftLine = { key: null, quantity: null, unit: 'piece', text: '' };

interface IngredientLinesFieldProps extends LocalizedFieldProps<DraftLine[]> {
  dictionary: Dictionary;
  /** When given, an unmatched line offers to add its ingredient to the dictionary. */
  onCreateEntry?: (lineIndex: number) => void;
}

export const IngredientLinesField = ({
  value,
  onChange,
  locales,
  errors,
  dictionary,
  onCreateEntry,
}: IngredientLinesFieldProps): ReactElement => {
  const { locale } = useI18n();
  const t = useFormText();
  const rows = useEditableRows(value, onChange, RECIPE_LIMITS.lineCount);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const noteLocale = locales.includes(locale) ? locale : (locales[0] ?? locale);
  const canAddLine = value.length < RECIPE_LIMITS.lineCount;

  const appendBlankLine = (lines: DraftLine[]): void => {
    setAddedIndex(lines.length);
    onChange([...lines, BLANK_LINE]);
  };

  /** Spreads a line's typed text over its fields. `chosenKey` overrides the parser's entry. */
  const resolveLine = (line: DraftLine, chosenKey?: string): DraftLine => {
    const parsed = parseIngredientLine(line.text ?? '', dictionary, noteLocale);
    const key = chosenKey ?? parsed.key;
    const { note, for_frying } = parsed;
    if (!key) return line;
    return {
      ...assignIngredient(line, key),
      ...(note && { note }),
      ...(for_frying && { for_frying }),
    };
  };

  const submitLine = ({ item, index, update }: EditableRow<DraftLine>): void => {
    const line = resolveLine(item);
    const startsNextLine = index === value.length - 1 && canAddLine && line.text !== '';
    if (startsNextLine) appendBlankLine([...value.slice(0, index), line]);
    else update(line);
  };

  return (
    <View style={layout.stack}>
      <ErrorText message={errors.ingredients} />
      {rows.map((row) => (
        <IngredientLineRow
          key={row.key}
          row={row}
          dictionary={dictionary}
          locales={locales}
          errors={errors}
          hasAutoFocus={row.index === addedIndex}
          onSubmitText={() => submitLine(row)}
          onSelectEntry={(key) => row.update(resolveLine(row.item, key))}
          onCreateEntry={onCreateEntry && (() => onCreateEntry(row.index))}
        />
      ))}
      <View style={layout.wrap}>
        <Button
          tone="tinted"
          icon="add"
          label={t('lines.add')}
          isDisabled={!canAddLine}
          onPress={() => appendBlankLine(value)}
        />
      </View>
    </View>
  );
};
