import type { Intent } from './intents';

const DISH_NOUN = `(soupe?|dessert|dish(es)?|plat|mets|souper|collation|encas|repas|meal|snack|gouter|drink|boisson|stew|salade?|dinner|diner|supper|lunch|dejeuner|breakfast|starter|entree|side|accompagnement|main course|recette|recipe)s?`;
const FOOD_KIND =
  '(meat|fish|grain|flour|leaf|leaves|spices|vegetables?|viande|poisson|cereale|farine|feuilles?|legumes?)';
const COOK_IN_ENGLISH =
  '(cook|prepare|make|serve|eat|recreate|whip|rustle|bake|fix for|bring|pack|feed)';
const COOK_IN_FRENCH = '(prepare|preparer|sers|servir|cuisine|cuisiner|concocter|mijoter)';

/** Up to `maxCount` words within one clause. */
const allowWords = (maxCount: number): string => `( \\w+){0,${maxCount}}`;

const toPattern = (...sources: string[]): RegExp => new RegExp(`\\b(?:${sources.join('|')})\\b`);

const DISH_WISH_PATTERN = toPattern(
  `(want|need|d like|would like|craving|fancy|give me|find me|looking for|asking for|asking me for|please|suggest|recommend) (a|an|some)${allowWords(3)} ${DISH_NOUN}`,
  `(veux|veut|voudrais|aimerais|souhaite|souhaiterais|faut|faudrait|prend|cherche|envie d|besoin d|propose|proposez|donne|donnez|trouve)${allowWords(2)} (un|une|des)${allowWords(2)} ${DISH_NOUN}`,
  `^(un|une|a)${allowWords(1)} ${DISH_NOUN} (avec|pour|sans|with|for|using|without)`,
  `what( else| exactly| on earth)? ((can|could|should|shall|do|will) (i|we)|(i|we) (can|go|fit|should))${allowWords(2)} ${COOK_IN_ENGLISH}(?! (it|them|sure))`,
  `(which|what|quel)( (?!is|does|do|est)\\w+)? ${DISH_NOUN}`,
  `${COOK_IN_FRENCH}( meme| donc| alors| encore| leur| lui)? quoi`,
  `(qu est ce que?|que|quoi)${allowWords(1)}( peux| peut| pourrais| vais| puis je)( bien| leur| lui| en)* ${COOK_IN_FRENCH}`,
  `qu est ce que? (je|on)( leur| lui)? ${COOK_IN_FRENCH}`,
  `(peux|peut|pourrais|vais)( bien| donc| encore)? faire avec`,
  'like (the ones?|at|they sell)|comme (au|a la|chez)',
  '(give me|find me) (food|something)',
  `another way to cook|autre facon de (le |la |les )?${COOK_IN_FRENCH}`,
  `idees? (de|d) ${DISH_NOUN}|${DISH_NOUN} ideas?`,
);

/** Phrasings with gaps, which `INTENT_PHRASES` cannot list. They run on tokenised text. */
export const INTENT_PATTERNS: [Intent, RegExp][] = [
  ['dish_wish', DISH_WISH_PATTERN],
  ['request', DISH_WISH_PATTERN],
  [
    'request',
    toPattern(
      `comment (pour )?nourrir|how${allowWords(3)} feed`,
      `(fais|fait|faire)${allowWords(1)} quoi avec`,
    ),
  ],
  [
    'substitute',
    toPattern(
      `(gives?|get|has|have|with)${allowWords(1)} (the same|a similar|that same)`,
      `(donne|donner|avoir|retrouver|obtenir)${allowWords(1)} (le|la|ce) meme`,
      `(which|what) other (?!${DISH_NOUN})\\w+ (will|would|can|could|works?)`,
      `quel autre (?!${DISH_NOUN})\\w+ (peut|pourrait|ferait|je peux)`,
      '(it needs|il faut) .* (only (have|got)|not (have|get|find)|r[au]n out|have none|trouve pas|ai que|ai seulement)',
      `(what|anything|something) else${allowWords(3)} (work|works|use|put|will do)`,
      `(mettre|utiliser|prendre|mets|prends|utilise)${allowWords(1)} (d autre|autre chose)`,
    ),
  ],
  [
    'shortage',
    toPattern(
      `(no|pas d|pas de|plus d|plus de)${allowWords(3)} (ici|here|around here|at the (shop|store|supermarket|market)|in (the shops|town|my area)|au (marche|supermarche|magasin))`,
    ),
  ],
  [
    'using_up',
    toPattern(
      'use (it|them|these|those|this) (all )?up',
      'avant que? (il|elle|ils|elles|ca) (ne )?(se |s )?(gate|abime|pourri)\\w*',
      'before (it|they) (spoils?|rots?|go(es)? (off|bad))',
    ),
  ],
  [
    'ingredients',
    toPattern(
      `(which|what|quel)( kind of| type of| sorte de)? ${FOOD_KIND}${allowWords(4)} (use|used|made|goes|met|utilise|dans|in)`,
      `(avec|de) quel ${FOOD_KIND}`,
    ),
  ],
  ['replacement_choice', toPattern(`what${allowWords(2)} (i|we)${allowWords(1)} (use|put|add)`)],
  [
    'origin',
    toPattern(
      'de quel (pays|region|plante|arbre)',
      `(where|(which|what) (plant|tree))${allowWords(5)} from`,
    ),
  ],
];
