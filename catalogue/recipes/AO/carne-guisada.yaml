title: {fr: Funge et bœuf en sauce, en: Funge with stewed beef}
aliases: [carne guisada, funge de carne]
summary:
  fr: Bœuf à l’os mijoté dans une sauce tomate assez longue pour y tremper chaque bouchée de funge.
  en: Beef on the bone stewed in enough tomato gravy to dip every mouthful of funge.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
freezes: true
starch: {side: ao-funge, dish: {fr: Bœuf en sauce, en: Stewed beef}, alternatives: [ao-pirao, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: mash grey, sauce: smooth rust, toppings: [meat, okra]}
ingredients:
  - 800 g beef_on_bone | poitrine, en morceaux | brisket, in pieces
  - 2 onion | hachés | chopped
  - 4 clove garlic | écrasé | crushed
  - 4 tomato | concassées | chopped
  - 2 bay_leaf
  - 1 tbsp vinegar
  - 8 okra optional
  - 2 tbsp vegetable_oil
  - 700 ml water
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Faites brunir le bœuf 10 min dans l’huile, puis ajoutez les oignons, l’ail, le laurier et le vinaigre en grattant le fond.
    en: Brown the beef in the oil for 10 min, then add the onions, garlic, bay leaves and vinegar, scraping the bottom.
  - fr: Mettez les tomates, l’eau et du sel. Laissez mijoter 1 h 20 à couvert, jusqu’à ce que la viande se coupe à la cuillère.
    en: Put in the tomatoes, water and salt. Simmer under a lid for 1 h 20, until the meat can be cut with a spoon.
  - fr: Ajoutez les gombos entiers et laissez la sauce réduire d’un tiers, 12 min.
    en: Add the whole okra and let the gravy reduce by a third, 12 min.
  - fr: Pendant ce temps, travaillez la farine de manioc 10 min au bâton dans deux fois son volume d’eau bouillante, et servez ce funge à côté.
    en: Meanwhile, work the cassava flour with a stick for 10 min in twice its volume of boiling water, and serve this funge alongside.
    for_starch: true
