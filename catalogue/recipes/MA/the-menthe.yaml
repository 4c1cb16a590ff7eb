title: {fr: Thé à la menthe, en: Moroccan mint tea}
aliases: [atay, atay b naanaa, أتاي, شاي بالنعناع]
summary:
  fr: Thé vert et menthe fraîche versés de haut, offerts à toute heure à qui passe la porte.
  en: Green tea and fresh mint poured from a height, offered at any hour to whoever comes in.
type: drink
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy gold, toppings: [mint]}
ingredients:
  - 1 tbsp green_tea | gunpowder | gunpowder
  - 1 bunch mint
  - 50 g sugar
  - 900 ml water
steps:
  - fr: Couvrez le thé d’un peu d’eau bouillante dans une théière allant au feu, faites tourner et jetez cette eau amère.
    en: Cover the tea with a little boiling water in a flameproof teapot, swirl and pour away this bitter rinse.
  - fr: Remplissez du reste d’eau et laissez frémir 3 min sur le feu.
    en: Fill with the remaining water and simmer on the stove for 3 min.
  - fr: Hors du feu, enfoncez la menthe sous le liquide, ajoutez le sucre et attendez 4 min.
    en: Off the heat, push the mint under the liquid, add the sugar and wait 4 min.
  - fr: Transvasez plusieurs fois entre un verre et la théière pour mélanger, puis servez de haut pour faire mousser.
    en: Pour back and forth between a glass and the pot to mix, then serve from high up to raise a foam.
