import type { LOCAL_MEASURES, Locale } from './schemas/common';

export type LocalMeasure = (typeof LOCAL_MEASURES)[number];

export const MEASURE_NAMES: Record<
  LocalMeasure,
  Record<Locale, [singular: string, plural: string]>
> = {
  heap: { fr: ['tas', 'tas'], en: ['heap', 'heaps'] },
  jar: { fr: ['pot', 'pots'], en: ['jar', 'jars'] },
  derica: { fr: ['derica', 'dericas'], en: ['derica', 'dericas'] },
  mudu: { fr: ['mudu', 'mudus'], en: ['mudu', 'mudus'] },
  congo: { fr: ['congo', 'congos'], en: ['congo', 'congos'] },
  olonka: { fr: ['olonka', 'olonkas'], en: ['olonka', 'olonkas'] },
  gorogoro: { fr: ['gorogoro', 'gorogoros'], en: ['gorogoro', 'gorogoros'] },
  milk_tin: { fr: ['boîte à lait', 'boîtes à lait'], en: ['milk tin', 'milk tins'] },
  margarine_tin: {
    fr: ['boîte à margarine', 'boîtes à margarine'],
    en: ['margarine tin', 'margarine tins'],
  },
  bucket: { fr: ['seau', 'seaux'], en: ['bucket', 'buckets'] },
  bag: { fr: ['sac', 'sacs'], en: ['bag', 'bags'] },
  packet: { fr: ['paquet', 'paquets'], en: ['packet', 'packets'] },
  bottle: { fr: ['bouteille', 'bouteilles'], en: ['bottle', 'bottles'] },
  head: { fr: ['tête', 'têtes'], en: ['head', 'heads'] },
  ball: { fr: ['boule', 'boules'], en: ['ball', 'balls'] },
  wrap: { fr: ['cornet', 'cornets'], en: ['wrap', 'wraps'] },
  chunk: { fr: ['morceau', 'morceaux'], en: ['chunk', 'chunks'] },
  fillet: { fr: ['filet', 'filets'], en: ['fillet', 'fillets'] },
  stick: { fr: ['bâton', 'bâtons'], en: ['stick', 'sticks'] },
  stalk: { fr: ['tige', 'tiges'], en: ['stalk', 'stalks'] },
  glass: { fr: ['verre', 'verres'], en: ['glass', 'glasses'] },
  bowl: { fr: ['bol', 'bols'], en: ['bowl', 'bowls'] },
  ladle: { fr: ['louche', 'louches'], en: ['ladle', 'ladles'] },
  handful: { fr: ['poignée', 'poignées'], en: ['handful', 'handfuls'] },
  tea_glass: { fr: ['verre à thé', 'verres à thé'], en: ['tea glass', 'tea glasses'] },
  teacup: { fr: ['tasse', 'tasses'], en: ['teacup', 'teacups'] },
  cooking_spoon: {
    fr: ['cuillère de service', 'cuillères de service'],
    en: ['cooking spoon', 'cooking spoons'],
  },
  spoon: { fr: ['cuillère', 'cuillères'], en: ['spoon', 'spoons'] },
  cube: { fr: ['cube', 'cubes'], en: ['cube', 'cubes'] },
  leaf: { fr: ['feuille', 'feuilles'], en: ['leaf', 'leaves'] },
  knob: { fr: ['noix', 'noix'], en: ['knob', 'knobs'] },
  drop: { fr: ['goutte', 'gouttes'], en: ['drop', 'drops'] },
  dash: { fr: ['filet', 'filets'], en: ['dash', 'dashes'] },
  thumb: { fr: ['pouce', 'pouces'], en: ['thumb', 'thumbs'] },
  cap: { fr: ['bouchon', 'bouchons'], en: ['capful', 'capfuls'] },
  measure: { fr: ['mesure', 'mesures'], en: ['measure', 'measures'] },
  sakombi: { fr: ['sakombi', 'sakombis'], en: ['sakombi', 'sakombis'] },
  beaker: { fr: ['gobelet', 'gobelets'], en: ['beaker', 'beakers'] },
  mug: { fr: ['mug', 'mugs'], en: ['mug', 'mugs'] },
  cm: { fr: ['cm', 'cm'], en: ['cm', 'cm'] },
};

export const isLocalMeasure = (unit: string): unit is LocalMeasure => unit in MEASURE_NAMES;
