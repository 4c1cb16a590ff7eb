title: {fr: Shito, en: Shito}
aliases: [shitor din, black pepper sauce]
summary:
  fr: La sauce noire au piment et au poisson séché que tout pensionnaire emporte dans sa malle.
  en: The black chilli and dried fish sauce that every boarder packs in their chop box.
type: side
servings: 12
minutes: 90
frequency: everyday
keeps: 7
freezes: true
art: {vessel: bowl, plating: pool, sauce: minced dark_brown red, toppings: [chilli]}
ingredients:
  - 3 onion
  - 40 g ginger
  - 5 clove garlic
  - 180 ml vegetable_oil
  - 3 tbsp tomato_paste
  - 50 g dried_small_fish | moulus | ground
  - 40 g dried_shrimp | moulues | ground
  - 2 tbsp chilli_powder
  - 4 cloves
  - salt
steps:
  - fr: Mixez sans eau les oignons, le gingembre, l’ail et les clous de girofle. Faites confire 25 min dans l’huile à feu moyen.
    en: Blend the onions, ginger, garlic and cloves without water. Cook down in the oil over medium heat for 25 min.
  - fr: Ajoutez le concentré de tomate, puis après 10 min les petits poissons séchés, les crevettes séchées, le piment et du sel.
    en: Add the tomato purée, then after 10 min the small dried fish, dried shrimp, chilli powder and salt.
  - fr: Remuez souvent pendant 40 min à feu très doux, jusqu’à obtenir un brun presque noir, sans brûler.
    en: Stir often for 40 min on very low heat, to a brown that is almost black but not burnt.
  - fr: Mettez en bocal ébouillanté et gardez au réfrigérateur une semaine, ou congelez.
    en: Spoon into a scalded jar and keep in the fridge for a week, or freeze.
