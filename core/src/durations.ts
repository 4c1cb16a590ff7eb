import { convertSpelledDurations, foldDurationText } from './cooking/spelled-durations';

interface Duration {
  /** Of a range, the lower bound. */
  seconds: number;
  /** The first and last units, as they are written. */
  unit: string;
  lastUnit: string;
  isRange: boolean;
  start: number;
  end: number;
}

/** The nearest text of the same sentence, on each side of a duration. */
interface Context {
  before: string;
  after: string;
}

const HOUR_SECONDS = 3600;
/** Below this, the unit is another word: "une seconde fois", "2 secs". */
const MIN_TIMER_SECONDS = 3;
export const MAX_TIMER_SECONDS = 72 * HOUR_SECONDS;
/** Bounds the text that the context patterns read, which keeps the parser linear. */
const CONTEXT_LENGTH = 70;

/** "3/4 h" is a fraction, but "3/4 min" means three or four. */
const NUMBER = String.raw`(?:\d{1,2}[ -])?(?:1/[234]|3/4(?! ?m))|\d{1,4}(?:[.,]\d{1,2})?`;
const UNIT = `heures?|hours?|hre?s?|h|minute?s?|mins?|mnt?s?|m(?!'| d| of)|seconde?s?|secs?|s(?!')`;
/** What follows a number that measures something else: "1 h 20 cl d'eau". */
const OTHER_MEASURE = String.raw`[\d/]|[.,]\d| ?(?:[°%]|(?:${UNIT}|[kmc]?[glm]|c|degre\w*|fois|times|pers\w*|cuill\w*|verres?|tasses?|cups?|litres?|tb?sp)\b)`;
/** Captures the amount, the unit, and a fraction or a number of the next smaller unit: "1 h 30". */
const DURATION_PATTERN = new RegExp(
  String.raw`(?<!\d|\d[:.,])(${NUMBER})[ -]?((?:${UNIT})(?![a-z])|(?<=\d)'(?![a-z']))` +
    String.raw`(?:(?: et(?= \d/))? ?([13]/[24]|[0-5]\d|\d(?=[.,;]|$))(?!${OTHER_MEASURE}))?`,
  'g',
);
const LOWER_BOUND_PATTERN = new RegExp(
  String.raw`(?:(?:entre|between) (${NUMBER}) (?:et|and) |(?<!\d)(${NUMBER})(?: ?[-/~] ?|,? voire |-? ?(?:a|to|ou|or)[ -]?))$`,
);
const SETTING_PATTERN =
  /\b(?:th|thermostat|mark|gas|etape|step|vitesse|speed|niveau|level|position|feu a|feu sur)\.? ?$/;
const RANGE_LINK_PATTERN =
  /^,? ?(?:[-/~]|a|to|ou|or|voire|(?:et |ou )?jusqu'a|(?:and |or )?up to) ?$/;
const SUM_LINK_PATTERN = /^ ?(?:(?:et|and|&) )?$/;

const CLOCK_SUFFIX_PATTERN = /^ ?(?:du matin|du soir|de l'apres|[ap]m\b)/;
const CLOCK_PREPOSITION_PATTERN = /(?:^|[ (])(?:a|vers|des|at|by|until|a partir de|alentours de) $/;
/** These also introduce durations ("pour 2 h"), so they mark a time of day only at a late hour. */
const LATE_CLOCK_PREFIX_PATTERN =
  /\b(?:pour|avant|apres|jusqu'a|entre|de|est|sera|soir|matin|demain|ici|rendez-vous|before) $/;
const MIN_LATE_HOUR = 5;
const WAIT_WORDS =
  'repos|tremp|marin|macer|ferment|mijot|cuisson|cuire|cuisez|sech|dessal|leve|infus|egoutt|refriger';
const WAIT_PREFIX_PATTERN = new RegExp(
  `\\b(?:${WAIT_WORDS})[^,]* (?:entre|de) $|minute(?:ur|rie) a $`,
);
const WAIT_SUFFIX_PATTERN = new RegExp(
  `^ (?:(?:de |d')(?:${WAIT_WORDS})|a feu|a \\d{3}|sur le feu|au frigo)`,
);

/** A frequency, a storage life or a past time. */
const NON_TIMER_PREFIX_PATTERN =
  /\b(?:(?:tou(?:te?)?s?|tt|ttes) les|chaque|every|evry|within|dans les|il y a) $|\b(?:se (?:conserve|garde)|keeps(?! its| the| warm| hot)|(?:will|can be) (?:keep|kept|stored))[^,]*$/;
/** A storage limit, or a dish's name: "this 30-minute curry". */
const DESCRIPTION_PREFIX_PATTERN =
  /\b(?:gard|conserv|keep|kept|stor)[^,]* (?:plus de|(?:more|longer) than) $|\b(?:this|our|my) $|\b(?:recette|plat|recipe|dish)(?: est| is)? (?:prete? en|ready in) $/;
/** An offset from another moment, a rate, or part of a food's name. */
const NON_TIMER_SUFFIX_PATTERN =
  /^ ?(?:(?:avant|de) la fin|(?:before|from) the end|ago\b|(?:par |per |\/ ?)(?:kilo|kg|livre|pound|lb|\d+ ?g)|noodles|steaks?\b|amount)/;

const getUnitSeconds = (unit: string): number => {
  if (unit.startsWith('h')) return HOUR_SECONDS;
  return unit.startsWith('s') ? 1 : 60;
};

/** Parses "2", "1,5", "1/2" or "1 1/2". */
const parseNumber = (text: string): number =>
  text.split(/[ -]/).reduce((total, part) => {
    const [numerator, denominator = 1] = part.replace(',', '.').split('/');
    return total + Number(numerator) / Number(denominator);
  }, 0);

const parseDuration = (match: RegExpExecArray): Duration => {
  const [text, amount = '', unit = '', remainder = '0'] = match;
  // "1.30 h" is an hour and a half.
  const [, whole = amount, part = remainder] = /^(\d+)[.,](15|30|45)$/.exec(amount) ?? [];
  const unitCount = parseNumber(whole) + parseNumber(part) / (part.includes('/') ? 1 : 60);
  return {
    seconds: Math.round(unitCount * getUnitSeconds(unit)),
    unit,
    lastUnit: unit,
    isRange: false,
    start: match.index,
    end: match.index + text.length,
  };
};

const getContext = ({ start, end }: Duration, text: string): Context => ({
  before: text
    .slice(Math.max(0, start - CONTEXT_LENGTH), start)
    .replace(/^.*[a-z)]{3} ?[.;!?] /, ''),
  after: text.slice(end, end + CONTEXT_LENGTH),
});

/** Extends "15 min" to "10 à 15 min". */
const includeLowerBound = (duration: Duration, text: string): Duration => {
  const { before } = getContext(duration, text);
  const match = LOWER_BOUND_PATTERN.exec(before);
  if (!match || SETTING_PATTERN.test(before.slice(0, match.index))) return duration;
  const seconds = Math.round(
    parseNumber(match[1] ?? match[2] ?? '') * getUnitSeconds(duration.unit),
  );
  if (seconds >= duration.seconds) return duration;
  return { ...duration, seconds, isRange: true, start: duration.start - match[0].length };
};

/** Joins "45 min à 1 h" or "1 h et 30 min". Returns `null` for two separate durations. */
const mergeDurations = (first: Duration, second: Duration, text: string): Duration | null => {
  const link = text.slice(first.end, second.start);
  // English also writes "1 hour, 15 minutes" and "1 hr. 30 min".
  const isSumLink =
    (SUM_LINK_PATTERN.test(link) || /^(?:hours?,|hrs?[.,]) $/.test(first.lastUnit + link)) &&
    !NON_TIMER_SUFFIX_PATTERN.test(getContext(second, text).after);
  if (isSumLink && second.seconds < getUnitSeconds(first.lastUnit)) {
    const seconds = first.isRange ? first.seconds : first.seconds + second.seconds;
    return { ...first, seconds, end: second.end, lastUnit: second.unit };
  }
  const isRangeLink =
    RANGE_LINK_PATTERN.test(link) ||
    (isSumLink && /\b(?:entre|between) $/.test(getContext(first, text).before));
  if (!isRangeLink || second.seconds <= first.seconds) return null;
  return { ...first, end: second.end, lastUnit: second.unit, isRange: true };
};

const parseDurations = (text: string): Duration[] => {
  const durations: Duration[] = [];
  for (const match of text.matchAll(DURATION_PATTERN)) {
    const duration = parseDuration(match);
    const previous = durations.at(-1);
    const merged = previous && mergeDurations(previous, duration, text);
    if (merged) durations.pop();
    durations.push(merged ?? includeLowerBound(duration, text));
  }
  return durations;
};

const isTimeOfDay = ({ seconds, unit }: Duration, { before, after }: Context): boolean => {
  if (!/^h(?:eures?)?$/.test(unit) || seconds >= 24 * HOUR_SECONDS) return false;
  if (CLOCK_SUFFIX_PATTERN.test(after)) return true;
  if (WAIT_PREFIX_PATTERN.test(before) || WAIT_SUFFIX_PATTERN.test(after)) return false;
  if (CLOCK_PREPOSITION_PATTERN.test(before)) return true;
  const isHeading = before === '' && /^ ?[:-]/.test(after);
  return (
    seconds >= MIN_LATE_HOUR * HOUR_SECONDS && (isHeading || LATE_CLOCK_PREFIX_PATTERN.test(before))
  );
};

const isTimer = (duration: Duration, context: Context): boolean =>
  duration.seconds >= MIN_TIMER_SECONDS &&
  duration.seconds <= MAX_TIMER_SECONDS &&
  !isTimeOfDay(duration, context) &&
  !NON_TIMER_PREFIX_PATTERN.test(context.before) &&
  !DESCRIPTION_PREFIX_PATTERN.test(context.before) &&
  !NON_TIMER_SUFFIX_PATTERN.test(context.after);

/**
 * Returns the timers that a French or English step calls for, in order. A range gives its lower
 * bound. Times of day, frequencies and storage lives are not timers.
 */
export const findTimerSeconds = (text: string): number[] => {
  const digitText = convertSpelledDurations(text);
  return parseDurations(digitText)
    .filter((duration) => isTimer(duration, getContext(duration, digitText)))
    .map(({ seconds }) => seconds);
};

/** Returns, in minutes, every duration that `text` writes as digits of minutes or hours. */
export const findDurations = (text: string): number[] =>
  parseDurations(foldDurationText(text))
    .filter(({ unit }) => getUnitSeconds(unit) > 1)
    .map(({ seconds }) => seconds / 60);

export const formatMinutes = (totalMinutes: number): string => {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.round(totalMinutes % 60);
  if (hours === 0) return `${minutes}\u00a0min`;
  return minutes === 0
    ? `${hours}\u00a0h`
    : `${hours}\u00a0h\u00a0${String(minutes).padStart(2, '0')}`;
};
