title: {fr: Dongo-dongo, en: Dongo-dongo}
aliases: [dongo dongo, mulembwe]
summary:
  fr: Gombos en rondelles mijotés à la tomate avec du poisson fumé, une sauce filante faite pour le fufu.
  en: Sliced okra simmered with tomato and smoked fish, a slippery sauce made for fufu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-fufu-de-mais, dish: {fr: Dongo-dongo, en: Dongo-dongo}, alternatives: [cd-fufu-mais-manioc, cd-fufu-de-manioc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: okra rust, toppings: [okra, smoked_fish]}
ingredients:
  - 450 g okra
  - 200 g smoked_fish | sans arêtes | boned
  - 1 onion
  - 2 tbsp tomato_paste
  - 2 clove garlic
  - 2 bird_chilli optional
  - 2 tbsp vegetable_oil
  - 400 ml water
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites suer l’oignon, l’ail et les piments hachés 3 min dans l’huile, puis ajoutez le concentré de tomate et les gombos en rondelles, et laissez cuire 3 min.
    en: Sweat the chopped onion, garlic and chillies in the oil for 3 min, then add the tomato purée and sliced okra, and cook for 3 min.
  - fr: Versez l’eau, ajoutez le poisson fumé effiloché, salez et laissez bouillonner 16 min sans couvrir.
    en: Pour in the water, add the smoked fish in shreds, season and let it bubble uncovered for 16 min.
  - fr: Pendant ce temps, fouettez la moitié de la farine de maïs dans trois fois son volume d’eau chaude, faites bouillir, puis raffermissez avec le reste en travaillant 12 min. Servez ce fufu à part.
    en: Meanwhile, whisk half the maize flour into three times its volume of hot water, boil, then firm it up with the rest, working it for 12 min. Serve this fufu on the side.
    for_starch: true
  - fr: Servez la sauce bien filante dans des bols.
    en: Serve the stringy sauce in bowls.
