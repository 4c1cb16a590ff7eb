import fc from 'fast-check';
import omit from 'lodash/omit.js';
import { expect, test } from 'vitest';
import { createRecipe, dictionary } from '../../../../test/support/fixtures';
import { createEmptyWeek, createKitchen, listWeekItems } from '../../../../test/support/weeks';
import { dietArbitrary, INGREDIENT_KEYS } from '../../__tests__/arbitraries';
import { DAYS } from '../../calendar';
import { createPriceList, getKilograms } from '../../prices/price-list';
import { createRandom, hashText } from '../../random';
import { getSlotId, SLOT_POSITIONS } from '../../schemas/plan';
import { HABIT_REPEATS } from '../../schemas/week-command';
import { applyCommand } from '../apply-command';
import { findSlot } from '../slot';
import { parseSlots, toStoredSlot } from '../stored-slots';
import { addStarchPart, COUSCOUS, createContext, PEANUTS, RICE } from './kitchen';

const RUN_OPTIONS = { numRuns: 40 };
const FOOD_KEYS = [...INGREDIENT_KEYS, 'chicken', 'mutton', 'grouper', 'olive_oil'];
const STAND_INS = FOOD_KEYS.flatMap((key) =>
  dictionary.ingredientsByKey.get(key).cheaper.map((stand_in_key) => ({ key, stand_in_key })),
);

const DISHES = Array.from({ length: 60 }, (_, index) => {
  const fields = {
    meals: ['breakfast', 'lunch', 'dinner'],
    minutes: 10 + (index % 5) * 15,
    servings: 2 + (index % 7),
    ingredients: [`${100 + index} g ${FOOD_KEYS[index % FOOD_KEYS.length]}`, '300 g rice'],
  };
  const recipe = createRecipe(fields, `dish-${index}`, index < 40 ? 'SN' : 'ML');
  return {
    ...(index % 5 < 3 ? addStarchPart(recipe) : recipe),
    keeps_days: index % 7 === 0 ? 0 : 3,
    freezes: index < 20,
  };
});
const RECIPES = [...DISHES, RICE, COUSCOUS, PEANUTS];
const { recipesById } = createKitchen(RECIPES);
const prices = Object.fromEntries(
  dictionary.ingredients.map(({ key }) => [key, 1 + (hashText(key) % 4000)]),
);
const COSTS = {
  recipesById,
  prices: createPriceList('SN', [{ source: 'estimate', month: '2027-01', prices }]),
};

/** Few positions, so that commands meet each other's results. */
const position = fc.constantFrom(...SLOT_POSITIONS.slice(0, 7));
const recipeId = fc.constantFrom(...RECIPES.map(({ id }) => id));
const createCommandArbitrary = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), position, ...fields });

const commandArbitrary = fc.oneof(
  createCommandArbitrary('generate', { from_day: fc.constantFrom(0, 1) }),
  createCommandArbitrary('swap_slot'),
  createCommandArbitrary('clear_slot'),
  createCommandArbitrary('set_slot', {
    choice: recipeId.map((recipe_id) => ({ kind: 'dish', recipe_id })),
  }),
  createCommandArbitrary('set_slot', {
    choice: position.map((source) => ({ kind: 'leftovers', source })),
  }),
  createCommandArbitrary('move_slot', { target: position }),
  createCommandArbitrary('set_servings', { servings: fc.integer({ min: 1, max: 12 }) }),
  createCommandArbitrary('set_lock', { locked: fc.boolean() }),
  createCommandArbitrary('set_starch', {
    starch_id: fc.constantFrom(RICE.id, COUSCOUS.id),
    is_habit: fc.boolean(),
  }),
  createCommandArbitrary('set_extra', { recipe_id: recipeId, is_served: fc.constant(true) }),
  createCommandArbitrary('set_pot', { targets: fc.uniqueArray(position, { maxLength: 2 }) }),
  createCommandArbitrary('add_habit', { repeat: fc.constantFrom(...HABIT_REPEATS) }),
  fc
    .tuple(createCommandArbitrary('set_stand_in'), fc.constantFrom(...STAND_INS))
    .map(([command, fields]) => ({ ...command, ...fields })),
);

const settingsArbitrary = fc.record({
  household_size: fc.integer({ min: 1, max: 12 }),
  menu_style: fc.constantFrom('discovery', 'home'),
  skipped_slots: fc.subarray(SLOT_POSITIONS.map(getSlotId), { maxLength: 4 }),
  ramadan: fc.boolean(),
  avoided_tags: fc.subarray(['egg', 'gluten']),
  cooking_days: fc.subarray([...DAYS], { maxLength: 2 }),
  appetite: fc.constantFrom('normal', 'large'),
  weekly_budget: fc.constantFrom(null, 8000),
});

/** Each applied command with the week before it. The cook declines any that warns of her diet. */
const historyArbitrary = fc
  .tuple(
    dietArbitrary,
    settingsArbitrary,
    fc.array(commandArbitrary, { minLength: 30, maxLength: 40 }),
  )
  .map(([diet, settings, commands]) => {
    const context = {
      ...createContext({ ...diet, ...settings }, RECIPES),
      costs: COSTS,
      random: createRandom('week'),
    };
    const steps = [];
    for (const command of [{ type: 'generate' }, ...commands]) {
      const previousWeek = steps.at(-1)?.week ?? createEmptyWeek();
      const result = applyCommand(previousWeek, command, context);
      if (typeof result !== 'string' && result.notices.every(({ kind }) => kind !== 'conflict'))
        steps.push({ ...result, previousWeek });
    }
    return {
      context,
      steps,
      [fc.toStringMethod]: () => JSON.stringify([diet, settings, commands]),
    };
  });

/** Counts plate by plate, where the list counts pot by pot. */
const sumEatenGrams = ({ slots, settings }) => {
  const grams = {};
  const addLines = (recipe, lines, servings, standIns = {}) => {
    for (const line of lines) {
      const key = standIns[line.key] ?? line.key;
      grams[key] = (grams[key] ?? 0) + (line.quantity * servings) / recipe.base_servings;
    }
  };
  for (const { content, servings } of slots.filter((slot) => slot.content.card)) {
    const pot = content.kind === 'dish' ? content : findSlot(slots, content.source).content;
    const recipe = recipesById.get(pot.card.id);
    const side = content.starch && recipesById.get(content.starch.id);
    const starchServings = servings * (settings.appetite === 'large' ? 1.3 : 1);
    addLines(
      recipe,
      recipe.ingredients.filter((line) => !line.for_starch),
      servings,
      pot.standIns,
    );
    if (side) addLines(side, side.ingredients, starchServings);
    else
      addLines(
        recipe,
        recipe.ingredients.filter((line) => line.for_starch),
        starchServings,
        content.standIns,
      );
    for (const extra of content.extras.map(({ id }) => recipesById.get(id)))
      addLines(extra, extra.ingredients, servings);
  }
  return grams;
};

const FORBIDDEN_TAGS = {
  vegetarian: ['meat', 'pork', 'fish', 'shellfish'],
  no_pork: ['pork'],
  no_fish: ['fish', 'shellfish'],
  no_nuts: ['peanut', 'tree_nut'],
  light: [],
};

test('no command, habit, budget or setting breaks the diet unasked', () => {
  fc.assert(
    fc.property(historyArbitrary, ({ steps, context }) => {
      const { diet_flags, avoided_tags, disliked } = context.preferences;
      const tags = [...diet_flags.flatMap((flag) => FORBIDDEN_TAGS[flag]), ...avoided_tags];
      const isForbidden = (key) =>
        dictionary.ingredientsByKey.get(key).contains.some((tag) => tags.includes(tag)) ||
        (key === 'okra' && disliked.includes('gombo'));
      expect(
        steps.flatMap(({ week }) => Object.keys(sumEatenGrams(week))).filter(isForbidden),
      ).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('the list always equals what is eaten', () => {
  fc.assert(
    fc.property(historyArbitrary, ({ steps }) => {
      for (const { week } of steps) {
        const listedGrams = listWeekItems(week, RECIPES).map((item) => [
          item.key,
          expect.closeTo(1000 * getKilograms(item, dictionary), 1),
        ]);
        expect(sumEatenGrams(week)).toEqual(Object.fromEntries(listedGrams));
      }
    }),
    RUN_OPTIONS,
  );
});

test('every command can be undone', () => {
  const omitVersions = (week) => ({
    ...week,
    slots: week.slots.map((slot) => omit(slot, 'version')),
  });
  fc.assert(
    fc.property(historyArbitrary, ({ steps, context }) => {
      for (const { previousWeek, week, undo } of steps)
        expect(omitVersions(applyCommand(week, undo, context).week)).toEqual(
          omitVersions(previousWeek),
        );
    }),
    RUN_OPTIONS,
  );
});

test('a week is stored and read back whole', () => {
  fc.assert(
    fc.property(historyArbitrary, ({ steps }) => {
      const { slots } = steps.at(-1).week;
      expect(parseSlots(slots.map(toStoredSlot))).toEqual(slots);
    }),
    RUN_OPTIONS,
  );
});
