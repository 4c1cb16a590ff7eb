import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { computeDigest } from '../../functions/src/storage/digest';
import { getAuthAdmin, getCollection } from '../../functions/src/storage/firebase';
import {
  callFunction,
  createCook,
  createEmail,
  readCollection,
  signInWithCustomToken,
  signInWithPassword,
} from '../support/backend';
import { createHousehold } from '../support/household';
import { readLatestMail } from '../support/inbox';

const sendLink = (email, purpose?) =>
  callFunction('sendMagicLink', { email, locale: 'fr', purpose });
const exchangeLink = (link) => callFunction('exchangeMagicLink', link);

const receiveLink = async (email = createEmail(), purpose?) => {
  await sendLink(email, purpose);
  return { email, token: (await readLatestMail(email)).token };
};

test('of five simultaneous exchanges exactly one succeeds', async () => {
  const link = await receiveLink();
  const results = await Promise.allSettled([1, 2, 3, 4, 5].map(() => exchangeLink(link)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('neither the token nor the address is stored', async () => {
  const { email, token } = await receiveLink();
  const storedText = JSON.stringify([
    await readCollection('links'),
    await readCollection('quotas'),
  ]);
  expect(storedText).not.toContain(token);
  expect(storedText).not.toContain(email);
});

test('an expired link is refused', async () => {
  const link = await receiveLink();
  await getCollection('links')
    .doc(computeDigest(link.token))
    .update({ expires_at: Timestamp.now() });
  await expect(exchangeLink(link)).rejects.toThrow('permission-denied');
});

test('a link does not work for another address', async () => {
  await expect(exchangeLink({ ...(await receiveLink()), email: createEmail() })).rejects.toThrow(
    'permission-denied',
  );
});

test('known and unknown addresses get the same reply', async () => {
  expect(await sendLink((await createCook()).email)).toEqual(await sendLink(createEmail()));
});

test('a sixth link within the hour is refused', async () => {
  const email = createEmail();
  for (let count = 0; count < 5; count += 1) await sendLink(email);
  await expect(sendLink(email.toUpperCase())).rejects.toThrow('resource-exhausted');
});

test('a list of addresses is refused', async () => {
  await expect(sendLink(`${createEmail()},${createEmail()}`)).rejects.toThrow('invalid-argument');
});

test('whoever registered an unverified address loses access when its owner uses a link', async () => {
  const squatter = await createCook();
  await getAuthAdmin().updateUser(squatter.userId, { emailVerified: false });
  const { custom_token } = await exchangeLink(await receiveLink(squatter.email));

  await expect(signInWithPassword(squatter.email)).rejects.toThrow('INVALID');
  await expect(squatter.call('exportAccount')).rejects.toThrow('unauthenticated');
  expect(
    await callFunction('getSession', {}, await signInWithCustomToken(custom_token)),
  ).toMatchObject({ status: 'active' });
});

test('they also lose the household and the invitations that they set up on it', async () => {
  const { owner: squatter, member } = await createHousehold();
  const invitation = await squatter.call('createInvitation');
  await getAuthAdmin().updateUser(squatter.userId, { emailVerified: false });
  await exchangeLink(await receiveLink(squatter.email));

  expect(JSON.parse((await member.call('exportAccount')).json).households).toEqual([]);
  expect(await member.call('joinHousehold', invitation)).toEqual({ status: 'invalid_code' });
});

test('a verified account keeps its password', async () => {
  const { email } = await createCook();
  await exchangeLink(await receiveLink(email));
  await expect(signInWithPassword(email)).resolves.toBeTruthy();
});

test('an exchange whose reply was lost succeeds again', async () => {
  const request = { ...(await receiveLink()), request_id: 'first-phone' };
  await exchangeLink(request);
  expect(await exchangeLink(request)).toHaveProperty('custom_token');
});

const createUnverifiedHousehold = async () => {
  const household = await createHousehold();
  await getAuthAdmin().updateUser(household.owner.userId, { emailVerified: false });
  return household;
};

const readMemberIds = async ({ userId }) =>
  (await getCollection('households').doc(userId).get()).get('member_ids');

test('asking first names the members and changes nothing', async () => {
  const { owner, member } = await createUnverifiedHousehold();
  const result = await exchangeLink({ ...(await receiveLink(owner.email)), ask_first: true });
  expect(result).toEqual({
    status: 'needs_password',
    members: [{ id: member.userId, email: member.email }],
  });
  expect(await owner.call('getSession')).toMatchObject({ status: 'active' });
});

test('a link opened in the account’s own session verifies it and keeps everything', async () => {
  const { owner } = await createUnverifiedHousehold();
  await owner.call('exchangeMagicLink', await receiveLink(owner.email, 'verify'));
  expect((await getAuthAdmin().getUser(owner.userId)).emailVerified).toBe(true);
  await expect(signInWithPassword(owner.email)).resolves.toBeTruthy();
  expect(await readMemberIds(owner)).toHaveLength(2);
});

test('a member whom the address’s owner confirms stays', async () => {
  const { owner, member } = await createUnverifiedHousehold();
  await exchangeLink({ ...(await receiveLink(owner.email)), kept_member_ids: [member.userId] });
  expect(await readMemberIds(owner)).toEqual([owner.userId, member.userId]);
});

test('a verification link alone signs nobody in', async () => {
  const { email } = await createCook();
  expect(await exchangeLink(await receiveLink(email, 'verify'))).toEqual({
    status: 'needs_password',
    members: null,
  });
});
