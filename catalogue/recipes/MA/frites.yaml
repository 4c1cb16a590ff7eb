title: {fr: Frites, en: Chips}
aliases: [batata mqlia, frites maison, بطاطا مقلية]
summary:
  fr: Les frites de la maison, jetées sur le poulet aux olives ou servies près des grillades.
  en: Home-made chips, heaped on chicken with olives or served beside grilled meat.
type: side
servings: 4
minutes: 40
frequency: everyday
keeps: 0
art: {vessel: plate, plating: beside, base: fries, toppings: []}
ingredients:
  - 1 kg potato
  - 750 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Épluchez les pommes de terre et détaillez-les en bâtons gros comme le petit doigt. Lavez-les, puis épongez-les à fond dans un torchon.
    en: Peel the potatoes and slice them into batons as thick as a little finger. Wash them, then blot thoroughly in a tea towel.
  - fr: Chauffez l’huile à 170 °C dans une marmite remplie au tiers au plus ; un bâton plongé dedans doit s’entourer de bulles.
    en: Heat the oil to 170 °C in a pot no more than a third full; bubbles should gather round a baton dipped into it.
  - fr: Faites frire 10 min par fournée, en remuant une fois, jusqu’à ce que les frites soient dorées et tendres à cœur. Égouttez sur du papier et salez.
    en: Fry for 10 min per batch, stirring once, until the chips are golden and soft inside. Drain on paper and sprinkle with salt.
