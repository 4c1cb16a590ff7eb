title: {fr: Sauté de dromadaire, en: Sautéed camel}
aliases: [tibs de dromadaire]
summary:
  fr: Viande de dromadaire attendrie à l’eau, puis rissolée avec oignon et piment vert, comme dans les gargotes de la capitale.
  en: Camel meat softened in water, then fried with onion and green chilli, as in the capital’s eating houses.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
keeps: 3
freezes: true
goes_with: [so-basbaas]
starch: {side: sn-pain, dish: {fr: Sauté de dromadaire, en: Sautéed camel}, alternatives: [mu-riz-blanc, so-canjeero-nature]}
art: {vessel: skillet, plating: beside, base: baguette, sauce: onion brown, toppings: [meat, chilli green]}
ingredients:
  - 600 g camel | en petits dés | finely diced
  - 600 ml water
  - 3 tbsp vegetable_oil
  - 3 onion | en lamelles | sliced
  - 2 tomato | en dés | diced
  - 2 green_chilli optional
  - 1 tsp cumin
  - 0.5 tsp black_pepper
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Mettez la viande de chameau dans une sauteuse avec l’eau et du sel. Laissez-la 1 h 30 à couvert sur feu doux, puis faites évaporer ce qui reste de liquide.
    en: Put the camel meat in a sauté pan with the water and salt. Leave it covered on low heat for 1 h 30, then boil off whatever liquid is left.
  - fr: Ajoutez l’huile et les oignons et faites rissoler 8 min à feu vif.
    en: Add the oil and onions and fry hard for 8 min.
  - fr: Terminez avec les tomates, les piments fendus, le cumin et le poivre, 4 min, juste pour décoller les sucs.
    en: Finish with the tomatoes, slit chillies, cumin and pepper for 4 min, just to lift the browned juices.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
