title: {fr: Oshikwiila, en: Oshikwiila}
aliases: [omungome, mahangu bread]
summary:
  fr: Galette de mil sucrée et compacte, glissée dans le sac des écoliers et des bergers.
  en: A sweet, compact millet cake, slipped into the bags of schoolchildren and herders.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
art: {vessel: basket, plating: pile, toppings: [patty tan]}
ingredients:
  - 280 g millet_flour
  - 3 tbsp sugar
  - 240 ml water | bouillante | boiling
  - 1 tbsp vegetable_oil
  - 0.25 tsp salt
steps:
  - fr: Versez l’eau bouillante sur la farine de mil mêlée du sucre et d’un peu de sel, et remuez jusqu’à obtenir une pâte malléable.
    en: Pour the boiling water over the millet flour mixed with the sugar and a little salt, and stir to a pliable dough.
  - fr: Quand elle a tiédi, façonnez des galettes épaisses d’un doigt.
    en: When it has cooled a little, shape finger-thick cakes.
  - fr: Cuisez-les à couvert dans l’huile, 10 min par face à feu doux, jusqu’à ce qu’elles soient dorées dehors et cuites à cœur.
    en: Cook them in the oil, covered, over low heat for 10 min a side, until browned outside and cooked through.
