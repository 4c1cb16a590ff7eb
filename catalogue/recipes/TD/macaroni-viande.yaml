title: {fr: Macaronis à la viande, en: Chadian macaroni with beef}
summary:
  fr: Des pâtes cuites directement dans une sauce de viande à la tomate, le dîner des villes quand on délaisse la boule.
  en: Pasta cooked right in a meat and tomato sauce, the town dinner for a change from the boule.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: crown, base: macaroni rust, toppings: [meat]}
ingredients:
  - 350 g macaroni
  - 300 g beef | en petits dés | in small dice
  - 2 onion
  - 3 tbsp tomato_paste
  - 3 clove garlic
  - 0.5 tsp cumin
  - 1 green_chilli optional
  - 3 tbsp peanut_oil
  - 1.2 l water
  - salt
steps:
  - fr: Faites rissoler le bœuf et les oignons hachés 10 min dans l’huile, puis enrobez-les de concentré de tomate, d’ail pilé et de cumin.
    en: Sizzle the beef and chopped onions in the oil for 10 min, then coat them in the tomato purée, pounded garlic and cumin.
  - fr: Ajoutez l’eau et du sel et laissez cuire 35 min à couvert, à feu doux.
    en: Add the water and salt and cook for 35 min on low, lid on.
  - fr: Versez les macaronis dans la sauce avec le piment entier. Remuez souvent pendant 14 min, jusqu’à ce qu’ils l’aient presque toute bue.
    en: Pour the macaroni into the sauce with the whole chilli. Stir often for 14 min, until it has absorbed nearly all of it.
