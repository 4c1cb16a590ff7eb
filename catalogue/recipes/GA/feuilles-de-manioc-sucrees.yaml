title: {fr: Feuilles de manioc sucrées, en: Sweet cassava leaves}
summary:
  fr: La version fang des feuilles de manioc, à l’arachide, au maïs frais et au sucre, pour le repas du week-end.
  en: The Fang version of cassava leaves, with peanut, fresh maize and sugar, for the weekend meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
keeps: 3
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Feuilles de manioc sucrées, en: Sweet cassava leaves}, alternatives: [cm-baton-de-manioc, cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: tubers gold, sauce: leafy khaki, toppings: [peas yellow]}
ingredients:
  - 500 g cassava_leaves | finement pilées | finely pounded
  - 110 g peanut_paste
  - 2 corn_cob
  - 3 tbsp sugar
  - 1.1 l water
  - 4 ripe_plantain for_starch
steps:
  - fr: Cuisez les feuilles de manioc dans l’eau 40 min à gros bouillons, sans jamais couvrir.
    en: Cook the cassava leaves in the water for 40 min at a rolling boil, uncovered throughout.
  - fr: Ajoutez les grains des épis de maïs et la pâte d’arachide, puis laissez épaissir 30 min à feu doux.
    en: Add the kernels from the corn cobs and the peanut butter, then thicken for 30 min over low heat.
  - fr: Pendant ce temps, mettez les plantains 20 min à la vapeur. Épluchez-les pour servir.
    en: Meanwhile, put the plantains in a steamer for 20 min. Peel them to serve.
    for_starch: true
  - fr: Incorporez le sucre aux feuilles petit à petit, en goûtant.
    en: Stir the sugar into the leaves little by little, tasting as you go.
