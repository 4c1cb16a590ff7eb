import { recipeSchema } from '@calebasse/core';
import { recipeDraftSchema, reviseRecipe } from '@calebasse/core/editor';
import { describe, expect, test } from 'vitest';
import { createRecipeContent, dictionary } from '../../test/support/fixtures';
import { describeLoad } from '../catalogue/describe-load';
import { DIGESTED_FIELDS } from '../catalogue/field-digests';
import { planRecipe } from '../catalogue/plan-recipe';
import firstReleaseRecipe from './first-release-recipe.json';

const OLD_FILE = createRecipeContent();
const NEW_FILE = createRecipeContent({
  summary: { fr: 'Corrigé.', en: 'Corrected.' },
  frequency: 'everyday',
  goes_with: ['sn-relish'],
  starch: { side: 'sn-rice', dish: { fr: 'Oignons', en: 'Onions' }, alternatives: [] },
  ingredients: ['400 g rice for_starch', '2 onion', 'salt'],
  steps: [OLD_FILE.steps[0].text, { ...OLD_FILE.steps[1].text, for_starch: true }],
});

const planLoad = (file, previous, verifiedIds = ['sn-rice', 'sn-relish']) =>
  planRecipe(file, previous, { dictionary, newStatus: 'draft', verifiedIds: new Set(verifiedIds) });

/** An editor saves `changes` and verifies in one request. */
const verifyWith = (changes, stored = planLoad(OLD_FILE).next) => {
  const draft = { ...stored.recipe, ...changes };
  const revision = { draft, baseRevision: stored.recipe.revision, action: 'verify' };
  const { next } = reviseRecipe(stored, revision, { dictionary, userId: 'editor', nowMs: 1 });
  return { ...stored, ...next };
};

const addStep = (fr, en) => ({ steps: [...OLD_FILE.steps, { text: { fr, en } }] });

test('every field of a recipe has a digest', () => {
  expect(['id', ...DIGESTED_FIELDS].sort()).toEqual(Object.keys(recipeDraftSchema.shape).sort());
});

test('a recipe that was only verified takes the whole file and stays verified', () => {
  expect(planLoad(NEW_FILE, verifyWith({})).next).toMatchObject({
    recipe: { ...NEW_FILE, status: 'verified' },
    verification: { userId: 'editor' },
  });
});

test('an edited title is kept, and the method is corrected', () => {
  const title = { fr: 'Mon riz', en: 'My rice' };
  expect(planLoad(NEW_FILE, verifyWith({ title })).next.recipe).toMatchObject({
    ...NEW_FILE,
    title,
  });
});

test('edited steps keep their lines, and get the facts that do not depend on them', () => {
  const changes = addStep('Servez.', 'Serve.');
  expect(planLoad(NEW_FILE, verifyWith(changes)).next.recipe).toMatchObject({
    ...changes,
    ingredients: OLD_FILE.ingredients,
    starch_part: null,
    frequency: 'everyday',
    pairing_ids: ['sn-relish'],
  });
});

test('a fact that an editor set outlives several loads', () => {
  const { next } = planLoad({ ...NEW_FILE, frequency: 'rare' }, verifyWith({ frequency: 'rare' }));
  expect(planLoad({ ...NEW_FILE, keeps_days: 4 }, next).next.recipe).toMatchObject({
    frequency: 'rare',
    keeps_days: 4,
  });
});

test('a correction that does not fit the editor’s change is left out', () => {
  const file = { ...NEW_FILE, dish_type: 'side', meal_slots: [] };
  expect(planLoad(file, verifyWith({ meal_slots: ['lunch'] })).next.recipe).toMatchObject({
    status: 'verified',
    dish_type: 'main',
    frequency: 'everyday',
  });
});

test('an editor’s text that fails a check is kept, as a draft', () => {
  const stored = verifyWith({});
  const changes = addStep('Servez avec du pain.', 'Serve with bread.');
  expect(planLoad(NEW_FILE, { ...stored, recipe: { ...stored.recipe, ...changes } })).toMatchObject(
    {
      outcome: 'unverified',
      next: { recipe: { ...changes, status: 'draft' }, verification: undefined },
    },
  );
});

describe('links to unverified recipes', () => {
  const plan = planLoad(NEW_FILE, verifyWith({}), []);

  test('are left out of a verified recipe', () => {
    expect(plan.next.recipe).toMatchObject({
      status: 'verified',
      starch_part: null,
      pairing_ids: [],
    });
  });

  test('are reported', () => {
    expect(describeLoad({ plan: new Map([[NEW_FILE.id, plan]]), replacedKeys: [] })).toContain(
      '(2):\n  sn-relish\n  sn-rice',
    );
  });

  test('come with the next load, once they are verified', () => {
    expect(planLoad(NEW_FILE, plan.next).next.recipe).toMatchObject(NEW_FILE);
  });
});

describe('a recipe that the first release stored', () => {
  const recipe = recipeSchema.parse(firstReleaseRecipe);
  const listEditedFields = (changes) =>
    planLoad(recipe, { recipe: { ...recipe, ...changes }, editedBy: 'editor' }).editedFields;

  test('has no edited field when it was only verified', () => {
    expect(listEditedFields({})).toEqual([]);
  });

  test('has the field that was saved with its verification', () => {
    expect(listEditedFields({ total_minutes: 50 })).toEqual(['total_minutes']);
  });
});
