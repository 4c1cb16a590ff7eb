import type { Dictionary } from '@calebasse/core';
import {
  type DraftLine,
  RECIPE_LIMITS,
  resolveLine,
  selectIngredient,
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
  /** The catalogue weighs every line, so it offers no measure without a fixed size. */
  allowsLocalMeasures?: boolean;
  /** When given, an unmatched line offers to add its ingredient to the dictionary. */
  onCreateEntry?: (lineIndex: number) => void;
}

export const IngredientLinesField = ({
  value,
  onChange,
  locales,
  errors,
  dictionary,
  allowsLocalMeasures = false,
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

  /** Returns all the lines, with the typed text at `index` spread over its fields. */
  const resolveAt = (index: number): DraftLine[] => {
    const lines = value.flatMap((line, lineIndex) =>
      lineIndex === index ? resolveLine(line, dictionary, noteLocale) : line,
    );
    return lines.length > RECIPE_LIMITS.lineCount ? value : lines;
  };

  const submitLine = ({ item, index }: EditableRow<DraftLine>): void => {
    const lines = resolveAt(index);
    const startsNextLine =
      index === value.length - 1 && lines.length < RECIPE_LIMITS.lineCount && item.text !== '';
    if (startsNextLine) appendBlankLine(lines);
    else onChange(lines);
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
          onSelectEntry={(key) =>
            row.update(selectIngredient(row.item, key, dictionary, noteLocale))
          }
          allowsLocalMeasures={allowsLocalMeasures}
          onResolveText={() => row.item.text && onChange(resolveAt(row.index))}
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
