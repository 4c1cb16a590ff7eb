title: {fr: Shô, en: Sho}
aliases: [chô, haricots à la malienne]
summary:
  fr: Niébé fondant sous des oignons frits, le plat dont les cousins à plaisanterie s’accusent de raffoler.
  en: Soft black-eyed beans under fried onions, the dish that joking cousins accuse each other of loving.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
goes_with: [sn-pain]
art: {vessel: enamel, plating: crown, base: beans tan, toppings: [onion caramel, tomato], finish: spice}
ingredients:
  - 380 g black_eyed_peas
  - 1 pinch potash
  - 3 onion | en rondelles | in rings
  - 4 tbsp vegetable_oil
  - 2 tomato | en dés | diced
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: Faites bouillir le niébé à plein feu 10 min, puis jetez cette première eau.
    en: Boil the black-eyed beans hard for 10 min, then pour that first water away.
  - fr: Recouvrez de trois doigts d’eau, ajoutez la potasse et cuisez 45 min, jusqu’à ce que les grains soient crémeux et presque à sec. Salez.
    en: Cover again with water by three fingers, add the potash and cook for 45 min, until the beans are creamy and almost dry. Season.
  - fr: Pendant ce temps, faites frire les oignons 15 min dans l’huile, jusqu’à ce que leurs bords brunissent.
    en: Meanwhile, fry the onions in the oil for 15 min, until their edges brown.
  - fr: Renversez la poêle sur les haricots et ajoutez les tomates crues et le piment.
    en: Empty the pan over the beans and add the raw tomatoes and chilli.
