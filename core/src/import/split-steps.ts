import { RECIPE_LIMITS } from '../editor/limits';

/** Not after a list number or an abbreviated unit: "1. Laver", "2 c. à s. d'huile". */
const SENTENCE_BREAK_PATTERN =
  /(?<=[.!?])(?<!(?:^|[.!:] )\d{1,2}\.|(?:^|[ .\d])(?:[a-gi-zà]|cuil|cuill|tbsp|tsp|oz|lbs?|pcs|env|approx|pers|càs|càc)\.) +(?!d ?['’]|de |of )/i;

export const splitSentences = (text: string): string[] => text.split(SENTENCE_BREAK_PATTERN);

/** Cuts a step that is too long to store, after a sentence where it can and else between words. */
export const splitLongStep = (step: string): string[] => {
  const parts: string[] = [];
  let start = 0;
  while (step.length - start > RECIPE_LIMITS.textLength) {
    const window = step.slice(start, start + RECIPE_LIMITS.textLength);
    const length = window.lastIndexOf('. ') + 1 || window.lastIndexOf(' ') + 1 || window.length;
    parts.push(window.slice(0, length).trim());
    start += length;
  }
  return [...parts, step.slice(start).trim()];
};
