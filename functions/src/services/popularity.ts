import type { PopularRecipe } from '@calebasse/core';
import { countNewViews, queryMostViewed, readRanking, writeRanking } from '../storage/popularity';

/**
 * A refresh reads one document per ranked recipe, so a short ranking is refreshed sooner: at once
 * when it is empty, every 10 minutes when it is full.
 */
const MAX_AGE_PER_RECIPE_MS = 3000;

/** Refreshed on demand when stale, so that no scheduler is needed. */
export const getRanking = async (): Promise<PopularRecipe[]> => {
  const { ranking, refreshed_at } = await readRanking();
  if (Date.now() - refreshed_at < ranking.length * MAX_AGE_PER_RECIPE_MS) return ranking;
  const freshRanking = (await countNewViews()) > 0 ? await queryMostViewed() : ranking;
  await writeRanking(freshRanking);
  return freshRanking;
};
