title: {fr: Boules de simsim, en: Simsim balls}
summary:
  fr: Sésame grillé aggloméré au caramel, la friandise des bocaux de boutique.
  en: Toasted sesame bound with caramel, the sweet in every shop-counter jar.
type: dessert
servings: 8
minutes: 40
frequency: sometimes
keeps: 7
art: {vessel: basket, plating: pile, toppings: [meatball caramel], finish: sesame}
ingredients:
  - 200 g sesame_seeds
  - 120 g sugar
  - 3 tbsp water
steps:
  - fr: Faites blondir les graines de sésame à sec 6 min, jusqu’à ce qu’elles s’écrasent entre deux doigts.
    en: Toast the sesame seeds in a dry pan for 6 min, until they crush between your fingers.
  - fr: À part, cuisez le sucre et l’eau 6 min en caramel clair, et mêlez-y les graines.
    en: Separately, cook the sugar and water for 6 min to a pale caramel, and mix in the seeds.
  - fr: Déposez des cuillerées sur du papier cuisson et attendez 4 min, car le caramel brûle. Quand elles sont tièdes mais encore souples, roulez-les entre vos paumes mouillées et laissez durcir 15 min.
    en: Drop spoonfuls onto baking paper and wait 4 min, as hot caramel burns. When lukewarm but still pliable, roll them between wet palms and leave to harden for 15 min.
