title: {fr: Patates bouillies aux arachides, en: Boiled sweet potatoes with peanuts}
summary:
  fr: Patates douces cuites dans leur peau, emportées le matin à l’école ou au champ.
  en: Sweet potatoes cooked in their skins, carried to school or the fields in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
art: {vessel: basket, plating: pile, toppings: [potato, peanut]}
ingredients:
  - 900 g sweet_potato | petites | small
  - 80 g roasted_peanuts
  - 400 ml water
  - 1 pinch salt
steps:
  - fr: Brossez les patates douces et serrez-les dans une marmite avec l’eau et le sel.
    en: Scrub the sweet potatoes and pack them into a pot with the water and salt.
  - fr: Cuisez 25 min à couvert, à feu moyen, jusqu’à ce qu’une lame les traverse. Videz l’eau restante et laissez-les 3 min sur le feu, à découvert, pour qu’elles caramélisent un peu.
    en: Cook, covered, over medium heat for 25 min, until a blade passes through. Pour off any water and leave them uncovered on the heat for 3 min to caramelise a little.
  - fr: Pelez-les avec les doigts et mangez-les tièdes avec les arachides.
    en: Peel with your fingers and eat warm with the peanuts.
