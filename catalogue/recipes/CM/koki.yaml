title: {fr: Koki, en: Koki beans}
aliases: [ekoki, gâteau de cornilles]
summary:
  fr: Gâteau fondant de niébé à l’huile rouge, cuit en feuille de bananier et vendu tout chaud à midi avec du plantain.
  en: A soft black-eyed bean pudding with red oil, steamed in banana leaf and sold piping hot at noon with plantain.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 170
frequency: everyday
keeps: 3
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Koki, en: Koki beans}, alternatives: [cm-manioc-bouilli, cm-patates-douces-bouillies, cm-macabo-bouilli]}
advance:
  hours: 8
  fr: Laissez gonfler le niébé toute la nuit dans une grande bassine d’eau.
  en: Leave the black-eyed beans to swell overnight in a large bowl of water.
art: {vessel: leaf, plating: beside, base: mash orange, toppings: [plantain yellow]}
ingredients:
  - 500 g black_eyed_peas
  - 200 ml palm_oil
  - 1 scotch_bonnet optional
  - 500 ml water | tiède | warm
  - 4 banana_leaf
  - 6 ripe_plantain for_starch
  - 2 tsp salt
steps:
  - fr: Frottez le niébé entre vos paumes sous l’eau et jetez les peaux qui flottent, jusqu’à ce que les grains soient blancs.
    en: Rub the beans between your palms under water and pour off the floating skins, until the beans are white.
  - fr: Mixez-le avec le piment et l’eau tiède, salez, puis battez la pâte 10 min pour qu’elle mousse.
    en: Blend with the Scotch bonnet and warm water, add the salt, then beat the batter for 10 min until foamy.
  - fr: Faites tiédir l’huile de palme et incorporez-la jusqu’à ce que la couleur soit uniforme.
    en: Warm the palm oil and beat it in until the colour is even.
  - fr: Assouplissez les feuilles de bananier sur la flamme, tapissez-en un bol en double épaisseur, versez une part de pâte et ficelez en bourse. Recommencez avec le reste.
    en: Soften the banana leaves over a flame, line a bowl with a double layer, pour in a share of batter and tie into a pouch. Repeat with the rest.
  - fr: Cuisez 1 h 30 à la vapeur dans une marmite bien fermée, en rajoutant de l’eau bouillante. Le koki doit être ferme au centre.
    en: Steam for 1 h 30 in a tightly closed pot, topping up with boiling water. The koki should be firm in the middle.
  - fr: Pendant ce temps, faites bouillir les plantains 20 min, pelez-les et servez-les autour des paquets ouverts.
    en: Meanwhile, boil the plantains for 20 min, peel them and serve around the opened parcels.
    for_starch: true
