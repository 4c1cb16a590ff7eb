title: {fr: Fonio aux légumes, en: Fonio with vegetables}
summary:
  fr: La petite céréale du sud-est du pays, cuite en pilaf avec des légumes, un dîner sans viande de la cuisine d’aujourd’hui.
  en: The tiny grain of the south-east, cooked as a pilaf with vegetables, a present-day meatless dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: rare
keeps: 2
art: {vessel: clay, plating: crown, base: couscous beige, toppings: [carrot, peas, pepper], finish: herbs}
ingredients:
  - 300 g fonio | précuit | precooked
  - 3 tbsp vegetable_oil
  - 2 onion | en dés | diced
  - 2 carrot | en petits dés | finely diced
  - 1 red_pepper | en dés | diced
  - 200 g peas
  - 2 clove garlic | haché | chopped
  - 650 ml water
  - 2 spring_onion | ciselés | sliced
  - salt
steps:
  - fr: Faites sauter les oignons, les carottes, le poivron et l’ail 6 min dans l’huile à feu vif.
    en: Sauté the onions, carrots, red pepper and garlic in the oil over high heat for 6 min.
  - fr: Ajoutez l’eau, les petits pois et du sel et laissez bouillir 5 min.
    en: Add the water, peas and salt and boil for 5 min.
  - fr: Versez le fonio rincé, couvrez et cuisez 3 min à feu doux, puis attendez 6 min hors du feu.
    en: Stir in the rinsed fonio, cover and cook on low heat for 3 min, then wait 6 min off the heat.
  - fr: Séparez les grains à la fourchette en y mêlant les oignons verts.
    en: Separate the grains with a fork, mixing in the spring onions.
