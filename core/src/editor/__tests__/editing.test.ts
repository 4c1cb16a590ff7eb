import { expect, test } from 'vitest';
import { createDraft } from '../../../../test/support/drafts';
import { dictionary } from '../../../../test/support/fixtures';
import { checkDraft, listQueryTerms, listSearchTerms, mergeDrafts, reviseRecipe } from '..';

const CONTEXT = { dictionary, userId: 'editor', nowMs: 1000 };
const DRAFT = createDraft();

/** Applies each revision on top of the one before, and returns the last result. */
const applyRevisions = (...revisions) =>
  revisions.reduce(({ next }, revision) => {
    const defaults = { draft: next?.recipe ?? DRAFT, baseRevision: next?.recipe.revision ?? 0 };
    return reviseRecipe(next, { ...defaults, action: null, ...revision }, CONTEXT);
  }, {});

test.each([
  [{ country: null }, 'missing_value', 'country'],
  [{ total_minutes: null }, 'missing_value', 'total_minutes'],
  [{ base_servings: null }, 'missing_value', 'base_servings'],
  [{ ingredients: [] }, 'missing_value', 'ingredients'],
  [{ total_minutes: 5000 }, 'invalid_value', 'total_minutes'],
  [{ image_url: 'ftp://photos.example/a.jpg' }, 'invalid_value', 'image_url'],
  [
    { ingredients: [{ key: null, quantity: null, unit: 'piece', text: 'fumet' }] },
    'unknown_ingredient',
    'ingredients.0',
  ],
])('a draft with %j fails one check', (changes, code, field) => {
  expect(checkDraft({ ...DRAFT, ...changes }, dictionary)).toMatchObject([{ code, field }]);
});

test('restoring a verified recipe verifies it again', () => {
  const { next } = applyRevisions(
    { action: 'verify' },
    { action: 'retire' },
    { action: 'restore' },
  );
  expect(next.recipe.status).toBe('verified');
});

test('restoring a retired draft does not publish it', () => {
  expect(applyRevisions({ action: 'retire' }, { action: 'restore' }).next.recipe.status).toBe(
    'draft',
  );
});

test('a recipe edited while retired is restored as a draft', () => {
  const edit = { draft: { ...DRAFT, total_minutes: 50 } };
  const { next } = applyRevisions({ action: 'verify' }, { action: 'retire' }, edit, {
    action: 'restore',
  });
  expect(next.recipe.status).toBe('draft');
});

test('Verify leaves a retired recipe retired', () => {
  expect(applyRevisions({ action: 'retire' }, { action: 'verify' }).outcome).toBe('unchanged');
});

test('a retried request is not a conflict', () => {
  const request = { action: 'verify', baseRevision: 0 };
  expect(applyRevisions(request, request).outcome).toBe('unchanged');
});

test('a merge keeps each side’s own changes', () => {
  const merged = mergeDrafts(DRAFT, { ...DRAFT, country: 'ML' }, { ...DRAFT, total_minutes: 50 });
  expect(merged).toEqual({ ...DRAFT, country: 'ML', total_minutes: 50 });
});

test('a merge keeps one side’s facts and the other side’s markers', () => {
  const facts = { frequency: 'rare', keeps_days: 0, pairing_ids: ['ci-alloco'] };
  const ingredients = DRAFT.ingredients.map((line) => ({ ...line, optional: true }));
  expect(mergeDrafts(DRAFT, { ...DRAFT, ...facts }, { ...DRAFT, ingredients })).toEqual({
    ...DRAFT,
    ...facts,
    ingredients,
  });
});

test.each(['NDOLE', 'crev ndol', 'waaky', 'prawn'])(
  'the query "%s" matches its recipe',
  (query) => {
    const draft = {
      ...DRAFT,
      title: { fr: 'Ndolé aux crevettes', en: 'Ndolé with prawns' },
      aliases: ['waakye'],
    };
    expect(listSearchTerms(draft)).toEqual(expect.arrayContaining(listQueryTerms(query)));
  },
);
