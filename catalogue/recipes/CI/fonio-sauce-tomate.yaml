title: {fr: Fonio sauce tomate au mouton, en: Fonio with mutton and tomato sauce}
summary:
  fr: La céréale du Nord, cuite à la vapeur et attendrie au gombo, sous une sauce de mouton au soumbala.
  en: The grain of the north, steamed and softened with okra, under a mutton sauce with soumbala.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: gn-fonio-nature, dish: {fr: Sauce tomate au mouton, en: Mutton and tomato sauce}, alternatives: [ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: couscous beige, sauce: chunky red, toppings: [chop, aubergine cream, okra]}
ingredients:
  - 320 g fonio for_starch
  - 700 g lamb | en morceaux | in pieces
  - 2 onion | hachés | chopped
  - 4 tomato | écrasées | crushed
  - 4 african_aubergine
  - 4 okra for_starch
  - 1 tbsp soumbala
  - 2 tbsp vegetable_oil
  - 800 ml water
  - salt
steps:
  - fr: Faites roussir le mouton et les oignons 10 min dans l’huile. Ajoutez tomates, soumbala, eau et sel et cuisez à couvert 35 min.
    en: Brown the lamb and onions in the oil for 10 min. Add the tomatoes, locust beans, water and salt and cook, covered, for 35 min.
  - fr: Joignez les aubergines entières et laissez mijoter encore 30 min.
    en: Put in the whole aubergines and simmer for a further 30 min.
  - fr: Pendant ce temps, lavez le fonio jusqu’à ce qu’il n’y ait plus de sable et cuisez-le 20 min à la vapeur dans un linge, les gombos posés dessus, en l’aspergeant d’eau à mi-cuisson.
    en: Meanwhile, wash the fonio until free of sand and steam it in a cloth for 20 min with the okra on top, sprinkling it with water halfway through.
    for_starch: true
  - fr: Écrasez les gombos et frottez-les dans le fonio pour le rendre moelleux. Servez avec la sauce.
    en: Mash the okra and rub it through the fonio to make it moist. Serve with the sauce.
    for_starch: true
