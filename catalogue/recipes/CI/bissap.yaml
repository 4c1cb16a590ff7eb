title: {fr: Bissap à l’ananas, en: Bissap with pineapple}
aliases: [jus de bissap]
summary:
  fr: Hibiscus bouilli avec des épluchures d’ananas, vendu à demi congelé dans les rues d’Abidjan.
  en: Hibiscus boiled with pineapple peel, sold half frozen on the streets of Abidjan.
type: drink
servings: 6
minutes: 165
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear crimson, toppings: [ice, fruit_cubes yellow]}
ingredients:
  - 60 g dried_hibiscus
  - 0.5 pineapple
  - 1.7 l water
  - 6 sprig mint
  - 120 g sugar
  - 1 sachet vanilla_sugar
steps:
  - fr: Brossez l’ananas et pelez-le. Faites bouillir sa peau 15 min dans l’eau avec les fleurs d’hibiscus rincées.
    en: Scrub and peel the pineapple. Boil its skin in the water for 15 min with the rinsed hibiscus.
  - fr: Coupez le feu, ajoutez la menthe, le sucre et le sucre vanillé et laissez refroidir 40 min.
    en: Turn off the heat, add the mint, sugar and vanilla sugar and cool for 40 min.
  - fr: Mixez la chair du fruit, ajoutez-la et filtrez le tout.
    en: Blend the flesh of the fruit, add it and strain everything.
  - fr: Placez 1 h 30 au congélateur, jusqu’aux premiers cristaux.
    en: Put in the freezer for 1 h 30, until the first crystals form.
