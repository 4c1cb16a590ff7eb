title: {fr: Krachel, en: Krachel}
aliases: [grissat, qrachel, brioches à l’anis, قراشل]
summary:
  fr: Petites brioches à l’anis, au sésame et à la fleur d’oranger, pour le matin ou le goûter.
  en: Small buns with aniseed, sesame and orange blossom, for morning or teatime.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 170
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-the-menthe, ma-cafe-epice]
art: {vessel: basket, plating: pile, toppings: [bun caramel], finish: sesame}
ingredients:
  - 480 g wheat_flour
  - 80 g sugar
  - 2 tsp dried_yeast
  - 2 tsp aniseed
  - 2 tbsp sesame_seeds
  - 2 egg
  - 70 g butter | fondu | melted
  - 200 ml milk | tiède | warm
  - 2 tbsp orange_blossom_water
  - 0.5 tsp salt
steps:
  - fr: Mêlez farine, sucre, levure, sel, anis et la moitié du sésame. Ajoutez le lait, le beurre, la fleur d’oranger et les œufs battus, dont vous gardez un peu pour dorer.
    en: Mix the flour, sugar, yeast, salt, aniseed and half the sesame. Add the milk, butter, orange blossom water and beaten eggs, saving a little for glazing.
  - fr: Pétrissez 12 min cette pâte molle et laissez-la doubler 1 h 15.
    en: Knead this soft dough for 12 min and let it double for 1 h 15.
  - fr: Façonnez des boules de la taille d’une mandarine, aplatissez-les un peu sur une plaque et laissez pousser 50 min.
    en: Shape tangerine-sized balls, flatten them a little on a tray and prove for 50 min.
  - fr: Dorez, semez le reste du sésame et cuisez 16 min au four préchauffé à 190 °C, jusqu’à obtenir un beau brun.
    en: Glaze, sprinkle with the remaining sesame and bake in a preheated oven at 190 °C for 16 min, until richly brown.
