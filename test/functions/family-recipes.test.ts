import { expect, test } from 'vitest';
import { createCook, createCookWithWeek, planRecipe, readItems } from '../support/backend';
import { createFamilyDraft, createHousehold, saveFamilyRecipe } from '../support/household';
import { findMentions } from '../support/mentions';

test('the owner can plan a member’s recipe, and it feeds the list', async () => {
  const { owner, member } = await createHousehold();
  await planRecipe(owner, (await saveFamilyRecipe(member)).id, 0, 'lunch');
  await owner.call('rebuildList', { plan_id: owner.planId });
  expect(Object.values(await readItems(owner))).toContainEqual(
    expect.objectContaining({ name: { fr: 'zamnè', en: 'zamnè' }, quantity: 200 }),
  );
});

test('a stranger cannot plan a family recipe', async () => {
  const { id } = await saveFamilyRecipe(await createCook());
  expect(await planRecipe(await createCookWithWeek(), id, 0, 'lunch')).toEqual({
    status: 'unavailable',
  });
});

test.each(['saveFamilyRecipe', 'deleteFamilyRecipe'])(
  '%s refuses another member’s recipe',
  async (name) => {
    const { owner, member } = await createHousehold();
    const draft = await saveFamilyRecipe(member);
    await expect(owner.call(name, { draft, recipe_id: draft.id })).rejects.toThrow(
      'permission-denied',
    );
  },
);

test('a catalogue id is refused', async () => {
  await expect(saveFamilyRecipe(await createCook(), 'sn-mafe')).rejects.toThrow('invalid-argument');
});

test('the download holds the cook’s recipes', async () => {
  const cook = await createCook();
  await saveFamilyRecipe(cook);
  expect((await cook.call('exportAccount')).json).toContain('zamnè');
});

test('a deleted member’s recipes leave the household', async () => {
  const { member } = await createHousehold();
  const { id } = await saveFamilyRecipe(member);
  await member.call('deleteAccount');
  expect(await findMentions([id])).toEqual([]);
});

const saveWithServings = (cook, draft, base_servings) =>
  cook.call('saveFamilyRecipe', { draft: { ...draft, base_servings }, base_revision: 1 });

test('a save from an outdated form is refused', async () => {
  const cook = await createCook();
  const draft = await saveFamilyRecipe(cook);
  await saveWithServings(cook, draft, 5);
  await expect(saveWithServings(cook, draft, 6)).rejects.toThrow('aborted');
});

test('a save whose reply was lost succeeds again, with the same revision', async () => {
  const cook = await createCook();
  const draft = await saveFamilyRecipe(cook);
  await saveWithServings(cook, draft, 5);
  expect((await saveWithServings(cook, draft, 5)).recipe.revision).toBe(2);
});

test.each(['9'.repeat(1990), '1e308 kg de riz'])('absurd line %# is refused', async (text) => {
  const draft = {
    ...createFamilyDraft(),
    ingredients: [{ key: null, quantity: null, unit: 'piece', text }],
  };
  await expect((await createCook()).call('saveFamilyRecipe', { draft })).rejects.toThrow(
    'invalid-argument',
  );
});

test('only the household gets a family recipe’s card', async () => {
  const { owner, member } = await createHousehold();
  const request = { recipe_ids: [(await saveFamilyRecipe(member)).id] };
  expect((await owner.call('listFamilyCards', request)).cards).toHaveLength(1);
  expect((await (await createCook()).call('listFamilyCards', request)).cards).toEqual([]);
});
