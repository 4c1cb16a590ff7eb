title: {fr: Macaronis à la viande, en: Macaroni with mutton}
summary:
  fr: Des pâtes cuites dans le bouillon du mouton, presque sans épices, le dîner des villes comme des bivouacs.
  en: Pasta cooked in mutton broth with hardly any spice, dinner in town and at desert camps alike.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
goes_with: [mr-zrig, sn-ataya]
art: {vessel: enamel, plating: crown, base: macaroni gold, toppings: [meat, carrot]}
ingredients:
  - 450 g lamb | en petits morceaux | in small pieces
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 1 tbsp tomato_paste
  - 0.5 tsp black_pepper
  - 1.2 l water
  - 1 carrot | en dés | diced
  - 380 g macaroni
  - salt
steps:
  - fr: Laissez le mouton prendre couleur 8 min dans l’huile, avec les oignons.
    en: Let the mutton take colour in the oil with the onions for 8 min.
  - fr: Ajoutez le concentré de tomate, le poivre, la carotte, du sel et l’eau. Fermez la marmite pour 45 min de cuisson douce.
    en: Add the tomato purée, pepper, carrot, salt and water. Close the pot for 45 min of gentle cooking.
  - fr: Jetez les macaronis dans le bouillon, qui doit juste les couvrir, et cuisez 13 min en remuant, jusqu’à ce qu’il n’en reste qu’un jus court.
    en: Drop the macaroni into the broth, which should just cover it, and cook for 13 min, stirring, until only a little gravy remains.
