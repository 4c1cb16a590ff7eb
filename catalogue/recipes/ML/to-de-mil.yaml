title: {fr: Tô de mil, en: Millet tô}
aliases: [toh de mil, pâte de mil]
summary:
  fr: La pâte de mil des villages du Sahel, dont on détache des bouchées pour les tremper dans la sauce.
  en: The millet paste of Sahel villages, pinched off in mouthfuls and dipped in the sauce.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: ball beige}
ingredients:
  - 380 g millet_flour
  - 1.5 l water
steps:
  - fr: Mettez les trois quarts de l’eau à bouillir. Dans le quart resté froid, délayez un tiers de la farine de mil.
    en: Put three quarters of the water on to boil. Whisk a third of the millet flour into the cold quarter.
  - fr: Versez ce mélange dans la marmite et tournez 8 min à feu moyen, le temps qu’il épaississe.
    en: Pour this slurry into the pot and stir over medium heat for 8 min while it thickens.
  - fr: Baissez le feu, incorporez peu à peu le reste de farine et battez 12 min à la spatule, jusqu’à ce que la pâte quitte les parois.
    en: Lower the heat, work in the remaining flour little by little and beat with a wooden paddle for 12 min, until the paste leaves the sides.
  - fr: Répartissez dans des bols mouillés et attendez 10 min que le tô se raffermisse.
    en: Share between wet bowls and wait 10 min for the tô to firm up.
