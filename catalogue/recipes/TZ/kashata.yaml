title: {fr: Kashata za karanga, en: Kashata za karanga}
aliases: [kashata]
summary:
  fr: Losanges d’arachide au caramel, que le marchand de café ambulant propose avec ses petites tasses amères.
  en: Diamonds of peanut brittle, offered by the roaming coffee seller with his small bitter cups.
type: dessert
servings: 8
minutes: 40
frequency: sometimes
keeps: 7
art: {vessel: board, plating: pile, toppings: [diamond caramel, peanut]}
ingredients:
  - 200 g roasted_peanuts
  - 1 tsp vegetable_oil
  - 200 g sugar
  - 0.5 tsp cardamom | moulue | ground
steps:
  - fr: Concassez les arachides grillées. Enduisez d’huile une planche et un rouleau.
    en: Crush the roasted peanuts. Smear a board and a rolling pin with the oil.
  - fr: Faites fondre le sucre à sec, 7 min à feu moyen, jusqu’à obtenir une couleur d’ambre, et jetez-y les arachides et la cardamome.
    en: Melt the sugar in a dry pan over medium heat for 7 min, until amber, and throw in the peanuts and cardamom.
  - fr: Renversez sur la planche sans y mettre les doigts, aplatissez et marquez aussitôt des losanges. Cassez-les après 20 min.
    en: Tip onto the board, keeping your fingers clear, roll flat and score into diamonds at once. Snap apart after 20 min.
