title: {fr: Loubia khadra, en: Green beans in tomato}
aliases: [haricots verts à la marocaine, لوبيا خضراء]
summary:
  fr: Haricots verts longuement mijotés dans la tomate et l’ail, la version sans viande d’un plat d’été mangé avec du pain.
  en: Green beans cooked soft in tomato and garlic, the meatless version of a summer dish eaten with bread.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-zitoun-mchermel]
starch: {side: ma-pain-rond, dish: {fr: Loubia khadra, en: Green beans in tomato}, alternatives: [dz-baguette]}
art: {vessel: enamel, plating: beside, base: loaf, sauce: chunky red, toppings: [green_beans]}
ingredients:
  - 800 g green_beans
  - 5 tomato | râpées | grated
  - 1 onion | haché | chopped
  - 4 clove garlic | émincé | sliced
  - 2 tsp paprika
  - 1 tsp cumin
  - 0.5 preserved_lemon | en dés | diced
  - 4 tbsp olive_oil
  - 150 ml water
  - 400 g round_bread for_starch
  - salt
steps:
  - fr: Effilez les haricots verts et cassez-les en deux.
    en: String the green beans and snap them in half.
  - fr: Faites-les revenir 6 min dans l’huile avec l’oignon et l’ail, jusqu’à ce qu’ils soient vert vif.
    en: Fry them in the oil with the onion and garlic for 6 min, until bright green.
  - fr: "Ajoutez les tomates, le paprika, l’eau et un peu de sel, et laissez 28 min à couvert : ils doivent plier sans croquer."
    en: Add the tomatoes, paprika, water and a little salt, and cook, covered, for 28 min; they should bend with no crunch.
  - fr: Relevez de cumin et de citron confit, puis faites réduire 4 min.
    en: Liven up with the cumin and preserved lemon, then reduce for 4 min.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
