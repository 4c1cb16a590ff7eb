import { splitWords, stemWord } from '../../text';

// These are allow-lists: a word that is in none of them may name a second food, and so an
// allergen. Never add a food, or a word that changes which product is bought.

const createWordSet = (words: string[]): ReadonlySet<string> => new Set(words.map(stemWord));

const addFeminineForms = (text: string): string[] =>
  splitWords(text).flatMap((word) => [word, `${word}e`]);

/** May stand before or after an ingredient's name. */
export const MODIFIER_WORDS = createWordSet([
  ...addFeminineForms(`haché émincé coupé pelé épluché écrasé râpé ciselé concassé pilé tranché lavé
    rincé égoutté essoré épépiné dénoyauté désossé écaillé vidé nettoyé paré décortiqué effeuillé
    équeuté émietté battu fondu ramolli tamisé trempé pressé mixé fendu piqué décongelé surgelé mûr
    froid chaud bouillant petit grand fin ras bombé découpé mondé`),
  ...splitWords(`gros grosse moyen moyenne beau belle frais fraîche entier entière tiède ferme bio
    finement grossièrement fraîchement légèrement bien très et puis facultatif facultative
    chopped sliced diced minced cubed cut peeled crushed grated shredded pounded mashed halved
    quartered washed rinsed drained seeded deseeded pitted stoned cored boned boneless skinless
    scaled gutted cleaned trimmed shelled deveined crumbled torn beaten whisked melted softened
    sifted soaked squeezed juiced blended slit pierced thawed frozen ripe cold warm lukewarm boiling
    small medium large big fresh whole firm organic level heaped packed unsalted finely thinly
    thickly roughly coarsely freshly lightly well very and then optional divided extra virgin vierge
    mou molle soft jointed skinned blanched`),
]);

/** Ground cumin is cumin, but dried tomatoes are not tomatoes. */
export const SPICE_MODIFIER_WORDS = createWordSet([
  ...addFeminineForms('moulu séché'),
  ...splitWords('ground dried'),
]);

/** Begin a note, as a comma or a parenthesis does. */
export const PREPOSITIONS = createWordSet(splitWords('en pour à sans in into for to at'));

/** Allowed only inside a note: "chicken, in cubes" is chicken, but "chicken cubes" may be stock. */
export const NOTE_WORDS = createWordSet(
  splitWords(`de d du des le la l les un une deux trois quatre huit environ dés cube morceau
    rondelle lamelle lanière tranche quartier tronçon bâtonnet julienne moitié épais épaisse longueur
    servir service décorer décoration garnir garniture cuisson marinade sauce température ambiante
    the a of two three four eight about half halves piece chunk ring round strip slice wedge quarter
    dice bite size sized thin thick lengthways lengthwise serve serving garnish cooking room
    temperature g kg ml cl l oz ounce lb lbs cm mm inch darne anneau bâton carré arête peau steak baton
    stick square length`),
);
