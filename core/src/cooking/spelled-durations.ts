// biome-ignore format: a lookup table reads better as a paragraph
const SMALL_NUMBERS: Record<string, number> = {
  un: 1, une: 1, deux: 2, trois: 3, quatre: 4, cinq: 5, six: 6, sept: 7, huit: 8, neuf: 9, dix: 10,
  onze: 11, douze: 12, treize: 13, quatorze: 14, quinze: 15, seize: 16, one: 1, two: 2, three: 3,
  four: 4, five: 5, seven: 7, eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12, thirteen: 13,
  fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17, eighteen: 18, nineteen: 19, dizaine: 10,
  douzaine: 12, quinzaine: 15, vingtaine: 20, trentaine: 30, quarantaine: 40, cinquantaine: 50,
};
// biome-ignore format: a lookup table reads better as a paragraph
const TENS: Record<string, number> = {
  vingt: 20, trente: 30, quarante: 40, cinquante: 50, soixante: 60, quatrevingt: 80, twenty: 20,
  thirty: 30, forty: 40, fourty: 40, fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90,
};
const NUMBERS: Record<string, number> = { ...SMALL_NUMBERS, ...TENS, cent: 100 };

const BELOW_TWENTY = `dix[- ](?:sept|huit|neuf)|${Object.keys(SMALL_NUMBERS).join('|')}`;
const FROM_TWENTY = `(?:${Object.keys(TENS).join('|')})(?:[- ](?:et[- ](?:une?|onze)|${BELOW_TWENTY}))?`;
const NUMBER_PATTERN = new RegExp(`\\b(?:cent[- ])?(?:${FROM_TWENTY}|${BELOW_TWENTY})\\b`, 'g');

/** "Dix bonnes minutes", "5 more minutes", "une dizaine de minutes". */
const FILLER_PATTERN =
  / (?:(?:bon(?:ne)?s?|pe?tite?s?|p'tite?s?|gros(?:ses?)?|longues?|autres?|(?:premi|derni)eres|toutes?|odd|more|further|extra|additional|good|full|whole|solid|short|final|or so) ){1,2}(?=min|mn|sec|heure|hour|hr|quart|demi|half)/g;

/** The rules run in order, on text whose numbers are already digits. */
const IDIOM_RULES: [RegExp, string][] = [
  [/\b(?:min+[iu]{1,2}t+e?|minite|munite)(?=s?\b)/g, 'minute'],
  [/\ba couple (?:of )?(?=min|hour)/g, '2 '],
  [/(?:^| )\.(?=\d)/g, ' 0.'],
  [/(\d)\+(?= ?[hms])/g, '$1'],
  [/\b1 (?:heure|h) moins (?:le|1) quart/g, '45 min'],
  [/(\d) (?:de |d')(?=minute|seconde|heure|min\b|mn\b)/g, '$1 '],
  [/\b(?:1[- ]|a |another )?half[- ](?:of )?(?:an?[- ])?(?=hour|hr|min)/g, '1/2 '],
  [/\b(?:1 )?demie?[- ]?(?=heure|h\b|min)/g, '1/2 '],
  [/\b3[- ]quart(?:er)?s?[- ](?:d' ?|d |of an |of )?(?=heure|hour|h\b)/g, '3/4 '],
  [/\b(?:1[- ]|a )?quart(?:er)?[- ](?:d' ?|d ?|of an |of )?(?=heure|hour|h\b)/g, '1/4 '],
  [/(\/\d) ?(?:d' ?|d |(?:of )?an? )(?=h|min)/g, '$1 '],
  [/\b(?:an?|another) (?=(?:hour|hr|minute|min)\b)/g, '1 '],
  [/ ?(?:\bet demie?|[- ](?:and|&)[- ](?:a[- ]|1[- ])?half)\b(?! (?:the|of|an?)\b)/g, ' 1/2'],
  [/ (?:et (?:1 )?quart|1 quart|and a quarter)\b/g, ' 1/4'],
  [/ (?:et |and )?3[- ]quart(?:er)?s?\b/g, ' 3/4'],
  [/(\d) (?:et|and|&) (?=\d\/\d)/g, '$1 '],
  // A range typed with no dash: "10 15 min".
  [
    /(?<![\dh/] ?|(?:en|in|into|th\.?|thermostat|a|at|mark) )\b(5|[1-4][05]) (?=[1-5][05] ?m(?:in|n))/g,
    '$1-',
  ],
  // A later duration leaves out its unit: "25 min, then 15 more".
  [
    /(?<=\d ?m(?:in|n)[^.;\d]{1,70})(?:(?<=(?:another|encore|further|dough for|rest for|cook for|simmer for) )\d{1,2}(?= ?(?:[.,;!]|$))|\d{1,2}(?= (?:more|de plus) ?(?:[.,;!]|$)| (?:on the other|de l'autre|sur l'autre)))/g,
    '$& min',
  ],
];

const sumNumberWords = (phrase: string): string =>
  String(phrase.split(/[- ]/).reduce((total, word) => total + (NUMBERS[word] ?? 0), 0));

/** Folds case, accents and typographic characters. Unlike `normalizeText`, it keeps punctuation. */
export const foldDurationText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f*_]/g, '')
    .replace(/[’‘`´′]/g, "'")
    .replace(/[\u2010-\u2015−]/g, '-')
    .replaceAll('½', ' 1/2')
    .replaceAll('¼', ' 1/4')
    .replaceAll('¾', ' 3/4')
    .replaceAll('\n', ' ; ')
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?[/⁄] ?(?=\d)/g, '$1/');

/** Folds the text and writes its durations in digits: "Une heure et demie" becomes "1 heure 1/2". */
export const convertSpelledDurations = (text: string): string => {
  const digitText = foldDurationText(text)
    .replace(/\b(deux),? (?=trois )|\b(trois),? (?=quatre )/g, '$1$2-')
    .replace(/\bquatre[- ]vingts?/g, 'quatrevingt')
    // These are not part of an amount: "au four", "thermostat 6 1/2 heure", "une 1/2 heure".
    .replace(
      /\b(?:au|le|du) four\b|\bfour(?= th| a \d{3})|\b(?:une?|four|th\.? \d|thermostat \d)(?= \d)/g,
      '',
    )
    .replaceAll('  ', ' ')
    .replace(FILLER_PATTERN, ' ')
    .replace(NUMBER_PATTERN, sumNumberWords);
  return IDIOM_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    digitText,
  );
};
