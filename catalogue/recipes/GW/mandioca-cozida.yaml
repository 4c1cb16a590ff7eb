title: {fr: Manioc bouilli et arachides, en: Boiled cassava with peanuts}
aliases: [mandioca cozida com mancarra]
summary:
  fr: Du manioc doux cuit à l’eau et une poignée de mancarra, le repas du matin quand le riz se fait rare.
  en: Boiled sweet cassava and a handful of peanuts, the morning meal when rice is scarce.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
same_as: ao-mandioca-com-ginguba
art: {vessel: calabash, plating: crown, base: tubers, toppings: [peanut]}
ingredients:
  - 800 g cassava
  - 100 g roasted_peanuts
  - salt
steps:
  - fr: Épluchez le manioc jusqu’à la chair blanche, coupez-le en quartiers et enlevez le cœur fibreux.
    en: Peel the cassava down to the white flesh, quarter it and cut out the fibrous core.
  - fr: Faites bouillir le manioc 28 min dans une grande marmite d’eau salée, sans couvercle, jusqu’à ce qu’il soit tendre et fendu. Jetez l’eau.
    en: Boil the cassava in a large open pot of salted water for 28 min, until soft and splitting. Throw away the water.
  - fr: Mangez-le tiède, en le trempant dans les arachides grossièrement pilées.
    en: Eat it warm, dipping it in the coarsely pounded peanuts.
