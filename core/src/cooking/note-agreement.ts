/** Past participles, and the adjectives of ingredient notes whose plural adds an s. */
const ADJECTIVE = `(?:[a-zà-ÿ-]{2,}é|(?:fend|fond|batt|moul)u|(?:blanch|bouill|rôt|farc|refroid|ramoll)i|(?:pré)?cuit|frit|ouvert|petit|grand|moyen|(?:mi-)?mûr|cru|dur|vert|noir|chaud|froid|fin|géant|vivant|croustillant)e?|entier|entière|blanc(?:he)?|long(?:ue)?|grosse|épaisse|fraîche|ferme|jeune|jaune|rouge|tendre|souple|large|molle|sèche|rassise|nouvelle|moelleuse|farineuse`;
/** An adjective that opens the note or one of its parts. In "en petits dés", it describes the dice. */
const ADJECTIVE_PATTERN = new RegExp(
  `^(\\s*(?:(?:bien|très|déjà|non|encore|presque|pas trop|[a-zà-ÿ]+ment) )?(?:${ADJECTIVE}))s?(?= |$)`,
  'i',
);
const NOUN_PATTERN =
  /^\s*(?:moitié|côté|variété|qualité|purée|poignée|pincée|cuillerée|(?:blanc|jaune)s? (?:d|seul|et jaune)|verts? (?:et|compris|seul))/i;
const SEPARATOR_PATTERN = /( et | ou | puis | mais )/;

/** Stops at the first part that is not an adjective: what follows may describe another noun. */
const inflectClause = (clause: string, ending: string): string => {
  const [first = '', separator = '', ...rest] = clause.split(SEPARATOR_PATTERN);
  if (NOUN_PATTERN.test(clause) || !ADJECTIVE_PATTERN.test(first)) return clause;
  return (
    first.replace(ADJECTIVE_PATTERN, `$1${ending}`) +
    separator +
    inflectClause(rest.join(''), ending)
  );
};

/** Makes a French note agree in number with its ingredient: "Oignons, hachés", "Oignon, haché". */
export const inflectFrenchNote = (note: string, isPlural: boolean): string =>
  note
    .split(',')
    .map((clause) => inflectClause(clause, isPlural ? 's' : ''))
    .join(',');
