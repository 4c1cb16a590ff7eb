title: {fr: Sauce aubergine au poisson, en: Aubergine sauce with flaked fish}
summary:
  fr: Aubergines violettes fondues avec du poisson émietté, une sauce douce pour le riz de tous les jours.
  en: Purple aubergines melted with flaked fish, a mild sauce for everyday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 2
freezes: true
goes_with: [gn-puree-de-piment]
starch: {side: ci-riz-blanc, dish: {fr: Sauce aubergine au poisson, en: Aubergine sauce with flaked fish}, alternatives: [gn-fonio-nature, gn-riz-etuve]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky rust, toppings: [aubergine, chilli]}
ingredients:
  - 500 g mullet | écaillé et vidé | scaled and gutted
  - 3 tbsp vegetable_oil
  - 2 aubergine | pelées, en petits dés | peeled, finely diced
  - 2 onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 2 bird_chilli optional | pilés | pounded
  - 400 g rice for_starch
  - salt
steps:
  - fr: Poêlez le mulet en tronçons 10 min dans l’huile, puis sortez-le et émiettez la chair en retirant la peau et toutes les arêtes.
    en: Cut up the mullet and pan-fry it in the oil for 10 min, then lift it out and flake the flesh, removing the skin and all the bones.
  - fr: Dans cette huile, faites revenir les aubergines et les oignons 10 min à feu moyen.
    en: In the same oil, fry the aubergines and onions over medium heat for 10 min.
  - fr: Ajoutez les tomates, les piments, le poisson, du sel et un peu d’eau. Laissez cuire à couvert 20 min à feu doux, en écrasant de temps en temps à la louche.
    en: Add the tomatoes, chillies, fish, salt and a little water. Cook, covered, for 20 min over low heat, mashing with the ladle from time to time.
  - fr: Pendant ce temps, laissez gonfler le riz 18 min à couvert et à feu doux dans deux fois son volume d’eau salée, et servez-le nappé de sauce.
    en: Meanwhile, let the rice swell under a lid on low heat for 18 min in twice its volume of salted water, and serve it topped with the sauce.
    for_starch: true
