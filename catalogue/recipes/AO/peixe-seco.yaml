title: {fr: Peixe seco com pirão, en: Peixe seco com pirão}
aliases: [poisson séché et pirão]
summary:
  fr: Poisson séché grillé puis mijoté à la tomate, l’ordinaire des régions éloignées de la mer.
  en: Dried fish grilled, then stewed with tomato, the daily fare of regions far from the sea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
freezes: true
starch: {side: ao-pirao, dish: {fr: Poisson séché à la tomate, en: Dried fish with tomato}, alternatives: [ao-funge]}
art: {vessel: clay, plating: beside, base: mash cream, sauce: chunky red orange, toppings: [smoked_fish]}
ingredients:
  - 220 g dried_fish
  - 2 onion | émincés | sliced
  - 4 tomato | concassées | chopped
  - 2 clove garlic | écrasé | crushed
  - 1 bird_chilli optional
  - 3 tbsp palm_oil
  - 250 ml water
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Couvrez le poisson séché d’eau bouillante et laissez-le 30 min. Rincez-le et épongez-le.
    en: Cover the dried fish with boiling water and leave it for 30 min. Rinse and blot it.
  - fr: Marquez-le 6 min sur la braise ou sous le gril, puis rompez-le en ôtant les arêtes.
    en: Char it for 6 min over coals or under the grill, then break it up, removing the bones.
  - fr: Faites blondir les oignons et l’ail 6 min dans l’huile de palme. Ajoutez les tomates, le piment, le poisson et l’eau mesurée, et laissez mijoter 20 min. Ne salez qu’après avoir goûté.
    en: Lightly brown the onions and garlic in the palm oil for 6 min. Add the tomatoes, chilli, fish and measured water, and simmer for 20 min. Add salt only after tasting.
  - fr: Pendant ce temps, versez la farine de maïs en pluie dans deux fois son volume d’eau bouillante et battez le pirão 18 min.
    en: Meanwhile, sprinkle the maize flour into twice its volume of boiling water and beat the pirão for 18 min.
    for_starch: true
