import {
  type Catalogue,
  decodeAmounts,
  encodeAmounts,
  getShardId,
  type Kitchen,
  type ListedLine,
  type RecipeCard,
} from '@calebasse/core';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import { readFamilyRecipes } from './family-recipes';
import type { Member } from './households';
import { readRecipes } from './recipes';
import { readSummary, writeSummary } from './summaries';

const RECIPES_PER_READ = 250;

/** What planning needs of a recipe, so that it never reads the recipe itself. */
interface StoredSummary {
  id: string;
  revision: number;
  amounts: string;
  /** Only for a family recipe; the index has the others. */
  card?: RecipeCard;
}

/** Costs one read, plus one per recipe that has changed since the summary was written. */
const readRecipeSummaries = async (
  [name, subject]: [string, string],
  revisions: Record<string, number>,
  summarizeRecipes: (ids: string[]) => Promise<StoredSummary[]>,
): Promise<StoredSummary[]> => {
  if (Object.keys(revisions).length === 0) return [];
  const stored = (await readSummary<StoredSummary[]>(name, subject)) ?? [];
  const summaries = stored.filter(({ id, revision }) => revision >= (revisions[id] ?? Number.NaN));
  const knownIds = new Set(summaries.map(({ id }) => id));
  const missingIds = Object.keys(revisions).filter((id) => !knownIds.has(id));
  for (const ids of chunk(missingIds, RECIPES_PER_READ))
    summaries.push(...(await summarizeRecipes(ids)));
  if (summaries.length > knownIds.size) await writeSummary(name, subject, summaries);
  return summaries;
};

const summarizeFamilyRecipes = async (ids: string[]): Promise<StoredSummary[]> =>
  (await readFamilyRecipes(ids)).flatMap(({ recipe, card }) =>
    recipe ? { id: card.id, revision: card.revision, amounts: encodeAmounts(recipe), card } : [],
  );

const summarizeCatalogueRecipes = async (ids: string[]): Promise<StoredSummary[]> =>
  [...(await readRecipes(ids))].map(([id, { recipe }]) => ({
    id,
    revision: recipe.revision,
    amounts: encodeAmounts(recipe),
  }));

const catalogueSummaries = new Map<string, StoredSummary>();
let summarizedCatalogue: Catalogue | undefined;
let lastRefresh: Promise<unknown> = Promise.resolve();

/** Brings this instance's summaries, and the stored ones, in line with the index. */
export const refreshCatalogueSummaries = (catalogue: Catalogue): Promise<void> => {
  // Serialised, so that concurrent requests on a cold instance download them once.
  const refresh = lastRefresh.then(async () => {
    if (catalogue === summarizedCatalogue) return;
    const staleShards = Object.entries(groupBy(catalogue.cards, ({ id }) => getShardId(id))).filter(
      ([, cards]) =>
        cards.some(({ id, revision }) => (catalogueSummaries.get(id)?.revision ?? 0) < revision),
    );
    await Promise.all(
      staleShards.map(async ([shardId, cards]) => {
        const revisions = Object.fromEntries(cards.map(({ id, revision }) => [id, revision]));
        for (const summary of await readRecipeSummaries(
          ['recipes', shardId],
          revisions,
          summarizeCatalogueRecipes,
        ))
          catalogueSummaries.set(summary.id, summary);
      }),
    );
    summarizedCatalogue = catalogue;
  });
  lastRefresh = refresh.catch(() => undefined);
  return refresh;
};

const readFamilySummaries = async (members: Member[]): Promise<StoredSummary[]> => {
  const summaries = members.map(({ id, profile }) =>
    readRecipeSummaries(['family_recipes', id], profile.recipe_revisions, summarizeFamilyRecipes),
  );
  return (await Promise.all(summaries)).flat();
};

export const readFamilyCards = async (members: Member[]): Promise<RecipeCard[]> =>
  (await readFamilySummaries(members)).flatMap(({ card }) => card ?? []);

/** The verified recipes and the household's own. */
export interface AvailableRecipes {
  familyCards: RecipeCard[];
  recipesById: Kitchen<ListedLine>['recipesById'];
  getEncodedAmounts: (recipeId: string) => string | undefined;
}

export const readAvailableRecipes = async (
  catalogue: Catalogue,
  members: Member[],
): Promise<AvailableRecipes> => {
  const [familySummaries] = await Promise.all([
    readFamilySummaries(members),
    refreshCatalogueSummaries(catalogue),
  ]);
  const familySummariesById = new Map(familySummaries.map((summary) => [summary.id, summary]));
  const getEncodedAmounts = (id: string): string | undefined =>
    (catalogue.cardsById.has(id) ? catalogueSummaries : familySummariesById).get(id)?.amounts;
  return {
    getEncodedAmounts,
    familyCards: familySummaries.flatMap(({ card }) => card ?? []),
    recipesById: { get: memoize((id: string) => decodeAmounts(getEncodedAmounts(id))) },
  };
};
