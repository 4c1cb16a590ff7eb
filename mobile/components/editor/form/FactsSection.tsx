import {
  type Catalogue,
  FREQUENCIES,
  MAX_KEEPS_DAYS,
  MAX_LINKED_RECIPE_COUNT,
  OCCASIONS,
} from '@calebasse/core';
import { canBePairing } from '@calebasse/core/catalogue';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ChipGroup } from '../../recipe-form/ClassificationFields';
import { Columns } from '../../recipe-form/Columns';
import { SelectField } from '../../recipe-form/SelectField';
import { Chip, ChipList } from '../../ui/Chip';
import { Section } from '../../ui/Section';
import type { DraftFieldsProps } from './GeneralFields';
import { MarkedLinesField } from './MarkedLinesField';
import { RecipeLinksField } from './RecipeLinksField';
import { StarchPartFields } from './StarchPartFields';

const KEEPS_OPTIONS = range(MAX_KEEPS_DAYS + 1).map(String);

/** How households cook the dish. The markers of lines and steps are chosen here too. */
export const FactsSection = (props: DraftFieldsProps & { catalogue: Catalogue }): ReactElement => {
  const { draft, onChange, errors, catalogue } = props;
  const i18n = useI18n();
  const t = useEditorText();
  return (
    <Section title={t('facts.title')}>
      <Columns>
        <SelectField
          label={t('fields.frequency')}
          options={FREQUENCIES}
          getLabel={(frequency) => i18n.t(`frequencies.${frequency}`)}
          value={draft.frequency}
          onChange={(frequency) => onChange({ frequency })}
        />
        <SelectField
          label={t('fields.keeps_days')}
          options={KEEPS_OPTIONS}
          getLabel={(days) =>
            days === '0' ? t('facts.eatenAtOnce') : t('facts.days', { count: Number(days) })
          }
          value={String(draft.keeps_days)}
          onChange={(days) => onChange({ keeps_days: Number(days) })}
        />
        <ChipGroup label={t('facts.freezer')}>
          <Chip
            label={t('fields.freezes')}
            isSelected={draft.freezes}
            onPress={() => onChange({ freezes: !draft.freezes })}
          />
        </ChipGroup>
      </Columns>
      <ChipGroup label={t('fields.occasions')}>
        <ChipList
          values={OCCASIONS}
          selectedValues={draft.occasions}
          getLabel={(occasion) => i18n.t(`occasions.${occasion}`)}
          onChange={(occasions) => onChange({ occasions })}
        />
      </ChipGroup>
      <Columns>
        <MarkedLinesField
          marker="optional"
          draft={draft}
          onChange={onChange}
          dictionary={catalogue.dictionary}
        />
        <RecipeLinksField
          label={t('fields.pairing_ids')}
          draft={draft}
          catalogue={catalogue}
          canLink={canBePairing}
          maxCount={MAX_LINKED_RECIPE_COUNT}
          values={draft.pairing_ids}
          onChange={(pairing_ids) => onChange({ pairing_ids })}
          error={errors.pairing_ids}
        />
        <RecipeLinksField
          label={t('fields.same_dish_id')}
          draft={draft}
          catalogue={catalogue}
          canLink={({ country, same_dish_id }) => country !== draft.country && !same_dish_id}
          maxCount={1}
          values={draft.same_dish_id ? [draft.same_dish_id] : []}
          onChange={([id]) => onChange({ same_dish_id: id ?? null })}
          error={errors.same_dish_id}
        />
      </Columns>
      <StarchPartFields {...props} />
    </Section>
  );
};
