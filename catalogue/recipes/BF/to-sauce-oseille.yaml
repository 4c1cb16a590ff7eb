title: {fr: Tô sauce oseille, en: Sorghum tô with sorrel sauce}
aliases: [sauce oseille]
summary:
  fr: Tô de sorgho et sauce aigrelette d’oseille à l’arachide, un dîner d’hivernage, ici sans viande ni poisson.
  en: Sorghum tô and a tart sorrel and peanut sauce, a rainy-season dinner, here without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
starch: {side: bf-to-de-sorgho, dish: {fr: Sauce oseille, en: Sorrel sauce}, alternatives: [bf-to-de-mais, ml-to-de-mil, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball tan, sauce: leafy khaki, toppings: [leaves, chilli]}
ingredients:
  - 320 g sorghum_flour for_starch
  - 1.3 l water for_starch | pour le tô | for the tô
  - 300 g sorrel_leaves
  - 100 g peanut_flour
  - 1 onion | haché | chopped
  - 1 tbsp soumbala
  - 1 pinch potash
  - 650 ml water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Blanchissez l’oseille hachée 5 min dans une casserole d’eau à part, puis jetez cette eau, trop acide.
    en: Blanch the chopped sorrel for 5 min in a separate pan of water, then discard that water, which is too sour.
  - fr: Dans l’eau de la sauce, cuisez 30 min à feu doux la poudre d’arachide, l’oignon, le soumbala et les feuilles. Adoucissez avec la potasse et salez.
    en: In the water for the sauce, simmer the ground peanuts, onion, locust beans and leaves for 30 min. Mellow with the potash and season.
  - fr: Pendant ce temps, faites une bouillie claire avec l’eau du tô et un tiers de la farine de sorgho. Dès qu’elle bout, travaillez-y le reste de farine 15 min à feu doux.
    en: Meanwhile, make a thin gruel with the water for the tô and a third of the sorghum flour. Once it boils, work in the rest of the flour for 15 min on low.
    for_starch: true
  - fr: Quand le tô ne colle plus au doigt mouillé, dressez-le à la louche et entourez-le de sauce.
    en: When the tô no longer sticks to a wet finger, ladle it out and surround it with sauce.
    for_starch: true
