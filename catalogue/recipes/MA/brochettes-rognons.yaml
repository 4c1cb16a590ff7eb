title: {fr: Brochettes de rognons, en: Kidney skewers}
aliases: [klawi, klaoui, قطبان الكلاوي]
summary:
  fr: Rognons d’agneau grillés, trempés dans le sel au cumin, comme chez les grilleurs à la nuit tombée.
  en: Grilled lamb’s kidneys dipped in cumin salt, as at the grill stalls after dark.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: rare
occasions: [eid_adha]
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: beside, base: loaf, toppings: [skewer dark_brown, tomato, onion purple], finish: spice}
ingredients:
  - 600 g kidney | d’agneau | lamb’s
  - 2 tsp paprika
  - 2 tsp cumin
  - 2 tbsp olive_oil
  - 2 tomato
  - 1 red_onion
  - 350 g round_bread
  - salt
steps:
  - fr: Allumez le gril du four au maximum. Ôtez la pellicule des rognons, fendez-les, retirez le cœur blanc aux ciseaux et recoupez chaque moitié.
    en: Turn the grill to its highest setting. Peel the membrane off the kidneys, split them, snip out the white core and cut each half across.
  - fr: Roulez-les dans l’huile d’olive, le paprika et la moitié du cumin, puis enfilez-les sur des piques en métal.
    en: Roll them in the olive oil, paprika and half the cumin, then thread them on metal skewers.
  - fr: Grillez 9 min en tournant à mi-cuisson ; ils doivent être bruns et ne plus perler de sang.
    en: Grill for 9 min, turning halfway; they should be brown and no longer bead with blood.
  - fr: Pendant ce temps, hachez les tomates et l’oignon rouge. Mêlez le reste de cumin à du sel dans une soucoupe.
    en: Meanwhile, chop the tomatoes and red onion. Mix the remaining cumin with salt in a saucer.
  - fr: Faites glisser les rognons dans le pain ouvert, avec les crudités et une pincée de sel au cumin.
    en: Slide the kidneys into the opened bread, with the chopped salad and a pinch of cumin salt.
