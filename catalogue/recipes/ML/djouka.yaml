title: {fr: Djouka, en: Djouka}
aliases: [djouga, juka, fonio à l’arachide]
summary:
  fr: Fonio et arachide pilée cuits ensemble à la vapeur, servis avec du poulet frit et des oignons, aux cérémonies comme dans la rue.
  en: Fonio and pounded peanuts steamed together and served with fried chicken and onions, at ceremonies and street stalls alike.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
goes_with: [ml-lemouroudji]
art: {vessel: enamel, plating: crown, base: couscous tan, toppings: [drumstick, onion gold, pepper green]}
ingredients:
  - 360 g fonio
  - 200 g peanut_flour
  - 1 pinch bicarbonate
  - 2 tsp dried_okra | en poudre | ground
  - 3 onion | émincés | sliced
  - 1 green_pepper | en lanières | in strips
  - 2 tomato | en dés | diced
  - 4 tbsp vegetable_oil
  - 700 g chicken_thigh
  - salt
steps:
  - fr: Lavez le fonio, égouttez-le et cuisez-le 15 min dans un panier vapeur tapissé d’un linge.
    en: Wash and drain the fonio and cook it for 15 min in a steamer lined with a cloth.
  - fr: Pendant ce temps, mouillez à hauteur la poudre d’arachide, ajoutez le bicarbonate et remuez 12 min à feu moyen, jusqu’à ce qu’elle soit rousse et presque sèche.
    en: Meanwhile, just cover the ground peanuts with water, add the bicarbonate and stir over medium heat for 12 min, until russet and nearly dry.
  - fr: Émiettez-la dans le fonio avec le gombo séché et du sel. Aspergez bien d’eau et remettez 25 min à la vapeur, jusqu’à ce que le grain soit fondant.
    en: Crumble it into the fonio with the dried okra and salt. Sprinkle well with water and steam for another 25 min, until the grain is soft.
  - fr: Pendant ce temps, salez les cuisses de poulet et faites-les dorer 25 min dans l’huile à feu moyen, à demi couvertes, en les retournant, jusqu’à ce que leur jus soit clair près de l’os.
    en: Meanwhile, salt the chicken thighs and fry them in the oil over medium heat for 25 min, half covered and turning them, until the juices run clear at the bone.
  - fr: Sortez le poulet et faites sauter les oignons, le poivron et les tomates 10 min dans la même poêle. Disposez le tout sur le djouka.
    en: Lift out the chicken and fry the onions, green pepper and tomatoes in the same pan for 10 min. Arrange everything over the djouka.
