title: {fr: Waakye, en: Waakye}
aliases: [wache]
summary:
  fr: Riz et niébé rougis aux feuilles de sorgho, servis avec shito, gari, spaghettis et œuf, pour lesquels on fait la queue dès le matin.
  en: Rice and beans stained red with sorghum leaves and served with shito, gari, spaghetti and egg, queued for from early morning.
type: main
meals: [breakfast, lunch, dinner]
servings: 6
minutes: 85
frequency: everyday
keeps: 1
freezes: true
goes_with: [ng-dodo, gh-kelewele]
art: {vessel: leaf, plating: beside, base: rice crimson, sauce: smooth dark_brown red, toppings: [egg, beans]}
ingredients:
  - 220 g black_eyed_peas
  - 420 g rice
  - 0.5 tsp bicarbonate | à la place de la potasse | standing in for potash
  - 1.8 l water
  - 100 g spaghetti
  - 6 egg
  - 5 tomato | mixées | blended
  - 2 onion | émincés | sliced
  - 3 tbsp vegetable_oil
  - 60 g gari
  - 4 tbsp shito optional
  - 20 g sorghum_leaves | rincées | rinsed
  - salt
steps:
  - fr: Faites bouillir le niébé et les feuilles de sorgho 10 min à feu vif dans l’eau, puis 30 min à feu moyen avec le bicarbonate. Quand le liquide est rouge sombre, retirez toutes les feuilles.
    en: Boil the beans and sorghum leaves hard in the water for 10 min, then over medium heat for 30 min with the bicarbonate. When the liquid is dark red, take out all the leaves.
  - fr: Ajoutez le riz et du sel ; le liquide doit dépasser d’un doigt. Cuisez 30 min à couvert et à feu doux.
    en: Add the rice and salt; the liquid should stand a finger above. Cook, covered, on low for 30 min.
  - fr: Pendant ce temps, laissez mijoter les oignons et les tomates 20 min dans l’huile, et faites bouillir les œufs et les spaghettis 10 min.
    en: Meanwhile, stew the onions and tomatoes in the oil for 20 min, and boil the eggs and spaghetti for 10 min.
  - fr: Humectez le gari et rougissez-le d’un peu de sauce.
    en: Dampen the gari and redden it with a little of the stew.
  - fr: Entourez chaque portion de waakye de pâtes, de gari, d’œuf, de sauce et de shito.
    en: Surround each helping of waakye with pasta, gari, egg, stew and shito.
