title: {fr: Buna, en: Buna}
aliases: [jebena buna, café éthiopien, Ethiopian coffee]
summary:
  fr: Le café bouilli dans la cruche de terre et versé de haut, autour duquel se réunissent les voisins.
  en: Coffee boiled in a clay pot and poured from a height, over which neighbours gather.
type: drink
servings: 4
minutes: 15
frequency: everyday
keeps: 0
goes_with: [et-kolo]
art: {vessel: cup, plating: pool, sauce: smooth dark_brown}
ingredients:
  - 500 ml water
  - 35 g ground_coffee | fraîchement torréfié | freshly roasted
  - 1 cardamom optional | gousse | pod
  - 4 tsp sugar
steps:
  - fr: Chauffez l’eau dans une jebena ou une casserole étroite, puis ajoutez le café moulu et la cardamome écrasée.
    en: Heat the water in a jebena or narrow pan, then add the ground coffee and crushed cardamom.
  - fr: Laissez monter à feu doux 5 min, en retirant du feu chaque fois que la mousse atteint le bord.
    en: Let it rise over low heat for 5 min, lifting it off each time the foam reaches the rim.
  - fr: Attendez 4 min que le marc tombe et versez d’un seul filet dans de petites tasses, sur le sucre.
    en: Wait 4 min for the grounds to sink and pour in one stream into small cups, over the sugar.
