import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import memoize from 'lodash/memoize.js';
import { afterAll, beforeEach } from 'vitest';

export const PROFILE = {
  household_size: 4,
  diet_flags: [],
  disliked: [],
  favourite_countries: ['SN'],
  locale: 'fr',
};
export const PLAN = 'plans/owner_2027-01-11';
export const MANUAL_ITEM = {
  name: { fr: 'savon', en: 'savon' },
  category: 'other',
  manual: true,
  checked: false,
};

export const PURCHASE = { kind: 'purchase', item_id: 'onion_piece', quantities: { 0: 2, 1: null } };
export const TYPED_ITEM = {
  kind: 'typed_item',
  item_id: 'typed_1',
  text: 'savon',
  key: null,
  quantity: null,
  unit: 'piece',
  category: 'other',
  week_start: '2027-01-11',
  removed: false,
};

export const DOCUMENTS = {
  'profiles/owner': { ...PROFILE, household_id: 'owner' },
  'profiles/member': { ...PROFILE, household_id: 'owner' },
  'profiles/removed': PROFILE,
  'households/owner': { member_ids: ['owner', 'member'] },
  'invitations/digest': { subject: 'owner' },
  'family_recipes/own-member': { user_id: 'member' },
  'family_recipes/own-removed': { user_id: 'removed' },
  [`${PLAN}/purchases/member_onion`]: { user_id: 'member', updated_at: 1000, content: PURCHASE },
  [`${PLAN}/purchases/removed_onion`]: { user_id: 'removed', updated_at: 1000, content: PURCHASE },
  'households/owner/entries/owner_soap': {
    user_id: 'owner',
    updated_at: 1000,
    content: TYPED_ITEM,
  },
  'households/owner/entries/member_soap': {
    user_id: 'member',
    updated_at: 1000,
    content: TYPED_ITEM,
  },
  'summaries/favourites_owner': { subject: 'owner' },
  [`${PLAN}/proposals/member_0_lunch`]: {
    user_id: 'member',
    day: 0,
    meal: 'lunch',
    recipe_id: 'verified',
  },
  'profiles/stranger': PROFILE,
  'profiles/editor': { ...PROFILE, role: 'editor' },
  'catalogue/manifest': { versions: {} },
  'prices/SN': { version: 1 },
  'recipes/verified': { status: 'verified' },
  'recipes/verified/steps/00': { position: 0 },
  'recipes/verified/ingredients/00': { position: 0 },
  'recipes/draft': { status: 'draft' },
  'recipes/draft/steps/00': { position: 0 },
  'recipes/draft/ingredients/00': { position: 0 },
  'recipes/retired': { status: 'retired' },
  [PLAN]: { user_id: 'owner' },
  [`${PLAN}/slots/0_lunch`]: { recipe_id: 'verified', servings: 4, locked: false },
  [`${PLAN}/items/onion_piece`]: { quantity: 2, manual: false, checked: false, updated_at: 1000 },
  'favourites/owner_verified': { user_id: 'owner', recipe_id: 'verified' },
  'views/owner_verified_1': { user_id: 'owner', recipe_id: 'verified' },
  'messages/first': { user_id: 'owner', text: 'Bonjour' },
  'conversations/owner': { user_id: 'owner' },
  'notes/owner_verified': { user_id: 'owner', recipe_id: 'verified', text: 'Less salt' },
  'histories/owner_2027-01-11': { user_id: 'owner' },
  'quotas/assistant_owner': { subject: 'owner', count: 1 },
  'links/digest': { subject: 'digest' },
  'tombstones/owner': { valid_after: 0 },
  'popularity/ranking': { ranking: [] },
};

setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: 'demo-calebasse-rules',
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});

export const seedDocuments = (documents: object) =>
  environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)),
    );
  });

export const getFirestoreAs = memoize(
  (userId: string, authTime = 100) =>
    (userId === 'signed_out'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId, { auth_time: authTime })
    ).firestore(),
  (...parameters) => parameters.join(),
);

export const getDocumentAs = (userId: string, path: string) => doc(getFirestoreAs(userId), path);

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(DOCUMENTS);
});

afterAll(() => environment.cleanup());
