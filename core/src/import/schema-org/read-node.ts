import { LOCALES } from '../../schemas/common';
import { type RecipeCells, TEXT_FIELDS, type TextField } from '../cells';
import { convertHtmlToText } from './html';
import {
  APP_CELL_NAMES,
  APP_NAMESPACE,
  isNode,
  type JsonNode,
  listValues,
  RECIPE_ID_PREFIX,
} from './nodes';

const readRange = ({ minvalue, maxvalue }: JsonNode): string | null =>
  listTexts([minvalue, maxvalue]).join('–') || null;

/** A `PropertyValue` or `QuantitativeValue` holds its amount apart from its name. */
const joinMeasuredValue = (node: JsonNode): string =>
  listTexts([
    node.value ?? node.requiredquantity ?? readRange(node),
    node.unittext ?? node.unitcode,
    node.name,
  ]).join(' ');

/** Flattens strings, `HowToStep`s and `HowToSection`s to their texts. */
const listTexts = (value: unknown): string[] =>
  listValues(value).flatMap((item) => {
    if (!isNode(item)) return String(item);
    const content = item.itemlistelement ?? item.item ?? item['@value'] ?? item.text;
    // A node of an unknown shape is kept as its JSON, so that the editor sees it.
    return content === undefined
      ? joinMeasuredValue(item) || JSON.stringify(item)
      : listTexts(content);
  });

const readText = (value: unknown): string =>
  // Twice, because many sites escape text that was already HTML: "d&amp;#39;huile".
  convertHtmlToText(convertHtmlToText(listTexts(value).join('\n')))
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();

/** An exported step may be empty in one language. Its number holds its position in the list. */
const readSteps = (value: unknown): string =>
  listValues(value)
    .map((step, index) => readText(step) || `${index + 1}.`)
    .join('\n');

/** A yield's `unitCode` is a UN code, such as "C62" for a count, and no word. */
const readYield = (value: unknown): string =>
  readText(listValues(value).map((item) => (isNode(item) ? { ...item, unitcode: null } : item)));

const readAuthor = (value: unknown): string => {
  const [first] = listValues(value);
  return readText(isNode(first) ? first.name : first);
};

const readUrl = (value: unknown): string => {
  const [first] = listValues(value);
  if (isNode(first)) return readUrl(first.url ?? first.contenturl);
  return typeof first === 'string' && /^\s*https?:/i.test(first) ? first.trim() : '';
};

const readTextFields = (node: JsonNode): Record<TextField, string> => ({
  title: readText(listValues(node.name ?? node.headline)[0]),
  summary: readText(listValues(node.description)[0]),
  ingredients: readText(node.recipeingredient ?? node.ingredients),
  steps: readSteps(node.recipeinstructions),
  advance: '',
  starchless_title: '',
});

const readTranslations = (node: JsonNode): RecipeCells => {
  const cells: RecipeCells = {};
  for (const translation of listValues(node.worktranslation).filter(isNode)) {
    const language = readText(translation.inlanguage).toLowerCase();
    const locale = LOCALES.find((candidate) => language.startsWith(candidate));
    if (!locale) continue;
    const texts = readTextFields(translation);
    for (const field of TEXT_FIELDS) cells[`${field}_${locale}`] = texts[field];
  }
  return cells;
};

export const readRecipeNode = (node: JsonNode): RecipeCells => {
  const nodeId = readText(node['@id']);
  const cells: RecipeCells = {
    ...readTextFields(node),
    ...readTranslations(node),
    id: nodeId.startsWith(RECIPE_ID_PREFIX) ? nodeId.slice(RECIPE_ID_PREFIX.length) : '',
    language: readText(node.inlanguage),
    aliases: readText(node.alternatename),
    country: readText([node.countryoforigin, node.recipecuisine]),
    dish_type: readText(node.recipecategory),
    servings: readYield(node.recipeyield ?? node.yield),
    minutes: readText(node.totaltime),
    prep_minutes: readText(node.preptime),
    cook_minutes: readText(node.cooktime),
    image_url: readUrl(node.image),
    source: readText(node.credittext),
    author: readAuthor(node.author ?? node.publisher),
    url: readUrl(node.url ?? node.mainentityofpage),
  };
  for (const name of APP_CELL_NAMES) cells[name] = readText(node[APP_NAMESPACE + name]);
  return cells;
};
