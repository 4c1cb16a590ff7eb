import { type Catalogue, LOCALES } from '@calebasse/core';
import { assignIngredient } from '@calebasse/core/ingredient-lines';
import { type ReactElement, useState } from 'react';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { SideColumnLayout } from '../../recipe-form/Columns';
import { IngredientLinesField } from '../../recipe-form/IngredientLinesField';
import { LocalizedTextField } from '../../recipe-form/LocalizedTextField';
import { NumberField } from '../../recipe-form/NumberField';
import { PictureField } from '../../recipe-form/PictureField';
import { StepsField } from '../../recipe-form/StepsField';
import { Section } from '../../ui/Section';
import { DictionaryEntrySheet } from './DictionaryEntrySheet';
import { FactsSection } from './FactsSection';
import type { DraftFieldsProps } from './GeneralFields';

const EMPTY_ADVANCE = { hours: null, text: { fr: '', en: '' } };

export const ContentSections = ({
  draft,
  onChange,
  errors,
  catalogue,
}: DraftFieldsProps & { catalogue: Catalogue }): ReactElement => {
  const { dictionary } = catalogue;
  const t = useEditorText();
  const [entryLineIndex, setEntryLineIndex] = useState<number | null>(null);
  const advance = draft.advance ?? EMPTY_ADVANCE;

  const handleEntryAdded = (key: string): void => {
    const ingredients = draft.ingredients.map((line, index) =>
      index === entryLineIndex ? assignIngredient(line, key) : line,
    );
    onChange({ ingredients });
    setEntryLineIndex(null);
  };

  return (
    <>
      <Section title={t('fields.ingredients')}>
        <IngredientLinesField
          value={draft.ingredients}
          onChange={(ingredients) => onChange({ ingredients })}
          locales={LOCALES}
          errors={errors}
          dictionary={dictionary}
          onCreateEntry={setEntryLineIndex}
        />
      </Section>
      <Section title={t('fields.advance')}>
        <SideColumnLayout
          side={
            <NumberField
              label={t('form.advanceHours')}
              hint={t('form.advanceHint')}
              value={advance.hours}
              onChange={(hours) => onChange({ advance: { ...advance, hours } })}
              error={errors['advance.hours']}
            />
          }
        >
          <LocalizedTextField
            isMultiline
            label={t('form.advanceText')}
            path="advance"
            value={advance.text}
            onChange={(text) => onChange({ advance: { ...advance, text } })}
            locales={LOCALES}
            errors={errors}
          />
        </SideColumnLayout>
      </Section>
      <Section title={t('fields.steps')}>
        <StepsField
          value={draft.steps}
          onChange={(steps) => onChange({ steps })}
          locales={LOCALES}
          errors={errors}
        />
      </Section>
      <FactsSection draft={draft} onChange={onChange} errors={errors} catalogue={catalogue} />
      <Section title={t('fields.art')}>
        <PictureField
          recipeId={draft.id}
          country={draft.country}
          value={draft}
          onChange={onChange}
          errors={errors}
        />
      </Section>
      {entryLineIndex !== null && (
        <DictionaryEntrySheet
          dictionary={dictionary}
          onAdded={handleEntryAdded}
          onClose={() => setEntryLineIndex(null)}
        />
      )}
    </>
  );
};
