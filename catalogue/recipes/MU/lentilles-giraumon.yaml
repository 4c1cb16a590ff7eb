title: {fr: Lentilles et fricassée de giraumon, en: Lentils with pumpkin fricassee}
aliases: [lanti nwar, ziromon toufe]
summary:
  fr: Riz, lentilles au thym et potiron à l’étouffée, l’assiette ordinaire des jours sans viande.
  en: Rice, thyme lentils and smothered pumpkin, the ordinary plate on meatless days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
goes_with: [mu-achard-legumes, mu-chatini-coco]
starch: {side: mu-riz-blanc, dish: {fr: Lentilles et fricassée de giraumon, en: Lentils with pumpkin fricassee}, alternatives: [mu-farata-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans dark_brown, toppings: [pumpkin]}
ingredients:
  - 170 g lentils | noires | black
  - 700 g pumpkin | en dés | diced
  - 2 onion | hachés | chopped
  - 4 clove garlic | écrasées | crushed
  - 10 g ginger | écrasé | crushed
  - 5 sprig thyme
  - 2 tbsp vegetable_oil
  - 250 g rice for_starch
  - salt
steps:
  - fr: Faites revenir les oignons, l’ail, le gingembre et le thym 5 min dans l’huile.
    en: Fry the onions, garlic, ginger and thyme in the oil for 5 min.
  - fr: Passez-en la moitié dans une casserole avec les lentilles et quatre fois leur volume d’eau ; cuisez 35 min et salez.
    en: Move half to a saucepan with the lentils and four times their volume of water; cook for 35 min and season.
  - fr: Pendant ce temps, cuisez le potiron salé 20 min à couvert avec l’autre moitié, sans eau, jusqu’à ce qu’il fonde ; il se sert à côté des lentilles.
    en: Meanwhile, cook the salted pumpkin, covered, with the other half for 20 min, without water, until it melts; it is served beside the lentils.
  - fr: Pendant ce temps, faites bouillir le riz 13 min à l’eau salée, égouttez-le et mouillez-le de lentilles dans l’assiette.
    en: Meanwhile, boil the rice in salted water for 13 min, drain it and moisten it with the lentils on the plate.
    for_starch: true
