title: {fr: Patates bouillies aux arachides, en: Boiled sweet potatoes with peanuts}
summary:
  fr: Patates douces cuites dans leur peau, emportées le matin à l’école ou au champ.
  en: Sweet potatoes cooked in their skins, carried to school or the fields in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
art: {vessel: basket, plating: pile, toppings: [potato, peanut]}
ingredients:
  - 900 g sweet_potato | petites | small
  - 80 g roasted_peanuts
  - 400 ml water
  - 1 pinch salt
steps:
  - fr: Brossez les patates douces et serrez-les dans une marmite avec l’eau et le sel.
    en: Scrub the sweet potatoes and pack them into a pot with the water and salt.
  - fr: Cuisez 25 min à couvert, puis laissez le fond s’assécher 3 min pour qu’elles caramélisent un peu.
    en: Cook, covered, for 25 min, then let the pot run dry for 3 min so that they caramelise a little.
  - fr: Pelez-les avec les doigts et mangez-les tièdes avec les arachides.
    en: Peel with your fingers and eat warm with the peanuts.
