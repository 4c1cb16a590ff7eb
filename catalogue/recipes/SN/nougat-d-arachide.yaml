title: {fr: Nougat d’arachide, en: Senegalese peanut brittle}
summary:
  fr: Plaques cassantes de caramel et d’arachides, vendues au marché et au bord des routes.
  en: Snappy slabs of caramel and peanuts, sold in markets and by the roadside.
type: dessert
servings: 8
minutes: 35
frequency: sometimes
keeps: 7
art: {vessel: board, plating: pile, toppings: [diamond caramel, peanut]}
ingredients:
  - 220 g roasted_peanuts | sans peau | skinned
  - 180 g sugar
  - 0.5 lime
  - 1 tsp vegetable_oil
steps:
  - fr: Huilez une planche et un rouleau. Concassez la moitié des arachides.
    en: Oil a board and a rolling pin. Crush half the peanuts.
  - fr: Faites fondre le sucre avec le jus du citron vert 8 min à feu moyen, en inclinant la casserole, jusqu’à obtenir une couleur de cuivre.
    en: Melt the sugar with the lime juice over medium heat for 8 min, tilting the pan, until copper-coloured.
  - fr: Jetez-y toutes les arachides, versez sur la planche et aplatissez aussitôt, sans y mettre les doigts.
    en: Stir in all the peanuts, tip onto the board and roll flat at once, keeping your fingers clear.
  - fr: Marquez des losanges au couteau et cassez-les après 15 min.
    en: Score diamonds with a knife and snap them apart after 15 min.
