title: {fr: Tomidji, en: Tomidji}
aliases: [jus de tomi, jus de tamarin]
summary:
  fr: Boisson brune au tamarin et au sucre caramélisé, servie dans le Nord pour rompre le jeûne.
  en: A brown drink of tamarind and caramelised sugar, served in the north to break the fast.
type: drink
servings: 6
minutes: 120
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear brown, toppings: [ice]}
ingredients:
  - 160 g tamarind
  - 1.5 l water
  - 130 g sugar
  - 15 g ginger
steps:
  - fr: Faites frémir le tamarin et le gingembre écrasé 10 min dans l’eau, puis laissez tiédir 30 min.
    en: Simmer the tamarind and bruised ginger in the water for 10 min, then cool for 30 min.
  - fr: Malaxez pour détacher la pulpe des noyaux et passez au tamis.
    en: Squeeze to free the pulp from the stones and pass through a sieve.
  - fr: Caramélisez le sucre à sec 5 min dans une grande casserole. Hors du feu, versez petit à petit un quart du jus, en prenant garde aux projections.
    en: Caramelise the sugar in a large dry pan for 5 min. Off the heat, add a quarter of the juice little by little, minding the splashes.
  - fr: Remuez 3 min à feu doux pour dissoudre le caramel durci, ajoutez le reste du jus et mettez 1 h au frais.
    en: Stir on low for 3 min to dissolve the hardened caramel, add the rest of the juice and chill for 1 h.
