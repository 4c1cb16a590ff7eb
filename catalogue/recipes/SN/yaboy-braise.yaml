title: {fr: Yaboy braisé, en: Grilled yaboy}
aliases: [yaaboy, sardinelles grillées]
summary:
  fr: Sardinelles grillées sous des oignons crus au citron, le dîner bon marché des quartiers de pêcheurs.
  en: Grilled sardinella under raw lemony onions, the cheap dinner of the fishing quarters.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
goes_with: [sn-sauce-kaani]
starch: {side: sn-pain, dish: {fr: Yaboy braisé, en: Grilled yaboy}, alternatives: [sn-riz-blanc]}
art: {vessel: enamel, plating: beside, base: baguette, toppings: [small_fish, onion, lime yellow]}
ingredients:
  - 800 g sardine | grosses, écaillées et vidées | large, scaled and gutted
  - 2 onion | en fines lamelles | thinly sliced
  - 2 lemon
  - 2 tsp mustard
  - 2 clove garlic
  - 0.5 tsp chilli_powder optional
  - 1 baguette for_starch
  - salt
steps:
  - fr: Pressez les citrons sur les oignons, ajoutez la moutarde et du sel et froissez-les à la main. Laissez-les s’adoucir 10 min.
    en: Squeeze the lemons over the onions, add the mustard and salt and scrunch by hand. Leave to mellow for 10 min.
  - fr: Pendant ce temps, chauffez le gril au maximum. Striez les sardines d’entailles serrées, qui coupent les petites arêtes, et frottez-les d’ail écrasé, de piment et de sel.
    en: Meanwhile, heat the grill to its highest. Score the sardines closely, which cuts the fine bones, and rub with crushed garlic, chilli and salt.
  - fr: Grillez-les 4 min par face, jusqu’à ce que la peau noircisse par endroits.
    en: Grill for 4 min a side, until the skin chars in places.
  - fr: Couvrez-les aussitôt d’oignons et de leur jus.
    en: Smother them at once with the onions and their juice.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
