import type { RecipeFilter } from '@calebasse/core/editor';
import { type ReactElement, useState } from 'react';
import { openImport, openRecipeForm } from '@/lib/editor/navigation';
import { useRecipeList } from '@/lib/editor/use-recipe-list';
import { useSelection } from '@/lib/editor/use-selection';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { SideColumnLayout } from '../../recipe-form/Columns';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { PendingState } from '../../ui/PendingState';
import { EditorScreen } from '../EditorScreen';
import { RecipeFilters } from './RecipeFilters';
import { RecipeTable } from './RecipeTable';
import { SelectionBar } from './SelectionBar';

export const RecipeListView = (): ReactElement => {
  const t = useEditorText();
  const [filter, setFilter] = useState<RecipeFilter>({});
  const list = useRecipeList(filter);
  const selection = useSelection(filter);
  const HeaderButton = useIsDesktop() ? Button : IconButton;
  const { data: page, totalCount } = list;

  return (
    <EditorScreen
      title={t('list.title')}
      caption={page ? t('list.recipeCount', { count: totalCount }) : undefined}
      headerControls={
        <>
          <HeaderButton
            tone="secondary"
            icon="cloud-upload-outline"
            label={t('list.import')}
            onPress={openImport}
          />
          <HeaderButton
            tone="primary"
            icon="add"
            label={t('list.create')}
            onPress={() => openRecipeForm()}
          />
        </>
      }
      contentId={list.offset}
      footer={selection.recipes.length > 0 && <SelectionBar selection={selection} />}
    >
      <SideColumnLayout
        side={<RecipeFilters filter={filter} onChange={setFilter} counts={page?.counts} />}
      >
        {!page && <PendingState reason={list.pendingReason} />}
        {page && totalCount > 0 && (
          <RecipeTable recipes={page.recipes} list={list} selection={selection} />
        )}
        {page && totalCount === 0 && (
          <EmptyState icon="book-outline" title={t('list.emptyTitle')} hint={t('list.emptyHint')}>
            <Button tone="link" label={t('list.clearFilters')} onPress={() => setFilter({})} />
          </EmptyState>
        )}
      </SideColumnLayout>
    </EditorScreen>
  );
};
