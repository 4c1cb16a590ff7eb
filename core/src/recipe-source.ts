const IMPORT_FILE_PATTERN = /^(?:Import|[^/]+\.(?:csv|tsv|txt|json|jsonld|html?))$/i;

/** An import that names no source records its file's name, which only editors have a use for. */
export const getPublicSource = (source: string): string =>
  IMPORT_FILE_PATTERN.test(source) ? '' : source;
