title: {fr: Terere, en: Terere}
aliases: [amarante sautée]
summary:
  fr: Jeunes feuilles d’amarante juste tombées à l’oignon vert, cueillies au jardin pour le repas du soir.
  en: Young amaranth leaves just wilted with spring onion, picked from the garden for the evening meal.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pool, sauce: leafy green, toppings: [carrot]}
ingredients:
  - 600 g amaranth_leaves
  - 4 spring_onion | émincés | sliced
  - 1 carrot | râpée | grated
  - 1.5 tbsp vegetable_oil
  - salt
steps:
  - fr: Pincez les feuilles d’amarante et leurs pousses tendres, et lavez-les dans plusieurs eaux.
    en: Pinch off the amaranth leaves and tender shoots, and wash in several changes of water.
  - fr: Faites revenir les oignons verts et la carotte 3 min dans l’huile.
    en: Let the spring onions and carrot sizzle in the oil for 3 min.
  - fr: Ajoutez les feuilles encore mouillées, salez et laissez cuire à couvert 6 min, jusqu’à ce que les tiges plient.
    en: Add the leaves while still wet, season and cook, covered, for 6 min, until the stems bend.
