import { COUNTRY_CODES, DAY_MS, DIET_FLAGS } from '@calebasse/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, test } from 'vitest';
import {
  getDocumentAs,
  getFirestoreAs,
  MANUAL_ITEM,
  PLAN,
  PROFILE,
  PURCHASE,
  seedDocuments,
  TYPED_ITEM,
} from './environment';

const updateAsOwner = (path, fields) => updateDoc(getDocumentAs('owner', path), fields);

describe('a profile', () => {
  test('accepts every country, every diet flag and typed dislikes', () =>
    assertSucceeds(
      updateAsOwner('profiles/owner', {
        favourite_countries: COUNTRY_CODES,
        diet_flags: DIET_FLAGS,
        disliked: ['gombo', 'pâte d’arachide'],
      }),
    ));

  test('accepts every setting at once', () => {
    const rule = { max_minutes: 30, is_light: true, starch: 'rice' };
    return assertSucceeds(
      updateAsOwner('profiles/owner', {
        menu_style: 'home',
        discovery_count: 0,
        meal_rules: { breakfast: rule, lunch: rule, dinner: rule },
        appetite: 'large',
        cooking_days: [2, 6],
        pot_meal_count: 4,
        chilli_aside: true,
        shopping_country: 'FR',
        weekly_budget: 87.5,
        budget_period: 'day',
        hides_prices: true,
      }),
    );
  });

  test('cannot be created with a role', () =>
    assertFails(
      setDoc(getDocumentAs('newcomer', 'profiles/newcomer'), { ...PROFILE, role: 'editor' }),
    ));

  test('keeps its role when an editor changes an answer', () =>
    assertSucceeds(updateDoc(getDocumentAs('editor', 'profiles/editor'), { household_size: 2 })));

  test.each([
    { role: 'editor' },
    { premium: true },
    { household_id: 'stranger' },
    { recipe_revisions: { 'own-removed': 1 } },
    { household_size: 0 },
    { household_size: 13 },
    { household_size: '4' },
    { diet_flags: ['keto'] },
    { favourite_countries: [] },
    { favourite_countries: ['FR'] },
    { disliked: [1] },
    { disliked: ['x'.repeat(41)] },
    { locale: 'de' },
    { habits: { meals: {} } },
    { menu_style: 'other' },
    { meal_rules: { dinner: { max_minutes: 1 } } },
    { cooking_days: [7] },
    { shopping_country: 'Senegal' },
    { weekly_budget: -1 },
    { weekly_budget: '4 000' },
  ])('refuses invalid update %#', (fields) => assertFails(updateAsOwner('profiles/owner', fields)));
});

describe('a slot', () => {
  const path = `${PLAN}/slots/0_lunch`;

  test('takes a lock and servings', () =>
    assertSucceeds(
      updateAsOwner(path, { locked: true, servings: 9, synced_at: serverTimestamp() }),
    ));

  test.each([{ recipe_id: 'draft' }, { servings: 13 }, { locked: 'yes' }])('refuses %j', (fields) =>
    assertFails(updateAsOwner(path, fields)),
  );
});

describe('an item', () => {
  const path = `${PLAN}/items/onion_piece`;

  test('takes a later tick', () =>
    assertSucceeds(updateAsOwner(path, { checked: true, updated_at: Date.now() })));

  test('refuses an earlier tick', () =>
    assertFails(updateAsOwner(path, { checked: true, updated_at: 999 })));

  test('refuses a tick from the future', () =>
    assertFails(updateAsOwner(path, { checked: true, updated_at: Date.now() + DAY_MS })));

  test('refuses a change of quantity', () => assertFails(updateAsOwner(path, { quantity: 9 })));

  test('can be added by the owner', () =>
    assertSucceeds(setDoc(getDocumentAs('owner', `${PLAN}/items/manual_1`), MANUAL_ITEM)));

  test('cannot be added below a plan that does not exist', () =>
    assertFails(
      setDoc(getDocumentAs('owner', 'plans/owner_2030-01-07/items/manual_1'), MANUAL_ITEM),
    ));

  test('refuses a field of format 1', () =>
    assertFails(updateAsOwner(path, { checked_by_day: { 0: 'x'.repeat(1000) } })));

  test('cannot be added by a stranger', () =>
    assertFails(setDoc(getDocumentAs('stranger', `${PLAN}/items/manual_1`), MANUAL_ITEM)));

  test('is not recreated without a name by a late tick', () =>
    assertFails(
      setDoc(getDocumentAs('owner', `${PLAN}/items/rice_g`), { checked: true }, { merge: true }),
    ));
});

describe('an entry', () => {
  const PAID_PRICE = { kind: 'price', key: 'onion', country: 'SN', per_kilogram: 600 };
  const writeEntry = (collectionPath, content, fields = {}) =>
    setDoc(getDocumentAs('member', `${collectionPath}/member_onion`), {
      user_id: 'member',
      updated_at: 2000,
      content,
      ...fields,
    });

  test.each([
    PURCHASE,
    TYPED_ITEM,
    { kind: 'clearing', item_id: 'typed_1', days: [0, 6], cleared: true },
    { kind: 'staples', keys: ['salt', 'sugar'], is_staple: true },
    PAID_PRICE,
  ])('of kind $kind is accepted', (content) =>
    assertSucceeds(writeEntry('households/owner/entries', content)),
  );

  test.each([
    { ...PURCHASE, quantities: { 0: Number.NaN } },
    { ...PURCHASE, quantities: { 6: Number.POSITIVE_INFINITY } },
    { ...PURCHASE, quantities: { 3: 'x'.repeat(1000) } },
    { ...PURCHASE, quantities: { 7: 1 } },
    { ...PURCHASE, note: 'extra' },
    { ...TYPED_ITEM, text: 'x'.repeat(81) },
    { kind: 'staples', keys: ['x'.repeat(41)], is_staple: true },
    { ...PAID_PRICE, per_kilogram: -1 },
    { ...PAID_PRICE, country: 'Senegal' },
    { kind: 'unknown' },
  ])('refuses invalid content %#', (content) =>
    assertFails(writeEntry('households/owner/entries', content)),
  );

  test('refuses an earlier edit', () =>
    assertFails(writeEntry(`${PLAN}/purchases`, PURCHASE, { updated_at: 999 })));

  test('cannot be written in another person’s name', () =>
    assertFails(writeEntry(`${PLAN}/purchases`, PURCHASE, { user_id: 'owner' })));

  test('cannot be written below a plan that does not exist', () =>
    assertFails(writeEntry('plans/owner_2030-01-07/purchases', PURCHASE)));
});

describe('a view', () => {
  const recordView = (recipe_id, dayNumber = Math.floor(Date.now() / DAY_MS)) =>
    setDoc(getDocumentAs('owner', `views/owner_${recipe_id}_${dayNumber}`), {
      user_id: 'owner',
      recipe_id,
      at: serverTimestamp(),
    });

  test('is recorded once a day', async () => {
    await assertSucceeds(recordView('verified'));
    await assertFails(recordView('verified'));
  });

  test('cannot be recorded under another day', () => assertFails(recordView('verified', 7)));

  test('cannot be recorded for a draft', () => assertFails(recordView('draft')));
});

test('a favourite cannot be created for another user', () =>
  assertFails(
    setDoc(getDocumentAs('stranger', 'favourites/owner_draft'), {
      user_id: 'owner',
      recipe_id: 'draft',
    }),
  ));

describe.each(['plans', 'favourites', 'views', 'messages'])(
  'a query for the owner’s %s',
  (name) => {
    const runQueryAs = (userId) =>
      getDocs(query(collection(getFirestoreAs(userId), name), where('user_id', '==', 'owner')));

    test('is allowed for the owner', () => assertSucceeds(runQueryAs('owner')));

    test('is refused to a stranger', () => assertFails(runQueryAs('stranger')));
  },
);

test('a cook cannot list recipes without the verified filter', () =>
  assertFails(getDocs(collection(getFirestoreAs('owner'), 'recipes'))));

test('a deleted account cannot recreate its profile with an old token', async () => {
  await seedDocuments({ 'tombstones/deleted': { deleted: true } });
  await assertFails(setDoc(getDocumentAs('deleted', 'profiles/deleted'), PROFILE));
});

test('a revocation refuses earlier sessions only', async () => {
  await seedDocuments({ 'tombstones/owner': { valid_after: 200 } });
  await assertFails(getDoc(doc(getFirestoreAs('owner', 199), 'profiles/owner')));
  await assertSucceeds(getDoc(doc(getFirestoreAs('owner', 200), 'profiles/owner')));
});
