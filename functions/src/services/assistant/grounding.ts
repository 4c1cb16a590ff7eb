import { type CalendarDate, getPlanId, type Locale } from '@calebasse/core';
import type { AssistantContext, AssistantData } from '@calebasse/core/assistant';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { readFavouriteIds } from '../../storage/favourites';
import { readListEntries } from '../../storage/list/read-entries';
import { type Conversation, readConversation } from '../../storage/messages';
import { readWeek } from '../../storage/plans';
import { readRecipes } from '../../storage/recipes';
import { readCosts, readHouseholdContext } from '../week/menu-context';

/** The knowledge, vocabulary and models under catalogue/, inlined by build-options.ts. */
declare const ASSISTANT_DATA_JSON: string;

const getData = once((): AssistantData => JSON.parse(ASSISTANT_DATA_JSON));

export interface Grounding extends AssistantContext {
  conversation: Conversation | null;
}

/** Everything is read on the server; the client supplies only its language and its date. */
export const readGrounding = async (
  userId: string,
  locale: Locale,
  today: CalendarDate,
): Promise<Grounding> => {
  const [household, favouriteIds, conversation] = await Promise.all([
    readHouseholdContext(userId),
    readFavouriteIds(userId),
    readConversation(userId),
  ]);
  const { catalogue, ownerId } = household;
  return {
    ...household,
    locale,
    today,
    favouriteIds,
    conversation,
    data: getData(),
    isOwner: ownerId === userId,
    previous: conversation?.state ?? null,
    loadRecipe: async (id) =>
      catalogue.cardsById.has(id) ? ((await readRecipes([id])).get(id)?.recipe ?? null) : null,
    loadWeek: memoize(async (weekStart) => {
      const week = await readWeek(getPlanId(ownerId, weekStart));
      return week && { slots: week.slots, appetite: week.plan.appetite };
    }),
    loadListEntries: (week_start) => readListEntries({ owner_id: ownerId, week_start }),
    loadPrices: async () => (await readCosts(household))?.prices,
    random: Math.random,
  };
};
