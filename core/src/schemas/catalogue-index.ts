import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod/v3';
import { hashText } from '../random';
import { type DictionaryData, dictionaryDataSchema } from './dictionary';
import { type RecipeCard, recipeCardSchema } from './recipe';

const SHARD_COUNT = 16;

export const DICTIONARY_PART_ID = 'dictionary';

/** `catalogue/manifest`: the current version of each part (the shards and the dictionary). */
export const manifestSchema = z.object({
  versions: z.record(z.string(), z.number()).default({}),
  /** The version of each `prices/{country}`. */
  price_versions: z.record(z.string(), z.number()).optional(),
});

/** `data` is deflated JSON in base64, which saves both mobile data and phone storage. */
export const indexPartSchema = z.object({ version: z.number(), data: z.string() });

export type Manifest = z.infer<typeof manifestSchema>;
export type IndexPart = z.infer<typeof indexPartSchema>;

export const getShardId = (recipeId: string): string =>
  `shard_${(hashText(recipeId) >>> 8) % SHARD_COUNT}`;

export const encodeIndexData = (content: RecipeCard[] | DictionaryData): string =>
  fromByteArray(deflateSync(strToU8(JSON.stringify(content))));

const decodeIndexData = (data: string): unknown =>
  JSON.parse(strFromU8(inflateSync(toByteArray(data))));

const shardSchema = z.array(recipeCardSchema);

export const decodeShard = ({ data }: IndexPart): RecipeCard[] =>
  shardSchema.parse(decodeIndexData(data));

export const decodeDictionary = ({ data }: IndexPart): DictionaryData =>
  dictionaryDataSchema.parse(decodeIndexData(data));
