title: {fr: Beid bel tamatem, en: Beid bel tamatem}
aliases: [shakshouka égyptienne, œufs brouillés à la tomate, بيض بالطماطم, شكشوكة]
summary:
  fr: Œufs brouillés dans la tomate et le poivron, garniture des sandwichs du matin chez le marchand de foul.
  en: Eggs scrambled into tomato and pepper, a morning sandwich filling at the ful shop.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: skillet, plating: beside, base: chapati tan, sauce: minced orange, toppings: [tomato, pepper green]}
ingredients:
  - 6 egg
  - 4 tomato | en dés | diced
  - 1 green_pepper | en dés | diced
  - 1 tbsp ghee
  - 1 tsp cumin
  - 4 pita | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Faites sauter le poivron 3 min dans le ghee.
    en: Toss the pepper in the hot ghee for 3 min.
  - fr: Ajoutez les tomates, le cumin et du sel et cuisez 7 min à feu vif, jusqu’à ce que la poêle recommence à grésiller.
    en: Add the tomatoes, cumin and salt and cook over high heat for 7 min, until the pan starts sizzling again.
  - fr: Baissez le feu, versez les œufs à peine battus et remuez doucement 3 min, jusqu’à ce qu’ils soient pris.
    en: Lower the heat, pour in the barely beaten eggs and fold gently for 3 min, until set.
  - fr: Répartissez dans les demi-pains pita.
    en: Share between the halved pittas.
