export const RECIPE_LIMITS = {
  titleLength: 200,
  textLength: 2000,
  aliasCount: 20,
  lineCount: 60,
  stepCount: 40,
  toppingCount: 4,
} as const;

/** Large enough for an export of the whole catalogue. */
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_RECIPES_PER_FILE = 5000;
export const MAX_PAGE_SIZE = 1000;

/** Keeps a commit, subcollections included, well under Firestore's request size limit. */
export const RECIPES_PER_BATCH = 130;
