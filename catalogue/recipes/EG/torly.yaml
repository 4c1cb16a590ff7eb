title: {fr: Torli, en: Torly}
aliases: [turli, تورلي]
summary:
  fr: Tous les légumes du marché cuits au four avec du bœuf et de la tomate, un déjeuner de semaine.
  en: Every vegetable in the market baked with beef and tomato for a weekday lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
frequency: sometimes
keeps: 3
goes_with: [eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Torli, en: Torly}, alternatives: [eg-roz-bil-shareya, eg-roz-abyad]}
art: {vessel: clay, plating: pool, sauce: chunky red, toppings: [potato, courgette, meat, peas]}
ingredients:
  - 400 g beef | en petits cubes | in small cubes
  - 4 potato | en cubes | cubed
  - 2 carrot | en cubes | cubed
  - 2 courgette | en cubes | cubed
  - 150 g peas
  - 2 onion | émincés | sliced
  - 1 tin tinned_tomatoes
  - 2 tsp baharat
  - 2 tbsp ghee
  - 2 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Colorez le bœuf et les oignons 10 min dans le ghee, couvrez d’eau et laissez mijoter 40 min.
    en: Brown the beef and onions in the ghee for 10 min, cover with water and simmer for 40 min.
  - fr: Rassemblez les pommes de terre, les carottes, les courgettes et les petits pois dans un plat creux avec les tomates écrasées, le baharat et du sel.
    en: Gather the potatoes, carrots, courgettes and peas in a deep dish with the crushed tomatoes, baharat and salt.
  - fr: Mêlez-y la viande et son jus, couvrez et enfournez 45 min à 190 °C (four préchauffé).
    en: Stir in the meat and its juices, cover and bake in a preheated oven at 190 °C for 45 min.
  - fr: Ôtez le couvercle 15 min pour griller les pointes.
    en: Remove the lid for 15 min to catch the tips.
  - fr: Accompagnez de pain pita.
    en: Accompany with the pitta.
    for_starch: true
