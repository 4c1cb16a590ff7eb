title: {fr: Fakoye, en: Fakoye}
aliases: [fakouhoye, fakou-hoy, sauce noire]
summary:
  fr: La sauce noire des Songhaï, aux feuilles de corète séchées et au mouton, servie aux hôtes de Gao à Bamako.
  en: The black Songhai sauce of dried jute leaves and mutton, served to guests from Gao to Bamako.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 135
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [ml-lemouroudji]
starch: {side: ci-riz-blanc, dish: {fr: Fakoye, en: Fakoye}, alternatives: [ml-widjila-nature, gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth black gold, toppings: [meat]}
ingredients:
  - 70 g dried_jute_leaves
  - 2 tbsp shea_butter
  - 700 g lamb | en morceaux | in pieces
  - 2 onion | hachés | chopped
  - 1 tsp cumin
  - 0.5 tsp aniseed
  - 3 selim_pepper
  - 1 tbsp soumbala
  - 4 dates | dénoyautées | stoned
  - 1.2 l water | pour la sauce | for the sauce
  - 1 tbsp ghee
  - 400 g rice for_starch
  - salt
steps:
  - fr: Frottez la corète séchée avec la moitié du beurre de karité fondu, jusqu’à ce qu’elle noircisse, en ôtant les brindilles. Pilez le cumin, l’anis, le poivre de Selim, le soumbala et les dattes.
    en: Rub the dried jute leaves with half the melted shea butter until they darken, picking out any twigs. Pound the cumin, aniseed, Selim pepper, locust beans and dates.
  - fr: Dorez le mouton et les oignons 10 min dans le reste de karité. Ajoutez les épices pilées, l’eau et du sel et cuisez 30 min à couvert.
    en: Brown the lamb and onions in the remaining shea butter for 10 min. Add the pounded spices, water and salt and cook, covered, for 30 min.
  - fr: Versez les feuilles en pluie. Laissez mijoter 1 h 15 à feu doux, couvercle entrouvert, jusqu’à ce que la sauce soit noire, sans amertume, et que le gras remonte.
    en: Sprinkle in the leaves. Simmer on low heat for 1 h 15 with the lid ajar, until the sauce is black, no longer bitter, and the fat rises.
  - fr: "Pendant ce temps, faites un riz bien détaché : 17 min à couvert et à feu doux, dans un peu moins de deux fois son volume d’eau salée."
    en: Meanwhile, make fluffy rice, 17 min under a lid on low heat, in a little less than twice its volume of salted water.
    for_starch: true
  - fr: Arrosez le fakoye de ghee chaud au moment de servir.
    en: Spoon the hot ghee over the fakoye as you serve it.
