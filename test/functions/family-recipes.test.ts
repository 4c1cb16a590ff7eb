import { expect, test } from 'vitest';
import { createCook, createCookWithWeek, planRecipe, readItems } from '../support/backend';
import { createHousehold, saveFamilyRecipe } from '../support/household';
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
  await expect(planRecipe(await createCookWithWeek(), id, 0, 'lunch')).rejects.toThrow('not-found');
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

test('a save from an outdated form is refused', async () => {
  const cook = await createCook();
  const draft = await saveFamilyRecipe(cook);
  await cook.call('saveFamilyRecipe', { draft, base_revision: 1 });
  await expect(cook.call('saveFamilyRecipe', { draft, base_revision: 1 })).rejects.toThrow(
    'aborted',
  );
});
