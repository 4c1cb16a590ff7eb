title: {fr: Tubaani, en: Tubaani}
aliases: [tubani]
summary:
  fr: Pudding de haricot du Nord, cuit dans des feuilles, servi à Tamale avec oignons au karité et piment au sésame.
  en: A northern bean pudding cooked in leaves, served in Tamale with shea-fried onions and sesame pepper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 2
freezes: true
same_as: bj-toubani
art: {vessel: leaf, plating: pile, toppings: [square beige, onion caramel], finish: sesame}
ingredients:
  - 300 g cowpea_flour
  - 50 g cassava_flour
  - 430 ml water
  - 0.5 tsp bicarbonate | à la place de la potasse | standing in for potash
  - 2 banana_leaf
  - 2 onion | émincés | sliced
  - 3 tbsp shea_butter
  - 2 tbsp sesame_seeds
  - 1 tsp chilli_powder optional
  - salt
steps:
  - fr: Aérez au fouet, 8 min, la farine de niébé, la farine de manioc, le bicarbonate et l’eau.
    en: Whisk the bean flour, cassava flour, bicarbonate and water for 8 min, until airy.
  - fr: Enveloppez la pâte en paquets plats dans les feuilles de bananier assouplies. Cuisez-les 35 min à couvert, sur une grille au ras de l’eau bouillante.
    en: Wrap the batter in flat packets of softened banana leaf. Cook, covered, for 35 min on a rack just above boiling water.
  - fr: Pendant ce temps, grillez le sésame et pilez-le avec le piment et du sel, puis dorez les oignons 10 min dans le beurre de karité.
    en: Meanwhile, toast the sesame and pound it with the chilli powder and salt, then brown the onions in the shea butter for 10 min.
  - fr: Coupez le pudding en cubes, nappez d’oignons et saupoudrez du mélange pimenté.
    en: Cut the pudding into cubes, spoon on the onions and sprinkle with the hot mixture.
