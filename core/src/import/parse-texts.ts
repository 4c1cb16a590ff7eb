import isEqual from 'lodash/isEqual.js';
import zip from 'lodash/zip.js';
import type { Dictionary } from '../dictionary';
import type { DraftLine, RecipeDraft } from '../editor/draft';
import type { Locale, LocalizedText } from '../schemas/common';
import { splitWords } from '../text';
import { type RecipeCells, TEXT_FIELDS, type TextField } from './cells';
import { parseIngredientLine, parseIngredientLines } from './lines';
import { createUnreadLine } from './lines/parse-line';
import { extractMarkers } from './markers';
import { splitLongStep } from './split-steps';

const FRENCH_WORDS = new Set(splitWords('de d du des le la l les et au aux un une dans avec puis'));
const ENGLISH_WORDS = new Set(splitWords('the and of with in into to for until then add cup tbsp'));

const BULLET_PATTERN = /^(?:[-–*]\s+|[•▢]\s*|-(?=\D))/;
const STEP_NUMBER_PATTERN = /^(?:(?:[ée]tape|step)\s*\d+\s*[.:)-]?|\d+[.)])(?:\s+|$)/i;

/** The declared language, else the one whose function words are the more frequent. */
const detectLocale = (cells: RecipeCells): Locale => {
  if (/^fr/i.test(cells.language ?? '')) return 'fr';
  if (/^(?:en|anglais)/i.test(cells.language ?? '')) return 'en';
  const words = splitWords(TEXT_FIELDS.map((field) => cells[field] ?? '').join(' '));
  const countWords = (vocabulary: Set<string>): number =>
    words.filter((word) => vocabulary.has(word)).length;
  return countWords(ENGLISH_WORDS) > countWords(FRENCH_WORDS) ? 'en' : 'fr';
};

export const readTexts = (cells: RecipeCells): Record<TextField, LocalizedText> => {
  const locale = detectLocale(cells);
  const readText = (field: TextField): LocalizedText => {
    const text = { fr: cells[`${field}_fr`] ?? '', en: cells[`${field}_en`] ?? '' };
    // Beside "Title (en)", a plain "Title" column holds the other language.
    const otherLocale = locale === 'fr' ? 'en' : 'fr';
    text[text[locale] ? otherLocale : locale] ||= cells[field] ?? '';
    return text;
  };
  return {
    title: readText('title'),
    summary: readText('summary'),
    ingredients: readText('ingredients'),
    steps: readText('steps'),
    advance: readText('advance'),
    starchless_title: readText('starchless_title'),
  };
};

/** One item per line. A cell without line breaks is split at `inlineSeparator`. */
const splitItems = (text: string, inlineSeparator: RegExp): string[] =>
  text
    .split(text.includes('\n') ? '\n' : inlineSeparator)
    .map((item) => item.trim().replace(BULLET_PATTERN, ''))
    .filter(Boolean);

export const parseSteps = (text: LocalizedText): RecipeDraft['steps'] => {
  const splitSteps = (cell: string): string[] =>
    splitItems(cell, /\||(?<=[.!]) (?=\d+[.)] )/).map((step) =>
      step.replace(STEP_NUMBER_PATTERN, ''),
    );
  return zip(splitSteps(text.fr), splitSteps(text.en)).map(([fr = '', en = '']) => {
    const french = extractMarkers(fr);
    const english = extractMarkers(en);
    const { for_starch } = { ...french.markers, ...english.markers };
    return { text: { fr: french.text, en: english.text }, for_starch };
  });
};

/** The two languages are cut separately, so the parts of a bilingual step may not line up. */
export const splitLongSteps = (steps: RecipeDraft['steps']): RecipeDraft['steps'] =>
  steps.flatMap((step) =>
    zip(splitLongStep(step.text.fr), splitLongStep(step.text.en)).map(([fr = '', en = '']) => ({
      ...step,
      text: { fr, en },
    })),
  );

const parseMarkedLine = (line: string, dictionary: Dictionary, locale: Locale): DraftLine[] => {
  const { text, markers } = extractMarkers(line);
  const lines = parseIngredientLines(text, dictionary, locale);
  // A line that is partly unknown is left whole for the editor.
  const isRead = lines.length > 0 && lines.every(({ key }) => key !== null);
  return (isRead ? lines : [createUnreadLine(text)]).map((part) => ({ ...part, ...markers }));
};

/** `languagesDiffer` marks a line that is unread because its two languages disagree. */
type ImportedLine = DraftLine & { languagesDiffer?: boolean };

/** A marker counts when either language has it. */
const parseLinePair = (fr: string, en: string, dictionary: Dictionary): ImportedLine => {
  const { text: french, markers: frenchMarkers } = extractMarkers(fr);
  const { text: english, markers: englishMarkers } = extractMarkers(en);
  const markers = { ...frenchMarkers, ...englishMarkers };
  const { note: frenchNote, ...frenchLine } = parseIngredientLine(french, dictionary, 'fr');
  const { note: englishNote, ...englishLine } = parseIngredientLine(english, dictionary, 'en');
  if (!isEqual(frenchLine, englishLine)) {
    // An export repeats an unread line in both languages.
    const languagesDiffer = french !== english && (frenchLine.key ?? englishLine.key) !== null;
    const text = `${french} / ${english}`;
    return { key: null, quantity: null, unit: 'piece', text, languagesDiffer, ...markers };
  }
  return {
    ...frenchLine,
    ...markers,
    note: { fr: frenchNote?.fr ?? '', en: englishNote?.en ?? '' },
  };
};

/** Returns `null` when both languages are given and their lines cannot be paired. */
export const parseIngredients = (
  text: LocalizedText,
  dictionary: Dictionary,
): ImportedLine[] | null => {
  const french = splitItems(text.fr, /[|;]/);
  const english = splitItems(text.en, /[|;]/);
  if (english.length === 0)
    return french.flatMap((line) => parseMarkedLine(line, dictionary, 'fr'));
  if (french.length === 0)
    return english.flatMap((line) => parseMarkedLine(line, dictionary, 'en'));
  if (french.length !== english.length) return null;
  return french.map((line, index) => parseLinePair(line, english[index] ?? '', dictionary));
};
