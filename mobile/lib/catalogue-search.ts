import type { Catalogue } from '@calebasse/core';
import { createRecipeSearch, type RecipeSearch } from '@calebasse/core/search';
import chunk from 'lodash/chunk';
import { createTimeSlicer } from './time-slicing';

const CARDS_PER_TASK = 400;

const searchesByCatalogue = new WeakMap<Catalogue, Promise<RecipeSearch>>();

const buildSearch = async ({ cards, dictionary }: Catalogue): Promise<RecipeSearch> => {
  const yieldIfNeeded = createTimeSlicer();
  await yieldIfNeeded();
  const search = createRecipeSearch(dictionary);
  for (const cardChunk of chunk(cards, CARDS_PER_TASK)) {
    await yieldIfNeeded();
    search.addCards(cardChunk);
  }
  return search;
};

/** Builds the search once per catalogue. */
export const loadCatalogueSearch = (catalogue: Catalogue): Promise<RecipeSearch> => {
  const search = searchesByCatalogue.get(catalogue) ?? buildSearch(catalogue);
  searchesByCatalogue.set(catalogue, search);
  return search;
};
