title: {fr: Riz sauce tomate au mouton, en: Rice with mutton and vegetable sauce}
aliases: [riz sauce légumes]
summary:
  fr: Sauce claire chargée des légumes des jardins de barrage, le déjeuner ordinaire des familles en ville.
  en: A thin sauce loaded with vegetables from the market gardens by the dams, the ordinary lunch of town families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce tomate au mouton, en: Mutton and vegetable sauce}, alternatives: [ma-couscous-nature, gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [chop, courgette, cabbage, carrot]}
ingredients:
  - 500 g lamb | en petits morceaux | in small pieces
  - 5 tomato | écrasées | crushed
  - 1 onion | émincé | sliced
  - 1 courgette
  - 2 carrot
  - 250 g cabbage
  - 2 sprig celery
  - 1 tbsp vegetable_oil
  - 800 ml water
  - 360 g rice for_starch
  - salt
steps:
  - fr: Laissez le mouton dorer 8 min dans l’huile, puis ajoutez l’oignon et les tomates et attendez qu’ils attachent légèrement.
    en: Let the lamb brown in the oil for 8 min, then add the onion and tomatoes and wait for them to catch slightly.
  - fr: Décollez les sucs avec l’eau, ajoutez le céleri et du sel et cuisez à couvert 30 min.
    en: Deglaze the pan with the water, add the celery and salt and cook, covered, for 30 min.
  - fr: Ajoutez carottes, chou et courgette en gros morceaux et laissez-les fondre 22 min.
    en: Add the carrots, cabbage and courgette in big pieces and let them soften for 22 min.
  - fr: Pendant ce temps, cuisez le riz 15 min dans l’eau bouillante salée. Égouttez-le et servez la sauce dans un plat séparé.
    en: Meanwhile, drop the rice into boiling salted water for 15 min. Drain it and serve the sauce in a separate dish.
    for_starch: true
