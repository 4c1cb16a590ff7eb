title: {fr: Lantir ek diri, en: Creole red lentils and rice}
aliases: [lantir, lentilles seychelloises]
summary:
  fr: Lentilles corail fondues au gingembre et au thym, versées sur le riz de tous les jours.
  en: Red lentils cooked down with ginger and thyme, poured over the daily rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: calabash, plating: beside, base: rice, sauce: creamy gold, toppings: [onion caramel]}
ingredients:
  - 200 g red_lentils
  - 270 g rice
  - 1 onion | émincé | sliced
  - 3 clove garlic | pilé | pounded
  - 15 g ginger | pilé | pounded
  - 3 sprig thyme
  - 2 tbsp vegetable_oil
  - 750 ml water
  - salt
steps:
  - fr: Faites bouillir les lentilles 18 min dans l’eau avec le thym, en écumant, jusqu’à ce qu’elles n’aient plus de forme.
    en: Boil the lentils in the water with the thyme for 18 min, skimming, until they lose their shape.
  - fr: Pendant ce temps, cuisez le riz 13 min dans une autre casserole et faites roussir l’oignon, l’ail et le gingembre 7 min dans l’huile.
    en: Meanwhile, boil the rice for 13 min in another pan and brown the onion, garlic and ginger in the oil for 7 min.
  - fr: Versez l’oignon et son huile dans les lentilles, salez, laissez bouillonner 4 min et servez sur le riz égoutté.
    en: Tip the onion and its oil into the lentils, season, bubble for 4 min and serve over the drained rice.
