title: {fr: Muriwo une dovi, en: Muriwo une dovi}
aliases: [muriwo unedovi]
summary:
  fr: Chou cavalier à la pâte d’arachide et sadza, le repas sans viande le plus courant.
  en: Covo greens in peanut butter with sadza, the most common meatless meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: zw-sadza, dish: {fr: Muriwo une dovi, en: Muriwo une dovi}, alternatives: [zw-sadza-rezviyo]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy khaki}
ingredients:
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 220 ml water
  - 550 g kale | en fines lanières | finely shredded
  - 1 tomato | hachée | chopped
  - 5 tbsp peanut_paste
  - salt
steps:
  - fr: Étuvez le chou kale et la tomate 6 min avec l’eau et du sel.
    en: Steam the kale and tomato for 6 min with the water and salt.
  - fr: Écartez les feuilles, délayez la pâte d’arachide dans leur jus, puis mélangez et laissez 8 min sur feu très doux.
    en: Push the leaves aside, blend the peanut butter into their liquid, then mix and leave on a very low heat for 8 min.
  - fr: Pendant ce temps, amenez à ébullition l’eau et le tiers de la farine de maïs en remuant, et laissez bouillir 14 min. Épaississez ce sadza avec le reste de la farine et cuisez encore 8 min.
    en: Meanwhile, stir the water and a third of the maize flour up to the boil, and let it boil for 14 min. Thicken this sadza with the remaining flour and cook for another 8 min.
    for_starch: true
