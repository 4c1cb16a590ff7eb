import { splitAsciiWords, stemWord } from '../../text';
import { listClassPairs, listLetterGrams, listWordGrams } from '../classifier';

const MIN_PREFIX_LENGTH = 3;

/** `wordClasses` maps a class to its words, where `word*` is a prefix. */
export const createEmergencyFeatureExtractor = (
  wordClasses: Record<string, string[]>,
): ((text: string) => string[]) => {
  const classesByWord = new Map(
    Object.entries(wordClasses).flatMap(([name, words]) =>
      words.map((word) => [stemWord(word), name.toUpperCase()] as const),
    ),
  );
  const findClass = (word: string): string | undefined => {
    let name = classesByWord.get(stemWord(word));
    for (let length = word.length; !name && length >= MIN_PREFIX_LENGTH; length -= 1)
      name = classesByWord.get(`${word.slice(0, length)}*`);
    return name;
  };
  return (text) => {
    const words = splitAsciiWords(text);
    const classes = words.map(findClass);
    return [
      ...listWordGrams(words.map(stemWord)),
      ...listWordGrams(words.map((word, index) => classes[index] ?? stemWord(word))),
      ...words.flatMap((word) => listLetterGrams(word)),
      ...listClassPairs(classes.flatMap((name) => name ?? [])),
    ];
  };
};
