title: {fr: Calulu de peixe, en: Calulu de peixe}
aliases: [calulu angolano]
summary:
  fr: Poisson frais et poisson séché cuits en couches avec gombos et feuilles, le grand plat familial de la côte angolaise.
  en: Fresh and dried fish cooked in layers with okra and leaves, the great family dish of the Angolan coast.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 85
festive: true
frequency: everyday
keeps: 2
freezes: true
starch: {side: ao-pirao, dish: {fr: Calulu de peixe, en: Calulu de peixe}, alternatives: [ao-funge, ci-riz-blanc]}
art: {vessel: pot, plating: beside, base: ball cream, sauce: leafy green orange, toppings: [fish_steak, okra, tomato]}
ingredients:
  - 900 g grouper | en darnes | in steaks
  - 200 g dried_fish | sans arêtes | bones removed
  - 400 g sweet_potato_leaves
  - 200 g okra
  - 1 courgette
  - 4 tomato | concassées | chopped
  - 2 onion | hachés | chopped
  - 4 clove garlic
  - 7 tbsp palm_oil
  - 450 g maize_flour for_starch
  - salt
steps:
  - fr: Trempez le poisson séché 30 min dans de l’eau chaude et coupez-le. Frottez le mérou d’ail et d’un peu de sel.
    en: Soak the dried fish in hot water for 30 min and cut it up. Rub the grouper with the garlic and a little salt.
  - fr: Dans une marmite, alternez oignons, tomates, les deux poissons, courgette, gombos et feuilles de patate douce.
    en: In a pot, layer the onions, tomatoes, both fish, courgette, okra and sweet potato leaves.
  - fr: Arrosez de l’huile de palme et d’un peu d’eau, couvrez et cuisez 40 min à feu moyen, sans jamais y mettre la cuillère.
    en: Pour on the palm oil and a little water, cover and cook for 40 min over medium heat, never putting a spoon in.
  - fr: Pendant ce temps, faites un funge souple en remuant la farine de maïs 20 min dans un peu plus du double de son volume d’eau bouillante.
    en: Meanwhile, make a soft funge by stirring the maize flour for 20 min in a little over twice its volume of boiling water.
    for_starch: true
  - fr: Servez en plongeant la louche jusqu’au fond, pour prendre toutes les couches.
    en: Serve by dipping the ladle right to the bottom, to catch every layer.
