import type { Unit } from '../../schemas/common';
import { trimPunctuation } from './clean-text';
import { NUMBER_SOURCE, parseWrittenNumber } from './parse-number';
import { applyUnit, UNIT_SOURCE, WORD_END_SOURCE } from './unit-spellings';

export interface ParsedAmount {
  quantity: number | null;
  unit: Unit;
  /** The unit as it was written; empty when the line has none. */
  unitText: string;
  /** What qualifies the amount: a range ("2–3", read as its lower bound), a size or a price. */
  notes: string[];
  /** The rest of the line. */
  description: string;
}

const SIZE_SOURCE =
  '(?:(?:very |très )?(?:petite?|grande?|gros(?:se)?|bon(?:ne)?|beaux?|belle|fine|tiny|small|medium|large|big|heaped|heaping|level|full|generous|good|scant|rounded|thin|thick|fat|fresh|whole)s?(?:[ -]sized?)?)';
const PACK_SIZE_SOURCE = String.raw`\(\d[^()]{0,30}\)|(?:[x×] ?|(?<= )(?=[^ ]+(?: [^ ]+)? (?:can|tin|jar|pack|bag|box)))\d[\d.,]{0,5}[ -]?(?:k?g|ml|oz|ounces?)\b\.?`;
const HALF_SOURCE = ' (?:et demie?|(?:and|&|n) (?:a )?half)';

const AMOUNT_PATTERN = new RegExp(
  [
    `(?<![a-zà-öø-ÿœ\\d/])(?:[x×] ?)?(${NUMBER_SOURCE})(${HALF_SOURCE})?`,
    `(?:(?: ?[-–] ?| (?:to|or|ou|[àa]) )(${NUMBER_SOURCE}))?`,
    `(?: ?(${PACK_SIZE_SOURCE})| ?[x×](?= |$))?`,
    `(?:(?: (?:of an?|of|an?|de)(?= ))?[ -]?(?:(${SIZE_SOURCE}) )??(${UNIT_SOURCE})${WORD_END_SOURCE}\\.?`,
    `(?:(${HALF_SOURCE}| (?:1/2|½)(?= d|$))|(?<=kg|kilos?) ?(\\d{3})(?: ?gr?\\b)?)?)?`,
  ].join(''),
  'gi',
);

/** Rewrites, in order, the phrasings that `AMOUNT_PATTERN` does not read. */
const REWRITES: [RegExp, string][] = [
  [/\((?:s|es|x|e)\)/g, ''],
  [/\b(\d)l(5|25)\b/i, '$1.$2 l'],
  [/^(\d|une?) ([a-zà-ÿœ]+) et demie?$/i, '$1 et demi $2'],
  // Before a plural, "2/3" is two or three.
  [
    /^(2(?=\/3)|3(?=\/4)|4|5(?=\/6))\/(\d)(?= (?!cups|tsps|tbsps|[a-z]*spoons|pounds|sticks)[a-zà-ÿœ]{3,}s\b)/i,
    '$1-$2',
  ],
  [
    /^(?:(?:et|and|avec|with|plus|aussi|also|then|puis|(?:il (?:te |vous )?)?faut|(?:tu |vous )?(?:r?ajoute|met|mette|prend|prene|ach[eè]te)[sz]?|n['’ ]?oublie pas|add|get|buy|put|use|maybe|you(?:['’]ll| will)? need|environ|about|around|approx\.?|approximately|like|just|juste|au moins|at least|[àa] peu pr[èe]s|scant) )+/i,
    '',
  ],
  [
    /^(?:le |the )?((?:jus|juice|zeste?)(?: (?:et|and) (?:le )?(?:jus|juice|zeste?))?) (?:de |d['’]|of |from )?((?:[\d¼-¾]|(?:une?|deux|trois|an?|one|two|three|half) ).*)/i,
    '$2, $1',
  ],
  [
    new RegExp(
      `^(?=(?:${SIZE_SOURCE} )?(?:pinch|pincée|handful|poignée|bunch|dash|splash|drizzle|knob|sprig|thumb)[ -])`,
      'i',
    ),
    '1 ',
  ],
  [/(?<=(?:bris|cass)[ée])(?= (?:1|2|une|deux) fois)/i, ','],
  [/^(?:1|one|an?) (?=\d[ -]inch)/i, ''],
  [/(?<=\d) ?T(?= [a-z])/, ' tbsp'],
  [/([a-zé]{3})(?=\d+ ?(?:k?g|[cm]?l)\b)(?<!kilo)/i, '$1 '],
];

const VAGUE_AMOUNT_PATTERN =
  /^(?:(?:un|1) (?:tout )?(?:petit )?peu|peu|quelques?|beaucoup|assez|plusieurs|un soupçon|un chou[iï]a|(?:a )?little(?: bit)?|(?:an? )?(?:tiny |small )?bit|a touch|(?:a )?few|a lot|lots|some|plenty|enough|several|a sprinkle|(?:a )?small (?:quantity|amount)|small small) /i;
const PRICE_PATTERN =
  /(?:(?:pour|for|de|ya) )?(?:\b\d{1,6}(?:[ ,.]\d{3})? ?(?:f ?cfa|cfa|francs?|frs?|f|naira|cedis?|gh[sc]|bob|ksh|shillings?|dirhams?|dhs?|gnf|fg|fc|da|tsh|ugx)\b|(?:(?:gh)?[₦₵€£$]|#(?=\d{3})|\b(?:n|ksh ?|gh[sc]? ?))\d{1,6}(?:[,.]\d{1,3})?k?|\d{1,3}(?:[,.]\d\d?)? ?(?:€|euros?))(?: worth| own)?/i;
const ARTICLE_PATTERN =
  /^(?:de la |de l['’ ]|[dl]['’ ] ?(?:une? )?|(?:de|du|des|les?|la|of an?|of the|of|an?|the) )/i;
/** After these words, a number is a cut, a grade or a number of guests. */
const NON_AMOUNT_PREFIX_PATTERN = /(?:^| )(?:en|in|into|pour|for|[àa]|at|to|type|n°|ou|or) $/i;
/** After a number with no unit, these show that it is no count. A lone "c." is a cup or a spoon. */
const NON_COUNT_SUFFIX_PATTERN =
  /^(?: ?(?:[%°"/]|(?:c|t|h|mm|mg|mn|mins?|minutes?|heures?|hours?|jours?|days?|nuit|fois|times|par|per|gal|gallons?)(?:[ .,)]|$))|[a-z]{1,2}\b(?![à-ÿœ]))/i;
const SECOND_NUMBER_PATTERN = new RegExp(`^(?:(?:plus|and|et|[+x]) ?)?${NUMBER_SOURCE}(?!%)`, 'i');
/** The same amount again: "200 g/7 oz", "1 cup (240 ml)", "1 boîte de 400 g". */
const EQUIVALENT_PATTERN = new RegExp(
  `^ ?(?:/ ?(${NUMBER_SOURCE} ?${UNIT_SOURCE}(?: \\d+ ?oz)?)${WORD_END_SOURCE}|\\(((?:about |environ )?[\\d¼-¾][^()]{0,20})\\)|(?:de|of) (\\d[\\d.,]{0,5} ?(?:k?g|gr|[mc]?l))\\b)`,
  'i',
);

const toDescription = (text: string): string =>
  trimPunctuation(text.replace(/ +/g, ' ')).replace(ARTICLE_PATTERN, '');

const isAmount = ({
  0: matched,
  1: number = '',
  6: unitText,
  index,
  input,
}: RegExpExecArray): boolean => {
  if (index === 0) return true;
  const before = input.slice(0, index);
  if (NON_AMOUNT_PREFIX_PATTERN.test(before)) return false;
  if (unitText) return !/^(?:cm|inch)/i.test(unitText) || !/ (?:en|in|into) /.test(before);
  const after = input.slice(index + matched.length);
  if (/ (?:de|of) $/i.test(before) || NON_COUNT_SUFFIX_PATTERN.test(after)) return false;
  return /[\d¼-¾⅓-⅞]/.test(number) || (after === '' && !/^an?$/i.test(number));
};

const readAmount = (match: RegExpExecArray): ParsedAmount | null => {
  const [matched, number = '', half, upperText, packSize, size, unitText = '', unitHalf, grams] =
    match;
  const before = match.input.slice(0, match.index);
  const after = match.input.slice(match.index + matched.length);
  const count = parseWrittenNumber(number);
  const upperBound = upperText === undefined ? undefined : parseWrittenNumber(upperText);
  if (!count || (upperBound !== undefined && (upperBound ?? 0) <= count)) return null;
  if (!unitText && NON_COUNT_SUFFIX_PATTERN.test(after)) return null;

  const equivalent = EQUIVALENT_PATTERN.exec(after);
  const rest = after.slice(equivalent?.[0].length);
  if (SECOND_NUMBER_PATTERN.test(toDescription(rest))) return null;

  const quantity = count + (half || unitHalf ? 0.5 : 0) + Number(grams ?? 0) / 1000;
  const range = upperBound && `${count}–${upperBound} ${unitText}`.trim();
  const notes = [
    range,
    packSize?.replace(/^[x×] ?|[()]/gi, ''),
    size,
    equivalent?.slice(1).find(Boolean),
  ];
  return {
    ...applyUnit(quantity, unitText && unitText + after),
    unitText,
    notes: notes.flatMap((note) => note || []),
    description: toDescription(
      before.replace(/[ :=–—-]+$/, '') + (before.endsWith('(') ? rest.trim() : rest),
    ),
  };
};

/** The index of each amount in a cleaned line, and of the character after it. */
export const listAmountSpans = (text: string): { start: number; end: number }[] =>
  [...text.matchAll(AMOUNT_PATTERN)]
    .filter(isAmount)
    .map(({ 0: matched, index }) => ({ start: index, end: index + matched.length }));

/**
 * Splits the amount from a cleaned line, wherever it stands. Returns `null` when the line has one
 * that cannot be read for sure.
 */
export const parseAmount = (line: string): ParsedAmount | null => {
  const rewritten = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    line,
  );
  const notes = [VAGUE_AMOUNT_PATTERN, PRICE_PATTERN].flatMap(
    (pattern) => pattern.exec(rewritten)?.[0].trim() ?? [],
  );
  const text = rewritten.replace(VAGUE_AMOUNT_PATTERN, '').replace(PRICE_PATTERN, '').trim();
  const match = [...text.matchAll(AMOUNT_PATTERN)].find(isAmount);
  if (!match) {
    return { quantity: null, unit: 'piece', unitText: '', notes, description: toDescription(text) };
  }
  const amount = readAmount(match);
  return amount && { ...amount, notes: [...amount.notes, ...notes] };
};
