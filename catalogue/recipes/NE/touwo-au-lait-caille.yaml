title: {fr: Touwo au lait caillé, en: Tuwo with soured milk}
summary:
  fr: Chez les éleveurs, le lait aigre et un peu de beurre fondu tiennent lieu de sauce à la pâte de mil.
  en: Among herders, soured milk and a little melted butter take the place of sauce on the millet paste.
type: main
meals: [dinner]
servings: 4
minutes: 35
frequency: regional
occasions: [suhoor]
keeps: 0
same_as: mr-aich
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: creamy white, toppings: [butter]}
ingredients:
  - 320 g millet_flour
  - 1.2 l water
  - 0.5 tsp salt
  - 700 ml soured_milk
  - 1.5 tbsp ghee
steps:
  - fr: Mêlez à froid un tiers de la farine de mil, l’eau et le sel, et remuez sur le feu jusqu’à ébullition.
    en: Mix a third of the millet flour with the cold water and salt, and stir over the heat until it boils.
  - fr: Ajoutez le reste de farine et battez 18 min à feu doux, jusqu’à ce que le bâton tienne debout.
    en: Add the remaining flour and beat on low heat for 18 min, until the stick stands upright.
  - fr: Laissez tiédir 5 min dans des écuelles, entourez de lait caillé battu et finissez par le ghee fondu.
    en: Cool in wooden bowls for 5 min, surround with the beaten soured milk and finish with the melted ghee.
