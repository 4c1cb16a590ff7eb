import {
  BULK_ACTIONS,
  type BulkAction,
  canApplyAction,
  type RecipeSummary,
} from '@calebasse/core/editor';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Selection } from '@/lib/editor/use-selection';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { ActionBar } from '../EditorScreen';
import { BulkActionSheet } from './BulkActionSheet';
import { ExportSheet } from './ExportSheet';

export const SelectionBar = ({
  selection: { recipes, clear },
}: {
  selection: Selection;
}): ReactElement => {
  const t = useEditorText();
  const [openSheet, setOpenSheet] = useState<BulkAction | 'export' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const listTargets = (action: BulkAction): RecipeSummary[] =>
    recipes.filter(({ status }) => canApplyAction(action, status));

  return (
    <ActionBar
      status={
        <View style={layout.row}>
          <IconButton tone="quiet" icon="close" label={t('list.clearSelection')} onPress={clear} />
          <Text variant="strong" aria-live="polite">
            {t('list.selectedCount', { count: recipes.length })}
          </Text>
        </View>
      }
    >
      <Button
        tone="secondary"
        label={t('export.title')}
        onPress={() => setOpenSheet('export')}
        style={layout.grow}
      />
      {BULK_ACTIONS.filter((action) => listTargets(action).length > 0)
        .reverse()
        .map((action) => (
          <Button
            key={action}
            tone={action === 'retire' || action === 'delete' ? 'secondary' : 'primary'}
            label={t(`actions.${action}`)}
            onPress={() => setOpenSheet(action)}
            style={layout.grow}
          />
        ))}
      {openSheet === 'export' && (
        <ExportSheet recipeIds={recipes.map(({ id }) => id)} onClose={closeSheet} />
      )}
      {openSheet && openSheet !== 'export' && (
        <BulkActionSheet
          action={openSheet}
          recipes={listTargets(openSheet)}
          onClose={(hasStarted) => (hasStarted ? clear() : closeSheet())}
        />
      )}
    </ActionBar>
  );
};
