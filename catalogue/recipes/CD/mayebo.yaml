title: {fr: Mayebo, en: Mayebo}
aliases: [champignons à la congolaise, buyoga]
summary:
  fr: Champignons de forêt séchés, mijotés à la tomate et à la muscade, pour un déjeuner sans viande.
  en: Dried forest mushrooms stewed with tomato and nutmeg, for a lunch without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Mayebo, en: Mayebo}, alternatives: [cd-fufu-mais-manioc, cd-chikwangue]}
art: {vessel: calabash, plating: beside, base: rice, sauce: chunky brown, toppings: [mushroom brown, pepper green]}
ingredients:
  - 100 g dried_mushrooms
  - 3 tomato
  - 2 onion
  - 1 green_pepper
  - 2 clove garlic
  - 1 pinch nutmeg
  - 3 tbsp palm_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Laissez les champignons séchés gonfler 30 min dans de l’eau chaude, puis lavez-les jusqu’à ce qu’il n’y ait plus de sable.
    en: Let the dried mushrooms swell in hot water for 30 min, then wash until no sand is left.
  - fr: Faites-les bouillir 15 min, égouttez-les et recoupez les plus gros.
    en: Boil them for 15 min, drain and cut up the largest.
  - fr: Rissolez-les 7 min dans l’huile de palme avec les oignons, le poivron et l’ail. Ajoutez les tomates écrasées, la muscade, du sel et de l’eau à mi-hauteur, et laissez mijoter 22 min.
    en: Fry them for 7 min in the palm oil with the onions, green pepper and garlic. Add the crushed tomatoes, nutmeg, salt and water to halfway, and simmer for 22 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à feu doux et à couvert, dans deux fois son volume d’eau salée. Nappez-le des champignons.
    en: Meanwhile, cook the rice for 18 min, covered and over low heat, in twice its volume of salted water. Spoon the mushrooms over it.
    for_starch: true
