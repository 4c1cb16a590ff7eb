title: {fr: Pains vapeur de Tombouctou, en: Timbuktu steamed buns}
aliases: [widjila nature]
summary:
  fr: Les widjila seuls, boules de pain sans croûte que le nord du Mali trempe dans ses sauces.
  en: Widjila on their own, the crustless buns that northern Mali dips in its sauces.
type: side
servings: 4
minutes: 115
frequency: regional
keeps: 2
freezes: true
art: {vessel: clay, plating: pile, toppings: [bun white]}
ingredients:
  - 380 g wheat_flour
  - 1.5 tsp dried_yeast
  - 230 ml water | tiède | warm
  - 1 tsp salt
steps:
  - fr: Délayez la levure dans l’eau, ajoutez la farine et le sel et travaillez 10 min, jusqu’à ce que la pâte ne colle plus. Laissez-la lever 1 h sous un linge.
    en: Dissolve the yeast in the water, add the flour and salt and work for 10 min, until the dough stops sticking. Let it rise under a cloth for 1 h.
  - fr: Partagez-la en petites boules bien lisses et accordez-leur 15 min de repos.
    en: Divide it into small, smooth balls and give them a 15 min rest.
  - fr: Cuisez-les 20 min à la vapeur sur du papier cuisson, bien écartées et à couvert, jusqu’à ce que la mie soit sèche au centre.
    en: Steam them on baking paper, well apart and covered, for 20 min, until the crumb is dry in the centre.
