import {
  type Catalogue,
  type DietFlag,
  fitsRestrictions,
  type RecipeCard,
  resolveRestrictions,
} from '@calebasse/core';
import { useCallback, useMemo, useState } from 'react';
import { useProfile } from './use-profile';
import { useRecipeSearch } from './use-recipe-search';

const MIN_QUERY_LENGTH = 2;

export interface RecipeFilters {
  query: string;
  setQuery: (query: string) => void;
  /** The profile's flags until the user changes a chip. */
  dietFlags: DietFlag[];
  setDietFlags: (flags: DietFlag[]) => void;
  clearFilters: () => void;
  hasQuery: boolean;
  /** The cards that pass both filters; `null` while the search index is being built. */
  cards: RecipeCard[] | null;
}

export const useRecipeFilters = (catalogue: Catalogue): RecipeFilters => {
  const profile = useProfile();
  const search = useRecipeSearch(catalogue);
  const [query, setQuery] = useState('');
  const [chosenFlags, setDietFlags] = useState<DietFlag[] | null>(null);
  const dietFlags = chosenFlags ?? profile.diet_flags;
  // One letter matches nearly every recipe: slow to rank, and of no use.
  const searchedText = query.trim().length >= MIN_QUERY_LENGTH ? query.trim() : '';

  const cards = useMemo(() => {
    const restrictions = resolveRestrictions(
      { diet_flags: dietFlags, disliked: [] },
      catalogue.dictionary,
    );
    const matches = searchedText ? search?.findCards(searchedText) : catalogue.cards;
    return matches?.filter((card) => fitsRestrictions(card, restrictions)) ?? null;
  }, [catalogue, search, searchedText, dietFlags]);

  const clearFilters = useCallback(() => {
    setQuery('');
    setDietFlags([]);
  }, []);
  return {
    query,
    setQuery,
    dietFlags,
    setDietFlags,
    clearFilters,
    hasQuery: searchedText !== '',
    cards,
  };
};
