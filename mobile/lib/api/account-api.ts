import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { type CallFunction, createCallFunction } from './callables';
import { createEditsApi, type EditsApi } from './edits';
import { createHouseholdApi, type HouseholdApi } from './household';
import { createMessagesApi, type MessagesApi } from './messages';
import { createPlansApi, type PlansApi } from './plans';
import { createProfileApi, type ProfileApi } from './profile';
import { createRecipeEntriesApi, type RecipeEntriesApi } from './recipe-entries';
import { createRecipesApi, type RecipesApi } from './recipes';
import type { ApiContext } from './types';

/** Everything that a signed-in user asks of Firebase. */
export interface AccountApi
  extends ProfileApi,
    PlansApi,
    RecipesApi,
    RecipeEntriesApi,
    HouseholdApi,
    MessagesApi,
    EditsApi {
  call: CallFunction;
  /** Skips the SDK's reconnection back-off, which can reach a minute. */
  reconnect: () => Promise<void>;
  /** Discards the SDK's in-memory cache, which the next user could otherwise read. */
  close: () => Promise<void>;
}

const createReconnect = ({ firestore }: ApiContext): AccountApi['reconnect'] => {
  let reconnection: Promise<void> | undefined;
  // One at a time: enabling an enabled network fails an SDK assertion, which disables the client.
  return () => {
    reconnection ??= disableNetwork(firestore)
      .then(() => enableNetwork(firestore))
      .finally(() => {
        reconnection = undefined;
      });
    return reconnection;
  };
};

export const createAccountApi = (context: ApiContext): AccountApi => ({
  ...createProfileApi(context),
  ...createPlansApi(context),
  ...createRecipesApi(context),
  ...createMessagesApi(context),
  ...createRecipeEntriesApi(context),
  ...createHouseholdApi(context),
  ...createEditsApi(context),
  call: createCallFunction(context.functions),
  reconnect: createReconnect(context),
  close: () => terminate(context.firestore),
});
