title: {fr: Managu à la crème, en: Creamed managu}
aliases: [managu, osuga]
summary:
  fr: Feuilles de morelle un peu amères adoucies de crème, à la façon de la vallée du Rift.
  en: Slightly bitter nightshade greens softened with cream, the Rift Valley way.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
starch: {side: ke-ugali, dish: {fr: Managu à la crème, en: Creamed managu}, alternatives: [ke-ugali-wa-wimbi]}
art: {vessel: calabash, plating: beside, base: ball, sauce: leafy dark_green cream}
ingredients:
  - 600 g nightshade_leaves | cultivées, sans baies | cultivated, with no berries
  - 1 onion | haché | chopped
  - 1 tbsp vegetable_oil
  - 1 tomato | hachée | chopped
  - 100 ml cream
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles de morelle 15 min à grande eau et jetez cette eau, qui emporte l’amertume.
    en: Boil the nightshade leaves in plenty of water for 15 min and discard it, as it carries off the bitterness.
  - fr: Faites revenir l’oignon et la tomate 5 min dans l’huile, puis ajoutez les feuilles pressées et du sel.
    en: Fry the onion and tomato in the oil for 5 min, then add the squeezed leaves and salt.
  - fr: Versez la crème et laissez-la s’absorber 10 min à feu doux.
    en: Pour in the cream and let it soak in over low heat for 10 min.
  - fr: Pendant ce temps, cuisez la farine de maïs dans l’eau bouillante 12 min, en la rabattant sur elle-même, pour l’ugali qui accompagne les feuilles.
    en: Meanwhile, cook the maize flour in the boiling water for 12 min, folding it over on itself, for the ugali that goes with the greens.
    for_starch: true
