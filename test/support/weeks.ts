import {
  applyCommand,
  buildShoppingList,
  createRandom,
  createUnplannedSlot,
  habitsSchema,
  type MenuContext,
  SLOT_POSITIONS,
  type Week,
  type WeekCommand,
} from '@calebasse/core';
import { dictionary } from './fixtures';

export const createEmptyWeek = (household_size = 4): Week => ({
  slots: SLOT_POSITIONS.map((position) => createUnplannedSlot(position, [], household_size)),
  settings: { household_size, appetite: 'normal', ramadan: false, preferences_key: '' },
  habits: habitsSchema.parse({}),
});

/** Throws if the command is refused. */
export const runCommand = (
  week: Week,
  command: WeekCommand,
  context: MenuContext,
  seed = 'seed',
) => {
  const result = applyCommand(week, command, { ...context, random: createRandom(seed) });
  if (typeof result === 'string') throw new Error(result);
  return result;
};

export const runCommands = (week: Week, commands: WeekCommand[], context: MenuContext) =>
  commands.reduce((current, command) => runCommand(current, command, context).week, week);

export const generateWeek = (context: MenuContext, seed = 'seed') =>
  runCommand(createEmptyWeek(), { type: 'generate' }, context, seed).week;

export const createKitchen = (recipes, appetite = 'normal') => ({
  recipesById: new Map(recipes.map((recipe) => [recipe.id, recipe])),
  appetite,
  dictionary,
});

export const listWeekItems = ({ slots, settings }: Week, recipes) =>
  buildShoppingList(slots, createKitchen(recipes, settings.appetite));

/** The card of each dish that is cooked, with its day and meal. */
export const listDishes = ({ slots }: Week) =>
  slots.flatMap(({ day, meal, content }) =>
    content.kind === 'dish' ? { ...content.card, day, meal } : [],
  );
