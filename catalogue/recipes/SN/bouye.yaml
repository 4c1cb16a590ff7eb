title: {fr: Jus de bouye, en: Bouye}
aliases: [buy, jus de pain de singe, jus de baobab]
summary:
  fr: Boisson onctueuse et acidulée au fruit du baobab et au lait, servie aux fêtes.
  en: A thick, tangy drink of baobab fruit and milk, served at celebrations.
type: drink
servings: 6
minutes: 80
frequency: everyday
occasions: [iftar, ceremony, eid_fitr]
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: creamy cream, toppings: [], finish: spice}
ingredients:
  - 100 g baobab_fruit_powder
  - 1.2 l water
  - 160 ml evaporated_milk
  - 110 g sugar
  - 1 tsp orange_blossom_water
  - 1 pinch nutmeg
steps:
  - fr: Fouettez la poudre de fruit de baobab dans l’eau tiède et laissez-la épaissir 10 min.
    en: Whisk the baobab fruit powder into the lukewarm water and let it thicken for 10 min.
  - fr: Passez au tamis, puis ajoutez le sucre, le lait concentré non sucré, l’eau de fleur d’oranger et la muscade.
    en: Sieve, then add the sugar, evaporated milk, orange blossom water and nutmeg.
  - fr: Gardez 1 h au froid et secouez la bouteille avant de verser.
    en: Keep cold for 1 h and shake the bottle before pouring.
