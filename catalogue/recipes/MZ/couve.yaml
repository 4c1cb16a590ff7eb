title: {fr: Caril de couve, en: Caril de couve}
aliases: [couve com amendoim]
summary:
  fr: Chou vert en fins rubans dans le coco et l’arachide, avec de la xima, le dîner de semaine à Maputo.
  en: Fine ribbons of collard greens in coconut and peanut, with xima, a weeknight dinner in Maputo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
starch: {side: mz-xima, dish: {fr: Caril de couve, en: Caril de couve}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy light_green, toppings: [tomato]}
ingredients:
  - 500 g kale
  - 90 g peanut_flour
  - 250 ml coconut_milk
  - 2 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 300 ml water
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: Roulez les feuilles de chou kale bien serré et tranchez-les en fils.
    en: Roll the kale leaves up tightly and slice them into threads.
  - fr: Cuisez-les 8 min dans l’eau salée avec l’oignon et les tomates.
    en: Cook for 8 min in the salted water with the onion and tomatoes.
  - fr: Ajoutez la poudre d’arachide et le lait de coco, et laissez bouillir doucement 25 min en remuant.
    en: Add the ground peanuts and coconut milk and boil gently for 25 min, stirring.
  - fr: Pendant ce temps, faites épaissir la farine de maïs 18 min dans deux fois son volume d’eau, jusqu’à ce que la xima se détache de la casserole, et servez ensemble.
    en: Meanwhile, thicken the maize flour for 18 min in twice its volume of water, until the xima leaves the pan, and serve together.
    for_starch: true
