import { LOCALES } from '@calebasse/core';
import { RECIPE_LIMITS, type RecipeDraft } from '@calebasse/core/editor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import {
  ChipGroup,
  CountryField,
  DishTypeField,
  MealsField,
} from '../../recipe-form/ClassificationFields';
import { Columns } from '../../recipe-form/Columns';
import type { FieldErrors } from '../../recipe-form/field-props';
import { LocalizedTextField } from '../../recipe-form/LocalizedTextField';
import { NumberField } from '../../recipe-form/NumberField';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout-styles';
import { TextField } from '../../ui/TextField';
import { AliasesField } from './AliasesField';

export interface DraftFieldsProps {
  draft: RecipeDraft;
  onChange: (changes: Partial<RecipeDraft>) => void;
  errors: FieldErrors;
}

const TEXT_FIELDS = ['title', 'summary'] as const;
const NUMBER_FIELDS = ['base_servings', 'total_minutes'] as const;

export const GeneralFields = ({ draft, onChange, errors }: DraftFieldsProps): ReactElement => {
  const t = useEditorText();
  return (
    <View style={layout.stack}>
      {TEXT_FIELDS.map((field) => (
        <LocalizedTextField
          key={field}
          label={t(`fields.${field}`)}
          path={field}
          isMultiline={field === 'summary'}
          value={draft[field]}
          onChange={(text) => onChange({ [field]: text })}
          locales={LOCALES}
          errors={errors}
        />
      ))}
      <Columns>
        <Columns isCompact>
          <CountryField
            value={draft.country}
            onChange={(country) => onChange({ country })}
            errors={errors}
          />
          <DishTypeField
            value={draft.dish_type}
            onChange={(dish_type) => onChange({ dish_type })}
            errors={errors}
          />
        </Columns>
        <Columns isCompact>
          {NUMBER_FIELDS.map((field) => (
            <NumberField
              key={field}
              label={t(`fields.${field}`)}
              isDuration={field === 'total_minutes'}
              value={draft[field]}
              onChange={(value) => onChange({ [field]: value })}
              error={errors[field]}
            />
          ))}
        </Columns>
      </Columns>
      <Columns>
        <MealsField
          value={draft.meal_slots}
          onChange={(meal_slots) => onChange({ meal_slots })}
          errors={errors}
        />
        <ChipGroup label={t('form.occasion')}>
          <Chip
            label={t('fields.is_festive')}
            isSelected={draft.is_festive}
            onPress={() => onChange({ is_festive: !draft.is_festive })}
          />
        </ChipGroup>
      </Columns>
      <Columns>
        <AliasesField
          value={draft.aliases}
          onChange={(aliases) => onChange({ aliases })}
          errors={errors}
        />
        <TextField
          label={t('fields.source')}
          hint={t('form.sourceHint')}
          maxLength={RECIPE_LIMITS.textLength}
          value={draft.source}
          onChangeText={(source) => onChange({ source })}
        />
      </Columns>
    </View>
  );
};
