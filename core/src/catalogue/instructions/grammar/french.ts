import { type Grammar, listAlternatives } from './grammar';

/** Stems, which match both "mijotez" and "faites mijoter". */
const HEAT_STEMS = listAlternatives(`attendri blanchi blondi bouill?i bouillonn brais bruni chauff
  color compot confi cui dor ebouillant enfourn epaissi etuv fond fremi fri grill mijot poch poel
  precui rechauff redui reveni rissol roti roussi saisi saut su tomb torrefi`);
const HEAT_PHRASES =
  listAlternatives(`(?:a|sur|le)_feu au_four bouillante? bouillons cuisson huile_a_\\d+
  ebullition fremissante? huile_chaude poursuivez vapeur`);
const WAIT_STEMS = listAlternatives('ferment infus macer marin refroidi repos tiedi tremp');
const ADD_STEMS = listAlternatives(`ajout couch depos dispos enfonc gliss incorpor jet(?!ez_l.eau)
  mett plong pos rajout rang remett revers vers`);
const PREPARE_STEMS = listAlternatives(`batt broy coup ecras egoutt eminc envelopp epluch faconn
  frott hach lav melang mix pel petri pil rap retir rinc roul serv`);

const conjugate = (stems: string): string => `(?:${stems})(?:(?:ss|s)?(?:ez|ant)|e?re?)`;

export const FRENCH_GRAMMAR: Grammar = {
  boundary:
    /[.;:](?:\s+|$)|,? puis |(?:,? et|,) (?=faites|faire|cuire|mettre|[a-z]+e[rz]\b)| (?=(?:en |avant d[’'e] ?)(?:y )?(?:ajout|incorpor))/i,
  activities: [
    ['wait', new RegExp(`\\b(?:${conjugate(WAIT_STEMS)}|hors du feu|au frais)\\b`, 'i')],
    ['heat', new RegExp(`\\b(?:${conjugate(HEAT_STEMS)}|${HEAT_PHRASES})\\b`, 'i')],
    ['add', new RegExp(`\\b${conjugate(ADD_STEMS)}\\b`, 'i')],
    ['prepare', new RegExp(`\\b${conjugate(PREPARE_STEMS)}\\b`, 'i')],
  ],
  nonAction: /\b(?:jusqu|sans )[^,]*/gi,
  object: /\b(?:\w+ez|(?:faites|laissez) \w+) (?:les? |la |l[’'])(?!feu\b)((?:\S+ ?){1,3})/i,
  addition: new RegExp(
    `\\b(?:${conjugate(ADD_STEMS)}|mel(?:ang)?ez(?=.* (?:a|aux?) ))\\b(.*?)(?: (?:a|aux?|dans|sur|quand) |$)`,
    'i',
  ),
  pronoun: /-(?:les?|la|leur)\b|\bajoutez avec\b/i,
  removal: /\begouttez\b|\b(?:retirez|sortez)-l/i,
  setAside: /\breservez\b|\bde cote\b/i,
  otherPot: /\b(?:dans une autre|a part|separement)\b/i,
  preparation:
    /\b(?:beignets|boule(?:tte)?s|croquettes|cuillerees|galettes|la marmite|le tout|legumes|melange|paquets|papillotes|(?:la|cette) (?:pate|puree)(?! d)|palets|rouleaux|tubercules)\b/i,
  finalTime: /\bdernieres\b|\b(?:avant|de) la fin\b/i,
  overlappingTime: /\bpremieres\b|\btoutes les \d/i,
  perSide: /\bmin (?:par|de chaque|sur chaque) (?:face|cote)\b/i,
  parallelStep: /^(?:pendant|entre-temps)\b/i,
};
