import { Parser } from 'htmlparser2';
import { ImportError } from '../problems';

type MicrodataItem = Record<string, unknown[]>;

interface OpenElement {
  attributes: Record<string, string>;
  contentStart: number;
  /** The item that this element's `itemprop` belongs to. */
  parentItem: MicrodataItem | undefined;
  /** How many of its ancestors take their value from their content, which includes this element. */
  textPropertyDepth: number;
  /** Set when the element has `itemscope`. */
  ownItem: MicrodataItem | undefined;
}

export interface StructuredData {
  jsonLdBlocks: string[];
  /** In the shape of JSON-LD nodes. */
  microdataItems: MicrodataItem[];
}

// These limits keep the work linear: the parser scans its open elements at each tag, and a
// property's content is read once for each of its names and for each property around it.
const MAX_ELEMENT_DEPTH = 4096;
const MAX_TEXT_PROPERTY_DEPTH = 3;
const MAX_PROPERTY_NAME_COUNT = 8;
const MAX_CONVERTED_LENGTH = 100_000;

const BLOCK_TAG_PATTERN = /^(?:br|p|div|li|tr|h[1-6])$/;
const URL_PROPERTY_PATTERN = /\b(?:url|image|contentUrl)\b/;

/** Decodes entities and removes tags. A block element becomes a line break. */
export const convertHtmlToText = (html: string): string => {
  if (html.length > MAX_CONVERTED_LENGTH || !/[<&]/.test(html)) return html;
  const parts: string[] = [];
  const breakLine = (tagName: string): void => {
    if (BLOCK_TAG_PATTERN.test(tagName)) parts.push('\n');
  };
  const ontext = (text: string): number => parts.push(text);
  new Parser({ ontext, onopentagname: breakLine, onclosetag: breakLine }).end(html);
  return parts.join('');
};

const getPropertyValue = ({ attributes, ownItem }: OpenElement, innerHtml: string): unknown => {
  const { itemprop = '', content, datetime, src, href } = attributes;
  const url = URL_PROPERTY_PATTERN.test(itemprop) ? (src ?? href) : undefined;
  // In HTML, a line break in the source is only a space.
  return ownItem ?? content ?? datetime ?? url ?? innerHtml.replace(/\s+/g, ' ');
};

export const extractStructuredData = (html: string): StructuredData => {
  const data: StructuredData = { jsonLdBlocks: [], microdataItems: [] };
  const openElements: OpenElement[] = [];

  const parser: Parser = new Parser({
    onopentag: (_tagName, attributes) => {
      const parent = openElements.at(-1);
      if (openElements.length >= MAX_ELEMENT_DEPTH) {
        throw new ImportError(
          'no_recipe',
          `The page nests more than ${MAX_ELEMENT_DEPTH} elements`,
        );
      }
      const isInTextProperty = Boolean(parent?.attributes.itemprop) && !parent?.ownItem;
      openElements.push({
        textPropertyDepth: (parent?.textPropertyDepth ?? 0) + Number(isInTextProperty),
        attributes,
        contentStart: parser.endIndex + 1,
        parentItem: parent?.ownItem ?? parent?.parentItem,
        ownItem: 'itemscope' in attributes ? { '@type': [attributes.itemtype] } : undefined,
      });
    },
    onclosetag: (tagName) => {
      const element = openElements.pop();
      if (!element) return;
      const { attributes, contentStart, parentItem, ownItem } = element;
      const innerHtml = html.slice(contentStart, parser.startIndex);

      if (tagName === 'script' && /ld\+json/i.test(attributes.type ?? '')) {
        data.jsonLdBlocks.push(innerHtml);
      } else if (parentItem && attributes.itemprop) {
        if (element.textPropertyDepth > MAX_TEXT_PROPERTY_DEPTH) return;
        const value = getPropertyValue(element, innerHtml);
        for (const name of attributes.itemprop
          .match(/[a-z]+/gi)
          ?.slice(0, MAX_PROPERTY_NAME_COUNT) ?? []) {
          if (!Object.hasOwn(parentItem, name)) parentItem[name] = [];
          parentItem[name]?.push(value);
        }
      } else if (ownItem) {
        data.microdataItems.push(ownItem);
      }
    },
  });
  parser.end(html);
  return data;
};
