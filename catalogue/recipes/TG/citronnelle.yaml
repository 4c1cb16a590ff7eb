title: {fr: Citronnelle glacée, en: Iced lemongrass tea}
summary:
  fr: Infusion de citronnelle au citron vert, gardée au frais pour les visiteurs.
  en: A lemongrass infusion with lime, kept cold for visitors.
type: drink
servings: 6
minutes: 140
frequency: sometimes
keeps: 2
art: {vessel: glass, plating: pool, sauce: clear yellow, toppings: [lime, ice]}
ingredients:
  - 6 lemongrass
  - 1.5 l water
  - 70 g brown_sugar
  - 1 lime
steps:
  - fr: Écrasez la citronnelle avec un pilon et faites-la bouillir 10 min dans l’eau.
    en: Bruise the lemongrass with a pestle and boil in the water for 10 min.
  - fr: Ajoutez le sucre roux et laissez refroidir 30 min sous un couvercle.
    en: Add the brown sugar and cool under a lid for 30 min.
  - fr: Filtrez, pressez-y le citron vert et gardez 1 h 30 au froid.
    en: Strain, squeeze in the lime and keep cold for 1 h 30.
