import { normalizeText, stemWord } from '../text';

/**
 * French, English and African orthographies write the same sounds differently: "thiéb", "tiep",
 * "tchep" and "ceeb" are one Wolof word. The rules run in order.
 */
const SOUND_RULES: [RegExp, string][] = [
  [/^c(?=ee|er[e]$|aa|uu)/, 'ch'],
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
  [/(...)e$/, '$1'],
  [/(..)p$/, '$1b'],
];

/** Maps the spellings of one word to the same key. */
export const toPhoneticKey = (word: string): string =>
  SOUND_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    stemWord(normalizeText(word)),
  );
