title: {fr: Concada, en: Concada}
aliases: [konkada]
summary:
  fr: Nougat dur d’arachides au caramel, vendu en bocal devant les écoles.
  en: Hard peanut and caramel brittle, sold from jars outside schools.
type: dessert
servings: 8
minutes: 35
art: {vessel: board, plating: pile, toppings: [diamond caramel, peanut]}
ingredients:
  - 250 g roasted_peanuts | sans peau | skinned
  - 180 g sugar
  - 3 tbsp water
  - 0.5 lime
  - 1 tsp vegetable_oil
steps:
  - fr: Concassez les arachides grillées sous une bouteille. Enduisez d’huile une planche et cette bouteille.
    en: Crack the roasted peanuts under a bottle. Smear a board and the bottle with the oil.
  - fr: Cuisez le sucre, l’eau et le jus du citron vert 8 min à feu moyen, jusqu’à un caramel blond.
    en: Cook the sugar, water and lime juice over medium heat for 8 min, to a pale caramel.
  - fr: Mêlez-y les arachides, renversez sur la planche et aplatissez à la bouteille sans toucher la masse brûlante.
    en: Stir in the peanuts, tip onto the board and flatten with the bottle without touching the scalding mass.
  - fr: Coupez en losanges tant que c’est chaud et laissez durcir 15 min.
    en: Cut into diamonds while hot and leave to harden for 15 min.
