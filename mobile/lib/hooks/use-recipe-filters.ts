import {
  type DietFlag,
  fitsRestrictions,
  type RecipeCard,
  resolveRestrictions,
} from '@calebasse/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAccount } from './use-account';
import { useCatalogue } from './use-catalogue';
import { useProfile } from './use-profile';
import { useRecipeIndex } from './use-recipe-index';
import { useRecipeSearch } from './use-recipe-search';

const MIN_QUERY_LENGTH = 2;

export interface RecipeFilters {
  query: string;
  setQuery: (query: string) => void;
  /** The profile's flags until the user changes a chip. */
  dietFlags: DietFlag[];
  setDietFlags: (flags: DietFlag[]) => void;
  /** Clears the query and returns the chips to the profile's diet. */
  clearFilters: () => void;
  hasQuery: boolean;
  /** The cards that pass both filters; `null` while loading. A query also finds family recipes. */
  cards: RecipeCard[] | null;
}

export const useRecipeFilters = (): RecipeFilters => {
  const { start: startCatalogue } = useAccount().catalogue;
  const catalogue = useCatalogue().data;
  const { listFamilyCards } = useRecipeIndex();
  const familyCards = useMemo(() => listFamilyCards(), [listFamilyCards]);
  const profile = useProfile();
  const search = useRecipeSearch(catalogue);
  const [query, setQuery] = useState('');
  const [chosenFlags, setDietFlags] = useState<DietFlag[] | null>(null);
  const dietFlags = chosenFlags ?? profile.diet_flags;
  // One letter matches nearly every recipe: slow to rank, and of no use.
  const searchedText = query.trim().length >= MIN_QUERY_LENGTH ? query.trim() : '';

  // A screen that searches does not wait for the app's delayed background start.
  useEffect(() => startCatalogue('cards'), [startCatalogue]);

  const cards = useMemo(() => {
    if (!catalogue) return null;
    const restrictions = resolveRestrictions(
      { diet_flags: dietFlags, disliked: [] },
      catalogue.dictionary,
    );
    const matches = searchedText ? search?.findCards(searchedText, familyCards) : catalogue.cards;
    if (!matches) return null;
    return dietFlags.length > 0
      ? matches.filter((card) => fitsRestrictions(card, restrictions))
      : matches;
  }, [catalogue, search, searchedText, familyCards, dietFlags]);

  const clearFilters = useCallback(() => {
    setQuery('');
    setDietFlags(null);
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
