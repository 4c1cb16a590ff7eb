title: {fr: Delele, en: Delele}
aliases: [umulembwe, okra, gombo]
summary:
  fr: Gombos cuits avec une pointe de bicarbonate jusqu’à filer, dans lesquels glisse la bouchée de nshima.
  en: Okra cooked with a touch of soda until it draws into threads, for sliding each bite of nshima through.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
starch: {side: zm-nshima, dish: {fr: Delele, en: Delele}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: calabash, plating: beside, base: ball, sauce: okra green, toppings: [tomato]}
ingredients:
  - 500 g okra
  - 300 ml water
  - 0.25 tsp bicarbonate
  - 2 tomato | pelées, en dés | peeled and diced
  - 1.2 l water for_starch | pour le nshima | for the nshima
  - 360 g maize_flour for_starch
  - salt
steps:
  - fr: Équeutez les gombos et tranchez-les en rondelles très minces.
    en: Top the okra and slice it into very thin wheels.
  - fr: Dans une casserole haute, portez l’eau à ébullition avec le bicarbonate et du sel. Ajoutez les gombos et cuisez 7 min en rabattant la mousse.
    en: In a tall pan, bring the water to the boil with the bicarbonate and salt. Add the okra and cook for 7 min, knocking back the froth.
  - fr: Pendant ce temps, faites bouillonner 10 min l’eau et un tiers de la farine de maïs, puis ajoutez le reste poignée par poignée, jusqu’à ce que le nshima soit ferme.
    en: Meanwhile, keep the water and a third of the maize flour bubbling for 10 min, then add the rest handful by handful, until the nshima is firm.
    for_starch: true
  - fr: Ajoutez les tomates aux gombos et battez 5 min à feu doux, jusqu’à ce que la sauce s’étire.
    en: Add the tomatoes to the okra and beat for 5 min on low heat, until the relish stretches.
