title: {fr: Muriwo une dovi, en: Muriwo une dovi}
aliases: [muriwo unedovi]
summary:
  fr: Chou cavalier à la pâte d’arachide et sadza, le repas sans viande le plus courant.
  en: Covo greens in peanut butter with sadza, the most common meatless meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: clay, plating: beside, base: ball, sauce: leafy khaki}
ingredients:
  - 320 g maize_flour
  - 1.3 l water
  - 550 g kale | en fines lanières | finely shredded
  - 1 tomato | hachée | chopped
  - 5 tbsp peanut_paste
  - salt
steps:
  - fr: Réservez le sixième de l’eau. Dans le reste, amenez à ébullition le tiers de la farine de maïs en remuant, et laissez bouillir 14 min.
    en: Keep back a sixth of the water. In the rest, stir a third of the maize flour up to the boil, and let it boil for 14 min.
  - fr: Pendant ce temps, étuvez le chou kale et la tomate 6 min avec l’eau réservée et du sel.
    en: Meanwhile, steam the kale and tomato for 6 min with the reserved water and salt.
  - fr: Écartez les feuilles, délayez la pâte d’arachide dans leur jus, puis mélangez et laissez sur feu très doux.
    en: Push the leaves aside, blend the peanut butter into their liquid, then mix and leave on a very low heat.
  - fr: Épaississez le sadza avec le reste de la farine, cuisez encore 8 min et servez avec les feuilles.
    en: Thicken the sadza with the remaining flour, cook for another 8 min and serve with the greens.
