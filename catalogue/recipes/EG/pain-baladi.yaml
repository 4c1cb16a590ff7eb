title: {fr: Pain baladi, en: Baladi bread}
aliases: [eish, raghif, عيش, رغيف]
summary:
  fr: Le pain plat rapporté de la boulangerie, passé sur le feu au moment de se mettre à table.
  en: Flatbread brought home from the bakery and passed over the heat just before the meal.
type: side
servings: 4
minutes: 5
frequency: everyday
keeps: 1
freezes: true
art: {vessel: basket, plating: pile, toppings: [round_pancake tan]}
ingredients:
  - 6 pita | ou pain baladi | or baladi bread
steps:
  - fr: Posez les pains pita un à un dans une poêle sèche très chaude, quelques secondes par face, jusqu’à ce qu’ils s’assouplissent.
    en: Lay the pittas one by one in a very hot dry pan, a few seconds a side, until they turn supple.
  - fr: Empilez-les dans un torchon pour qu’ils restent chauds.
    en: Stack them in a tea towel so that they stay warm.
