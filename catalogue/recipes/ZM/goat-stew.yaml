title: {fr: Chèvre en sauce, en: Goat stew}
aliases: [mbuzi, imbushi]
summary:
  fr: Chèvre de la province du Sud mijotée au gingembre et au curry, pour les réunions de famille.
  en: Southern Province goat stewed with ginger and curry powder, for family gatherings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [zm-kalembula]
same_as: mw-nyama-ya-mbuzi
starch: {side: zm-nshima, dish: {fr: Chèvre en sauce, en: Goat stew}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: smooth rust, toppings: [meat, pepper]}
ingredients:
  - 900 g goat | en morceaux | in pieces
  - 20 g ginger | écrasé | bruised
  - 700 ml water
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 1 green_pepper | en dés | diced
  - 2 tsp curry_powder
  - 4 tomato | hachées | chopped
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Faites cuire la viande de chèvre 1 h 15 à couvert dans l’eau, avec le gingembre et du sel, en écumant au début.
    en: Cook the goat in the water with the ginger and salt for 1 h 15, covered, skimming at the start.
  - fr: Dans une cocotte, faites revenir l’oignon, le poivron et le curry 4 min dans l’huile, puis les morceaux égouttés 6 min.
    en: In a casserole, fry the onion, green pepper and curry powder in the oil for 4 min, then the drained pieces for 6 min.
  - fr: Ajoutez les tomates et ce qui reste du jus de cuisson, et laissez épaissir 22 min.
    en: Add the tomatoes and what remains of the cooking liquid, and let it thicken for 22 min.
  - fr: Pendant ce temps, tournez dans l’eau chaude un tiers de la farine de maïs ; quand elle a bouilli 12 min, ajoutez le reste, battez bien et façonnez le nshima.
    en: Meanwhile, stir a third of the maize flour into the hot water; when it has boiled for 12 min, add the rest, beat well and shape the nshima.
    for_starch: true
