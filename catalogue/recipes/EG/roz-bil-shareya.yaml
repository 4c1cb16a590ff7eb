title: {fr: Riz aux vermicelles, en: Vermicelli rice}
aliases: [roz bil shareya, roz bel shaareya, رز بالشعرية, أرز بالشعيرية]
summary:
  fr: Riz rond semé de vermicelles roussis, qui accompagne presque tous les légumes en sauce du déjeuner égyptien.
  en: Short-grain rice flecked with toasted vermicelli, served with nearly every vegetable stew at an Egyptian lunch.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: rice cream}
ingredients:
  - 280 g short_grain_rice
  - 50 g vermicelli | brisés | broken
  - 1 tbsp vegetable_oil
  - 550 ml water | bouillante | boiling
  - 1 tsp salt
steps:
  - fr: Lavez le riz en le frottant dans plusieurs eaux, puis laissez-le s’égoutter.
    en: Wash the rice, rubbing it in several changes of water, then leave it to drain.
  - fr: Remuez les vermicelles 3 min dans l’huile à feu moyen, jusqu’à une couleur noisette. Ajoutez aussitôt le riz et enrobez-le de gras.
    en: Stir the vermicelli in the oil over medium heat for 3 min, until nut brown. Add the rice at once and coat it in the fat.
  - fr: Versez l’eau et le sel. Dès que le liquide descend au ras des grains, couvrez et comptez 15 min sur le feu le plus doux.
    en: Pour in the water and salt. As soon as the liquid sinks level with the grains, cover and allow 15 min on the lowest heat.
  - fr: Attendez 5 min hors du feu avant de soulever le riz à la fourchette.
    en: Wait 5 min off the heat before loosening the rice with a fork.
