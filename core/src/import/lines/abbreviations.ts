// biome-ignore format: a lookup table reads better as a paragraph
const FULL_FORMS = new Map(Object.entries({
  pr: 'pour', qlq: 'quelques', qlqs: 'quelques', qq: 'quelques', qqs: 'quelques', qqes: 'quelques',
  kelk: 'quelques', bcp: 'beaucoup', ptit: 'petit', ptits: 'petits', ptite: 'petite', ptites: 'petites',
  pti: 'petit', pte: 'petite', gd: 'grand', gde: 'grande', grd: 'grand', grde: 'grande', env: 'environ',
  avc: 'avec', ds: 'dans', ss: 'sans', tt: 'tout', pers: 'personne', mrcx: 'morceaux', mrc: 'morceau',
  huil: 'huile', abt: 'about', lil: 'little', lrg: 'large', lge: 'large', sml: 'small', sm: 'small',
  chkn: 'chicken', chix: 'chicken', pwdr: 'powder', pwd: 'powder', pdr: 'powder', peper: 'pepper',
  toms: 'tomatoes', evap: 'evaporated', u: 'you', ur: 'your', opt: 'optional', btl: 'bottle',
  w: 'with', fumer: 'fumé', hacher: 'haché', veggies: 'vegetables', arretes: 'arêtes', arrêtes: 'arêtes',
}));

/** "dail" and "dolive" lack their apostrophe. */
const ELISION_PATTERN =
  /\b([dl])(?=(?:ail|eau|olives?|arachides?|huile|oignons?|agneau|oeufs?|œufs?|ignames?|amandes?|oranger?|atti[ée]k[ée]|[ée]pices?|[ée]pinards?|aubergines?|ananas)(?![a-zà-ÿ])|1 )/gi;

/** Spells out the abbreviations of text messages. */
export const expandAbbreviations = (line: string): string =>
  line
    .replace(/(?:1\/2|½)[ -]?(?=[ée]cr[ée]m|sel\b)/i, 'demi-')
    .replace(/[a-zà-ÿœ]+/gi, (word) => FULL_FORMS.get(word.toLowerCase()) ?? word)
    .replace(ELISION_PATTERN, '$1’');
