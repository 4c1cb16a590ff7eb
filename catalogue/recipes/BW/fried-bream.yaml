title: {fr: Tilapia frit de l’Okavango, en: Okavango fried bream}
summary:
  fr: Le poisson du delta, entaillé et frit entier, tel qu’on le vend à Maun avec du phaletshe.
  en: Delta fish, slashed and fried whole, as it is sold in Maun with phaletshe.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: regional
keeps: 1
starch: {side: za-stywe-pap, dish: {fr: Tilapia frit de l’Okavango, en: Okavango fried bream}, alternatives: [bw-bogobe, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: mash white, sauce: chunky red, toppings: [fish]}
ingredients:
  - 1.3 kg tilapia | petits, vidés et écaillés | small, gutted and scaled
  - 400 ml vegetable_oil for_frying
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Incisez les flancs des tilapias, frottez-les de sel et séchez-les avec soin.
    en: Score the sides of the tilapia, rub them with salt and dry them carefully.
  - fr: Faites-les frire dans l’huile à 180 °C, 6 min par face et par fournée, jusqu’à ce que les nageoires cassent.
    en: Fry them in the oil at 180 °C, 6 min a side per batch, until the fins snap.
  - fr: Pendant ce temps, tournez la farine de maïs dans deux fois son volume d’eau bouillante et tenez le phaletshe 22 min à feu doux.
    en: Meanwhile, stir the maize flour in twice its volume of boiling water and hold the phaletshe on low heat for 22 min.
    for_starch: true
  - fr: Videz presque toute la poêle, faites-y réduire l’oignon et les tomates 8 min avec du sel et versez sur les poissons.
    en: Empty the pan of nearly all its oil, reduce the onion and tomatoes in it with salt for 8 min and pour over the fish.
