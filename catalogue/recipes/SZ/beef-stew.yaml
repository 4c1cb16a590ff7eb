title: {fr: Ragoût de bœuf swazi, en: Swazi beef stew}
summary:
  fr: Bœuf fondant à l’ail et à la tomate, l’assiette de midi des marchés de Manzini.
  en: Soft beef with garlic and tomato, the midday plate in Manzini’s markets.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-beetroot-salad]
same_as: bw-beef-stew
starch: {side: ci-riz-blanc, dish: {fr: Ragoût de bœuf swazi, en: Swazi beef stew}, alternatives: [za-stywe-pap, za-samp]}
art: {vessel: enamel, plating: beside, base: rice, sauce: chunky brown, toppings: [meat, green_beans]}
ingredients:
  - 600 g beef | à braiser, en cubes | stewing, cubed
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasées | crushed
  - 3 tomato | râpées | grated
  - 600 ml water
  - 150 g green_beans | en tronçons | cut short
  - 320 g rice for_starch
  - salt
steps:
  - fr: Laissez le bœuf attacher un peu dans l’huile, 10 min, puis décollez les sucs avec l’oignon, l’ail et les tomates.
    en: Let the beef catch a little in the oil for 10 min, then lift the browned bits with the onion, garlic and tomatoes.
  - fr: Versez l’eau, salez et oubliez la marmite 1 h 20 à couvert sur un feu très bas.
    en: Pour in the water, season and leave the pot covered on a very low flame for 1 h 20.
  - fr: Ajoutez les haricots verts et terminez par 15 min à découvert.
    en: Add the green beans and finish with 15 min uncovered.
  - fr: Pendant ce temps, plongez le riz 15 min dans de l’eau bouillante salée, puis égouttez-le.
    en: Meanwhile, drop the rice into salted boiling water for 15 min, then drain it.
    for_starch: true
