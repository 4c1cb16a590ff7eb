title: {fr: Jus de zaban, en: Zaban juice}
aliases: [nzaban, jus de saba]
summary:
  fr: Le jus orangé et acide du fruit d’une liane de brousse, qui annonce les premières pluies.
  en: The sharp, orange-coloured juice of a wild vine’s fruit, which heralds the first rains.
type: drink
servings: 6
minutes: 45
frequency: sometimes
keeps: 2
freezes: true
same_as: bf-jus-de-weda
art: {vessel: glass, plating: pool, sauce: smooth orange, toppings: [ice]}
ingredients:
  - 6 saba_fruit
  - 1.2 l water
  - 130 g sugar
  - 12 ice | en cubes | cubes
steps:
  - fr: Ouvrez les fruits de zaban, ou madd, et videz leurs graines dans la moitié de l’eau. Laissez tremper 30 min.
    en: Open the saba fruit and scoop their seeds into half the water. Soak for 30 min.
  - fr: Fouettez 5 min, jusqu’à ce que les noyaux soient presque nus, et passez en rinçant avec l’eau restante.
    en: Whisk for 5 min, until the stones are almost bare, and strain, rinsing with the remaining water.
  - fr: Dissolvez-y le sucre et rafraîchissez avec les glaçons.
    en: Dissolve the sugar in it and chill with the ice.
