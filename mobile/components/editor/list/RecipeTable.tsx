import type { RecipeSummary } from '@calebasse/core/editor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openRecipeForm } from '@/lib/editor/navigation';
import type { RecipeList } from '@/lib/editor/use-recipe-list';
import type { Selection } from '@/lib/editor/use-selection';
import { useIsDesktop } from '@/lib/hooks/use-is-desktop';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { Button } from '../../ui/Button';
import { RowGroup, useCardStyles } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { RecipeSummaryRow } from '../RecipeSummaryRow';
import { RowCheckbox } from '../RowCheckbox';

interface RecipeTableProps {
  recipes: RecipeSummary[];
  list: RecipeList;
  selection: Selection;
}

const Pager = ({ recipes, list }: Omit<RecipeTableProps, 'selection'>): ReactElement | null => {
  const t = useEditorText();
  const { offset, totalCount, showPreviousPage, showNextPage } = list;

  if (offset === 0 && totalCount <= recipes.length) return null;
  return (
    <View style={[layout.row, styles.pager]}>
      <Text variant="caption" color="muted" aria-live="polite">
        {t('list.range', { first: offset + 1, last: offset + recipes.length, total: totalCount })}
      </Text>
      <IconButton
        icon="chevron-back"
        label={t('list.previousPage')}
        disabled={!showPreviousPage}
        onPress={showPreviousPage}
      />
      <IconButton
        icon="chevron-forward"
        label={t('list.nextPage')}
        disabled={!showNextPage}
        onPress={showNextPage}
      />
    </View>
  );
};

export const RecipeTable = ({ recipes, list, selection }: RecipeTableProps): ReactElement => {
  const { localize } = useI18n();
  const t = useEditorText();
  const { row } = useCardStyles();
  const isDesktop = useIsDesktop();
  const selectedIds = new Set(selection.recipes.map(({ id }) => id));
  return (
    <>
      <View style={layout.spread}>
        <Button
          tone="quiet"
          label={t('list.selectAll', { count: list.totalCount })}
          isBusy={selection.isSelectingAll || list.isStale}
          onPress={selection.selectAll}
        />
        {isDesktop && <Pager recipes={recipes} list={list} />}
      </View>
      <RowGroup>
        {recipes.map((recipe) => (
          <View key={recipe.id} testID="editor-row" style={[row, styles.row]}>
            <RowCheckbox
              label={t('list.select', { title: localize(recipe.title) })}
              isChecked={selectedIds.has(recipe.id)}
              isDisabled={list.isStale}
              onPress={() => selection.toggleRecipe(recipe)}
            />
            <RecipeSummaryRow recipe={recipe} onPress={() => openRecipeForm(recipe.id)} />
          </View>
        ))}
      </RowGroup>
      <Pager recipes={recipes} list={list} />
    </>
  );
};

const styles = StyleSheet.create({
  pager: { marginLeft: 'auto' },
  row: { gap: spacing.xxs },
});
