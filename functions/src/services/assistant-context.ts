import {
  type CalendarDate,
  fitsMealRule,
  getDayIndex,
  getHouseholdWeight,
  getPlanId,
  getWeekStart,
  type Locale,
  type MenuContext,
  toStoredSlot,
} from '@calebasse/core';
import { type AssistantContext, createKnowledgeBase } from '@calebasse/core/assistant';
import once from 'lodash/once.js';
import { type Conversation, readConversation } from '../storage/messages';
import { readWeek } from '../storage/plans';
import { readRecipes } from '../storage/recipes';
import { addDrawInputs, readHouseholdContext } from './week/menu-context';

/** catalogue/knowledge, inlined by build-options.ts. */
declare const KNOWLEDGE_JSON: string;

const getKnowledge = once(() => createKnowledgeBase(JSON.parse(KNOWLEDGE_JSON)));

export interface Grounding extends AssistantContext {
  preferences: MenuContext['preferences'];
  conversation: Conversation | null;
}

/** Everything is read on the server; the client supplies only its language and its date. */
export const readGrounding = async (
  userId: string,
  locale: Locale,
  today: CalendarDate,
): Promise<Grounding> => {
  const [menuContext, conversation] = await Promise.all([
    readHouseholdContext(userId).then((context) => addDrawInputs(userId, context)),
    readConversation(userId),
  ]);
  const { catalogue, preferences, favouriteIds, ownerId } = menuContext;
  const week = await readWeek(getPlanId(ownerId, getWeekStart(today)));
  return {
    locale,
    catalogue,
    preferences,
    conversation,
    slots: week?.slots.map(toStoredSlot) ?? [],
    favouriteIds,
    knowledge: getKnowledge(),
    restrictions: menuContext.restrictions,
    householdSize: preferences.household_size,
    favouriteCountries: preferences.favourite_countries,
    today: getDayIndex(today),
    isAllowed: (card, { day, meal }) =>
      !menuContext.excludedIds.has(card.id) &&
      fitsMealRule(card, day, meal ?? 'dinner', menuContext),
    getWeight: (card) => getHouseholdWeight(card, menuContext),
    previous: conversation?.state ?? null,
    loadRecipe: async (id) =>
      catalogue.cardsById.has(id) ? ((await readRecipes([id])).get(id)?.recipe ?? null) : null,
    random: Math.random,
  };
};
