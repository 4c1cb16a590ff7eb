import {
  type Catalogue,
  createDish,
  type MenuContext,
  profileSchema,
  type RecipeCard,
  resolveRestrictions,
  type Slot,
  shoppingItemSchema,
  storedSlotSchema,
  toRecipeCard,
} from '@calebasse/core';
import { deriveRecipe, parseRecipeFile } from '@calebasse/core/catalogue';
import { readDictionary } from '../../scripts/catalogue/read-catalogue';

/** The real dictionary: its diet data is part of what the tests check. */
export const dictionary = readDictionary();

const RECIPE_FILE = {
  title: { fr: 'Riz aux oignons', en: 'Onion rice' },
  summary: { fr: 'Un riz simple.', en: 'A plain rice dish.' },
  type: 'main',
  meals: ['lunch', 'dinner'],
  servings: 4,
  minutes: 40,
  art: { vessel: 'clay', plating: 'beside', base: 'rice', sauce: 'onion gold' },
  ingredients: ['500 g rice', '2 onion', 'salt'],
  steps: [
    {
      fr: 'Faites fondre les oignons 10 min et salez.',
      en: 'Soften the onions for 10 min with salt.',
    },
    { fr: 'Ajoutez le riz et cuisez 20 min.', en: 'Add the rice and cook for 20 min.' },
  ],
};

/** `fileFields` are in the catalogue's file format. */
export const createRecipeContent = (fileFields: object = {}, slug = 'onion-rice', country = 'SN') =>
  parseRecipeFile(country, slug, { ...RECIPE_FILE, ...fileFields });

export const createRecipe = (...parameters: Parameters<typeof createRecipeContent>) =>
  deriveRecipe(createRecipeContent(...parameters), dictionary, { status: 'verified', revision: 1 });

export const createCard = (...parameters: Parameters<typeof createRecipeContent>) =>
  toRecipeCard(createRecipe(...parameters));

export const createCatalogue = (cards: RecipeCard[]): Catalogue => ({
  cards,
  cardsById: new Map(cards.map((card) => [card.id, card])),
  dictionary,
});

export const createMenuContext = (cards: RecipeCard[], profileFields: object = {}): MenuContext => {
  const preferences = profileSchema.parse({
    household_size: 4,
    favourite_countries: ['SN'],
    ...profileFields,
  });
  return {
    catalogue: createCatalogue(cards),
    familyCards: [],
    preferences,
    restrictions: resolveRestrictions(preferences, dictionary),
    favouriteIds: new Set(),
    excludedIds: new Set(),
    recentIds: new Set(),
  };
};

export const createStoredSlot = (fields: object = {}) =>
  storedSlotSchema.parse({ day: 0, meal: 'lunch', recipe_id: null, servings: 4, ...fields });

export const createSlot = (card: RecipeCard, fields: object = {}): Slot => ({
  day: 0,
  meal: 'lunch',
  content: createDish(card),
  servings: 4,
  locked: false,
  version: 0,
  ...fields,
});

export const createItem = (fields: object = {}) =>
  shoppingItemSchema.parse({
    id: 'onion_piece',
    name: { fr: 'oignon', en: 'onion' },
    quantity: 2,
    category: 'produce',
    manual: false,
    ...fields,
  });
