title: {fr: Superkanja, en: Superkanja}
aliases: [supakanja]
summary:
  fr: Soupe de gombo et de feuilles au bœuf et au poisson fumé, que les familles aku de Banjul mangent le samedi avec du foufou.
  en: Okra and leaf soup with beef and smoked fish, which Banjul’s Aku families eat with fufu on Saturdays.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 2
freezes: true
starch: {side: gm-fufu, dish: {fr: Superkanja, en: Superkanja}, alternatives: [ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: okra dark_green red, toppings: [meat, smoked_fish]}
ingredients:
  - 350 g beef | en cubes | cubed
  - 1 onion | haché | chopped
  - 400 g okra | émincés | sliced
  - 150 g jute_leaves | kren-kren, hachées | kren-kren, chopped
  - 120 g smoked_catfish | sans arêtes | boned
  - 1 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 700 g cassava_dough for_starch
  - salt
steps:
  - fr: "Faites un bouillon avec le bœuf, l’oignon, du sel et de l’eau pour bien couvrir : 45 min à feu moyen."
    en: Make a stock of the beef, onion, salt and water to cover well, 45 min over medium heat.
  - fr: Ajoutez les gombos, la corète, le silure fumé, le piment entier et l’huile de palme. Faites bouillir 30 min en battant de temps en temps, jusqu’à ce que tout soit lié.
    en: Add the okra, jute leaves, smoked catfish, whole Scotch bonnet and palm oil. Boil for 30 min, beating now and then, until it all draws together.
  - fr: Pendant ce temps, délayez la pâte de manioc avec la moitié de son volume d’eau et tournez-la 20 min sur feu moyen, jusqu’à ce qu’il ne reste plus de blanc.
    en: Meanwhile, loosen the cassava dough with half its volume of water and stir it over medium heat for 20 min, until no white remains.
    for_starch: true
  - fr: Moulez ce foufou en boules et servez la soupe autour.
    en: Mould this fufu into balls and serve the soup around them.
    for_starch: true
