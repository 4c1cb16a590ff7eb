import type { RecipeCard } from '@calebasse/core';
import { readFamilyRecipes } from './family-recipes';
import type { Member } from './households';
import { readSummary, writeSummary } from './summaries';

const SUMMARY_NAME = 'family_cards';

const readAuthorCards = async ({ id, profile }: Member): Promise<RecipeCard[]> => {
  const revisions = profile.recipe_revisions;
  if (Object.keys(revisions).length === 0) return [];
  const storedCards = (await readSummary<RecipeCard[]>(SUMMARY_NAME, id)) ?? [];
  const cards = storedCards.filter((card) => card.revision === revisions[card.id]);
  const missingIds = Object.keys(revisions).filter(
    (recipeId) => !cards.some((card) => card.id === recipeId),
  );
  if (missingIds.length === 0) return cards;
  for (const { card } of await readFamilyRecipes(missingIds)) cards.push(card);
  await writeSummary(SUMMARY_NAME, id, cards);
  return cards;
};

/** Costs one read per member who has written a recipe, plus one per recipe changed since. */
export const readFamilyCards = async (members: Member[]): Promise<RecipeCard[]> =>
  (await Promise.all(members.map(readAuthorCards))).flat();
