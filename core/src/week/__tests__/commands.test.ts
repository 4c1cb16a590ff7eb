import { expect, test } from 'vitest';
import {
  createEmptyWeek,
  generateWeek,
  listDishes,
  runCommand,
  runCommands,
} from '../../../../test/support/weeks';
import { findSlot } from '../slot';
import { COUSCOUS, createContext, getPosition, PEANUTS, RECIPES, SAUCE, setDish } from './kitchen';

const CONTEXT = createContext();
const GENERATE = { type: 'generate' };
const FRIDAY = getPosition(4);
const SATURDAY = getPosition(5);
const COOK_SAUCE = setDish(FRIDAY, SAUCE);
const FEED_SATURDAY = { type: 'set_pot', position: FRIDAY, targets: [SATURDAY] };
const LOCK_FRIDAY = { type: 'set_lock', position: FRIDAY, locked: true };

const planWeek = (...commands) => runCommands(createEmptyWeek(), commands, CONTEXT);
const getSlot = (week, position) => findSlot(week.slots, position);
const listNoticeKinds = (week, command, context = CONTEXT) =>
  runCommand(week, command, context).notices.map(({ kind }) => kind);

test('regenerating from Saturday leaves Friday’s pot and its leftovers', () => {
  const week = planWeek(COOK_SAUCE, FEED_SATURDAY, { ...GENERATE, from_day: 5 });
  expect([FRIDAY, SATURDAY].map((position) => getSlot(week, position).content)).toMatchObject([
    { kind: 'dish', card: { id: SAUCE.id } },
    { kind: 'leftovers', card: { id: SAUCE.id } },
  ]);
});

test('regenerating keeps a meal’s own servings', () => {
  const week = planWeek({ type: 'set_servings', position: FRIDAY, servings: 10 }, GENERATE);
  expect(getSlot(week, FRIDAY).servings).toBe(10);
});

test('regenerating leaves an emptied meal empty', () => {
  const week = planWeek(GENERATE, { type: 'clear_slot', position: FRIDAY }, GENERATE);
  expect(getSlot(week, FRIDAY).content.kind).toBe('empty');
});

test('regenerating keeps free text', () => {
  const choice = { kind: 'text', text: 'Eating out' };
  const week = planWeek({ type: 'set_slot', position: FRIDAY, choice }, GENERATE);
  expect(getSlot(week, FRIDAY).content).toEqual(choice);
});

test.each(['rescale', 'generate'])(
  '%s gives a new household size to locked dishes and leftovers',
  (type) => {
    const week = planWeek(COOK_SAUCE, FEED_SATURDAY, LOCK_FRIDAY);
    const { slots } = runCommand(week, { type }, createContext({ household_size: 10 })).week;
    expect(slots.map(({ servings }) => servings)).toEqual(Array(21).fill(10));
  },
);

test('rescaling keeps the dishes', () => {
  const week = generateWeek(CONTEXT);
  const result = runCommand(week, { type: 'rescale' }, createContext({ household_size: 10 }));
  expect(listDishes(result.week)).toEqual(listDishes(week));
});

test.each([
  setDish(FRIDAY, RECIPES.at(-1)),
  { type: 'swap_slot', position: FRIDAY },
  { type: 'clear_slot', position: FRIDAY },
  { type: 'move_slot', position: SATURDAY, target: FRIDAY },
])('$type asks before it replaces a locked dish', (command) => {
  expect(listNoticeKinds(planWeek(COOK_SAUCE, LOCK_FRIDAY), command)).toEqual(['locked']);
});

test('emptying a pot asks about its leftovers', () => {
  const command = { type: 'clear_slot', position: FRIDAY };
  expect(listNoticeKinds(planWeek(COOK_SAUCE, FEED_SATURDAY), command)).toEqual(['lost_leftovers']);
});

test('a dish can be planned twice, after a notice', () => {
  expect(listNoticeKinds(planWeek(COOK_SAUCE), setDish(SATURDAY, SAUCE))).toEqual(['duplicate']);
});

test.each([
  { type: 'set_extra', position: FRIDAY, recipe_id: PEANUTS.id, is_served: true },
  { type: 'set_starch', position: FRIDAY, starch_id: COUSCOUS.id },
])('$type asks before it breaks the diet', (command) => {
  const context = createContext({ diet_flags: ['no_nuts'], avoided_tags: ['gluten'] });
  expect(listNoticeKinds(planWeek(COOK_SAUCE), command, context)).toEqual(['conflict']);
});

test('an undo is refused once its slot has changed again', () => {
  const { week, undo } = runCommand(createEmptyWeek(), COOK_SAUCE, CONTEXT);
  expect(() => runCommands(week, [LOCK_FRIDAY, undo], CONTEXT)).toThrow('outdated');
});

test('undoing a habit is refused once another habit has been added', () => {
  const addHabit = (position) => ({ type: 'add_habit', position, repeat: 'weekly' });
  const { week, undo } = runCommand(planWeek(COOK_SAUCE), addHabit(FRIDAY), CONTEXT);
  expect(() => runCommands(week, [addHabit(SATURDAY), undo], CONTEXT)).toThrow('outdated');
});

test('undoing a change of servings keeps a dish that is retired', () => {
  const context = createContext({}, [COUSCOUS]);
  const setServings = { type: 'set_servings', position: FRIDAY, servings: 9 };
  const { week, undo } = runCommand(planWeek(COOK_SAUCE), setServings, context);
  expect(listDishes(runCommands(week, [undo], context))).toMatchObject([{ id: SAUCE.id }]);
});

test('regenerating the whole week on Saturday keeps the pot that was cooked on Friday', () => {
  const week = planWeek(COOK_SAUCE, FEED_SATURDAY, { ...GENERATE, today: SATURDAY.day });
  expect(getSlot(week, SATURDAY).content.card.id).toBe(SAUCE.id);
});

test('regenerating replaces a cooked pot that breaks a new diet', () => {
  const context = createContext({ diet_flags: ['vegetarian'] });
  const week = runCommands(
    planWeek(COOK_SAUCE, FEED_SATURDAY),
    [{ ...GENERATE, today: 5 }],
    context,
  );
  expect(getSlot(week, SATURDAY).content.card?.id).not.toBe(SAUCE.id);
});

test('regenerating keeps the pot of a locked meal', () => {
  const lockSaturday = { ...LOCK_FRIDAY, position: SATURDAY };
  const week = planWeek(COOK_SAUCE, FEED_SATURDAY, lockSaturday, GENERATE);
  expect(getSlot(week, SATURDAY).content.card.id).toBe(SAUCE.id);
});

const generateWithHabit = (repeat, context = CONTEXT) => {
  const { habits } = planWeek(COOK_SAUCE, { type: 'add_habit', position: FRIDAY, repeat });
  const week = runCommands({ ...createEmptyWeek(), habits }, [GENERATE], context);
  return listDishes(week).filter(({ id }) => id === SAUCE.id);
};

test.each([
  ['weekly', [4]],
  ['weekdays', [0, 1, 2, 3, 4]],
])('a %s habit comes back in a new week', (repeat, days) => {
  expect(generateWithHabit(repeat)).toMatchObject(days.map((day) => getPosition(day)));
});

test('a habit that breaks a new diet is passed over', () => {
  expect(generateWithHabit('daily', createContext({ diet_flags: ['vegetarian'] }))).toEqual([]);
});

test('a lunch habit moves to the evening in Ramadan', () => {
  expect(generateWithHabit('weekly', createContext({ ramadan: true }))).toMatchObject([
    getPosition(4, 'dinner'),
  ]);
});

test('the table for breaking the fast is beside every dinner in Ramadan', () => {
  const emptyWeek = createEmptyWeek();
  const habits = { ...emptyWeek.habits, iftar_ids: [PEANUTS.id] };
  const { slots } = runCommands(
    { ...emptyWeek, habits },
    [GENERATE],
    createContext({ ramadan: true }),
  );
  const servedSlots = slots.filter(({ content }) => content.extras?.[0]?.id === PEANUTS.id);
  expect(servedSlots.map(({ meal }) => meal)).toEqual(Array(7).fill('dinner'));
});
