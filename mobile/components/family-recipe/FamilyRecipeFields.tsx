import type { Dictionary } from '@calebasse/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FamilyRecipeForm } from '@/lib/hooks/use-family-recipe-form';
import { useI18n } from '@/lib/i18n/use-i18n';
import { radius } from '@/lib/theme';
import { ArtFields } from '../recipe-form/ArtFields';
import { CountryField, DishTypeField } from '../recipe-form/ClassificationFields';
import { Columns, SideColumnLayout } from '../recipe-form/Columns';
import { DraftPicture } from '../recipe-form/DraftPicture';
import type { FieldErrors } from '../recipe-form/field-props';
import { IngredientLinesField } from '../recipe-form/IngredientLinesField';
import { LocalizedTextField } from '../recipe-form/LocalizedTextField';
import { NumberField } from '../recipe-form/NumberField';
import { StepsField } from '../recipe-form/StepsField';
import { layout } from '../ui/layout-styles';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface FamilyRecipeFieldsProps {
  form: FamilyRecipeForm;
  dictionary: Dictionary;
  errors: FieldErrors;
}

const NO_ADVANCE = { hours: null, text: { fr: '', en: '' } };

export const FamilyRecipeFields = ({
  form: { draft, changeDraft },
  dictionary,
  errors,
}: FamilyRecipeFieldsProps): ReactElement => {
  const { t, locale } = useI18n();
  const shared = { errors, locales: [locale] };
  const advance = draft.advance ?? NO_ADVANCE;
  return (
    <View style={layout.sections}>
      <View style={layout.stack}>
        <LocalizedTextField
          {...shared}
          path="title"
          label={t('family.fields.title')}
          value={draft.title}
          onChange={(title) => changeDraft({ title })}
        />
        <LocalizedTextField
          {...shared}
          isMultiline
          path="summary"
          label={t('family.summary')}
          value={draft.summary}
          onChange={(summary) => changeDraft({ summary })}
        />
        <Columns isCompact>
          <CountryField
            errors={errors}
            value={draft.country}
            onChange={(country) => changeDraft({ country })}
          />
          <DishTypeField
            errors={errors}
            value={draft.dish_type}
            onChange={(dish_type) => changeDraft({ dish_type })}
          />
        </Columns>
        <Columns isCompact>
          <NumberField
            label={t('family.fields.base_servings')}
            error={errors.base_servings}
            value={draft.base_servings}
            onChange={(base_servings) => changeDraft({ base_servings })}
          />
          <NumberField
            isDuration
            label={t('family.fields.total_minutes')}
            error={errors.total_minutes}
            value={draft.total_minutes}
            onChange={(total_minutes) => changeDraft({ total_minutes })}
          />
        </Columns>
      </View>
      <Section title={t('recipe.ingredients')}>
        <Text variant="caption" color="muted">
          {t('family.ingredientsHint')}
        </Text>
        <IngredientLinesField
          {...shared}
          allowsLocalMeasures
          dictionary={dictionary}
          value={draft.ingredients}
          onChange={(ingredients) => changeDraft({ ingredients })}
        />
      </Section>
      <Section title={t('recipe.steps')}>
        <StepsField {...shared} value={draft.steps} onChange={(steps) => changeDraft({ steps })} />
      </Section>
      <Section title={t('family.fields.advance')}>
        <LocalizedTextField
          {...shared}
          isMultiline
          path="advance"
          label={t('family.advanceText')}
          value={advance.text}
          onChange={(text) => changeDraft({ advance: { ...advance, text } })}
        />
        <NumberField
          label={t('family.advanceHours')}
          error={errors.advance}
          value={advance.hours}
          onChange={(hours) => changeDraft({ advance: { ...advance, hours } })}
        />
      </Section>
      <Section title={t('family.picture')}>
        <SideColumnLayout
          side={<DraftPicture draft={draft} detail="full" style={styles.picture} />}
        >
          <ArtFields errors={errors} value={draft.art} onChange={(art) => changeDraft({ art })} />
        </SideColumnLayout>
      </Section>
    </View>
  );
};

const styles = StyleSheet.create({ picture: { aspectRatio: 1.5, borderRadius: radius.card } });
