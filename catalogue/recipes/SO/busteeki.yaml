title: {fr: Busteeki, en: Busteeki}
aliases: [buskeeti, Somali steak]
summary:
  fr: Bifteck battu très mince, à l’ail et au citron vert, que Mogadiscio sert avec des spaghettis.
  en: Steak beaten very thin, with garlic and lime, which Mogadishu serves with spaghetti.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 1
goes_with: [so-basbaas]
starch: {side: so-baasto-cad, dish: {fr: Busteeki, en: Busteeki}, alternatives: [mu-riz-blanc, et-dabo]}
art: {vessel: plate, plating: beside, base: noodles, sauce: onion gold, toppings: [chop, lime]}
ingredients:
  - 500 g beef_steak
  - 3 clove garlic | pilées | crushed
  - 2 tsp xawaash
  - 2 lime
  - 2 onion | en anneaux | in rings
  - 2 tomato | en quartiers | in wedges
  - 3 tbsp vegetable_oil
  - 320 g spaghetti for_starch
  - salt
steps:
  - fr: Battez le bœuf en tranches de 5 mm. Frottez-les d’ail, de xawaash, de sel et de la moitié du jus des citrons verts, et attendez 15 min.
    en: Beat the beef into 5 mm slices. Rub with the garlic, xawaash, salt and half the lime juice, and wait 15 min.
  - fr: Pendant ce temps, faites cuire les spaghettis 10 min dans beaucoup d’eau salée ; égouttez-les et couvrez-les.
    en: Meanwhile, cook the spaghetti for 10 min in plenty of salted water; drain and cover it.
    for_starch: true
  - fr: Saisissez les tranches 2 min par face dans l’huile, sans les superposer, et sortez-les au fur et à mesure.
    en: Sear the slices in the oil for 2 min a side, without overlapping, lifting them out as they are done.
  - fr: Faites tomber les oignons et les tomates 6 min dans les sucs, ajoutez le reste du jus et versez sur la viande.
    en: Wilt the onions and tomatoes in the pan juices for 6 min, add the remaining juice and pour over the meat.
  - fr: Servez avec les spaghettis.
    en: Serve with the spaghetti.
    for_starch: true
