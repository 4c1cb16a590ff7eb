title: {fr: Jus de wèda, en: Wèda juice}
aliases: [jus de liane, weda]
summary:
  fr: Le jus orangé et très acidulé du fruit de la liane, qui arrive sur les marchés avec les pluies.
  en: The very tart, orange-coloured juice of a wild vine fruit, which reaches the markets with the rains.
type: drink
servings: 6
minutes: 45
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: smooth orange, toppings: [ice]}
ingredients:
  - 7 saba_fruit
  - 1.3 l water
  - 130 g sugar
  - 12 ice | en cubes | cubes
steps:
  - fr: Ouvrez les coques de wèda et faites tomber les noyaux pulpeux dans l’eau tiédie. Laissez-les 25 min.
    en: Open the saba fruits and drop the pulpy stones into the warmed water. Leave for 25 min.
  - fr: Battez au fouet 5 min, jusqu’à ce que les noyaux soient nus, et passez.
    en: Beat with a whisk for 5 min, until the stones are bare, and strain.
  - fr: Faites fondre le sucre dans le jus et rafraîchissez avec les glaçons.
    en: Dissolve the sugar in the juice and cool with the ice.
