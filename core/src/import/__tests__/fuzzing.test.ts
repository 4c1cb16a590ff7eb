import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dictionary } from '../../../../test/support/fixtures';
import { createEmptyDraft, draftLineSchema, recipeDraftSchema } from '../../editor';
import { applyMessage, parseRecipeMessage } from '../../family-recipe';
import { entryContentSchema } from '../../schemas/list-entry';
import { typeItems } from '../../shopping/typed-items';
import { ImportError, parseImport } from '..';
import { parseIngredientLines } from '../lines';
import { extractStructuredData } from '../schema-org/html';

const FRAGMENTS =
  `1|0|1/0|0/2|1/2|½|999999|0,001|,|.|-|(|)|:|"|;| | |\n|x| et | or | de |g|kg|cup|oz|tas|riz|sel|cube|demi|🍅|*|Ingrédients :|Method:|pour 4|[08:12] A: |(note: |<p>|constructor|__proto__`.split(
    '|',
  );
const textArbitrary = fc
  .array(
    fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...FRAGMENTS) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((fragments) => fragments.join(''));

const checkAnyText = (assertValid) =>
  fc.assert(fc.property(textArbitrary, assertValid), { numRuns: 400 });

test('any text gives valid lines', () => {
  checkAnyText((text) => {
    expect(
      draftLineSchema.array().safeParse(parseIngredientLines(text, dictionary, 'fr')).error,
    ).toBeUndefined();
  });
});

test('any message gives a valid draft or a refusal', () => {
  checkAnyText((text) => {
    const message = parseRecipeMessage(text, dictionary, 'fr');
    if ('refusal' in message) return;
    expect(
      recipeDraftSchema.safeParse(applyMessage(createEmptyDraft('own-1'), message, 'fr')).error,
    ).toBeUndefined();
  });
});

test('any typed text gives valid list entries', () => {
  checkAnyText((text) => {
    const entries = typeItems(text, '2027-01-11', dictionary).map(({ content }) => content);
    expect(entryContentSchema.array().safeParse(entries).error).toBeUndefined();
  });
});

test.each([
  ['CSV', (text) => `Titre;Ingrédients;Personnes;Minutes\nA;${text};${text};${text}`],
  [
    'JSON-LD',
    (text) =>
      JSON.stringify({
        name: 'A',
        recipeIngredient: text,
        recipeYield: text,
        totalTime: text,
        recipeInstructions: text,
      }),
  ],
  [
    'microdata',
    (text) =>
      `<div itemscope><b itemprop="name">A</b><p itemprop="recipeIngredient ${text}">${text}`,
  ],
])('any %s gives valid drafts or an ImportError', (_format, createContent) => {
  checkAnyText((text) => {
    try {
      for (const { draft } of parseImport(createContent(text), dictionary, '').recipes)
        recipeDraftSchema.parse(draft);
    } catch (error) {
      expect(error).toBeInstanceOf(ImportError);
    }
  });
});

test('the text inside 3,000 nested properties is read a bounded number of times', () => {
  const nested = `${'<span itemprop="recipeIngredient">'.repeat(3000)}sel${'</span>'.repeat(3000)}`;
  const { microdataItems } = extractStructuredData(`<div itemscope>${nested}</div>`);
  expect(microdataItems[0].recipeIngredient).toHaveLength(4);
});
