const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 8;

/** An edit inserts, deletes or replaces a letter, or swaps two neighbours. */
const isWithinEdits = (first: string, second: string, maxEdits: number): boolean => {
  if (first === second) return true;
  if (maxEdits === 0 || Math.abs(first.length - second.length) > maxEdits) return false;
  let index = 0;
  while (first[index] === second[index]) index += 1;
  const matchesAfterSkip = (firstCount: number, secondCount: number): boolean =>
    isWithinEdits(first.slice(index + firstCount), second.slice(index + secondCount), maxEdits - 1);
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    (isSwap && matchesAfterSkip(2, 2)) ||
    matchesAfterSkip(1, 1) ||
    matchesAfterSkip(1, 0) ||
    matchesAfterSkip(0, 1)
  );
};

/** The first letter may be swapped but not replaced: "boison" is not "poison". */
export const isTypoOf = (typedWord: string, word: string): boolean =>
  (word[0] === typedWord[0] || word[0] === typedWord[1]) &&
  typedWord.length >= MIN_ONE_EDIT_LENGTH &&
  isWithinEdits(typedWord, word, typedWord.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1);
