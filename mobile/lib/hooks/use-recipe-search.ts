import type { Catalogue } from '@calebasse/core';
import { createRecipeSearch, type RecipeSearch } from '@calebasse/core/search';
import chunk from 'lodash/chunk';
import { useEffect, useState } from 'react';

/** Small enough that typing and scrolling stay responsive while the index is built. */
const CARDS_PER_TASK = 60;

const searchesByCatalogue = new WeakMap<Catalogue, Promise<RecipeSearch>>();

const buildSearch = async ({ cards, dictionary }: Catalogue): Promise<RecipeSearch> => {
  const search = createRecipeSearch(dictionary);
  for (const cardChunk of chunk(cards, CARDS_PER_TASK)) {
    await new Promise((resolve) => setTimeout(resolve));
    search.addCards(cardChunk);
  }
  return search;
};

/** Returns `null` until the first index is built. */
export const useRecipeSearch = (catalogue: Catalogue): RecipeSearch | null => {
  const [search, setSearch] = useState<RecipeSearch | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const pendingSearch = searchesByCatalogue.get(catalogue) ?? buildSearch(catalogue);
    searchesByCatalogue.set(catalogue, pendingSearch);
    void pendingSearch.then((builtSearch) => isCurrent && setSearch(builtSearch));
    return () => {
      isCurrent = false;
    };
  }, [catalogue]);
  return search;
};
