title: {fr: Poulet en sauce et matooke, en: Chicken stew with matooke}
aliases: [enkoko]
summary:
  fr: Poulet fermier roussi à la flamme puis cuit sans huile, servi aux fêtes sur la purée de bananes.
  en: Free-range chicken scorched over the flame, then stewed without oil, served on mashed bananas at feasts.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
festive: true
frequency: sometimes
occasions: [christmas, easter, eid_fitr]
keeps: 3
freezes: true
goes_with: [ug-butunda]
starch: {side: ug-matooke-nature, dish: {fr: Poulet en sauce, en: Chicken stew}, alternatives: [tz-wali-mweupe, ug-kalo, ke-chapati-nature]}
art: {vessel: leaf, plating: beside, base: mash yellow, sauce: clear orange, toppings: [drumstick, carrot]}
ingredients:
  - 1.1 kg chicken | fermier, découpé | free-range, jointed
  - 4 tomato | pelées, hachées | peeled and chopped
  - 2 onion | hachés | chopped
  - 3 clove garlic | écrasé | crushed
  - 1 carrot | en bâtons | in sticks
  - 1 tsp curry_powder
  - 600 ml water
  - 12 green_banana for_starch
  - 2 banana_leaf for_starch
  - salt
steps:
  - fr: Faites roussir le poulet 12 min sur une grille, tout près du feu, en le retournant.
    en: Scorch the chicken for 12 min on a rack close to the heat, turning it.
  - fr: Mettez-le en marmite avec les tomates, les oignons, l’ail, le curry et du sel, et laissez-le suer 10 min sous un couvercle.
    en: Put it in a pot with the tomatoes, onions, garlic, curry powder and salt, and let it sweat under a lid for 10 min.
  - fr: Ajoutez l’eau et la carotte, et laissez mijoter 55 min, jusqu’à ce que la chair, bien cuite, se rétracte sur les pilons.
    en: Add the water and carrot, and simmer for 55 min, until the flesh is cooked through and shrinks up the drumsticks.
  - fr: Pendant ce temps, pelez les bananes vertes, enfermez-les dans les feuilles de bananier et cuisez-les 55 min à la vapeur. Écrasez-les dans leur paquet, à travers un torchon.
    en: Meanwhile, peel the green bananas, enclose them in the banana leaves and steam for 55 min. Mash them in their parcel, through a cloth.
    for_starch: true
