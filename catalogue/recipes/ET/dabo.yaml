title: {fr: Petits pains, en: Bread rolls}
aliases: [dabo, bani]
summary:
  fr: Les petits pains de blé du boulanger, qui remplacent l’injera le matin ou avec un plat sauté.
  en: The baker’s wheat rolls, which take the place of injera in the morning or with a fried dish.
type: side
servings: 4
minutes: 5
frequency: everyday
keeps: 1
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun gold]}
ingredients:
  - 6 bread_roll
steps:
  - fr: S’ils datent de la veille, aspergez les petits pains de quelques gouttes d’eau et réchauffez-les 3 min dans une poêle couverte.
    en: If they are a day old, flick a few drops of water over the bread rolls and warm them for 3 min in a covered pan.
  - fr: Rompez-les à table pour ramasser la sauce.
    en: Tear them at the table to gather up the sauce.
