title: {fr: Chocolat chaud et pain beurré, en: Hot cocoa with bread and margarine}
summary:
  fr: Une tasse de cacao au lait en poudre et du pain à la margarine, le déjeuner des enfants avant l’école.
  en: A mug of cocoa made with powdered milk, and bread with margarine, the children’s breakfast before school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy brown}
ingredients:
  - 3 tbsp cocoa_powder
  - 80 g milk_powder
  - 4 tbsp sugar
  - 1 l water
  - 1 baguette
  - 40 g margarine
steps:
  - fr: Mettez l’eau à bouillir. Dans un pichet, mêlez à sec le cacao, le lait en poudre et le sucre.
    en: Put the water on to boil. In a jug, mix the cocoa, milk powder and sugar while dry.
  - fr: Faites-en une pâte lisse avec un peu d’eau chaude, puis versez le reste en remuant.
    en: Work them to a smooth paste with a little hot water, then stir in the rest.
  - fr: Fendez la baguette, étalez-y la margarine et donnez-en un morceau avec chaque tasse.
    en: Slit the baguette, spread the margarine inside and hand out a piece with each mug.
