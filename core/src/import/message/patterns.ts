import type { DishType } from '../../schemas/common';
import { splitWords } from '../../text';

const createPattern = (source: string, flags = 'i'): RegExp =>
  new RegExp(source.replace(/\n\s*/g, ''), flags);

/** "[09/01/2027 08:12] Maman: " and "09/01/2027, 08:12 - Maman: ". */
export const CHAT_PREFIX_PATTERN =
  /^\W{0,2}(?:\[(?=[^\]]{0,24}\d[:h]\d)[^\]]{4,32}\]|\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4},? (?:à )?\d{1,2}[:h]\d\d[^-–]{0,9}[-–]|\d{1,2}:\d\d(?:\s?[ap]m)? [-–]) ?(?:[^:]{1,40}: ?)?/i;

export const NOISE_PATTERN = createPattern(String.raw`^(?:
  \[?(?:forwarded|transf[ée]r[ée])(?: many times| plusieurs fois| de nombreuses fois| message)?\]?|<.*>|
  (?:image|video|audio|sticker) (?:omitted|absente?|omise?)|this message was deleted|
  ce message a été supprimé|https?:\S+|\d{1,2}:\d\d(?: ?[ap]m)?|\W*)$`);

const INGREDIENT_HEADINGS = `(?:(?:les|the|liste des) )?ingr[ée]dien?ts?(?: needed| list| n[ée]cessaires)?|
  (?:ce qu['’])?il (?:te |vous |nous )?faut|(?:tu (?:auras|as)|vous (?:aurez|avez)) besoin(?: de)?|
  (?:what |things |wetin )?(?:you|u)(?:['’]ll| will| go)? need|mahitaji`;
const STEP_HEADINGS = `(?:la )?pr[ée]paration|(?:cooking )?(?:instructions?|directions?|method)|m[ée]thode|
  (?:les )?[ée]tapes(?: de pr[ée]paration)?|steps|proc[ée]dure|process|r[ée]alisation|
  mode (?:de pr[ée]paration|op[ée]ratoire|de cuisson)|marche [àa] suivre|
  how to (?:make|cook|prepare|do)(?: it| am)?|comment (?:faire|pr[ée]parer)|what to do|on y va`;

const createHeadingPattern = (headings: string): RegExp =>
  createPattern(String.raw`^(?:${headings})(?: ?\([^)]*\))? ?(?:[:?.;=–-]+ ?|$)`);

export const INGREDIENT_HEADING_PATTERN = createHeadingPattern(INGREDIENT_HEADINGS);
export const STEP_HEADING_PATTERN = createHeadingPattern(`${STEP_HEADINGS}|cuisson`);
/** Introduces a list inside a sentence: "il te faut 2 oignons, du riz". */
export const LIST_INTRO_PATTERN =
  /\b(?:il (?:te |vous )?faut|(?:tu as|tu auras|vous aurez) besoin d[e'’]|(?:you|u)(?:['’]ll| will| go| just)? need)(?! to\b) ?:? ?/i;
/** Where a heading starts in the middle of a line. */
export const INLINE_HEADING_PATTERN = createPattern(
  String.raw`(?<!\b(?:de|of|les|la|the|des|cooking)) (?=(?:ingr[ée]dients?|pr[ée]paration|method|instructions|directions|steps|[ée]tapes)(?: ?\([^()]{0,30}\)| (?:pour|for) \d[^:]{0,15})? ?:)`,
);
export const SUBHEADING_PATTERN =
  /^(?:notes?|(?:pour (?:la|le|les|l['’])|for(?: the)?) ?[^\d,.:]{2,25}:?|[^\d,.:]{2,30}:|(?:la )?(?:sauce|marinade|garniture|farce|accompagnement|filling|dough|topping))$/i;

const COUNT = String.raw`(\d{1,2}|deux|trois|quatre|cinq|six|sept|huit|dix|douze|two|three|four|five|seven|eight|ten|twelve)(?: ?(?:[-–/àa]|to|ou|or) ?\d{1,2})?`;
export const SERVINGS_PATTERN = createPattern(String.raw`
  (?:(?:c['’]est |ça fait |it['’]?s |(?:this|it) is )?(?:enough )?(?:pour|for|serves|feeds|makes) )?(?:about |environ )?\b${COUNT} ?
  (?:personnes?|pers\b\.?|parts\b|portions?(?! de)|couverts|people|persons?|ppl|pax|servings?(?! spoon)|adult[e]?s)|
  (?:(?:it|this) )?\b(?:serves?|feeds?|servings?|portions?|yields?|(?:nombre de )?personnes) ?:? ?(?:about )?${COUNT}\b(?! ?(?:min|h\b))|
  \b(?:pour|for) ${COUNT}(?= ?(?:[):!]|[.,](?!\d)|$))`);

export const TIME_PATTERN = createPattern(
  String.raw`(?:temps (?:de )?)?(total|pr[ée]paration|prep|cuisson|cook(?:ing)?|repos|dur[ée]e|temps|time|ready in|pr[êe]t en)
  (?: time| totale?)? ?:? ?(?:environ |about )?
  (\d{1,3} ?(?:h(?:eures?|ours?|rs?)?(?: ?\d{1,2}(?: ?(?:minutes?|mins?|mn))?)?|minutes?|mins?|mn))\b`,
  'gi',
);

export const CHATTER_PATTERN = createPattern(String.raw`^(?:et |and )?(?:
  bonjour|bonsoir|bjr|bsr|salut|slt|coucou|cc|salam\w*|as+alam\w*|hello|hi|hey|good (?:morning|afternoon|evening|luck)|
  morning|dear|my (?:dear|daughter|sister|love)|sis|ma (?:ch[ée]rie|fille|s(?:œ|oe)ur|belle|puce)|mon (?:fils|ch[ée]ri)|
  merci|thanks?|thx|ok|okay|oui|yes|d['’]accord|de rien|bon app[a-zé]*|bonne? (?:d[ée]gustation|chance|journ[ée]e|cuisine|ftour)|
  bisous?|bises?|biz|enjoy(?! with| it with| hot| warm)|voil[àa]|voici|here|c['’]est (?:tout|pr[êe]t|bon|fini)|that['’]?s (?:it|all)|
  done|tu m[e'’]|dis[ -]moi|appelle|let me know|tell me|call me|send me|envoie|love you|hope|lol|mdr|
  b[ei]?s+ah+a|karibu|sasa|habari|chale|abeg|please|pls|stp|svp|as promised|comme promis|sorry|dsl|d[ée]sol[ée]e?|pardon|saha|greet|embrasse|wow|super|r[ée]gale[sz]?|
  (?:your )?food is ready|happy cooking|sent from|envoy[ée] de|partagez|abonnez|share|follow)(?![a-zà-ÿ])`);

export const TITLE_LABEL_PATTERN = /^(?:recette|recipe|tit[lr]e) ?:/i;
/** The dish's name inside a sentence. */
export const TITLE_PATTERNS = [
  /^([^.,:!?()]{3,60}) \([^)]*\b(?:recette|recipe)\b/i,
  /\brecette(?! d['’]hier) ?(?::|-|de la |de l['’]|de mon |de ma |du |des |de |d['’]|pour (?:le |la |les )?)? ?([^.,:!?]{3,60})/i,
  /\b(?:recipe (?:for|of)|recipe ?:|title ?:|titre ?:|how (?:to|i|we) (?:make|cook|prepare)|to (?:make|cook|prepare)) (?:my |the |a |your )?([^.,:!?]{3,60})/i,
  /(?:^|\b(?:my|the|that|your) )((?:(?!\b(?:my|the|that|your) )[^.,:!?]){3,60}) recipe\b/i,
  /(?<!(?:sorry|thanks|dsl|d[ée]sol[ée]e?|pardon|merci) )\b(?:pour (?:faire |préparer )?(?:le |la |les |l['’]|du |un |une |ton |ta )|comment (?:faire|préparer|je fais) (?:le |la |les |du |mon |ma )|for (?:the |your )?|voici (?:mon|ma|le|la) )([^.,:!?]{3,60})/i,
];
export const TITLE_END_PATTERN =
  / (?:que (?:tu|vous|je)|qu['’]|comme promis|c['’]est|(?:that )?(?:you|u|i) (?:asked|wanted|promised)|as promised|is (?:easy|simple)|stp|pls|please|non$).*/i;

/** Tested on the title, so that a drink or a cake is not planned as a dinner. */
export const DISH_TYPE_PATTERNS: Partial<Record<DishType, RegExp>> = {
  drink: /^(?:jus|boisson|sirop|smoothie) |\b(?:juice|drink|smoothie)$/i,
  dessert:
    /^(?:g[âa]teau|flan|biscuits?|sablés?)(?: |$)|(?<!fish |crab |bean )\b(?:cake|cookies|biscuits)$/i,
};

export const TIP_PATTERN = /^(?:notes?|n\.?b\.?|p\.?s\.?|tips?|astuces?|conseils?) ?[:-]/i;

export const STEP_NUMBER_PATTERN = /^(?:[ée]tape|step) ?\d{1,2} ?[.:)–-]? ?/i;

const FRENCH_VERB_STEMS = `ajout rajout lav coup découp épluch pel éminc hach pil écras mix mélang vers
  chauff préchauff réchauff laiss remu retir réserv assaisonn rinc égoutt tremp marin incorpor form
  dor port baiss goût nettoy prépar commenc continu termin enfourn étal dispos saupoudr arros fouett
  plong pass plac dépos délay dilu mouill tourn retourn filtr press râp grill mijot enlev façonn
  roul vérifi rectifi dress décor dégust tamis badigeonn frott jet allum emball accompagn écaill vid détaill concass ôt essor sabl abaiss étir pli ferm piqu entaill enrob parsem`;

/** Imperatives, infinitives and the words that open an instruction. */
export const INSTRUCTION_WORDS: ReadonlySet<string> = new Set([
  ...splitWords(FRENCH_VERB_STEMS).flatMap((stem) =>
    ['e', 'es', 'er', 'ez'].map((ending) => stem + ending),
  ),
  ...splitWords(`faire fais fait faites mettre mets met mettez cuire cuis cuisez servir sers servez
    couvrir couvre couvrez frire bouillir battre bats battez pétrir pétris pétrissez saler salez
    poivrez fariner farinez réduire réduis réduisez prendre prends prenez farcir farcis farcissez éteindre ensuite
    puis après quand lorsque pendant dans enfin abord tu on vous je
    add wash cut chop slice dice peel pound grind blend mix stir pour heat preheat boil parboil fry
    cook simmer leave let allow remove season rinse drain soak marinate put place bring cover serve
    bake grill roast steam mash knead whisk beat combine melt saute turn reduce taste sprinkle spread
    roll shape fold wrap scoop transfer toss garnish keep make start set sieve strain dissolve pick
    lastly bleach scrape squeeze deep remettre remets first then next after when once while meanwhile finally now in you we i`),
]);

/** An unlisted verb shows by the determiner after it: "Brown the onions". */
export const VERB_OBJECT_PATTERN =
  /^(?!pour |for |de |avec |with |et |and )[a-zà-ÿ]+ (?:the |your |it\b|them\b|everything|all |le |la |les |l['’]|tout|ton |ta |tes )/i;
