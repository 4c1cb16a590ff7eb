title: {fr: Djouka, en: Djouka}
aliases: [djouga, juka, fonio à l’arachide]
summary:
  fr: Fonio et arachide pilée cuits ensemble à la vapeur, avec des oignons sautés, un plat de cérémonie et de gargote.
  en: Fonio and pounded peanuts steamed together, with fried onions, a dish for ceremonies and street stalls alike.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
art: {vessel: enamel, plating: crown, base: couscous tan, toppings: [onion, pepper green, tomato]}
ingredients:
  - 300 g fonio
  - 140 g peanut_flour
  - 1 pinch bicarbonate
  - 2 tsp dried_okra | en poudre | ground
  - 3 onion | émincés | sliced
  - 1 green_pepper | en lanières | in strips
  - 2 tomato | en dés | diced
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Lavez le fonio, égouttez-le et cuisez-le 15 min dans un panier vapeur tapissé d’un linge.
    en: Wash and drain the fonio and cook it for 15 min in a steamer lined with a cloth.
  - fr: Pendant ce temps, mouillez à hauteur la poudre d’arachide, ajoutez le bicarbonate et remuez 12 min à feu moyen, jusqu’à ce qu’elle soit rousse et presque sèche.
    en: Meanwhile, just cover the ground peanuts with water, add the bicarbonate and stir over medium heat for 12 min, until russet and nearly dry.
  - fr: Émiettez-la dans le fonio avec le gombo séché et du sel. Aspergez bien d’eau et remettez 20 min à la vapeur.
    en: Crumble it into the fonio with the dried okra and salt. Sprinkle well with water and steam for another 20 min.
  - fr: Faites sauter les oignons, le poivron et les tomates 10 min dans l’huile et versez-les sur le djouka.
    en: Fry the onions, green pepper and tomatoes in the oil for 10 min and tip them over the djouka.
