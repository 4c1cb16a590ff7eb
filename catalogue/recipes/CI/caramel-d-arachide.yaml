title: {fr: Caramel d’arachide, en: Peanut brittle}
aliases: [nougat d’arachide]
summary:
  fr: Plaques cassantes d’arachides au sucre cuit, que l’on achète à la pièce dans les gares routières.
  en: Snapping slabs of peanuts in cooked sugar, bought by the piece at bus stations.
type: dessert
servings: 10
minutes: 35
frequency: sometimes
keeps: 7
art: {vessel: board, plating: pile, toppings: [diamond caramel, peanut]}
ingredients:
  - 250 g roasted_peanuts
  - 200 g sugar
  - 3 tbsp water
  - 0.5 lemon
steps:
  - fr: Frottez les arachides pour ôter leur peau et concassez-les à peine.
    en: Rub the skins off the peanuts and crush them only slightly.
  - fr: Cuisez le sucre, l’eau et un filet de citron 8 min à feu moyen, sans remuer, jusqu’à obtenir un caramel roux.
    en: Cook the sugar, water and a squeeze of lemon over medium heat for 8 min, unstirred, to a russet caramel.
  - fr: Enrobez-y vite les arachides, versez entre deux feuilles de papier cuisson et aplatissez au rouleau.
    en: Quickly coat the peanuts in it, pour between two sheets of baking paper and flatten with a rolling pin.
  - fr: Tracez des losanges tant que c’est chaud et cassez-les après 15 min.
    en: Score into diamonds while hot and snap them apart after 15 min.
