title: {fr: Sandwich batates, en: Batates sandwich}
aliases: [sandwich de frites égyptien, ساندوتش بطاطس]
summary:
  fr: Frites au cumin, tomate et tahini dans une poche de pain, achetée avec le foul sur le chemin du travail.
  en: Cumin chips, tomato and tahini in a bread pocket, bought alongside ful on the way to work.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 0
goes_with: [eg-betengan-mekhalel]
art: {vessel: basket, plating: beside, base: fries, toppings: [turnover tan, tomato, leaves]}
ingredients:
  - 700 g potato | en bâtonnets | in sticks
  - 600 ml vegetable_oil for_frying
  - 1 tsp cumin
  - 2 tbsp tahini
  - 1 tbsp vinegar
  - 2 tomato | en dés | diced
  - 0.5 bunch rocket optional
  - 4 pita | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Rincez et essuyez les pommes de terre, puis faites-les frire 12 min par fournée dans l’huile à 175 °C. Égouttez bien.
    en: Rinse and wipe the potatoes, then fry in the oil at 175 °C for 12 min per batch. Drain well.
  - fr: Secouez-les aussitôt avec le cumin et du sel.
    en: Shake them straight away with the cumin and salt.
  - fr: Allongez le tahini de vinaigre et d’eau jusqu’à ce qu’il coule.
    en: Thin the tahini with the vinegar and water until it pours.
  - fr: Tassez les frites, les tomates et la roquette dans les pains pita et arrosez de sauce.
    en: Pack the chips, tomatoes and rocket into the pittas and drizzle with the sauce.
