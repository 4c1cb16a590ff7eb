import {
  addDays,
  applyCommand,
  createRandom,
  EMPTIED,
  findOpenEmergency,
  habitsSchema,
  SLOT_POSITIONS,
  toRecipeCard,
  typeItems,
  weekSettingsSchema,
} from '@calebasse/core';
import { answerRequest } from '@calebasse/core/assistant';
import { deriveRecipe } from '@calebasse/core/catalogue';
import { readAssistantData } from '../../functions/assistant-data';
import { isConfirmation } from '../../mobile/lib/hooks/assistant/typed-answers';
import { readCatalogue, readYaml } from '../../scripts/catalogue/read-catalogue';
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

const referencePrices = readYaml('prices/reference.yaml');
const { scales, estimates } = readYaml('prices/countries/SN.yaml');
const prices = new Map(
  dictionary.ingredients.map(({ key, category }) => [
    key,
    { perKilogram: estimates[key] ?? (referencePrices[key] ?? 0) * scales[category] },
  ]),
);

const changeSlots = (slots, command, seed) =>
  applyCommand(
    { slots, settings: weekSettingsSchema.parse(PROFILE), habits: habitsSchema.parse({}) },
    command,
    { ...createMenuContext(catalogue.cards, PROFILE), random: createRandom(seed) },
  ).week?.slots ?? slots;

const generateSlots = (weekStart) =>
  changeSlots(
    SLOT_POSITIONS.map((position) => ({
      ...position,
      content: EMPTIED,
      servings: 6,
      locked: false,
      version: 0,
    })),
    { type: 'generate' },
    weekStart,
  );

export const weeks = {
  [THIS_WEEK]: generateSlots(THIS_WEEK),
  [NEXT_WEEK]: generateSlots(NEXT_WEEK),
};

/**
 * Returns a function that sends one message, or one typed request, of a conversation on a Wednesday
 * with a Senegalese household of six. It uses the real catalogue and the trained models. As on the
 * phone, a typed "oui" applies the last action and is not sent.
 */
export const startConversation = ({
  profile = {},
  slotsByWeek: firstWeeks = weeks,
  ...overrides
} = {}) => {
  const slotsByWeek = { ...firstWeeks };
  const typedEntries = [];
  let lastAnswer = null;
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
    loadListEntries: async (weekStart) => (weekStart ? [] : typedEntries),
    loadPrices: async () => prices,
    ...overrides,
  };
  const applyAction = ({ commands = [], items = [] }) => {
    for (const { week_start, command } of commands)
      slotsByWeek[week_start] = changeSlots(slotsByWeek[week_start], command, 'action');
    for (const { content } of items.flatMap((item) => typeItems(item, THIS_WEEK, dictionary)))
      typedEntries.push({ user_id: 'cook', updated_at: 1, content });
  };
  return async (text, request?) => {
    if (lastAnswer?.action && !lastAnswer.isApplied && isConfirmation(text)) {
      applyAction(lastAnswer.action);
      lastAnswer = { ...lastAnswer, isApplied: true };
      return lastAnswer;
    }
    const answer = await answerRequest(
      text,
      {
        ...context,
        random: createRandom(text),
      },
      request,
    );
    context.previous = answer.state;
    context.lastEmergency = findOpenEmergency(answer, context.lastEmergency);
    lastAnswer = { ...answer, cards: answer.recipe_ids.map((id) => catalogue.cardsById.get(id)) };
    return lastAnswer;
  };
};

export const sendMessage = (text, options?) => startConversation(options)(text);

/** Returns the last answer. */
export const sendMessages = async (texts, options?) => {
  const send = startConversation(options);
  const answers = [];
  for (const text of texts) answers.push(await send(text));
  return answers.at(-1);
};
