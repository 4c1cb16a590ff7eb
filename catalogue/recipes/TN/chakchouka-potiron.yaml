title: {fr: Chakchouka au potiron, en: Pumpkin chakchouka}
aliases: [chakchouka qraa, tbikhet qraa, شكشوكة قرع]
summary:
  fr: Potiron fondu avec oignons et pois chiches, doux et piquant à la fois, pour un soir d’automne.
  en: Pumpkin stewed with onions and chickpeas, sweet and hot at once, for an autumn evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Chakchouka au potiron, en: Pumpkin chakchouka}, alternatives: [dz-baguette]}
art: {vessel: clay, plating: beside, base: loaf, sauce: chunky orange, toppings: [pumpkin, chickpeas]}
ingredients:
  - 900 g pumpkin | en petits cubes | in small cubes
  - 2 onion | émincés | sliced
  - 1 tin tinned_chickpeas | égouttés | drained
  - 1 tbsp tomato_paste
  - 2 tsp harissa optional
  - 2 tsp tabil
  - 3 tbsp olive_oil
  - 250 ml water
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Faites revenir les oignons 5 min dans l’huile, puis ajoutez le concentré de tomate, la harissa et le tabil.
    en: Fry the onions in the oil for 5 min, then stir in the tomato purée, harissa and tabil.
  - fr: Ajoutez potiron, pois chiches, eau et sel. Laissez cuire à couvert 16 min à feu moyen.
    en: Add the pumpkin, chickpeas, water and salt. Cook, covered, for 16 min over medium heat.
  - fr: Écrasez la moitié des cubes du dos de la cuillère pour épaissir la sauce.
    en: Crush half the cubes with the back of the spoon to thicken the sauce.
  - fr: Mangez avec le pain, sans couverts.
    en: Eat with the bread instead of cutlery.
    for_starch: true
