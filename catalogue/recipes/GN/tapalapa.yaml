title: {fr: Tapalapa, en: Tapalapa}
aliases: [pain tapalapa, tappa lappa]
summary:
  fr: Le pain dense des fours à bois peuls, aux farines mêlées, acheté chaque matin de la Guinée à la Gambie.
  en: The dense mixed-flour bread of Fula wood ovens, bought every morning from Guinea to The Gambia.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 150
frequency: sometimes
occasions: [iftar]
keeps: 2
freezes: true
goes_with: [sn-kinkeliba]
art: {vessel: board, plating: beside, base: baguette beige, toppings: []}
ingredients:
  - 350 g wheat_flour
  - 60 g millet_flour
  - 60 g maize_flour
  - 30 g cowpea_flour
  - 1 sachet dried_yeast
  - 320 ml water | tiède | lukewarm
  - 1.3 tsp salt
steps:
  - fr: Mêlez la farine de blé, la farine de mil, la farine de maïs et la farine de niébé à la levure et au sel. Ajoutez l’eau et pétrissez 10 min ; la pâte reste ferme.
    en: Mix the wheat flour, millet flour, maize flour and cowpea flour with the yeast and salt. Add the water and knead for 10 min; the dough stays firm.
  - fr: Faites-la pousser 1 h 15 à couvert.
    en: Let it rise, covered, for 1 h 15.
  - fr: Roulez de courts bâtons, laissez-les lever 30 min sur une plaque et fendez-les sur toute la longueur.
    en: Roll into short batons, prove on a tray for 30 min and slash each along its whole length.
  - fr: Cuisez 18 min au four préchauffé à 230 °C, jusqu’à ce que la croûte soit mate et blonde et que le dessous sonne creux.
    en: Bake in a preheated oven at 230 °C for 18 min, until the crust is matt and pale gold and the base sounds hollow.
