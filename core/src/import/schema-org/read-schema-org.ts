import type { SourceDocument } from '../cells';
import { assertUtf8, ImportError } from '../problems';
import { extractStructuredData } from './html';
import { findRecipeNodes, type JsonNode } from './nodes';
import { readRecipeNode } from './read-node';

const toDocument = (nodes: JsonNode[]): SourceDocument => ({
  records: nodes.map((node, index) => ({ row: index + 1, cells: readRecipeNode(node) })),
  ignoredColumns: [],
});

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    throw new ImportError('invalid_json', `The JSON is invalid: ${message}`, message);
  }
};

/** Sites wrap the JSON in CDATA or comment markers, and leave raw line breaks in its strings. */
const parseScriptBlock = (block: string): unknown =>
  parseJson(
    block
      .replace(/\s+/g, ' ')
      .replace(/(?:\/[/*] ?)?(?:<!\[CDATA\[|\]\]>)(?: ?\*\/)?/g, '')
      .trim()
      .replace(/^<!--|(?:-->|;)$/g, ''),
  );

export const readJsonLd = (text: string): SourceDocument =>
  toDocument(findRecipeNodes(parseJson(text)));

/** Reads a page's JSON-LD, or its microdata when the JSON-LD holds no recipe. */
export const readWebPage = (html: string): SourceDocument => {
  const { jsonLdBlocks, microdataItems } = extractStructuredData(html);
  let syntaxError: unknown;
  const jsonLdNodes = jsonLdBlocks.flatMap((block) => {
    try {
      return findRecipeNodes(parseScriptBlock(block));
    } catch (error) {
      // A broken block matters only if no other part of the page has a recipe.
      syntaxError = error;
      return [];
    }
  });
  const nodes = jsonLdNodes.length > 0 ? jsonLdNodes : findRecipeNodes(microdataItems);
  if (nodes.length === 0 && syntaxError) throw syntaxError;

  const document = toDocument(nodes);
  // Only the recipes are tested: a visitor's comment may hold a damaged character.
  for (const { cells } of document.records) assertUtf8(Object.values(cells).join(''));
  return document;
};
