title: {fr: Tajine de veau au chou-fleur, en: Veal and cauliflower tagine}
aliases: [lham bel chiflor, طاجين الشيفلور]
summary:
  fr: Veau en sauce jaune et bouquets de chou-fleur dorés au cumin, un déjeuner familial de saison froide.
  en: Veal in a yellow sauce with cauliflower browned in cumin, a cold-season family lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: sometimes
keeps: 3
goes_with: [ma-salade-betteraves]
starch: {side: ma-pain-rond, dish: {fr: Tajine de veau au chou-fleur, en: Veal and cauliflower tagine}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion yellow, toppings: [cauliflower, meat, lime yellow]}
ingredients:
  - 500 g veal | en morceaux | in pieces
  - 1 cauliflower | en gros bouquets | in large florets
  - 1 onion | haché | chopped
  - 3 clove garlic | haché | chopped
  - 1 tsp ground_ginger
  - 1 tsp turmeric
  - 1 tsp cumin
  - 0.5 preserved_lemon | en dés | diced
  - 2 tbsp olive_oil
  - 450 ml water
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Dans la moitié de l’huile, faites revenir le veau 8 min avec l’oignon, l’ail, le gingembre et le curcuma. Salez, versez l’eau, couvrez et laissez cuire 1 h à feu doux.
    en: In half the oil, fry the veal for 8 min with the onion, garlic, ginger and turmeric. Season, add the water and cook, covered, for 1 h over low heat.
  - fr: Pendant ce temps, blanchissez le chou-fleur 4 min, séchez-le et dorez-le 6 min à la poêle dans le reste d’huile avec le cumin.
    en: Meanwhile, blanch the cauliflower for 4 min, dry it and brown it for 6 min in a frying pan with the remaining oil and the cumin.
  - fr: Plantez les bouquets autour de la viande, ajoutez le citron confit et laissez-les s’imprégner 12 min sans les briser.
    en: Stand the florets around the meat, add the preserved lemon and let them soak up the sauce for 12 min without breaking.
  - fr: Servez dès que la sauce est courte.
    en: Serve as soon as the sauce has reduced.
  - fr: Présentez le pain à côté, coupé en quartiers.
    en: Serve the bread alongside, cut in wedges.
    for_starch: true
