title: {fr: Tajine de poulet aux pommes de terre, en: Chicken and potato tagine}
aliases: [djaj bel batata, tajine batata zitoun, طاجين الدجاج بالبطاطا]
summary:
  fr: Le tajine de la semaine, où les pommes de terre boivent une sauce jaune à l’ail et aux herbes.
  en: The weekday tagine, in which potatoes drink up a yellow garlic and herb sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Tajine de poulet aux pommes de terre, en: Chicken and potato tagine}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: smooth yellow, toppings: [potato, drumstick, olive], finish: herbs}
ingredients:
  - 4 chicken_thigh
  - 5 potato | en quartiers | in wedges
  - 1 onion | émincé | sliced
  - 1 tomato | râpée | grated
  - 3 clove garlic | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 1 tsp turmeric
  - 1 tsp ground_ginger
  - 60 g green_olives optional
  - 2 tbsp olive_oil
  - 300 ml water
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Délayez l’ail, le persil, le curcuma, le gingembre et du sel dans l’eau.
    en: Stir the garlic, parsley, turmeric, ginger and some salt into the water.
  - fr: Faites dorer le poulet 10 min dans l’huile, puis ajoutez l’oignon et la tomate et laissez fondre 5 min.
    en: Brown the chicken in the oil for 10 min, then add the onion and tomato and soften for 5 min.
  - fr: Rangez les pommes de terre en couronne, arrosez de l’eau épicée et couvrez. Laissez mijoter 35 min, jusqu’à ce qu’elles soient tendres et le jus du poulet clair.
    en: Arrange the potatoes in a ring, pour over the spiced water and cover. Simmer for 35 min, until they are tender and the chicken juices run clear.
  - fr: Ajoutez les olives et laissez réduire 5 min sans couvercle.
    en: Add the olives and reduce for 5 min with the lid off.
  - fr: À table, écrasez les pommes de terre dans la sauce avec le pain.
    en: At the table, crush the potatoes into the sauce with the bread.
    for_starch: true
