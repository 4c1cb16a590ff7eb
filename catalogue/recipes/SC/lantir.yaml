title: {fr: Lantir ek diri, en: Creole red lentils and rice}
aliases: [lantir, lentilles seychelloises]
summary:
  fr: Lentilles corail fondues au gingembre et au thym, versées sur le riz de tous les jours.
  en: Red lentils cooked down with ginger and thyme, poured over the daily rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Lantir, en: Creole red lentils}, alternatives: [sn-pain]}
art: {vessel: calabash, plating: beside, base: rice, sauce: creamy gold, toppings: [onion caramel]}
ingredients:
  - 200 g red_lentils
  - 270 g rice for_starch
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
  - fr: Pendant ce temps, cuisez le riz 13 min dans une autre casserole d’eau bouillante salée, puis égouttez-le.
    en: Meanwhile, boil the rice for 13 min in another pan of salted water, then drain it.
    for_starch: true
  - fr: Faites roussir l’oignon, l’ail et le gingembre 7 min dans l’huile. Versez le tout dans les lentilles, salez et laissez bouillonner 4 min.
    en: Brown the onion, garlic and ginger in the oil for 7 min. Tip it all into the lentils, season and bubble for 4 min.
  - fr: Servez sur le riz.
    en: Serve on the rice.
    for_starch: true
