title: {fr: Dawa chaud, en: Hot dawa}
aliases: [dawa]
summary:
  fr: Gingembre, citron et miel, le « remède » que tout Nairobi commande pendant le froid de juillet.
  en: Ginger, lemon and honey, the “medicine” all Nairobi orders in the July cold.
type: drink
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear yellow, toppings: [lime yellow]}
ingredients:
  - 60 g ginger
  - 1 l water
  - 2 lemon
  - 4 tbsp honey
steps:
  - fr: Râpez le gingembre avec sa peau et faites-le bouillir 8 min dans l’eau.
    en: Grate the ginger, skin and all, and boil it in the water for 8 min.
  - fr: Pressez les citrons dans de grandes tasses et ajoutez le miel.
    en: Squeeze the lemons into large mugs and add the honey.
  - fr: Filtrez l’infusion par-dessus, remuez et buvez très chaud.
    en: Strain the brew over them, stir and drink very hot.
