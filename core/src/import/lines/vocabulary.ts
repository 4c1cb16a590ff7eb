import type { Category } from '../../schemas/common';
import type { Ingredient } from '../../schemas/dictionary';
import { ASIDE_OPENERS, ASIDE_WORDS } from './aside-words';
import { createWordSet } from './word-set';

// These are allow-lists: a word that is in none of them may name a second food, and so an
// allergen. Never add a food, or a word that changes which product is bought.

const addFeminineForms = (text: string): string => text.replace(/\S+/g, '$& $&e');

/** May stand before or after an ingredient's name. */
export const MODIFIER_WORDS = createWordSet(
  addFeminineForms(`haché émincé coupé pelé épluché écrasé râpé ciselé concassé pilé tranché lavé
    rincé égoutté essoré épépiné dénoyauté désossé écaillé vidé nettoyé paré décortiqué effeuillé
    équeuté émietté battu fondu ramolli tamisé trempé pressé mixé fendu piqué décongelé surgelé mûr
    froid chaud bouillant petit grand fin ras bombé découpé mondé congelé trié dessalé blanchi dur
    bouilli taillé détaillé dégermé réduit glacé local naturel pur cru lisse léger plein importé
    dégraissé ébouillanté dilué délayé déveiné incisé brossé gratté précuit allongé rond
    ouvert raffiné iodé séparé déchiré émondé ficelé noué parfumé étêté ébarbé écossé refroidi tiédi traité zesté aplati dénervé`),
  `gros grosse moyen moyenne beau bel belle bon bonne frais fraîche entier entière tiède ferme bio
    finement grossièrement fraîchement légèrement préalablement bien très et puis facultatif trop pas non
    facultative optionnel optionnelle tendre jeune nature ordinaire déjà environ taille assez peu un
    chopped sliced diced minced cubed cut peeled crushed grated shredded pounded mashed halved
    quartered washed rinsed drained seeded deseeded pitted stoned cored boned boneless skinless
    scaled gutted cleaned trimmed shelled deveined crumbled torn beaten whisked melted softened
    sifted soaked squeezed juiced blended slit pierced thawed frozen ripe cold warm lukewarm boiling
    small medium large big fresh whole firm organic level heaped packed unsalted finely thinly
    thickly roughly coarsely freshly lightly well very and then optional divided extra virgin vierge
    mou molle soft jointed skinned blanched size sized boiled hard parboiled deboned smashed pressed
    zested sieved chilled cooled warmed scrubbed unpeeled stemmed destemmed julienned snipped picked
    sorted flaked bruised slivered shaved defrosted uncooked raw lean good quality local pure plain
    natural loosely firmly tightly slightly fine coarse young tender overripe regular ordinary clean
    nice smooth creamy crunchy unsweetened unbleached mild sharp flaky iodized runny
    strong scored separated hulled approx about med lg thin thick iced heaping mature
    undrained ones spooned leveled levelled spiralized butterflied flattened tenderized pricked slashed
    debearded shucked husked podded topped tailed segmented ripped gently evenly
    live your over refined bleached thoroughly loose mini tiny unwaxed n kiasi kidogo kubwa ndogo`,
);

/** Begin a note, as a comma or a parenthesis does. */
export const PREPOSITIONS = createWordSet(
  'en pour à au sans selon si avec comme in into for to at as if with without according depending',
);

/** Introduce a food that may replace the line's own. */
export const ALTERNATIVE_WORDS = createWordSet('ou or sinon');

/** After one of these, a word such as "cubes" is a shape and not a food. */
export const SHAPE_PREPOSITIONS = createWordSet('en in into');

/** Made of unknown foods: "for the sauce" is a note, but "with sauce" is not. */
export const PREPARATION_WORDS = createWordSet(
  'sauce marinade farce garniture topping seasoning assaisonnement',
);

/** Allowed only inside a note: "chicken, in cubes" is chicken, but "chicken cubes" may be stock. */
export const NOTE_WORDS = createWordSet(
  `de d du des le la l les un une deux trois quatre six huit dés cube morceau rondelle lamelle
    lanière tranche quartier tronçon bâtonnet julienne moitié épais épaisse longueur servir service
    décorer décoration déco garnir garniture cuisson cuire marinade mariner sauce température ambiante
    darne anneau bâton carré arête peau os goût volonté besoin convenance choix préférence envie ton
    ta votre vos son sa ses tu vous on veux voulez aime aimez as avez possible nécessaire quantité
    suffisante veille nuit toute avance depuis heure h minute min jus zeste dorure dorer saupoudrer
    accompagner accompagnement parfumer couleur couvrir farce plus moins peu beaucoup ça c est y il
    qualité marché brunoise purée demi frire friture finition dessus chacun chacune soit personne par
    option pépin tige feuille brin seulement uniquement juste mieux non pincée poignée
    the a an of two three four eight one half halves piece chunk ring round strip slice wedge quarter
    dice bite lengthways lengthwise crosswise diagonally serve serving garnish garnishing cooking cook
    room temperature temp g gr kg ml cl oz ounce lb lbs pound gram cm mm inch cup tbsp tsp tablespoon
    teaspoon steak baton stick square length taste needed need required desired necessary preferred
    preference preferably ideally your you like want wish have choice own any kind type more less plus
    some little few bit enough overnight hour removed discarded reserved left kept on off skin bone
    seed stem stalk end top tail leaf part only floret matchstick dusting greasing brushing drizzling
    sprinkling topping frying deep boil marinating seasoning colour color flavour flavor heat juice
    zest total each it is are not too much but so from them up out pan dry patted white green
    available using use best better ok okay will do can also o oo please quantity amount cover
    decorate pinch handful sprig moon grain against broken split additional pith core rib membrane shell woody tough outer root
    horizontally vertically widthwise bias diagonal coin ribbon rough long wide equal even approximately
    around weight recommended note see recipe below brand store bought favourite favorite i used my
    other another autre similar ensemble together fried frit frite plat tenir sortir attention assaisonner
    assaisonnement relever filet fat rind crust mg packet sachet tin can litre liter spoon cuillère
    boîte verre kilo black noir yellow pulp pulpe écorce`,
);

const isIn =
  (...categories: Category[]) =>
  ({ category }: Ingredient): boolean =>
    categories.includes(category);

const hasKey =
  (pattern: RegExp) =>
  ({ key }: Ingredient): boolean =>
    pattern.test(key);

const isFlesh =
  (tag: 'meat' | 'fish') =>
  ({ category, contains }: Ingredient): boolean =>
    (category === 'meat_fish' || category === 'canned_dry') && contains.includes(tag);

/** Modifiers of some foods only: ground cumin is cumin, but dried tomatoes are not tomatoes. */
// biome-ignore format: a lookup table reads better as a paragraph
const CONDITIONAL_MODIFIERS: [ReadonlySet<string>, (ingredient: Ingredient) => boolean][] = [
  [createWordSet('séché séchée sec sèche dried dry'), (ingredient) => (isIn('spices_condiments', 'canned_dry', 'grains_starch')(ingredient) && ingredient.key !== 'mustard') || hasKey(/^(?:smoked_|salt_cod|stockfish|guedj|yet$|bitterleaf|eru_)/)(ingredient)],
  [createWordSet('moulu moulue ground grinded grounded poudre powder powdered cracked'), (ingredient) => isIn('spices_condiments')(ingredient) ? ingredient.key !== 'mustard' : hasKey(/egusi|ogbono|^dried_/)(ingredient)],
  [createWordSet('grain graine seed pod spice seasoning'), (ingredient) => (ingredient.sold?.by === 'seasoning' && ingredient.key !== 'mustard') || hasKey(/egusi|ogbono|njangsa/)(ingredient)],
  [createWordSet('grillé grillée torréfié torréfiée toasted roasted frit frite'), isIn('spices_condiments', 'canned_dry')],
  [createWordSet('gris grise violet violette rouge vert verte jaune blanc blanche red green yellow white baby'), (ingredient) => (isIn('produce')(ingredient) && !hasKey(/^(?:red|green)_/)(ingredient)) || hasKey(/gari|maize|cardamom|palm_oil|hibiscus|sesame|quinoa|^olives/)(ingredient)],
  [createWordSet('feuille leaf plat flat frisé curly italian'), (ingredient) => ingredient.families.includes('herb') || hasKey(/lea(?:f|ves)|spinach|kale|lettuce|cabbage|celery|oregano|rosemary|hibiscus/)(ingredient)],
  [createWordSet('poisson fish mer'), isFlesh('fish')],
  [createWordSet('viande meat maigre bone in skin on stew stewing full'), isFlesh('meat')],
  [createWordSet('free range fermier kienyeji broiler'), hasKey(/^(?:egg|chicken)/)],
  [createWordSet('fumé fumée fumer smoked streaky'), hasKey(/^(?:bacon|kethiakh|smoked_)/)],
  [createWordSet('conserve boîte canned tinned'), hasKey(/^tinned_|coconut_milk|tomato_paste|sweetcorn|palm_nut_pulp/)],
  [createWordSet('pistil filament thread strand'), hasKey(/saffron/)],
  [createWordSet('wedge quartier floret'), isIn('produce')],
  [createWordSet('chair golden granny smith gala waxy floury baking maris piper charlotte vine grappe'), hasKey(/^(?:apple|potato|tomato)$/)],
  [createWordSet('semisweet semi sweet bittersweet dessert'), hasKey(/chocolate$/)],
  [createWordSet('rouleau ready rolled'), hasKey(/pastry$/)],
  [createWordSet('long grain ofada'), hasKey(/rice$/)],
  [createWordSet('fromage cheese'), ({ families }) => families.includes('cheese')],
  [createWordSet('pasta pâtes noodles elbow'), hasKey(/pasta|spaghetti|macaroni|vermicelli|orzo/)],
  [createWordSet('pepper piment chilli chili chile hot fort piquant spicy'), hasKey(/chilli|scotch_bonnet|any_pepper|paprika|curry/)],
  [createWordSet('pepper sweet doux'), hasKey(/^(?:red|green|sweet)_pepper/)],
  [createWordSet('hot tap filtered ice'), hasKey(/^water$|^milk$|broth/)],
  [createWordSet('low reduced full fat free nonfat lowfat light sodium allégé allégée homemade maison'), (ingredient) => isIn('dairy_eggs')(ingredient) || hasKey(/broth|soy_sauce|coconut_milk|mayonnaise/)(ingredient)],
  [createWordSet('maggi jumbo knorr knorrox royco onga adja doli mami tak kadi oxo terra star étoile seasoning bouillon cube tablette'), hasKey(/_cube$|_seasoning$/)],
  [createWordSet('gino derica tasty tom pomo salsa dieg bou diar linguère alyssa aïcha sonia rajah ducros simba mbili lion tiger double concentrated'), hasKey(/tomato_paste|tinned_tomatoes|curry|thyme/)],
  [createWordSet('peak nido gloria carnation ideal dano nestlé bonnet rouge vitalait laicran cowbell loya brookside cream'), hasKey(/milk/)],
  [createWordSet('jumbo king tiger rose'), hasKey(/^prawns$/)],
  [createWordSet('cooked cuit cuite leftover grillé grillée frit frite braisé braisée grilled roasted fried steamed'), isIn('meat_fish', 'produce')],
  [createWordSet('liquide liquid clear'), hasKey(/^(?:honey|cream|vanilla|potash|milk)$/)],
  [createWordSet('blond golden light dark'), hasKey(/sugar$/)],
  [createWordSet('sauté rôti épaule collier jarret knuckle neck shank shoulder braising'), isFlesh('meat')],
  [createWordSet('rassis rassise stale day old agege'), hasKey(/bread|baguette/)],
  [createWordSet('aya salad dinor niinal mayor aromate lesieur frytol elianto rina golden kings mamador power oléor diamaor azur jadida simas planta guinée'), isIn('oils')],
  [createWordSet('amora maille calvé bama heinz lesieur aromate armanti colman'), hasKey(/mustard|mayonnaise|ketchup|vinegar/)],
  [createWordSet('dari ferrero tria sim jogoo exe pembe soko ndovu dola iwisa ace star penny honeywell dangote talia panzani barilla maman t45 t55 t65 cake'), isIn('grains_starch')],
  [createWordSet('tuwo golden sella broken gambiaka tilda tastic mama gold uncle ben abakaliki jasmine thai thaï perfumed foreign'), hasKey(/rice$/)],
  [createWordSet('alsa saf instant déshydraté déshydratée sec sèche dry dried active fast action royal chapa'), hasKey(/yeast|baking_powder|raising_agent|vanilla_sugar/)],
  [createWordSet('jif skippy mutti kara exeter titus lucky star koo geisha trofai nkulenu mrs ball s'), (ingredient) => isIn('canned_dry')(ingredient) || hasKey(/chutney|^sardine$/)(ingredient)],
  [createWordSet('beldi fermier fermière bicyclette layer native country'), (ingredient) => isIn('meat_fish', 'dairy_eggs', 'produce')(ingredient) || hasKey(/preserved_lemon|olive/)(ingredient)],
  [createWordSet('sucré sucrée juteux juteuse sweet juicy'), hasKey(/^(?:pineapple|mango|orange|banana|papaya|melon|watermelon|ripe_plantain|tomato|lemon|lime)$/)],
  [createWordSet('kponan krenglè puna pona'), hasKey(/yam$/)],
  [createWordSet('medjool mejhoul deglet nour'), hasKey(/^date/)],
  [createWordSet('ga fante fanti'), hasKey(/kenkey/)],
  [createWordSet('vanille vanilla sucré sucrée'), hasKey(/^(?:yoghurt|soured_milk|peanut_paste)$/)],
  [createWordSet('taliouine'), hasKey(/^saffron$/)],
  [createWordSet('ijebu'), hasKey(/^gari$/)],
  [createWordSet('penja'), hasKey(/_pepper$/)],
  [createWordSet('poilu bleu blue'), hasKey(/^crab$/)],
  [createWordSet('fond cœur coeur heart'), hasKey(/^artichoke$/)],
];

export const isModifierOf = (word: string, ingredient: Ingredient): boolean =>
  MODIFIER_WORDS.has(word) ||
  CONDITIONAL_MODIFIERS.some(([words, applies]) => words.has(word) && applies(ingredient));

/** True for a word that describes a food, whichever food it is. */
export const isDescriptiveWord = (word: string): boolean =>
  [MODIFIER_WORDS, PREPOSITIONS, ALTERNATIVE_WORDS, NOTE_WORDS, ASIDE_OPENERS, ASIDE_WORDS].some(
    (words) => words.has(word),
  );

export const isVocabularyWord = (word: string): boolean =>
  isDescriptiveWord(word) || CONDITIONAL_MODIFIERS.some(([words]) => words.has(word));
