import { type Catalogue, LOCALES, MAX_LINKED_RECIPE_COUNT, type RecipeCard } from '@calebasse/core';
import { isStarchSide } from '@calebasse/core/catalogue';
import { type ReactElement, useState } from 'react';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useFormText } from '@/lib/i18n/use-form-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Columns } from '../../recipe-form/Columns';
import { LocalizedTextField } from '../../recipe-form/LocalizedTextField';
import { ErrorText } from '../../ui/ErrorText';
import { Text } from '../../ui/Text';
import type { DraftFieldsProps } from './GeneralFields';
import { MarkedLinesField } from './MarkedLinesField';
import { MarkedRowsField } from './MarkedRowsField';
import { RecipeLinksField } from './RecipeLinksField';

export const StarchPartFields = ({
  draft,
  onChange,
  errors,
  catalogue,
}: DraftFieldsProps & { catalogue: Catalogue }): ReactElement => {
  const { localize } = useI18n();
  const t = useEditorText();
  const formText = useFormText();
  const part = draft.starch_part;
  // Keeps the typed title and the alternatives while one side is exchanged for another.
  const [removedPart, setRemovedPart] = useState<typeof part>(null);
  const hasMarkers = [...draft.ingredients, ...draft.steps].some((row) => row.for_starch);
  const linkProps = {
    draft,
    catalogue,
    canLink: (card: RecipeCard): boolean =>
      card.id !== part?.side_id && isStarchSide(card, catalogue.dictionary),
  };

  const handleSideChange = ([side_id]: string[]): void => {
    const dish_title = removedPart?.dish_title ?? draft.title;
    const alternative_ids = removedPart?.alternative_ids.filter((id) => id !== side_id) ?? [];
    setRemovedPart(part);
    onChange({ starch_part: side_id ? { side_id, dish_title, alternative_ids } : null });
  };

  return (
    <>
      <Text variant="eyebrow" color="primary">
        {t('fields.starch_part')}
      </Text>
      <Text variant="caption" color="muted">
        {t('facts.starchHint')}
      </Text>
      <Columns>
        <RecipeLinksField
          {...linkProps}
          label={t('facts.starchSide')}
          maxCount={1}
          values={part ? [part.side_id] : []}
          onChange={handleSideChange}
        />
        {part && (
          <RecipeLinksField
            {...linkProps}
            label={t('facts.starchAlternatives')}
            maxCount={MAX_LINKED_RECIPE_COUNT}
            values={part.alternative_ids}
            onChange={(alternative_ids) => onChange({ starch_part: { ...part, alternative_ids } })}
          />
        )}
      </Columns>
      {(part || hasMarkers) && (
        <Columns>
          <MarkedLinesField
            marker="for_starch"
            draft={draft}
            onChange={onChange}
            dictionary={catalogue.dictionary}
          />
          <MarkedRowsField
            label={t('facts.starchSteps')}
            rows={draft.steps}
            marker="for_starch"
            describeRow={({ text }, index) => ({
              label: formText('steps.name', { number: index + 1 }),
              detail: localize(text),
            })}
            onChange={(steps) => onChange({ steps })}
          />
        </Columns>
      )}
      <ErrorText message={errors.starch_part} />
      {part && (
        <LocalizedTextField
          label={t('facts.dishTitle')}
          path="starch_part.dish_title"
          value={part.dish_title}
          onChange={(dish_title) => onChange({ starch_part: { ...part, dish_title } })}
          locales={LOCALES}
          errors={errors}
        />
      )}
      <ErrorText message={errors['starch_part.dish_title']} />
    </>
  );
};
