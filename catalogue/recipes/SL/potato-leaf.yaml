title: {fr: Petete lif, en: Potato leaf plasas}
aliases: [petehteh leaf]
summary:
  fr: Feuilles de patate en version « blanche », à l’huile de coco, avec poisson frais et aubergines.
  en: Sweet potato leaves cooked the “white” way, in coconut oil, with fresh fish and garden eggs.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Petete lif, en: Potato leaf plasas}, alternatives: [sl-bulgur]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green, toppings: [fish_steak, aubergine cream]}
ingredients:
  - 500 g sweet_potato_leaves | émincées | finely sliced
  - 600 g mackerel | vidés, en tronçons | gutted and cut up
  - 3 african_aubergine | en lamelles | sliced
  - 2 tbsp peanut_paste
  - 2 onion | hachés | chopped
  - 1 scotch_bonnet optional
  - 3 tbsp coconut_oil
  - 250 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Dorez le maquereau salé 8 min dans l’huile de coco et mettez-le de côté.
    en: Brown the salted mackerel in the coconut oil for 8 min and put it aside.
  - fr: Dans la même casserole, faites bouillir 10 min les oignons, les aubergines, le piment, la pâte d’arachide et l’eau.
    en: In the same pan, boil the onions, garden eggs, Scotch bonnet, peanut paste and water for 10 min.
  - fr: Tassez les feuilles de patate par-dessus, puis le poisson, et étuvez 15 min à couvert. Salez et remuez une seule fois.
    en: Pack the sweet potato leaves on top, then the fish, and steam under a lid for 15 min. Season and stir just once.
  - fr: Pendant ce temps, faites bouillir le riz 15 min à l’eau salée, égouttez-le et servez-le sous le plasas.
    en: Meanwhile, boil the rice in salted water for 15 min, drain and serve it under the plasas.
    for_starch: true
