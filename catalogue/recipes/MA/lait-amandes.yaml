title: {fr: Lait d’amandes à la fleur d’oranger, en: Almond milk with orange blossom}
aliases: [assir louz, jus d’amande, عصير اللوز]
summary:
  fr: Boisson blanche et parfumée, servie glacée à l’accueil des invités d’un mariage.
  en: A fragrant white drink, served ice-cold to welcome wedding guests.
type: drink
servings: 4
minutes: 50
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 1
art: {vessel: glass, plating: pool, sauce: frothy white, toppings: [almond]}
ingredients:
  - 130 g almonds
  - 600 ml milk
  - 250 ml water
  - 50 g sugar
  - 2 tsp orange_blossom_water
steps:
  - fr: Ébouillantez les amandes 3 min et pincez-les pour ôter leur peau.
    en: Scald the almonds for 3 min and pinch them out of their skins.
  - fr: Broyez-les 3 min au mixeur avec le sucre et l’eau, puis ajoutez le lait.
    en: Grind them in a blender with the sugar and water for 3 min, then add the milk.
  - fr: Laissez infuser 30 min au réfrigérateur, filtrez et parfumez de fleur d’oranger.
    en: Infuse in the fridge for 30 min, strain and flavour with the orange blossom water.
