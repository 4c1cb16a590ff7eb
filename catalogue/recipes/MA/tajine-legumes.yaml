title: {fr: Tajine de légumes, en: Vegetable tagine}
aliases: [tajine del khodra, طاجين الخضرة]
summary:
  fr: Le tajine sans viande des fins de mois, où les légumes du souk cuisent dans leur propre jus.
  en: The meatless end-of-month tagine, in which market vegetables cook in their own juices.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
goes_with: [ma-zitoun-mchermel, ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Tajine de légumes, en: Vegetable tagine}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion gold, toppings: [carrot, courgette, potato, peas]}
ingredients:
  - 2 onion | en rondelles | in rings
  - 2 tomato | en rondelles | sliced
  - 3 carrot | en bâtonnets | in sticks
  - 3 potato | en tranches | sliced
  - 2 courgette | en bâtonnets | in sticks
  - 150 g peas
  - 3 clove garlic | écrasé | crushed
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 tsp ground_ginger
  - 1 tsp turmeric
  - 1 tsp cumin
  - 4 tbsp olive_oil
  - 150 ml water
  - 260 g round_bread for_starch
  - salt
steps:
  - fr: Dans un saladier, mêlez l’huile, l’ail, la coriandre, le gingembre, le curcuma, le cumin et du sel. Retournez-y carottes, pommes de terre et courgettes.
    en: In a large bowl, mix the oil, garlic, coriander, ginger, turmeric, cumin and salt. Turn the carrots, potatoes and courgettes in it.
  - fr: Faites un lit d’oignons et de tomates dans le tajine, montez les légumes en cône, les plus durs dessous, et semez les petits pois.
    en: Make a bed of the onions and tomatoes in the tagine, build the vegetables into a cone, hardest underneath, and scatter on the peas.
  - fr: Rincez le saladier avec l’eau, versez-la au bord et couvrez. Cuisez 55 min à feu doux, jusqu’à ce que les carottes soient tendres.
    en: Swill the bowl with the water, pour it in at the edge and cover. Cook gently for 55 min, until the carrots are tender.
  - fr: Arrosez le sommet du jus de cuisson.
    en: Baste the top with the cooking juices.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
