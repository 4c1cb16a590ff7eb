title: {fr: Jollof libérien, en: Liberian jollof}
summary:
  fr: Un jollof où poulet, porc fumé, crevettes et légumes cuisent dans le riz, pour la fête de l’Indépendance.
  en: A jollof with chicken, smoked pork, prawns and vegetables cooked into the rice, for Independence Day.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 75
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 1
freezes: true
goes_with: [ng-dodo]
art: {vessel: pot, plating: crown, base: rice red, toppings: [prawn, drumstick, peas, carrot]}
ingredients:
  - 500 g parboiled_rice
  - 700 g chicken | en petits morceaux | in small pieces
  - 120 g bacon | en dés | diced
  - 250 g prawns | décortiquées | peeled
  - 2 onion | hachés | chopped
  - 120 g tomato_paste
  - 2 carrot | en dés | diced
  - 150 g peas
  - 1 tsp thyme
  - 1 scotch_bonnet optional
  - 2 tbsp vegetable_oil
  - 1 l water
  - salt
steps:
  - fr: Faites fondre le bacon dans l’huile, puis dorez-y le poulet 12 min.
    en: Render the bacon in the oil, then brown the chicken in it for 12 min.
  - fr: Ajoutez oignons, concentré de tomate, thym et piment haché et remuez 6 min. Mouillez avec l’eau, salez et faites bouillir 10 min.
    en: Add the onions, tomato purée, thyme and chopped Scotch bonnet and stir for 6 min. Add the water, season and boil for 10 min.
  - fr: Incorporez le riz et les carottes, couvrez et cuisez 28 min à feu doux.
    en: Stir in the rice and carrots, cover and cook on low for 28 min.
  - fr: Enfouissez les crevettes et les petits pois et laissez 7 min de plus ; le poulet doit être cuit à cœur.
    en: Bury the prawns and peas in it and leave for 7 min more; the chicken must be cooked through.
