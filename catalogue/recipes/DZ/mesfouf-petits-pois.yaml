title: {fr: Mesfouf aux petits pois, en: Mesfouf with peas}
aliases: [mesfouf djelbana, مسفوف بالجلبانة]
summary:
  fr: Couscous fin au beurre et aux petits pois nouveaux, un dîner léger de printemps accompagné de lben.
  en: Fine buttered couscous with young peas, a light spring supper taken with buttermilk.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
occasions: [suhoor]
keeps: 2
art: {vessel: clay, plating: crown, base: couscous, toppings: [butter, peas]}
ingredients:
  - 300 g couscous | fin | fine
  - 400 g peas
  - 250 ml water
  - 40 g butter
  - 2 tsp sugar
  - 600 ml buttermilk
  - salt
steps:
  - fr: Mettez les petits pois à cuire 10 min dans le haut d’un couscoussier.
    en: Set the peas to cook in the top of a couscous steamer for 10 min.
  - fr: Pendant ce temps, mouillez le couscous avec l’eau salée, laissez-le boire et défaites les mottes du bout des doigts.
    en: Meanwhile, wet the couscous with the salted water, let it swell and break up the clumps with your fingertips.
  - fr: Versez-le sur les petits pois et comptez 15 min de vapeur, sans couvercle.
    en: Pour it over the peas and allow 15 min of steam, without a lid.
  - fr: Faites-y fondre le beurre en soulevant la graine, poudrez de sucre et servez le lait fermenté bien frais à côté.
    en: Melt in the butter, lifting the grains, sprinkle with the sugar and serve the buttermilk chilled alongside.
