title: {fr: Tamia soudanaise, en: Sudanese tamia}
aliases: [tamiya, طعمية]
summary:
  fr: Petits beignets de pois chiche à l’aneth, avec une sauce pimentée à l’arachide, pour le sandwich du matin.
  en: Small chickpea and dill fritters with a peanut chilli sauce, for the morning sandwich.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 45
frequency: everyday
occasions: [iftar]
keeps: 0
advance:
  hours: 12
  fr: Plongez les pois chiches dans l’eau froide jusqu’au lendemain.
  en: Steep the chickpeas in cold water until the next day.
art: {vessel: enamel, plating: pile, sauce: smooth tan, toppings: [patty gold, lime]}
ingredients:
  - 240 g chickpeas
  - 1 onion
  - 4 clove garlic
  - 1 bunch dill
  - 1 tsp baking_powder
  - 500 ml vegetable_oil for_frying
  - 2 green_chilli optional
  - 2 tbsp peanut_paste
  - 2 lime
  - 4 bread_roll
  - 1 tsp salt
steps:
  - fr: Passez au hachoir les pois chiches crus égouttés, l’oignon, l’ail et l’aneth. Ajoutez le sel et la levure chimique.
    en: Mince the drained raw chickpeas, onion, garlic and dill. Add the salt and baking powder.
  - fr: Pressez de petits disques de 4 cm et faites-les frire 5 min par fournée dans l’huile à 170 °C, jusqu’à ce qu’ils soient bien dorés.
    en: Press small 4 cm discs and fry in the oil at 170 °C for 5 min per batch, until deep gold.
  - fr: Pilez les piments et délayez-les avec la pâte d’arachide, le jus des citrons verts et un peu d’eau.
    en: Pound the chillies and loosen with the peanut butter, lime juice and a little water.
  - fr: Alignez les beignets dans les petits pains et ajoutez un trait de sauce.
    en: Line up the fritters in the bread rolls and add a streak of sauce.
