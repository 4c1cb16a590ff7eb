title: {fr: Lumanda, en: Lumanda}
aliases: [sindambi]
summary:
  fr: Feuilles d’hibiscus acidulées, adoucies par l’arachide pilée, que l’on mange par petites touches avec le nshima.
  en: Tart hibiscus leaves softened by pounded peanuts, eaten in small dabs with nshima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 3
freezes: true
starch: {side: zm-nshima, dish: {fr: Lumanda, en: Lumanda}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy khaki}
ingredients:
  - 450 g sorrel_leaves | de Guinée de préférence | roselle if possible
  - 1 pinch bicarbonate
  - 120 g peanut_flour
  - 350 ml water
  - 1 onion | haché | chopped
  - 1 tomato | hachée | chopped
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: "Faites bouillir les feuilles d’oseille 8 min à grande eau avec le bicarbonate, puis égouttez-les : le plus fort de l’acidité part avec l’eau."
    en: "Boil the sorrel leaves for 8 min in plenty of water with the bicarbonate, then drain: the worst of the sourness goes with the water."
  - fr: Mélangez la poudre d’arachide, l’eau mesurée, l’oignon et la tomate, et faites frémir 12 min en tournant.
    en: Combine the ground peanuts, measured water, onion and tomato, and simmer for 12 min, stirring.
  - fr: Ajoutez les feuilles et du sel, et laissez 10 min à feu doux, jusqu’à ce que le tout se tienne.
    en: Add the leaves and salt, and leave on low heat for 10 min, until it all holds together.
  - fr: Pendant ce temps, cuisez dans l’eau le tiers de la farine de maïs pendant 10 min, incorporez le reste et laissez le nshima s’étuver 5 min.
    en: Meanwhile, cook a third of the maize flour in the water for 10 min, work in the rest and let the nshima steam for 5 min.
    for_starch: true
