import flattenDeep from 'lodash/flattenDeep.js';
import isPlainObject from 'lodash/isPlainObject.js';

/** Keys are lower case, without a schema.org prefix. */
export type JsonNode = Record<string, unknown>;

/** Prefixes the id of an exported recipe, and the fields that schema.org has no property for. */
export const APP_NAMESPACE = 'urn:calebasse:';
export const RECIPE_ID_PREFIX = `${APP_NAMESPACE}recipe:`;
// biome-ignore format: a list of fields reads better as a paragraph
export const APP_CELL_NAMES = [
  'meals', 'festive', 'art', 'advance_hours', 'advance_fr', 'advance_en', 'frequency', 'occasions',
  'keeps_days', 'freezes', 'pairings', 'same_dish', 'starch_side', 'starch_alternatives',
  'starchless_title_fr', 'starchless_title_en', 'revision',
] as const;

const MAX_DEPTH = 24;
const SCHEMA_PREFIX_PATTERN = /^(?:https?:\/\/(?:www\.)?schema\.org\/|schema:)/i;

export const isNode = (value: unknown): value is JsonNode => isPlainObject(value);

/** Any JSON-LD property may hold one value or several. */
export const listValues = (value: unknown): unknown[] =>
  flattenDeep([value]).filter((item) => item !== null && item !== undefined);

const normalizeTerm = (term: string): string =>
  term.trim().replace(SCHEMA_PREFIX_PATTERN, '').toLowerCase();

/** Also cuts the tree at `MAX_DEPTH`, which bounds every later recursion. */
const normalizeKeys = (value: unknown, depth: number): unknown => {
  if (depth > MAX_DEPTH) return null;
  if (Array.isArray(value)) return value.map((item) => normalizeKeys(item, depth + 1));
  if (!isNode(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      normalizeTerm(key),
      normalizeKeys(item, depth + 1),
    ]),
  );
};

const isRecipe = (node: JsonNode): boolean =>
  'recipeingredient' in node ||
  listValues(node['@type']).some(
    (type) => typeof type === 'string' && normalizeTerm(type) === 'recipe',
  );

const collectRecipes = (value: unknown): JsonNode[] =>
  listValues(value)
    .filter(isNode)
    .flatMap((node) => (isRecipe(node) ? [node] : collectRecipes(Object.values(node))));

/** Finds the recipes wherever they are: in a list, a `@graph`, an `ItemList` or a `mainEntity`. */
export const findRecipeNodes = (document: unknown): JsonNode[] =>
  collectRecipes(normalizeKeys(document, 0));
