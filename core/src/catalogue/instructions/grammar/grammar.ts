export type Activity = 'heat' | 'wait' | 'add' | 'prepare';

/** How one language words a method. The patterns read text without accents. */
export interface Grammar {
  boundary: RegExp;
  /** In order of precedence: "soak in boiling water" is a wait. */
  activities: [Activity, RegExp][];
  /** Words that look like verbs and are not the clause's action: "until they rise", "the rest". */
  nonAction: RegExp;
  /** Captures the first words of "the onions" in "fry the onions"; "fry them" has no such object. */
  object: RegExp;
  /** Captures "the leaves" in "add the leaves to the beef". */
  addition: RegExp;
  /** Stands for the food at hand: "add them". */
  pronoun: RegExp;
  /** Takes the food at hand out of its pot. */
  removal: RegExp;
  setAside: RegExp;
  otherPot: RegExp;
  /** What a food is called once it has been mixed or shaped. */
  preparation: RegExp;
  /** The end of a time that another clause gives: "for the last 3 min". */
  finalTime: RegExp;
  /** Any other time inside one that another clause gives: "every 5 min". */
  overlappingTime: RegExp;
  perSide: RegExp;
  parallelStep: RegExp;
}

export const listAlternatives = (words: string): string =>
  words.trim().split(/\s+/).join('|').replace(/_/g, ' ');
