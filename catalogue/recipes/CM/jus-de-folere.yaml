title: {fr: Jus de foléré, en: Foléré drink}
aliases: [foléré, jus d’oseille]
summary:
  fr: Hibiscus bouilli avec des peaux d’ananas et de la citronnelle, vendu glacé en petites bouteilles.
  en: Hibiscus boiled with pineapple skins and lemongrass, sold ice-cold in small bottles.
type: drink
servings: 8
minutes: 150
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
same_as: ci-bissap
art: {vessel: glass, plating: pool, sauce: clear crimson, toppings: [fruit_cubes yellow]}
ingredients:
  - 70 g dried_hibiscus
  - 0.5 pineapple
  - 2 lemongrass
  - 150 g sugar
  - 2 l water
steps:
  - fr: Brossez l’ananas et pelez-le. Faites bouillir ses peaux 20 min dans l’eau avec l’hibiscus rincé et la citronnelle.
    en: Scrub and peel the pineapple. Boil its skins for 20 min in the water with the rinsed hibiscus and the lemongrass.
  - fr: Mixez la chair, ajoutez-la hors du feu avec le sucre et filtrez à travers un linge.
    en: Blend the flesh, add it off the heat with the sugar and strain through a cloth.
  - fr: Mettez en bouteilles une fois tiède et laissez 2 h au réfrigérateur.
    en: Bottle once lukewarm and leave in the fridge for 2 h.
