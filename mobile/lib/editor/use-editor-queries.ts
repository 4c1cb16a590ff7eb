import type { CallableResults } from '@calebasse/core';
import type { Duplicate, RecipeDraft, RecipeFilter, RecipeRecord } from '@calebasse/core/editor';
import {
  keepPreviousData,
  type QueryKey,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useId } from 'react';
import { useAccount } from '../hooks/use-account';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { readUnsavedWork, type Work } from './unsaved-work';

export const PAGE_SIZE = 25;
/** Long enough for a cold start and a contended transaction. */
export const EDITOR_TIMEOUT_MS = 60_000;

const editorKeys = {
  pages: ['editor', 'page'],
  page: (filter: RecipeFilter, cursor: string | null): QueryKey => [
    ...editorKeys.pages,
    filter,
    cursor,
  ],
  form: (instanceId: string): QueryKey => ['editor', 'form', instanceId],
  duplicates: (identity: object): QueryKey => ['editor', 'duplicates', identity],
};

/** Other editors change this data, so it is neither stored on the device nor reused. */
const UNCACHED_OPTIONS = { persister: undefined, staleTime: 0, gcTime: 0 };

export const useRecipePage = (
  filter: RecipeFilter,
  cursor: string | null,
): UseQueryResult<CallableResults['listRecipes']> => {
  const { api } = useAccount();
  return useQuery({
    ...UNCACHED_OPTIONS,
    queryKey: editorKeys.page(filter, cursor),
    queryFn: () => api.call('listRecipes', { ...filter, cursor, page_size: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
};

export const useRefreshPages = (): (() => void) => {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: editorKeys.pages });
};

export interface InitialFormState {
  /** `null` for a new recipe. */
  record: RecipeRecord | null;
  unsavedWork: Work | undefined;
}

export const useInitialFormState = (id: string | undefined): UseQueryResult<InitialFormState> => {
  const { api, storage } = useAccount();
  return useQuery({
    ...UNCACHED_OPTIONS,
    refetchOnWindowFocus: false,
    queryKey: editorKeys.form(useId()),
    queryFn: async () => ({
      record: id ? await api.call('getRecipe', { recipe_id: id }) : null,
      unsavedWork: await readUnsavedWork(storage, id),
    }),
  });
};

/** Only a warning, so a failed look-up shows nothing. */
export const useDuplicates = ({ id, title, country }: RecipeDraft): Duplicate[] => {
  const { api } = useAccount();
  const identity = { id, title: useDebouncedValue(title), country };
  const { data } = useQuery({
    ...UNCACHED_OPTIONS,
    enabled: Boolean(identity.title.fr || identity.title.en),
    queryKey: editorKeys.duplicates(identity),
    queryFn: () => api.call('findDuplicateRecipes', identity),
  });
  return data?.duplicates ?? [];
};
