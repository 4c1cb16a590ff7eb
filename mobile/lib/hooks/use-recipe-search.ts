import type { Catalogue } from '@calebasse/core';
import type { RecipeSearch } from '@calebasse/core/search';
import { useEffect, useState } from 'react';
import { loadCatalogueSearch } from '../catalogue-search';

/** Returns `null` until the first index is built. */
export const useRecipeSearch = (catalogue: Catalogue | null): RecipeSearch | null => {
  const [search, setSearch] = useState<RecipeSearch | null>(null);
  useEffect(() => {
    if (!catalogue) return;
    let isCurrent = true;
    void loadCatalogueSearch(catalogue).then((builtSearch) => isCurrent && setSearch(builtSearch));
    return () => {
      isCurrent = false;
    };
  }, [catalogue]);
  return search;
};
