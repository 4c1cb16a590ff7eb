import {
  createDictionary,
  type DietConflict,
  findConflicts,
  type RecipeCard,
  resolveRestrictions,
} from '@calebasse/core';
import { useMemo } from 'react';
import { useCatalogue } from './use-catalogue';
import { useProfile } from './use-profile';

/** Until the dictionary loads, conflicts are still found from the card's own diet tags. */
const EMPTY_DICTIONARY = createDictionary({ ingredients: [], families: [] });

/** Returns a function that lists how a dish breaks the household's diet. */
export const useDietConflicts = (): ((card: RecipeCard) => DietConflict[]) => {
  const profile = useProfile();
  const dictionary = useCatalogue().data?.dictionary ?? EMPTY_DICTIONARY;
  return useMemo(() => {
    const restrictions = resolveRestrictions(profile, dictionary);
    return (card) => findConflicts(card, restrictions, dictionary);
  }, [profile, dictionary]);
};
