import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createDraft, readSample } from '../../../../test/support/drafts';
import { dictionary } from '../../../../test/support/fixtures';
import { checkDraft } from '../../editor';
import { parseImport, writeCsv, writeCsvTemplate } from '..';

const SAMPLE = readSample('recipes.csv');
const [HEADER, ...ROWS] = Papa.parse(SAMPLE.trim()).data;

const parseText = (text: string) => parseImport(text, dictionary, 'recipes.csv');
const parseDrafts = (text: string) => parseText(text).recipes.map(({ draft }) => draft);

test('reads a row’s values', () => {
  expect(parseDrafts(SAMPLE)[1]).toMatchObject({
    title: { fr: 'Carottes tièdes au cumin', en: '' },
    country: 'MA',
    dish_type: 'side',
    base_servings: 6,
    total_minutes: 25,
    is_festive: true,
    source: 'recipes.csv',
  });
});

test.each([
  ['semicolons', Papa.unparse([HEADER, ...ROWS], { delimiter: ';' })],
  ['tabs', Papa.unparse([HEADER, ...ROWS], { delimiter: '\t' })],
  ['a decimal comma', SAMPLE.replace('8.5', '"8,5"')],
  ['a byte-order mark', `\ufeff${SAMPLE}`],
  ['Windows line ends', SAMPLE.replaceAll('\n', '\r\n')],
  ['upper-case headers', Papa.unparse([HEADER.map((name) => name.toUpperCase()), ...ROWS])],
  ['empty rows', Papa.unparse([HEADER, ['', ''], ...ROWS, []])],
  ['a title row', `Mes recettes; janvier\n\n${SAMPLE}`],
  ['a separator line', `sep=,\n${SAMPLE}`],
])('reads the same recipes with %s', (_variant, text) => {
  expect(parseDrafts(text)).toEqual(parseDrafts(SAMPLE));
});

test.each([
  [';2 tomates', 'missing_title'],
  ['Salade;', 'missing_ingredients'],
  ['Salade;2 tomates;1 oignon', 'extra_cells'],
  [`${'a'.repeat(300)};2 tomates`, 'too_long'],
  ['Soupe;1 oignon', 'repeated_in_file'],
])('a bad row is refused alone (case %#)', (row, reason) => {
  expect(parseText(`Titre;Ingrédients\nSoupe;1 oignon\n\n${row}\nRiz;1 kg de riz`)).toMatchObject({
    recipes: [{ row: 2 }, { row: 5 }],
    refused: [{ row: 4, reason }],
  });
});

test('an unclosed quote is reported at its row', () => {
  expect(parseText('Titre;Ingrédients\nSoupe;"1 oignon\nRiz;riz').refused).toMatchObject([
    { row: 2, reason: 'unbalanced_quotes' },
  ]);
});

test('an unknown country is left empty and reported', () => {
  expect(parseText('Titre;Pays;Ingrédients\nSoupe;Italie;1 oignon').recipes).toMatchObject([
    { draft: { country: null }, unparsedTexts: ['Italie'] },
  ]);
});

test('a line whose two languages disagree is kept as written', () => {
  const [draft] = parseDrafts(
    'Title;Ingredients (fr);Ingredients (en)\nA;1 l d’huile;1 l peanut oil',
  );
  expect(draft.ingredients).toMatchObject([{ key: null, text: '1 l d’huile / 1 l peanut oil' }]);
});

test('unknown columns are reported', () => {
  expect(parseText('id;Titre;Ingrédients\n1;Soupe;1 oignon').ignoredColumns).toEqual(['id']);
});

test.each(['latin1', 'utf16le'])('a %s file is refused with the fix', (encoding) => {
  const text = new TextDecoder().decode(Buffer.from(SAMPLE, encoding));
  expect(() => parseText(text)).toThrow('CSV UTF-8');
});

test.each(['fr', 'en'])('the %s template’s example passes every check', (locale) => {
  expect(checkDraft(parseDrafts(writeCsvTemplate(locale))[0], dictionary)).toEqual([]);
});

test.each(['=1+1', '+221', '-x', '@home', '7/7'])('the title "%s" is exported as text', (title) => {
  const text = writeCsv([createDraft({ title: { fr: title, en: title } })], dictionary, 'en');
  expect(Papa.parse(text).data[1][0]).toBe(`'${title}`);
});
