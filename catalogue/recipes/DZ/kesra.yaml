title: {fr: Kesra, en: Kesra}
aliases: [aghroum akouran, khobz ftir, galette kabyle, كسرة]
summary:
  fr: Galette de semoule sans levain, dense et friable, que l’on rompt dès le matin avec un verre de lben.
  en: A dense, crumbly unleavened semolina flatbread, broken in the morning with a glass of buttermilk.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 45
frequency: everyday
occasions: [suhoor]
keeps: 2
freezes: true
art: {vessel: basket, plating: pile, toppings: [triangle tan]}
ingredients:
  - 400 g fine_semolina
  - 60 ml olive_oil
  - 180 ml water
  - 1 tsp salt
  - 750 ml buttermilk
steps:
  - fr: Frottez la semoule avec le sel et l’huile d’olive jusqu’à ce qu’elle ressemble à du sable mouillé.
    en: Rub the semolina with the salt and olive oil until it feels like wet sand.
  - fr: Rassemblez avec l’eau, pétrissez 3 min seulement et laissez détendre 10 min.
    en: Bring together with the water, knead for just 3 min and let it relax for 10 min.
  - fr: Abaissez en disques de 8 mm d’épaisseur, à la taille de votre poêle, et piquez-les partout.
    en: Roll into rounds 8 mm thick and as wide as your pan, and prick them all over.
  - fr: Cuisez à sec dans une poêle en fonte à feu moyen, 4 min par face, en faisant pivoter la galette. Coupez en quartiers et servez avec le lait fermenté.
    en: Cook on dry cast iron over medium heat for 4 min a side, spinning the round as it browns. Cut into wedges and serve with the buttermilk.
