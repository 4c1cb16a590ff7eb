title: {fr: Gnon, en: Gnon}
aliases: [gnontoro, couscous de feuilles de haricot]
summary:
  fr: Boulettes vapeur de mil et de feuilles de haricot, émiettées à l’huile, quand le niébé est encore en feuilles.
  en: Steamed dumplings of millet and bean leaves, crumbled with oil, for when the bean plants are still in leaf.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 1
art: {vessel: calabash, plating: crown, base: couscous khaki, toppings: [onion, tomato, cucumber]}
ingredients:
  - 300 g millet_grits
  - 400 g cowpea_leaves
  - 1 pinch potash
  - 200 ml water
  - 4 tbsp vegetable_oil
  - 1 onion
  - 2 tomato
  - 0.5 cucumber
  - salt
steps:
  - fr: Faites boire aux brisures de mil l’eau additionnée de potasse, 10 min.
    en: Let the millet grits soak up the water, mixed with the potash, for 10 min.
  - fr: Pilez les feuilles de niébé, pétrissez-les avec le mil et serrez des boulettes dans votre poing.
    en: Pound the cowpea leaves, knead them with the millet and squeeze into dumplings in your fist.
  - fr: Cuisez-les 35 min au couscoussier, jusqu’à ce que le grain soit tendre.
    en: Cook them in a steamer for 35 min, until the grain is tender.
  - fr: Émiettez-les chaudes avec l’huile et du sel, et couvrez d’oignon, de tomates et de concombre en dés.
    en: Crumble while hot with the oil and salt, and cover with diced onion, tomatoes and cucumber.
