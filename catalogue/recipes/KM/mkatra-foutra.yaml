title: {fr: Mkatra foutra, en: Mkatra foutra}
aliases: [mkatre wa futra]
summary:
  fr: Galette levée au lait de coco et au sésame, cuite à la poêle pour le thé du matin et le ramadan.
  en: A leavened coconut milk and sesame bread, pan-cooked for morning tea and for Ramadan.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 105
frequency: everyday
occasions: [iftar]
keeps: 2
freezes: true
art: {vessel: basket, plating: pile, toppings: [round_pancake gold], finish: sesame}
ingredients:
  - 400 g wheat_flour
  - 350 ml coconut_milk | tiède | warm
  - 1 egg
  - 2 tsp dried_yeast
  - 2 tbsp sesame_seeds
  - 20 g butter
  - 1 tsp salt
steps:
  - fr: Battez à la main la farine, la levure, le sel, l’œuf et le lait de coco 8 min, pour une pâte trop molle pour être roulée. Laissez lever 1 h.
    en: Beat the flour, yeast, salt, egg and coconut milk by hand for 8 min, to a dough too soft to roll. Let it rise for 1 h.
  - fr: Aspergez d’eau une poêle de fonte chaude, étalez-y une poignée de pâte avec une cuillère mouillée et semez du sésame.
    en: Flick water on a hot cast-iron pan, spread a handful of dough in it with a wet spoon and sprinkle with sesame.
  - fr: Cuisez 3 min à feu moyen, puis 2 min sous le gril, jusqu’à ce que le dessus soit moucheté.
    en: Cook for 3 min over medium heat, then 2 min under the grill, until the top is speckled.
  - fr: Décollez, frottez de beurre et empilez sous un linge.
    en: Prise off, rub with butter and stack under a cloth.
