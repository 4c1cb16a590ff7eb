import { addDays, getPlanId } from '@calebasse/core';
import { expect, test } from 'vitest';
import { getCollection } from '../../functions/src/storage/firebase';
import {
  changeWeek,
  createCookWithWeek,
  planRecipe,
  readItems,
  readRecipeIds,
  readSlots,
  WEEK_START,
} from '../support/backend';
import { changeRecipe, storeRecipe } from '../support/recipes';

const NEXT_WEEK_START = addDays(WEEK_START, 7);
const SUNDAY = { day: 6, meal: 'lunch' };

const getNextWeek = (cook) => ({ ...cook, planId: getPlanId(cook.userId, NEXT_WEEK_START) });
const generateNextWeek = (cook, fields = {}) =>
  cook.call('generateMenu', { week_start: NEXT_WEEK_START, ...fields });

const cookForNextMonday = async (cook) => {
  await planRecipe(cook, 'sn-mafe', SUNDAY.day, SUNDAY.meal);
  return changeWeek(cook, {
    type: 'set_pot',
    position: SUNDAY,
    targets: [{ day: 7, meal: 'dinner' }],
  });
};

const readNextMonday = async (cook) => (await readSlots(getNextWeek(cook)))['0_dinner'];

const LEFTOVERS = {
  recipe_id: null,
  card: { id: 'sn-mafe' },
  leftovers_of: { day: -1, meal: 'lunch' },
};

test('Sunday’s pot feeds a Monday that is planned later', async () => {
  const cook = await createCookWithWeek();
  await cookForNextMonday(cook);
  await generateNextWeek(cook);
  expect(await readNextMonday(cook)).toMatchObject(LEFTOVERS);
});

test('Sunday’s pot feeds a Monday that is planned already', async () => {
  const cook = await createCookWithWeek();
  await generateNextWeek(cook);
  await cookForNextMonday(cook);
  expect(await readNextMonday(cook)).toMatchObject(LEFTOVERS);
});

test('undoing a pot restores next week’s dish', async () => {
  const cook = await createCookWithWeek();
  await generateNextWeek(cook);
  const { recipe_id } = await readNextMonday(cook);
  await changeWeek(cook, (await cookForNextMonday(cook)).undo);
  expect(await readNextMonday(cook)).toMatchObject({ recipe_id, leftovers_of: null });
});

test('a pot that feeds a week not planned yet can be undone', async () => {
  const cook = await createCookWithWeek();
  await changeWeek(cook, (await cookForNextMonday(cook)).undo);
  await generateNextWeek(cook);
  expect(await readNextMonday(cook)).toMatchObject({ leftovers_of: null });
});

test('more people next Monday make this week’s list buy more for the pot', async () => {
  const cook = await createCookWithWeek();
  const readPeanutPaste = async () => {
    await cook.call('rebuildList', { plan_id: cook.planId });
    return (await readItems(cook)).peanut_paste_g.uses['6_lunch'];
  };
  await cookForNextMonday(cook);
  await generateNextWeek(cook);
  const gramsForEight = await readPeanutPaste();
  await changeWeek(getNextWeek(cook), {
    type: 'set_servings',
    position: { day: 0, meal: 'dinner' },
    servings: 12,
  });
  expect(await readPeanutPaste()).toBeCloseTo(2 * gramsForEight);
});

test('emptying the pot empties next week’s leftovers', async () => {
  const cook = await createCookWithWeek();
  await cookForNextMonday(cook);
  await generateNextWeek(cook);
  await changeWeek(cook, { type: 'clear_slot', position: SUNDAY });
  expect(await readNextMonday(cook)).toMatchObject({ card: null, leftovers_of: null });
});

test('regenerating can be undone', async () => {
  const cook = await createCookWithWeek();
  const recipeIds = await readRecipeIds(cook);
  const { undo } = await cook.call('generateMenu', { week_start: WEEK_START });
  await changeWeek(cook, undo);
  expect(await readRecipeIds(cook)).toEqual(recipeIds);
});

test('a new habit can be undone', async () => {
  const cook = await createCookWithWeek();
  const { undo } = await changeWeek(cook, {
    type: 'add_habit',
    position: SUNDAY,
    repeat: 'weekly',
  });
  expect((await changeWeek(cook, undo)).habits.meals).toEqual({});
});

test('a regenerated pot leaves a dish that was chosen for next week', async () => {
  const cook = await createCookWithWeek();
  await generateNextWeek(cook);
  await planRecipe(getNextWeek(cook), 'sn-mafe', 0, 'dinner');
  await getCollection('profiles')
    .doc(cook.userId)
    .update({ cooking_days: [6] });
  await changeWeek(cook, { type: 'generate' });
  expect(await readNextMonday(cook)).toMatchObject({ recipe_id: 'sn-mafe' });
});

test('a habit is in next week’s menu', async () => {
  const cook = await createCookWithWeek();
  await planRecipe(cook, 'sn-mafe', SUNDAY.day, SUNDAY.meal);
  await changeWeek(cook, { type: 'add_habit', position: SUNDAY, repeat: 'weekly' });
  await generateNextWeek(cook);
  expect((await readSlots(getNextWeek(cook)))['6_lunch'].recipe_id).toBe('sn-mafe');
});

test('a copied week has the same dishes', async () => {
  const cook = await createCookWithWeek();
  await generateNextWeek(cook, { copy_of: WEEK_START });
  expect(await readRecipeIds(getNextWeek(cook))).toEqual(await readRecipeIds(cook));
});

test('a copied week follows a diet that has changed since', async () => {
  const cook = await createCookWithWeek();
  await planRecipe(cook, 'sn-mafe', SUNDAY.day, SUNDAY.meal);
  await getCollection('profiles')
    .doc(cook.userId)
    .update({ diet_flags: ['no_nuts'] });
  const { slots } = await generateNextWeek(cook, { copy_of: WEEK_START });
  expect(slots.flatMap(({ card }) => card.diet_tags)).not.toContain('peanut');
});

test('a slot keeps the last version of a recipe that is corrected and then retired', async () => {
  const cook = await createCookWithWeek();
  const { id } = await storeRecipe();
  await planRecipe(cook, id, SUNDAY.day, SUNDAY.meal);
  const title = { fr: 'Titre corrigé', en: 'Corrected title' };
  await changeRecipe(id, { title });
  await changeRecipe(id, { status: 'retired' });
  await cook.call('rebuildList', { plan_id: cook.planId });
  expect((await readSlots(cook))['6_lunch'].card.title).toEqual(title);
});
