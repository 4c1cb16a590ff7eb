import { splitWords, stemWord } from '../../text';

/** The match keys of the words of `texts`. */
export const createWordSet = (...texts: string[]): ReadonlySet<string> =>
  new Set(texts.flatMap(splitWords).map(stemWord));
