import { type Grammar, listAlternatives } from './grammar';

const HEAT_VERBS = listAlternatives(`bake barbecue blanch boil braise brown bubble cook deep-fry
  dry-roast dry-toast fry grill heat melt parboil poach pressure-cook reduce reheat roast saute scald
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
const ADD_GERUNDS = listAlternatives('adding dropping folding_in putting stirring_in tipping');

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

export const ENGLISH_GRAMMAR: Grammar = {
  boundary: new RegExp(
    `[.;:](?:\\s+|$)|,? then |(?:,? and|,) (?=(?:${ALL_VERBS})\\b)|(?:,| before) (?=${ADD_GERUNDS})`,
    'i',
  ),
  activities: [
    ['wait', new RegExp(`\\b(?:${WAIT_VERBS}|off the heat|in the fridge)\\b`, 'i')],
    ['heat', new RegExp(`\\b(?:(?<!\\bthe )(?:${HEAT_VERBS})|the boil|${HEAT_PHRASES})\\b`, 'i')],
    ['add', new RegExp(`\\b(?:${ADD_VERBS}|${ADD_GERUNDS})\\b`, 'i')],
    ['prepare', new RegExp(`\\b(?:${PREPARE_VERBS})\\b`, 'i')],
  ],
  nonAction: /\b(?:until|so that|without)\b[^,]*|\bthe rest\b|\bbrown sugar\b/gi,
  object: new RegExp(
    `\\b(?:${ALL_VERBS}) (?:half |an? \\w+ of )?the (?!heat)((?:\\S+ ?){1,3})`,
    'i',
  ),
  addition: new RegExp(
    `\\b(?:${ADD_VERBS}|${ADD_GERUNDS}|(?:fold|mix|stir)(?=.* in(?:to)?\\b))\\b(.*?)(?: (?:to|into|onto|over|on|around|among|when|once) |$)`,
    'i',
  ),
  pronoun: /\b(?:it|them|add with)\b/i,
  removal: /\b(?:drain|strain)\b|\b(?:lift|take) (?:it |them )?out$|\bremove (?:it|them)\b/i,
  setAside: /\baside\b/i,
  otherPot: /\b(in(to)? (a|another) (\w+ )?(pot|pan|saucepan)|separately)\b/i,
  preparation:
    /\b(balls?|batter|cakes?|croquettes|discs|dough|dumplings|everything|fritters|mixture|packets|parcels|patties|(?:the|this) (?:mash|paste|puree)|pulses|rolls|roots|spoonfuls|the pot|tubers|vegetables)\b/i,
  finalTime: /\bthe (?:last|final) \d|\b(?:before|from) the end\b/i,
  overlappingTime: /\bthe first \d|\bevery \d/i,
  perSide: /\bmin (?:a|per|each|on each) side\b/i,
  parallelStep: /^(meanwhile|while|during)\b/i,
};
