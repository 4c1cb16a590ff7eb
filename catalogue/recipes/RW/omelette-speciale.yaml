title: {fr: Omelette spéciale, en: Rwandan special omelette}
aliases: [umureti]
summary:
  fr: Omelette épaisse garnie de pommes de terre sautées et de bœuf, le repas complet des petites cantines.
  en: A thick omelette packed with fried potatoes and beef, the complete meal of small canteens.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
goes_with: [ke-kachumbari]
art: {vessel: skillet, plating: pool, base: omelette gold, toppings: [meat, tomato, pepper green]}
ingredients:
  - 8 egg
  - 650 g potato
  - 150 g beef_steak
  - 1 onion
  - 1 tomato
  - 0.5 green_pepper
  - 4 tbsp vegetable_oil
  - 0.75 tsp salt
steps:
  - fr: Taillez les pommes de terre en allumettes et faites-les sauter 11 min dans l’huile, dans une grande poêle.
    en: Cut the potatoes into matchsticks and fry for 11 min in the oil in a large pan.
  - fr: Ajoutez le bœuf en tout petits dés, l’oignon, le poivron et la tomate, et laissez cuire 4 min.
    en: Add the beef in tiny dice, the onion, green pepper and tomato, and cook for 4 min.
  - fr: Versez dessus les œufs battus et salés, couvrez et laissez prendre 5 min.
    en: Pour on the beaten, salted eggs, cover and let it set for 5 min.
  - fr: Retournez l’omelette sur le couvercle, refaites-la glisser dans la poêle et dorez 2 min.
    en: Flip the omelette on to the lid, slide it back into the pan and brown for 2 min.
