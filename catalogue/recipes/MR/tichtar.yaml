title: {fr: Riz au tichtar, en: Rice with tichtar}
aliases: [tishtar]
summary:
  fr: Riz à la viande séchée au soleil, la provision des caravanes, cuisiné en brousse et en voyage.
  en: Rice with sun-dried meat, the caravan provision, cooked in the bush and on journeys.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
art: {vessel: pot, plating: crown, base: rice tan, toppings: [meat dark_brown, onion]}
ingredients:
  - 160 g dried_beef
  - 1 onion | émincé | sliced
  - 2 tbsp ghee
  - 1.1 l water
  - 340 g rice
steps:
  - fr: Brisez le bœuf séché au pilon en éclats fibreux et rincez-les.
    en: Break the dried beef into fibrous shards with a pestle and rinse them.
  - fr: Faites-les revenir 4 min avec l’oignon dans le ghee, ajoutez l’eau et laissez-les se réhydrater 28 min à petits bouillons.
    en: Fry them with the onion in the ghee for 4 min, add the water and let them plump up at a low bubble for 28 min.
  - fr: Versez le riz et couvrez 20 min à feu doux. La viande suffit d’ordinaire à assaisonner le plat.
    en: Add the rice and cover for 20 min on low heat. The meat is usually enough to flavour the dish.
