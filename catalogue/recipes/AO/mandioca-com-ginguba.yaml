title: {fr: Manioc bouilli et arachides, en: Boiled cassava with peanuts}
aliases: [mandioca com ginguba]
summary:
  fr: Manioc doux tout chaud et arachides grillées, le matabicho qui tient au corps avant les champs.
  en: Hot sweet cassava and roasted peanuts, the matabicho that lasts through a morning in the fields.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: beside, base: tubers, toppings: [peanut]}
ingredients:
  - 800 g cassava
  - 120 g raw_peanuts
  - salt
steps:
  - fr: Ôtez l’écorce et la sous-peau du manioc, coupez-le en quartiers et retirez la fibre du milieu.
    en: Strip the bark and underskin from the cassava, quarter it and cut out the fibre in the middle.
  - fr: Faites-le bouillir 25 min à découvert dans beaucoup d’eau salée, jusqu’à ce qu’il se fende, puis jetez l’eau.
    en: Boil it uncovered for 25 min in plenty of salted water, until it splits, then discard the water.
  - fr: Pendant ce temps, grillez les arachides 10 min à sec en les secouant. Croquez-en quelques-unes avec chaque bouchée de manioc.
    en: Meanwhile, roast the peanuts in a dry pan for 10 min, shaking them. Crunch a few with each bite of cassava.
