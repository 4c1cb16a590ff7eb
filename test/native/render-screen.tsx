import {
  createDictionary,
  encodeAmounts,
  encodeIndexData,
  getListSignature,
  getPreferencesKey,
  getSlotId,
  getWeekStart,
  ingredientSchema,
  parseSlots,
  planSchema,
  profileSchema,
  SLOT_POSITIONS,
  storedSlotSchema,
  toLocalDate,
  toRecipeCard,
} from '@calebasse/core';
import { deriveRecipe, parseRecipeFile } from '@calebasse/core/catalogue';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import keyBy from 'lodash/keyBy';
import { useEffect } from 'react';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { AppProviders } from '@/components/shell/AppProviders';
import { ProfileProvider } from '@/components/shell/ProfileProvider';
import { useAccount } from '@/lib/hooks/use-account';
import { useOfflinePreparation } from '@/lib/hooks/use-offline-preparation';
import { useDeviceSettings } from '@/lib/offline/device-settings';

const rice = ingredientSchema.parse({
  key: 'rice',
  category: 'grains_starch',
  name: { fr: 'riz', en: 'rice' },
  unit: 'g',
  nutrients: { source: 'usda-sr:20044', kcal: 365, protein: 7, fat: 1, carbohydrate: 80 },
});
const dictionaryData = { ingredients: [rice], families: [] };
const dictionary = createDictionary(dictionaryData);

export const recipe = deriveRecipe(
  parseRecipeFile('SN', 'riz-blanc', {
    title: { fr: 'Riz blanc', en: 'White rice' },
    summary: { fr: 'Un riz simple.', en: 'Plain rice.' },
    type: 'main',
    servings: 4,
    minutes: 25,
    art: { vessel: 'clay', plating: 'pool', base: 'rice' },
    ingredients: ['500 g rice'],
    steps: [{ fr: 'Cuisez le riz 20 min.', en: 'Cook the rice for 20 min.' }],
  }),
  dictionary,
  { status: 'verified', revision: 1 },
);

const card = toRecipeCard(recipe);
const profile = profileSchema.parse({ household_size: 4, favourite_countries: ['SN'] });
export const slots = SLOT_POSITIONS.map((position) =>
  storedSlotSchema.parse({
    ...position,
    recipe_id: card.id,
    card,
    servings: 4,
    amounts: { [card.id]: encodeAmounts(recipe) },
  }),
);
export const plan = planSchema.parse({
  user_id: 'cook',
  week_start: getWeekStart(toLocalDate(new Date())),
  preferences_key: getPreferencesKey(profile),
  list_signature: getListSignature(parseSlots(slots), ['normal', null], () => card.revision),
  format_version: 2,
});

/** A subscription whose last parameter is an observer, and which emits `value` once. */
export const emitOnce =
  (value) =>
  (...parameters) => {
    parameters.at(-1).next(value);
    return () => {};
  };

const createFakeApi = () => ({
  call: jest.fn(() => new Promise(() => {})),
  close: async () => {},
  createProfile: jest.fn(async () => {}),
  updateProfile: jest.fn(async () => {}),
  recordView: async () => {},
  fetchRecipe: async () => recipe,
  fetchIndexPart: async (partId) => ({
    version: 1,
    data: encodeIndexData(partId === 'dictionary' ? dictionaryData : [card]),
  }),
  subscribeToReachability: () => () => {},
  subscribeToManifest: emitOnce({ versions: { dictionary: 1, shard_0: 1 } }),
  subscribeToProfile: emitOnce(profile),
  subscribeToPlan: emitOnce(plan),
  subscribeToSlots: emitOnce({ cursor: 1, documents: keyBy(slots, getSlotId) }),
  subscribeToEntries: emitOnce({ cursor: 0, documents: {} }),
  subscribeToNotes: emitOnce({ cursor: 0, documents: {} }),
  subscribeToMessages: emitOnce({ cursor: 0, documents: {} }),
  subscribeToFavourites: emitOnce({ cursor: 0, documents: {} }),
});

/** Renders a screen in French, inside the real router and providers, on a fake API. */
export const renderScreen = async (element, apiOverrides = {}, profileFields = {}) => {
  await AsyncStorage.clear();
  useDeviceSettings.setState({ locale: 'fr' });
  const api = { ...createFakeApi(), ...apiOverrides };
  const openApi = async () => api;
  const PreparedScreen = () => {
    const { catalogue } = useAccount();
    useEffect(() => catalogue.start(), [catalogue]);
    useOfflinePreparation();
    return element;
  };
  renderRouter({
    // Lets a test follow a navigation with `toHavePathname`.
    '[...path]': () => null,
    index: () => (
      <AppProviders>
        <AccountProvider userId="cook" openApi={openApi}>
          <ProfileProvider profile={{ ...profile, ...profileFields }}>
            <PreparedScreen />
          </ProfileProvider>
        </AccountProvider>
      </AppProviders>
    ),
  });
  return api;
};
