title: {fr: Poulet rôti à la marmite, en: Chadian pot-roast chicken}
summary:
  fr: Un poulet fermier attendri à l’étouffée, puis rôti dans son huile, que l’on offre aux hôtes.
  en: A farm chicken steamed tender, then roasted in its own oil, offered to guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: sometimes
occasions: [eid_fitr, christmas, ceremony]
keeps: 3
freezes: true
goes_with: [td-salade-arachide, td-karkanji]
starch: {side: sn-pain, dish: {fr: Poulet rôti à la marmite, en: Chadian pot-roast chicken}, alternatives: [ci-riz-blanc, ma-frites]}
art: {vessel: enamel, plating: pile, toppings: [drumstick, onion, tomato]}
ingredients:
  - 1.2 kg chicken | en quartiers | quartered
  - 5 clove garlic
  - 1 tsp ground_coriander
  - 0.5 tsp black_pepper
  - 2 lime
  - 3 onion
  - 2 tomato
  - 4 tbsp peanut_oil
  - 250 ml water
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Massez le poulet avec l’ail pilé, la coriandre, le poivre, du sel et le jus des citrons verts. Laissez-le 15 min au frais.
    en: Massage the chicken with the pounded garlic, coriander, black pepper, salt and lime juice. Leave it in the fridge for 15 min.
  - fr: Mettez-le dans une marmite avec l’eau et l’huile, fermez et cuisez 35 min à feu moyen.
    en: Put it in a pot with the water and oil, close and cook for 35 min on medium heat.
  - fr: Découvrez et, une fois l’eau évaporée, laissez-le rôtir 15 min en le retournant, jusqu’à ce qu’il soit brun et que son jus soit clair.
    en: Uncover and, once the water has gone, let it roast for 15 min, turning, until brown with clear juices.
  - fr: Sortez-le et faites sauter les oignons en anneaux 6 min dans les sucs. Servez le tout avec les tomates tranchées.
    en: Lift it out and toss the onion rings in the juices for 6 min. Serve it all with the sliced tomatoes.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
