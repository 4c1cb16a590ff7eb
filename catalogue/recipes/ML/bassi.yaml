title: {fr: Bassi au mouton, en: Bassi with mutton}
aliases: [basi, bachi, couscous de mil malien]
summary:
  fr: Couscous de mil roulé à la maison et sa sauce légère à l’arachide, le dîner des grandes familles.
  en: Home-rolled millet couscous with a light peanut broth, the dinner of large households.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
art: {vessel: clay, plating: beside, base: couscous beige, sauce: smooth caramel, toppings: [meat, cabbage]}
ingredients:
  - 550 g lamb | en morceaux | in pieces
  - 2 onion | hachés | chopped
  - 2 tomato | écrasées | crushed
  - 60 g peanut_paste
  - 250 g cabbage | émincé | shredded
  - 350 g millet_flour
  - 1 tbsp baobab_leaf_powder
  - salt
steps:
  - fr: Dans le bas d’un couscoussier, couvrez largement d’eau salée le mouton, les oignons, les tomates et la pâte d’arachide. Faites mijoter 45 min.
    en: In the base of a steamer, cover the lamb, onions, tomatoes and peanut paste with plenty of salted water. Simmer for 45 min.
  - fr: Pendant ce temps, aspergez la farine de mil d’eau, peu à peu, en tournant la main à plat jusqu’à former un sable fin. Passez-le à travers une passoire.
    en: Meanwhile, sprinkle the millet flour with water a little at a time, circling with a flat hand until it forms fine grains. Rub them through a colander.
  - fr: Ajoutez le chou à la sauce et cuisez le mil 15 min dans le panier, sur un linge. Brisez le bloc, mouillez-le bien d’eau et remettez-le 20 min.
    en: Add the cabbage to the sauce and steam the millet above it on a cloth for 15 min. Break up the block, wet it well with water and return it for 20 min.
  - fr: Mêlez-y la poudre de feuilles de baobab, qui le rend onctueux, et servez trempé de sauce.
    en: Mix in the baobab leaf powder, which makes it silky, and serve soaked in sauce.
