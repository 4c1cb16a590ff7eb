title: {fr: Oshikwiila, en: Oshikwiila}
aliases: [omungome, mahangu bread]
summary:
  fr: Galette de mil sucrée et compacte, glissée dans le sac des écoliers et des bergers.
  en: A sweet, compact millet cake, slipped into the bags of schoolchildren and herders.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
art: {vessel: basket, plating: pile, toppings: [patty khaki]}
ingredients:
  - 280 g millet_flour
  - 3 tbsp sugar
  - 240 ml water | bouillante | boiling
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Arrosez de l’eau la farine de mil, le sucre et une pincée de sel, et mélangez en pâte à modeler.
    en: Pour the water over the millet flour, sugar and a pinch of salt, and mix to a clay-like dough.
  - fr: Quand elle a tiédi, façonnez des galettes épaisses d’un doigt.
    en: When it has cooled a little, shape finger-thick cakes.
  - fr: Cuisez-les à couvert dans l’huile, 10 min par face à feu doux, jusqu’à ce qu’elles soient croûtées et sèches dedans.
    en: Cook them in the oil, covered, over low heat for 10 min a side, until crusted and dry inside.
