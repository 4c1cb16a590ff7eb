import { readFileSync } from 'node:fs';
import {
  addDays,
  applyCommand,
  createRandom,
  EMPTIED,
  habitsSchema,
  SLOT_POSITIONS,
  toRecipeCard,
  weekSettingsSchema,
} from '@calebasse/core';
import { answerRequest } from '@calebasse/core/assistant';
import { deriveRecipe } from '@calebasse/core/catalogue';
import { parse } from 'yaml';
import { readAssistantData } from '../../functions/assistant-data';
import { readCatalogue } from '../../scripts/catalogue/read-catalogue';
import { createCatalogue, createMenuContext, dictionary } from '../support/fixtures';

export const THIS_WEEK = '2027-01-11';
export const NEXT_WEEK = addDays(THIS_WEEK, 7);
export const TODAY_INDEX = 2;
const PROFILE = {
  household_size: 6,
  menu_style: 'home',
  shopping_country: 'SN',
  weekly_budget: 70_000,
};

export const data = readAssistantData();
const recipes = readCatalogue().recipes.map((content) =>
  deriveRecipe(content, dictionary, { status: 'verified', revision: 1 }),
);
const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
export const catalogue = createCatalogue(recipes.map(toRecipeCard));

const readPriceFile = (name) =>
  parse(readFileSync(new URL(`../../catalogue/prices/${name}.yaml`, import.meta.url), 'utf8'));
const referencePrices = readPriceFile('reference');
const { scales, estimates } = readPriceFile('countries/SN');
const prices = new Map(
  dictionary.ingredients.map(({ key, category }) => [
    key,
    { perKilogram: estimates[key] ?? (referencePrices[key] ?? 0) * scales[category] },
  ]),
);

const generateSlots = (weekStart) =>
  applyCommand(
    {
      slots: SLOT_POSITIONS.map((position) => ({
        ...position,
        content: EMPTIED,
        servings: 6,
        locked: false,
        version: 0,
      })),
      settings: weekSettingsSchema.parse(PROFILE),
      habits: habitsSchema.parse({}),
    },
    { type: 'generate' },
    { ...createMenuContext(catalogue.cards, PROFILE), random: createRandom(weekStart) },
  ).week.slots;

export const weeks = {
  [THIS_WEEK]: generateSlots(THIS_WEEK),
  [NEXT_WEEK]: generateSlots(NEXT_WEEK),
};

/**
 * Returns a function that sends one message, or one typed request, of a conversation on a Wednesday
 * with a Senegalese household of six. It uses the real catalogue and the trained models.
 */
export const startConversation = ({ profile = {}, slotsByWeek = weeks, ...overrides } = {}) => {
  const context = {
    ...createMenuContext([], { ...PROFILE, ...profile }),
    catalogue,
    data,
    recipesById,
    locale: 'fr',
    today: addDays(THIS_WEEK, TODAY_INDEX),
    isOwner: true,
    previous: null,
    loadRecipe: async (id) => recipesById.get(id) ?? null,
    loadWeek: async (weekStart) =>
      slotsByWeek[weekStart] ? { slots: slotsByWeek[weekStart], appetite: 'normal' } : null,
    loadListEntries: async () => [],
    loadPrices: async () => prices,
    ...overrides,
  };
  return async (text, request?) => {
    const answer = await answerRequest(text, { ...context, random: createRandom(text) }, request);
    context.previous = answer.state;
    return { ...answer, cards: answer.recipe_ids.map((id) => catalogue.cardsById.get(id)) };
  };
};

export const sendMessage = (text, options?) => startConversation(options)(text);
