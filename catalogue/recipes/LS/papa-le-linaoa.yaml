title: {fr: Papa le linaoa, en: Papa le linaoa}
summary:
  fr: Haricots fondants à l’oignon et leur jus épais, avec la papa, à la maison comme à la cantine.
  en: Soft beans with onion in their own thick liquor, with papa, at home and at school alike.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Linaoa, en: Linaoa}, alternatives: [ci-riz-blanc, za-ujeqe]}
advance:
  hours: 8
  fr: Laissez les haricots une nuit dans une bassine d’eau.
  en: Leave the beans overnight in a basin of water.
art: {vessel: clay, plating: beside, base: ball white, sauce: beans brown}
ingredients:
  - 280 g kidney_beans | ou haricots marbrés | or sugar beans
  - 1.4 l water
  - 1 onion | haché | chopped
  - 1 carrot | râpée | grated
  - 2 tbsp vegetable_oil
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: Rincez les haricots et donnez-leur 10 min de gros bouillons dans l’eau, puis 1 h 10 de petit feu.
    en: Rinse the beans and boil them hard for 10 min in the water, then cook for 1 h 10 on a low flame.
  - fr: "Pendant ce temps, faites la papa : la farine de maïs, remuée dans une fois et demie son volume d’eau bouillante, étuve 25 min."
    en: "Meanwhile, make the papa: stir the maize flour into one and a half times its volume of boiling water and steam for 25 min."
    for_starch: true
  - fr: Faites blondir l’oignon et la carotte 6 min dans l’huile et videz la poêle dans la marmite.
    en: Fry the onion and carrot in the oil for 6 min and empty the pan into the pot.
  - fr: Salez et laissez réduire 12 min, en écrasant quelques grains pour troubler le jus.
    en: Season and reduce for 12 min, crushing a few beans to cloud the liquor.
