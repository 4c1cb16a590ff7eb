title: {fr: Assal eswed bel tahina, en: Asal eswed bel tahina}
aliases: [mélasse au tahini, عسل أسود بالطحينة]
summary:
  fr: Mélasse de canne marbrée de tahini, où l’on trempe du pain chaud les matins d’hiver.
  en: Cane molasses marbled with tahini, for dipping hot bread on winter mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 5
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: smooth dark_brown beige, toppings: []}
ingredients:
  - 120 g molasses
  - 4 tbsp tahini
  - 4 pita | ou pain baladi | or baladi bread
steps:
  - fr: Étalez la mélasse dans une assiette creuse.
    en: Spread the molasses in a shallow bowl.
  - fr: Faites couler le tahini en spirale et donnez un seul tour de cuillère.
    en: Run the tahini over it in a spiral and give a single turn of the spoon.
  - fr: Réchauffez les pains pita 2 min à la poêle et trempez-les par bouchées.
    en: Heat the pittas in a pan for 2 min and dip them a bite at a time.
