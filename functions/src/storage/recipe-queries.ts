import { type Dictionary, RECIPE_STATUSES } from '@calebasse/core';
import { listTitleKeys } from '@calebasse/core/catalogue';
import {
  checkDraft,
  type EditableRecipe,
  listQueryTerms,
  listSearchTerms,
  type RecipeFilter,
  type RecipeSummary,
  recipeSummarySchema,
  type StatusCounts,
} from '@calebasse/core/editor';
import { type DocumentData, FieldPath, type Query } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import uniqBy from 'lodash/uniqBy.js';
import { getCollection, MAX_IN_VALUE_COUNT } from './firebase';

/** Beyond this, a large import reads every title once in place of sending hundreds of queries. */
const MAX_TITLE_QUERY_COUNT = 4;

/** The fields of a recipe document that exist only for the queries below. */
export const getListFields = (recipe: EditableRecipe, dictionary: Dictionary): DocumentData => {
  const failureCount = recipe.status === 'verified' ? 0 : checkDraft(recipe, dictionary).length;
  return {
    failure_count: failureCount,
    has_failures: failureCount > 0,
    title_keys: listTitleKeys(recipe),
    // A map, because a query may hold many equality filters but only one `array-contains`.
    search_terms: Object.fromEntries(listSearchTerms(recipe).map((term) => [term, true])),
  };
};

/** Equality filters in id order are served by single-field indexes, in any combination. */
const createQuery = ({ status, country, only_failing, query = '' }: RecipeFilter): Query => {
  let result: Query = getCollection('recipes');
  if (status) result = result.where('status', '==', status);
  if (country) result = result.where('country', '==', country);
  if (only_failing) result = result.where('has_failures', '==', true);
  for (const term of listQueryTerms(query)) {
    result = result.where(new FieldPath('search_terms', term), '==', true);
  }
  return result;
};

const readSummaries = async (query: Query): Promise<RecipeSummary[]> => {
  const { docs } = await query.select(...Object.keys(recipeSummarySchema.shape)).get();
  return docs.map((snapshot) => recipeSummarySchema.parse({ ...snapshot.data(), id: snapshot.id }));
};

/** Returns at most `limit` recipes whose id follows `cursor`. */
export const queryRecipes = (
  filter: RecipeFilter,
  cursor: string | null,
  limit: number,
): Promise<RecipeSummary[]> => {
  const query = createQuery(filter).orderBy(FieldPath.documentId()).limit(limit);
  return readSummaries(cursor ? query.startAfter(cursor) : query);
};

/** Ignores the filter's own status. Firestore bills a count as one read per 1,000 matches. */
export const countRecipesByStatus = async (filter: RecipeFilter): Promise<StatusCounts> => {
  const counts: StatusCounts = { draft: 0, verified: 0, retired: 0 };
  await Promise.all(
    RECIPE_STATUSES.map(async (status) => {
      const query = createQuery({ ...filter, status });
      counts[status] = (await query.count().get()).data().count;
    }),
  );
  return counts;
};

export const queryByTitleKeys = async (titleKeys: string[]): Promise<RecipeSummary[]> => {
  const keys = new Set(titleKeys);
  const keyChunks = chunk([...keys], MAX_IN_VALUE_COUNT);
  if (keyChunks.length > MAX_TITLE_QUERY_COUNT) {
    const summaries = await readSummaries(getCollection('recipes'));
    return summaries.filter((summary) => listTitleKeys(summary).some((key) => keys.has(key)));
  }
  const pages = await Promise.all(
    keyChunks.map((keyChunk) =>
      readSummaries(getCollection('recipes').where('title_keys', 'array-contains-any', keyChunk)),
    ),
  );
  return uniqBy(pages.flat(), 'id');
};

export const queryEditedIds = async (): Promise<string[]> => {
  const { docs } = await getCollection('recipes').where('edited_by', '!=', null).select().get();
  return docs.map(({ id }) => id);
};
