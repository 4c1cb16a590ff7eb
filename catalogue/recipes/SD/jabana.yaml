title: {fr: Jabana, en: Jabana}
aliases: [café soudanais au gingembre, قهوة الجبنة]
summary:
  fr: Café relevé de gingembre, servi dans de minuscules tasses, le rituel des Bedja de l’Est.
  en: Coffee fiery with ginger, served in tiny cups, the ritual of the Beja in the east.
type: drink
servings: 4
minutes: 12
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear dark_brown, toppings: []}
ingredients:
  - 4 tbsp ground_coffee
  - 1 tsp ground_ginger
  - 4 cardamom | gousses écrasées | pods, crushed
  - 400 ml water
  - 2 tbsp sugar
steps:
  - fr: Mettez le café, le gingembre, la cardamome et l’eau dans une petite cafetière sur feu doux.
    en: Put the coffee, ginger, cardamom and water in a small pot over low heat.
  - fr: Laissez monter trois fois en 6 min, en retirant du feu avant le débordement.
    en: Let it rise three times over 6 min, pulling it off before it boils over.
  - fr: Attendez 3 min que le marc tombe et versez sur le sucre, au fond des tasses.
    en: Wait 3 min for the grounds to sink and pour onto the sugar in the cups.
