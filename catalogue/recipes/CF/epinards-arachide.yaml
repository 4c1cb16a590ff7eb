title: {fr: Épinards à l’arachide, en: Spinach and peanut stew}
summary:
  fr: Épinards, tomates et poivron liés à l’arachide, une sauce des jours sans viande.
  en: Spinach, tomatoes and green pepper bound with peanut, a sauce for meatless days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy green, toppings: [pepper green, peanut]}
ingredients:
  - 700 g spinach
  - 2 tomato
  - 1 green_pepper
  - 1 onion
  - 1 green_chilli
  - 70 g peanut_paste
  - 1 tbsp vegetable_oil
  - 280 g rice
  - salt
steps:
  - fr: Rincez le riz et laissez-le cuire 18 min à petit feu et à couvert, dans deux fois son volume d’eau.
    en: Rinse the rice and let it cook for 18 min over a low flame, covered, in twice its volume of water.
  - fr: Pendant ce temps, faites revenir l’oignon, le poivron, le piment et les tomates 7 min dans l’huile, puis laissez-y tomber les épinards hachés 4 min.
    en: Meanwhile, fry the onion, green pepper, chilli and tomatoes in the oil for 7 min, then wilt in the chopped spinach for 4 min.
  - fr: Délayez la pâte d’arachide dans le jus rendu par les feuilles, salez et remuez 7 min.
    en: Dissolve the peanut butter in the liquid from the leaves, season and stir for 7 min.
  - fr: Servez sur le riz quand la sauce est onctueuse.
    en: Serve over the rice when the sauce is smooth and thick.
