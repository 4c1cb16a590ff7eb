title: {fr: Miondo, en: Miondo}
aliases: [myondo, bâtons de manioc fins]
summary:
  fr: Minces bâtons de manioc fermenté ficelés dans des feuilles, l’accompagnement de toute la cuisine douala.
  en: Slender sticks of fermented cassava tied in leaves, the partner of all Duala cooking.
type: side
servings: 6
minutes: 120
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: leaf, plating: beside, base: sticks cream}
ingredients:
  - 1 kg cassava_dough
  - 100 ml water
  - 5 banana_leaf
steps:
  - fr: Mixez la pâte de manioc avec l’eau jusqu’à ce qu’elle soit fine et facile à étaler.
    en: Blend the cassava dough with the water until fine and spreadable.
  - fr: Ébouillantez les feuilles de bananier et découpez-les en longues bandes.
    en: Scald the banana leaves and cut them into long strips.
  - fr: Couchez sur chacune un cordon de pâte gros comme le petit doigt, roulez, puis liez les bâtons deux à deux avec une ficelle enroulée en spirale.
    en: Lay a rope of dough as thick as your little finger on each, roll up, then bind the sticks in pairs with a spiral of string.
  - fr: Cuisez 45 min à la vapeur. Le miondo est prêt quand il est translucide et souple.
    en: Steam for 45 min. Miondo is ready when translucent and bendy.
