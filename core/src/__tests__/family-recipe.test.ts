import { expect, test } from 'vitest';
import { createRecipe, createSlot, dictionary } from '../../../test/support/fixtures';
import { createKitchen } from '../../../test/support/weeks';
import { findConflicts, resolveRestrictions } from '../diet';
import {
  createEmptyDraft,
  deriveFamilyRecipe,
  listInvalidFields,
  toFamilyDraft,
} from '../family-recipe';
import { toRecipeCard } from '../schemas/recipe';
import { buildShoppingList } from '../shopping/build-list';

const DRAFT = toFamilyDraft(createRecipe(), 'own-1', 'fr');

const deriveFromLines = (...texts) =>
  deriveFamilyRecipe(
    {
      ...DRAFT,
      ingredients: texts.map((text) => ({ key: null, quantity: null, unit: 'piece', text })),
    },
    dictionary,
    1,
  );

test('a typed line is matched to the dictionary', () => {
  expect(deriveFromLines('1,5 kg de riz').ingredients).toMatchObject([
    { key: 'rice', quantity: 1.5, unit: 'kg' },
  ]);
});

test('an unknown line keeps its words and its amount', () => {
  expect(deriveFromLines('200 g de zamnè').ingredients).toMatchObject([
    { name: { fr: 'zamnè' }, quantity: 200, unit: 'g' },
  ]);
});

test('an unknown line is reported as not checked to a household with a diet', () => {
  const restrictions = resolveRestrictions({ diet_flags: ['no_nuts'], disliked: [] }, dictionary);
  expect(
    findConflicts(toRecipeCard(deriveFromLines('zamnè')), restrictions, dictionary),
  ).toMatchObject([{ reason: 'unchecked' }]);
});

test('an allergen named in an unknown line still counts', () => {
  expect(deriveFromLines('la sauce arachide de maman').diet_tags).toEqual(['peanut']);
});

test.each([
  ['2 c. à soupe d’huile (d’arachide)', 'peanut'],
  ['500 g de riz, avec des crevettes', 'shellfish'],
])('an allergen in the note of "%s" counts', (line, tag) => {
  expect(deriveFromLines(line).diet_tags).toContain(tag);
});

const deriveFromStep = (fr) =>
  deriveFamilyRecipe(
    {
      ...toFamilyDraft(deriveFromLines('2 oignons'), 'own-1', 'fr'),
      steps: [{ text: { fr, en: '' } }],
    },
    dictionary,
    1,
  );

test.each([
  ['Ajoute la pâte d’arachide.', 'peanut'],
  ['Ajoute les noisettes.', 'tree_nut'],
  ['Ajoute les nouilles.', 'gluten'],
])('the allergen that only the step "%s" names counts', (text, tag) => {
  expect(deriveFromStep(text).diet_tags).toContain(tag);
});

test('an allergen that only a step names is reported to a household that dislikes it', () => {
  const restrictions = resolveRestrictions({ diet_flags: [], disliked: ['arachide'] }, dictionary);
  const card = toRecipeCard(deriveFromStep('Ajoute la pâte d’arachide.'));
  expect(findConflicts(card, restrictions, dictionary)).toMatchObject([{ reason: 'unchecked' }]);
});

test.each([
  'Forme des boules de la taille d’un œuf.',
  'Ne mets pas de porc.',
  'Verse dans un moule.',
])('the step "%s" names no allergen', (text) => {
  expect(deriveFromStep(text).diet_tags).toEqual([]);
});

test('unknown lines with the same words make one line on the list', () => {
  const recipe = deriveFromLines('200 g de zamnè', '1 kg de Zamne');
  const items = buildShoppingList([createSlot(toRecipeCard(recipe))], createKitchen([recipe]));
  expect(items).toMatchObject([{ quantity: 1200, unit: 'g', category: 'other' }]);
});

test('opening and saving a recipe changes nothing', () => {
  const recipe = deriveFromLines('2 oignons, émincés', '200 g de zamnè', 'sel');
  expect(deriveFamilyRecipe(toFamilyDraft(recipe, recipe.id, 'fr'), dictionary, 1)).toEqual(recipe);
});

test('an empty draft names every required field', () => {
  expect(listInvalidFields(createEmptyDraft('own-1'), dictionary).sort()).toEqual([
    'base_servings',
    'country',
    'dish_type',
    'ingredients',
    'steps',
    'title',
    'total_minutes',
  ]);
});
