import {
  findCard,
  isFamilyRecipeId,
  listRecipeIds,
  mapSlotCards,
  type RecipeCard,
  type Slot,
  toRecipeCard,
} from '@calebasse/core';
import partition from 'lodash/partition.js';
import { readFamilyRecipes } from '../../storage/family-recipes';
import { readRecipes } from '../../storage/recipes';
import type { HouseholdContext } from './menu-context';

/** The last cards that cooks could see of recipes that are now retired or deleted. */
const readLastCards = async (
  ids: string[],
  { members }: HouseholdContext,
): Promise<RecipeCard[]> => {
  const [familyIds, catalogueIds] = partition(ids, isFamilyRecipeId);
  const [familyRecipes, catalogueRecipes] = await Promise.all([
    readFamilyRecipes(familyIds),
    readRecipes(catalogueIds),
  ]);
  return [
    ...familyRecipes
      .filter(({ authorId }) => members.some(({ id }) => id === authorId))
      .map(({ card }) => card),
    ...[...catalogueRecipes.values()]
      .filter(({ verification }) => verification)
      .map(({ recipe }) => toRecipeCard(recipe)),
  ];
};

/** Gives each slot the latest version of its cards, so that a corrected dish keeps its warnings. */
export const refreshSlotCards = async (
  slots: Slot[],
  context: HouseholdContext,
): Promise<Slot[]> => {
  const lastCards = await readLastCards(
    listRecipeIds(slots).filter((id) => !findCard(id, context)),
    context,
  );
  return slots.map((slot) =>
    mapSlotCards(slot, (card) => {
      const latest = findCard(card.id, context) ?? lastCards.find(({ id }) => id === card.id);
      return latest && latest.revision > card.revision ? latest : card;
    }),
  );
};
