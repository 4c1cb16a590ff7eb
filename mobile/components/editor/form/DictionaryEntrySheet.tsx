import { CATEGORIES, DIET_TAGS, type Dictionary, ingredientSchema, LOCALES } from '@calebasse/core';
import chunk from 'lodash/chunk';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { NUTRIENT_FIELDS, useEntryForm } from '@/lib/editor/use-entry-form';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ChipGroup } from '../../recipe-form/ClassificationFields';
import { Columns } from '../../recipe-form/Columns';
import { LocalizedTextField } from '../../recipe-form/LocalizedTextField';
import { NumberField } from '../../recipe-form/NumberField';
import { SelectField } from '../../recipe-form/SelectField';
import { useUnitLabel } from '../../recipe-form/use-unit-label';
import { Button } from '../../ui/Button';
import { Chip, ChipList, RemovableChip } from '../../ui/Chip';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { AliasesField } from './AliasesField';
import { IngredientKeysField } from './IngredientKeysField';
import { LocalNamesField } from './LocalNamesField';
import { SaleFields } from './SaleFields';

const NAME_FIELDS = ['name', 'plural'] as const;

type NumberFieldName =
  (typeof NUTRIENT_FIELDS)[number] | 'unitGrams' | 'spoonGrams' | 'minCookMinutes';

interface DictionaryEntrySheetProps {
  dictionary: Dictionary;
  onAdded: (key: string) => void;
  onClose: () => void;
}

export const DictionaryEntrySheet = ({
  dictionary,
  onAdded,
  onClose,
}: DictionaryEntrySheetProps): ReactElement => {
  const i18n = useI18n();
  const t = useEditorText();
  const getUnitLabel = useUnitLabel();
  const { values, changeValues, hasChanges, errors, isSubmitting, submit } = useEntryForm(
    dictionary,
    onAdded,
  );
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const familyNames = new Map(
    dictionary.families.map(({ key, name }) => [key, i18n.localize(name)]),
  );

  const getFamilyName = (key: string): string => familyNames.get(key) ?? key;
  const toggleFamily = (key: string): void =>
    changeValues({ families: xor(values.families, [key]) });
  const renderNumberField = (field: NumberFieldName, placeholder?: string): ReactElement => (
    <NumberField
      key={field}
      label={t(`entry.${field}`)}
      placeholder={placeholder}
      value={values[field]}
      onChange={(value) => changeValues({ [field]: value })}
      error={errors[field]}
    />
  );
  const renderKeysField = (field: 'components' | 'substitutes' | 'cheaper'): ReactElement => (
    <IngredientKeysField
      label={t(`entry.${field}`)}
      dictionary={dictionary}
      values={values[field]}
      onChange={(keys) => changeValues({ [field]: keys })}
      error={errors[field]}
    />
  );

  return (
    <Sheet
      title={t('entry.title')}
      onClose={hasChanges ? () => setIsConfirmingClose(true) : onClose}
    >
      {NAME_FIELDS.map((field) => (
        <LocalizedTextField
          key={field}
          label={t(`entry.${field}`)}
          path={field}
          value={values[field]}
          onChange={(text) => changeValues({ [field]: text })}
          locales={LOCALES}
          errors={errors}
        />
      ))}
      <AliasesField
        value={values.aliases}
        onChange={(aliases) => changeValues({ aliases })}
        errors={errors}
      />
      <LocalNamesField
        value={values.localNames}
        onChange={(localNames) => changeValues({ localNames })}
        errors={errors}
      />
      <ChipGroup label={i18n.t('recipe.contains')}>
        <ChipList
          values={DIET_TAGS}
          selectedValues={values.contains}
          getLabel={(tag) => i18n.t(`diet.tags.${tag}`)}
          onChange={(contains) => changeValues({ contains })}
        />
      </ChipGroup>
      <Text variant="caption" color="muted">
        {t('entry.containsHint')}
      </Text>
      {renderKeysField('components')}
      <SelectField
        label={t('entry.families')}
        options={xor([...familyNames.keys()], values.families)}
        getLabel={getFamilyName}
        value={null}
        onChange={toggleFamily}
      />
      {values.families.map((key) => (
        <RemovableChip key={key} label={getFamilyName(key)} onRemove={() => toggleFamily(key)} />
      ))}
      <Text variant="eyebrow" color="primary">
        {t('entry.market')}
      </Text>
      <Columns isCompact>
        <SelectField
          label={t('entry.category')}
          options={CATEGORIES}
          getLabel={(category) => i18n.t(`categories.${category}`)}
          value={values.category}
          onChange={(category) => changeValues({ category })}
          error={errors.category}
        />
        <SelectField
          label={t('entry.unit')}
          options={ingredientSchema.shape.unit.options}
          getLabel={getUnitLabel}
          value={values.unit}
          onChange={(unit) => changeValues({ unit })}
        />
      </Columns>
      {values.unit !== 'g' && renderNumberField('unitGrams')}
      {renderNumberField('spoonGrams', t('entry.optional'))}
      <SaleFields value={values.sold} onChange={(sold) => changeValues({ sold })} errors={errors} />
      {renderKeysField('cheaper')}
      <Text variant="eyebrow" color="primary">
        {t('entry.kitchen')}
      </Text>
      {renderNumberField('minCookMinutes', t('entry.optional'))}
      {values.minCookMinutes !== null && (
        <LocalizedTextField
          isMultiline
          label={t('entry.cookFirst')}
          path="cookFirst"
          value={values.cookFirst}
          onChange={(cookFirst) => changeValues({ cookFirst })}
          locales={LOCALES}
          errors={errors}
        />
      )}
      <ErrorText message={errors.cookFirst} />
      {renderKeysField('substitutes')}
      <Text variant="eyebrow" color="primary">
        {t('entry.nutrients')}
      </Text>
      {chunk(NUTRIENT_FIELDS, 2).map((fields) => (
        <Columns key={fields[0]} isCompact>
          {fields.map((field) => renderNumberField(field))}
        </Columns>
      ))}
      <Chip
        label={t('entry.starch')}
        isSelected={values.starch}
        onPress={() => changeValues({ starch: !values.starch })}
      />
      <ErrorText message={errors.form} />
      <Button isLarge label={t('entry.submit')} isBusy={isSubmitting} onPress={submit} />
      {isConfirmingClose && (
        <ConfirmSheet
          isDestructive
          title={i18n.t('common.discardTitle')}
          message={i18n.t('common.discardHint')}
          confirmLabel={i18n.t('common.discard')}
          onConfirm={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </Sheet>
  );
};
