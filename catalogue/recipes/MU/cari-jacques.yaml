title: {fr: Cari jacques, en: Green jackfruit curry}
aliases: [kari zak]
summary:
  fr: Jacque vert effiloché dans un massala sec, le cari végétarien des veilles de noces.
  en: Green jackfruit falling apart in a dry masala, the vegetarian curry of wedding eves.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [mu-achard-legumes, mu-sagou]
starch: {side: mu-riz-blanc, dish: {fr: Cari jacques, en: Green jackfruit curry}, alternatives: [mu-farata-nature]}
art: {vessel: leaf, plating: beside, base: rice, sauce: chunky gold, toppings: [potato tan], finish: herbs}
ingredients:
  - 600 g green_jackfruit | épluché, en morceaux | peeled, in pieces
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasées | crushed
  - 15 g ginger | écrasé | crushed
  - 1 tsp mustard_seeds
  - 2 tbsp curry_powder
  - 2 tomato | hachées | chopped
  - 3 tbsp vegetable_oil
  - 280 g basmati_rice for_starch
  - salt
steps:
  - fr: Faites bouillir le jacque vert 25 min dans de l’eau salée, jusqu’à ce que le cœur se perce.
    en: Boil the green jackfruit in salted water for 25 min, until the core can be pierced.
  - fr: Faites éclater les graines de moutarde dans l’huile, puis cuisez-y l’oignon, l’ail, le gingembre, le curry et les tomates 8 min.
    en: Pop the mustard seeds in the oil, then cook the onion, garlic, ginger, curry powder and tomatoes in it for 8 min.
  - fr: Ajoutez le jacque et un fond d’eau ; laissez 18 min en le pressant pour ouvrir ses fibres.
    en: Add the jackfruit and a splash of water; leave for 18 min, pressing to open its fibres.
  - fr: Pendant ce temps, étuvez le riz 14 min dans un volume et demi d’eau salée, et servez-le à côté.
    en: Meanwhile, steam the rice for 14 min in one and a half volumes of salted water, and serve alongside.
    for_starch: true
