title: {fr: Waakye, en: Waakye}
aliases: [wache]
summary:
  fr: Riz et haricots teintés de brun, servis sur une feuille avec shito, gari, spaghettis et œuf, pour lesquels on fait la queue dès le matin.
  en: Rice and beans, stained brown and served on a leaf with shito, gari, spaghetti and egg, queued for from early morning.
type: main
meals: [breakfast, lunch, dinner]
servings: 6
minutes: 85
art: {vessel: leaf, plating: beside, base: rice brown, sauce: smooth dark_brown red, toppings: [egg, beans]}
ingredients:
  - 220 g black_eyed_peas
  - 320 g rice
  - 0.5 tsp bicarbonate | pour la couleur, à défaut de feuilles de sorgho | for colour, standing in for sorghum leaves
  - 1.6 l water
  - 100 g spaghetti
  - 6 egg
  - 5 tomato | mixées | blended
  - 2 onion | émincés | sliced
  - 3 tbsp vegetable_oil
  - 60 g gari
  - 4 tbsp shito
  - salt
steps:
  - fr: Faites bouillir le niébé 10 min à feu vif dans l’eau, puis 30 min à feu moyen avec le bicarbonate, qui le fait brunir.
    en: Boil the beans hard in the water for 10 min, then over medium heat for 30 min with the bicarbonate, which turns them brown.
  - fr: Ajoutez le riz et du sel ; le liquide doit dépasser d’un doigt. Cuisez 30 min à couvert et à feu doux.
    en: Add the rice and salt; the liquid should stand a finger above. Cook, covered, on low for 30 min.
  - fr: Pendant ce temps, laissez mijoter les oignons et les tomates 20 min dans l’huile, et faites bouillir les œufs et les spaghettis 10 min.
    en: Meanwhile, stew the onions and tomatoes in the oil for 20 min, and boil the eggs and spaghetti for 10 min.
  - fr: Humectez le gari et rougissez-le d’un peu de sauce.
    en: Dampen the gari and redden it with a little of the stew.
  - fr: Entourez chaque portion de waakye de pâtes, de gari, d’œuf, de sauce et de shito.
    en: Surround each helping of waakye with pasta, gari, egg, stew and shito.
