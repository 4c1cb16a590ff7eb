title: {fr: Koko à la viande, en: Koko with beef}
aliases: [koko na nyama]
summary:
  fr: Bœuf en sauce d’arachide où l’on jette au dernier moment des feuilles de koko, un grand classique servi avec le gozo.
  en: Beef in peanut sauce with koko leaves added at the last moment, a great classic served with gozo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 3
freezes: true
starch: {side: cf-gozo, dish: {fr: Koko à la viande, en: Koko with beef}, alternatives: [cd-chikwangue, cm-plantains-bouillis]}
art: {vessel: enamel, plating: beside, base: ball beige, sauce: leafy khaki gold, toppings: [meat]}
ingredients:
  - 550 g beef | en morceaux | in pieces
  - 150 g eru_leaves | en fins rubans | in fine ribbons
  - 100 g peanut_paste
  - 2 onion
  - 2 tomato
  - 3 clove garlic
  - 1 stock_cube
  - 2 tbsp vegetable_oil
  - salt
  - 320 g cassava_flour for_starch
steps:
  - fr: Faites bien brunir le bœuf dans l’huile, 10 min, puis ajoutez les oignons, l’ail et les tomates hachés.
    en: Brown the beef thoroughly in the oil for 10 min, then add the chopped onions, garlic and tomatoes.
  - fr: Couvrez d’eau, émiettez le cube, salez légèrement et laissez mijoter 1 h, jusqu’à ce que la sauce ait réduit de moitié.
    en: Cover with water, crumble in the stock cube, salt lightly and simmer for 1 h, until the sauce has halved.
  - fr: Délayez la pâte d’arachide dans de l’eau chaude, versez-la sur la viande et laissez frémir 15 min en remuant.
    en: Thin the peanut butter with hot water, pour it over the meat and simmer for 15 min, stirring.
  - fr: Pendant ce temps, faites le gozo en tournant vigoureusement la farine de manioc 8 min dans une fois et demie son volume d’eau bouillante. Servez-le en boule.
    en: Meanwhile, make the gozo by stirring the cassava flour vigorously for 8 min in one and a half times its volume of boiling water. Serve it as a ball.
    for_starch: true
  - fr: Mêlez les feuilles de koko à la viande, laissez-les cuire 7 min et servez sans tarder.
    en: Stir the eru leaves into the meat, cook for 7 min and serve promptly.
