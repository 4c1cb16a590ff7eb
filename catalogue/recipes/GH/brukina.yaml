title: {fr: Brukina, en: Brukina}
aliases: [burkina]
summary:
  fr: Perles de mil au fond d’une bouteille de lait fermenté, vendue dans les embouteillages d’Accra.
  en: Millet pearls at the bottom of a bottle of fermented milk, sold in Accra traffic jams.
type: snack
meals: [breakfast]
servings: 4
minutes: 45
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: glass, plating: pool, sauce: creamy white, toppings: [peanut]}
ingredients:
  - 140 g millet_pellets
  - 800 ml soured_milk | bien froid | well chilled
  - 50 g sugar
  - 30 g roasted_peanuts optional
  - 1 pinch salt
steps:
  - fr: Mouillez les granulés de mil et cuisez-les 20 min à la vapeur, jusqu’à ce qu’ils foncent. Laissez-les refroidir 15 min, bien séparés.
    en: Wet the millet pellets and steam for 20 min, until they darken. Cool for 15 min, well separated.
  - fr: Secouez le lait caillé avec le sucre et le sel pour le rendre fluide.
    en: Shake the soured milk with the sugar and salt until it pours.
  - fr: Mettez le mil dans de grands verres, remplissez de lait et finissez par les arachides.
    en: Put the millet in tall glasses, fill with the milk and finish with the peanuts.
