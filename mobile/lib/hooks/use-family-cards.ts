import type { RecipeCard } from '@calebasse/core';
import { useQuery } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { useEffect, useMemo } from 'react';
import type { LiveCache } from '../offline/live-cache';
import { resources } from '../offline/resources';
import { useAccount } from './use-account';
import { useHousehold, useSharedProfile } from './use-household';

/** The household's recipes as cards, by id; `undefined` until the stored ones are restored. */
export const useFamilyCards = (): Record<string, RecipeCard> | null | undefined =>
  useQuery(useAccount().cache.getQueryOptions(resources.familyCards())).data;

const cacheFamilyCards = (cache: LiveCache, cards: RecipeCard[]): Promise<void> =>
  cache.update(resources.familyCards(), (stored) => ({ ...stored, ...keyBy(cards, 'id') }));

/** Downloads the cards that are new or outdated in one request, and drops those that are gone. */
export const useFamilyCardSync = (): void => {
  const { api, cache } = useAccount();
  const { recipe_revisions } = useSharedProfile();
  const isHouseholdKnown = useHousehold().isKnown;
  const cards = useFamilyCards();
  const outdatedIds = useMemo(
    () =>
      Object.keys(recipe_revisions).filter(
        (id) => (cards?.[id]?.revision ?? 0) < (recipe_revisions[id] ?? 0),
      ),
    [cards, recipe_revisions],
  );

  useQuery({
    queryKey: ['familyCardSync', pick(recipe_revisions, outdatedIds)],
    enabled: cards !== undefined && outdatedIds.length > 0,
    persister: undefined,
    gcTime: 0,
    queryFn: async () => {
      const result = await api.call('listFamilyCards', { recipe_ids: outdatedIds });
      await cacheFamilyCards(cache, result.cards);
      return null;
    },
  });

  useEffect(() => {
    if (!isHouseholdKnown) return;
    void cache.update(
      resources.familyCards(),
      (stored) => stored && pick(stored, Object.keys(recipe_revisions)),
    );
  }, [cache, isHouseholdKnown, recipe_revisions]);
};
