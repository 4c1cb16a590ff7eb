import {
  createDictionary,
  type Dictionary,
  type DietConflict,
  findConflicts,
  type RecipeCard,
  type Restrictions,
  resolveRestrictions,
} from '@calebasse/core';
import { useCallback, useMemo } from 'react';
import { useDictionary } from './use-catalogue';
import { useSharedProfile } from './use-household';

/** Until the dictionary loads, conflicts are still found from the card's own diet tags. */
const EMPTY_DICTIONARY = createDictionary({ ingredients: [], families: [] });

export const useRestrictions = (): { restrictions: Restrictions; dictionary: Dictionary } => {
  const profile = useSharedProfile();
  const dictionary = useDictionary() ?? EMPTY_DICTIONARY;
  const restrictions = useMemo(
    () => resolveRestrictions(profile, dictionary),
    [profile, dictionary],
  );
  return { restrictions, dictionary };
};

/** Returns a function that lists how a dish breaks the household's diet. */
export const useDietConflicts = (): ((card: RecipeCard) => DietConflict[]) => {
  const { restrictions, dictionary } = useRestrictions();
  return useCallback(
    (card) => findConflicts(card, restrictions, dictionary),
    [restrictions, dictionary],
  );
};
