title: {fr: Walwal, en: Walwal}
aliases: [wal wal, wala-wala, wolwol]
summary:
  fr: Perles de sorgho roulées à la main, mangées avec du lait caillé chez les Nuer et les Dinka.
  en: Hand-rolled sorghum pearls, eaten with soured milk among the Nuer and Dinka.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 0
art: {vessel: calabash, plating: beside, base: couscous beige, sauce: creamy white, toppings: [butter]}
ingredients:
  - 320 g sorghum_flour
  - 1 l water
  - 2 tbsp ghee
  - 700 ml soured_milk
  - salt
steps:
  - fr: Dans une large bassine, aspergez la farine de sorgho d’un peu de l’eau et tournez du plat de la main jusqu’à former des billes de 4 mm.
    en: In a wide basin, flick a little of the water over the sorghum flour and circle with your palm until 4 mm beads form.
  - fr: Faites bouillir le reste de l’eau, salez et versez-y les billes. N’y touchez pas pendant 3 min.
    en: Boil the rest of the water, season and pour in the beads. Leave them alone for 3 min.
  - fr: Remuez délicatement et cuisez 15 min à feu doux, jusqu’à ce qu’elles ne soient plus farineuses à cœur.
    en: Stir gently and cook over low heat for 15 min, until no longer floury inside.
  - fr: Arrosez de ghee et versez le lait caillé dans chaque bol.
    en: Spoon on the ghee and pour soured milk into each bowl.
