import { deriveRecipe } from '../../catalogue/derive';
import { parseRecipeFile } from '../../catalogue/recipe-file';
import { createDictionary } from '../../dictionary';
import { type Diet, type Restrictions, resolveRestrictions } from '../../diet';
import { createRandom } from '../../random';
import type { Meal } from '../../schemas/common';
import { familySchema, type Ingredient, ingredientSchema } from '../../schemas/dictionary';
import { type Slot, slotSchema } from '../../schemas/plan';
import { type Recipe, toRecipeCard } from '../../schemas/recipe';
import {
  type AssistantAnswer,
  type AssistantContext,
  answerRequest,
  createKnowledgeBase,
  knowledgeEntrySchema,
} from '..';

const createIngredient = (key: string, fr: string, fields: object = {}): Ingredient =>
  ingredientSchema.parse({
    key,
    category: 'produce',
    name: { fr, en: key.replace('_', ' ') },
    unit: 'g',
    nutrients: { source: 'fixture', kcal: 200, protein: 5, fat: 2, carbohydrate: 30 },
    ...fields,
  });

export const dictionary = createDictionary({
  ingredients: [
    createIngredient('rice', 'riz', { grams: { ml: 0.8 } }),
    createIngredient('okra', 'gombo'),
    createIngredient('onion', 'oignon'),
    createIngredient('mango', 'mangue'),
    createIngredient('tahini', 'tahini', { contains: ['sesame'] }),
    createIngredient('almonds', 'amandes', { contains: ['tree_nut'] }),
    createIngredient('peanut_paste', 'pâte d’arachide', {
      contains: ['peanut'],
      substitutes: ['almonds', 'tahini'],
    }),
    createIngredient('chicken', 'poulet', {
      category: 'meat_fish',
      contains: ['meat'],
      substitutes: ['pork', 'grouper', 'okra'],
    }),
    createIngredient('pork', 'porc', { category: 'meat_fish', contains: ['meat', 'pork'] }),
    createIngredient('grouper', 'mérou', { category: 'meat_fish', contains: ['fish'] }),
  ],
  families: [
    { key: 'fish', name: { fr: 'poisson', en: 'fish' }, tags: ['fish'] },
    { key: 'peanut', name: { fr: 'arachide', en: 'peanut' }, tags: ['peanut'] },
  ].map((family) => familySchema.parse(family)),
});

export const createRecipe = (
  id: string,
  title: string,
  minutes: number,
  keys: string[],
  fields: object = {},
): Recipe => {
  const content = parseRecipeFile(id.slice(0, 2).toUpperCase(), id.slice(3), {
    title: { fr: title, en: title },
    summary: { fr: 'Un plat.', en: 'A dish.' },
    type: 'main',
    meals: ['lunch', 'dinner'],
    servings: 4,
    minutes,
    art: { vessel: 'clay', plating: 'pool', base: 'rice' },
    // A line is 200 kcal a serving, so a recipe of two lines is light and one of three is not.
    ingredients: keys.map((key) => `400 g ${key}`),
    steps: [{ fr: 'Cuisez.', en: 'Cook.' }],
    ...fields,
  });
  return deriveRecipe(content, dictionary, { status: 'verified', revision: 1 });
};

const recipes = [
  createRecipe('sn-thieboudienne', 'Thiéboudienne', 120, ['grouper', 'rice', 'onion'], {
    festive: true,
    aliases: ['ceebu jën'],
  }),
  createRecipe('sn-yassa', 'Yassa', 30, ['chicken', 'onion', 'rice'], {
    advance: { hours: 8, fr: 'Marinez.', en: 'Marinate.' },
  }),
  createRecipe('ml-mafe', 'Mafé', 90, ['chicken', 'peanut_paste', 'rice']),
  createRecipe('ci-garba', 'Garba', 25, ['grouper', 'onion', 'okra']),
  createRecipe('mg-ravitoto', 'Ravitoto', 100, ['pork', 'onion', 'rice']),
  createRecipe('eg-bamia', 'Bamia', 45, ['okra', 'rice'], {
    steps: [{ fr: 'Cuisez le gombo 10 min.', en: 'Cook the okra for 10 min.' }],
  }),
  createRecipe('gn-mafe-mango', 'Mafé mango', 20, ['mango'], { type: 'side', meals: [] }),
  createRecipe('ke-maembe', 'Maembe', 10, ['mango'], { type: 'dessert', meals: [] }),
];

const cards = recipes.map(toRecipeCard);
export const catalogue = {
  cards,
  cardsById: new Map(cards.map((card) => [card.id, card])),
  dictionary,
};

export const knowledge = createKnowledgeBase(
  [
    {
      id: 'too_thin',
      topic: 'rescue',
      questions: ['Ma sauce est trop liquide', 'How do I thicken it?'],
      fr: 'Faites-la réduire.',
      en: 'Reduce it.',
      options: [{ fr: 'Ou ajoutez des amandes.', en: 'Or add almonds.' }],
    },
    {
      id: 'keep_rice',
      topic: 'storage',
      questions: ['Conserver le riz', 'How long does rice keep?'],
      fr: 'Au frigo, 24 h.',
      en: 'In the fridge, 24 h.',
    },
  ].map((entry) => knowledgeEntrySchema.parse(entry)),
);

export const createRestrictions = (diet: Partial<Diet>): Restrictions =>
  resolveRestrictions({ diet_flags: [], disliked: [], ...diet }, dictionary);

export const createStoredSlot = (day: number, meal: Meal, recipeId: string): Slot =>
  slotSchema.parse({
    day,
    meal,
    recipe_id: recipeId,
    card: catalogue.cardsById.get(recipeId),
    servings: 4,
  });

/** Answers `text` on a Wednesday, in English, for a household of 4 with no restrictions. */
export const sendMessage = (
  text: string,
  overrides: Partial<AssistantContext> = {},
): Promise<AssistantAnswer> =>
  answerRequest(text, {
    locale: 'en',
    catalogue,
    knowledge,
    restrictions: createRestrictions({}),
    householdSize: 4,
    favouriteCountries: [],
    favouriteIds: new Set(),
    slots: [],
    today: 2,
    isAllowed: () => true,
    getWeight: () => 1,
    previous: null,
    loadRecipe: async (id) => recipes.find((recipe) => recipe.id === id) ?? null,
    random: createRandom('assistant'),
    ...overrides,
  });

export const listCandidateIds = ({ candidates }: AssistantAnswer): string[] =>
  candidates.map(({ id }) => id).sort();
