title: {fr: Nkui, en: Nkui}
aliases: [nkwi, couscous nkui]
summary:
  fr: Sauce très filante tirée d’une écorce et chargée d’épices, que les Bamiléké préparent pour les jeunes mères.
  en: A very stretchy sauce drawn from bark and loaded with spices, which the Bamileke make for new mothers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
art: {vessel: calabash, plating: beside, base: ball cream, sauce: smooth brown, finish: spice}
ingredients:
  - 200 g nkui_bark
  - 2 country_onion
  - 10 g aidan_fruit
  - 3 selim_pepper
  - 0.5 tsp ashanti_pepper
  - 1 dried_chilli
  - 800 ml water
  - 400 g maize_flour
  - salt
steps:
  - fr: Préparez d’abord le couscous en tournant la farine de maïs 25 min dans le double de son volume d’eau bouillante. Emballez-le en boules et gardez-le au chaud.
    en: Make the fufu first by turning the maize flour for 25 min in double its volume of boiling water. Wrap it in balls and keep warm.
  - fr: Grillez 3 min les rondelles, le quatre-côtés, le poivre de Selim, le poivre des Ashantis et le piment, puis écrasez-les et tamisez.
    en: Toast the country onion, aidan fruit, Selim pepper, Ashanti pepper and chilli for 3 min, then grind and sift.
  - fr: Lavez l’écorce de nkui, faites-la frémir 10 min dans l’eau mesurée et laissez tiédir.
    en: Wash the nkui bark, simmer it for 10 min in the measured water and let it cool to hand-hot.
  - fr: Malaxez l’écorce 10 min dans un saladier en ajoutant son eau peu à peu, pour en extraire tout le gel. Jetez les fibres.
    en: Knead the bark in a bowl for 10 min, adding its water bit by bit, to draw out all the gel. Discard the fibres.
  - fr: Battez le gel à la main avec les épices et du sel, jusqu’à ce qu’il soit brun et homogène. Mangez tiède, avec les doigts.
    en: Beat the gel by hand with the spices and salt until evenly brown. Eat warm, with your fingers.
