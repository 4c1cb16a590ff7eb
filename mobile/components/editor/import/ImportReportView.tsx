import type { ImportedRecipe, ImportReport } from '@calebasse/core/editor';
import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openRecipeForm } from '@/lib/editor/navigation';
import { PAGE_SIZE } from '@/lib/editor/use-editor-queries';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup, useCardStyles } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { RecipeSummaryRow } from '../RecipeSummaryRow';
import { RowCheckbox } from '../RowCheckbox';

interface AcceptedRowProps {
  recipe: ImportedRecipe;
  isStored: boolean;
  isIncluded: boolean;
  onToggle: () => void;
}

interface ImportReportViewProps {
  report: ImportReport;
  skippedRows: number[];
  onToggleRow: (row: number) => void;
}

const AcceptedRow = ({
  recipe,
  isStored,
  isIncluded,
  onToggle,
}: AcceptedRowProps): ReactElement => {
  const { localize } = useI18n();
  const t = useEditorText();
  const { row } = useCardStyles();
  const { id, unparsed_texts, duplicates, notes, updated_fields } = recipe;
  return (
    <View style={row}>
      {!isStored && (
        <RowCheckbox
          label={t('import.include', { title: localize(recipe.title) })}
          isChecked={isIncluded}
          onPress={onToggle}
        />
      )}
      <RecipeSummaryRow recipe={recipe} onPress={isStored ? () => openRecipeForm(id) : undefined}>
        {updated_fields.length > 0 && (
          <Text variant="caption" color="leaf">
            {t('import.updates', {
              fields: updated_fields.map((field) => t(`fields.${field}`)).join(', '),
            })}
          </Text>
        )}
        {notes.map((note) => (
          <Text key={note} variant="caption">
            {t(`import.notes.${note}`)}
          </Text>
        ))}
        {unparsed_texts.length > 0 && (
          <Text variant="caption">
            {t('import.unparsed', { texts: unparsed_texts.join(' · ') })}
          </Text>
        )}
        {duplicates.length > 0 && (
          <Text variant="caption" color="primary">
            {t('import.similar', {
              titles: duplicates.map(({ title }) => localize(title)).join(' · '),
            })}
          </Text>
        )}
      </RecipeSummaryRow>
    </View>
  );
};

export const ImportReportView = ({
  report,
  skippedRows,
  onToggleRow,
}: ImportReportViewProps): ReactElement => {
  const t = useEditorText();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { accepted, ignored_columns } = report;
  const [existing, refused] = partition(
    report.refused,
    ({ reason }) => reason === 'already_exists',
  );
  const isStored = report.recipe_ids.length > 0;
  const count = accepted.length;
  const updatedCount = accepted.filter(({ updated_fields }) => updated_fields.length > 0).length;
  const storedTitle = [
    count > updatedCount && t('import.done', { count: count - updatedCount }),
    updatedCount > 0 && t('import.updated', { count: updatedCount }),
  ]
    .filter(Boolean)
    .join(', ');
  const previewTitle = count === 0 ? t('import.nothingNew') : t('import.ready', { count });

  return (
    <Section title={isStored ? storedTitle : previewTitle}>
      {existing.length > 0 && (
        <Banner icon="copy-outline" title={t('import.existing', { count: existing.length })} />
      )}
      {ignored_columns.length > 0 && (
        <Banner
          tone="notice"
          icon="information-circle-outline"
          title={t('import.ignoredColumns', { columns: ignored_columns.join(', ') })}
        />
      )}
      {refused.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('import.refused', { count: refused.length })}
        >
          {refused.slice(0, visibleCount).map(({ row, title, reason }) => (
            <Text key={row} variant="caption">
              {[t('import.row', { row }), title, t(`import.refusals.${reason}`)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          ))}
        </Banner>
      )}
      <RowGroup>
        {accepted.slice(0, visibleCount).map((recipe) => (
          <AcceptedRow
            key={recipe.id}
            recipe={recipe}
            isStored={isStored}
            isIncluded={!skippedRows.includes(recipe.row)}
            onToggle={() => onToggleRow(recipe.row)}
          />
        ))}
      </RowGroup>
      {Math.max(count, refused.length) > visibleCount && (
        <Button
          tone="link"
          label={t('import.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
};
