import type { CallableResults } from '@calebasse/core';
import type { RecipeFilter } from '@calebasse/core/editor';
import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';
import { useState } from 'react';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { type Loadable, usePendingReason } from '../hooks/use-live-data';
import { PAGE_SIZE, useRecipePage } from './use-editor-queries';

export interface RecipeList extends Loadable<CallableResults['listRecipes']> {
  /** True while the rows on screen belong to an earlier filter or page. */
  isStale: boolean;
  /** How many recipes match the filter, on all pages. */
  totalCount: number;
  /** How many matches precede this page. */
  offset: number;
  showPreviousPage?: () => void;
  showNextPage?: () => void;
}

export const useRecipeList = (typedFilter: RecipeFilter): RecipeList => {
  const typedQuery = typedFilter.query ?? '';
  const filter = { ...typedFilter, query: useDebouncedValue(typedQuery) };
  const [paging, setPaging] = useState({ filter, cursors: [] as string[] });
  // A new filter starts again from its first page.
  const cursors = isEqual(paging.filter, filter) ? paging.cursors : [];
  const { data, error, isPlaceholderData } = useRecipePage(filter, cursors.at(-1) ?? null);
  const isStale = isPlaceholderData || filter.query !== typedQuery;
  const nextCursor = isStale ? null : data?.next_cursor;
  const counts = data?.counts ?? { draft: 0, verified: 0, retired: 0 };

  // A status change can empty a later page.
  const isPastLastPage = !isStale && data?.recipes.length === 0;
  if (paging.cursors.length > 0 && (cursors.length === 0 || isPastLastPage)) {
    setPaging({ filter, cursors: [] });
  }

  return {
    data: error ? null : (data ?? null),
    pendingReason: usePendingReason(error),
    isStale,
    totalCount: filter.status ? counts[filter.status] : sum(Object.values(counts)),
    offset: cursors.length * PAGE_SIZE,
    showPreviousPage:
      cursors.length > 0 ? () => setPaging({ filter, cursors: cursors.slice(0, -1) }) : undefined,
    showNextPage: nextCursor
      ? () => setPaging({ filter, cursors: [...cursors, nextCursor] })
      : undefined,
  };
};
