title: {fr: Sandwich à la viande hachée, en: Minced beef sandwich}
summary:
  fr: La baguette au hachis bien juteux que l’on attrape à moto sur le chemin du bureau.
  en: The baguette with juicy mince that riders grab on the way to the office.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, cucumber, onion]}
ingredients:
  - 250 g minced_beef
  - 2 onion | hachés | chopped
  - 1 tbsp tomato_paste
  - 8 sprig parsley
  - 0.5 tsp black_pepper
  - 100 ml water
  - 0.5 cucumber
  - 300 g baguette
  - salt
steps:
  - fr: Égrenez le bœuf haché 5 min dans une poêle chaude, puis faites fondre les oignons 4 min dans son gras.
    en: Break up the minced beef in a hot pan for 5 min, then soften the onions in its fat for 4 min.
  - fr: Ajoutez le concentré de tomate, l’eau, le poivre et du sel. Cuisez 6 min et terminez par le persil haché.
    en: Add the tomato purée, water, black pepper and salt. Cook for 6 min and finish with the chopped parsley.
  - fr: Tapissez la baguette de lamelles de concombre et remplissez-la de hachis.
    en: Line the baguette with slivers of cucumber and fill it with the mince.
