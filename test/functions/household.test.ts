import { normalizeInvitationCode } from '@calebasse/core';
import { expect, test, vi } from 'vitest';
import { readCatalogue } from '../../functions/src/storage/catalogue-index';
import { computeDigest } from '../../functions/src/storage/digest';
import { getCollection } from '../../functions/src/storage/firebase';
import { createCook, readItems, readSlots, WEEK_START } from '../support/backend';
import { addMember, createHousehold } from '../support/household';
import { findMentions } from '../support/mentions';
import { setQuotaCount } from '../support/quotas';

const joinAsNewCook = async (code) =>
  (await (await createCook()).call('joinHousehold', { code })).status;
const createCode = async () => (await (await createCook()).call('createInvitation')).code;

const addManualItemAs = (member, { planId }) =>
  getCollection(`plans/${planId}/marks`)
    .doc(`${member.userId}_manual_1`)
    .set({
      user_id: member.userId,
      item_id: 'manual_1',
      checked: true,
      updated_at: 5,
      manual_content: { name: { fr: 'savon' }, category: 'other', manual: true },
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
  await setQuotaCount('join', cook, 9);
  await cook.call('joinHousehold', { code: 'WRONG' });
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
  await addManualItemAs(member, owner);
  await member.call('removeMember', { member_id: member.userId });
  expect((await readItems(owner)).manual_1).toMatchObject({ name: { fr: 'savon' }, checked: true });
});

test.each(['owner', 'member'])('deleting the %s leaves no mention of them', async (role) => {
  const household = await createHousehold();
  await addManualItemAs(household.member, household.owner);
  const { userId, email, call } = household[role];
  await call('deleteAccount');
  expect(await findMentions([userId, email])).toEqual([`tombstones/${userId}`]);
});

test('a member’s download holds their marks and their household', async () => {
  const { owner, member } = await createHousehold();
  await addManualItemAs(member, owner);
  expect(JSON.parse((await member.call('exportAccount')).json)).toMatchObject({
    marks: [{ item_id: 'manual_1' }],
    households: [{ id: owner.userId }],
  });
});
