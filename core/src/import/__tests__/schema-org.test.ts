import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSample } from '../../../../test/support/drafts';
import { dictionary } from '../../../../test/support/fixtures';
import { checkDraft } from '../../editor';
import { ImportError, parseImport } from '..';

const RECIPE = {
  '@type': 'Recipe',
  name: 'Riz à l’oignon',
  recipeIngredient: ['500 g de riz', '2 oignons'],
  recipeInstructions: ['Dorez les oignons.', 'Cuisez le riz.'],
  totalTime: 'PT30M',
};

const parseDrafts = (text: string) =>
  parseImport(text, dictionary, 'file').recipes.map(({ draft }) => draft);
const parseJson = (value: unknown) => parseDrafts(JSON.stringify(value));
const createPage = (...blocks: string[]) =>
  `<!doctype html>${blocks.map((block) => `<script type="application/ld+json">${block}</script>`).join('')}`;

const createStep = (text: string) => ({ '@type': 'HowToStep', name: 'Étape', text });

test.each([
  ['a list', [RECIPE]],
  ['a graph', { '@graph': [{ '@type': 'WebSite' }, RECIPE] }],
  ['a main entity', { '@type': 'WebPage', mainEntity: RECIPE }],
  ['an item list', { itemListElement: [{ '@type': 'ListItem', item: RECIPE }] }],
  ['HowToStep nodes', { ...RECIPE, recipeInstructions: RECIPE.recipeInstructions.map(createStep) }],
  [
    'HowToSection nodes',
    {
      ...RECIPE,
      recipeInstructions: [
        { name: 'Le riz', itemListElement: RECIPE.recipeInstructions.map(createStep) },
      ],
    },
  ],
  [
    'steps as HTML',
    { ...RECIPE, recipeInstructions: '<p>Dorez les <b>oignons</b>.</p><p>Cuisez le riz.</p>' },
  ],
  [
    'numbered steps in one line',
    { ...RECIPE, recipeInstructions: '1. Dorez les oignons. 2. Cuisez le riz.' },
  ],
  ['twice-escaped entities', { ...RECIPE, name: 'Riz &agrave; l&amp;rsquo;oignon' }],
  [
    'PropertyValue ingredients',
    {
      ...RECIPE,
      recipeIngredient: [
        { value: '500', unitText: 'g', name: 'de riz' },
        { value: 2, name: 'oignons' },
      ],
    },
  ],
  ['two partial times', { ...RECIPE, totalTime: 'PT0M', prepTime: 'PT10M', cookTime: 'PT20M' }],
])('reads %s', (_shape, document) => {
  expect(parseJson(document)).toEqual(parseJson(RECIPE));
});

test.each([
  ['a broken block before the recipe', createPage('{broken', JSON.stringify(RECIPE))],
  ['CDATA markers', createPage(`//<![CDATA[\n${JSON.stringify(RECIPE)}\n//]]>`)],
  ['a raw line break in a string', createPage(JSON.stringify(RECIPE).replace('le riz', 'le\nriz'))],
  [
    '5 MB of markup',
    createPage(JSON.stringify(RECIPE)) + '<p class="comment">Merci \ufffd</p>'.repeat(170_000),
  ],
  [
    'microdata',
    `<div itemscope itemtype="http://schema.org/Recipe">
      <p itemprop="author" itemscope><span itemprop="name">Awa</span></p>
      <h1 itemprop="name">Riz à l’oignon</h1><meta itemprop="totalTime" content="PT30M">
      <ul><li itemprop="recipeIngredient"><b>500 g</b>
        de riz<li itemprop="recipeIngredient">2 oignons</ul>
      <ol itemprop="recipeInstructions"><li>Dorez les oignons.<li>Cuisez le riz.</ol></div>`,
  ],
])('reads a page with %s', (_shape, html) => {
  expect(parseDrafts(html)).toEqual(parseJson(RECIPE));
});

test('a missing country and time are left for the editor', () => {
  expect(parseJson({ ...RECIPE, totalTime: undefined, cookTime: 'PT20M' })).toMatchObject([
    { country: null, total_minutes: null },
  ]);
});

test('the recipe’s own address is its source', () => {
  const url = 'https://recettes.example/riz';
  expect(parseJson({ ...RECIPE, url })[0].source).toBe(url);
});

test('undeclared English is stored as English', () => {
  expect(parseDrafts(readSample('recipes.json'))[1].title).toEqual({
    fr: '',
    en: 'Coconut pumpkin soup',
  });
});

const expectNoCrash = (text: string) => {
  try {
    for (const draft of parseDrafts(text)) checkDraft(draft, dictionary);
  } catch (error) {
    expect(error).toBeInstanceOf(ImportError);
  }
};

test('any JSON value in a property gives drafts or an ImportError', () => {
  const property = fc.constantFrom(
    ...Object.keys(RECIPE),
    ...[
      '@id',
      'image',
      'url',
      'recipeYield',
      'recipeCuisine',
      'workTranslation',
      'urn:calebasse:art',
    ],
  );
  fc.assert(
    fc.property(fc.dictionary(property, fc.jsonValue()), (changes) =>
      expectNoCrash(JSON.stringify({ ...RECIPE, ...changes })),
    ),
    { numRuns: 600 },
  );
});

test('a damaged file gives drafts or an ImportError', () => {
  const sample = fc.constantFrom(
    readSample('recipes.csv'),
    readSample('recipes.json'),
    createPage(readSample('recipes.json')),
  );
  fc.assert(
    fc.property(sample, fc.nat(1500), fc.nat(30), fc.string(), (text, start, length, insertion) =>
      expectNoCrash(text.slice(0, start) + insertion + text.slice(start + length)),
    ),
    { numRuns: 600 },
  );
});

test('deeply nested JSON is refused', () => {
  expect(() => parseDrafts('['.repeat(100_000) + ']'.repeat(100_000))).toThrow(ImportError);
});
