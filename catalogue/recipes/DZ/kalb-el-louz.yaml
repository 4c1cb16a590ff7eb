title: {fr: Kalb el louz, en: Kalb el louz}
aliases: [qalb ellouz, chamia, قلب اللوز]
summary:
  fr: Gâteau de grosse semoule au cœur d’amande, saturé de sirop, roi des veillées de ramadan.
  en: Coarse semolina cake with an almond heart, saturated with syrup, the king of Ramadan nights.
type: dessert
servings: 12
minutes: 270
festive: true
frequency: sometimes
occasions: [iftar]
keeps: 4
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: enamel, plating: pile, toppings: [square caramel, almond], finish: syrup}
ingredients:
  - 500 g coarse_semolina
  - 600 g sugar
  - 140 g butter | fondu | melted
  - 120 ml orange_blossom_water
  - 120 g almonds | mondées | blanched
  - 1 tsp cinnamon
  - 700 ml water
  - 0.5 lemon
steps:
  - fr: Mélangez la semoule, un tiers du sucre et les trois quarts du beurre. Laissez reposer 1 h, puis humectez avec l’eau de fleur d’oranger, sans pétrir.
    en: Mix the semolina, a third of the sugar and three quarters of the butter. Rest for 1 h, then dampen with the orange blossom water, without kneading.
  - fr: Pendant ce temps, faites bouillir 12 min l’eau, le reste du sucre et le jus du citron ; laissez refroidir.
    en: Meanwhile, boil the water, remaining sugar and lemon juice for 12 min; leave to cool.
  - fr: Broyez les amandes avec la cannelle, sauf quelques-unes. Dans un moule, enfermez cette poudre entre deux couches de semoule à peine tassées.
    en: Grind all but a few of the almonds with the cinnamon. In a tin, enclose this powder between two lightly pressed layers of semolina.
  - fr: Tracez des carrés, ornez-les des amandes gardées, beurrez le dessus et cuisez 55 min au four préchauffé à 190 °C, jusqu’à obtenir un brun soutenu.
    en: Mark squares, top with the reserved almonds, butter the surface and bake in a preheated oven at 190 °C for 55 min, until deep brown.
  - fr: Versez le sirop en plusieurs fois sur le gâteau brûlant et attendez 2 h avant de le couper.
    en: Pour the syrup in stages over the piping hot cake and wait 2 h before cutting.
