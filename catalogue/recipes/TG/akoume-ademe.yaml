title: {fr: Akoumé et sauce adémè, en: Akoumé with adémè sauce}
aliases: [adémè dessi, akumé]
summary:
  fr: La pâte de maïs quotidienne du Sud et sa sauce de corète au poisson fumé et au gingembre.
  en: The daily maize paste of the south and its jute leaf sauce with smoked fish and ginger.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: tg-akoume-nature, dish: {fr: Sauce adémè, en: Adémè sauce}, alternatives: [tg-emakoume, bj-agbeli-nature]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy green orange, toppings: [smoked_fish, prawn, chilli green]}
ingredients:
  - 340 g maize_flour for_starch
  - 350 g jute_leaves
  - 180 g smoked_fish | sans arêtes | boned
  - 20 g dried_shrimp
  - 10 g guedj | lanhouin | lanhouin
  - 15 g ginger | écrasé | crushed
  - 3 green_chilli optional
  - 1 pinch potash
  - 1 tbsp palm_oil
  - 400 ml water | pour la sauce | for the sauce
  - 1.2 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Faites bouillir l’eau de la sauce avec la potasse et battez-y la corète 6 min, jusqu’à ce qu’elle devienne gluante.
    en: In the water for the sauce, boiling with the potash, beat the jute leaves for 6 min, until they turn slippery.
  - fr: Ajoutez le lanhouin, le gingembre, les crevettes séchées, le poisson fumé et les piments. Cuisez 10 min à découvert, salez et finissez par l’huile de palme.
    en: Add the lanhouin, ginger, dried shrimp, smoked fish and chillies. Cook uncovered for 10 min, season and finish with the palm oil.
  - fr: Avec un quart de la farine de maïs et toute son eau, préparez une bouillie claire. Dès qu’elle bout, ajoutez le reste de farine et ramenez la pâte vers vous à la spatule pendant 12 min.
    en: With a quarter of the maize flour and all its water, make a thin gruel. Once it boils, add the remaining flour and pull the paste towards you with a paddle for 12 min.
    for_starch: true
  - fr: Moulez l’akoumé dans des bols rincés et retournez-les près de la sauce.
    en: Mould the akoumé in rinsed bowls and turn out beside the sauce.
    for_starch: true
