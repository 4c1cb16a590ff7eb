title: {fr: Ragoût de kontomire, en: Kontomire stew}
aliases: [palava sauce, palaver sauce]
summary:
  fr: Feuilles de taro, graines d’agushi et poisson fumé à l’huile rouge, avec de l’igname bouillie.
  en: Cocoyam leaves, agushi seeds and smoked fish in red oil, with boiled yam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 2
freezes: true
starch: {side: ng-boiled-yam, dish: {fr: Ragoût de kontomire, en: Kontomire stew}, alternatives: [gh-ampesi, ci-riz-blanc, gh-kenkey]}
art: {vessel: enamel, plating: beside, base: tubers cream, sauce: leafy dark_green red, toppings: [smoked_fish]}
ingredients:
  - 400 g taro_leaves | en lanières | shredded
  - 80 g egusi | moulues | ground
  - 180 g smoked_fish | effeuillé, sans arêtes | flaked, bones removed
  - 15 g guedj | momoni | momoni
  - 3 tomato | écrasées | crushed
  - 1 onion | émincé | sliced
  - 1 scotch_bonnet optional | écrasé | crushed
  - 4 tbsp palm_oil
  - 1 kg yam for_starch
  - salt
steps:
  - fr: Cuisez les feuilles de taro 30 min à l’eau bouillante, pour qu’elles n’irritent plus la gorge, et égouttez-les.
    en: Cook the taro leaves in boiling water for 30 min, so that they no longer irritate the throat, and drain.
  - fr: Pendant ce temps, faites bouillir l’igname pelée, en tranches, 20 min à l’eau salée, et gardez-la dans son eau jusqu’au service.
    en: Meanwhile, boil the peeled, sliced yam in salted water for 20 min and keep it in its water until you serve.
    for_starch: true
  - fr: Faites grésiller l’oignon et le momoni dans l’huile de palme, puis ajoutez les tomates, le piment et le poisson fumé et cuisez 8 min.
    en: Sizzle the onion and momoni in the palm oil, then add the tomatoes, Scotch bonnet and smoked fish for 8 min.
  - fr: Mouillez l’égousi en pâte, versez-le dessus et cuisez à couvert 8 min sans remuer, le temps qu’il caille.
    en: Wet the egusi to a paste, pour it on top and cook, covered, for 8 min without stirring, while it sets in curds.
  - fr: Incorporez les feuilles, salez et laissez 7 min à feu doux.
    en: Fold in the leaves, season and leave on low for 7 min.
