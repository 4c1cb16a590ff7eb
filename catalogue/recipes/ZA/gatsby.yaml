title: {fr: Gatsby, en: Gatsby}
aliases: [masala steak gatsby]
summary:
  fr: Pain long comme le bras, bourré de steak épicé et de frites molles, à partager dans les Cape Flats.
  en: An arm-long roll crammed with masala steak and slap chips, made for sharing on the Cape Flats.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, chips yellow, tomato]}
ingredients:
  - 1.5 baguette | large et tendre | wide and soft
  - 400 g beef_steak | en lanières | in strips
  - 600 g potato
  - 1 onion
  - 1 tbsp garam_masala
  - 1 tbsp vinegar
  - 2 tomato
  - 0.25 lettuce
  - 3 tbsp ketchup
  - 2 tsp chilli_paste optional
  - 750 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Taillez les pommes de terre en grosses frites et cuisez-les 12 min par fournée dans l’huile à 150 °C, tendres et pâles. Aspergez-les de vinaigre et salez.
    en: Cut the potatoes into thick chips and cook them in the oil at 150 °C for 12 min per batch, until soft and pale. Splash with the vinegar and season.
  - fr: Saisissez le bœuf et l’oignon émincé 6 min dans un peu d’huile avec le garam masala, en déglaçant d’un trait d’eau.
    en: Sear the steak and sliced onion in a little oil with the garam masala for 6 min, loosening with a dash of water.
  - fr: Ouvrez la baguette et empilez-y laitue, tomates en rondelles, frites et viande.
    en: Open the baguette and pile in the lettuce, sliced tomatoes, chips and meat.
  - fr: Zébrez de ketchup et de purée de piment, refermez en appuyant et coupez en parts.
    en: Stripe with the ketchup and chilli paste, press shut and cut into portions.
