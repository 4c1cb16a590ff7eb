import { deleteDoc, getDoc, setDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { DOCUMENTS, getDocumentAs, PLAN } from './environment';

const HOUSEHOLD = ['owner', 'member'];
const SIGNED_IN = [...HOUSEHOLD, 'removed', 'stranger', 'editor'];

const listAllowedUsers = async (path, operate) => {
  const allowedUsers = [];
  for (const userId of [...SIGNED_IN, 'signed_out']) {
    try {
      await operate(getDocumentAs(userId, path));
      allowedUsers.push(userId);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedUsers;
};

describe.each([
  { path: 'profiles/owner', readers: ['owner'], writers: ['owner'] },
  { path: 'catalogue/manifest', readers: SIGNED_IN, writers: [] },
  { path: 'prices/SN', readers: SIGNED_IN, writers: [] },
  { path: 'recipes/verified', readers: SIGNED_IN, writers: [] },
  { path: 'recipes/verified/steps/00', readers: SIGNED_IN, writers: [] },
  { path: 'recipes/verified/ingredients/00', readers: SIGNED_IN, writers: [] },
  { path: 'recipes/draft', readers: ['editor'], writers: [] },
  { path: 'recipes/draft/steps/00', readers: ['editor'], writers: [] },
  { path: 'recipes/draft/ingredients/00', readers: ['editor'], writers: [] },
  { path: 'recipes/retired', readers: ['editor'], writers: [] },
  { path: PLAN, readers: HOUSEHOLD, writers: [] },
  { path: `${PLAN}/slots/0_lunch`, readers: HOUSEHOLD, writers: ['owner'] },
  { path: `${PLAN}/items/onion_piece`, readers: HOUSEHOLD, writers: ['owner'] },
  { path: `${PLAN}/purchases/member_onion`, readers: HOUSEHOLD, writers: ['member'] },
  { path: `${PLAN}/purchases/removed_onion`, readers: HOUSEHOLD, writers: [] },
  { path: 'households/owner/entries/owner_soap', readers: HOUSEHOLD, writers: ['owner'] },
  { path: 'households/owner/entries/member_soap', readers: HOUSEHOLD, writers: ['member'] },
  { path: 'summaries/favourites_owner', readers: [], writers: [] },
  { path: `${PLAN}/proposals/member_0_lunch`, readers: HOUSEHOLD, writers: ['member'] },
  { path: 'households/owner', readers: HOUSEHOLD, writers: [] },
  { path: 'family_recipes/own-member', readers: HOUSEHOLD, writers: [] },
  { path: 'family_recipes/own-removed', readers: ['removed'], writers: [] },
  { path: 'invitations/digest', readers: [], writers: [] },
  { path: 'favourites/owner_verified', readers: ['owner'], writers: ['owner'] },
  { path: 'views/owner_verified_1', readers: ['owner'], writers: [] },
  { path: 'messages/first', readers: ['owner'], writers: [] },
  { path: 'conversations/owner', readers: [], writers: [] },
  { path: 'notes/owner_verified', readers: ['owner'], writers: ['owner'] },
  { path: 'histories/owner_2027-01-11', readers: [], writers: [] },
  { path: 'quotas/assistant_owner', readers: [], writers: [] },
  { path: 'links/digest', readers: [], writers: [] },
  { path: 'tombstones/owner', readers: [], writers: [] },
  { path: 'popularity/ranking', readers: [], writers: [] },
])('$path', ({ path, readers, writers }) => {
  test(`is read by [${readers}]`, async () => {
    expect(await listAllowedUsers(path, getDoc)).toEqual(readers);
  });

  test(`is written by [${writers}]`, async () => {
    expect(await listAllowedUsers(path, (reference) => setDoc(reference, DOCUMENTS[path]))).toEqual(
      writers,
    );
  });

  test('is deleted only by the server', async () => {
    expect(await listAllowedUsers(path, deleteDoc)).toEqual([]);
  });
});
