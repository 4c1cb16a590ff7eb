import {
  type Dictionary,
  getGramsPerUnit,
  isLocalMeasure,
  type Locale,
  UNITS,
} from '@calebasse/core';
import {
  type DraftLine,
  isUnitMissing,
  RECIPE_LIMITS,
  setLineText,
} from '@calebasse/core/ingredient-lines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { useCardStyles } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';
import { TextField } from '../ui/TextField';
import { Columns } from './Columns';
import type { FieldErrors } from './field-props';
import { IngredientSuggestions } from './IngredientSuggestions';
import { LocalizedTextField } from './LocalizedTextField';
import { NumberField } from './NumberField';
import { RowControls } from './RowControls';
import { SelectField } from './SelectField';
import type { EditableRow } from './use-editable-rows';
import { useUnitLabel } from './use-unit-label';

const EMPTY_NOTE = { fr: '', en: '' };

interface IngredientLineRowProps {
  row: EditableRow<DraftLine>;
  dictionary: Dictionary;
  locales: readonly Locale[];
  errors: FieldErrors;
  hasAutoFocus: boolean;
  allowsLocalMeasures: boolean;
  /** Reads the typed text, without moving on to a new line. */
  onResolveText: () => void;
  onSubmitText: () => void;
  onSelectEntry: (key: string) => void;
  onCreateEntry?: () => void;
}

export const IngredientLineRow = ({
  row,
  dictionary,
  locales,
  errors,
  hasAutoFocus,
  allowsLocalMeasures,
  onResolveText,
  onSubmitText,
  onSelectEntry,
  onCreateEntry,
}: IngredientLineRowProps): ReactElement => {
  const { localize } = useI18n();
  const t = useFormText();
  const { card } = useCardStyles();
  const getUnitLabel = useUnitLabel();
  const isDesktop = useIsDesktop();
  const { item: line, index, update } = row;
  const ingredient = dictionary.ingredientsByKey.get(line.key ?? '');
  const path = `ingredients.${index}`;
  // On a desktop, the first row's labels head the columns.
  const isLabelHidden = isDesktop && index > 0;
  const addRowNumber = (label: string): string => `${label} ${index + 1}`;
  const name = addRowNumber(t('lines.name'));
  const isBlank = line.text === '' && line.quantity === null;
  const needsUnit = isUnitMissing(line, dictionary);
  const units = UNITS.filter(
    (unit) =>
      (unit === line.unit && !needsUnit) ||
      (isLocalMeasure(unit)
        ? allowsLocalMeasures
        : !ingredient || getGramsPerUnit(ingredient, unit)),
  );
  const suggestions = line.text ? (
    <IngredientSuggestions
      text={line.text}
      dictionary={dictionary}
      onSelect={onSelectEntry}
      onCreateEntry={onCreateEntry}
    />
  ) : null;

  return (
    <View
      testID={`ingredient-line-${index}`}
      style={[layout.tightStack, !isDesktop && [card, styles.phoneCard]]}
    >
      <View style={[styles.fields, isDesktop && styles.desktopFields]}>
        <View style={[layout.tightStack, isDesktop && styles.column]}>
          <TextField
            label={t('lines.name')}
            aria-label={name}
            isLabelHidden={isLabelHidden}
            placeholder={t('lines.example')}
            autoFocus={hasAutoFocus}
            autoCapitalize="none"
            enterKeyHint="next"
            maxLength={RECIPE_LIMITS.textLength}
            value={ingredient ? localize(ingredient.name) : (line.text ?? line.key ?? '')}
            onChangeText={(text) => update(setLineText(line, text))}
            onSubmitEditing={onSubmitText}
            error={ingredient || isBlank ? null : errors[path]}
          />
          {!isDesktop && suggestions}
        </View>
        <View style={isDesktop && styles.column}>
          <Columns isCompact>
            <NumberField
              label={t('lines.amount')}
              aria-label={addRowNumber(t('lines.amount'))}
              isLabelHidden={isLabelHidden}
              placeholder={ingredient && t('lines.toTaste')}
              value={line.quantity}
              selectTextOnFocus
              onBlur={onResolveText}
              onChange={(quantity) => update({ ...line, quantity })}
            />
            <SelectField
              label={t('lines.unit')}
              fullLabel={addRowNumber(t('lines.unit'))}
              isLabelHidden={isLabelHidden}
              options={units}
              getLabel={getUnitLabel}
              value={
                needsUnit || (line.quantity === null && line.unit === 'piece') ? null : line.unit
              }
              error={needsUnit ? t('lines.missingUnit') : undefined}
              onChange={(unit) => update({ ...line, unit })}
            />
          </Columns>
        </View>
        {(isDesktop || line.note) && (
          <View style={isDesktop && styles.notes}>
            <LocalizedTextField
              label={t('lines.note')}
              fullLabel={addRowNumber(t('lines.note'))}
              isLabelHidden={isLabelHidden}
              path={path}
              value={line.note ?? EMPTY_NOTE}
              onChange={(note) => update({ ...line, note })}
              locales={locales}
              errors={errors}
            />
          </View>
        )}
        <RowControls name={name} row={row} isBesideLabels={isDesktop && index === 0}>
          {!isDesktop && !line.note && (
            <IconButton
              tone="plain"
              icon="create-outline"
              label={t('lines.addNote', { name })}
              onPress={() => update({ ...line, note: EMPTY_NOTE })}
            />
          )}
        </RowControls>
      </View>
      {isDesktop && suggestions}
      {(ingredient?.category === 'oils' || line.for_frying) && (
        <View style={layout.wrap}>
          <Chip
            label={t('lines.forFrying')}
            isSelected={line.for_frying ?? false}
            onPress={() => update({ ...line, for_frying: !line.for_frying })}
          />
        </View>
      )}
      {ingredient && <ErrorText message={errors[path]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  phoneCard: { padding: spacing.lg },
  fields: { gap: spacing.sm },
  desktopFields: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  column: { flex: 3 },
  notes: { flex: 5 },
});
