title: {fr: Angwamo, en: Angwamo}
aliases: [angwa moo, oil rice, braised rice]
summary:
  fr: Riz cuit dans une huile d’oignon, avec œuf frit et piment écrasé, pour les soirs où le placard est vide.
  en: Rice cooked in onion oil, with a fried egg and a fresh chilli relish, for evenings when the cupboard is bare.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
goes_with: [gh-shito]
art: {vessel: clay, plating: beside, base: rice cream, sauce: chunky red, toppings: [poached_egg, onion caramel]}
ingredients:
  - 320 g rice
  - 2 onion
  - 3 tbsp vegetable_oil
  - 550 ml water
  - 4 egg
  - 3 tomato
  - 3 green_chilli optional
  - salt
steps:
  - fr: Émincez les trois quarts des oignons et faites-les brunir 5 min dans presque toute l’huile.
    en: Slice three quarters of the onions and brown in most of the oil for 5 min.
  - fr: Nacrez-y le riz 2 min, ajoutez l’eau et du sel, couvrez et cuisez 17 min à feu doux.
    en: Stir in the rice for 2 min, add the water and salt, cover and cook on low for 17 min.
  - fr: Pendant ce temps, broyez les piments, le reste d’oignon et les tomates, puis faites les œufs au plat dans l’huile restante.
    en: Meanwhile, grind the chillies, remaining onion and tomatoes, then fry the eggs in the last of the oil.
  - fr: Servez le riz avec la sauce crue, un œuf par-dessus.
    en: Serve the rice with the raw sauce, with an egg on top.
