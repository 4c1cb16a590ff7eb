import type { Dictionary } from '../../dictionary';
import type { DraftLine } from '../../editor/draft';
import type { Locale } from '../../schemas/common';
import { expandAbbreviations } from './abbreviations';
import { cleanLine, trimPunctuation } from './clean-text';
import { findNames, tokenize } from './find-names';
import { listAmountSpans, parseAmount } from './parse-amount';
import { createNote, createUnreadLine, MAX_PARSED_LENGTH, parseKnownLine } from './parse-line';
import { isDescriptiveWord, isVocabularyWord, MODIFIER_WORDS } from './vocabulary';

/** Captured, so that a note can be joined to its food again. Decimal commas are not separators. */
const SEPARATOR_PATTERN =
  /((?:,(?!\d)|(?<!\d),|[;•]| ?[+&] ?|(?<=[a-zé]{3}) ?\/ ?(?=[a-z])|(?<=[a-zé]{5})\. | (?:et|and|n|na)(?! (?:demi|(?:a )?half|1\/2)) ) ?)/i;
const LABEL_PATTERN =
  /^(?:(?:pour|for) [^:\d]{2,30}|ingr[ée]dients?|[ée]pices|spices|seasonings?|assaisonnements?|condiments|l[ée]gumes|vegetables|marinade|sauce|garniture|garnish|optional|facultatif) ?: ?(?=.*[a-z]{3})/i;
const EACH_PATTERN = / \(?(?:each|chacune?|de chaque)\b\)?(?: of\b)?:?/i;
/** In "garlic and onion powder", both are powders. */
const SHARED_POWDER_PATTERN =
  /\b(garlic|onion|ginger)(?= (?:and|&) (?:garlic|onion|ginger) powder)/i;
const MIN_RUN_ON_NAME_COUNT = 3;

const isKnown = (text: string, dictionary: Dictionary): boolean =>
  parseKnownLine(text, dictionary, 'fr') !== null;

const hasOpenParenthesis = (text: string): boolean => text.lastIndexOf('(') > text.lastIndexOf(')');

/** True for "finely chopped" and "or butter", which go on about the food before them. */
const isContinuation = (text: string, dictionary: Dictionary): boolean => {
  if (text.length > MAX_PARSED_LENGTH || isKnown(text, dictionary)) return false;
  const keys = tokenize(expandAbbreviations(text), dictionary).map(({ key }) => key);
  const [firstKey = ''] = keys;
  if (keys.every((key) => isVocabularyWord(key) || /^\d/.test(key))) return true;
  const isItemStart =
    parseAmount(text)?.description !== trimPunctuation(text) ||
    /^(?:petit|gro|grand|small|big|large|fresh)/.test(firstKey);
  const isLoneParticiple = keys.length === 1 && /(?:[^e]ed|ly)$/.test(firstKey);
  return isLoneParticiple || (!isItemStart && isDescriptiveWord(firstKey));
};

const splitAtSeparators = (line: string, dictionary: Dictionary): string[] => {
  const [first = '', ...rest] = line.split(SEPARATOR_PATTERN);
  const parts = [first];
  for (let index = 0; index < rest.length; index += 2) {
    const [previous = '', separator, text = ''] = [parts.at(-1), rest[index], rest[index + 1]];
    const isJoined =
      previous.length <= MAX_PARSED_LENGTH &&
      (hasOpenParenthesis(previous) ||
        isContinuation(text, dictionary) ||
        (tokenize(parseAmount(previous)?.description ?? previous, dictionary).every(
          ({ key }) =>
            MODIFIER_WORDS.has(key) || /^(?:red|green|yellow|bone|skin|in|on)$/.test(key),
        ) &&
          !isKnown(previous, dictionary)));
    if (isJoined) parts[parts.length - 1] = previous + separator + text;
    else parts.push(text);
  }
  return parts;
};

const cutAt = (text: string, indexes: number[]): string[] =>
  [0, ...indexes].map((start, index) => text.slice(start, indexes[index]).trim()).filter(Boolean);

/** Two names in a row may be one food ("banana bread"), so it takes three, or salt, to make a list. */
const listRunOnNameStarts = (text: string, dictionary: Dictionary): number[] => {
  const tokens = tokenize(text, dictionary);
  const names = findNames(text, tokens, dictionary);
  const starts: number[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const name = names.find(({ first }) => first === index);
    if (!name) continue;
    starts.push(tokens[index]?.start ?? 0);
    index = name.last;
  }
  return starts.length >= MIN_RUN_ON_NAME_COUNT || /^(?:sel |salt pepper)/i.test(text)
    ? starts
    : [];
};

/** Splits "2 oignons 3 tomates", "riz 1 kg huile 1 l" and "sel poivre ail", if every part is known. */
const splitRunOn = (text: string, dictionary: Dictionary): string[] => {
  if (text.length > MAX_PARSED_LENGTH || isKnown(text, dictionary)) return [text];
  const spans = listAmountSpans(text);
  const cuts =
    spans.length === 0
      ? [listRunOnNameStarts(text, dictionary)]
      : [spans.map(({ start, end }) => (spans[0]?.start === 0 ? start : end))];
  return (
    [text.split(/ [-–] /), ...cuts.map((indexes) => cutAt(text, indexes))].find((parts) =>
      parts.every((part) => isKnown(part, dictionary)),
    ) ?? [text]
  );
};

/** Splits typed or pasted text into one text per food, without bullets or numbering. */
export const splitFoods = (text: string, dictionary: Dictionary): string[] =>
  text.split(/[\r\n]+/).flatMap((rawLine) => {
    const line = cleanLine(rawLine);
    if (isKnown(rawLine, dictionary)) return line;
    // Only its emoji keeps this line from being read, so the emoji has to stay.
    if (isKnown(line, dictionary)) return rawLine.trim();
    return splitAtSeparators(
      line.replace(LABEL_PATTERN, '').replace(SHARED_POWDER_PATTERN, '$1 powder'),
      dictionary,
    )
      .map(trimPunctuation)
      .filter(Boolean)
      .flatMap((part) => splitRunOn(part, dictionary));
  });

/** An unknown food keeps its words, and its amount is read so that it scales. */
export const parseUnknownLine = (text: string, locale: Locale): DraftLine => {
  const amount = text.length <= MAX_PARSED_LENGTH ? parseAmount(text) : null;
  if (!amount?.quantity || !amount.description) return createUnreadLine(text);
  const { quantity, unit, description, notes } = amount;
  return { key: null, quantity, unit, text: description, ...createNote(notes, locale) };
};

/** Reads typed or pasted text as one line per food. An unknown food has a `null` key. */
export const parseIngredientLines = (
  text: string,
  dictionary: Dictionary,
  locale: Locale,
): DraftLine[] =>
  text.split(/[\r\n]+/).flatMap((line) => {
    const isSharedAmount = EACH_PATTERN.test(line) && !isKnown(line, dictionary);
    const lines = splitFoods(isSharedAmount ? line.replace(EACH_PATTERN, '') : line, dictionary)
      .map((part) => parseKnownLine(part, dictionary, locale) ?? parseUnknownLine(part, locale))
      // "Manjano/turmeric" names one food twice.
      .filter(
        ({ key, quantity }, index, parts) =>
          !key || quantity !== null || key !== parts[index - 1]?.key,
      );
    const [measured, ...others] = lines.filter(({ quantity }) => quantity !== null);
    if (!isSharedAmount || !measured || others.length > 0) return lines;
    return lines.map((part) => ({ ...part, quantity: measured.quantity, unit: measured.unit }));
  });
