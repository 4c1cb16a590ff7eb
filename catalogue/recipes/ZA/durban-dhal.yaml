title: {fr: Dhal de Durban, en: Durban dhal and rice}
aliases: [dholl]
summary:
  fr: Pois cassés jaunes en sauce fluide, réveillés d’épices grésillantes, le repas sans viande du début de semaine.
  en: Soupy yellow split peas woken with sizzling spices, the meatless meal of early in the week.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 3
freezes: true
goes_with: [za-mango-atchar]
starch: {side: ci-riz-blanc, dish: {fr: Dhal de Durban, en: Durban dhal}, alternatives: [za-roti]}
art: {vessel: bowl, plating: beside, base: rice, sauce: smooth yellow, toppings: [chilli, leaves], finish: spice}
ingredients:
  - 220 g split_peas | jaunes | yellow
  - 0.5 tsp turmeric
  - 1 onion
  - 4 clove garlic
  - 1 tsp mustard_seeds
  - 1 tsp cumin | en grains | whole
  - 3 dried_chilli optional
  - 1 sprig curry_leaves
  - 2 tbsp ghee
  - 270 g rice for_starch
  - 1.2 l water | pour le dhal | for the dhal
  - salt
steps:
  - fr: Cuisez les pois cassés 55 min dans l’eau avec le curcuma, en écumant, puis fouettez-les en purée liquide et salez.
    en: Cook the split peas in the water with the turmeric for 55 min, skimming, then whisk to a runny purée and season.
  - fr: Pendant ce temps, faites bouillir le riz 14 min à l’eau salée et gardez-le au chaud dans sa passoire.
    en: Meanwhile, boil the rice in salted water for 14 min and keep it warm in its sieve.
    for_starch: true
  - fr: Faites éclater les graines de moutarde dans le ghee. Ajoutez le cumin, les piments séchés, les feuilles de curry, l’oignon et l’ail émincés et dorez 6 min.
    en: Pop the mustard seeds in the ghee. Add the cumin, dried chillies, curry leaves and sliced onion and garlic and brown for 6 min.
  - fr: Versez tout grésillant dans le dhal et laissez reposer 2 min à couvert.
    en: Pour it, sizzling, into the dhal and leave, covered, for 2 min.
