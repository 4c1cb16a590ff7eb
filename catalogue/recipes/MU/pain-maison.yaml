title: {fr: Pain maison, en: Crusty rolls}
aliases: [dipin mezon]
summary:
  fr: Le petit pain rond et fendu de la boutique, qui remplace le riz quand on est pressé.
  en: The round split roll from the corner shop, which stands in for rice when time is short.
type: side
servings: 4
minutes: 8
frequency: everyday
keeps: 1
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun]}
ingredients:
  - 6 bread_roll
steps:
  - fr: Si les petits pains ne sont pas du matin, humectez leur croûte et passez-les 4 min au four chaud.
    en: If the bread rolls are not this morning’s, dampen their crusts and warm them for 4 min in a hot oven.
  - fr: Rompez-les le long de la fente et servez-les pour saucer.
    en: Break them along the split and serve them to wipe up the sauce.
