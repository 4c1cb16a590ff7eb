title: {fr: Yétissé, en: Yetisse}
summary:
  fr: Poisson frais et légumes dans un bouillon de tomate, avec un riz au gombo, un déjeuner de la côte.
  en: Fresh fish and vegetables in a tomato broth, with okra rice, a lunch from the coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
art: {vessel: clay, plating: beside, base: rice light_green, sauce: clear rust, toppings: [fish_steak, aubergine, carrot]}
ingredients:
  - 700 g capitaine | en darnes | in steaks
  - 1 lime
  - 2 tbsp vegetable_oil
  - 2 onion | pilés | pounded
  - 4 tomato | pilées | pounded
  - 1 aubergine | en gros dés | in large dice
  - 2 carrot | en tronçons | in chunks
  - 1 scotch_bonnet
  - 280 g rice
  - 8 okra
  - salt
steps:
  - fr: Frottez le capitaine de sel et de jus de citron vert.
    en: Rub the Nile perch with salt and the lime juice.
  - fr: Faites revenir les oignons et les tomates 7 min dans l’huile. Ajoutez l’aubergine, les carottes et le piment entier, couvrez d’eau et cuisez 20 min.
    en: Fry the onions and tomatoes in the oil for 7 min. Add the aubergine, carrots and whole Scotch bonnet, cover with water and cook for 20 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau, les gombos posés dessus.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of water, with the okra sitting on top.
  - fr: Couchez les darnes sur les légumes et couvrez 10 min à feu doux.
    en: Lay the steaks on the vegetables and cover for 10 min on low heat.
  - fr: Pilez les gombos, mêlez-les au riz et servez avec le poisson et son bouillon.
    en: Pound the okra, mix it through the rice and serve with the fish and its broth.
