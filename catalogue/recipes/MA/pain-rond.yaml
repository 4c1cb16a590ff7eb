title: {fr: Pain rond, en: Round bread}
aliases: [pain rond du boulanger, خبز]
summary:
  fr: Le pain rond acheté chez le boulanger, tiédi et coupé en quartiers pour saucer tajines et ragoûts.
  en: The baker’s round loaf, warmed and cut into wedges for scooping up tagines and stews.
type: side
servings: 4
minutes: 5
frequency: everyday
keeps: 1
freezes: true
art: {vessel: basket, plating: beside, base: loaf, toppings: []}
ingredients:
  - 350 g round_bread
steps:
  - fr: Tiédissez le pain entier dans une poêle sèche, à feu doux, 2 min par face.
    en: Warm the bread whole in a dry frying pan over low heat for 2 min a side.
  - fr: Coupez-le en quartiers et gardez-le sous un linge jusqu’au moment de passer à table.
    en: Cut it into wedges and keep it under a cloth until everyone sits down.
