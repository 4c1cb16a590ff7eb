import { expect, test } from 'vitest';
import { createRecipe, dictionary } from '../../../../test/support/fixtures';
import { fitsRestrictions, resolveRestrictions } from '../../diet';
import { toRecipeCard } from '../../schemas/recipe';
import { serveChilliAside } from '../meal-recipe';

const COOKED_IN = createRecipe({
  ingredients: ['1 scotch_bonnet'],
  steps: [{ fr: 'Ajoutez le piment.', en: 'Add the scotch bonnet.' }],
});
const OPTIONAL = { ...COOKED_IN, ingredients: [{ ...COOKED_IN.ingredients[0], optional: true }] };
const ASIDE = resolveRestrictions({ diet_flags: [], disliked: [], chilli_aside: true }, dictionary);

test('chilli on the side keeps a dish whose chilli is optional', () => {
  expect(fitsRestrictions(toRecipeCard(OPTIONAL), ASIDE)).toBe(true);
});

test('chilli on the side excludes a dish that is built on it', () => {
  expect(fitsRestrictions(toRecipeCard(COOKED_IN), ASIDE)).toBe(false);
});

test('a dislike excludes even optional chilli', () => {
  const diet = { diet_flags: [], disliked: ['piment'], chilli_aside: true };
  expect(fitsRestrictions(toRecipeCard(OPTIONAL), resolveRestrictions(diet, dictionary))).toBe(
    false,
  );
});

test('the step that adds the chilli says to keep it aside', () => {
  expect(serveChilliAside(OPTIONAL, ASIDE, dictionary).steps[0].text.fr).toBe(
    'Ajoutez le piment. (Gardez le piment à part.)',
  );
});
