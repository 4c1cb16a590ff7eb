import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { findDurations } from '../../durations';
import type { Locale } from '../../schemas/common';
import type { RecipeContent } from '../../schemas/recipe';

export type Activity = 'heat' | 'wait' | 'add' | 'prepare';

/** One action of an English instruction: "add the leaves", "keep boiling for 45 min". */
export interface Clause {
  text: string;
  /** `null` when it has no known verb: "after 15 min". */
  activity: Activity | null;
  minutes: number;
}

const listAlternatives = (words: string): string =>
  words.trim().split(/\s+/).join('|').replace(/_/g, ' ');

const HEAT_VERBS = listAlternatives(`bake barbecue blanch boil braise brown bubble cook deep-fry
  dry-roast dry-toast fry grill heat melt parboil poach pressure-cook reduce reheat roast sauté scald
  sear shallow-fry simmer sizzle soften steam stew stir-fry sweat thicken toast`);
const WAIT_VERBS = listAlternatives(`chill cool ferment freeze infuse macerate marinate prove
  refrigerate rest rise soak stand steep`);
const ADD_VERBS =
  listAlternatives(`add arrange beat_in bury drop fold_in knead_in lay layer lower mix_in nestle pour
  put rain return scatter slide slip sprinkle stir_in throw tip tuck whisk_in`);
const PREPARE_VERBS = listAlternatives(`beat blend chop core crush cut dice drain grate grind knead
  lift mash mix peel pound remove rinse roll rub serve set_aside shape shred slice squeeze strain
  take_out trim wash whisk wrap`);
/** These start a clause and go on with the activity of the previous one. */
const OTHER_VERBS = listAlternatives('bring cover give keep leave let season stir turn');

const ALL_VERBS = [HEAT_VERBS, WAIT_VERBS, ADD_VERBS, PREPARE_VERBS, OTHER_VERBS].join('|');
const CLAUSE_BOUNDARY_PATTERN = new RegExp(
  `[.;:](?:\\s+|$)|,? then |(?:,? and|,) (?=(?:${ALL_VERBS})\\b)`,
  'i',
);

const HEAT_PHRASES = [
  '(?:low|medium|high|gentle|moderate|lower the|raise the) (?:heat|flame)',
  '(?:on|over) (?:very )?(?:low|medium|high)',
  'in(?:to)? (?:an?|the) (?:hot )?oven',
  'over (?:the )?(?:coals|embers|heat)',
  'in the steam',
  'against the pot',
  'oil at \\d+',
  '(?:keep|continue|finish) (?:it |them )?(?:boiling|simmering|cooking|frying|steaming)',
  'in(?:to)? (?:[a-z]+,? ){0,4}(?:boiling|simmering|hot oil)',
].join('|');

/** In order of precedence: "soak in boiling water" is a wait. */
const ACTIVITY_PATTERNS: [Activity, RegExp][] = [
  ['wait', new RegExp(`\\b(?:${WAIT_VERBS}|off the heat|in the fridge)\\b`, 'i')],
  ['heat', new RegExp(`\\b(?:(?<!\\bthe )(?:${HEAT_VERBS})|the boil|${HEAT_PHRASES})\\b`, 'i')],
  ['add', new RegExp(`\\b(?:${ADD_VERBS})\\b`, 'i')],
  ['prepare', new RegExp(`\\b(?:${PREPARE_VERBS})\\b`, 'i')],
];

/** Words that look like verbs and are not the clause's action: "until they rise", "the rest". */
const NON_ACTION_PATTERN = /\b(?:until|so that|without)\b[^,]*|\bthe rest\b|\bbrown sugar\b/gi;
/** Such a time lies inside one that the recipe has already given. */
const OVERLAPPING_TIME_PATTERN =
  /\bthe (?:last|final|first) \d|\b(?:before|from) the end\b|\bevery \d/i;
const PER_SIDE_PATTERN = /\bmin (?:a|per|each|on each) side\b/i;
const PARALLEL_STEP_PATTERN = /^(meanwhile|while|during)\b/i;

const findActivity = (text: string): Activity | null => {
  const actionText = text.replace(NON_ACTION_PATTERN, '');
  return ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(actionText))?.[0] ?? null;
};

const countMinutes = (text: string): number =>
  sumBy(text.split(','), (part) => {
    if (OVERLAPPING_TIME_PATTERN.test(part)) return 0;
    return sum(findDurations(part)) * (PER_SIDE_PATTERN.test(part) ? 2 : 1);
  });

export const splitClauses = (englishText: string): Clause[] =>
  englishText
    .split(CLAUSE_BOUNDARY_PATTERN)
    .filter(Boolean)
    .map((text) => ({ text, activity: findActivity(text), minutes: countMinutes(text) }));

const OBJECT_PATTERN = new RegExp(
  `\\b(?:${ALL_VERBS}) (?:half |an? \\w+ of )?the (?!heat)((?:\\S+ ?){1,3})`,
  'i',
);

/** Returns the first words of "the onions" in "fry the onions"; "fry them" has no such object. */
export const getObjectText = ({ text }: Clause): string => OBJECT_PATTERN.exec(text)?.[1] ?? '';

export const isParallelStep = (englishText: string): boolean =>
  PARALLEL_STEP_PATTERN.test(englishText);

export const listInstructions = (
  { advance, steps }: Pick<RecipeContent, 'advance' | 'steps'>,
  locale: Locale,
): string[] => [...(advance ? [advance] : []), ...steps].map(({ text }) => text[locale]);
