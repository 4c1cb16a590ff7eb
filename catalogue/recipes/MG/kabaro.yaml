title: {fr: Kabaro au coco, en: Kabaro in coconut}
aliases: [pois du Cap]
summary:
  fr: Gros pois du Cap au curcuma et au coco, le plat de tous les jours autour de Toliara et de Morombe.
  en: Big butter beans with turmeric and coconut, daily fare around Toliara and Morombe.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Kabaro au coco, en: Kabaro in coconut}, alternatives: [cm-manioc-bouilli]}
advance:
  hours: 10
  fr: Faites tremper les haricots de Lima jusqu’à ce que leur peau se ride et glisse.
  en: Soak the lima beans until their skins wrinkle and slip.
art: {vessel: clay, plating: beside, base: rice, sauce: beans yellow, toppings: [beans cream]}
ingredients:
  - 240 g lima_beans
  - 150 ml coconut_milk
  - 2 tomato
  - 1 onion
  - 2 clove garlic
  - 1 tsp turmeric
  - 1 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Retirez la peau des haricots de Lima, faites-les bouillir fort 10 min à découvert dans une eau neuve, puis 35 min doucement. Égouttez.
    en: Skin the lima beans, boil them hard, uncovered, in fresh water for 10 min, then gently for 35 min. Drain.
  - fr: Faites revenir l’oignon, l’ail et le curcuma 4 min dans l’huile, puis les tomates concassées 4 min.
    en: Fry the onion, garlic and turmeric in the oil for 4 min, then the chopped tomatoes for 4 min.
  - fr: Ajoutez les haricots, le lait de coco et autant d’eau, salez et laissez épaissir 18 min.
    en: Add the beans, the coconut milk and as much water, season and let it thicken for 18 min.
  - fr: Pendant ce temps, cuisez à part le riz blanc, 18 min à petit feu et à couvert, dans une fois et demie son volume d’eau.
    en: Meanwhile, cook the white rice separately, covered, for 18 min on a low flame in one and a half times its volume of water.
    for_starch: true
