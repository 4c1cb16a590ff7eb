title: {fr: Bariis iyo caano, en: Bariis iyo caano}
aliases: [riz au lait et au ghee, rice with milk]
summary:
  fr: Riz blanc bien tendre, mouillé de lait et de ghee dans l’assiette, le souper des éleveurs et un repas d’avant l’aube.
  en: Very soft white rice, moistened with milk and ghee on the plate, the herders’ supper and a meal before dawn.
type: main
meals: [dinner]
servings: 4
minutes: 30
frequency: everyday
occasions: [suhoor]
keeps: 1
art: {vessel: calabash, plating: pool, base: rice, toppings: [banana, butter]}
ingredients:
  - 300 g rice
  - 750 ml water
  - 0.5 tsp salt
  - 700 ml milk
  - 2 tbsp ghee
  - 2 tbsp sugar optional
  - 2 banana optional
steps:
  - fr: "Cuisez le riz 20 min à couvert dans l’eau avec le sel : il doit être plus mou que pour une sauce."
    en: "Cook the rice, covered, in the water with the salt for 20 min: it should be softer than for a sauce."
  - fr: Pendant ce temps, faites chauffer le lait sans le laisser monter.
    en: Meanwhile, heat the milk without letting it rise.
  - fr: Tassez le riz dans des assiettes creuses, faites-y fondre le ghee et versez le lait. Chacun ajoute son sucre et y écrase un morceau de banane.
    en: Press the rice into deep plates, melt the ghee into it and pour on the milk. Everyone adds their own sugar and mashes in a piece of banana.
