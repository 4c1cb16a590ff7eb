import { fromByteArray, toByteArray } from 'base64-js';
import fc from 'fast-check';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import omit from 'lodash/omit.js';
import { describe, expect, test } from 'vitest';
import { createDraft } from '../../../../test/support/drafts';
import {
  createCard,
  createRecipe,
  createRecipeContent,
  dictionary,
} from '../../../../test/support/fixtures';
import {
  DEFAULT_ART,
  DEFAULT_RECIPE_FACTS,
  decodeDictionary,
  decodeShard,
  encodeIndexData,
  recipeCardSchema,
  recipeSchema,
  replaceCards,
  replaceEntries,
} from '../..';
import { recipeDraftSchema } from '../../editor';
import { decodeColumns, encodeColumns } from '../encoding/columns';
import { createRecordReader } from '../encoding/record-reader';

const CARD = createCard({}, 'first');
const OTHER_CARD = createCard({ frequency: 'rare', aliases: ['أرز'] }, 'second');
const [ENTRY, OTHER_ENTRY] = dictionary.ingredients;
const UNKNOWN_ART = { ...CARD.art, vessel: 'amphora' };

const toPart = (data) => ({ version: 1, data });
const encodePart = (content) => toPart(encodeIndexData(content));
const encodePlainPart = (content) =>
  toPart(fromByteArray(deflateSync(strToU8(JSON.stringify(content)))));
const readRecords = (data) => decodeColumns(JSON.parse(strFromU8(inflateSync(toByteArray(data)))));

test('columns give back any JSON value', () => {
  const texts = fc.json().filter((text) => !text.includes('__proto__'));
  fc.assert(
    fc.property(fc.array(texts), (items) => {
      const value = [...items, ...items].map((text) => JSON.parse(text));
      expect(decodeColumns(JSON.parse(JSON.stringify(encodeColumns(value))))).toEqual(value);
    }),
  );
});

test('columns with a missing literal throw', () => {
  const { literals, symbols } = encodeColumns([CARD]);
  expect(() => decodeColumns({ literals: literals.slice(0, -1), symbols })).toThrow('no token');
});

test('a card of this release is kept as it is, not copied by its schema', () => {
  expect(createRecordReader(recipeCardSchema)([CARD])[0]).toBe(CARD);
});

describe('a shard', () => {
  test('gives back its cards', () => {
    expect(decodeShard(encodePart([CARD, OTHER_CARD]))).toEqual([CARD, OTHER_CARD]);
  });

  test('in plain JSON and without facts opens with their defaults', () => {
    const oldCard = omit(CARD, Object.keys(DEFAULT_RECIPE_FACTS), 'optional_keys', 'starch_keys');
    expect(decodeShard(encodePlainPart([oldCard]))).toEqual([CARD]);
  });

  test.each([
    ['an unknown diet tag', { ...CARD, diet_tags: ['lupin'] }],
    ['an unknown dish type', { ...CARD, dish_type: 'sauce' }],
    ['no title', omit(CARD, 'title')],
    ['no fields', null],
  ])('leaves out only the card with %s', (_fault, record) => {
    expect(decodeShard(encodePart([record, OTHER_CARD]))).toEqual([OTHER_CARD]);
  });

  test.each([
    ['art', UNKNOWN_ART, DEFAULT_ART],
    ['frequency', 'weekly', 'sometimes'],
    ['occasions', ['mawlid'], []],
  ])('keeps a card with unknown %s', (field, value, expected) => {
    expect(decodeShard(encodePart([{ ...CARD, [field]: value }]))).toEqual([
      { ...CARD, [field]: expected },
    ]);
  });

  test.each([
    ['an unreadable card', { ...CARD, diet_tags: ['lupin'] }],
    ['unknown art and fields', { ...CARD, art: UNKNOWN_ART, season: 'dry' }],
  ])('keeps %s when it is rewritten', (_case, record) => {
    const data = replaceCards(encodePart([record]), new Map([[OTHER_CARD.id, OTHER_CARD]]));
    expect(readRecords(data)).toEqual([record, OTHER_CARD]);
  });
});

describe('the dictionary', () => {
  const { ingredients, families } = dictionary;
  const unreadableEntry = { ...ENTRY, contains: ['lupin'] };
  const encodeEntries = (...entries) => encodePart({ ingredients: entries, families: [] });

  test.each([encodePart, encodePlainPart])('gives back its entries (encoding %#)', (encode) => {
    expect(decodeDictionary(encode({ ingredients, families }))).toEqual({ ingredients, families });
  });

  test('leaves out only the entry with an unknown diet tag', () => {
    expect(decodeDictionary(encodeEntries(unreadableEntry, OTHER_ENTRY)).ingredients).toEqual([
      OTHER_ENTRY,
    ]);
  });

  test('keeps an entry that is sold in an unknown way', () => {
    const part = encodeEntries({ ...ENTRY, sold: { by: 'heap' }, season: 'dry' });
    expect(decodeDictionary(part).ingredients).toEqual([omit(ENTRY, 'sold')]);
  });

  test('keeps an unreadable entry when it is rewritten', () => {
    const data = replaceEntries(encodeEntries(unreadableEntry), { ingredients: [OTHER_ENTRY] });
    expect(readRecords(data).ingredients).toEqual([unreadableEntry, OTHER_ENTRY]);
  });
});

describe('unknown art', () => {
  test('in a stored recipe becomes the default picture', () => {
    expect(recipeSchema.parse({ ...createRecipe(), art: UNKNOWN_ART }).art).toEqual(DEFAULT_ART);
  });

  test('from an editor is refused', () => {
    expect(() => recipeDraftSchema.parse({ ...createDraft(), art: UNKNOWN_ART })).toThrow(
      'amphora',
    );
  });

  test('in a catalogue file is refused', () => {
    expect(() => createRecipeContent({ art: { vessel: 'amphora', plating: 'pool' } })).toThrow(
      'amphora',
    );
  });
});
