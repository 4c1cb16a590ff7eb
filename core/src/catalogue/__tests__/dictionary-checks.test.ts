import { describe, expect, test } from 'vitest';
import { createDictionary } from '../../dictionary';
import { resolveDislike } from '../../dislikes';
import { familySchema, ingredientSchema } from '../../schemas/dictionary';
import { checkIngredient, inheritFromComponents, isGenericFood } from '..';

const createEntry = (key, fields = {}) =>
  ingredientSchema.parse({
    key,
    name: { fr: key, en: key },
    category: 'other',
    unit: 'g',
    nutrients: { source: 'test', kcal: 0, protein: 0, fat: 0, carbohydrate: 0 },
    ...fields,
  });

const families = [
  familySchema.parse({ key: 'meat', name: { fr: 'viande', en: 'meat' }, tags: ['meat'] }),
];

const listCodes = (entry, ...others) =>
  checkIngredient(entry, createDictionary({ ingredients: [entry, ...others], families })).map(
    ({ code }) => code,
  );

describe('a stand-in that needs more cooking', () => {
  const dried = createEntry('dried', { min_cook_minutes: 30 });
  const explained = { ...dried, cook_first: { fr: 'Faites bouillir.', en: 'Boil.' } };

  test('is refused as a substitute without cook_first', () => {
    expect(listCodes(createEntry('tinned', { substitutes: ['dried'] }), dried)).toEqual([
      'substitute_lacks_cook_first',
    ]);
  });

  test('is accepted as a substitute with cook_first', () => {
    expect(listCodes(createEntry('tinned', { substitutes: ['dried'] }), explained)).toEqual([]);
  });

  test('is refused as a cheaper stand-in even with cook_first', () => {
    expect(listCodes(createEntry('tinned', { cheaper: ['dried'] }), explained)).toEqual([
      'cheaper_needs_more_cooking',
    ]);
  });
});

test('a cheaper stand-in may not add a diet tag', () => {
  const peanutOil = createEntry('peanut_oil', { contains: ['peanut'] });
  expect(listCodes(createEntry('oil', { cheaper: ['peanut_oil'] }), peanutOil)).toEqual([
    'cheaper_adds_tag',
  ]);
});

test.each([
  ['unknown_cheaper', { cheaper: ['absent'] }],
  ['unknown_component', { components: ['absent'] }],
  ['missing_language', { cook_first: { fr: 'Faites bouillir.', en: '' } }],
  ['unusable_sale', { sold: { by: 'jar' } }],
  ['unusable_sale', { sold: { by: 'piece' } }],
  ['unusable_sale', { sold: { by: 'volume', size: 500 } }],
])('reports %s for %j', (code, fields) => {
  expect(listCodes(createEntry('food', fields))).toEqual([code]);
});

test('a sale by the piece may take its size from grams', () => {
  expect(listCodes(createEntry('food', { sold: { by: 'piece' }, grams: { piece: 9 } }))).toEqual(
    [],
  );
});

describe('components', () => {
  test('pass on contains and families at any depth', () => {
    const [stew] = inheritFromComponents([
      createEntry('stew', { components: ['sauce'] }),
      createEntry('sauce', { contains: ['fish'], components: ['cube'] }),
      createEntry('cube', { contains: ['gluten'], families: ['celery'] }),
    ]);
    expect(stew).toMatchObject({ contains: ['fish', 'gluten'], families: ['celery'] });
  });

  test('in a cycle are refused', () => {
    const entries = inheritFromComponents([
      createEntry('first', { components: ['second'] }),
      createEntry('second', { components: ['first'] }),
    ]);
    expect(listCodes(...entries)).toEqual(['component_cycle']);
  });

  test.each([
    ['meat', true],
    ['salami', false],
  ])('of beef and pork make "%s" generic: %s', (key, expected) => {
    const entry = createEntry(key, { components: ['beef', 'pork'] });
    const meats = ['beef', 'pork'].map((name) => createEntry(name, { contains: ['meat'] }));
    const dictionary = createDictionary({ ingredients: [entry, ...meats], families });
    expect(isGenericFood(entry, dictionary)).toBe(expected);
  });
});

describe('a local name', () => {
  const grouper = createEntry('grouper', { local_names: { SN: 'thiof' } });

  test('resolves like an alias', () => {
    const dictionary = createDictionary({ ingredients: [grouper], families });
    expect(resolveDislike('Thiof', dictionary).ingredientKeys).toEqual(['grouper']);
  });

  test('belongs to one entry only', () => {
    expect(listCodes(grouper, createEntry('bream', { aliases: ['thiof'] }))).toEqual([
      'duplicate_name',
    ]);
  });
});
