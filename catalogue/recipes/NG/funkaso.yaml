title: {fr: Funkaso, en: Funkaso}
aliases: [pinkaso, fankaso]
summary:
  fr: Beignets plats de blé complet, percés au centre, que les familles haoussas mangent au miel le matin.
  en: Flat wholewheat fritters with a hole in the middle, eaten with honey for breakfast in Hausa homes.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 125
frequency: regional
occasions: [iftar]
keeps: 1
art: {vessel: basket, plating: pile, toppings: [ring caramel], finish: syrup}
ingredients:
  - 280 g wholemeal_flour
  - 100 g wheat_flour
  - 1.5 tsp dried_yeast
  - 330 ml water
  - 0.5 tsp salt
  - 700 ml vegetable_oil for_frying
  - 4 tbsp honey
steps:
  - fr: Battez du plat de la main la farine complète, la farine de blé, la levure, le sel et l’eau tiédie, jusqu’à obtenir une pâte gluante et élastique.
    en: Slap together the wholemeal flour, wheat flour, yeast, salt and warmed water with your palm, to a gluey, elastic dough.
  - fr: Laissez-la fermenter 1 h 30, puis battez-la de nouveau.
    en: Let it ferment for 1 h 30, then beat it again.
  - fr: Aplatissez une boule sur le dos mouillé d’un bol, percez-la du doigt et faites-la glisser dans l’huile à 175 °C.
    en: Flatten a lump on the wet back of a bowl, poke a hole through it and slide it into the oil at 175 °C.
  - fr: Laissez gonfler et brunir 2 min par face et par fournée. Égouttez et servez avec le miel.
    en: Let it puff and brown for 2 min a side per batch. Drain and serve with the honey.
