title: {fr: Papa le mahe, en: Papa le mahe}
summary:
  fr: Des œufs brouillés à l’oignon et à la tomate, qui tiennent lieu de viande à côté de la papa.
  en: Eggs scrambled with onion and tomato, standing in for meat beside the papa.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
starch: {side: za-stywe-pap, dish: {fr: Œufs brouillés à la tomate, en: Scrambled eggs with tomato}, alternatives: [za-sliced-bread]}
art: {vessel: clay, plating: beside, base: ball white, sauce: minced yellow, toppings: [tomato]}
ingredients:
  - 7 egg
  - 1 onion | haché | chopped
  - 2 tomato | en dés | diced
  - 2 tbsp vegetable_oil
  - 320 g maize_flour for_starch
  - 850 ml water for_starch
  - salt
steps:
  - fr: Laissez l’oignon et les tomates compoter 12 min dans l’huile, avec du sel, jusqu’à ce que la poêle soit presque sèche.
    en: Let the onion and tomatoes cook down in the oil with salt for 12 min, until the pan is nearly dry.
  - fr: Pendant ce temps, épaississez l’eau bouillante avec la farine de maïs et gardez cette papa 20 min à couvert sur feu doux.
    en: Meanwhile, thicken the boiling water with the maize flour and keep this papa covered on low heat for 20 min.
    for_starch: true
  - fr: Cassez les œufs dans la poêle et brouillez-les 4 min, en morceaux assez fermes pour être pris avec les doigts.
    en: Crack the eggs into the pan and scramble for 4 min, into pieces firm enough to pick up with your fingers.
