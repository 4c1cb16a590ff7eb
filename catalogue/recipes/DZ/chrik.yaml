title: {fr: Chrik, en: Chrik}
aliases: [chrik constantinois, cherik, شريك]
summary:
  fr: Petites brioches de Constantine au sésame et à la fleur d’oranger, pour le café au lait ou le shour.
  en: Constantine’s small sesame and orange blossom buns, for milky coffee or the pre-dawn meal.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 170
frequency: regional
occasions: [suhoor]
keeps: 3
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun gold], finish: sesame}
ingredients:
  - 450 g wheat_flour
  - 70 g sugar
  - 1 sachet dried_yeast
  - 220 ml milk | tiède | warm
  - 2 egg
  - 60 g butter | fondu | melted
  - 2 tbsp orange_blossom_water
  - 2 tbsp sesame_seeds
  - 0.5 tsp salt
steps:
  - fr: Battez les œufs et gardez-en un fond pour dorer. Mélangez le reste à la farine, au sucre, à la levure, au sel, au lait et à l’eau de fleur d’oranger.
    en: Beat the eggs and keep a little for glazing. Mix the rest with the flour, sugar, yeast, salt, milk and orange blossom water.
  - fr: Incorporez le beurre en pétrissant 12 min, puis laissez la pâte doubler 1 h 30.
    en: Knead in the butter for 12 min, then leave the dough to double for 1 h 30.
  - fr: Boulez des pâtons de 6 cm, aplatissez-les un peu et laissez-les gonfler 40 min.
    en: Roll 6 cm balls, flatten them slightly and let them puff for 40 min.
  - fr: Dorez, semez de sésame et enfournez 16 min à 180 °C (four préchauffé). Couvrez d’un linge à la sortie pour garder le moelleux.
    en: Glaze, sprinkle with the sesame and bake in a preheated oven at 180 °C for 16 min. Cover with a cloth afterwards to keep them soft.
