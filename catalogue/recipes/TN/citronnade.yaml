title: {fr: Citronnade tunisienne, en: Tunisian lemonade}
aliases: [assir qares, سيتروناد, عصير قارص]
summary:
  fr: Citronnade trouble faite avec le fruit entier, bue glacée dès le matin en été.
  en: A cloudy lemonade made with the whole fruit, drunk iced from morning on in summer.
type: drink
servings: 6
minutes: 90
frequency: sometimes
occasions: [iftar]
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: smooth yellow, toppings: [lime yellow, ice]}
ingredients:
  - 5 lemon | non traités | unwaxed
  - 170 g sugar
  - 1 sachet vanilla_sugar
  - 1.4 l water
steps:
  - fr: Tranchez et épépinez la moitié des citrons. Faites-les bouillir 15 min avec le sucre dans un tiers de l’eau.
    en: Slice and pip half the lemons. Boil them with the sugar in a third of the water for 15 min.
  - fr: Ajoutez le reste d’eau froide et le sucre vanillé, mixez brièvement et passez au chinois.
    en: Add the remaining cold water and the vanilla sugar, blend briefly and strain finely.
  - fr: Pressez-y les autres citrons et mettez 1 h au froid.
    en: Squeeze in the other lemons and chill for 1 h.
