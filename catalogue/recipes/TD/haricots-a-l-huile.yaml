title: {fr: Haricots à l’huile d’oignon, en: Beans with onion oil}
summary:
  fr: Du niébé bouilli au natron et arrosé d’oignons frits, vendu le matin près des écoles et des chantiers.
  en: Black-eyed beans boiled with natron and topped with fried onions, sold in the morning near schools and building sites.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Haricots à l’huile d’oignon, en: Beans with onion oil}, alternatives: [ci-riz-blanc]}
art: {vessel: enamel, plating: pool, base: beans tan, toppings: [onion]}
ingredients:
  - 350 g black_eyed_peas
  - 1 pinch potash | natron | natron
  - 2 onion
  - 5 tbsp peanut_oil
  - 0.5 tsp chilli_powder optional
  - 1.4 l water
  - 200 g baguette for_starch
  - salt
steps:
  - fr: Lavez le niébé et faites-le bouillir 55 min dans l’eau avec la potasse, jusqu’à ce qu’il soit très tendre et presque à sec. Salez.
    en: Wash the black-eyed beans and boil them for 55 min in the water with the potash, until very soft and nearly dry. Season.
  - fr: Pendant ce temps, faites frire les oignons en fines lamelles 12 min dans l’huile, jusqu’à ce qu’ils soient bruns.
    en: Meanwhile, fry the finely slivered onions in the oil for 12 min, until brown.
  - fr: Arrosez-en les haricots et poudrez de piment.
    en: Pour them over the beans and dust with the chilli powder.
  - fr: Mangez avec la baguette.
    en: Eat with the baguette.
    for_starch: true
