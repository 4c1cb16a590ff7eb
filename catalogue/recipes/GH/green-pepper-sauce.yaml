title: {fr: Sauce verte au kpakpo shito, en: Kpakpo shito green sauce}
aliases: [green shito]
summary:
  fr: Condiment vert et fruité de petits piments ronds, pour les grillades et les fritures.
  en: A fruity green relish of small round chillies, for grilled and fried food.
type: side
servings: 8
minutes: 15
frequency: sometimes
keeps: 4
freezes: true
art: {vessel: clay, plating: pool, sauce: minced green, toppings: [chilli green, onion]}
ingredients:
  - 8 green_chilli | kpakpo shito | kpakpo shito
  - 1 green_pepper
  - 1 onion
  - 10 g ginger
  - 2 tbsp vegetable_oil
  - 0.5 lime
  - salt
steps:
  - fr: Hachez par à-coups les piments, le poivron, l’oignon et le gingembre, en gardant du grain.
    en: Pulse the chillies, green pepper, onion and ginger, keeping some texture.
  - fr: Faites-les revenir 4 min dans l’huile, pas davantage, pour qu’ils restent verts.
    en: Fry in the oil for 4 min, no longer, so that they stay green.
  - fr: Salez, laissez refroidir et ajoutez le jus de citron vert.
    en: Season, cool and add the lime juice.
