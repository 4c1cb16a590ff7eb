title: {fr: Cavala frita, en: Cavala frita}
aliases: [maquereau frit et riz]
summary:
  fr: Le maquereau frit à l’ail et au vinaigre, avec du riz à l’oignon, l’un des déjeuners les moins chers des îles.
  en: Mackerel fried with garlic and vinegar, with onion rice, one of the islands’ cheapest lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: rice, toppings: [fish, tomato]}
ingredients:
  - 800 g mackerel | vidés, coupés en deux | gutted and halved
  - 3 clove garlic | écrasé | crushed
  - 2 tbsp vinegar
  - 1 tsp paprika
  - 1 onion | haché | chopped
  - 6 tbsp vegetable_oil
  - 340 g rice
  - 1 bay_leaf
  - 40 g maize_flour
  - 2 tomato | en rondelles | sliced
  - salt
steps:
  - fr: Enduisez les maquereaux d’ail, de vinaigre, de paprika et de sel, et laissez-les 15 min au frais.
    en: Coat the mackerel with the garlic, vinegar, paprika and salt, and leave in the fridge for 15 min.
  - fr: Pendant ce temps, blondissez l’oignon 4 min dans un filet d’huile. Ajoutez le riz, le laurier, du sel et deux fois son volume d’eau, et cuisez 18 min à couvert, à feu doux.
    en: Meanwhile, fry the onion in a little of the oil for 4 min. Add the rice, bay leaf, salt and twice its volume of water, and cook, covered, on low heat for 18 min.
  - fr: Égouttez le poisson, passez-le dans la farine de maïs et poêlez-le 5 min par face dans le reste d’huile, jusqu’à ce que la chair quitte l’arête.
    en: Drain the fish, dust it with the maize flour and shallow-fry in the remaining oil for 5 min a side, until the flesh leaves the bone.
  - fr: Servez avec le riz et les tomates.
    en: Serve with the rice and tomatoes.
