title: {fr: Sobolo, en: Sobolo}
summary:
  fr: Hibiscus très épicé, au gingembre, au hwentia et à la maniguette, servi glacé aux fêtes.
  en: Heavily spiced hibiscus with ginger, hwentia and grains of paradise, served iced at parties.
type: drink
servings: 8
minutes: 180
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear purple, toppings: [ice, orange]}
ingredients:
  - 80 g dried_hibiscus
  - 90 g ginger
  - 4 selim_pepper | hwentia | hwentia
  - 8 cloves
  - 0.5 tsp grains_of_paradise
  - 150 g sugar
  - 2.2 l water
steps:
  - fr: Concassez le gingembre avec le poivre de Selim, les clous de girofle et la maniguette.
    en: Smash the ginger with the Selim pepper, cloves and grains of paradise.
  - fr: Faites-les bouillir 25 min dans l’eau avec l’hibiscus, jusqu’à obtenir un pourpre opaque.
    en: Boil them in the water with the hibiscus for 25 min, to an opaque purple.
  - fr: Ajoutez le sucre, laissez infuser 30 min, filtrez et réfrigérez 2 h.
    en: Add the sugar, steep for 30 min, strain and refrigerate for 2 h.
