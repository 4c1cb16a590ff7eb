import findLastIndex from 'lodash/findLastIndex.js';
import sum from 'lodash/sum.js';
import type { Dictionary } from '../../dictionary';
import { findDurations } from '../../durations';
import type { DraftLine } from '../../editor/draft';
import { RECIPE_LIMITS } from '../../editor/limits';
import { DISH_TYPES, type DishType, type Locale } from '../../schemas/common';
import { splitWords } from '../../text';
import { parseIngredientLines, parseMinutes } from '../lines';
import { removeDecoration, removeListNumber, trimPunctuation } from '../lines/clean-text';
import { parseWrittenNumber } from '../lines/parse-number';
import { splitLongStep, splitSentences } from '../split-steps';
import * as patterns from './patterns';

export const MAX_PASTED_LENGTH = 20_000;
const MAX_SENTENCE_COUNT = 300;
const MAX_TITLE_WORD_COUNT = 10;
const MAX_FOOD_WORD_COUNT = 6;
/** A longer wait in a step is a soak or a marinade, which a recipe's time leaves out. */
const MAX_STEP_MINUTES = 240;
const SAVOURY_FAMILIES = ['onion', 'garlic', 'chilli', 'bean'];

export interface ParsedMessage {
  /** Empty when the message names no dish. */
  title: string;
  /** Set for a drink or a dessert that the title names as such. */
  dishType: DishType | null;
  servings: number | null;
  /** As stated, else the sum of the steps' durations. */
  minutes: number | null;
  lines: DraftLine[];
  steps: string[];
  /** Greetings and remarks that went into no field. */
  skippedTexts: string[];
}

export type MessageRefusal = 'too_long' | 'no_recipe';

interface Reader extends Omit<ParsedMessage, 'minutes' | 'dishType'> {
  section: 'intro' | 'ingredients' | 'steps';
  /** False when the section was guessed from its first line. */
  hasHeading: boolean;
  hasNumberedSteps: boolean;
  minutesByLabel: Map<string, number>;
  parseLines: (text: string) => DraftLine[];
}

const splitMessage = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .filter((line) => !/^\s*#[^\s#]/.test(line))
    .map((line) => removeDecoration(line.replace(patterns.CHAT_PREFIX_PATTERN, '')))
    .flatMap((line) => line.split(patterns.INLINE_HEADING_PATTERN))
    .filter(
      (line) =>
        splitWords(line).length > 0 &&
        !patterns.NOISE_PATTERN.test(line.replace(/[^\0-\u024f]/g, 'x')),
    );

const startsWithInstruction = (text: string): boolean => {
  const [first = '', second = ''] = splitWords(text);
  // "Mélange d'épices" is a noun, and "pour" is an English verb and a French preposition.
  if (first === 'melange' && /^de?$/.test(second)) return false;
  if (first === 'pour' && /^(?:l[ae]?s?|une?|faire|\d+)$/.test(second)) return false;
  return patterns.INSTRUCTION_WORDS.has(/^(?:et|and|d|bien|just)$/.test(first) ? second : first);
};

const isChatter = (text: string): boolean =>
  patterns.CHATTER_PATTERN.test(text) || text.endsWith('?');

/** True when most of the text's parts are known foods, or short and measured. */
const isFoodList = (text: string, { parseLines }: Reader): boolean => {
  if (startsWithInstruction(text)) return false;
  const lines = parseLines(text);
  const foods = lines.filter(
    ({ key, quantity, text: name = '' }) =>
      key !== null ||
      (quantity !== null && /[\d¼-¾]/.test(text) && splitWords(name).length <= MAX_FOOD_WORD_COUNT),
  );
  return foods.length * 2 > lines.length;
};

const formatTitle = (text: string): string => {
  const title = trimPunctuation(text.replace(patterns.TITLE_END_PATTERN, ''));
  return (
    title.charAt(0).toUpperCase() +
    (title === title.toUpperCase() ? title.toLowerCase() : title).slice(1)
  );
};

const findTitle = (text: string): string => {
  const isShort = splitWords(text).length <= MAX_TITLE_WORD_COUNT;
  const isBare =
    isShort &&
    !isChatter(text) &&
    !/\b(?:recette|recipe)\b|^(?:pour|for|to|how|comment|tit[lr]e)\b/i.test(text);
  if (isBare) return formatTitle(text);
  const names = patterns.TITLE_PATTERNS.map((pattern) =>
    formatTitle(` ${pattern.exec(text)?.[1] ?? ''}`),
  );
  return (
    names.find(
      (name) => name && !isChatter(name) && !/^(?:recette|recipe|you|the)\b/i.test(name),
    ) ?? ''
  );
};

/** Records the servings and times that `line` states, and returns the rest of it. */
const extractFacts = (line: string, reader: Reader): string => {
  const servings = patterns.SERVINGS_PATTERN.exec(line);
  const rest = trimPunctuation(
    line
      .replace(patterns.SERVINGS_PATTERN, '')
      .replace(patterns.TIME_PATTERN, '')
      .replace(/[|·]/g, ' '),
  );
  const isStep =
    (reader.section === 'steps' || startsWithInstruction(removeListNumber(line))) &&
    splitWords(rest).length > 0;
  if (servings && !(isStep && servings[3]))
    reader.servings ??= parseWrittenNumber(servings.slice(1).find(Boolean) ?? '');
  if (isStep && !patterns.LIST_INTRO_PATTERN.test(line)) return line;

  const times = [...line.matchAll(patterns.TIME_PATTERN)];
  for (const [, label = '', duration = ''] of times) {
    const isPartial = /^(?:pr[ée]p|cuisson|cook|repos)/i.test(label);
    reader.minutesByLabel.set(isPartial ? label : 'total', parseMinutes(duration) ?? 0);
  }
  return servings || times.length > 0 ? rest.replace(/ +/g, ' ') : line;
};

/** Enters the section that `line` opens, if any, and returns what follows the heading. */
const extractHeading = (line: string, reader: Reader): string => {
  const ingredientHeading = patterns.INGREDIENT_HEADING_PATTERN.exec(line);
  const heading = ingredientHeading ?? patterns.STEP_HEADING_PATTERN.exec(line);
  if (!heading) return line;
  reader.section = ingredientHeading ? 'ingredients' : 'steps';
  reader.hasHeading = true;
  return line.slice(heading[0].length);
};

const addStep = (line: string, reader: Reader): void => {
  reader.hasHeading &&= reader.section === 'steps';
  reader.section = 'steps';
  reader.hasNumberedSteps ||= removeListNumber(line) !== line;
  const steps = line.split(/^\d/.test(line) ? /(?<=[.!]) (?=\d{1,2}[.)-] ?\D)| (?=\d\) )/ : '\n');
  reader.steps.push(
    ...steps
      .map((step) => removeListNumber(step).replace(patterns.STEP_NUMBER_PATTERN, ''))
      .filter(Boolean),
  );
};

const addLines = (line: string, reader: Reader): void => {
  if (reader.section === 'intro') reader.section = 'ingredients';
  reader.lines.push(...reader.parseLines(line));
};

const readIntro = (line: string, reader: Reader): void => {
  const minutes = /[a-z]/i.test(line) && parseMinutes(line);
  if (minutes) {
    reader.minutesByLabel.set('total', minutes);
    return;
  }
  const listIntro = patterns.LIST_INTRO_PATTERN.exec(line);
  if (listIntro) {
    reader.title ||= findTitle(line.slice(0, listIntro.index));
    addLines(line.slice(listIntro.index + listIntro[0].length), reader);
    return;
  }
  // A dish may be named after its foods: "Riz et haricots" is a title, but "2 kg de riz" is not.
  const lines = reader.parseLines(line);
  const mayBeTitle =
    !reader.title && lines.length <= 2 && lines.every(({ quantity }) => quantity === null);
  const title = reader.title && !patterns.TITLE_LABEL_PATTERN.test(line) ? '' : findTitle(line);
  if (!mayBeTitle && isFoodList(line, reader)) addLines(line, reader);
  else if (title) reader.title = title;
  else if (
    reader.title &&
    startsWithInstruction(removeListNumber(line)) &&
    !/^(?:je|i|we|tu|you|on)\b/i.test(line)
  )
    addStep(line, reader);
  else reader.skippedTexts.push(line);
};

const readIngredient = (line: string, reader: Reader, hasStepHeading: boolean): void => {
  const text = removeListNumber(line);
  const mainClause = text.replace(/\(.*/, '');
  const isSentence =
    mainClause
      .split(', ', 2)
      .some(
        (clause) => startsWithInstruction(clause) || patterns.VERB_OBJECT_PATTERN.test(clause),
      ) || splitWords(mainClause).length > MAX_FOOD_WORD_COUNT;
  if (patterns.STEP_NUMBER_PATTERN.test(line)) addStep(line, reader);
  else if (isFoodList(text, reader)) addLines(line, reader);
  else if (isChatter(text)) reader.skippedTexts.push(line);
  else if (isSentence && !hasStepHeading && !/^[\d¼-¾]/.test(text)) addStep(line, reader);
  else addLines(line, reader);
};

const readStep = (line: string, reader: Reader): void => {
  const continuesStep =
    patterns.TIP_PATTERN.test(line) || (reader.hasNumberedSteps && !/^\d/.test(line));
  const isForgottenFood =
    !reader.hasHeading &&
    reader.parseLines(line).every(({ key }) => key !== null) &&
    !startsWithInstruction(removeListNumber(line));
  if (isChatter(line)) reader.skippedTexts.push(line);
  else if (isForgottenFood) addLines(line, reader);
  else if (continuesStep && reader.steps.length > 0)
    reader.steps.push(`${reader.steps.pop()} ${line}`);
  else addStep(line, reader);
};

/** A line may run on from the title to the ingredients and the steps, so it is read by sentence. */
const readLine = (fullLine: string, reader: Reader, hasStepHeading: boolean): void => {
  const sentences = splitSentences(fullLine);
  for (const [index, sentence] of sentences.entries()) {
    const wasInSteps = reader.section === 'steps';
    const line = extractHeading(
      extractFacts(wasInSteps ? sentences.slice(index).join(' ') : sentence, reader),
      reader,
    );
    const isSubheading =
      patterns.SUBHEADING_PATTERN.test(line) && (reader.section !== 'intro' || reader.title !== '');
    const stepCount = reader.steps.length;

    if (line === '' || isSubheading) {
      if (wasInSteps) return;
      continue;
    }
    if (reader.section === 'intro') readIntro(line, reader);
    else if (reader.section === 'ingredients') readIngredient(line, reader, hasStepHeading);
    else readStep(line, reader);

    if (wasInSteps) return;
    if (reader.steps.length > stepCount) {
      // The line's first step takes the rest of the line with it.
      reader.steps.length = stepCount;
      addStep([line, ...sentences.slice(index + 1)].join(' '), reader);
      return;
    }
  }
};

/** A method written as one paragraph gets a step per sentence. */
const listSteps = ({ steps }: Reader): string[] =>
  (steps.length === 1
    ? steps.flatMap(splitSentences).filter((step) => !isChatter(step))
    : steps
  ).flatMap(splitLongStep);

const getMinutes = ({ minutesByLabel, steps }: Reader): number | null =>
  minutesByLabel.get('total') ||
  sum([...minutesByLabel.values()]) ||
  Math.round(
    sum(
      steps.flatMap((step) => findDurations(step)).filter((minutes) => minutes <= MAX_STEP_MINUTES),
    ),
  ) ||
  null;

/** A "gâteau de haricots" is no dessert, which its onion or its fish shows. */
const findDishType = (
  { title, lines }: Reader,
  { ingredientsByKey }: Dictionary,
): DishType | null => {
  const isSavoury = lines.some(({ key }) => {
    const ingredient = ingredientsByKey.get(key ?? '');
    return (
      ingredient?.category === 'meat_fish' ||
      ingredient?.families.some((family) => SAVOURY_FAMILIES.includes(family))
    );
  });
  if (isSavoury) return null;
  return DISH_TYPES.find((type) => patterns.DISH_TYPE_PATTERNS[type]?.test(title)) ?? null;
};

/** Reads a whole recipe as it comes from a messaging app, a note or a page, with or without headings. */
export const parseRecipeMessage = (
  text: string,
  dictionary: Dictionary,
  locale: Locale,
): ParsedMessage | { refusal: MessageRefusal } => {
  if (text.length > MAX_PASTED_LENGTH) return { refusal: 'too_long' };
  const reader: Reader = {
    title: '',
    servings: null,
    lines: [],
    steps: [],
    skippedTexts: [],
    section: 'intro',
    hasHeading: false,
    hasNumberedSteps: false,
    minutesByLabel: new Map(),
    parseLines: (line) => parseIngredientLines(line, dictionary, locale),
  };
  const messageLines = splitMessage(text);
  if (messageLines.flatMap(splitSentences).length > MAX_SENTENCE_COUNT)
    return { refusal: 'too_long' };
  const stepHeadingIndex = findLastIndex(messageLines, (line) =>
    patterns.STEP_HEADING_PATTERN.test(line.replace(patterns.TIME_PATTERN, '')),
  );
  for (const [index, line] of messageLines.entries())
    readLine(line, reader, index < stepHeadingIndex);

  const { title, servings, lines, skippedTexts } = reader;
  const steps = listSteps(reader);
  if (lines.length + steps.length === 0) return { refusal: 'no_recipe' };
  const isTooLong =
    lines.length > RECIPE_LIMITS.lineCount ||
    steps.length > RECIPE_LIMITS.stepCount ||
    title.length > RECIPE_LIMITS.titleLength ||
    lines.some(
      (line) => (line.text ?? line.note?.[locale] ?? '').length > RECIPE_LIMITS.textLength,
    );
  if (isTooLong) return { refusal: 'too_long' };
  const dishType = findDishType(reader, dictionary);
  return {
    title,
    dishType,
    servings,
    minutes: getMinutes({ ...reader, steps }),
    lines,
    steps,
    skippedTexts,
  };
};
