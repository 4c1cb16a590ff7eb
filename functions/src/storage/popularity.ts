import type { PopularRecipe } from '@calebasse/core';
import { type DocumentReference, FieldPath, FieldValue, Timestamp } from 'firebase-admin/firestore';
import countBy from 'lodash/countBy.js';
import { z } from 'zod/v3';
import { getCollection, runTransaction } from './firebase';

const VIEWS_PER_BATCH = 2000;
const RANKING_SIZE = 200;

const rankingSchema = z.object({
  refreshed_at: z.number().default(0),
  ranking: z.array(z.object({ recipe_id: z.string(), view_count: z.number() })).default([]),
});

const getRankingReference = (): DocumentReference => getCollection('popularity').doc('ranking');

export const readRanking = async (): Promise<z.infer<typeof rankingSchema>> =>
  rankingSchema.parse((await getRankingReference().get()).data() ?? {});

export const writeRanking = async (ranking: PopularRecipe[]): Promise<void> => {
  await getRankingReference().set({ ranking, refreshed_at: Date.now() });
};

/** Adds one batch of uncounted views to their recipes' `popularity`. Returns the batch size. */
export const countNewViews = (): Promise<number> =>
  runTransaction(async (transaction) => {
    const cursorReference = getCollection('popularity').doc('cursor');
    const countedUntil = (await transaction.get(cursorReference)).get('at') ?? new Timestamp(0, 0);
    const { docs } = await getCollection('views')
      .orderBy('at')
      .startAfter(countedUntil)
      .limit(VIEWS_PER_BATCH)
      .get();
    const lastView = docs.at(-1);
    if (!lastView) return 0;
    const viewCounts = countBy(docs, (view) => view.get('recipe_id'));
    for (const [recipeId, viewCount] of Object.entries(viewCounts)) {
      transaction.update(getCollection('recipes').doc(recipeId), {
        popularity: FieldValue.increment(viewCount),
      });
    }
    transaction.set(cursorReference, { at: lastView.get('at') });
    return docs.length;
  });

export const queryMostViewed = async (): Promise<PopularRecipe[]> => {
  const { docs } = await getCollection('recipes')
    .where('popularity', '>', 0)
    .orderBy('popularity', 'desc')
    .select(new FieldPath('popularity'))
    .limit(RANKING_SIZE)
    .get();
  return docs.map((snapshot) => ({
    recipe_id: snapshot.id,
    view_count: snapshot.get('popularity'),
  }));
};
