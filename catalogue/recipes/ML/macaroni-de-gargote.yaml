title: {fr: Macaronis de gargote, en: Street-stall macaroni}
summary:
  fr: Pâtes cuites directement dans la sauce tomate, avec un œuf dur, vendues le soir devant les cours de Bamako.
  en: Pasta cooked straight in its tomato sauce, with a boiled egg, sold outside Bamako’s courtyards in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: crown, base: macaroni rust, toppings: [egg]}
ingredients:
  - 2 onion | hachés | chopped
  - 2.5 tbsp vegetable_oil
  - 70 g tomato_paste
  - 2 clove garlic | pilé | pounded
  - 1 bay_leaf
  - 1 vegetable_stock_cube
  - 850 ml water | bouillante | boiling
  - 330 g macaroni
  - 4 egg
steps:
  - fr: Faites frire les oignons, l’ail et le concentré de tomate 6 min dans l’huile.
    en: Fry the onions, garlic and tomato purée in the oil for 6 min.
  - fr: Ajoutez l’eau bouillante, le cube de bouillon, le laurier et les macaronis crus. Cuisez 14 min à feu moyen en remuant, jusqu’à ce qu’ils aient bu la sauce.
    en: Add the boiling water, stock cube, bay leaf and dry macaroni. Cook over medium heat for 14 min, stirring, until it has absorbed the sauce.
  - fr: Pendant ce temps, cuisez les œufs 10 min à l’eau. Écalez-les et posez-les sur les assiettes.
    en: Meanwhile, boil the eggs for 10 min. Shell them and set them on the plates.
