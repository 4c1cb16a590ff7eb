import type { Ingredient } from '../../schemas/dictionary';
import { listTypicalMembers } from '../language/foods';
import { findServingCount } from '../language/numbers';
import { createPhraseMatcher, listVocabularyEntries } from '../language/phrase-matcher';
import { formatName } from '../texts/format';
import type { Reply, Turn } from '../turn';
import { MEASURE_PHRASES, MEASURES, type Measure } from '../vocabulary/measures';

/** What "flour" and "oil" mean when nothing more is said. */
const DEFAULT_MEMBER_KEYS = ['wheat_flour', 'sugar', 'vegetable_oil', 'fine_semolina'];

const ONE_WORDS = ['un', 'une', 'a', 'an', 'one'];

const measureMatcher = createPhraseMatcher(
  listVocabularyEntries(MEASURE_PHRASES, (measure) => measure),
);

interface Conversion {
  quantity: number;
  source: Measure;
  target: Measure;
}

const isNumber = (token: string | undefined): boolean => /^\d+$/.test(token ?? '');

/** "A spoon of oil in ml" has no digit: its article is the quantity. */
const replaceArticleWithDigit = (tokens: string[]): string[] => {
  if (tokens.some(isNumber)) return tokens;
  const measure = measureMatcher
    .splitTokens(tokens)
    .find(({ start, value }) => value && ONE_WORDS.includes(tokens[start - 1] ?? ''));
  return tokens.map((token, index) => (index + 1 === measure?.start ? '1' : token));
};

const findConversion = (tokens: string[]): Conversion | undefined => {
  // The tokeniser splits "1/2" and "1,5" into two numbers, which must not be read as 2 or 5.
  const isFraction = tokens.some((token) => /^(demie?|half|quarts?|quarters?)$/.test(token));
  if (isFraction || tokens.filter(isNumber).length !== 1) return undefined;
  const measures = measureMatcher.splitTokens(tokens).filter(({ value }) => value);
  const source = measures.find(({ start }) => isNumber(tokens[start - 1]));
  const target = measures.find(({ value }) => value !== source?.value);
  if (!source?.value || !target?.value) return undefined;
  return { quantity: Number(tokens[source.start - 1]), source: source.value, target: target.value };
};

const getGramsPerMillilitre = ({ grams }: Ingredient): number | undefined =>
  grams.ml ??
  (grams.tbsp && grams.tbsp / MEASURES.tbsp.size) ??
  (grams.tsp && grams.tsp / MEASURES.tsp.size);

/** A density is approximate, so "7.9 spoons" would be false precision. */
const roundEstimate = (estimate: number): number =>
  Number(estimate.toPrecision(estimate >= 5 && estimate < 10 ? 1 : 2));

/** Converts "100 g of sugar in spoons". Between weight and volume it needs the food's density. */
export const answerConversion = (turn: Turn): Reply | undefined => {
  const { message, texts } = turn;
  const conversion = findConversion(replaceArticleWithDigit(message.tokens));
  // Two foods make a ratio ("water for 2 cups of rice"), and a number of people a portion.
  if (!conversion || message.foods.length > 1 || findServingCount(message.tokens) !== null)
    return undefined;
  const formatMeasure = (quantity: number, measure: Measure): string => {
    const [singular, plural = singular] = texts.measures[measure];
    return `${String(quantity).replace('.', texts.decimalSeparator)} ${quantity > 1 ? plural : singular}`;
  };
  const source = MEASURES[conversion.source];
  const target = MEASURES[conversion.target];
  const sourceText = formatMeasure(conversion.quantity, conversion.source);
  const quantity = (conversion.quantity * source.size) / target.size;
  if (source.isWeight === target.isWeight) {
    const targetText = formatMeasure(Number(quantity.toPrecision(3)), conversion.target);
    return { kind: 'knowledge', text: texts.conversion(sourceText, targetText) };
  }
  const members = message.foods.flatMap(listTypicalMembers);
  const ingredient = members.find(
    ({ key }) => members.length === 1 || DEFAULT_MEMBER_KEYS.includes(key),
  );
  const density = ingredient && getGramsPerMillilitre(ingredient);
  if (!ingredient || !density) return undefined;
  const estimate = source.isWeight ? quantity / density : quantity * density;
  const targetText = formatMeasure(roundEstimate(estimate), conversion.target);
  return {
    kind: 'knowledge',
    text: texts.foodConversion(formatName(ingredient.name, turn), sourceText, targetText),
  };
};
