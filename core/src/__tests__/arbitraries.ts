import fc from 'fast-check';
import { createRecipe } from '../../../test/support/fixtures';
import { DIET_FLAGS, MEALS } from '../schemas/common';

export const INGREDIENT_KEYS = [
  'rice',
  'okra',
  'beef',
  'pork',
  'guedj',
  'peanut_paste',
  'egg',
  'wheat_flour',
];

export const recipesArbitrary = fc
  .array(
    fc.record({
      keys: fc.subarray(INGREDIENT_KEYS, { minLength: 1, maxLength: 3 }),
      grams: fc.integer({ min: 10, max: 900 }),
      meals: fc.subarray([...MEALS]),
      minutes: fc.integer({ min: 10, max: 90 }),
      servings: fc.integer({ min: 1, max: 8 }),
      country: fc.constantFrom('SN', 'ML', 'MA'),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((files) =>
    files.map(({ keys, grams, country, ...fields }, index) =>
      createRecipe(
        { ...fields, ingredients: keys.map((key) => `${grams} g ${key}`) },
        `dish-${index}`,
        country,
      ),
    ),
  );

export const dietArbitrary = fc.record({
  diet_flags: fc.subarray([...DIET_FLAGS], { maxLength: 3 }),
  disliked: fc.subarray(['gombo']),
});
