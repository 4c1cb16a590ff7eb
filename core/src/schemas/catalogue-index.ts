import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import get from 'lodash/get.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod/v3';
import { decodeColumns, encodeColumns } from '../catalogue/encoding/columns';
import { createRecordReader } from '../catalogue/encoding/record-reader';
import { hashText } from '../random';
import { type DictionaryData, familySchema, storedIngredientSchema } from './dictionary';
import { type RecipeCard, recipeCardSchema } from './recipe';
import { DEFAULT_RECIPE_FACTS } from './recipe-facts';

/** A manifest with no `format_version` has format 1. A later one makes the app ask for an update. */
export const MANIFEST_FORMAT_VERSION = 1;

const SHARD_COUNT = 16;

export const DICTIONARY_PART_ID = 'dictionary';

/** `catalogue/manifest`: the current version of each part (the shards and the dictionary). */
export const manifestSchema = z.object({
  versions: z.record(z.string(), z.number()).default({}),
  /** The version of each `prices/{country}`. */
  price_versions: z.record(z.string(), z.number()).optional(),
});

/** `data` is JSON in columns, deflated and in base64, which saves mobile data. */
export const indexPartSchema = z.object({ version: z.number(), data: z.string() });

export type Manifest = z.infer<typeof manifestSchema>;
export type IndexPart = z.infer<typeof indexPartSchema>;

export const getShardId = (recipeId: string): string =>
  `shard_${(hashText(recipeId) >>> 8) % SHARD_COUNT}`;

/** Before format 2, a part held its content as plain JSON. Phones still store such parts. */
const COLUMNS_FORMAT = 2;

const encodeContent = (content: unknown): string => {
  const text = JSON.stringify({ format: COLUMNS_FORMAT, ...encodeColumns(content) });
  return fromByteArray(deflateSync(strToU8(text), { level: 9 }));
};

/** Returns the part with `data` as JSON text, which every decoder also takes. Base64 has no bracket. */
export const inflatePart = (part: IndexPart): IndexPart =>
  /^[[{]/.test(part.data)
    ? part
    : { ...part, data: strFromU8(inflateSync(toByteArray(part.data))) };

const decodeContent = (part: IndexPart): unknown => {
  const content = JSON.parse(inflatePart(part).data);
  return content.format === COLUMNS_FORMAT ? decodeColumns(content) : content;
};

const recordsSchema = z.custom<unknown[]>(Array.isArray);
const dictionaryRecordsSchema = z
  .object({ ingredients: recordsSchema, families: recordsSchema })
  .passthrough();

const { frequency, occasions } = recipeCardSchema.shape;

/** A fact from a later release can be ignored. An unknown diet tag cannot, and fails the card. */
const readCards = createRecordReader(
  recipeCardSchema.extend({
    frequency: frequency.catch(DEFAULT_RECIPE_FACTS.frequency),
    occasions: occasions.catch([]),
  }),
);
const readIngredients = createRecordReader(storedIngredientSchema);
const readFamilies = createRecordReader(familySchema.strip());

export const encodeIndexData = (content: RecipeCard[] | DictionaryData): string =>
  encodeContent(content);

/** Leaves out the cards that it cannot read. Throws only when the part as a whole is damaged. */
export const decodeShard = (part: IndexPart): RecipeCard[] =>
  readCards(recordsSchema.parse(decodeContent(part)));

/** Leaves out the entries that it cannot read. Throws only when the part as a whole is damaged. */
export const decodeDictionary = (part: IndexPart): DictionaryData => {
  const { ingredients, families } = dictionaryRecordsSchema.parse(decodeContent(part));
  return { ingredients: readIngredients(ingredients), families: readFamilies(families) };
};

/**
 * Returns a shard's new `data`. A `null` card removes that recipe. Every other record is copied as
 * it is stored, whether or not this release can read it.
 */
export const replaceCards = (
  part: IndexPart | null,
  cardsById: ReadonlyMap<string, RecipeCard | null>,
): string => {
  const records = part ? recordsSchema.parse(decodeContent(part)) : [];
  const keptRecords = records.filter((record) => !cardsById.has(String(get(record, 'id'))));
  const newCards = [...cardsById.values()].filter((card) => card !== null);
  // Sorting groups each country's cards, which compresses better and keeps the output stable.
  return encodeContent(sortBy([...keptRecords, ...newCards], 'id'));
};

/** Like `replaceCards`, for the dictionary. New keys come last. `families` replaces all families. */
export const replaceEntries = (
  part: IndexPart | null,
  { ingredients, families }: Pick<DictionaryData, 'ingredients'> & Partial<DictionaryData>,
): string => {
  const stored = part ? dictionaryRecordsSchema.parse(decodeContent(part)) : null;
  const recordsByKey = new Map(
    [...(stored?.ingredients ?? []), ...ingredients].map((record) => [
      get(record, 'key') ?? record,
      record,
    ]),
  );
  return encodeContent({
    ...stored,
    ingredients: [...recordsByKey.values()],
    families: families ?? stored?.families ?? [],
  });
};
