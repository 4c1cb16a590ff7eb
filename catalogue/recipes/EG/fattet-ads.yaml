title: {fr: Fattet ads, en: Fattet ads}
aliases: [فتة عدس]
summary:
  fr: Pain sec trempé d’une purée de lentilles brûlante, à l’ail et au vinaigre, le souper d’hiver du Saïd.
  en: Dry bread soaked in scalding lentil purée with garlic and vinegar, a winter supper in Upper Egypt.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
art: {vessel: clay, plating: pool, base: mash gold, toppings: [chips tan], finish: spice}
ingredients:
  - 230 g red_lentils
  - 1 tomato
  - 5 pita | rassis | stale
  - 6 clove garlic | pilées | crushed
  - 2 tbsp ghee
  - 1 tbsp vinegar
  - 1 tsp cumin
  - 1.2 l water
  - salt
steps:
  - fr: Laissez les lentilles et la tomate se défaire 20 min dans l’eau bouillante, puis fouettez avec le cumin et du sel.
    en: Let the lentils and tomato collapse in the boiling water for 20 min, then whisk with the cumin and salt.
  - fr: Pendant ce temps, séchez le pain pita 8 min au four préchauffé à 200 °C et cassez-le dans un plat creux.
    en: Meanwhile, dry the pitta in a preheated oven at 200 °C for 8 min and snap it into a deep dish.
  - fr: Versez les lentilles brûlantes dessus et laissez reposer 5 min à couvert.
    en: Pour the scalding lentils over it and leave, covered, for 5 min.
  - fr: Dorez l’ail dans le ghee, ajoutez le vinaigre et arrosez-en le plat.
    en: Brown the garlic in the ghee, add the vinegar and pour it over the top.
