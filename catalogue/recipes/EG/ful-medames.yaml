title: {fr: Foul medammes, en: Ful medames}
aliases: [foul mudammas, fool, فول مدمس]
summary:
  fr: Petites fèves brunes cuites des heures à feu doux, le petit-déjeuner que l’Égypte achète à la charrette.
  en: Small brown fava beans simmered for hours, the breakfast that Egypt buys from a street cart.
type: breakfast
meals: [breakfast, dinner]
servings: 6
minutes: 205
frequency: everyday
occasions: [suhoor]
keeps: 3
freezes: true
goes_with: [eg-salata-baladi, eg-betengan-mekhalel, eg-salatet-tahina]
starch: {side: eg-pain-baladi, dish: {fr: Foul medammes, en: Ful medames}, alternatives: [et-dabo]}
advance:
  hours: 12
  fr: Faites tremper les fèves entières toute une nuit, largement couvertes d’eau.
  en: Soak the whole broad beans all night under plenty of water.
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: beans brown gold, toppings: [lime], finish: spice}
ingredients:
  - 330 g dried_broad_beans | petites, avec la peau | small, skin on
  - 30 g red_lentils
  - 1 tomato
  - 3 clove garlic
  - 1.8 l water
  - 2 tsp cumin
  - 2 lime
  - 4 tbsp vegetable_oil
  - 6 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Rincez les fèves, mettez-les dans une marmite étroite avec l’eau et faites bouillir vivement 10 min.
    en: Rinse the broad beans, put them in a narrow pot with the water and boil briskly for 10 min.
  - fr: Ajoutez les lentilles, la tomate et l’ail. Fermez et laissez à peine frémir 3 h, en remettant de l’eau bouillante si les fèves affleurent.
    en: Add the lentils, tomato and garlic. Close and barely simmer for 3 h, topping up with boiling water if the beans show.
  - fr: Quand la peau est tendre, salez et écrasez-en un tiers dans le jus.
    en: Once the skins are tender, season and crush a third of them into the liquid.
  - fr: Assaisonnez chaque assiette d’huile, de cumin et de citron vert.
    en: Dress each plate with oil, cumin and lime.
  - fr: Mangez avec le pain pita.
    en: Eat with the pitta.
    for_starch: true
