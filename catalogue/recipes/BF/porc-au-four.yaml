title: {fr: Porc au four, en: Burkinabè oven pork}
summary:
  fr: Porc rôti lentement dans un four en terre et vendu au poids, le rendez-vous du samedi à Ouagadougou et Réo.
  en: Pork slow-roasted in a clay oven and sold by weight, a Saturday treat in Ouagadougou and Réo.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
festive: true
frequency: sometimes
occasions: [christmas, easter]
keeps: 3
starch: {side: sn-pain, dish: {fr: Porc au four, en: Burkinabè oven pork}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: board, plating: beside, base: baguette, toppings: [meat caramel, onion], finish: spice}
ingredients:
  - 1.2 kg pork | épaule avec couenne | shoulder, rind on
  - 6 clove garlic
  - 1 tsp black_pepper
  - 3 tbsp vinegar
  - 3 onion
  - 150 ml water
  - 2 tsp chilli_powder optional
  - 450 g baguette for_starch
  - salt
steps:
  - fr: Coupez le porc en pavés et frottez-les d’ail pilé, de poivre, de vinaigre et de sel.
    en: Cut the pork into slabs and rub with the pounded garlic, black pepper, vinegar and salt.
  - fr: Rangez-les couenne en haut dans un plat avec l’eau, couvrez et enfournez 1 h 30 à 160 °C (four préchauffé).
    en: Set them rind up in a dish with the water, cover and bake in a preheated oven at 160 °C for 1 h 30.
  - fr: Découvrez, glissez les oignons émincés dans le gras et rôtissez 25 min à 230 °C, jusqu’à ce que la couenne cloque.
    en: Uncover, tuck the sliced onions into the fat and roast at 230 °C for 25 min, until the rind blisters.
  - fr: Détaillez en bouchées. Servez avec un petit tas de piment.
    en: Cut into bites. Serve with a little mound of chilli powder.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
