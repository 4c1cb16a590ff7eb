title: {fr: Pain à l’avocat, en: Avocado in bread}
summary:
  fr: Les gros avocats du Fouta et de la Forêt, écrasés dans le pain tant que dure leur saison.
  en: The big avocados of the Fouta and the forest region, mashed into bread for as long as their season lasts.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
same_as: ci-pain-avocat
art: {vessel: board, plating: pile, toppings: [sandwich, avocado]}
ingredients:
  - 2 avocado | bien mûrs | fully ripe
  - 2 spring_onion | ciselés | snipped
  - 0.5 lime
  - 1.5 baguette | ou tapalapa | or tapalapa
  - salt
steps:
  - fr: Videz les avocats à la cuillère et réduisez-les en purée grossière avec le jus du citron vert et du sel.
    en: Spoon out the avocados and mash them roughly with the lime juice and salt.
  - fr: Bourrez-en les baguettes ouvertes, semez les oignons verts et mangez avant que la chair ne brunisse.
    en: Pack into the opened baguettes, scatter in the spring onions and eat before the flesh browns.
