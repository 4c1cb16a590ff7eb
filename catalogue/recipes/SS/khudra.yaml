title: {fr: Khoudra et assida, en: Khudra with asida}
aliases: [kudra, khudura]
summary:
  fr: Sauce glissante de corète sur des os de bœuf, le déjeuner des gargotes de marché.
  en: A slippery jute leaf sauce on beef bones, lunch at market eating houses.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
starch: {side: ss-asida, dish: {fr: Khoudra, en: Khudra}, alternatives: [sd-kisra, sd-asida]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy dark_green, toppings: [meat]}
ingredients:
  - 500 g beef_on_bone
  - 2 onion | émincés | sliced
  - 1 tomato | hachée | chopped
  - 1 tbsp vegetable_oil
  - 400 g jute_leaves | hachées | chopped
  - 1 pinch bicarbonate
  - 900 ml water
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites suer le bœuf avec les oignons et l’huile 10 min. Ajoutez la tomate, l’eau et du sel et laissez 1 h 10 sous un couvercle.
    en: Sweat the beef with the onions and oil for 10 min. Add the tomato, water and salt and leave under a lid for 1 h 10.
  - fr: Mettez la corète et le bicarbonate ; cuisez 15 min à découvert en surveillant la mousse.
    en: Put in the jute leaves and bicarbonate; cook uncovered for 15 min, watching the froth.
  - fr: Pendant ce temps, faites une bouillie claire avec un peu de farine de maïs et de l’eau, puis raffermissez-la avec le reste en battant 12 min.
    en: Meanwhile, make a thin gruel from a little of the maize flour and water, then stiffen it with the rest, beating for 12 min.
    for_starch: true
  - fr: Fouettez la sauce pour la rendre filante.
    en: Whisk the sauce until it draws into threads.
  - fr: Servez à côté de l’assida.
    en: Serve beside the asida.
    for_starch: true
