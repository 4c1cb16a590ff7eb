import type { Dictionary } from '../../dictionary';
import type { Ingredient } from '../../schemas/dictionary';
import { ASIDE_OPENERS } from './aside-words';
import { CONNECTORS, findNames, type NameSpan, type Token, tokenize } from './find-names';
import {
  ALTERNATIVE_WORDS,
  isDescriptiveWord,
  isModifierOf,
  MODIFIER_WORDS,
  PREPARATION_WORDS,
  PREPOSITIONS,
  SHAPE_PREPOSITIONS,
} from './vocabulary';

export interface NameMatch {
  ingredient: Ingredient;
  /** The match key of the name as it was written. */
  nameKey: string;
  /** The text on each side of the name. */
  before: string;
  after: string;
}

interface Description {
  text: string;
  tokens: Token[];
  names: NameSpan[];
  dictionary: Dictionary;
}

const MEASURE_KEY_PATTERN = /^[\d_]*\d(k?g|[mc]?l|[cm]m|oz|lbs?|h)?$/;
const PURPOSE_PATTERN = /\b(?:pour|for|as) (?:la |les? |the |l['’])?$/i;
/** What follows is not in the dish: "no sugar added", "washed with lime". */
const ABSENCE_PATTERN =
  /\b(?:sans|ni|pas d[eu'’]|pas (?:le|la|les)|no|not|without|instead of|au lieu d[eu'’]|place d[eu'’](?: la)?) ?$/i;
const WASHING_PATTERN =
  /\b(?:lav|rinc|nettoy|tremp|wash|rins|clean|soak)\S* (?:\S+ ){1,3}(?:l['’])?$/i;
/** Bounds the work on a line that is a long list of foods. */
const MAX_CANDIDATE_COUNT = 8;

const getNameKey = ({ first, last }: NameSpan, tokens: Token[]): string =>
  tokens
    .slice(first, last + 1)
    .map(({ key }) => key)
    .join(' ');

const addsNoTag = (other: Ingredient, ingredient: Ingredient): boolean =>
  other.contains.every((tag) => ingredient.contains.includes(tag));

const isSameKind = (other: Ingredient, ingredient: Ingredient): boolean =>
  ingredient.components.includes(other.key) ||
  (other.category === ingredient.category &&
    other.families.some((family) => ingredient.families.includes(family)));

/** In "chicken or vegetable stock", the first food is not chicken. */
const sharesHeadNoun = (
  name: NameSpan,
  other: NameSpan,
  { tokens, dictionary }: Description,
): boolean => {
  if (other.first === other.last || !tokens.some(({ key }) => key === 'or')) return false;
  const compoundKey = `${getNameKey(name, tokens)} ${tokens[other.last]?.key}`;
  const compound = dictionary.ingredientsByName.get(compoundKey);
  return compound
    ? compound !== name.ingredient
    : name.first === name.last && other.ingredient.category !== name.ingredient.category;
};

const isPrefixExplained = ({ ingredient, first }: NameSpan, { tokens }: Description): boolean =>
  tokens
    .slice(0, first)
    .every(({ key }) => key !== 'pas' && (isModifierOf(key, ingredient) || CONNECTORS.has(key)));

/** True when the words after the name only say how it is prepared, or what may replace it. */
const isSuffixExplained = (name: NameSpan, description: Description): boolean => {
  const { text, tokens, names } = description;
  const { ingredient, last } = name;
  let [isInNote, isShape, isAlternative] = [false, false, false];
  let explainedIndex = last;

  for (const [index, { key, start }] of tokens.entries()) {
    if (index <= explainedIndex) continue;
    const gap = text.slice(tokens[index - 1]?.end, start);
    const startsClause = /[,;(:–—]| -/.test(gap);
    isShape =
      SHAPE_PREPOSITIONS.has(key) ||
      (isShape && !startsClause && !/^(?:et|and|avec|with|plu)$/.test(key));
    isAlternative =
      ALTERNATIVE_WORDS.has(key) || (isAlternative && !startsClause && !/^(?:et|and)$/.test(key));
    isInNote ||=
      startsClause ||
      isAlternative ||
      [PREPOSITIONS, MODIFIER_WORDS, ASIDE_OPENERS].some((words) => words.has(key));

    const other = names.find(({ first }) => first === index);
    const before = text.slice(tokens[last]?.end, start);
    const isPurpose = PURPOSE_PATTERN.test(before);
    const isMentionOnly = other
      ? ABSENCE_PATTERN.test(before) ||
        ((isPurpose || WASHING_PATTERN.test(before)) && addsNoTag(other.ingredient, ingredient))
      : isPurpose && !/\bas /i.test(before);
    const isInParentheses = text.lastIndexOf('(', start) > text.lastIndexOf(')', start);
    const isHarmlessFood =
      other &&
      addsNoTag(other.ingredient, ingredient) &&
      (isAlternative
        ? !sharesHeadNoun(name, other, description)
        : (other.ingredient === ingredient &&
            (isInParentheses || !/[\d,]/.test(text.slice(tokens[last]?.end, start)))) ||
          (isInParentheses && isSameKind(other.ingredient, ingredient)));
    if (isHarmlessFood || isMentionOnly) {
      explainedIndex = other?.last ?? index;
      continue;
    }
    // A word that is both a food and a note, such as "cube", is a food unless it gives a shape.
    const isListed =
      startsClause || isAlternative || /^(?:et|and|\d+)$/.test(tokens[index - 1]?.key ?? '');
    if (other && !isShape && (isListed || !isModifierOf(key, ingredient))) return false;

    if (PREPARATION_WORDS.has(key) && !isModifierOf(key, ingredient) && !isPurpose) return false;

    const isNoteWord =
      isDescriptiveWord(key) ||
      MEASURE_KEY_PATTERN.test(key) ||
      /^(?:[¼-¾%&]|\+(?! ?\d))(?:[ ,)]|$)/.test(text.slice(start));
    if (!isModifierOf(key, ingredient) && !CONNECTORS.has(key) && !(isInNote && isNoteWord)) {
      // "1 poulet de 1,5 kg": a weight opens a note.
      if (!/^[\d.,]+ ?(?:k?g|gr|[mc]?l|lbs?|oz)\b/i.test(text.slice(start))) return false;
      isInNote = true;
    }
  }
  return true;
};

const listExplainedNames = (text: string, dictionary: Dictionary): NameMatch[] => {
  const tokens = tokenize(text, dictionary);
  const names = findNames(text, tokens, dictionary);
  const description = { text, tokens, names, dictionary };
  return (
    names
      .slice(0, MAX_CANDIDATE_COUNT)
      .filter(
        (name) => isPrefixExplained(name, description) && isSuffixExplained(name, description),
      )
      .map((name) => ({
        ingredient: name.ingredient,
        nameKey: getNameKey(name, tokens),
        before: text.slice(0, tokens[name.first]?.start),
        after: text.slice(tokens[name.last]?.end),
      }))
      // "Fish, tilapia" and "pepper and chilli" are two foods, though "fish" may describe a tilapia.
      .filter(
        ({ before }) =>
          !/(?:, | et | and |\()$/i.test(before) || !names.some(({ first }) => first === 0),
      )
  );
};

/** Bring together the words of a name that a line sets apart. */
const NAME_REWRITES: [RegExp, string][] = [
  // "chicken or vegetable stock"
  [
    /\b([a-z]+) (\(?or [a-z]+\)? (stock|broth|oil|flour|vinegar|wine|milk|powder|leaves))\b/i,
    '$1 $3 $2',
  ],
  // "coriander, ground"
  [/^([a-z ]+), (ground|dried|smoked|canned|tinned|cooked)\b/i, '$2 $1'],
  [/^([a-z ]+) \((ground|dried|dry|smoked|canned|tinned|cooked)\)/i, '$2 $1'],
];

/** The names that account for every word of `text`, the longest first: "peanut butter", not "butter". */
export const matchIngredients = (text: string, dictionary: Dictionary): NameMatch[] => {
  const matches = listExplainedNames(text, dictionary);
  const rewritten = NAME_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return matches.length > 0 || rewritten === text
    ? matches
    : listExplainedNames(rewritten, dictionary);
};
