title: {fr: Lipabi, en: Lipabi}
aliases: [dipabi]
summary:
  fr: Poudre de maïs grillé, sucrée et salée, que bergers et voyageurs emportent dans leur poche.
  en: Sweet and salty roasted maize powder that herders and travellers carry in a pocket.
type: snack
servings: 6
minutes: 40
frequency: sometimes
keeps: 7
art: {vessel: calabash, plating: pool, base: couscous caramel}
ingredients:
  - 250 g dried_maize
  - 2 tbsp sugar
  - 0.5 tsp salt
steps:
  - fr: Grillez le maïs sec 18 min dans une marmite en fonte, en remuant, jusqu’à ce qu’il soit brun et craque sous la dent.
    en: Roast the dried maize in an iron pot for 18 min, stirring, until it is brown and cracks between the teeth.
  - fr: Laissez-le refroidir 10 min et broyez-le finement, à la meule ou au moulin.
    en: Let it cool for 10 min and grind it finely, on a stone or in a mill.
  - fr: Ajoutez le sucre et le sel. Mangez par petites pincées, avec de l’eau à portée de main.
    en: Add the sugar and salt. Eat in small pinches, with water to hand.
