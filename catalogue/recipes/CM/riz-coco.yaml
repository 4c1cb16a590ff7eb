title: {fr: Riz au lait de coco, en: Cameroonian coconut rice}
aliases: [riz coco, coconut rice]
summary:
  fr: Riz au lait de coco, au poulet fumé et aux poivrons, incontournable des buffets de fête du Sud-Ouest.
  en: Rice cooked in coconut milk with smoked chicken and peppers, a fixture of party tables in the South-West.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 55
frequency: sometimes
occasions: [ceremony]
keeps: 1
freezes: true
goes_with: [cm-macedoine]
art: {vessel: plate, plating: crown, base: rice cream, toppings: [drumstick brown, pepper green, carrot]}
ingredients:
  - 500 g parboiled_rice
  - 1 tin coconut_milk
  - 600 g smoked_chicken | en morceaux | in pieces
  - 2 carrot
  - 1 green_pepper
  - 1 onion
  - 20 g ginger
  - 1 tsp white_pepper
  - 2 tbsp vegetable_oil
  - 650 ml water
  - salt
steps:
  - fr: Faites dorer le poulet fumé 6 min dans l’huile, puis ajoutez l’oignon haché et le gingembre râpé, et laissez cuire 3 min.
    en: Brown the smoked chicken in the oil for 6 min, then add the chopped onion and grated ginger, and cook for 3 min.
  - fr: Versez le lait de coco et l’eau, assaisonnez de poivre blanc et de sel, et faites bouillir 8 min.
    en: Pour in the coconut milk and water, season with the white pepper and salt, and boil for 8 min.
  - fr: Ajoutez le riz bien lavé, couvrez et baissez le feu au minimum pendant 20 min.
    en: Add the well-washed rice, cover and turn the heat to its lowest for 20 min.
  - fr: Enfouissez-y les carottes et le poivron en petits dés et laissez à l’étouffée 7 min. Le poulet doit être cuit à cœur et les légumes rester vifs.
    en: Bury the finely diced carrots and green pepper in it and steam for 7 min. The chicken should be cooked through and the vegetables still bright.
