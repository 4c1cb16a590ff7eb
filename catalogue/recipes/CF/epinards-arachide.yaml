title: {fr: Épinards à l’arachide, en: Spinach and peanut stew}
summary:
  fr: Épinards, tomates et poivron liés à l’arachide, une sauce des jours sans viande.
  en: Spinach, tomatoes and green pepper bound with peanut, a sauce for meatless days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Épinards à l’arachide, en: Spinach and peanut stew}, alternatives: [cf-gozo, cm-plantains-bouillis]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy green, toppings: [pepper green, peanut]}
ingredients:
  - 700 g spinach
  - 2 tomato
  - 1 green_pepper
  - 1 onion
  - 1 green_chilli optional
  - 70 g peanut_paste
  - 1 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Faites revenir l’oignon, le poivron, le piment et les tomates 7 min dans l’huile, puis laissez-y tomber les épinards hachés 4 min.
    en: Fry the onion, green pepper, chilli and tomatoes in the oil for 7 min, then wilt in the chopped spinach for 4 min.
  - fr: Pendant ce temps, rincez le riz et laissez-le cuire 18 min à petit feu et à couvert, dans deux fois son volume d’eau salée.
    en: Meanwhile, rinse the rice and let it cook for 18 min over a low flame, covered, in twice its volume of salted water.
    for_starch: true
  - fr: Délayez la pâte d’arachide dans le jus rendu par les feuilles, salez et remuez 7 min, jusqu’à ce que la sauce soit onctueuse.
    en: Dissolve the peanut butter in the liquid from the leaves, season and stir for 7 min, until the sauce is smooth and thick.
  - fr: Servez le riz sous les épinards.
    en: Serve the rice under the spinach.
    for_starch: true
