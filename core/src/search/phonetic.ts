import { normalizeText, stemWord } from '../text';

/**
 * French, English and African orthographies write the same sounds differently: "thiéb", "tiep",
 * "tchep" and "ceeb" are one Wolof word. The rules run in order.
 */
const SOUND_RULES: [RegExp, string][] = [
  [/^c(?=ee|er[e]$|aa|uu)/gm, 'ch'],
  [/(thi|tchi|ti)(?=[aeou])|tch|sh|ch/g, 'C'],
  [/dj|di(?=[aeou])/g, 'j'],
  [/ph/g, 'f'],
  [/gn/g, 'ny'],
  [/gu(?=[ei])|gh/g, 'g'],
  [/c(?=[eiy])/g, 's'],
  [/ck|kh|qu|[cq]/g, 'k'],
  [/eau|au/g, 'o'],
  [/ou|oo|w/g, 'u'],
  [/y/g, 'i'],
  [/h/g, ''],
  [/(.)\1+/g, '$1'],
  [/(...)e$/gm, '$1'],
  [/(..)p$/gm, '$1b'],
];

/** Takes stems, one a line: a pass per rule over many stems costs far less than a pass per stem. */
export const applySoundRules = (stems: string): string =>
  SOUND_RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), stems);

/** Maps the spellings of one word to the same key. */
export const toPhoneticKey = (word: string): string =>
  applySoundRules(stemWord(normalizeText(word)));
