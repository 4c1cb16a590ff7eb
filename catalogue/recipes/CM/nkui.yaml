title: {fr: Nkui, en: Nkui}
aliases: [nkwi, couscous nkui]
summary:
  fr: Sauce très filante tirée d’une écorce, que les Bamiléké préparent pour les jeunes mères, ici avec une partie de sa douzaine d’épices.
  en: A very stretchy sauce drawn from bark, which the Bamileke make for new mothers, here with some of its dozen spices.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: regional
occasions: [ceremony]
keeps: 0
art: {vessel: calabash, plating: beside, base: ball cream, sauce: smooth brown, finish: spice}
ingredients:
  - 200 g nkui_bark
  - 2 country_onion
  - 2 calabash_nutmeg
  - 1 pinch potash | sel gemme | kanwa
  - 10 g aidan_fruit
  - 3 selim_pepper
  - 0.5 tsp ashanti_pepper
  - 1 dried_chilli optional
  - 800 ml water
  - 400 g maize_flour
  - salt
steps:
  - fr: Pour le couscous, portez à ébullition deux fois plus d’eau que de farine de maïs, en volume. Versez la farine en pluie et tournez 25 min à feu doux. Formez des boules et gardez-les au chaud.
    en: For the fufu, boil twice as much water as maize flour, by volume. Sprinkle in the flour and stir for 25 min over low heat. Shape into balls and keep warm.
  - fr: Grillez 3 min les graines de rondelle et le pèbè décortiqués, le quatre-côtés, le poivre de Selim, le poivre des Ashantis et le piment, puis écrasez-les et tamisez.
    en: Toast the shelled country onion and calabash nutmeg, the aidan fruit, Selim pepper, Ashanti pepper and chilli for 3 min, then grind and sift.
  - fr: Lavez l’écorce de nkui, faites-la frémir 15 min dans l’eau mesurée avec la potasse, puis laissez tiédir assez pour y plonger les mains.
    en: Wash the nkui bark, simmer it for 15 min in the measured water with the potash, then leave until cool enough for your hands.
  - fr: Malaxez l’écorce 10 min dans un saladier en ajoutant son eau peu à peu, pour en extraire tout le gel. Jetez les fibres.
    en: Knead the bark in a bowl for 10 min, adding its water bit by bit, to draw out all the gel. Discard the fibres.
  - fr: Battez le gel à la main avec les épices et du sel, jusqu’à ce qu’il soit brun et homogène. Servez tiède avec les boules de couscous, à tremper dans la sauce avec les doigts.
    en: Beat the gel by hand with the spices and salt until evenly brown. Serve warm with the fufu, dipping pieces into the sauce with your fingers.
