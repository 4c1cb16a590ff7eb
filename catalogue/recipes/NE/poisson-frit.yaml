title: {fr: Poisson frit du fleuve, en: Fried river fish}
summary:
  fr: Des tronçons de poisson du Niger frits au bord de la route, mangés avec du yaji, de l’oignon cru et du pain.
  en: Pieces of Niger River fish fried by the roadside, eaten with yaji, raw onion and bread.
type: main
meals: [dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
starch: {side: sn-pain, dish: {fr: Poisson frit du fleuve, en: Fried river fish}, alternatives: [ci-riz-blanc, ma-frites]}
art: {vessel: enamel, plating: pile, toppings: [fish_steak, onion, lime], finish: spice}
ingredients:
  - 1 kg tilapia | écaillé, vidé, en tronçons | scaled, gutted and cut into pieces
  - 3 clove garlic | pilé | pounded
  - 1 tsp ground_ginger
  - 0.75 tsp salt
  - 600 ml peanut_oil for_frying
  - 2 red_onion | en anneaux | in rings
  - 1 lime
  - 1 tbsp suya_spice optional | yaji | yaji
  - 1.5 baguette for_starch
steps:
  - fr: Frottez le tilapia d’ail, de gingembre et de sel. Laissez-le s’égoutter 10 min dans une passoire, puis essuyez-le bien.
    en: Rub the tilapia with the garlic, ginger and salt. Let it drain in a colander for 10 min, then wipe it well.
  - fr: Faites-le frire dans l’huile à 180 °C, 8 min par fournée, jusqu’à ce que la peau soit dure et brune et la chair blanche à l’arête.
    en: Fry it in the oil at 180 °C for 8 min per batch, until the skin is hard and brown and the flesh white at the bone.
  - fr: Posez le poisson sur du papier avec les oignons rouges arrosés de citron vert et les épices à suya en petit tas.
    en: Set the fish on paper with the red onions sprinkled with lime and a small heap of suya spice.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
