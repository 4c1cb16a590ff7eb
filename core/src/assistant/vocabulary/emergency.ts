const BODY_PART =
  '(levres?|langue|gorge|visage|bouche|yeux|paupieres?|figure|cou|lips?|tongue|throat|face|mouth|eyes?|eyelids?|neck)';
const SWELLING =
  '(gonfl\\w*|enfl(?!amm)\\w*|se serre|serree|se ferme|swell?\\w*|swoll?en|puffy|puffing|closing|tight\\w*)';
const INGESTION = '(aval\\w*|bu|ingere|manger|swallow\\w*|drank|drunk|drink|ate|eaten|ingested)';
const POISON =
  '(javel|petrole|essence|raticide|mort aux rats|insecticide|pesticide|detergent|lessive|soude caustique|produit menager|poison|une pile|bleach|kerosene|paraffin|petrol|sniper|caustic|battery|cleaning product|dettol|jik)';
const RASH = '(urticaire|plaques rouges|des plaques|boutons partout|hives|rash|rashes|welts)';
const NEARBY = '(?: [\\w|]+){0,5} ';

const toPattern = (source: string): RegExp => new RegExp(`\\b(?:${source})\\b`);

/** Symptoms that are happening to someone. The patterns run on tokenised text. */
export const SYMPTOM_PATTERNS = [
  `${BODY_PART}${NEARBY}${SWELLING}`,
  `${SWELLING}${NEARBY}${BODY_PART}`,
  `${INGESTION}${NEARBY}${POISON}`,
  `(mal|difficult\\w*|peine|pas|plus) (a |de |pour |bien )*respir\\w*`,
  'respir\\w* (tres |presque )?(mal|plus|pas|difficile\\w*|a peine|sifflante)|manque d air|souffle coupe|suffoqu\\w*',
  `(not|no fit|no dey|trouble|difficulty|hard|struggl\\w*|barely|hardly|unable|stopped|short|shortness|problems?)( \\w+){0,2} breath\\w*`,
  'breathing (is )?(difficult\\w*|problems?|badly|funny|hard|strange\\w*)|wheez\\w*|gasping|suffocat\\w*',
  '[sm] ?etouff\\w*|il etouffe|elle etouffe|j etouffe|aval\\w* de travers|(is|am|are|dey|started|s) chok\\w*|choking on|choked',
  `(coince\\w*|bloque\\w*|cale\\w*|arete|stuck|lodged|hook|hang)${NEARBY}(gorge|throat|windpipe)`,
  'evanoui\\w*|inconscient\\w*|perdu connaissance|convuls\\w*|unconscious|unresponsive|faint(ed|ing)?|passed out|seizure',
  '(he|she|son|daughter|child|husband|wife|guest|friend|mum|dad|someone) (has |just )*collapsed|fait un malaise',
  '(il|elle|levres?|bebe|enfant|he|she|lips?|baby|child)( \\w+){0,2} (bleue?s?|blue)',
  'vomi\\w* (du sang|blood|sans arret|non stop)|(arrete pas de|not stop|is always) (vomi\\w*|throwing up)',
  `(vomi\\w*|throwing up|dizzy|vertiges?)(?: [\\w|]+){0,6} (apres|depuis|after|since)`,
  `(ate|a manger|ont manger|ai manger)(?: [\\w|]+){0,10} (vomi\\w*|throwing up|dizzy|vertiges?|${RASH})`,
  `${RASH}(?: [\\w|]+){0,6} (apres|depuis|partout|corps|after|since|all over|everywhere|body)`,
  `(apres|depuis|after|since)(?: [\\w|]+){0,10} ${RASH}|boutons partout|gratte partout|itch\\w* all over`,
  '(mal|difficult\\w*|arrive pas|arrive plus) a avaler|(trouble|difficulty|hard to|can not) swallow(ing)?',
  `(gorge|langue|levres?|throat|tongue|lips?)${NEARBY}(gratte\\w*|demange\\w*|picote\\w*|itch\\w*|tingl\\w*|numb)(?: [\\w|]+){0,6} (apres|depuis|after|since)`,
  `(il|elle|je|he|she|i|body|corps)${NEARBY}${SWELLING}(?: [\\w|]+){0,3} (apres|depuis|partout|after|since|all over)`,
  '(bebe|enfant|fils|fille|baby|child|children|son|daughter)( \\w+){0,3} (avale|swallowed)',
  '(not|no|will not|no dey|no gree) (wake|waking|respond\\w*|moving)|(se reveille|repond|reagit|bouge) plus|se reveille pas|tombee? dans les pommes|gone (limp|floppy)',
  '(not|no fit|struggling to) (get|catch) (any |enough |his |her |my )?(air|breath)|cherche (son souffle|l air)|(respiration|poitrine) (qui )?siffl\\w*',
  '(chest|poitrine) (is |feels |est |me |se )*(tight\\w*|serre\\w*)|tight chest|chest ache|douleur (a|dans) la poitrine',
  '(bleeding|blood|saigne\\w*|sang)( \\w+){0,3} (not stop\\w*|arrete pas|beaucoup|heavily|badly|a lot)|(not stop|arrete pas de) (bleeding|saigner)',
  `(huile|eau|oil|water|soup|sauce|marmite)${NEARBY}(renvers\\w*|tombe\\w*|spill\\w*|spilt|pour\\w*|fell)( \\w+)? (sur|on|over|for) (mon|ma|le|l|my|the) (bebe|enfant|fils|fille|baby|child|children|son|daughter|toddler)`,
  'diarrh\\w* (avec du sang|sanglante|with blood)|bloody diarrh\\w*|foaming at the mouth',
  '(?<!(cake|bread|dough|loaf|souffle|meringue|middle|centre|it|they) (has |have |just |is |always |still )*)collaps(ed|ing)|(il|elle|mari|femme|fils|fille) s est (effondre|ecroule)e?',
  '(?<!(garlic|ail|ginger|gingembre) (\\w+ ){0,2})((devient|devenue?) (toute? )?(bleue?|violette?)|(turning|going|gone) (blue|purple))',
  'siffle en respirant|(il|elle|je) siffle|(respire|breathing|breathes) (tres |very |too )?(vite|fort|fast|heavily|noisily)|plus (a )?parler|can (not|barely) (speak|talk|swallow)',
  // Someone has eaten their allergen: a reaction may be minutes away.
  'al+ergi\\w* .*((he|she|e) (has |just |don )*(ate|eaten|swallowed|had some)|(il|elle) (en )?(a|vient de|vient d en) (manger|avale|avaler)|i just ate|je viens d)(?!.*\\b(hier|yesterday))',
  '(?=.*al+ergi)(?=.*\\b(ate|eaten|manger|avale|gave|donne)\\b).*(accident\\w*|by mistake|par erreur|sans savoir|sans faire expres)',
  '(ma|sa|my|his|her) (gorge|throat)( \\w+){0,3} (gratte|demange|picote|itch\\w*|scratch\\w*|funny|strange|weird|bizarre)|(voix|voice)( \\w+){0,2} (bizarre|rauque|change\\w*|hoarse|strange|funny)',
  'airways?|voies respiratoires',
  `(couverte? de|covered in|out in) (boutons|plaques|a rash|${RASH})`,
  '(fait|fais|faire) (une|un) (\\w+ )?(reaction|allergie(?! (a|au|aux) .*(propos|idee|recette))|choc|crise)|(having|has|get) an? (\\w+ ){0,2}reaction',
  '(est|ete|suis|sont) (empoisonne|intoxique)\\w*|(been|is|was|am|got) poisoned',
].map(toPattern);

/** Signs too common to count alone. They do when all three patterns match: who, what and when. */
export const REACTION_PATTERNS = [
  'il|elle|je|j|me|fils|fille|enfant|bebe|mari|femme|ami|amie|he|she|i|son|daughter|child|children|baby|husband|wife|friend|guest',
  `${RASH}|des boutons|rougeurs|(il|elle) (est|devient) (devenue? )?toute? (rouge|pale|molle)|tousse|la tete qui tourne|malaise|transpire|somnolent\\w*|blotch\\w*|red (spots|patches|all over)|coughing|floppy|drowsy|light ?headed|clammy|hoarse|vomi\\w*|throwing up|dizzy`,
  '(a|ai|ont|avons|vient de|viens de) (manger|gouter?|bu|boire)|apres (avoir|le|la|les|l)(?! (ecole|travail|boulot))|ate|eaten|after(?! (school|work))|don (eat|chop)',
].map(toPattern);

/** Names of emergencies. They count unless the message asks how to prevent one. */
export const CONDITION_PATTERN = toPattern(
  'anaph[iy]la\\w*|quincke|epipen|reaction al+ergique|al+ergic reaction|choking|intoxication|empoisonnement|poisoning',
);

export const PREVENTION_PATTERN = toPattern(
  'evit\\w*|preven\\w*|avoid\\w*|risques?|risks?|hazards?',
);
