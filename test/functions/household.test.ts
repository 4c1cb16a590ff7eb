import { normalizeInvitationCode, typeItems } from '@calebasse/core';
import { expect, test, vi } from 'vitest';
import { readCatalogue } from '../../functions/src/storage/catalogue-index';
import { computeDigest } from '../../functions/src/storage/digest';
import { getCollection, runTransaction } from '../../functions/src/storage/firebase';
import { writeScopedEntries } from '../../functions/src/storage/list/entries';
import { createCook, planRecipe, readCollection, readSlots, WEEK_START } from '../support/backend';
import { dictionary } from '../support/fixtures';
import { addMember, createHousehold, saveFamilyRecipe } from '../support/household';
import { findMentions } from '../support/mentions';

const joinAsNewCook = async (code) =>
  (await (await createCook()).call('joinHousehold', { code })).status;
const createCode = async () => (await (await createCook()).call('createInvitation')).code;

const addTypedItemAs = (member, owner) =>
  runTransaction((transaction) => {
    const [{ content }] = typeItems('savon de Marseille', WEEK_START, dictionary);
    const scope = { owner_id: owner.userId, week_start: null };
    return writeScopedEntries(transaction, [
      { scope, entry: { user_id: member.userId, updated_at: 5, content } },
    ]);
  });

test('a code admits exactly one of two simultaneous cooks', async () => {
  const code = await createCode();
  expect((await Promise.all([joinAsNewCook(code), joinAsNewCook(code)])).sort()).toEqual([
    'invalid_code',
    'joined',
  ]);
});

test.each([
  [
    'retyped',
    (code) => ` ${code.toLowerCase().replace('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `,
  ],
  [
    'inside its pasted message',
    (code) => `Join me https://calebasse.example/join#${code} (code ${code})`,
  ],
])('a code works %s', async (_description, formatCode) => {
  expect(await joinAsNewCook(formatCode(await createCode()))).toBe('joined');
});

test('an expired code is refused', async () => {
  const code = await createCode();
  await getCollection('invitations')
    .doc(computeDigest(normalizeInvitationCode(code)))
    .update({ expires_at: new Date() });
  expect(await joinAsNewCook(code)).toBe('invalid_code');
});

test('after ten wrong codes even the right one is refused', async () => {
  const cook = await createCook();
  for (let count = 0; count < 10; count += 1) await cook.call('joinHousehold', { code: 'WRONG' });
  await expect(cook.call('joinHousehold', { code: await createCode() })).rejects.toThrow(
    'resource-exhausted',
  );
});

test('a thirteenth person is refused', async () => {
  const owner = await createCook();
  const statuses = [];
  for (let count = 0; count < 12; count += 1)
    statuses.push((await addMember(owner, await createCook())).status);
  expect(statuses).toEqual([...Array(11).fill('joined'), 'household_full']);
});

test('a member’s diet applies to the owner’s menu', async () => {
  const { owner } = await createHousehold({ diet_flags: ['vegetarian'] });
  await owner.call('generateMenu', { week_start: WEEK_START });
  expect(Object.values(await readSlots(owner)).flatMap(({ card }) => card.diet_tags)).not.toContain(
    'meat',
  );
});

test('a member’s diet applies to Tantie’s suggestions for the owner', async () => {
  const { owner } = await createHousehold({ diet_flags: ['no_nuts'] });
  const { text, recipe_ids } = await owner.call('assistantReply', {
    text: 'I want mafé',
    locale: 'en',
  });
  const { cardsById } = await readCatalogue();
  expect(
    recipe_ids.flatMap((id) => cardsById.get(id).diet_tags),
    text,
  ).not.toContain('peanut');
});

test('a member’s new restriction reaches the household document', async () => {
  const { owner, member } = await createHousehold();
  await getCollection('profiles')
    .doc(member.userId)
    .update({ avoided_tags: ['egg'] });
  const readSharedTags = async () =>
    (await getCollection('households').doc(owner.userId).get()).get('shared.avoided_tags');
  await vi.waitFor(async () => expect(await readSharedTags()).toEqual(['egg']), {
    timeout: 45_000,
  });
});

test('a member can rebuild the list but not swap', async () => {
  const { owner, member } = await createHousehold();
  const request = { plan_id: owner.planId, day: 0, meal: 'lunch' };
  await expect(member.call('rebuildList', request)).resolves.toHaveProperty('item_count');
  await expect(member.call('swapSlot', request)).rejects.toThrow('permission-denied');
});

test('a removed member loses access at once', async () => {
  const { owner, member } = await createHousehold();
  await owner.call('removeMember', { member_id: member.userId });
  await expect(member.call('rebuildList', { plan_id: owner.planId })).rejects.toThrow(
    'permission-denied',
  );
});

test('a member cannot remove another member', async () => {
  const { owner, member } = await createHousehold();
  const otherMember = await createCook();
  await addMember(owner, otherMember);
  await expect(member.call('removeMember', { member_id: otherMember.userId })).rejects.toThrow(
    'permission-denied',
  );
});

test('what a leaving member added stays on the list', async () => {
  const { owner, member } = await createHousehold();
  await addTypedItemAs(member, owner);
  await member.call('removeMember', { member_id: member.userId });
  expect(Object.values(await readCollection(`households/${owner.userId}/entries`))).toMatchObject([
    { user_id: owner.userId, content: { text: 'savon de Marseille' } },
  ]);
});

test.each(['owner', 'member'])('deleting the %s leaves no mention of them', async (role) => {
  const household = await createHousehold();
  await addTypedItemAs(household.member, household.owner);
  const { userId, email, call } = household[role];
  await call('deleteAccount');
  expect(await findMentions([userId, email])).toEqual([`tombstones/${userId}`]);
});

test('a member’s download holds their entries and their household', async () => {
  const { owner, member } = await createHousehold();
  await addTypedItemAs(member, owner);
  expect(JSON.parse((await member.call('exportAccount')).json)).toMatchObject({
    entries: [{ content: { text: 'savon de Marseille' } }],
    households: [{ id: owner.userId }],
  });
});

test('a join whose reply was lost succeeds again', async () => {
  const [cook, code] = [await createCook(), await createCode()];
  await cook.call('joinHousehold', { code });
  expect(await cook.call('joinHousehold', { code })).toEqual({ status: 'joined' });
});

test('a newcomer with no profile joins with their diet', async () => {
  const [owner, newcomer] = [await createCook(), await createCook()];
  await getCollection('profiles').doc(newcomer.userId).delete();
  const answers = { diet_flags: ['no_pork'], disliked: [], locale: 'fr' };
  await newcomer.call('joinHousehold', { ...(await owner.call('createInvitation')), answers });
  expect(
    (await getCollection('households').doc(owner.userId).get()).get('shared.diet_flags'),
  ).toEqual(['no_pork']);
});

test('a removed member cannot come back with another open code', async () => {
  const { owner, member } = await createHousehold();
  const invitation = await owner.call('createInvitation');
  await owner.call('removeMember', { member_id: member.userId });
  expect(await member.call('joinHousehold', invitation)).toEqual({ status: 'invalid_code' });
});

test('a cancelled code is refused', async () => {
  const owner = await createCook();
  const { code } = await owner.call('createInvitation');
  const { invitations } = await owner.call('listInvitations');
  await owner.call('cancelInvitation', { invitation_id: invitations[0].id });
  expect(await joinAsNewCook(code)).toBe('invalid_code');
});

test('only its author can cancel a code', async () => {
  const { id, code } = await (await createCook()).call('createInvitation');
  await (await createCook()).call('cancelInvitation', { invitation_id: id });
  expect(await joinAsNewCook(code)).toBe('joined');
});

test('a member whose format 1 mark holds NaN can be removed', async () => {
  const { owner, member } = await createHousehold();
  await getCollection(`plans/${owner.planId}/marks`).doc(`${member.userId}_onion_piece`).set({
    user_id: member.userId,
    item_id: 'onion_piece',
    checked: true,
    checked_quantity: Number.NaN,
  });
  await owner.call('removeMember', { member_id: member.userId });
  expect((await getCollection('households').doc(owner.userId).get()).exists).toBe(false);
});

test.each([
  ['kept', async () => {}],
  ['deleted', (member, { id }) => member.call('deleteFamilyRecipe', { recipe_id: id })],
])(
  'a deleted member’s planned recipe, %s until then, leaves the owner’s export',
  async (_name, prepare) => {
    const { owner, member } = await createHousehold();
    const draft = await saveFamilyRecipe(member);
    await planRecipe(owner, draft.id, 0, 'lunch');
    await owner.call('rebuildList', { plan_id: owner.planId });
    await prepare(member, draft);
    await member.call('deleteAccount');
    expect((await owner.call('exportAccount')).json).not.toMatch(
      new RegExp(`${draft.id}|Onion rice|zamnè`),
    );
  },
);

test('what a deleted member typed leaves the owner’s export', async () => {
  const { owner, member } = await createHousehold();
  await addTypedItemAs(member, owner);
  await member.call('deleteAccount');
  expect((await owner.call('exportAccount')).json).not.toContain('savon de Marseille');
});
